import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, fonts, radius, sizes } from '../../theme';
import { formatDecimalInput, parseDecimal } from '../../utils/text';
import { IconButton } from '../IconButton';
import { BareInput } from '../TextField';

export interface StepperProps {
  label: string;
  /** The text as typed. Read it with `parseDecimal`. */
  value: string;
  onChange(value: string): void;
  /** The decrease button never goes below it. */
  min: number;
  isInvalid?: boolean;
}

/** A decimal input with buttons that change it by one. */
export function Stepper({
  label,
  value,
  onChange,
  min,
  isInvalid,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = parseDecimal(value) ?? 0;
  const addStep = (step: number): void =>
    onChange(formatDecimalInput(Math.max(min, number + step)));
  return (
    <View style={[styles.stepper, isInvalid && styles.invalid]}>
      <IconButton
        icon={Minus}
        variant="plain"
        color="text"
        label={`${t('common.actions.decrease')}: ${label}`}
        isDisabled={number <= min}
        onPress={() => addStep(-1)}
      />
      <BareInput
        aria-label={label}
        value={value}
        onChangeText={onChange}
        inputMode="decimal"
        maxLength={10}
        selectTextOnFocus
        style={[styles.input, value.length > 4 && styles.wideInput]}
      />
      <IconButton
        icon={Plus}
        variant="plain"
        color="text"
        label={`${t('common.actions.increase')}: ${label}`}
        onPress={() => addStep(1)}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  invalid: { boxShadow: `inset 0 0 0 2px ${colors.error}` },
  input: {
    width: 48,
    height: sizes.touchTarget,
    textAlign: 'center',
    fontFamily: fonts.bold,
    fontSize: 17,
  },
  wideInput: { width: 76 },
}));
