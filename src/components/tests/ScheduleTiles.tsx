import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { TestSummary } from '../../hooks/queries/tests';
import { formatDateTime } from '../../i18n/format';
import { createStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';

// The widths that fit the labels, and together fit a 320 dp screen. A date may wrap.
const MIN_TILE_WIDTHS = { timeLimitMin: 76, opensAt: 100, closesAt: 100 };

export type Schedule = Pick<
  TestSummary,
  'timeLimitMin' | 'opensAt' | 'closesAt'
>;

export interface ScheduleTilesProps {
  schedule: Schedule;
  isClosingInvalid?: boolean;
  /** Omit it for a read-only test. */
  onPress?: (field: keyof Schedule) => void;
}

export function ScheduleTiles({
  schedule: { timeLimitMin, opensAt, closesAt },
  isClosingInvalid,
  onPress,
}: ScheduleTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const tiles = [
    {
      field: 'timeLimitMin',
      icon: Timer,
      label: t('tests.schedule.time'),
      value: timeLimitMin
        ? t('tests.minutes', { minutes: timeLimitMin })
        : t('tests.schedule.noLimit'),
    },
    {
      field: 'opensAt',
      icon: Calendar,
      label: t('tests.schedule.opens'),
      value: opensAt
        ? formatDateTime(opensAt)
        : t('tests.schedule.immediately'),
    },
    {
      field: 'closesAt',
      icon: CalendarX,
      label: t('tests.schedule.closes'),
      value: closesAt ? formatDateTime(closesAt) : t('tests.schedule.manually'),
    },
  ] as const;
  return (
    <View style={styles.tiles}>
      {tiles.map(({ field, icon, label, value }) => (
        <Card
          key={field}
          onPress={onPress && (() => onPress(field))}
          accessibilityLabel={`${label}: ${value}`}
          style={[
            styles.tile,
            { flexBasis: MIN_TILE_WIDTHS[field] * fontScale },
            field === 'closesAt' && isClosingInvalid && styles.invalid,
          ]}
        >
          <View style={styles.label}>
            <Icon icon={icon} size={14} color="textSecondary" />
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
          <AppText variant="label" weight="semibold">
            {value}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
  },
  invalid: { borderColor: colors.error },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
