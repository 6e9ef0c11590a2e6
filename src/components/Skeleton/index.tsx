import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles, radius, spacing } from '../../theme';
import { CardSegment } from '../Card';
import { useContentPadding } from '../Screen/contentInsets';

/** The pulsing container of a screen's placeholder. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      testID="skeleton"
      aria-label={t('common.loading')}
      style={[styles.container, useContentPadding(), pulse]}
    >
      {children}
    </Animated.View>
  );
}

export interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  cornerRadius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  cornerRadius = 7,
}: SkeletonBlockProps): ReactElement {
  return (
    <View
      style={[useStyles().block, { width, height, borderRadius: cornerRadius }]}
    />
  );
}

/** Placeholders in the shape of `ListRow`s that have an avatar. */
export function SkeletonRows({ count = 6 }: { count?: number }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {Array.from({ length: count }, (_, index) => (
        <CardSegment key={index} index={index} count={count}>
          <View style={styles.row}>
            <SkeletonBlock width={40} height={40} cornerRadius={radius.round} />
            <View style={styles.lines}>
              <SkeletonBlock width="65%" />
              <SkeletonBlock width="40%" height={12} />
            </View>
          </View>
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { flex: 1, gap: spacing.md, overflow: 'hidden' },
  block: { backgroundColor: colors.skeleton },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
