import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, fetchAllPages } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';
import { invalidateCourses } from './courses';

export type Enrollment = Schemas['EnrollmentResponse'];
export type InvitedContact = Schemas['InvitedContactResponse'];

export interface Roster {
  enrollments: Enrollment[];
  invitedContacts: InvitedContact[];
}

function buildRosterKey(courseId: string): string[] {
  return ['roster', courseId];
}

export function useRosterQuery(courseId: string): UseQueryResult<Roster> {
  return useQuery({
    queryKey: buildRosterKey(courseId),
    queryFn: async ({ signal }) => {
      const path = { id: courseId };
      const [enrollments, invitedContacts] = await Promise.all([
        fetchAllPages(query =>
          api.get('/courses/{id}/students', { path, query, signal }),
        ),
        fetchAllPages(query =>
          api.get('/courses/{id}/invited-contacts', { path, query, signal }),
        ),
      ]);
      return { enrollments, invitedContacts };
    },
    meta: { persist: true },
  });
}

function invalidateRoster(courseId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: buildRosterKey(courseId) });
}

/** Refreshes the course's roster and its count of students. */
export async function invalidateMembership(courseId: string): Promise<void> {
  await Promise.all([invalidateRoster(courseId), invalidateCourses()]);
}

export function useRemoveStudentMutation(
  courseId: string,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: studentId =>
      api.delete('/courses/{id}/students/{studentId}', {
        path: { id: courseId, studentId },
      }),
    onSuccess: () => invalidateMembership(courseId),
  });
}

export function useRestoreStudentMutation(
  courseId: string,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: studentId =>
      api.post('/courses/{id}/students/{studentId}/restore', {
        path: { id: courseId, studentId },
      }),
    onSuccess: () => invalidateMembership(courseId),
  });
}

export function useInviteContactsMutation(
  courseId: string,
): UseMutationResult<void, Error, Schemas['InvitedContactRequest'][]> {
  return useMutation({
    mutationFn: contacts =>
      api.post('/courses/{id}/invited-contacts', {
        path: { id: courseId },
        body: { contacts },
      }),
    onSuccess: () => invalidateRoster(courseId),
  });
}

export function useDeleteInvitedContactMutation(
  courseId: string,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: id => api.delete('/invited-contacts/{id}', { path: { id } }),
    onSuccess: () => invalidateRoster(courseId),
  });
}
