import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOfflineLesson } from '../../hooks/lessons/useOfflineLesson';
import { translateErrorCode } from '../../i18n/errors';
import { spacing } from '../../theme';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { SwitchRow } from '../SwitchRow';

export interface OfflineCardProps {
  lessonId: string;
}

/** The "Save offline" switch of the lesson view. */
export function OfflineCard({ lessonId }: OfflineCardProps): ReactElement {
  const { t } = useTranslation();
  const { status, fraction, errorCode, retry, toggle } =
    useOfflineLesson(lessonId);
  const statusText = t(`lessons.offline.status.${status}`, {
    percent: Math.floor(fraction * 100),
  });
  return (
    <Card style={styles.card}>
      <SwitchRow
        label={t('lessons.offline.save')}
        description={status === 'failed' ? undefined : statusText}
        value={status !== 'none'}
        onChange={toggle}
      />
      {status === 'downloading' && (
        <ProgressBar fraction={fraction} label={statusText} />
      )}
      {status === 'failed' && (
        <Banner
          icon={CircleAlert}
          tone="error"
          text={`${statusText}. ${translateErrorCode(errorCode ?? 'unknown')}`}
          action={{ label: t('common.actions.retry'), onPress: retry }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
