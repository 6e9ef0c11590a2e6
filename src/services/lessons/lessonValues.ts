/** The editable fields of a lesson, their rules, and their comparison in an edit conflict. */
import Joi from 'joi';
import type { Schemas } from '../api/types';

export const MAX_TOPIC_COUNT = 30;

export interface LessonValues {
  title: string;
  topics: string[];
  body: string;
  scheduledAt: string | null;
}

export type LessonField = keyof LessonValues;

const FIELDS: LessonField[] = ['title', 'scheduledAt', 'topics', 'body'];

export const EMPTY_LESSON_VALUES: LessonValues = {
  title: '',
  topics: [],
  body: '',
  scheduledAt: null,
};

export const lessonSchema = Joi.object({
  title: Joi.string().trim().max(200),
  topics: Joi.array().items(Joi.string().trim().allow('').max(200)),
  body: Joi.string().trim().allow('').max(100_000),
});

/** Trims text, drops blank topics and writes the time in one notation. */
export function normalizeValues(
  lesson: Pick<Schemas['LessonResponse'], LessonField>,
): LessonValues {
  return {
    title: lesson.title.trim(),
    topics: lesson.topics.map(topic => topic.trim()).filter(Boolean),
    body: lesson.body?.trim() ?? '',
    scheduledAt:
      lesson.scheduledAt && new Date(lesson.scheduledAt).toISOString(),
  };
}

export function listChangedFields(
  before: LessonValues,
  after: LessonValues,
): LessonField[] {
  const [first, second] = [normalizeValues(before), normalizeValues(after)];
  return FIELDS.filter(
    field => JSON.stringify(first[field]) !== JSON.stringify(second[field]),
  );
}

/** Returns `remote` with the `localFields` of `local`. */
export function mergeValues(
  local: LessonValues,
  remote: LessonValues,
  localFields: LessonField[],
): LessonValues {
  return {
    ...remote,
    ...Object.fromEntries(localFields.map(field => [field, local[field]])),
  };
}
