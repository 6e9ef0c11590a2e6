import { navigationRef } from './navigationRef';
import { isSubjectOpen } from './notificationSubjects';

const MESSAGE = { kind: 'message', conversationId: 'c1', studentId: 's1' };
const SUBMISSION = { kind: 'submission', testId: 't1', courseId: 'k1' };

it.each([
  [MESSAGE, 'Conversation', { conversationId: 'c1' }, true],
  [MESSAGE, 'Conversation', { studentId: 's1' }, true],
  [MESSAGE, 'Conversation', { conversationId: 'c2' }, false],
  [MESSAGE, 'StudentResults', { courseId: 'k1', studentId: 's1' }, false],
  [SUBMISSION, 'TestResults', { testId: 't1' }, true],
  [SUBMISSION, 'TestResults', { testId: 't2' }, false],
  [SUBMISSION, 'Courses', undefined, false],
])('treats %j as open on %s %j: %s', (data, name, params, isExpected) => {
  jest
    .spyOn(navigationRef, 'getCurrentRoute')
    .mockReturnValue({ key: name, name, params } as never);

  expect(isSubjectOpen(data)).toBe(isExpected);
});
