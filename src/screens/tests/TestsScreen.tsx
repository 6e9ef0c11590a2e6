import { useIsFocused } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CourseTabFrame } from '../../components/courses/CourseTabFrame';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { ScreenList } from '../../components/ScreenList';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeader } from '../../components/SectionHeader';
import { MAX_QUESTION_COUNT } from '../../components/tests/limits';
import { TestListItem } from '../../components/tests/TestListItem';
import { UnsavedTestBanner } from '../../components/tests/UnsavedTestBanner';
import { useTestListQuery, type TestSummary } from '../../hooks/queries/tests';
import type { CourseTabProps } from '../../navigation/types';
import { requireOnline } from '../../services/requireOnline';

export function TestsScreen({
  navigation,
  route,
}: CourseTabProps<'Tests'>): ReactElement {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const query = useTestListQuery(courseId);
  const isFocused = useIsFocused();

  const openEditor = requireOnline((testId?: string) =>
    navigation.navigate('TestEditor', { courseId, testId }),
  );

  function openImport(): void {
    navigation.navigate('TestEditor', { courseId });
    navigation.navigate('QuestionImport', {
      courseId,
      capacity: MAX_QUESTION_COUNT,
    });
  }

  function openTest({ id, status }: TestSummary): void {
    if (status === 'draft') {
      openEditor(id);
    } else {
      navigation.navigate('TestResults', { testId: id });
    }
  }

  function describeTests(tests: TestSummary[]): string {
    const count = tests.reduce((sum, test) => sum + test.pendingReviewCount, 0);
    const total = t('tests.testCount', { count: tests.length });
    return count > 0
      ? `${total} · ${t('tests.pendingCount', { count })}`
      : total;
  }

  return (
    <CourseTabFrame courseId={courseId}>
      {isFocused && (
        <UnsavedTestBanner courseId={courseId} onOpen={openEditor} />
      )}
      <QueryView query={query} errorTitle={t('tests.loadFailed')}>
        {tests =>
          tests.length === 0 ? (
            <ScreenScroll onRefresh={query.refetch}>
              <EmptyState
                icon={ClipboardCheck}
                accentIcons={[CircleCheck, Timer]}
                title={t('tests.empty.title')}
                message={t('tests.empty.message')}
              >
                <Button
                  icon={Plus}
                  label={t('tests.create')}
                  onPress={openEditor}
                />
                <Button
                  icon={FileUp}
                  variant="secondary"
                  label={t('tests.import.title')}
                  onPress={requireOnline(openImport)}
                />
              </EmptyState>
            </ScreenScroll>
          ) : (
            <ScreenList
              isSpaced
              data={tests}
              keyExtractor={test => test.id}
              renderItem={({ item }) => (
                <TestListItem test={item} onPress={() => openTest(item)} />
              )}
              onRefresh={query.refetch}
              ListHeaderComponent={
                <SectionHeader
                  title={t('tests.title')}
                  subtitle={describeTests(tests)}
                  action={
                    <Button
                      isCompact
                      icon={Plus}
                      label={t('tests.test')}
                      accessibilityLabel={t('tests.create')}
                      onPress={openEditor}
                    />
                  }
                />
              }
            />
          )
        }
      </QueryView>
    </CourseTabFrame>
  );
}
