import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, fetchAllPages } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import {
  getLastSequence,
  isUnreadKind,
  mergeMessages,
  type Message,
} from '../../services/chat/history';
import { queryClient } from '../../services/queryClient';
import { useSession } from '../../store/session';

export type Conversation = Schemas['ConversationResponse'];
export type ConversationTarget =
  { conversationId: string } | { studentId: string };

/** The size of a page, and of the history that stays on the device for each conversation. */
const PAGE_SIZE = 100;
const MAX_PREFETCH_COUNT = 10;

export const chatKeys = {
  all: ['chat'],
  conversations: ['chat', 'conversations'],
  contacts: ['chat', 'contacts'],
  lookup: (target: ConversationTarget) => ['chat', 'lookup', target],
  messages: (conversationId: string) => ['chat', 'messages', conversationId],
} as const;

// A message that arrives for a conversation that was never opened is also kept for offline use.
queryClient.setQueryDefaults(['chat', 'messages'], { meta: { persist: true } });

/** Also restarts a first load, whose response may predate the change that prompted the call. */
export async function refreshChatQueries(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function useConversationsQuery(): UseQueryResult<Conversation[]> {
  return useQuery({
    queryKey: chatKeys.conversations,
    queryFn: ({ signal }) =>
      fetchAllPages(query => api.get('/conversations', { query, signal })),
    meta: { persist: true },
  });
}

export function useUnreadMessageCount(): number {
  const conversations = useConversationsQuery().data ?? [];
  return conversations.reduce((total, { unread }) => total + unread, 0);
}

/** Reads a conversation from the list. One that is not listed is fetched, or started. */
export function useConversationQuery(
  target: ConversationTarget,
): Pick<UseQueryResult<Conversation>, 'data' | 'error' | 'refetch'> {
  const listed = useConversationsQuery().data?.find(({ id, peerStudentId }) =>
    'studentId' in target
      ? peerStudentId === target.studentId
      : id === target.conversationId,
  );
  const { data, error, refetch } = useQuery({
    queryKey: chatKeys.lookup(target),
    enabled: !listed,
    async queryFn() {
      const conversation = await ('studentId' in target
        ? api.post('/conversations', { body: target })
        : api.get('/conversations/{id}', {
            path: { id: target.conversationId },
          }));
      void refreshChatQueries(chatKeys.conversations);
      return conversation;
    },
  });
  return listed
    ? { data: listed, error: null, refetch }
    : { data, error, refetch };
}

export function useChatContactsQuery(): UseQueryResult<
  Schemas['ChatContact'][]
> {
  return useQuery({
    queryKey: chatKeys.contacts,
    queryFn: ({ signal }) =>
      fetchAllPages(query => api.get('/chat-contacts', { query, signal })),
    staleTime: 0,
    meta: { persist: true },
  });
}

/** Resolves to the page before `beforeSequence`, or to the latest page, in ascending order. */
export async function fetchMessages(
  conversationId: string,
  beforeSequence?: number,
): Promise<Message[]> {
  const { items } = await api.get('/conversations/{id}/messages', {
    path: { id: conversationId },
    query: { limit: PAGE_SIZE, beforeSequence },
  });
  return items.reverse();
}

function getCachedMessages(conversationId: string): Message[] {
  return queryClient.getQueryData(chatKeys.messages(conversationId)) ?? [];
}

async function fetchLatestMessages(conversationId: string): Promise<Message[]> {
  const page = await fetchMessages(conversationId);
  const receivedMeanwhile = getCachedMessages(conversationId).filter(
    message => message.sequence > getLastSequence(page),
  );
  return [...page, ...receivedMeanwhile].slice(-PAGE_SIZE);
}

export function useLatestMessagesQuery(
  conversationId: string,
): UseQueryResult<Message[]> {
  return useQuery({
    queryKey: chatKeys.messages(conversationId),
    queryFn: () => fetchLatestMessages(conversationId),
    staleTime: 0,
  });
}

/** Caches the messages of unread conversations, so that they open at once and read offline. */
export function prefetchUnreadMessages(conversations: Conversation[]): void {
  const unreadConversations = conversations.filter(({ unread }) => unread > 0);
  for (const { id, lastMessage } of unreadConversations.slice(
    0,
    MAX_PREFETCH_COUNT,
  )) {
    if (getLastSequence(getCachedMessages(id)) < (lastMessage?.sequence ?? 0)) {
      void queryClient.prefetchQuery({
        queryKey: chatKeys.messages(id),
        queryFn: () => fetchLatestMessages(id),
        staleTime: 0,
      });
    }
  }
}

/** `update` returns null if the cached conversation is too old to derive the result from. */
function updateConversation(
  conversationId: string,
  update: (conversation: Conversation) => Partial<Conversation> | null,
): void {
  const queryKey = chatKeys.conversations;
  const conversations =
    queryClient.getQueryData<Conversation[]>(queryKey) ?? [];
  const conversation = conversations.find(({ id }) => id === conversationId);
  const changes = conversation && update(conversation);
  if (changes) {
    queryClient.setQueryData(
      queryKey,
      conversations.map(item =>
        item === conversation ? { ...item, ...changes } : item,
      ),
    );
  }
  if (!changes || queryClient.isFetching({ queryKey })) {
    void refreshChatQueries(queryKey);
  }
}

/** Adds a committed message to the cache, and refetches whatever its sequence shows is missing. */
export function cacheMessage(message: Message): void {
  const queryKey = chatKeys.messages(message.conversationId);
  const cachedMessages = getCachedMessages(message.conversationId);
  queryClient.setQueryData(
    queryKey,
    mergeMessages(cachedMessages, [message]).slice(-PAGE_SIZE),
  );
  if (message.sequence > getLastSequence(cachedMessages) + 1) {
    void refreshChatQueries(queryKey);
  }

  updateConversation(
    message.conversationId,
    ({ lastMessage, peer, unread }) => {
      const expectedSequence = (lastMessage?.sequence ?? 0) + 1;
      if (message.sequence !== expectedSequence) {
        return message.sequence < expectedSequence ? {} : null;
      }
      const isUnread = message.senderId === peer.id && isUnreadKind(message);
      return {
        lastMessage: message,
        lastMessageAt: message.sentAt,
        unread: unread + Number(isUnread),
      };
    },
  );
}

export function cacheReadState({
  conversationId,
  readerId,
  sequence,
}: Schemas['ConversationReadState']): void {
  updateConversation(conversationId, conversation => {
    if (readerId !== useSession.getState().accountId) {
      return {
        peerReadSequence: Math.max(sequence, conversation.peerReadSequence),
      };
    }
    if (sequence <= conversation.readSequence) {
      return {};
    }
    const isAllRead = sequence >= (conversation.lastMessage?.sequence ?? 0);
    return isAllRead ? { readSequence: sequence, unread: 0 } : null;
  });
}
