import User from 'lucide-react-native/icons/user';
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { fonts, radius } from '../../theme';
import { avatarColors } from '../../theme/palettes';
import { pickById } from '../../utils/pickById';
import { getInitials } from '../../utils/text';

export interface AvatarProps {
  person: { id: string; fullName: string; avatarUrl?: string | null };
  size?: number;
}

export function Avatar({ person, size = 40 }: AvatarProps): ReactElement {
  const { Image } = useDevice().views;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [backgroundColor, color] = pickById(person.id, avatarColors);
  const { avatarUrl } = person;
  const initials = getInitials(person.fullName);
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      {initials ? (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { color, fontSize: size * 0.36 }]}
        >
          {initials}
        </Text>
      ) : (
        <User size={size / 2} color={color} />
      )}
      {avatarUrl && avatarUrl !== failedUrl ? (
        <Image
          uri={avatarUrl}
          fit="cover"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(avatarUrl)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  initials: { fontFamily: fonts.bold },
});
