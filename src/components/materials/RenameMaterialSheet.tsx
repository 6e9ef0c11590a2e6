import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_TITLE_LENGTH,
  renameMaterial,
  type Material,
} from '../../hooks/queries/materials';
import { useForm } from '../../hooks/useForm';
import { describeError } from '../../i18n/errors';
import { showToast } from '../../store/toast';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { FormField } from '../TextField';

const SCHEMA = Joi.object({
  title: Joi.string().trim().max(MAX_TITLE_LENGTH).required(),
});

export interface RenameMaterialSheetProps {
  material: Material;
  isVisible: boolean;
  onClose(): void;
}

function RenameForm({
  material,
  onClose,
}: Omit<RenameMaterialSheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { title: material.title },
    schema: SCHEMA,
    async onSubmit({ title }) {
      try {
        await renameMaterial(material.id, title);
        showToast(t('common.saved'));
        onClose();
      } catch (error) {
        // A toast would appear behind the sheet.
        form.setFieldError('title', describeError(error));
      }
    },
  });
  return (
    <>
      <FormField
        form={form}
        name="title"
        label={t('materials.titleLabel')}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label={t('common.actions.save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

export function RenameMaterialSheet({
  isVisible,
  ...props
}: RenameMaterialSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={t('materials.menu.rename')}
      onClose={props.onClose}
    >
      <RenameForm {...props} />
    </Sheet>
  );
}
