import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';

export interface MessagePreviewProps {
  message: string;
}

export function MessagePreview({ message }: MessagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary">
        {t('invites.preview')}
      </AppText>
      <View style={styles.bubble}>
        <AppText>{message}</AppText>
      </View>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.sm },
  bubble: {
    padding: spacing.md,
    borderRadius: radius.card,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.fill,
  },
}));
