import { useEffect } from 'react';
import type { RootScreenProps } from '../../../navigation/types';
import { hasContent } from './draft';
import type { EditorStore } from './editorStore';

/** Appends the questions that the import screen returned in the route's parameters. */
export function useImportedQuestions(
  store: EditorStore,
  { navigation, route }: RootScreenProps<'TestEditor'>,
): void {
  const { imported } = route.params;
  useEffect(() => {
    if (!imported) {
      return;
    }
    const { draft, changeDraft, insertQuestions } = store.getState();
    const questions = draft.questions.filter(hasContent);
    changeDraft({ title: draft.title || imported.title, questions });
    const [firstImported] = insertQuestions(
      questions.length,
      imported.questions,
    );
    store.setState({
      expandedKey: null,
      scrollTarget: {
        key: firstImported && questions.length > 0 ? firstImported.key : null,
      },
    });
    navigation.setParams({ imported: undefined });
  }, [store, imported, navigation]);
}
