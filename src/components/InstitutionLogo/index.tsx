import { useState, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { Schemas } from '../../services/api/types';
import { createStyles, fonts } from '../../theme';
import { getInitials } from '../../utils/text';
import { AppLogo } from '../AppLogo';

export interface InstitutionLogoProps {
  /** Null, for an independent teacher, shows the app's logo. */
  institution: Schemas['InstitutionResponse'] | null;
  size: number;
}

export function InstitutionLogo({
  institution,
  size,
}: InstitutionLogoProps): ReactElement {
  const styles = useStyles();
  const { Image } = useDevice().views;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  if (!institution) {
    return <AppLogo size={size} />;
  }
  const { logoUrl } = institution;
  const hasLogo = logoUrl !== null && logoUrl !== failedUrl;
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        !hasLogo && styles.initialsTile,
        { width: size, height: size, borderRadius: size * 0.27 },
      ]}
    >
      {hasLogo ? (
        <Image
          uri={logoUrl}
          fit="contain"
          style={{ width: size * 0.76, height: size * 0.76 }}
          onError={() => setFailedUrl(logoUrl)}
        />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { fontSize: size * 0.36 }]}
        >
          {getInitials(institution.name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.border,
  },
  initialsTile: { backgroundColor: colors.brandSurface },
  initials: { fontFamily: fonts.bold, color: colors.brand },
}));
