/** Turns the server's reading of a question bank into the editor's questions. */
import type { Schemas } from '../../../services/api/types';
import { convertQuestion, type QuestionContent } from '../editor/draft';
import { MAX_TITLE_LENGTH } from '../limits';

export type QuestionImport = Schemas['QuestionImportResponse'];
type ProblemCode = Schemas['ImportProblemCode'];

export interface ImportedTest {
  title: string;
  questions: QuestionContent[];
}

export interface ImportOptions {
  shouldShuffle: boolean;
  shouldMarkFirst: boolean;
}

/** Problems that the editor's validation cannot find again. */
const WARNING_CODES: ProblemCode[] = [
  'conflicting_answer',
  'all_options_marked',
  'duplicate_option',
  'irregular_structure',
  'empty_option',
];
const MIN_BIASED_QUESTION_COUNT = 5;
const MIN_BIASED_SHARE = 0.8;

// Options such as "A va B" and "all of the above" refer to the order of the others.
const ORDER_DEPENDENT_PATTERNS = [
  /(^|[\s(])[A-HSА-З]\)?\s?(,|va|ва|и|and|yoki|или)\s?[A-HSА-З]($|[\s,.)])/i,
  /yuqorida|юқорида|выше(перечисл|указан|назван)|перечисленн|of the above/i,
];

export function isFirstCorrect({
  correct,
}: Schemas['ImportedQuestion']): boolean {
  return correct.length === 1 && correct[0] === 0;
}

export function hasFirstOptionBias({ questions }: QuestionImport): boolean {
  return (
    questions.length >= MIN_BIASED_QUESTION_COUNT &&
    questions.filter(isFirstCorrect).length >=
      questions.length * MIN_BIASED_SHARE
  );
}

function shuffleOptions(question: QuestionContent): QuestionContent {
  const dependsOnOrder = question.options.some(({ text }) =>
    ORDER_DEPENDENT_PATTERNS.some(pattern => pattern.test(text)),
  );
  // An unmarked question keeps its order, because its first option is often the correct one.
  if (dependsOnOrder || !question.options.some(option => option.isCorrect)) {
    return question;
  }
  const options = question.options
    .map(option => ({ option, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ option }) => option);
  return { ...question, options };
}

export interface PreviewQuestion {
  question: QuestionContent;
  number: number;
  line: number;
  problemCodes: ProblemCode[];
}

export function buildPreviewQuestions(
  { questions, problems }: QuestionImport,
  { shouldShuffle, shouldMarkFirst }: ImportOptions,
): PreviewQuestion[] {
  return questions.map((imported, index) => {
    const codes = problems
      .filter(problem => problem.questionIndex === index)
      .map(problem => problem.code);
    const isMarkedByOption =
      shouldMarkFirst && codes.includes('no_correct_option');
    const question = {
      ...convertQuestion(
        isMarkedByOption ? { ...imported, correct: [0] } : imported,
      ),
      importWarning: codes.find(code => WARNING_CODES.includes(code)),
    };
    return {
      question: shouldShuffle ? shuffleOptions(question) : question,
      number: index + 1,
      line: imported.line,
      problemCodes: codes.filter(
        code => !(isMarkedByOption && code === 'no_correct_option'),
      ),
    };
  });
}

/** Suggests the heading above the first question, or else the file's name. */
export function suggestTitle(
  { questions, problems }: QuestionImport,
  fileName = '',
): string {
  const headings = problems.filter(
    problem =>
      problem.questionIndex === null &&
      problem.line < (questions[0]?.line ?? 0),
  );
  const title = headings.length === 1 ? headings[0]?.excerpt : undefined;
  return [...(title ?? fileName.replace(/\.\w+$/, '').replace(/_/g, ' '))]
    .slice(0, MAX_TITLE_LENGTH)
    .join('');
}
