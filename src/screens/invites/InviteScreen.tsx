import BookUser from 'lucide-react-native/icons/book-user';
import EyeOff from 'lucide-react-native/icons/eye-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DeletedNotice } from '../../components/courses/DeletedNotice';
import { StackHeader } from '../../components/Header';
import { InviteCodeCard } from '../../components/invites/InviteCodeCard';
import { MessagePreview } from '../../components/invites/MessagePreview';
import { TemplateList } from '../../components/invites/TemplateList';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useCourseQuery } from '../../hooks/queries/courses';
import { useRegenerateCodeMutation } from '../../hooks/queries/invites';
import { useInvitation } from '../../hooks/useInvitation';
import type { RootScreenProps } from '../../navigation/types';
import { requireOnline } from '../../services/requireOnline';
import { requestConfirmation } from '../../store/confirmation';
import { showToast } from '../../store/toast';
import { spacing } from '../../theme';

export function InviteScreen({
  route,
  navigation,
}: RootScreenProps<'Invite'>): ReactElement {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const query = useCourseQuery(courseId);
  const course = query.data;
  const invitation = useInvitation(course?.inviteCode ?? '');
  const regeneration = useRegenerateCodeMutation(courseId);

  async function confirmRegeneration(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('invites.regenerate.title'),
      message: t('invites.regenerate.message'),
      confirmLabel: t('invites.regenerate.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      regeneration.mutate(undefined, {
        onSuccess: () => showToast(t('invites.regenerate.done')),
      });
    }
  }

  return (
    <Screen
      header={
        <StackHeader title={t('invites.title')} subtitle={course?.title} />
      }
      footer={
        course && (
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              icon={BookUser}
              label={t('invites.contacts.action')}
              isDisabled={regeneration.isPending}
              style={styles.button}
              onPress={requireOnline(() =>
                navigation.navigate('InviteContacts', {
                  courseId,
                  inviteCode: course.inviteCode,
                }),
              )}
            />
            <Button
              icon={Share2}
              label={t('common.actions.share')}
              isDisabled={regeneration.isPending}
              onPress={invitation.shareMessage}
              style={styles.button}
            />
          </View>
        )
      }
    >
      <QueryView query={query} errorTitle={t('invites.loadFailed')}>
        {() =>
          course ? (
            <ScreenScroll onRefresh={query.refetch}>
              {course.status === 'draft' && (
                <Banner icon={EyeOff} text={t('courses.draftNotice')} />
              )}
              <InviteCodeCard course={course}>
                <Button
                  variant="plain"
                  isCompact
                  icon={RefreshCw}
                  label={t('invites.regenerate.action')}
                  isLoading={regeneration.isPending}
                  onPress={requireOnline(confirmRegeneration)}
                />
              </InviteCodeCard>
              <MessagePreview message={invitation.message} />
              <TemplateList
                inviteCode={course.inviteCode}
                selectedId={invitation.template?.id}
              />
            </ScreenScroll>
          ) : (
            <DeletedNotice title={t('courses.delete.done')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
