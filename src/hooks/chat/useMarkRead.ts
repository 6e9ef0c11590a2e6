import { useEffect, useEffectEvent } from 'react';
import { getLastSequence, type Message } from '../../services/chat/history';
import { enqueueReadSequence } from '../../store/outbox';
import { useSession } from '../../store/session';
import { cacheReadState, type Conversation } from '../queries/chat';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Marks `messages` as read while the teacher can see the last of them. */
export function useMarkRead(
  conversation: Conversation,
  messages: Message[],
  isAtBottom: boolean,
): void {
  const readerId = useSession(state => state.accountId);
  const isVisible = useIsScreenVisible() && isAtBottom;
  const sequence = getLastSequence(messages);
  const hasUnread = messages.some(
    message =>
      message.sequence > conversation.readSequence &&
      message.senderId !== readerId,
  );

  const markRead = useEffectEvent(() => {
    if (readerId) {
      cacheReadState({ conversationId: conversation.id, readerId, sequence });
      enqueueReadSequence(conversation.id, sequence);
    }
  });
  useEffect(() => {
    if (isVisible && hasUnread) {
      markRead();
    }
  }, [isVisible, hasUnread, sequence]);
}
