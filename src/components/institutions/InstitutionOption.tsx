import Check from 'lucide-react-native/icons/check';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Institution } from '../../hooks/queries/institutions';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { InstitutionLogo } from '../InstitutionLogo';
import { Touchable } from '../Touchable';

export interface InstitutionOptionProps {
  /** Null is the "Independent teacher" option. */
  institution: Institution | null;
  isSelected: boolean;
  onSelect(institution: Institution | null): void;
}

export function InstitutionOption({
  institution,
  isSelected,
  onSelect,
}: InstitutionOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = institution?.name ?? t('institutions.independentOption');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[name, institution?.city].filter(Boolean).join(', ')}
      onPress={() => onSelect(institution)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {institution ? (
        <InstitutionLogo institution={institution} size={44} />
      ) : (
        <View style={styles.iconSlot}>
          <IconTile icon={User} tone="neutral" />
        </View>
      )}
      {/* The name is never truncated: branches of one university differ in their last words. */}
      <View style={styles.text}>
        <AppText weight="medium">{name}</AppText>
        {institution?.city ? (
          <AppText variant="caption" color="textSecondary">
            {institution.city}
          </AppText>
        ) : null}
      </View>
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        {isSelected && (
          <Icon icon={Check} size={14} strokeWidth={3} color="card" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  selectedRow: { backgroundColor: colors.brandSurface },
  iconSlot: { width: 44, alignItems: 'center' },
  text: { flex: 1 },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  selectedMark: { backgroundColor: colors.brand },
}));
