import { StackActions } from '@react-navigation/native';
import type { PushMessage } from '../device/push';
import { navigationRef } from './navigationRef';

type SubjectData = PushMessage['data'];

/** Opens the screen of a notification's subject. A broadcast's is the list, which has its full text. */
export function openSubject({
  kind,
  conversationId,
  testId,
  courseId,
  lessonId,
}: SubjectData): void {
  if (conversationId) {
    navigationRef.dispatch(
      StackActions.push('Conversation', { conversationId }),
    );
  } else if (testId) {
    navigationRef.dispatch(StackActions.push('TestResults', { testId }));
  } else if (lessonId) {
    navigationRef.dispatch(StackActions.push('Lesson', { courseId, lessonId }));
  } else if (kind === 'verification') {
    navigationRef.dispatch(StackActions.popTo('Main', { screen: 'Profile' }));
  } else {
    navigationRef.navigate('Notifications');
  }
}

/** Returns whether the current screen is the conversation or the results that `data` is about. */
export function isSubjectOpen(data: SubjectData): boolean {
  const route = navigationRef.getCurrentRoute();
  const hasSubjectParam = Object.entries(route?.params ?? {}).some(
    ([name, value]) => name in data && data[name] === value,
  );
  return (
    hasSubjectParam &&
    ((data.kind === 'message' && route?.name === 'Conversation') ||
      (data.kind === 'submission' && route?.name === 'TestResults'))
  );
}
