import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A labelled switch. The whole row is its touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
  style,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <View style={styles.text}>
        <AppText weight="medium">{label}</AppText>
        {description ? (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        ) : null}
      </View>
      <View
        style={[
          styles.track,
          value && styles.trackOn,
          isDisabled && styles.disabled,
        ]}
      >
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
  disabled: { opacity: 0.4 },
}));
