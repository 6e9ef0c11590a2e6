import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../Card';
import { SkeletonBlock } from '../Skeleton';

export function LessonSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.card}>
        <SkeletonBlock width="70%" height={20} />
        <SkeletonBlock width="40%" />
      </Card>
      <Card style={styles.card}>
        <SkeletonBlock />
        <SkeletonBlock width="92%" />
        <SkeletonBlock />
        <SkeletonBlock width="55%" />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
