import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useForm } from '../../../hooks/useForm';
import { spacing } from '../../../theme';
import { Button } from '../../Button';
import { Sheet } from '../../Sheet';
import { FormField } from '../../TextField';
import { MAX_TIME_LIMIT_MIN } from '../limits';

const PRESET_MINUTES = [10, 20, 30, 45];

const minutesSchema = Joi.number().integer().min(1).max(MAX_TIME_LIMIT_MIN);
const timeLimitSchema = Joi.object({
  minutes: Joi.string()
    .trim()
    .allow('')
    .custom((text, helpers) =>
      minutesSchema.validate(text).error
        ? helpers.error('invalid_time_limit')
        : text,
    ),
});

export interface TimeLimitSheetProps {
  isVisible: boolean;
  value: number | null;
  onChange(minutes: number | null): void;
  onClose(): void;
}

function TimeLimitForm({
  value,
  onChange,
}: Pick<TimeLimitSheetProps, 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { minutes: String(value ?? '') },
    schema: timeLimitSchema,
    onSubmit: async ({ minutes }) => onChange(minutes ? Number(minutes) : null),
  });
  return (
    <>
      <View style={styles.presets}>
        {PRESET_MINUTES.map(minutes => (
          <Button
            key={minutes}
            isCompact
            variant="secondary"
            label={t('tests.minutes', { minutes })}
            onPress={() => onChange(minutes)}
            style={styles.preset}
          />
        ))}
      </View>
      <FormField
        form={form}
        name="minutes"
        inputMode="numeric"
        maxLength={4}
        label={t('tests.schedule.minutesLabel')}
        hint={t('tests.schedule.minutesHint')}
        onSubmitEditing={form.submitForm}
      />
      <Button label={t('common.actions.done')} onPress={form.submitForm} />
      {value !== null && (
        <Button
          variant="secondary"
          label={t('tests.schedule.removeLimit')}
          onPress={() => onChange(null)}
        />
      )}
    </>
  );
}

export function TimeLimitSheet({
  isVisible,
  value,
  onChange,
  onClose,
}: TimeLimitSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={t('tests.schedule.timeLimit')}
      onClose={onClose}
    >
      <TimeLimitForm
        value={value}
        onChange={minutes => {
          onChange(minutes);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1, paddingHorizontal: 6 },
});
