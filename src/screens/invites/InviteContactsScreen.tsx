import BookUser from 'lucide-react-native/icons/book-user';
import Send from 'lucide-react-native/icons/send';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { RecipientRow } from '../../components/invites/RecipientRow';
import { PermissionNotice } from '../../components/PermissionNotice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SearchField } from '../../components/SearchField';
import { useDevice } from '../../device/DeviceContext';
import { useSmsRecipientsQuery } from '../../hooks/queries/addressBook';
import {
  useInviteContactsMutation,
  useRosterQuery,
} from '../../hooks/queries/enrollments';
import { useInvitation } from '../../hooks/useInvitation';
import { usePermission } from '../../hooks/usePermission';
import { useLocale } from '../../i18n';
import type { RootScreenProps } from '../../navigation/types';
import { showToast } from '../../store/toast';
import { matchesPerson, type SmsRecipient } from '../../utils/smsRecipients';
import { sortByName } from '../../utils/sortByName';

const MAX_RECIPIENT_COUNT = 100;

export function InviteContactsScreen({
  route,
  navigation,
}: RootScreenProps<'InviteContacts'>): ReactElement {
  const { courseId, inviteCode } = route.params;
  const { t } = useTranslation();
  const locale = useLocale();
  const { sharing } = useDevice();
  const { message, shareMessage } = useInvitation(inviteCode);
  const { deniedPermission, requestPermissions } = usePermission();
  const [isPromptAnswered, setIsPromptAnswered] = useState(false);
  const query = useSmsRecipientsQuery(isPromptAnswered && !deniedPermission);
  const invitedContacts = useRosterQuery(courseId).data?.invitedContacts;
  const invitation = useInviteContactsMutation(courseId);
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<SmsRecipient[]>([]);
  const recipients = useMemo(
    () => sortByName(query.data ?? [], recipient => recipient.name, locale),
    [query.data, locale],
  );
  const matches = useMemo(
    () => recipients.filter(recipient => matchesPerson(recipient, searchText)),
    [recipients, searchText],
  );
  const selectedPhones = selection.map(({ phone }) => phone);

  useEffect(() => {
    void requestPermissions('contacts').then(() => setIsPromptAnswered(true));
  }, [requestPermissions]);

  function toggleRecipient(recipient: SmsRecipient): void {
    if (selectedPhones.includes(recipient.phone)) {
      setSelection(selection.filter(({ phone }) => phone !== recipient.phone));
    } else if (selection.length < MAX_RECIPIENT_COUNT) {
      setSelection([...selection, recipient]);
    } else {
      showToast(
        t('invites.contacts.limit', { limit: MAX_RECIPIENT_COUNT }),
        'error',
      );
    }
  }

  async function openComposer(): Promise<void> {
    navigation.goBack();
    await sharing
      .composeSms(selectedPhones, message)
      .catch(() => showToast(t('invites.contacts.smsFailed'), 'error'));
  }

  const shareButton = (
    <Button
      variant="secondary"
      icon={Share2}
      label={t('invites.contacts.shareInstead')}
      onPress={shareMessage}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t('invites.contacts.title')} />}
      footer={
        recipients.length > 0 && (
          <Button
            icon={Send}
            label={
              selection.length > 0
                ? t('invites.contacts.sendTo', { total: selection.length })
                : t('invites.contacts.send')
            }
            isDisabled={selection.length === 0}
            isLoading={invitation.isPending}
            // The composer suspends the app, so the invitations are stored first.
            onPress={() =>
              invitation.mutate(selection, { onSuccess: openComposer })
            }
          />
        )
      }
    >
      {deniedPermission ? (
        <ScreenScroll>
          <PermissionNotice permission={deniedPermission}>
            {shareButton}
          </PermissionNotice>
        </ScreenScroll>
      ) : (
        <QueryView query={query} errorTitle={t('invites.contacts.loadFailed')}>
          {() => (
            <ScreenList
              data={matches}
              keyExtractor={recipient => recipient.phone}
              ListHeaderComponent={
                recipients.length > 0 ? (
                  <>
                    <SearchField
                      label={t('invites.contacts.search')}
                      value={searchText}
                      onChangeText={setSearchText}
                    />
                    <AppText variant="caption" color="textSecondary">
                      {t('invites.contacts.privacy')}
                    </AppText>
                  </>
                ) : null
              }
              ListEmptyComponent={
                searchText ? (
                  <AppText color="textSecondary" align="center">
                    {t('invites.contacts.noMatches')}
                  </AppText>
                ) : (
                  <EmptyState
                    icon={BookUser}
                    title={t('invites.contacts.empty')}
                    message={t('invites.contacts.emptyMessage')}
                  >
                    {shareButton}
                  </EmptyState>
                )
              }
              renderItem={({ item: recipient, index }) => (
                <CardSegment index={index} count={matches.length}>
                  <RecipientRow
                    recipient={recipient}
                    isSelected={selectedPhones.includes(recipient.phone)}
                    isInvited={Boolean(
                      invitedContacts?.some(
                        ({ phone }) => phone === recipient.phone,
                      ),
                    )}
                    onPress={() => toggleRecipient(recipient)}
                  />
                </CardSegment>
              )}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
