import { convertQuestion, setMulti } from './draft';
import { findDateError, findQuestionError } from './validation';

const QUESTION = {
  text: '2 + 2',
  options: ['3', '4'],
  correct: [1],
  multi: false,
};

it.each([
  [{ text: ' ' }, 'empty_text'],
  [{ text: 'Hisoblang: [???]' }, 'placeholder'],
  [{ options: ['3', ''] }, 'empty_option'],
  [{ options: ['3', '4', ''] }, null],
  [{ options: [...'123456789'] }, 'too_many_options'],
  [{ correct: [] }, 'no_correct_option'],
  [{ points: 0 }, 'invalid_points'],
])('finds in a question with %j the error %s', (changes, expected) => {
  expect(
    findQuestionError(convertQuestion({ ...QUESTION, ...changes }), 'complete'),
  ).toBe(expected);
});

it('clears several marks when a question becomes single-answer', () => {
  const question = convertQuestion({
    ...QUESTION,
    correct: [0, 1],
    multi: true,
  });

  expect(
    findQuestionError(
      { ...question, ...setMulti(question, false) },
      'complete',
    ),
  ).toBe('no_correct_option');
});

it('requires the closing time to follow the opening time', () => {
  const schedule = {
    opensAt: '2090-01-14T16:00:00+05:00',
    closesAt: '2090-01-14T11:00:00Z',
  };

  expect(findDateError(schedule, false)).toBe('not_after_opens_at');
});

it('refuses to publish with a closing time in the past', () => {
  expect(
    findDateError({ opensAt: null, closesAt: '2020-01-14T11:00:00Z' }, true),
  ).toBe('closes_in_past');
});
