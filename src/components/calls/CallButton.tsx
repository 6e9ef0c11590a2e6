import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const VARIANTS = {
  normal: { background: 'fill', foreground: 'text' },
  off: { background: 'white', foreground: 'ink' },
  accept: { background: 'success', foreground: 'ink' },
  end: { background: 'danger', foreground: 'white' },
} satisfies Record<string, Record<string, ColorName>>;

export interface CallButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): unknown;
  variant?: keyof typeof VARIANTS;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function CallButton({
  icon,
  label,
  onPress,
  isOn,
  variant = isOn === false ? 'off' : 'normal',
  isDisabled,
}: CallButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={24} color={foreground} />
      </View>
      <AppText
        variant="tab"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.sm },
  circle: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.4 },
});
