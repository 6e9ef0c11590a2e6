import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <>
          <PageHeader title={t('common.tabs.Chats')} />
        </>
      }
    >
      {null}
    </Screen>
  );
}
