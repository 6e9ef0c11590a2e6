import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  radius,
  sizes,
  spacing,
  tones,
  useTheme,
  type Tone,
} from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export interface BannerProps {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
  action?: { label: string; onPress(): unknown };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  text,
  tone = 'warning',
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon} size={16} color={foreground} />
      <AppText
        variant="caption"
        weight="medium"
        color={foreground}
        style={styles.text}
      >
        {text}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText
            variant="caption"
            weight="bold"
            color={foreground}
            align="right"
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** A banner between a screen's header and its body, which has no gutter of its own. */
export function ScreenBanner(props: Omit<BannerProps, 'style'>): ReactElement {
  return <Banner {...props} style={styles.screenBanner} />;
}

const styles = StyleSheet.create({
  screenBanner: { marginHorizontal: sizes.gutter, marginBottom: spacing.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    maxWidth: '45%',
    justifyContent: 'center',
  },
});
