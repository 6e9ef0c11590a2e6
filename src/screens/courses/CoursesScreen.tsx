import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { BrandBar } from '../../components/institutions/BrandBar';

export function CoursesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <>
          <BrandBar />
          <PageHeader title={t('common.tabs.Courses')} />
        </>
      }
    >
      {null}
    </Screen>
  );
}
