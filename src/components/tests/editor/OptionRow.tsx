import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, sizes } from '../../../theme';
import { Icon } from '../../Icon';
import { IconButton } from '../../IconButton';
import { BareInput } from '../../TextField';
import { Touchable } from '../../Touchable';
import type { OptionDraft } from './draft';

export interface OptionRowProps {
  option: OptionDraft;
  number: number;
  isMulti: boolean;
  isRemovable: boolean;
  onChangeText(text: string): void;
  onMark(): void;
  onRemove(): void;
}

export function OptionRow({
  option,
  number,
  isMulti,
  isRemovable,
  onChangeText,
  onMark,
  onRemove,
}: OptionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('tests.option.number', { number });
  return (
    <View style={[styles.row, option.isCorrect && styles.correctRow]}>
      <Touchable
        role={isMulti ? 'checkbox' : 'radio'}
        aria-checked={option.isCorrect}
        aria-label={t('tests.option.mark', { number })}
        onPress={onMark}
        style={styles.markTarget}
      >
        <View
          style={[
            styles.mark,
            !isMulti && styles.roundMark,
            option.isCorrect && styles.correctMark,
          ]}
        >
          {option.isCorrect && (
            <Icon icon={Check} size={15} strokeWidth={3} color="card" />
          )}
        </View>
      </Touchable>
      <BareInput
        multiline
        scrollEnabled={false}
        aria-label={label}
        placeholder={label}
        value={option.text}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <IconButton
        icon={X}
        variant="plain"
        label={t('tests.option.delete', { number })}
        isDisabled={!isRemovable}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  correctRow: {
    borderColor: colors.success,
    backgroundColor: colors.successSurface,
  },
  markTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: 6,
  },
  roundMark: { borderRadius: radius.round },
  correctMark: { borderColor: colors.success, backgroundColor: colors.success },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingTop: 11,
    paddingBottom: 11,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
}));
