import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../i18n/errors';
import { queryStorage } from './storage';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps the data on the device for offline use. */
    queryMeta: { persist?: boolean };
    /** `isSilent` leaves the failure to the caller instead of a toast. */
    mutationMeta: { isSilent?: boolean };
  }
}

// Every persisted response is parsed before the first frame.
const MAX_PERSISTED_LENGTH = 950_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: Infinity,
      retry: false,
      // A paused query would show its skeleton for as long as the phone is offline.
      networkMode: 'always',
      refetchOnReconnect: true,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _context, mutation) => {
      if (!mutation.meta?.isSilent) {
        showErrorToast(error);
      }
    },
  }),
});

const persister = experimental_createQueryPersister({
  maxAge: Infinity,
  storage: {
    ...queryStorage,
    setItem: (key, value) =>
      value.length <= MAX_PERSISTED_LENGTH
        ? queryStorage.setItem(key, value)
        : queryStorage.removeItem(key),
  },
  prefix: 'query',
});

/** Each query's data as last stored. A refetch with an equal response keeps that reference. */
const storedData = new WeakMap<object, unknown>();

/** Restores the persisted queries as stale, so that each is shown at once and then refetched. */
export async function restoreQueries(): Promise<void> {
  await persister.restoreQueries(queryClient);
  for (const query of queryClient.getQueryCache().getAll()) {
    // A restored query has no options until a screen observes it.
    query.setOptions({ ...query.options, meta: { persist: true } });
    query.invalidate();
    storedData.set(query, query.state.data);
  }
}

/** Mirrors changes of persisted queries to storage. Returns the unsubscribe function. */
export function persistQueryChanges(): () => void {
  return queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'removed') {
      void queryStorage.removeItem(`query-${event.query.queryHash}`);
    } else if (
      event.type === 'updated' &&
      event.action.type === 'success' &&
      event.query.meta?.persist &&
      event.query.state.data !== storedData.get(event.query)
    ) {
      storedData.set(event.query, event.query.state.data);
      void persister.persistQuery(event.query);
    }
  });
}
