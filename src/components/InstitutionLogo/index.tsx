import { useEffect, useState, type ReactElement } from 'react';
import { Text, View, type ViewStyle } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import type { Institution } from '../../hooks/queries/institutions';
import { useIsOnline } from '../../store/connection';
import { createStyles, fonts, ThemeProvider, useTheme } from '../../theme';
import { AppLogo } from '../AppLogo';
import { getInstitutionInitials } from './initials';

export interface InstitutionLogoProps {
  /** Null, for an independent teacher, shows the app's logo. */
  institution: Institution | null;
  size: number;
}

function getTileSize(size: number): ViewStyle {
  return { width: size, height: size, borderRadius: size * 0.27 };
}

function InitialsTile({
  name,
  size,
}: {
  name: string;
  size: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.tile, styles.initialsTile, getTileSize(size)]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { fontSize: size * 0.36 }]}
      >
        {getInstitutionInitials(name)}
      </Text>
    </View>
  );
}

/** The logo on a white tile, or initials in the institution's colour if it has none or fails to load. */
export function InstitutionLogo({
  institution,
  size,
}: InstitutionLogoProps): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const { Image } = useDevice().views;
  const isOnline = useIsOnline();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  useEffect(() => {
    if (isOnline) {
      setFailedUrl(null);
    }
  }, [isOnline]);

  if (!institution) {
    return <AppLogo size={size} />;
  }
  const { name, color, logoUrl } = institution;
  if (logoUrl === null || logoUrl === failedUrl) {
    return (
      <ThemeProvider brandColor={color} mode={isDark ? 'dark' : 'light'}>
        <InitialsTile name={name} size={size} />
      </ThemeProvider>
    );
  }
  return (
    <View aria-hidden style={[styles.tile, getTileSize(size)]}>
      <Image
        uri={logoUrl}
        fit="contain"
        style={{ width: size * 0.76, height: size * 0.76 }}
        onError={() => setFailedUrl(logoUrl)}
      />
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
  initialsTile: {
    backgroundColor: colors.brandSurface,
    borderColor: colors.brandWash,
  },
  initials: { fontFamily: fonts.bold, color: colors.brand },
}));
