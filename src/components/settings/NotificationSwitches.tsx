import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useProfileMutation,
  useProfileQuery,
  type Profile,
} from '../../hooks/queries/profile';
import { showErrorToast } from '../../i18n/errors';
import { requireOnline } from '../../services/requireOnline';
import { radius, spacing } from '../../theme';
import { Banner } from '../Banner';
import { Card, Divider } from '../Card';
import { SkeletonBlock } from '../Skeleton';
import { SwitchRow } from '../SwitchRow';

const SETTING_NAMES = [
  'notifyMessages',
  'notifySubmissions',
  'notifyReminders',
  'notifySystem',
] as const;

function NotificationSwitch({
  profile,
  name,
}: {
  profile: Profile;
  name: (typeof SETTING_NAMES)[number];
}): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, variables } = useProfileMutation();
  return (
    <SwitchRow
      label={t(`settings.notifications.${name}`)}
      value={(isPending ? variables[name] : undefined) ?? profile[name]}
      onChange={requireOnline(value =>
        mutate({ [name]: value }, { onError: showErrorToast }),
      )}
      style={styles.row}
    />
  );
}

export function NotificationSwitches(): ReactElement {
  const { t } = useTranslation();
  const { data: profile, error, refetch } = useProfileQuery();
  if (!profile) {
    return error ? (
      <Banner
        icon={CircleAlert}
        tone="error"
        text={t('settings.notifications.loadFailed')}
        action={{ label: t('common.actions.retry'), onPress: refetch }}
      />
    ) : (
      <SkeletonBlock height={212} cornerRadius={radius.card} />
    );
  }
  return (
    <Card isFlush>
      {SETTING_NAMES.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <NotificationSwitch profile={profile} name={name} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
