import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress'
> {
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role and shows a pressed state. */
export function Touchable({
  style,
  onPress,
  role = 'button',
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
