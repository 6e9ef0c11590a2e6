import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  joinHistory,
  mergeMessages,
  type Message,
} from '../../services/chat/history';
import { removeFromOutbox } from '../../store/outbox';
import { fetchMessages, useLatestMessagesQuery } from '../queries/chat';

export interface MessageHistory {
  query: UseQueryResult<Message[]>;
  messages: Message[];
  hasEarlier: boolean;
  isEarlierFailed: boolean;
  loadEarlier(): void;
}

/** The cached latest page, and the earlier pages, which stay in memory until the screen closes. */
export function useMessageHistory(conversationId: string): MessageHistory {
  const query = useLatestMessagesQuery(conversationId);
  const latest = query.data;
  const [history, setHistory] = useState({ latest, messages: latest ?? [] });
  if (latest !== history.latest) {
    setHistory({
      latest,
      messages: joinHistory(history.messages, latest ?? []),
    });
  }

  // The history may hold a message whose acknowledgement was lost.
  useEffect(() => removeFromOutbox(latest ?? []), [latest]);

  const earlierPage = useMutation({
    mutationFn: (beforeSequence: number) =>
      fetchMessages(conversationId, beforeSequence),
    onSuccess: page =>
      setHistory(current => ({
        ...current,
        messages: joinHistory(
          mergeMessages(page, current.messages),
          current.latest ?? [],
        ),
      })),
    meta: { isSilent: true },
  });
  const firstSequence = history.messages[0]?.sequence ?? 1;

  return {
    query,
    messages: history.messages,
    hasEarlier: firstSequence > 1,
    isEarlierFailed: earlierPage.isError,
    loadEarlier() {
      if (firstSequence > 1 && !earlierPage.isPending) {
        earlierPage.mutate(firstSequence);
      }
    },
  };
}
