import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';
import { RowWithAction } from '../RowWithAction';
import { formatMemberCaption, type Member } from './members';

export interface MemberRowProps {
  member: Member;
  onPress(): void;
  onOpenMenu(): void;
}

export function MemberRow({
  member,
  onPress,
  onOpenMenu,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowWithAction
      icon={EllipsisVertical}
      label={t('students.actionsFor', { name: member.name })}
      onPress={onOpenMenu}
    >
      <ListRow
        leading={<Avatar person={member.person} />}
        title={member.name}
        subtitle={formatMemberCaption(member)}
        trailing={null}
        onPress={onPress}
      />
    </RowWithAction>
  );
}
