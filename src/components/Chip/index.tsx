import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, tones, useTheme, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  style,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <AppText variant="chip" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
