/** The persisted queue of material uploads. `UploadRunner` sends them. */
import { create } from 'zustand';
import type { DeviceServices } from '../device';
import type { LocalFile } from '../device/files';
import { getFileKey } from '../services/media/fileTypes';
import { checkFileSize } from '../services/media/limits';
import { createAccountStore } from './accountStore';

export interface UploadTarget {
  courseId: string;
  lessonId: string | null;
  isTextbook: boolean;
}

export interface Upload extends UploadTarget {
  /** Also the ID of the resulting media and material, which makes every retry idempotent. */
  id: string;
  fileName: string;
  contentType: string;
  sizeBytes: number;
  state: 'uploading' | 'failed' | 'cancelled';
  errorCode: string | null;
}

type UploadFilter = Partial<Pick<Upload, 'id' | 'courseId' | 'lessonId'>>;

export const useUploadQueue = createAccountStore('uploads', {
  uploads: [] as Upload[],
});

/** The fraction sent of each running upload. It changes too often to persist. */
export const useUploadFractions = create<Record<string, number | undefined>>(
  () => ({}),
);

function matchesFilter(upload: Upload, filter: UploadFilter): boolean {
  return (
    upload.state !== 'cancelled' &&
    (['id', 'courseId', 'lessonId'] as const).every(
      name => filter[name] === undefined || filter[name] === upload[name],
    )
  );
}

function updateUploads(filter: UploadFilter, values: Partial<Upload>): void {
  useUploadQueue.setState(({ uploads }) => ({
    uploads: uploads.map(upload =>
      matchesFilter(upload, filter) ? { ...upload, ...values } : upload,
    ),
  }));
}

/** Moves `file` out of the picker's cache, which the system may empty, and queues it. */
export async function enqueueUpload(
  device: DeviceServices,
  file: LocalFile,
  target: UploadTarget,
): Promise<void> {
  checkFileSize(file);
  const upload: Upload = {
    ...target,
    id: device.generateId(),
    fileName: file.name,
    contentType: file.contentType,
    sizeBytes: file.sizeBytes,
    state: 'uploading',
    errorCode: null,
  };
  await device.files.store(file.uri, getFileKey('upload', upload));
  useUploadQueue.setState(({ uploads }) => ({ uploads: [...uploads, upload] }));
}

export function failUpload(id: string, errorCode: string): void {
  updateUploads({ id }, { state: 'failed', errorCode });
}

export function retryUpload(id: string): void {
  updateUploads({ id }, { state: 'uploading', errorCode: null });
}

export function cancelUploads(filter: UploadFilter): void {
  updateUploads(filter, { state: 'cancelled' });
}

export function removeUpload(id: string): void {
  useUploadQueue.setState(({ uploads }) => ({
    uploads: uploads.filter(upload => upload.id !== id),
  }));
}

export function useUploads(filter: UploadFilter): Upload[] {
  return useUploadQueue(state => state.uploads).filter(upload =>
    matchesFilter(upload, filter),
  );
}

export function useUnfinishedUploadCount(): number {
  return useUploads({}).length;
}

/** The combined progress of a lesson's uploads, or null if it has none. */
export function useLessonUploadProgress(
  lessonId: string,
): { fraction: number; hasFailed: boolean } | null {
  const uploads = useUploads({ lessonId });
  const sentBytes = useUploadFractions(fractions =>
    uploads.reduce(
      (sum, { id, sizeBytes }) => sum + sizeBytes * (fractions[id] ?? 0),
      0,
    ),
  );
  if (uploads.length === 0) {
    return null;
  }
  return {
    fraction:
      sentBytes / uploads.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    hasFailed: uploads.some(upload => upload.state === 'failed'),
  };
}
