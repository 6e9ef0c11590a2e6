import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPersonName } from '../../i18n/format';
import { createStyles } from '../../theme';
import { formatPhone } from '../../utils/phone';
import type { SmsRecipient } from '../../utils/smsRecipients';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

export interface RecipientRowProps {
  recipient: SmsRecipient;
  isSelected: boolean;
  isInvited: boolean;
  onPress(): void;
}

export function RecipientRow({
  recipient: { name, phone },
  isSelected,
  isInvited,
  onPress,
}: RecipientRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formattedPhone = formatPhone(phone);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={isSelected && styles.selected}
    >
      <ListRow
        leading={<Avatar person={{ id: phone, fullName: name }} />}
        title={formatPersonName({ fullName: name })}
        subtitle={
          isInvited
            ? `${formattedPhone}\n${t('invites.contacts.invited')}`
            : formattedPhone
        }
        trailing={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            size={24}
            color={isSelected ? 'brand' : 'textSecondary'}
          />
        }
      />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  selected: { backgroundColor: colors.brandSurface },
}));
