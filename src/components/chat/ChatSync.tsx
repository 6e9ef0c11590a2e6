import { useEffect } from 'react';
import { useDevice } from '../../device/DeviceContext';
import {
  cacheReadState,
  chatKeys,
  prefetchUnreadMessages,
  refreshChatQueries,
  useConversationsQuery,
} from '../../hooks/queries/chat';
import { useServerEvent } from '../../hooks/useServerEvent';
import {
  receiveMessage,
  startOutboxSender,
} from '../../services/chat/outboxSender';
import { useSocketState } from '../../services/socket';

/** Sends the outbox and applies chat events to the cache, whichever screen is open. */
export function ChatSync(): null {
  const device = useDevice();
  const isConnected = useSocketState(state => state.isConnected);

  useEffect(() => startOutboxSender(device), [device]);

  // A request that started before the socket connected may lack a message that no event repeats.
  useEffect(() => {
    if (isConnected) {
      void refreshChatQueries(chatKeys.all);
    }
  }, [isConnected]);

  const { data: conversations, dataUpdatedAt } = useConversationsQuery();
  useEffect(
    () => prefetchUnreadMessages(conversations ?? []),
    [conversations, dataUpdatedAt],
  );

  useServerEvent('message:new', receiveMessage);
  useServerEvent('message:state', receiveMessage);
  useServerEvent('conversation:read', cacheReadState);
  useServerEvent('enrollment:changed', () => {
    void refreshChatQueries(chatKeys.conversations);
  });
  return null;
}
