import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Roster } from '../../hooks/queries/enrollments';
import { useLocale } from '../../i18n';
import { matchesPerson } from '../../utils/smsRecipients';
import { sortByName } from '../../utils/sortByName';
import { ActionSheet } from '../ActionSheet';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { CardSegment } from '../Card';
import { EmptyState } from '../EmptyState';
import { ScreenList } from '../ScreenList';
import { ScreenScroll } from '../ScreenScroll';
import { SearchField } from '../SearchField';
import { SectionHeader } from '../SectionHeader';
import { SegmentedControl } from '../SegmentedControl';
import { MemberRow } from './MemberRow';
import { listMembers, type Member, type MemberState } from './members';
import { useMemberActions } from './useMemberActions';

const STATES: MemberState[] = ['active', 'invited', 'removed'];

export interface MemberListProps {
  courseId: string;
  roster: Roster;
  onRefresh(): Promise<unknown>;
}

export function MemberList({
  courseId,
  roster,
  onRefresh,
}: MemberListProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const listActions = useMemberActions(courseId);
  const [state, setState] = useState<MemberState>('active');
  const [searchText, setSearchText] = useState('');
  // The member outlives `isOpen`, so that the sheet keeps its content while it closes.
  const [menu, setMenu] = useState<{ member?: Member; isOpen: boolean }>({
    isOpen: false,
  });
  const members = useMemo(
    () => sortByName(listMembers(roster, state), member => member.name, locale),
    [roster, state, locale],
  );
  const matches = useMemo(
    () => members.filter(member => matchesPerson(member, searchText)),
    [members, searchText],
  );
  const inviteButtonProps = {
    icon: UserPlus,
    label: t('students.invite'),
    onPress: () => navigation.navigate('Invite', { courseId }),
  };
  const emptyState = (
    <EmptyState
      icon={Users}
      accentIcons={[QrCode, MessageCircle]}
      title={t(`students.empty.${state}.title`)}
      message={t(`students.empty.${state}.message`)}
    >
      {state === 'active' && <Button {...inviteButtonProps} />}
    </EmptyState>
  );

  if (
    state === 'active' &&
    roster.enrollments.length + roster.invitedContacts.length === 0
  ) {
    return <ScreenScroll onRefresh={onRefresh}>{emptyState}</ScreenScroll>;
  }

  function openMember(member: Member): void {
    if (member.state === 'active') {
      navigation.navigate('StudentResults', { courseId, studentId: member.id });
    } else {
      setMenu({ member, isOpen: true });
    }
  }

  return (
    <>
      <ScreenList
        data={matches}
        keyExtractor={member => member.id}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <>
            <SectionHeader
              title={t('students.title')}
              subtitle={t(`students.counts.${state}`, {
                count: members.length,
              })}
              action={<Button isCompact {...inviteButtonProps} />}
            />
            <SegmentedControl<MemberState>
              label={t('students.filter')}
              options={STATES.map(value => ({
                value,
                label: t(`students.states.${value}`),
              }))}
              value={state}
              onChange={setState}
            />
            {members.length > 0 && (
              <SearchField
                label={t('students.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </>
        }
        ListEmptyComponent={
          members.length === 0 ? (
            emptyState
          ) : (
            <AppText color="textSecondary" align="center">
              {t('students.noMatches')}
            </AppText>
          )
        }
        renderItem={({ item: member, index }) => (
          <CardSegment index={index} count={matches.length}>
            <MemberRow
              member={member}
              onPress={() => openMember(member)}
              onOpenMenu={() => setMenu({ member, isOpen: true })}
            />
          </CardSegment>
        )}
      />
      <ActionSheet
        isVisible={menu.isOpen}
        title={menu.member?.name ?? ''}
        actions={menu.member ? listActions(menu.member) : []}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    </>
  );
}
