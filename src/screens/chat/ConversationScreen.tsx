import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationView } from '../../components/chat/ConversationView';
import { MessageSkeleton } from '../../components/chat/MessageSkeleton';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useConversationQuery } from '../../hooks/queries/chat';
import type { RootScreenProps } from '../../navigation/types';

export function ConversationScreen({
  route,
}: RootScreenProps<'Conversation'>): ReactElement {
  const { t } = useTranslation();
  const query = useConversationQuery(route.params);
  if (query.data) {
    return <ConversationView key={query.data.id} conversation={query.data} />;
  }
  return (
    <Screen header={<StackHeader title={t('chat.conversation.title')} />}>
      <QueryView
        query={query}
        errorTitle={t('chat.conversation.loadFailed')}
        skeleton={<MessageSkeleton />}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
