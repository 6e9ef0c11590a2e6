/** The editor's value, its conversion from and to the API, and the edits of a question. */
import type { CourseTest } from '../../../hooks/queries/tests';
import type { Schemas } from '../../../services/api/types';
import { formatDecimalInput, parseDecimal } from '../../../utils/text';
import { MIN_OPTION_COUNT } from '../limits';

const INITIAL_OPTION_COUNT = 4;

export interface OptionDraft {
  text: string;
  isCorrect: boolean;
}

export interface QuestionContent {
  text: string;
  options: OptionDraft[];
  multi: boolean;
  /** The text as typed. */
  points: string;
  /** What the import asked the teacher to check. An edit of the question clears it. */
  importWarning?: Schemas['ImportProblemCode'];
}

export interface QuestionDraft extends QuestionContent {
  key: string;
}

export interface TestDraft extends Pick<
  CourseTest,
  'id' | 'title' | 'timeLimitMin' | 'opensAt' | 'closesAt'
> {
  questions: QuestionDraft[];
}

export function createEmptyDraft(id: string): TestDraft {
  return {
    id,
    title: '',
    timeLimitMin: null,
    opensAt: null,
    closesAt: null,
    questions: [],
  };
}

function padOptions(options: OptionDraft[], count: number): OptionDraft[] {
  return Array.from(
    { length: Math.max(count, options.length) },
    (_, index) => options[index] ?? { text: '', isCorrect: false },
  );
}

export function createEmptyQuestion(points = '1'): QuestionContent {
  return {
    text: '',
    options: padOptions([], INITIAL_OPTION_COUNT),
    multi: false,
    points,
  };
}

export function convertQuestion({
  text,
  options,
  correct,
  multi,
  points = 1,
}: Pick<
  Schemas['QuestionResponse'],
  'text' | 'options' | 'correct' | 'multi'
> & { points?: number }): QuestionContent {
  return {
    text,
    options: padOptions(
      options.map((option, index) => ({
        text: option,
        isCorrect: correct.includes(index),
      })),
      MIN_OPTION_COUNT,
    ),
    multi,
    points: formatDecimalInput(points),
  };
}

export function convertTest({
  id,
  title,
  timeLimitMin,
  opensAt,
  closesAt,
  questions,
}: CourseTest): TestDraft {
  return {
    id,
    title,
    timeLimitMin,
    opensAt,
    closesAt,
    questions: questions.map(question => ({
      ...convertQuestion(question),
      key: question.id,
    })),
  };
}

/** Omits the blank, unmarked options of a question that has enough others. */
export function getUsedOptions({ options }: QuestionContent): OptionDraft[] {
  const usedOptions = options.filter(
    option => option.isCorrect || option.text.trim(),
  );
  return usedOptions.length >= MIN_OPTION_COUNT ? usedOptions : options;
}

export function buildRequest({
  title,
  timeLimitMin,
  opensAt,
  closesAt,
  questions,
}: TestDraft): Schemas['CourseTestRequest'] {
  return {
    title: title.trim(),
    timeLimitMin,
    opensAt,
    closesAt,
    questions: questions.map(question => {
      const options = getUsedOptions(question);
      return {
        text: question.text,
        options: options.map(option => option.text),
        correct: options.flatMap((option, index) =>
          option.isCorrect ? [index] : [],
        ),
        multi: question.multi,
        points: question.points,
      };
    }),
  };
}

export function sumPoints(questions: QuestionContent[]): number {
  return questions.reduce(
    (sum, question) => sum + (parseDecimal(question.points) ?? 0),
    0,
  );
}

export function hasContent({ text, options }: QuestionContent): boolean {
  return text.trim() !== '' || options.some(option => option.text.trim());
}

export function markOption(
  { options, multi }: QuestionContent,
  markedIndex: number,
): OptionDraft[] {
  return options.map((option, index) => ({
    ...option,
    isCorrect: multi
      ? option.isCorrect !== (index === markedIndex)
      : index === markedIndex,
  }));
}

/** Turning `multi` off with several marks clears them, rather than guess which one to keep. */
export function setMulti(
  { options }: QuestionContent,
  multi: boolean,
): Pick<QuestionContent, 'multi' | 'options'> {
  const hasSeveralMarks = options.filter(option => option.isCorrect).length > 1;
  return {
    multi,
    options:
      !multi && hasSeveralMarks
        ? options.map(option => ({ ...option, isCorrect: false }))
        : options,
  };
}
