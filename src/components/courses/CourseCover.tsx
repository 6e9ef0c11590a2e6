import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useDevice } from '../../device/DeviceContext';
import { spacing, useTheme } from '../../theme';
import { coverGradients } from '../../theme/covers';
import { pickById } from '../../utils/pickById';
import { IconPattern } from '../IconPattern';

export const COVER_HEIGHT = 104;

export interface CourseCoverProps {
  courseId: string;
  coverUrl: string | null;
  /** Drawn along the cover's lower edge. */
  children?: ReactNode;
}

/** The gradient also shows while the image loads, and if it cannot be loaded. */
export function CourseCover({
  courseId,
  coverUrl,
  children,
}: CourseCoverProps): ReactElement {
  const { Image } = useDevice().views;
  const { colors } = useTheme();
  const gradientId = useId();
  const [startColor, endColor] = pickById(courseId, coverGradients);
  return (
    <View style={styles.cover}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0.6">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {coverUrl ? (
        <Image uri={coverUrl} fit="cover" style={StyleSheet.absoluteFill} />
      ) : (
        <IconPattern rowCount={2} color={colors.white} opacity={0.28} />
      )}
      <View style={styles.labels}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    height: COVER_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  labels: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
});
