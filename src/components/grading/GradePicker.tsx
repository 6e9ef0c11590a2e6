import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const GRADES = [1, 2, 3, 4, 5];

export interface GradePickerProps {
  value: number | null;
  /** Receives null when the selected grade is pressed again. */
  onChange(grade: number | null): void;
}

export function GradePicker({
  value,
  onChange,
}: GradePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('grading.review.grade')}
      style={styles.group}
    >
      {GRADES.map(grade => {
        const isSelected = grade === value;
        return (
          <Touchable
            key={grade}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('grading.state.graded', { grade })}
            accessibilityHint={
              isSelected ? t('grading.review.clearGradeHint') : undefined
            }
            onPress={() => onChange(isSelected ? null : grade)}
            style={[styles.grade, isSelected && styles.selected]}
          >
            <AppText
              variant="rowTitle"
              weight="bold"
              color={isSelected ? 'onPrimary' : 'text'}
            >
              {grade}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  group: {
    flexGrow: 1,
    maxWidth: GRADES.length * (sizes.touchTarget + spacing.xs),
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 1,
  },
  grade: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
}));
