// Hermes lacks Intl.PluralRules, without which Russian plurals are wrong.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { ru } from '../locales/ru';
import { uz } from '../locales/uz';
import { usePreferences, type Locale } from '../store/preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof uz };
  }
}

/** Each language's name in that language. */
export const LOCALE_OPTIONS: { value: Locale; label: string }[] = [
  { value: 'uz', label: 'Oʻzbekcha' },
  { value: 'ru', label: 'Русский' },
];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { uz: { translation: uz }, ru: { translation: ru } },
  lng: 'uz',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

/** Applies the preferred language now and on each change. Returns the unsubscribe function. */
export function followPreferredLocale(
  deviceLanguageCodes: string[],
): () => void {
  const deviceLocale =
    deviceLanguageCodes.find(code => code === 'uz' || code === 'ru') ?? 'uz';
  function applyLocale(): void {
    const locale = usePreferences.getState().locale ?? deviceLocale;
    if (locale !== i18n.language) {
      void i18n.changeLanguage(locale);
    }
  }
  applyLocale();
  return usePreferences.subscribe(applyLocale);
}
