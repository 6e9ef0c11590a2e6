import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '../../store/toast';
import { createStyles, radius, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const DURATIONS_MS = { success: 2200, error: 4500 };
const HEADER_CLEARANCE = 64;

/** Presents the messages of `showToast` below the header, where the keyboard cannot cover them. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const message = useToast(state => state.message);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      () => useToast.setState({ message: null }),
      DURATIONS_MS[message.tone],
    );
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) {
    return null;
  }
  const isError = message.tone === 'error';
  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={[styles.host, { top: insets.top + HEADER_CLEARANCE }]}
    >
      <View
        accessible
        role="status"
        style={[styles.toast, isError && styles.error]}
      >
        <Icon
          icon={isError ? CircleAlert : CircleCheck}
          color={isError ? 'white' : 'onPrimary'}
        />
        <AppText
          weight="medium"
          color={isError ? 'white' : 'onPrimary'}
          style={styles.text}
        >
          {message.text}
        </AppText>
      </View>
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  host: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.danger },
  text: { flexShrink: 1 },
}));
