import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  createStyles,
  radius,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'white',
  plain: 'brand',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDisabled ? 'textSecondary' : CONTENT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && variant !== 'plain' && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <AppText
        variant={isCompact ? 'body' : 'rowTitle'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: { backgroundColor: colors.danger },
  plain: {},
  disabled: { backgroundColor: colors.disabled },
}));
