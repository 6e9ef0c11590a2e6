import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, fetchAllPages } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';
import { invalidateCourses, type Course } from './courses';

export type InviteTemplate = Schemas['InviteTemplateResponse'];

const templateListKey = ['inviteTemplates'];

export function useTemplateListQuery(): UseQueryResult<InviteTemplate[]> {
  return useQuery({
    queryKey: templateListKey,
    queryFn: ({ signal }) =>
      fetchAllPages(query => api.get('/invite-templates', { query, signal })),
    meta: { persist: true },
  });
}

function invalidateTemplates(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: templateListKey });
}

/** The caller shows a failure. */
export function useSaveTemplateMutation(
  id: string,
  isNew: boolean,
): UseMutationResult<InviteTemplate, Error, Schemas['InviteTemplateRequest']> {
  return useMutation({
    mutationFn: body =>
      isNew
        ? api.post('/invite-templates', { body: { ...body, id } })
        : api.put('/invite-templates/{id}', { path: { id }, body }),
    onSuccess: invalidateTemplates,
    meta: { isSilent: true },
  });
}

export function useDeleteTemplateMutation(
  id: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.delete('/invite-templates/{id}', { path: { id } }),
    onSuccess: invalidateTemplates,
  });
}

export function useRegenerateCodeMutation(
  courseId: string,
): UseMutationResult<Course, Error, void> {
  return useMutation({
    mutationFn: () =>
      api.post('/courses/{id}/invite-code', { path: { id: courseId } }),
    // The server may have replaced the code even if its response was lost.
    onSettled: invalidateCourses,
  });
}
