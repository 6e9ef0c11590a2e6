import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MissingStudentList } from '../../components/grading/MissingStudentList';
import { QuestionStatsList } from '../../components/grading/QuestionStatsList';
import { isAwaitingReview } from '../../components/grading/reviewQueue';
import {
  StatTiles,
  StatTilesSkeleton,
} from '../../components/grading/StatTiles';
import { SubmissionList } from '../../components/grading/SubmissionList';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StudentSearchField } from '../../components/students/StudentSearch';
import { formatPhaseChange } from '../../components/tests/labels';
import { TestMenu } from '../../components/tests/TestMenu';
import { useTestResultsQuery } from '../../hooks/queries/submissions';
import type { RootScreenProps } from '../../navigation/types';

const SECTION_LISTS = {
  submissions: SubmissionList,
  questions: QuestionStatsList,
  missing: MissingStudentList,
};

type Section = keyof typeof SECTION_LISTS;

export function TestResultsScreen({
  navigation,
  route,
}: RootScreenProps<'TestResults'>): ReactElement {
  const { testId } = route.params;
  const { t } = useTranslation();
  const query = useTestResultsQuery(testId);
  const [section, setSection] = useState<Section>('submissions');
  const [searchText, setSearchText] = useState('');

  const test = query.data?.test;
  const pendingSubmissions =
    query.data?.submissions.filter(isAwaitingReview) ?? [];
  const firstPendingId = pendingSubmissions[0]?.id;
  const SectionList = SECTION_LISTS[section];
  const sectionOptions = (Object.keys(SECTION_LISTS) as Section[]).map(
    value => ({ value, label: t(`grading.results.sections.${value}`) }),
  );

  return (
    <Screen
      header={
        <StackHeader
          title={test?.title ?? t('grading.results.title')}
          subtitle={
            test &&
            [t(`tests.phases.${test.phase}`), formatPhaseChange(test)]
              .filter(Boolean)
              .join(' · ')
          }
          action={test && <TestMenu test={test} />}
        />
      }
      footer={
        firstPendingId && (
          <Button
            label={t('grading.results.startReview', {
              total: pendingSubmissions.length,
            })}
            onPress={() =>
              navigation.navigate('SubmissionReview', {
                testId,
                submissionId: firstPendingId,
              })
            }
          />
        )
      }
    >
      <QueryView
        query={query}
        errorTitle={t('grading.results.loadFailed')}
        skeleton={<StatTilesSkeleton />}
      >
        {results => (
          <SectionList
            results={results}
            searchText={searchText}
            header={
              <>
                {(searchText === '' || section === 'questions') && (
                  <StatTiles
                    stats={[
                      {
                        label: t('grading.results.submitted'),
                        value: results.test.submissionCount,
                        total: results.studentCount,
                      },
                      {
                        label: t('grading.results.averageScore'),
                        value: results.averageScore,
                      },
                      {
                        label: t('grading.results.pending'),
                        value: pendingSubmissions.length,
                      },
                    ]}
                  />
                )}
                <SegmentedControl<Section>
                  label={t('grading.results.title')}
                  options={sectionOptions}
                  value={section}
                  onChange={setSection}
                />
                {section !== 'questions' && (
                  <StudentSearchField
                    studentCount={results.studentCount}
                    value={searchText}
                    onChangeText={setSearchText}
                  />
                )}
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
