import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../AppText';
import { DateTimeSheet } from '../../DateTimeSheet';
import { TextField } from '../../TextField';
import { MAX_TITLE_LENGTH } from '../limits';
import { ScheduleTiles, type Schedule } from '../ScheduleTiles';
import type { EditorStore } from './editorStore';
import { TimeLimitSheet } from './TimeLimitSheet';
import { findDateError } from './validation';

export interface TestSettingsProps {
  store: EditorStore;
}

export function TestSettings({ store }: TestSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { title, ...schedule } = useStore(
    store,
    useShallow(({ draft }) => ({
      title: draft.title,
      timeLimitMin: draft.timeLimitMin,
      opensAt: draft.opensAt,
      closesAt: draft.closesAt,
    })),
  );
  const validation = useStore(store, state => state.validation);
  const [editedField, setEditedField] = useState<keyof Schedule | null>(null);
  const { changeDraft } = store.getState();
  const dateError = findDateError(schedule, validation?.isPublishing ?? false);
  const closeSheet = (): void => setEditedField(null);
  return (
    <>
      <TextField
        label={t('tests.editor.titleLabel')}
        placeholder={t('tests.editor.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        value={title}
        error={
          validation && !title.trim()
            ? t('common.validation.required')
            : undefined
        }
        onChangeText={text => changeDraft({ title: text })}
      />
      <ScheduleTiles
        schedule={schedule}
        isClosingInvalid={dateError !== null}
        onPress={field => {
          Keyboard.dismiss();
          setEditedField(field);
        }}
      />
      {dateError && (
        <AppText variant="caption" color="error" role="alert">
          {t(`tests.errors.${dateError}`)}
        </AppText>
      )}
      <TimeLimitSheet
        isVisible={editedField === 'timeLimitMin'}
        value={schedule.timeLimitMin}
        onChange={timeLimitMin => changeDraft({ timeLimitMin })}
        onClose={closeSheet}
      />
      <DateTimeSheet
        isVisible={editedField === 'opensAt'}
        title={t('tests.schedule.opens')}
        value={schedule.opensAt}
        onChange={opensAt => changeDraft({ opensAt })}
        onClose={closeSheet}
      />
      <DateTimeSheet
        isVisible={editedField === 'closesAt'}
        title={t('tests.schedule.closes')}
        value={schedule.closesAt}
        onChange={closesAt => changeDraft({ closesAt })}
        onClose={closeSheet}
      />
    </>
  );
}
