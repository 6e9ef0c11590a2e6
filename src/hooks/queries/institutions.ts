import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';

export type Institution = Schemas['InstitutionResponse'];
export type InstitutionSearch = UseInfiniteQueryResult<Institution[]>;

const institutionsKey = ['institutions'];
const RESULT_RETENTION_MS = 60_000;

/** Keeps the previous results on screen while those of a new `searchText` load. */
export function useInstitutionSearch(searchText: string): InstitutionSearch {
  return useInfiniteQuery({
    queryKey: [...institutionsKey, searchText],
    queryFn: ({ pageParam, signal }) =>
      api.get('/institutions', {
        query: { q: searchText, cursor: pageParam },
        signal,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    select: data => data.pages.flatMap(page => page.items),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: RESULT_RETENTION_MS,
  });
}

export function invalidateInstitutions(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: institutionsKey });
}
