import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { fonts, typography, useTheme, type ColorName } from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
