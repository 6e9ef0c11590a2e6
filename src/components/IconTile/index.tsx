import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, useTheme, type Tone } from '../../theme';
import { Icon } from '../Icon';

export interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({
  icon,
  tone = 'brand',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, { backgroundColor: colors[tones[tone].background] }]}
    >
      <Icon icon={icon} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
