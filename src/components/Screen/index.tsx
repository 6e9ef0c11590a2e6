import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { queryClient } from '../../services/queryClient';
import { useConnection } from '../../store/connection';
import { createStyles, sizes, spacing } from '../../theme';
import { ScreenBanner } from '../Banner';
import { HasFooterContext } from './contentInsets';
import { Wash } from './Wash';

export interface ScreenProps {
  header?: ReactNode;
  /** The main action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Drawn between the wash and the content. */
  backdrop?: ReactNode;
  /** Replaces the text of the offline banner. Null hides the banner. */
  offlineText?: string | null;
  children: ReactNode;
}

/** The frame of every screen: wash, safe areas, header, offline banner and footer. */
export function Screen({
  header,
  footer,
  backdrop,
  offlineText,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasNetwork, isServerReachable } = useConnection();
  const retryAction = {
    label: t('common.actions.retry'),
    onPress: () => queryClient.refetchQueries({ type: 'active' }),
  };
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Wash />
      {backdrop}
      {header}
      {!(hasNetwork && isServerReachable) && offlineText !== null && (
        <ScreenBanner
          icon={WifiOff}
          text={offlineText ?? t('common.offline')}
          action={hasNetwork ? retryAction : undefined}
        />
      )}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -insets.bottom : 0}
        style={styles.body}
      >
        <HasFooterContext.Provider value={Boolean(footer)}>
          <View style={styles.body}>{children}</View>
        </HasFooterContext.Provider>
        {footer ? (
          <View
            style={[
              styles.footer,
              { paddingBottom: insets.bottom + spacing.md },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: sizes.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
