import { parseDecimal } from '../../../utils/text';
import {
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
  MAX_QUESTION_LENGTH,
  MAX_QUESTION_POINTS,
} from '../limits';
import { getUsedOptions, type QuestionContent, type TestDraft } from './draft';

/** What the import writes in place of a formula or a picture that it could not read. */
const UNREADABLE_PLACEHOLDER = '[???]';

/** A draft may be unfinished. A test that students can open must be complete. */
export type ValidationLevel = 'draft' | 'complete';

export type QuestionError =
  | 'too_many_options'
  | 'too_long'
  | 'invalid_points'
  | 'empty_text'
  | 'placeholder'
  | 'empty_option'
  | 'no_correct_option';

export function findQuestionError(
  question: QuestionContent,
  level: ValidationLevel,
): QuestionError | null {
  const options = getUsedOptions(question);
  const points = parseDecimal(question.points);
  if (options.length > MAX_OPTION_COUNT) {
    return 'too_many_options';
  }
  if (
    question.text.length > MAX_QUESTION_LENGTH ||
    options.some(option => option.text.length > MAX_OPTION_LENGTH)
  ) {
    return 'too_long';
  }
  if (!points || points > MAX_QUESTION_POINTS) {
    return 'invalid_points';
  }
  if (level === 'draft') {
    return null;
  }
  if (!question.text.trim()) {
    return 'empty_text';
  }
  if (
    [question, ...options].some(({ text }) =>
      text.includes(UNREADABLE_PLACEHOLDER),
    )
  ) {
    return 'placeholder';
  }
  if (options.some(option => !option.text.trim())) {
    return 'empty_option';
  }
  return options.some(option => option.isCorrect) ? null : 'no_correct_option';
}

export function findDateError(
  { opensAt, closesAt }: Pick<TestDraft, 'opensAt' | 'closesAt'>,
  isPublishing: boolean,
): 'not_after_opens_at' | 'closes_in_past' | null {
  if (closesAt === null) {
    return null;
  }
  if (opensAt !== null && Date.parse(closesAt) <= Date.parse(opensAt)) {
    return 'not_after_opens_at';
  }
  return isPublishing && Date.parse(closesAt) <= Date.now()
    ? 'closes_in_past'
    : null;
}

export interface Validation {
  level: ValidationLevel;
  isPublishing: boolean;
}

export type DraftError =
  | {
      code:
        | 'title_required'
        | 'not_after_opens_at'
        | 'closes_in_past'
        | 'no_questions';
    }
  | { questionIndex: number; questionKey: string };

/** Returns the first error in the editor's order. */
export function findDraftError(
  draft: TestDraft,
  { level, isPublishing }: Validation,
): DraftError | null {
  const code = draft.title.trim()
    ? findDateError(draft, isPublishing)
    : 'title_required';
  if (code) {
    return { code };
  }
  if (level === 'complete' && draft.questions.length === 0) {
    return { code: 'no_questions' };
  }
  const questionIndex = draft.questions.findIndex(question =>
    findQuestionError(question, level),
  );
  const faultyQuestion = draft.questions[questionIndex];
  return faultyQuestion
    ? { questionIndex, questionKey: faultyQuestion.key }
    : null;
}
