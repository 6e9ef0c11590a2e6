import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';
import { useProfileQuery } from './profile';

export type Notification = Schemas['NotificationResponse'];

const PAGE_SIZE = 30;
const listKey = ['notifications', 'list'];
const unreadCountKey = ['notifications', 'unreadCount'];

export function useNotificationListQuery(): UseInfiniteQueryResult<
  Notification[]
> {
  // The server renders the texts in the language that the profile stores.
  const locale = useProfileQuery().data?.locale;
  return useInfiniteQuery({
    queryKey: [...listKey, locale],
    queryFn: ({ pageParam, signal }) =>
      api.get('/notifications', {
        query: { cursor: pageParam, limit: PAGE_SIZE },
        signal,
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    meta: { persist: true },
  });
}

export function useUnreadNotificationCount(): number {
  const { data } = useQuery({
    queryKey: unreadCountKey,
    queryFn: ({ signal }) => api.get('/notifications/unread-count', { signal }),
    meta: { persist: true },
  });
  return data?.unreadCount ?? 0;
}

export function invalidateNotifications(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['notifications'] });
}

export async function storeUnreadCount(
  count: Schemas['UnreadNotificationCount'],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: unreadCountKey });
  queryClient.setQueryData(unreadCountKey, count);
  await queryClient.invalidateQueries({ queryKey: listKey });
}

/** A failure is silent: the entry stays unread, and its subject opens anyway. */
export function useMarkReadMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: id => api.post('/notifications/{id}/read', { path: { id } }),
    onSuccess: invalidateNotifications,
    meta: { isSilent: true },
  });
}

export function useMarkAllReadMutation(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.post('/notifications/read-all'),
    onSuccess: invalidateNotifications,
  });
}
