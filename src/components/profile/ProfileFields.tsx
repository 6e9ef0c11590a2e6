import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfileMutation, type Profile } from '../../hooks/queries/profile';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm, type Form } from '../../hooks/useForm';
import { FormField } from '../TextField';

type ProfileForm = Form<{ fullName: string; specialty: string; bio: string }>;

const profileSchema = Joi.object({
  fullName: Joi.string().trim().max(120),
  specialty: Joi.string().trim().max(120),
  bio: Joi.string().trim().max(1000).allow(''),
});

/** The form of Profile setup and the profile editor. `onSaved` may leave the screen. */
export function useProfileForm(
  profile: Profile | undefined,
  onSaved: () => void,
): ProfileForm {
  const profileMutation = useProfileMutation();
  const form: ProfileForm = useForm({
    initialValues: {
      fullName: profile?.fullName ?? '',
      specialty: profile?.specialty ?? '',
      bio: profile?.bio ?? '',
    },
    schema: profileSchema,
    onSubmit: async values => {
      await profileMutation.mutateAsync({ ...values, bio: values.bio || null });
      allowRemoval();
      onSaved();
    },
  });
  const allowRemoval = useDiscardGuard(form.dirty);
  return form;
}

export function ProfileFields({ form }: { form: ProfileForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        form={form}
        name="fullName"
        label={t('profile.fullName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="specialty"
        label={t('profile.specialty')}
        placeholder={t('profile.specialtyPlaceholder')}
      />
      <FormField
        form={form}
        name="bio"
        label={t('profile.bio')}
        placeholder={t('profile.bioPlaceholder')}
        multiline
      />
    </>
  );
}
