import MessageCircle from 'lucide-react-native/icons/message-circle';
import SearchX from 'lucide-react-native/icons/search-x';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';

export function NoSearchResults(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      accentIcons={[MessageCircle, User]}
      title={t('chat.search.emptyTitle')}
      message={t('chat.search.emptyMessage')}
    />
  );
}
