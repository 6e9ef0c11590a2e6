import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../../theme';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon: the control that holds it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
