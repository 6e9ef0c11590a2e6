import Joi from 'joi';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/DeviceContext';
import {
  createMaterial,
  MAX_TITLE_LENGTH,
} from '../../hooks/queries/materials';
import { useForm } from '../../hooks/useForm';
import { describeError, translateErrorCode } from '../../i18n/errors';
import { hasErrorCode } from '../../services/api/ApiError';
import {
  MAX_LINK_LENGTH,
  parseVideoLink,
} from '../../services/media/videoLinks';
import { showToast } from '../../store/toast';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Sheet } from '../Sheet';
import { FormField } from '../TextField';

const SCHEMA = Joi.object({
  url: Joi.string()
    .trim()
    .max(MAX_LINK_LENGTH)
    .required()
    .custom(
      (text: string, helpers) =>
        parseVideoLink(text) ?? helpers.error('invalid_link'),
    ),
  title: Joi.string().trim().max(MAX_TITLE_LENGTH).allow(''),
});

export interface VideoLinkSheetProps {
  courseId: string;
  lessonId: string;
  isVisible: boolean;
  onClose(): void;
}

export function VideoLinkSheet({
  courseId,
  lessonId,
  isVisible,
  onClose,
}: VideoLinkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { generateId, sharing } = useDevice();
  const [materialId, setMaterialId] = useState(generateId);
  const form = useForm({
    initialValues: { url: '', title: '' },
    schema: SCHEMA,
    async onSubmit({ url, title }) {
      try {
        await createMaterial(courseId, {
          id: materialId,
          kind: 'video_link',
          lessonId,
          url,
          title: title || null,
        });
      } catch (error) {
        // A toast would appear behind the sheet.
        form.setFieldError(
          'url',
          hasErrorCode(error, 'validation_failed')
            ? translateErrorCode('invalid_link')
            : describeError(error),
        );
        return;
      }
      onClose();
      showToast(t('materials.link.added'));
      setMaterialId(generateId());
      form.resetForm();
    },
  });

  return (
    <Sheet
      isVisible={isVisible}
      title={t('materials.add.link')}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="url"
        label={t('materials.link.url')}
        placeholder="https://youtu.be/…"
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton
            icon={ClipboardPaste}
            variant="plain"
            label={t('materials.link.paste')}
            onPress={async () =>
              form.setFieldValue('url', await sharing.readClipboardText())
            }
          />
        }
      />
      <FormField
        form={form}
        name="title"
        label={t('materials.link.title')}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <Button
        label={t('materials.link.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Sheet>
  );
}
