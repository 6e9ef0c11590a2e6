import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CourseTest } from '../../../hooks/queries/tests';
import { StackHeader } from '../../Header';
import { formatTestStatus } from '../labels';
import { sumPoints } from './draft';
import type { EditorStore } from './editorStore';

export interface EditorHeaderProps {
  store: EditorStore;
  test: CourseTest | null;
  action: ReactNode;
}

export function EditorHeader({
  store,
  test,
  action,
}: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const size = useStore(
    store,
    useShallow(({ draft }) => ({
      questionCount: draft.questions.length,
      maxScore: sumPoints(draft.questions),
    })),
  );
  return (
    <StackHeader
      title={test?.title ?? t('tests.new')}
      subtitle={formatTestStatus({ phase: test?.phase ?? 'draft', ...size })}
      action={action}
    />
  );
}
