import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { showErrorToast } from '../../i18n/errors';
import { hasErrorCode } from '../../services/api/ApiError';
import { api, fetchAllPages } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';
import {
  readSavedLesson,
  removeSavedLesson,
  updateSavedLesson,
} from '../../store/savedLessons';
import { cancelUploads } from '../../store/uploads';
import { invalidateCourses } from './courses';
import { invalidateMaterials } from './materials';

export type Lesson = Schemas['LessonResponse'];
export type LessonSummary = Schemas['LessonSummary'];

export const lessonKeys = {
  plans: ['lessons', 'plan'] as const,
  plan: (courseId: string) => [...lessonKeys.plans, courseId] as const,
  detail: (lessonId: string) => ['lessons', 'detail', lessonId] as const,
  savedCopy: (lessonId: string) => ['lessons', 'savedCopy', lessonId] as const,
};

export const getPlanOptions = (courseId: string) =>
  queryOptions({
    queryKey: lessonKeys.plan(courseId),
    queryFn: ({ signal }) =>
      fetchAllPages(query =>
        api.get('/courses/{id}/lessons', {
          path: { id: courseId },
          query,
          signal,
        }),
      ),
    meta: { persist: true },
  });

export function usePlanQuery(
  courseId: string,
): UseQueryResult<LessonSummary[]> {
  return useQuery(getPlanOptions(courseId));
}

/** Every response also updates the lesson's saved copy, and a 404 removes it. */
async function requestLesson(id: string): Promise<Lesson> {
  try {
    const lesson = await api.get('/lessons/{id}', { path: { id } });
    await updateSavedLesson(lesson).catch(showErrorToast);
    return lesson;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      await removeSavedLesson(id);
    }
    throw error;
  }
}

const getLessonOptions = (lessonId: string) =>
  queryOptions({
    queryKey: lessonKeys.detail(lessonId),
    queryFn: () => requestLesson(lessonId),
    staleTime: 0,
  });

export function fetchLesson(lessonId: string): Promise<Lesson> {
  return queryClient.fetchQuery(getLessonOptions(lessonId));
}

export interface LessonQuery {
  data: Lesson | undefined;
  error: Error | null;
  isReadingCopy: boolean;
  refetch(): Promise<unknown>;
}

/** Returns the saved copy until the server answers. */
export function useLessonQuery(lessonId: string, enabled = true): LessonQuery {
  const { data, error, refetch } = useQuery({
    ...getLessonOptions(lessonId),
    enabled,
  });
  const copyQuery = useQuery({
    queryKey: lessonKeys.savedCopy(lessonId),
    queryFn: () => readSavedLesson(lessonId),
    enabled: enabled && !data,
    gcTime: 0,
  });
  return {
    data: data ?? copyQuery.data ?? undefined,
    error: copyQuery.isLoading ? null : error,
    isReadingCopy: copyQuery.isLoading,
    refetch,
  };
}

async function updatePlan(
  courseId: string,
  update: (plan: LessonSummary[]) => LessonSummary[],
): Promise<void> {
  const { queryKey } = getPlanOptions(courseId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, plan => plan && update(plan));
  void queryClient.invalidateQueries({ queryKey });
}

async function storeLesson(lesson: Lesson): Promise<void> {
  const { body: _body, materials: _materials, ...summary } = lesson;
  const queryKey = lessonKeys.detail(lesson.id);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, lesson);
  await updateSavedLesson(lesson).catch(showErrorToast);
  await updatePlan(lesson.courseId, plan =>
    plan.some(row => row.id === lesson.id)
      ? plan.map(row => (row.id === lesson.id ? summary : row))
      : [...plan, summary],
  );
  void invalidateCourses();
}

interface LessonEdit {
  id: string;
  /** The version that the edit started from, or null to create the lesson. */
  version: number | null;
  content: Omit<Schemas['LessonUpdateRequest'], 'version'>;
}

/** The caller shows a failure. */
export function useSaveLessonMutation(
  courseId: string,
): UseMutationResult<Lesson, Error, LessonEdit> {
  return useMutation({
    mutationFn: ({ id, version, content }) =>
      version === null
        ? api.post('/courses/{id}/lessons', {
            path: { id: courseId },
            body: { id, ...content },
          })
        : api.put('/lessons/{id}', {
            path: { id },
            body: { version, ...content },
          }),
    onSuccess: storeLesson,
    meta: { isSilent: true },
  });
}

export function useDuplicateLessonMutation(
  id: string,
): UseMutationResult<
  Lesson,
  Error,
  Required<Schemas['LessonDuplicateRequest']>
> {
  return useMutation({
    mutationFn: body =>
      api.post('/lessons/{id}/duplicate', { path: { id }, body }),
    onSuccess: async copy => {
      await storeLesson(copy);
      void invalidateMaterials(copy.courseId);
    },
  });
}

export function useDeleteLessonMutation(
  courseId: string,
): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: id => api.delete('/lessons/{id}', { path: { id } }),
    onSuccess: async (_, lessonId) => {
      cancelUploads({ lessonId });
      await removeSavedLesson(lessonId);
      await updatePlan(courseId, plan =>
        plan.filter(row => row.id !== lessonId),
      );
      void invalidateCourses();
      void invalidateMaterials(courseId);
    },
  });
}

/** Lessons that `lessonIds` omits go last. */
export function applyOrder(
  plan: LessonSummary[],
  lessonIds: string[],
): LessonSummary[] {
  const positions = new Map(lessonIds.map((id, position) => [id, position]));
  return plan
    .map(row => ({
      ...row,
      position: positions.get(row.id) ?? lessonIds.length,
    }))
    .sort((first, second) => first.position - second.position);
}

/** The cached plan changes only once the server has accepted the order. Requests run in sequence. */
export function useLessonOrderMutation(
  courseId: string,
): UseMutationResult<void, Error, Schemas['LessonOrderRequest']> {
  return useMutation({
    mutationFn: body =>
      api.put('/courses/{id}/lesson-order', { path: { id: courseId }, body }),
    onSuccess: (_, { lessonIds }) =>
      updatePlan(courseId, plan => applyOrder(plan, lessonIds)),
    onError: () => {
      void queryClient.invalidateQueries({
        queryKey: lessonKeys.plan(courseId),
      });
    },
    scope: { id: `lesson-order:${courseId}` },
  });
}
