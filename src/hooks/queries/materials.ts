import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDevice } from '../../device/DeviceContext';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { hasErrorCode } from '../../services/api/ApiError';
import { api, fetchAllPages } from '../../services/api/client';
import type { Schemas } from '../../services/api/types';
import { queryClient } from '../../services/queryClient';
import { removeDeletedMaterials } from '../../store/offlineFiles';

export type Material = Schemas['MaterialResponse'];

export const MAX_TITLE_LENGTH = 255;

async function fetchMaterials(
  courseId: string,
  signal: AbortSignal,
): Promise<Material[]> {
  const materials = await fetchAllPages(query =>
    api.get('/courses/{id}/materials', {
      path: { id: courseId },
      query,
      signal,
    }),
  );
  const ids = new Set(materials.map(material => material.id));
  removeDeletedMaterials(
    file => file.courseId === courseId && !ids.has(file.materialId),
  );
  return materials;
}

function getListQuery(courseId: string) {
  return queryOptions({
    queryKey: ['materials', courseId],
    queryFn: ({ signal }) => fetchMaterials(courseId, signal),
    meta: { persist: true },
  });
}

/** The materials of a course and of its lessons, oldest first. */
export function useMaterialsQuery(
  courseId: string,
): UseQueryResult<Material[]> {
  return useQuery(getListQuery(courseId));
}

/** Stores the list on the device, so that a saved material can be found offline. */
export function prefetchMaterials(courseId: string): Promise<void> {
  return queryClient.prefetchQuery(getListQuery(courseId));
}

export function invalidateMaterials(courseId: string): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: getListQuery(courseId).queryKey,
  });
}

async function applyChange(
  material: Material,
  updateList: (materials: Material[]) => Material[],
): Promise<void> {
  queryClient.setQueryData(
    getListQuery(material.courseId).queryKey,
    materials => materials && updateList(materials),
  );
  void invalidateMaterials(material.courseId);
  if (material.lessonId) {
    // lessons.ts imports this module, so its keys cannot be imported here.
    await queryClient.invalidateQueries({
      queryKey: ['lessons'],
      predicate: ({ queryKey }) =>
        queryKey.includes(material.courseId) ||
        queryKey.includes(material.lessonId),
    });
  }
}

export async function createMaterial(
  courseId: string,
  body: Schemas['MaterialCreateRequest'],
): Promise<void> {
  const material = await api.post('/courses/{id}/materials', {
    path: { id: courseId },
    body,
  });
  await applyChange(material, materials => [
    ...materials.filter(({ id }) => id !== material.id),
    material,
  ]);
}

export async function renameMaterial(id: string, title: string): Promise<void> {
  const renamed = await api.put('/materials/{id}', {
    path: { id },
    body: { title },
  });
  await applyChange(renamed, materials =>
    materials.map(material => (material.id === id ? renamed : material)),
  );
}

async function deleteMaterial(material: Material): Promise<void> {
  await api
    .delete('/materials/{id}', { path: { id: material.id } })
    .catch((error: unknown) => {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    });
  removeDeletedMaterials(file => file.materialId === material.id);
  await applyChange(material, materials =>
    materials.filter(({ id }) => id !== material.id),
  );
}

export function useDeleteMaterialMutation(): UseMutationResult<
  void,
  Error,
  Material
> {
  return useMutation({ mutationFn: deleteMaterial });
}

async function buildShareText(material: Material): Promise<string> {
  if (material.kind === 'video_link') {
    return `${material.title}\n${material.url}`;
  }
  const { url, expiresAt } = await api.post('/materials/{id}/share-link', {
    path: { id: material.id },
  });
  const note = i18n.t('materials.shareExpiry', { date: formatDate(expiresAt) });
  return `${material.title}\n${url}\n${note}`;
}

/** Opens the share sheet with the material's link, or a signed link to its file. */
export function useShareMaterialMutation(): UseMutationResult<
  void,
  Error,
  Material
> {
  const { sharing } = useDevice();
  return useMutation({
    mutationFn: async material =>
      sharing.shareText(await buildShareText(material)),
  });
}
