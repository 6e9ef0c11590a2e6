import { useFocusEffect, useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Video from 'lucide-react-native/icons/video';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { NoSearchResults } from '../../components/chat/NoSearchResults';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SearchField } from '../../components/SearchField';
import { useConversationsQuery } from '../../hooks/queries/chat';
import { buildPreviews } from '../../services/chat/timeline';
import { useOutbox } from '../../store/outbox';
import { matchesQuery } from '../../utils/text';

export function ChatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useConversationsQuery();
  const { data, refetch } = query;
  const outboxItems = useOutbox(state => state.items);
  const [search, setSearch] = useState('');
  const previews = useMemo(
    () => buildPreviews(data ?? [], outboxItems),
    [data, outboxItems],
  );
  const matches = previews.filter(({ conversation: { peer, courseTitle } }) =>
    matchesQuery(`${peer.fullName} ${courseTitle ?? ''}`, search),
  );
  const openNewChat = (): void => navigation.navigate('NewChat');

  // No event reports a renamed student or a renamed or deleted course.
  useFocusEffect(
    useCallback(() => {
      void refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  return (
    <Screen
      header={
        <PageHeader
          title={t('common.tabs.Chats')}
          action={
            <IconButton
              icon={SquarePen}
              variant="primary"
              label={t('chat.newChat.title')}
              onPress={openNewChat}
            />
          }
        />
      }
    >
      <QueryView query={query} errorTitle={t('chat.list.loadFailed')}>
        {() =>
          previews.length === 0 ? (
            <ScreenScroll onRefresh={refetch}>
              <EmptyState
                icon={MessageCircle}
                accentIcons={[Video, Mic]}
                title={t('chat.list.emptyTitle')}
                message={t('chat.list.emptyMessage')}
              >
                <Button label={t('chat.list.start')} onPress={openNewChat} />
              </EmptyState>
            </ScreenScroll>
          ) : (
            <ScreenList
              data={matches}
              keyExtractor={item => item.conversation.id}
              onRefresh={refetch}
              ListHeaderComponent={
                <SearchField
                  label={t('chat.search.label')}
                  value={search}
                  onChangeText={setSearch}
                />
              }
              ListEmptyComponent={<NoSearchResults />}
              renderItem={({ item, index }) => (
                <CardSegment index={index} count={matches.length}>
                  <ConversationRow
                    {...item}
                    onPress={() =>
                      navigation.navigate('Conversation', {
                        conversationId: item.conversation.id,
                      })
                    }
                  />
                </CardSegment>
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
