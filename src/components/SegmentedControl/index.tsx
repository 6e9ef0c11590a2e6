import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radius, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selected]}>
              <AppText
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.segmentTrack,
  },
  segment: { flexGrow: 1, minHeight: sizes.touchTarget, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - 3,
  },
  selected: { backgroundColor: colors.segmentThumb, boxShadow: shadows.card },
}));
