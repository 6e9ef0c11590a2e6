import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { describeError } from '../../i18n/errors';
import { reportPickerError } from '../../services/media/reportPickerError';
import { showToast } from '../../store/toast';
import { enqueueUpload, type UploadTarget } from '../../store/uploads';

export interface MaterialPickers {
  addVideo(target: UploadTarget): Promise<void>;
  addPhoto(target: UploadTarget): Promise<void>;
  addDocuments(target: UploadTarget): Promise<void>;
}

/** Picks files and queues their uploads. A refused file does not stop the others. */
export function useMaterialPickers(): MaterialPickers {
  const device = useDevice();
  const { pickers } = device;

  async function enqueueSelection(
    selection: Promise<LocalFile | LocalFile[] | null>,
    target: UploadTarget,
  ): Promise<void> {
    const problems: string[] = [];
    for (const file of [
      (await selection.catch(reportPickerError)) ?? [],
    ].flat()) {
      await enqueueUpload(device, file, target).catch((error: unknown) =>
        problems.push(`${file.name}: ${describeError(error)}`),
      );
    }
    if (problems.length > 0) {
      showToast(problems.join('\n'), 'error');
    }
  }

  return {
    addVideo: target => enqueueSelection(pickers.pickVideo(), target),
    addPhoto: target => enqueueSelection(pickers.pickPhoto('gallery'), target),
    addDocuments: target =>
      enqueueSelection(pickers.pickDocuments({ multiple: true }), target),
  };
}
