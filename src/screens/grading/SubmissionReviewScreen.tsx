import UserX from 'lucide-react-native/icons/user-x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { AnswerCard } from '../../components/grading/AnswerCard';
import { ReviewForm } from '../../components/grading/ReviewForm';
import {
  isAwaitingReview,
  listUpcomingReviews,
} from '../../components/grading/reviewQueue';
import { StackHeader } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SkeletonBlock } from '../../components/Skeleton';
import {
  prefetchSubmission,
  useSubmissionQuery,
  useTestResultsQuery,
} from '../../hooks/queries/submissions';
import { formatNumber, formatPersonName } from '../../i18n/format';
import type { RootScreenProps } from '../../navigation/types';
import { showToast } from '../../store/toast';
import { radius } from '../../theme';

// The next submission appears at once, with its Save button under the same finger.
const DOUBLE_TAP_INTERVAL_MS = 500;

export function SubmissionReviewScreen({
  navigation,
  route,
}: RootScreenProps<'SubmissionReview'>): ReactElement {
  const { testId, submissionId } = route.params;
  const { t } = useTranslation();
  const query = useSubmissionQuery(submissionId);
  const results = useTestResultsQuery(testId).data;
  const [savedCount, setSavedCount] = useState(0);
  const lastSaveTime = useRef(0);

  const submission = query.data;
  const isQueued = submission !== undefined && isAwaitingReview(submission);
  const upcoming = isQueued
    ? listUpcomingReviews(results?.submissions ?? [], submissionId)
    : [];
  const nextId = upcoming[0]?.id;

  useEffect(() => {
    if (nextId) {
      void prefetchSubmission(nextId);
    }
  }, [nextId]);

  function showNextSubmission(): void {
    lastSaveTime.current = Date.now();
    if (!navigation.isFocused()) {
      return;
    }
    if (nextId) {
      setSavedCount(savedCount + 1);
      navigation.setParams({ submissionId: nextId });
    } else {
      navigation.goBack();
    }
    showToast(
      t(
        isQueued && results && !nextId
          ? 'grading.review.allReviewed'
          : 'common.saved',
      ),
    );
  }

  const queuePosition = t('grading.review.position', {
    position: savedCount + 1,
    total: savedCount + 1 + upcoming.length,
  });
  const subtitle =
    submission &&
    t('grading.review.subtitle', {
      prefix: isQueued && results ? queuePosition : submission.testTitle,
      score: formatNumber(submission.autoScore),
      max: formatNumber(submission.maxScore),
    });

  return (
    <Screen
      header={
        <StackHeader
          title={
            submission
              ? formatPersonName(submission.student)
              : t('grading.review.title')
          }
          subtitle={subtitle}
        />
      }
      footer={
        submission && (
          <ReviewForm
            key={submission.id}
            submission={submission}
            hasNext={nextId !== undefined}
            isRepeatedPress={() =>
              Date.now() - lastSaveTime.current < DOUBLE_TAP_INTERVAL_MS
            }
            onSaved={showNextSubmission}
          />
        )
      }
    >
      <QueryView
        query={query}
        errorTitle={t('grading.review.loadFailed')}
        skeleton={[0, 1, 2].map(index => (
          <SkeletonBlock key={index} height={180} cornerRadius={radius.card} />
        ))}
      >
        {({ id, questions, isStudentRemoved }) => (
          <ScreenList
            key={id}
            isSpaced
            data={questions}
            keyExtractor={question => question.id}
            ListHeaderComponent={
              isStudentRemoved ? (
                <Banner icon={UserX} text={t('grading.review.removed')} />
              ) : null
            }
            renderItem={({ item }) => <AnswerCard question={item} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
