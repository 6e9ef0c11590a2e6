import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SkeletonBlock, SkeletonRows } from '../Skeleton';
import { ScoreText } from './ScoreText';

export interface Stat {
  label: string;
  /** Null is shown as a dash. */
  value: number | null;
  total?: number;
}

export function StatTiles({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, total }) => (
        <Card key={label} style={styles.tile}>
          <View accessible>
            <ScoreText variant="header" value={value} total={total} />
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

/** The placeholder of a screen that has tiles above a list. */
export function StatTilesSkeleton(): ReactElement {
  return (
    <>
      <View style={styles.row}>
        {[0, 1, 2].map(index => (
          <View key={index} style={styles.placeholder}>
            <SkeletonBlock height={68} cornerRadius={radius.card} />
          </View>
        ))}
      </View>
      <SkeletonRows />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, padding: spacing.md },
  placeholder: { flex: 1 },
});
