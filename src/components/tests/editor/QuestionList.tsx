import type { FlashListRef } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { spacing } from '../../../theme';
import { EmptyState } from '../../EmptyState';
import { ScreenList } from '../../ScreenList';
import { FOCUSED_INPUT_OFFSET } from '../../ScreenScroll';
import type { EditorStore } from './editorStore';
import { QuestionItem } from './QuestionItem';
import { TestSettings } from './TestSettings';

function FormScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView bottomOffset={FOCUSED_INPUT_OFFSET} {...props} />
  );
}

export interface QuestionListProps {
  store: EditorStore;
}

export function QuestionList({ store }: QuestionListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<string>>(null);
  const animated = !useReducedMotion();
  const keys = useStore(
    store,
    useShallow(state => state.draft.questions.map(({ key }) => key)),
  );
  const scrollTarget = useStore(store, state => state.scrollTarget);

  useEffect(() => {
    if (!scrollTarget) {
      return;
    }
    // The list needs a frame to measure the question that has just expanded.
    const frame = requestAnimationFrame(() => {
      const index = store
        .getState()
        .draft.questions.findIndex(({ key }) => key === scrollTarget.key);
      if (index < 0) {
        list.current?.scrollToOffset({ offset: 0, animated });
      } else {
        void list.current?.scrollToIndex({
          index,
          animated,
          viewOffset: -spacing.sm,
        });
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [store, scrollTarget, animated]);

  return (
    <ScreenList
      ref={list}
      isSpaced
      data={keys}
      keyExtractor={key => key}
      renderItem={({ item, index }) => (
        <QuestionItem store={store} questionKey={item} index={index} />
      )}
      renderScrollComponent={FormScrollView}
      keyboardDismissMode="interactive"
      ListHeaderComponent={<TestSettings store={store} />}
      ListEmptyComponent={
        <EmptyState
          icon={ListChecks}
          title={t('tests.editor.noQuestionsTitle')}
          message={t('tests.editor.noQuestions')}
        />
      }
    />
  );
}
