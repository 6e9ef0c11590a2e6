/**
 * Offline copies of materials. An owner, such as a saved lesson, lists the files that it needs;
 * `OfflineFileRunner` downloads those that are missing and removes those that no owner lists.
 */
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Schemas } from '../services/api/types';
import type { FileReference } from '../services/media/download';
import { getFileKey } from '../services/media/fileTypes';
import { createAccountStore } from './accountStore';

type Material = Schemas['MaterialResponse'];

export interface OfflineFile extends FileReference {
  materialId: string;
  courseId: string;
}

export interface OfflineProgress {
  status: 'none' | 'downloading' | 'failed' | 'saved';
  fraction: number;
  /** Why a download failed. */
  errorCode: string | null;
}

interface DownloadState {
  /** The size of each offline file by key. It is null until the device's store is listed. */
  storedSizes: Record<string, number> | null;
  fractions: Record<string, number>;
  errorCodes: Record<string, string>;
}

const MATERIAL_OWNER_PREFIX = 'material:';

export const useOfflineOwners = createAccountStore('offline-files', {
  owners: {} as Record<string, OfflineFile[]>,
});

export const useDownloads = create<DownloadState>(() => ({
  storedSizes: null,
  fractions: {},
  errorCodes: {},
}));

/** Returns null for a link. */
export function getMaterialFile(material: Material): FileReference | null {
  const { mediaId, fileName, contentType, sizeBytes } = material;
  return mediaId && fileName && contentType && sizeBytes
    ? { id: mediaId, fileName, contentType, sizeBytes }
    : null;
}

/** The owner of a material that is saved on its own. */
export function getMaterialOwnerKey(materialId: string): string {
  return MATERIAL_OWNER_PREFIX + materialId;
}

export function retryDownloads(): void {
  useDownloads.setState({ errorCodes: {} });
}

/** Replaces the files of `ownerKey`, and retries failed downloads. Links are skipped. */
export function saveOfflineMaterials(
  ownerKey: string,
  materials: Material[],
): void {
  const files = materials.flatMap(material => {
    const file = getMaterialFile(material);
    return file
      ? [{ ...file, materialId: material.id, courseId: material.courseId }]
      : [];
  });
  useOfflineOwners.setState(({ owners }) => ({
    owners: { ...owners, [ownerKey]: files },
  }));
  retryDownloads();
}

function removeOwners(
  shouldRemove: (ownerKey: string, files: OfflineFile[]) => boolean,
): void {
  const entries = Object.entries(useOfflineOwners.getState().owners);
  const remaining = entries.filter(entry => !shouldRemove(...entry));
  if (remaining.length < entries.length) {
    useOfflineOwners.setState({ owners: Object.fromEntries(remaining) });
  }
}

export function removeOfflineMaterials(ownerKey: string): void {
  removeOwners(key => key === ownerKey);
}

/** Removes the materials that were saved on their own and no longer exist. */
export function removeDeletedMaterials(
  isDeleted: (file: OfflineFile) => boolean,
): void {
  removeOwners(
    (key, files) =>
      key.startsWith(MATERIAL_OWNER_PREFIX) && files.some(isDeleted),
  );
}

export function clearOfflineFiles(): void {
  removeOwners(() => true);
}

function summarizeProgress(
  files: FileReference[] | undefined,
  { storedSizes, fractions, errorCodes }: DownloadState,
): OfflineProgress {
  if (!files) {
    return { status: 'none', fraction: 0, errorCode: null };
  }
  const missingFiles = files.filter(
    file => storedSizes && !(getFileKey('offline', file) in storedSizes),
  );
  if (missingFiles.length === 0) {
    return { status: 'saved', fraction: 1, errorCode: null };
  }
  const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  const missingBytes = missingFiles.reduce(
    (sum, file) => sum + file.sizeBytes * (1 - (fractions[file.id] ?? 0)),
    0,
  );
  const errorCode =
    missingFiles.map(file => errorCodes[file.id]).find(Boolean) ?? null;
  return {
    status: errorCode ? 'failed' : 'downloading',
    fraction: 1 - missingBytes / totalBytes,
    errorCode,
  };
}

export function useOfflineProgress(ownerKey: string): OfflineProgress {
  const files = useOfflineOwners(state => state.owners[ownerKey]);
  return useDownloads(useShallow(state => summarizeProgress(files, state)));
}

/** The progress of one material's copy, whichever owner lists it. */
export function useMaterialOfflineProgress(
  materialId: string | undefined,
): OfflineProgress {
  const file = useOfflineOwners(({ owners }) =>
    Object.values(owners)
      .flat()
      .find(candidate => candidate.materialId === materialId),
  );
  return useDownloads(
    useShallow(state => summarizeProgress(file && [file], state)),
  );
}

/** The number of bytes that offline copies occupy. */
export function useOfflineSize(): number {
  return useDownloads(({ storedSizes }) =>
    Object.values(storedSizes ?? {}).reduce((sum, size) => sum + size, 0),
  );
}
