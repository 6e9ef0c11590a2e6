import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

export interface StackHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Between the back button and the title, such as an avatar. */
  leading?: ReactNode;
  action?: ReactNode;
}

/** The header of a pushed screen, with its back button. */
export function StackHeader({
  title,
  subtitle,
  leading,
  action,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.actions.back')}
        onPress={navigation.goBack}
      />
      {leading}
      <View style={styles.title}>
        <AppText
          variant={leading ? 'rowTitle' : 'header'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={leading ? 1 : 2}
            maxFontSizeMultiplier={1.2}
          >
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {action}
    </View>
  );
}

export interface PageHeaderProps {
  title: string;
  action?: ReactNode;
}

/** The large title of a main tab. */
export function PageHeader({ title, action }: PageHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText
        variant="pageTitle"
        role="heading"
        maxFontSizeMultiplier={1.2}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
