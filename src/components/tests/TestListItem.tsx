import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TestSummary } from '../../hooks/queries/tests';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { formatPhaseChange, formatTestSize } from './labels';

const PHASE_STYLES = {
  draft: { icon: Pencil, tone: 'neutral' },
  scheduled: { icon: CalendarClock, tone: 'brand' },
  open: { icon: ClipboardCheck, tone: 'success' },
  closed: { icon: Lock, tone: 'neutral' },
} as const;

export interface TestListItemProps {
  test: TestSummary;
  onPress(): void;
}

export function TestListItem({
  test,
  onPress,
}: TestListItemProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = PHASE_STYLES[test.phase];
  const phaseChange = formatPhaseChange(test);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {test.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatTestSize(test)}
            {test.timeLimitMin !== null &&
              ` · ${t('tests.minutes', { minutes: test.timeLimitMin })}`}
          </AppText>
          {phaseChange !== null && (
            <AppText variant="caption" color="textSecondary">
              {phaseChange}
            </AppText>
          )}
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </View>
      <View style={styles.chips}>
        <Chip label={t(`tests.phases.${test.phase}`)} tone={tone} />
        {test.submissionCount > 0 && (
          <Chip label={t('tests.submitted', { total: test.submissionCount })} />
        )}
        {test.pendingReviewCount > 0 && (
          <Chip
            label={t('tests.pendingCount', { count: test.pendingReviewCount })}
            tone="warning"
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
