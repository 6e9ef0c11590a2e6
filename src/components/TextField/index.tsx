import type { FormikValues } from 'formik';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import type { Form } from '../../hooks/useForm';
import {
  createStyles,
  fonts,
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';

export interface BareInputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
}

/** A themed text input without a frame, for composing other controls. */
export function BareInput({ style, ...props }: BareInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[styles.bareInput, style]}
    />
  );
}

export interface TextFieldProps extends Omit<BareInputProps, 'aria-label'> {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.frame,
          !trailing && styles.paddedEnd,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        {leading}
        <BareInput
          {...props}
          aria-label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      {note ? (
        <AppText
          variant="caption"
          color={error ? 'error' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

export interface FormFieldProps<
  Values extends FormikValues,
> extends TextFieldProps {
  form: Form<Values>;
  name: keyof Values & string;
}

/** A `TextField` bound to a form. Its error appears after the first attempt to submit. */
export function FormField<Values extends FormikValues>({
  form,
  name,
  ...props
}: FormFieldProps<Values>): ReactElement {
  const { value, error } = form.getFieldMeta(name);
  return (
    <TextField
      value={value}
      onChangeText={text => form.setFieldValue(name, text)}
      error={form.submitCount > 0 ? error : undefined}
      {...props}
    />
  );
}

const useStyles = createStyles(colors => ({
  bareInput: {
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.input.fontSize,
  },
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  paddedEnd: { paddingRight: spacing.lg },
  focused: {
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.error,
    boxShadow: `inset 0 0 0 1px ${colors.error}`,
  },
  input: { flex: 1, minHeight: sizes.control - 2 },
  multiline: { minHeight: 112, paddingVertical: 14, textAlignVertical: 'top' },
}));
