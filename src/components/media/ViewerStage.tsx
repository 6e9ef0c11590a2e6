import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../../theme';

export interface ViewerStageProps {
  isLoading: boolean;
  children?: ReactNode;
}

/** The black area under a viewer's header. */
export function ViewerStage({
  isLoading,
  children,
}: ViewerStageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.stage, { paddingBottom: bottom }]}>
      {children}
      {isLoading && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <ActivityIndicator
            size="large"
            color={colors.white}
            aria-label={t('common.loading')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  stage: { flex: 1, backgroundColor: colors.black },
  overlay: { justifyContent: 'center', pointerEvents: 'none' },
}));
