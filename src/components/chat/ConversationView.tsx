import { useFocusEffect, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Video from 'lucide-react-native/icons/video';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useDevice } from '../../device/DeviceContext';
import { useMessageHistory } from '../../hooks/chat/useMessageHistory';
import type { Conversation } from '../../hooks/queries/chat';
import { formatPersonName } from '../../i18n/format';
import { requireOnline } from '../../services/requireOnline';
import { useSocketState } from '../../services/socket';
import { useIsOnline } from '../../store/connection';
import { useOutbox } from '../../store/outbox';
import { stopVoiceNote } from '../../store/voicePlayer';
import { Avatar } from '../Avatar';
import { Banner } from '../Banner';
import { EmptyState } from '../EmptyState';
import { StackHeader } from '../Header';
import { IconButton } from '../IconButton';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';
import { ScreenScroll } from '../ScreenScroll';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageSkeleton } from './MessageSkeleton';

export interface ConversationViewProps {
  conversation: Conversation;
}

function ConversationHeader({
  conversation,
}: ConversationViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isConnecting = useSocketState(state => isOnline && !state.isConnected);
  return (
    <StackHeader
      leading={<Avatar person={conversation.peer} />}
      title={formatPersonName(conversation.peer)}
      subtitle={
        isConnecting
          ? t('chat.conversation.connecting')
          : conversation.courseTitle
      }
      action={
        !conversation.isReadOnly && (
          <IconButton
            icon={Video}
            label={t('chat.conversation.call')}
            onPress={requireOnline(() =>
              navigation.navigate('Call', { conversationId: conversation.id }),
            )}
          />
        )
      }
    />
  );
}

export function ConversationView({
  conversation,
}: ConversationViewProps): ReactElement {
  const { t } = useTranslation();
  const { audio } = useDevice();
  const { id, isReadOnly, lastMessage } = conversation;
  const history = useMessageHistory(id);
  const outboxItems = useOutbox(
    useShallow(state =>
      state.items.filter(item => item.request.conversationId === id),
    ),
  );
  useFocusEffect(
    useCallback(
      () => () => {
        void stopVoiceNote(audio);
      },
      [audio],
    ),
  );

  const { error, refetch } = history.query;
  const isEmpty = history.messages.length + outboxItems.length === 0;
  const isWaitingForHistory = isEmpty && lastMessage !== null;
  return (
    <Screen
      header={<ConversationHeader conversation={conversation} />}
      offlineText={isReadOnly ? undefined : t('chat.conversation.offline')}
      footer={
        isReadOnly ? (
          <Banner
            icon={Lock}
            tone="neutral"
            text={t('chat.errors.conversation_read_only')}
          />
        ) : (
          <Composer conversationId={id} />
        )
      }
    >
      <QueryView
        query={{
          data: isWaitingForHistory ? undefined : history.messages,
          error,
          refetch,
        }}
        errorTitle={t('chat.conversation.loadFailed')}
        skeleton={<MessageSkeleton />}
      >
        {() =>
          !isEmpty ? (
            <MessageList
              conversation={conversation}
              history={history}
              outboxItems={outboxItems}
            />
          ) : (
            <ScreenScroll>
              <EmptyState
                icon={MessageCircle}
                accentIcons={[Mic, Paperclip]}
                title={t('chat.conversation.emptyTitle')}
                message={
                  isReadOnly ? undefined : t('chat.conversation.emptyMessage')
                }
              />
            </ScreenScroll>
          )
        }
      </QueryView>
    </Screen>
  );
}
