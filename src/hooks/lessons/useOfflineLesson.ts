import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../i18n/errors';
import { requireOnline } from '../../services/requireOnline';
import { requestConfirmation } from '../../store/confirmation';
import { isOnline } from '../../store/connection';
import { retryDownloads, useOfflineProgress } from '../../store/offlineFiles';
import {
  getSavedLessonKey,
  markLesson,
  removeSavedLesson,
  useSavedLessons,
} from '../../store/savedLessons';
import { fetchLesson } from '../queries/lessons';

export interface OfflineLesson {
  /** `failed` means that the text is saved and a file is not. */
  status: 'none' | 'downloading' | 'failed' | 'saved';
  fraction: number;
  /** Why a download failed. */
  errorCode?: string | null;
  retry(): void;
  toggle(): void;
}

async function saveLesson(lessonId: string): Promise<void> {
  markLesson(lessonId);
  await fetchLesson(lessonId).catch(showErrorToast);
  const isCopyMissing = useSavedLessons.getState()[lessonId] === null;
  if (isCopyMissing) {
    await removeSavedLesson(lessonId);
  }
}

/** The state and actions of a lesson's "Save offline" toggle. */
export function useOfflineLesson(lessonId: string): OfflineLesson {
  const { t } = useTranslation();
  const copy = useSavedLessons(copies => copies[lessonId]);
  const files = useOfflineProgress(getSavedLessonKey(lessonId));
  const retry = requireOnline(retryDownloads);

  async function removeCopy(): Promise<void> {
    // While offline, the copy cannot be downloaded again after an accidental tap.
    const isConfirmed =
      isOnline() ||
      (await requestConfirmation({
        title: t('lessons.offline.removeTitle'),
        message: t('lessons.offline.removeMessage'),
        confirmLabel: t('common.actions.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await removeSavedLesson(lessonId);
    }
  }

  if (copy === undefined) {
    return {
      status: 'none',
      fraction: 0,
      retry,
      toggle: requireOnline(() => saveLesson(lessonId)),
    };
  }
  if (copy === null) {
    return { status: 'downloading', fraction: 0, retry, toggle: removeCopy };
  }
  const status = files.status === 'none' ? 'saved' : files.status;
  return { ...files, status, retry, toggle: removeCopy };
}
