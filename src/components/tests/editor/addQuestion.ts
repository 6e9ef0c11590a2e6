import { i18n } from '../../../i18n';
import { showToast } from '../../../store/toast';
import { MAX_QUESTION_COUNT } from '../limits';
import type { QuestionContent } from './draft';
import type { EditorStore } from './editorStore';

/** Inserts a question and opens it, unless the test is full. */
export function addQuestion(
  store: EditorStore,
  index: number,
  content: QuestionContent,
): void {
  const { draft, insertQuestions, revealQuestion } = store.getState();
  if (draft.questions.length >= MAX_QUESTION_COUNT) {
    showToast(i18n.t('tests.editor.questionLimit'), 'error');
  } else {
    insertQuestions(index, [content]).forEach(({ key }) => revealQuestion(key));
  }
}
