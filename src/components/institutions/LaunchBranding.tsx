import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Institution } from '../../hooks/queries/institutions';
import { useProfileQuery } from '../../hooks/queries/profile';
import { createStyles, spacing } from '../../theme';
import { AppLogo } from '../AppLogo';
import { AppText } from '../AppText';
import { InstitutionLogo } from '../InstitutionLogo';
import { Wash } from '../Screen/Wash';

const OPAQUE_DURATION_MS = 450;
const FADE_DURATION_MS = 250;

function LaunchOverlay({
  institution,
}: {
  institution: Institution;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(1);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    const timer = setTimeout(
      () => opacity.set(withTiming(0, { duration: FADE_DURATION_MS })),
      OPAQUE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      testID="launch-branding"
      style={[styles.overlay, fade]}
    >
      <Wash />
      <View style={styles.institution}>
        <InstitutionLogo institution={institution} size={112} />
        <AppText variant="header" align="center">
          {institution.name}
        </AppText>
      </View>
      <View style={[styles.app, { marginBottom: insets.bottom + spacing.xl }]}>
        <AppLogo size={24} />
        <AppText variant="label" color="textSecondary">
          {t('common.appName')}
        </AppText>
      </View>
    </Animated.View>
  );
}

/** Continues the native splash screen with the cached institution while Courses renders beneath. */
export function LaunchBranding(): ReactElement | null {
  const cachedInstitution = useProfileQuery().data?.institution ?? null;
  const [institution, setInstitution] = useState(cachedInstitution);

  useEffect(() => {
    const timer = setTimeout(
      () => setInstitution(null),
      OPAQUE_DURATION_MS + FADE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return institution && <LaunchOverlay institution={institution} />;
}

const useStyles = createStyles(colors => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  institution: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
  },
  app: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
