/**
 * Lessons saved for offline reading. The store is an index; each lesson's text has a storage
 * entry of its own, which is read only when the lesson opens.
 */
import type { Schemas } from '../services/api/types';
import { accountStorage } from '../services/storage';
import { createAccountStore } from './accountStore';
import { removeOfflineMaterials, saveOfflineMaterials } from './offlineFiles';

type Lesson = Schemas['LessonResponse'];

export type LessonVersions = Pick<Lesson, 'version' | 'materialsVersion'>;

/** Maps a lesson ID to the versions of its copy, or to null until the first copy is stored. */
export const useSavedLessons = createAccountStore<
  Record<string, LessonVersions | null>
>('savedLessons', {});

/** Names both the storage entry of the text and the owner of the downloaded files. */
export function getSavedLessonKey(lessonId: string): string {
  return `lesson:${lessonId}`;
}

function isLessonMarked(lessonId: string): boolean {
  return lessonId in useSavedLessons.getState();
}

export function markLesson(lessonId: string): void {
  useSavedLessons.setState({ [lessonId]: null });
}

export function isCopyOutdated(
  copy: LessonVersions | null | undefined,
  lesson: LessonVersions,
): boolean {
  return (
    !copy ||
    copy.version < lesson.version ||
    copy.materialsVersion < lesson.materialsVersion
  );
}

export async function readSavedLesson(
  lessonId: string,
): Promise<Lesson | null> {
  const json = await accountStorage.getItem(getSavedLessonKey(lessonId));
  return json === null ? null : JSON.parse(json);
}

export async function removeSavedLesson(lessonId: string): Promise<void> {
  const key = getSavedLessonKey(lessonId);
  useSavedLessons.setState(
    copies =>
      Object.fromEntries(
        Object.entries(copies).filter(([id]) => id !== lessonId),
      ),
    true,
  );
  removeOfflineMaterials(key);
  await accountStorage.removeItem(key);
}

export async function clearSavedLessons(): Promise<void> {
  await Promise.all(
    Object.keys(useSavedLessons.getState()).map(removeSavedLesson),
  );
}

/** Stores `lesson` and starts its downloads, if it is marked and its copy is outdated. */
export async function updateSavedLesson(lesson: Lesson): Promise<void> {
  const { id, version, materialsVersion, materials } = lesson;
  if (
    !isLessonMarked(id) ||
    !isCopyOutdated(useSavedLessons.getState()[id], lesson)
  ) {
    return;
  }
  const key = getSavedLessonKey(id);
  await accountStorage.setItem(key, JSON.stringify(lesson));
  // The teacher may have turned the toggle off, or signed out, during the write.
  if (isLessonMarked(id)) {
    saveOfflineMaterials(key, materials);
    useSavedLessons.setState({ [id]: { version, materialsVersion } });
  } else {
    await accountStorage.removeItem(key);
  }
}
