import { setIn, useFormik, type FormikErrors, type FormikValues } from 'formik';
import type { ObjectSchema, ValidationErrorItem } from 'joi';
import { useRef } from 'react';
import { i18n } from '../i18n';
import { showErrorToast, translateErrorCode } from '../i18n/errors';
import { ApiError } from '../services/api/ApiError';

export type Form<Values extends FormikValues> = ReturnType<
  typeof useFormik<Values>
>;

interface FormOptions<Values> {
  initialValues: Values;
  /** A custom rule reports a code of an `errors` object: `helpers.error('invalid_phone')`. */
  schema: ObjectSchema;
  /** Receives the values as joi converted them. A rejection is shown at its fields, or as a toast. */
  onSubmit(values: Values): Promise<unknown>;
}

const VALIDATION_OPTIONS = { abortEarly: false, allowUnknown: true };

function describeValidationError({
  type,
  context,
}: ValidationErrorItem): string {
  switch (type) {
    case 'string.empty':
    case 'any.required':
      return i18n.t('common.validation.required');
    case 'string.min':
      return i18n.t('common.validation.tooShort', { limit: context?.limit });
    case 'string.max':
      return i18n.t('common.validation.tooLong', { limit: context?.limit });
    default:
      return translateErrorCode(type, 'common.validation.invalid');
  }
}

/** Formik with joi validation. `submitForm` ignores calls while a submission is running. */
export function useForm<Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const isSubmitting = useRef(false);
  return useFormik<Values>({
    initialValues,
    validate: values =>
      (
        schema.validate(values, VALIDATION_OPTIONS).error?.details ?? []
      ).reduceRight<FormikErrors<Values>>(
        (errors, detail) =>
          setIn(errors, detail.path.join('.'), describeValidationError(detail)),
        {},
      ),
    onSubmit: async (values, { setFieldError }) => {
      if (isSubmitting.current) {
        return;
      }
      isSubmitting.current = true;
      try {
        await onSubmit(schema.validate(values, VALIDATION_OPTIONS).value);
      } catch (error) {
        const fieldErrors = Object.entries(
          error instanceof ApiError ? error.fields : {},
        ).filter(([name]) => name in values);
        fieldErrors.forEach(([name, code]) =>
          setFieldError(
            name,
            translateErrorCode(code, 'common.validation.invalid'),
          ),
        );
        if (fieldErrors.length === 0) {
          showErrorToast(error);
        }
      } finally {
        isSubmitting.current = false;
      }
    },
  });
}
