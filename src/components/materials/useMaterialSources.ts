import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Image from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import type { DeviceServices } from '../../device';
import { useDevice } from '../../device/DeviceContext';
import type { LocalFile } from '../../device/files';
import { describeError } from '../../i18n/errors';
import { reportPickerError } from '../../services/media/reportPickerError';
import { showToast } from '../../store/toast';
import { enqueueUpload, type UploadTarget } from '../../store/uploads';
import type { SheetAction } from '../ActionSheet';

type SourceName = 'textbook' | 'file' | 'photo' | 'video';

/** A refused file does not stop the others. */
async function enqueueFiles(
  device: DeviceServices,
  files: LocalFile[],
  target: UploadTarget,
): Promise<void> {
  const problems: string[] = [];
  for (const file of files) {
    await enqueueUpload(device, file, target).catch((error: unknown) =>
      problems.push(`${file.name}: ${describeError(error)}`),
    );
  }
  if (problems.length > 0) {
    showToast(problems.join('\n'), 'error');
  }
}

/** The menu actions that pick files and queue their uploads. */
export function useMaterialSources(
  courseId: string,
  lessonId: string | null,
): Record<SourceName, SheetAction> {
  const { t } = useTranslation();
  const device = useDevice();
  const { pickers } = device;

  function buildAction(
    name: SourceName,
    icon: LucideIcon,
    pickFiles: () => Promise<LocalFile | LocalFile[] | null>,
  ): SheetAction {
    const target = { courseId, lessonId, isTextbook: name === 'textbook' };
    return {
      label: t(`materials.add.${name}`),
      description: t(`materials.add.${name}Note`),
      icon,
      async onPress() {
        const selection = await pickFiles().catch(reportPickerError);
        await enqueueFiles(device, [selection ?? []].flat(), target);
      },
    };
  }

  const pickDocuments = (): Promise<LocalFile[]> =>
    pickers.pickDocuments({ multiple: true });
  return {
    textbook: buildAction('textbook', BookOpen, pickDocuments),
    file: buildAction('file', FilePlus, pickDocuments),
    photo: buildAction('photo', Image, () => pickers.pickPhoto('gallery')),
    video: buildAction('video', Video, () => pickers.pickVideo()),
  };
}
