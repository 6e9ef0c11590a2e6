import type { ParseKeys } from 'i18next';
import { i18n } from '.';
import { uz } from '../locales/uz';
import { getErrorCode } from '../services/api/ApiError';
import { showToast } from '../store/toast';

/** Translates an error code from the `errors` object of whichever area defines it. */
export function translateErrorCode(
  code: string,
  fallbackKey: ParseKeys = 'common.errors.unknown',
): string {
  const key = Object.keys(uz)
    .map(area => `${area}.errors.${code}`)
    .find(candidate => i18n.exists(candidate));
  return i18n.t((key ?? fallbackKey) as 'common.errors.unknown');
}

export function describeError(error: unknown): string {
  return translateErrorCode(getErrorCode(error));
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}
