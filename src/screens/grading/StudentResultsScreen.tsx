import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScoreText } from '../../components/grading/ScoreText';
import {
  StatTiles,
  StatTilesSkeleton,
} from '../../components/grading/StatTiles';
import { SubmissionOutcome } from '../../components/grading/SubmissionOutcome';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { useCourseQuery } from '../../hooks/queries/courses';
import { useStudentResultsQuery } from '../../hooks/queries/rating';
import { formatDateTime, formatPersonName } from '../../i18n/format';
import type { RootScreenProps } from '../../navigation/types';

export function StudentResultsScreen({
  navigation,
  route,
}: RootScreenProps<'StudentResults'>): ReactElement {
  const { courseId, studentId } = route.params;
  const { t } = useTranslation();
  const query = useStudentResultsQuery(courseId, studentId);
  const course = useCourseQuery(courseId).data;
  const student = query.data?.student;

  return (
    <Screen
      header={
        <StackHeader
          title={
            student ? formatPersonName(student) : t('grading.results.title')
          }
          subtitle={course?.title}
          leading={student && <Avatar person={student} />}
          action={
            student && (
              <IconButton
                icon={MessageCircle}
                label={t('grading.missing.write', {
                  name: formatPersonName(student),
                })}
                onPress={() =>
                  navigation.navigate('Conversation', { studentId })
                }
              />
            )
          }
        />
      }
    >
      <QueryView
        query={query}
        errorTitle={t('grading.results.loadFailed')}
        skeleton={<StatTilesSkeleton />}
      >
        {results => (
          <ScreenList
            data={results.items}
            keyExtractor={item => item.testId}
            onRefresh={query.refetch}
            ListHeaderComponent={
              <StatTiles
                stats={[
                  {
                    label: t('rating.columns.rank'),
                    value: results.rank,
                    total: results.studentCount,
                  },
                  {
                    label: t('rating.columns.totalPoints'),
                    value: results.totalPoints,
                  },
                  {
                    label: t('rating.columns.averageGrade'),
                    value: results.averageGrade,
                  },
                ]}
              />
            }
            ListEmptyComponent={
              <EmptyState
                icon={ClipboardCheck}
                title={t('grading.student.empty.title')}
                message={t('grading.student.empty.message')}
              />
            }
            renderItem={({
              item: { testId, title, maxScore, submission },
              index,
            }) => (
              <CardSegment index={index} count={results.items.length}>
                {submission ? (
                  <ListRow
                    title={title}
                    subtitle={formatDateTime(submission.submittedAt)}
                    trailing={
                      <SubmissionOutcome
                        submission={submission}
                        maxScore={maxScore}
                      />
                    }
                    onPress={() =>
                      navigation.navigate('SubmissionReview', {
                        testId,
                        submissionId: submission.id,
                      })
                    }
                  />
                ) : (
                  <ListRow
                    title={title}
                    subtitle={t('grading.student.notSubmitted')}
                    trailing={<ScoreText value={null} total={maxScore} />}
                  />
                )}
              </CardSegment>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
