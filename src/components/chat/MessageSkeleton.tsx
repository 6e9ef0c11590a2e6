import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme';
import { SkeletonBlock } from '../Skeleton';

const BUBBLES = [
  { width: '70%', height: 72, isOwn: false },
  { width: '45%', height: 52, isOwn: false },
  { width: '65%', height: 72, isOwn: true },
  { width: '55%', height: 52, isOwn: false },
  { width: '75%', height: 72, isOwn: true },
] as const;

export function MessageSkeleton(): ReactElement {
  return (
    <View style={styles.bubbles}>
      {BUBBLES.map(({ width, height, isOwn }) => (
        <View key={width} style={isOwn && styles.own}>
          <SkeletonBlock
            width={width}
            height={height}
            cornerRadius={radius.card}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm },
  own: { alignItems: 'flex-end' },
});
