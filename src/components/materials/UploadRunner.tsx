import { useEffect, type ReactElement } from 'react';
import type { DeviceServices } from '../../device';
import { useDevice } from '../../device/DeviceContext';
import {
  createMaterial,
  MAX_TITLE_LENGTH,
} from '../../hooks/queries/materials';
import { i18n } from '../../i18n';
import { ApiError, getErrorCode } from '../../services/api/ApiError';
import { api } from '../../services/api/client';
import {
  getFileKey,
  hasPurpose,
  removeExtension,
} from '../../services/media/fileTypes';
import { uploadMedia } from '../../services/media/upload';
import { showToast } from '../../store/toast';
import {
  failUpload,
  removeUpload,
  useUploadFractions,
  useUploadQueue,
  type Upload,
} from '../../store/uploads';
import { MountedTask } from './MountedTask';

// With two, a long video does not hold back a small file.
const MAX_CONCURRENT_UPLOADS = 2;

async function sendUpload(
  device: DeviceServices,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  const { id, fileName, contentType, sizeBytes } = upload;
  const uri = await device.files.getUri(getFileKey('upload', upload));
  if (!uri) {
    throw new ApiError({
      code: 'file_unreadable',
      message: `Upload ${id} has no stored file.`,
    });
  }
  const media = await uploadMedia(
    device,
    { uri, name: fileName, contentType, sizeBytes },
    {
      uploadId: id,
      signal,
      onProgress: fraction => useUploadFractions.setState({ [id]: fraction }),
    },
  );
  if (signal.aborted) {
    return;
  }
  const fileKind = media.kind === 'video' ? 'video_upload' : 'file';
  await createMaterial(upload.courseId, {
    id,
    kind: upload.isTextbook ? 'textbook' : fileKind,
    lessonId: upload.lessonId,
    mediaId: media.id,
    title:
      removeExtension(media.fileName).trim().slice(0, MAX_TITLE_LENGTH) || null,
  });
}

async function discardUpload(
  device: DeviceServices,
  upload: Upload,
): Promise<void> {
  removeUpload(upload.id);
  await device.files.remove(getFileKey('upload', upload));
}

async function runUpload(
  device: DeviceServices,
  upload: Upload,
  signal: AbortSignal,
): Promise<void> {
  try {
    await sendUpload(device, upload, signal);
  } catch (error) {
    if (!signal.aborted) {
      failUpload(upload.id, getErrorCode(error));
      const name = upload.fileName;
      showToast(i18n.t('materials.upload.failedToast', { name }), 'error');
    }
    return;
  }
  if (!signal.aborted) {
    await discardUpload(device, upload);
  }
}

/** An app kill between a file operation and the queue's write leaves a file behind. */
async function removeUnqueuedFiles({ files }: DeviceServices): Promise<void> {
  const entries = await files.list();
  const queuedKeys = useUploadQueue
    .getState()
    .uploads.map(upload => getFileKey('upload', upload));
  await Promise.all(
    entries
      .filter(
        ({ key }) => hasPurpose(key, 'upload') && !queuedKeys.includes(key),
      )
      .map(({ key }) => files.remove(key)),
  );
}

/** Works through the upload queue for the whole session, whichever screen is open. */
export function UploadRunner(): ReactElement {
  const device = useDevice();
  const uploads = useUploadQueue(state => state.uploads);

  const cancelledUpload = uploads.find(({ state }) => state === 'cancelled');
  useEffect(() => {
    if (cancelledUpload) {
      void discardUpload(device, cancelledUpload);
      // If this request fails, the server's periodic job removes the stored bytes.
      api
        .delete('/uploads/{id}', { path: { id: cancelledUpload.id } })
        .catch(() => undefined);
    }
  }, [cancelledUpload, device]);

  useEffect(() => {
    void removeUnqueuedFiles(device);
    return () => useUploadFractions.setState({}, true);
  }, [device]);

  return (
    <>
      {uploads
        .filter(({ state }) => state === 'uploading')
        .slice(0, MAX_CONCURRENT_UPLOADS)
        .map(upload => (
          <MountedTask
            key={upload.id}
            run={signal => runUpload(device, upload, signal)}
          />
        ))}
    </>
  );
}
