import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles, radius, shadows, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

// Below this height the illustration shrinks, so that the action stays on screen.
const SHORT_SCREEN_HEIGHT = 700;

export interface EmptyStateProps {
  icon: LucideIcon;
  /** The small icons at the upper right and the lower left. */
  accentIcons?: [LucideIcon, LucideIcon];
  title: string;
  message?: string;
  /** The buttons of the next action. */
  children?: ReactNode;
}

/** Place it in a `ScreenScroll`, or as a list's empty component. */
export function EmptyState({
  icon,
  accentIcons = [Sparkles, Pencil],
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <View style={styles.container}>
      <View style={[styles.disc, isShortScreen && styles.smallDisc]}>
        <View style={[styles.plate, styles.tile]}>
          <Icon icon={icon} size={52} strokeWidth={1.75} />
        </View>
        <View style={[styles.plate, styles.accent, styles.upperAccent]}>
          <Icon icon={accentIcons[0]} color="brand" />
        </View>
        <View style={[styles.plate, styles.accent, styles.lowerAccent]}>
          <Icon icon={accentIcons[1]} color="brand" />
        </View>
      </View>
      <AppText variant="header" align="center" role="heading">
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  disc: {
    width: 160,
    height: 160,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.round,
    backgroundColor: colors.brandSurface,
  },
  smallDisc: { marginTop: -48, marginBottom: -28, transform: [{ scale: 0.6 }] },
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  tile: {
    width: 96,
    height: 96,
    borderRadius: radius.sheet,
    transform: [{ rotate: '-6deg' }],
  },
  accent: {
    position: 'absolute',
    width: 44,
    height: 44,
    borderRadius: radius.round,
  },
  upperAccent: { top: 14, right: -16 },
  lowerAccent: { bottom: 22, left: -18 },
  actions: {
    width: '100%',
    maxWidth: 302,
    gap: spacing.sm,
    marginTop: spacing.md,
  },
}));
