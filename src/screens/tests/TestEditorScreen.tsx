import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { TestDraft } from '../../components/tests/editor/draft';
import { TestEditor } from '../../components/tests/editor/TestEditor';
import { getStoredDraftName } from '../../components/tests/editor/useEditorStore';
import { useTestQuery } from '../../hooks/queries/tests';
import { useStoredDraft } from '../../hooks/useStoredDraft';
import type { RootScreenProps } from '../../navigation/types';

export function TestEditorScreen(
  props: RootScreenProps<'TestEditor'>,
): ReactElement {
  const { t } = useTranslation();
  const { courseId, testId } = props.route.params;
  const { data, error, refetch } = useTestQuery(testId);
  const storedDraft = useStoredDraft<TestDraft>(
    getStoredDraftName(courseId, testId),
  );
  const test = testId ? data : null;

  if (test !== undefined && storedDraft.restored !== undefined) {
    return <TestEditor {...props} test={test} storedDraft={storedDraft} />;
  }
  return (
    <Screen
      header={<StackHeader title={t(testId ? 'tests.test' : 'tests.new')} />}
    >
      <QueryView
        query={{ data: undefined, error, refetch }}
        errorTitle={t('tests.testLoadFailed')}
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
