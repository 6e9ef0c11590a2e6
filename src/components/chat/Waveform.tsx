import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 24;

export interface WaveformProps {
  /** Each from 0 to 1. */
  levels: number[];
  /** The played fraction, whose bars have `playedColor`. */
  progress: number;
  color: ColorName;
  playedColor: ColorName;
}

export function Waveform({
  levels,
  progress,
  color,
  playedColor,
}: WaveformProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {levels.map((level, index) => {
        const isPlayed = index < progress * levels.length;
        const height =
          MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
        return (
          <View
            key={index}
            style={[
              styles.bar,
              !isPlayed && styles.unplayed,
              {
                height,
                backgroundColor: colors[isPlayed ? playedColor : color],
              },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  bar: { width: 2.5, borderRadius: 2 },
  unplayed: { opacity: 0.5 },
});
