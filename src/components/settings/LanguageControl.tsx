import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALE_OPTIONS, useLocale } from '../../i18n';
import { selectLocale } from '../../store/preferences';
import { SegmentedControl } from '../SegmentedControl';

export function LanguageControl(): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('settings.language')}
      options={LOCALE_OPTIONS}
      value={useLocale()}
      onChange={selectLocale}
    />
  );
}
