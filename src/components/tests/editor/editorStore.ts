/** One editor's state. Each part subscribes to its own slice, so typing re-renders one question. */
import { createStore, type StoreApi } from 'zustand';
import type { QuestionContent, QuestionDraft, TestDraft } from './draft';
import type { Validation } from './validation';

export interface EditorState {
  draft: TestDraft;
  isDirty: boolean;
  expandedKey: string | null;
  /** The rules of the last attempt to save. Their errors are shown at the fields. */
  validation: Validation | null;
  /** The question that the list scrolls to, or the top for null. A new object is a new request. */
  scrollTarget: { key: string | null } | null;

  loadDraft(draft: TestDraft): void;
  changeDraft(changes: Partial<TestDraft>): void;
  changeQuestion(key: string, changes: Partial<QuestionContent>): void;
  insertQuestions(index: number, contents: QuestionContent[]): QuestionDraft[];
  moveQuestion(key: string, offset: number): void;
  removeQuestion(key: string): void;
  revealQuestion(key: string): void;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(
  initialDraft: TestDraft,
  isDirty: boolean,
  generateKey: () => string,
): EditorStore {
  return createStore<EditorState>()((set, get) => ({
    draft: initialDraft,
    isDirty,
    expandedKey: null,
    validation: null,
    scrollTarget: null,

    loadDraft(draft) {
      // The server renews question IDs. Keys stay by position, so the open question stays open.
      const previousQuestions = get().draft.questions;
      const questions = draft.questions.map((question, index) => ({
        ...question,
        key: previousQuestions[index]?.key ?? generateKey(),
      }));
      set({ draft: { ...draft, questions }, isDirty: false });
    },

    changeDraft(changes) {
      set({ draft: { ...get().draft, ...changes }, isDirty: true });
    },

    changeQuestion(key, changes) {
      get().changeDraft({
        questions: get().draft.questions.map(question =>
          question.key === key
            ? { ...question, ...changes, importWarning: undefined }
            : question,
        ),
      });
    },

    insertQuestions(index, contents) {
      const inserted = contents.map(content => ({
        ...content,
        key: generateKey(),
      }));
      const questions = [...get().draft.questions];
      questions.splice(index, 0, ...inserted);
      get().changeDraft({ questions });
      set({ validation: null });
      return inserted;
    },

    moveQuestion(key, offset) {
      const questions = [...get().draft.questions];
      const index = questions.findIndex(question => question.key === key);
      questions.splice(index + offset, 0, ...questions.splice(index, 1));
      get().changeDraft({ questions });
      get().revealQuestion(key);
    },

    removeQuestion(key) {
      get().changeDraft({
        questions: get().draft.questions.filter(
          question => question.key !== key,
        ),
      });
    },

    revealQuestion(key) {
      set({ expandedKey: key, scrollTarget: { key } });
    },
  }));
}
