import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOfflineLesson } from '../../hooks/lessons/useOfflineLesson';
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
  const { status, fraction, retry, toggle } = useOfflineLesson(lessonId);
  const statusText = t(`lessons.offline.status.${status}`, {
    percent: Math.floor(fraction * 100),
  });
  return (
    <Card isFlush>
      <SwitchRow
        label={t('lessons.offline.save')}
        description={status === 'failed' ? undefined : statusText}
        value={status !== 'none'}
        onChange={toggle}
      />
      {status === 'downloading' && (
        <View style={styles.detail}>
          <ProgressBar fraction={fraction} label={statusText} />
        </View>
      )}
      {status === 'failed' && (
        <Banner
          icon={CircleAlert}
          tone="error"
          text={statusText}
          action={{ label: t('common.actions.retry'), onPress: retry }}
          style={styles.detail}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  detail: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
