import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Rating } from '../../hooks/queries/rating';
import { formatNumber } from '../../i18n/format';
import { spacing, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

const MAX_BAR_HEIGHT = 76;
// A bucket with any student stays taller than an empty one.
const MIN_BAR_HEIGHT = 5;
const EMPTY_BAR_HEIGHT = 2;

/** How many students have a total in each range. */
export function DistributionChart({
  rating,
}: {
  rating: Rating;
}): ReactElement {
  const { t } = useTranslation();
  const { colors, brandColor } = useTheme();
  // Without an institution, `brand` is a brown that is meant for text.
  const barColor = brandColor === null ? colors.gold : colors.brand;
  const buckets = rating.distribution;
  const maxCount = Math.max(...buckets.map(bucket => bucket.studentCount));
  const description = buckets
    .map(bucket =>
      t('rating.chart.bucket', {
        min: bucket.minPoints,
        max: bucket.maxPoints,
        students: t('rating.studentCount', { count: bucket.studentCount }),
      }),
    )
    .join('; ');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="rowTitle" role="heading" style={styles.title}>
          {t('rating.chart.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('rating.studentCount', { count: rating.items.length })}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={description}
        style={styles.columns}
      >
        {buckets.map(({ minPoints, maxPoints, studentCount }) => {
          const height =
            studentCount === 0
              ? EMPTY_BAR_HEIGHT
              : Math.max(
                  MIN_BAR_HEIGHT,
                  (MAX_BAR_HEIGHT * studentCount) / maxCount,
                );
          return (
            <View key={minPoints} style={styles.column}>
              <View style={styles.bar}>
                <AppText
                  variant="chip"
                  align="center"
                  maxFontSizeMultiplier={1.3}
                >
                  {formatNumber(studentCount)}
                </AppText>
                <Svg width="100%" height={height}>
                  <Rect
                    width="100%"
                    height={height}
                    rx={Math.min(6, height / 2)}
                    fill={studentCount === 0 ? colors.border : barColor}
                    fillOpacity={
                      studentCount === 0 || studentCount === maxCount ? 1 : 0.45
                    }
                  />
                </Svg>
              </View>
              <AppText
                variant="tab"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {`${minPoints}–${maxPoints}`}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.xs },
  bar: {
    height: MAX_BAR_HEIGHT + spacing.xl,
    justifyContent: 'flex-end',
    gap: 2,
  },
});
