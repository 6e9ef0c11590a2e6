import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Institution } from '../../hooks/queries/institutions';
import { useProfileQuery } from '../../hooks/queries/profile';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { InstitutionLogo } from '../InstitutionLogo';

export interface BrandPreviewProps {
  institution: Institution | null;
}

/** The teacher as students would see them under `institution`. */
export function BrandPreview({ institution }: BrandPreviewProps): ReactElement {
  const { t } = useTranslation();
  const profile = useProfileQuery().data;
  const teacher = [profile?.fullName, profile?.specialty]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card style={styles.card}>
      <InstitutionLogo institution={institution} size={60} />
      <View
        accessible
        aria-live="polite"
        testID="brand-preview"
        style={styles.text}
      >
        <AppText variant="caption" color="textSecondary">
          {t('institutions.previewCaption')}
        </AppText>
        <AppText variant="rowTitle" numberOfLines={2}>
          {institution?.name ?? t('institutions.independentTitle')}
        </AppText>
        {teacher ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {teacher}
          </AppText>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height fits a two-line name, so that the list does not move under a tap.
  card: {
    minHeight: 98,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
