import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radius, useTheme, type ColorName } from '../../theme';

export interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'brand',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.skeleton,
    overflow: 'hidden',
  },
  bar: { height: '100%', borderRadius: radius.round },
}));
