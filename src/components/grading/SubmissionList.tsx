import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  invalidateGrading,
  type TestResults,
} from '../../hooks/queries/submissions';
import { formatDateTime, formatPersonName } from '../../i18n/format';
import { matchesQuery } from '../../utils/text';
import { Avatar } from '../Avatar';
import { CardSegment } from '../Card';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { ScreenList } from '../ScreenList';
import { NoMatchingStudents } from '../students/StudentSearch';
import { NoStudents } from './NoStudents';
import { isAwaitingReview } from './reviewQueue';
import { SubmissionOutcome } from './SubmissionOutcome';

export interface ResultsListProps {
  results: TestResults;
  header: ReactElement;
  /** Filters the lists of students by name. */
  searchText: string;
}

/** A test's submissions, with those that await review first. */
export function SubmissionList({
  results,
  header,
  searchText,
}: ResultsListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { test, submissions } = results;
  const rows = useMemo(() => {
    const matches = submissions.filter(({ student }) =>
      matchesQuery(formatPersonName(student), searchText),
    );
    return [
      ...matches.filter(isAwaitingReview),
      ...matches.filter(submission => !isAwaitingReview(submission)),
    ];
  }, [submissions, searchText]);

  function renderEmptyState(): ReactElement {
    if (submissions.length > 0) {
      return <NoMatchingStudents />;
    }
    if (results.studentCount === 0) {
      return <NoStudents courseId={test.courseId} />;
    }
    return (
      <EmptyState
        icon={Inbox}
        title={t('grading.results.empty.title')}
        message={t(
          test.phase === 'closed'
            ? 'grading.results.empty.closed'
            : 'grading.results.empty.waiting',
        )}
      />
    );
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={submission => submission.id}
      onRefresh={invalidateGrading}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={rows.length}>
          <ListRow
            leading={<Avatar person={item.student} />}
            title={formatPersonName(item.student)}
            subtitle={
              item.isStudentRemoved
                ? t('grading.results.removed')
                : formatDateTime(item.submittedAt)
            }
            trailing={
              <SubmissionOutcome submission={item} maxScore={test.maxScore} />
            }
            onPress={() =>
              navigation.navigate('SubmissionReview', {
                testId: test.id,
                submissionId: item.id,
              })
            }
          />
        </CardSegment>
      )}
    />
  );
}
