import {
  buildPreviewQuestions,
  hasFirstOptionBias,
  suggestTitle,
  type QuestionImport,
} from './importedQuestions';

function buildImport(
  options: string[],
  correct: number[],
  count = 1,
): QuestionImport {
  const question = { line: 2, text: '?', options, correct, multi: false };
  return {
    questions: Array(count).fill(question),
    problems: [],
    omittedLineCount: 0,
  };
}

/** Shuffles with descending random numbers, which reverse the options. */
function shuffleOptions(options: string[], correct: number[]) {
  let nextRandom = 1;
  const randomSpy = jest
    .spyOn(Math, 'random')
    .mockImplementation(() => (nextRandom /= 2));
  const [preview] = buildPreviewQuestions(buildImport(options, correct), {
    shouldShuffle: true,
    shouldMarkFirst: false,
  });
  randomSpy.mockRestore();
  return preview?.question.options.map(({ text, isCorrect }) =>
    isCorrect ? `*${text}` : text,
  );
}

it('moves the mark with its option in a shuffle', () => {
  expect(shuffleOptions(['1', '2', '3'], [0])).toEqual(['3', '2', '*1']);
});

it.each([
  'A va B',
  'А и Б верны',
  'Yuqoridagilarning barchasi',
  'Все перечисленные',
])('keeps the order of a question with the option "%s"', option => {
  expect(shuffleOptions(['1', '2', option], [0])).toEqual(['*1', '2', option]);
});

it('keeps the order of an unmarked question', () => {
  expect(shuffleOptions(['1', '2'], [])).toEqual(['1', '2']);
});

it.each([
  [[0], true],
  [[1], false],
])('reports first-option bias for correct = %j as %s', (correct, expected) => {
  expect(hasFirstOptionBias(buildImport(['1', '2'], correct, 10))).toBe(
    expected,
  );
});

it('suggests the heading as the title', () => {
  const result = buildImport(['1', '2'], [0]);
  result.problems.push({
    line: 1,
    code: 'unrecognized_line',
    questionIndex: null,
    excerpt: 'Fizika',
  });

  expect(suggestTitle(result, 'savollar.docx')).toBe('Fizika');
});

it('suggests the file name as the title without a heading', () => {
  expect(
    suggestTitle(buildImport(['1', '2'], [0]), 'Oraliq_nazorat.docx'),
  ).toBe('Oraliq nazorat');
});
