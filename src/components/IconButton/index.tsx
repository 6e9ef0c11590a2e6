import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  createStyles,
  radius,
  shadows,
  sizes,
  type ColorName,
} from '../../theme';
import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const ICON_COLORS = {
  card: 'text',
  primary: 'onPrimary',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): unknown;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  unreadCount?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'card',
  color,
  unreadCount = 0,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={
        unreadCount > 0
          ? t('common.unreadCount', { label, total: unreadCount })
          : label
      }
      style={[
        styles.button,
        styles[variant],
        isDisabled && (variant === 'plain' ? styles.dimmed : styles.disabled),
        style,
      ]}
    >
      <Icon
        icon={icon}
        size={variant === 'plain' ? 20 : 22}
        color={isDisabled ? 'textSecondary' : (color ?? ICON_COLORS[variant])}
      />
      <CountBadge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  primary: { backgroundColor: colors.primary },
  plain: {},
  disabled: { backgroundColor: colors.disabled },
  dimmed: { opacity: 0.4 },
  badge: { position: 'absolute', top: -3, right: -3 },
}));
