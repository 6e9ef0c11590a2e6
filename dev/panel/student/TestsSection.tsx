import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Schemas } from '../../../src/services/api/types';
import { POLL_INTERVAL_MS } from '../api';
import { Section } from '../Section';
import { AttemptForm } from './AttemptForm';
import { useStudent } from './StudentContext';
import { useStudentCourses } from './useStudentCourses';

function describeTest(test: Schemas['StudentTest']): string {
  if (!test.submission) {
    return `${test.questionCount} questions · ${test.phase}`;
  }
  const { finalScore, grade, comment } = test.submission;
  return [
    `${finalScore} of ${test.maxScore}`,
    grade && `grade ${grade}`,
    comment,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function TestsSection(): ReactElement {
  const { api, accountId } = useStudent();
  const courseIds = useStudentCourses().data?.map(course => course.id) ?? [];
  const tests = useQuery({
    queryKey: ['tests', accountId, courseIds],
    async queryFn() {
      const responses = await Promise.all(
        courseIds.map(id =>
          api.get<Schemas['StudentTestPage']>(`/student/courses/${id}/tests`),
        ),
      );
      return responses.flatMap(response => response.data.items);
    },
    refetchInterval: POLL_INTERVAL_MS,
  });
  const start = useMutation({
    mutationFn: (testId: string) =>
      api.post<Schemas['AttemptResponse']>(`/student/tests/${testId}/attempt`),
  });

  async function closeAttempt(): Promise<void> {
    await tests.refetch();
    start.reset();
  }

  if (start.data) {
    return <AttemptForm attempt={start.data.data} onClose={closeAttempt} />;
  }
  return (
    <Section title="Student’s tests" error={start.error ?? tests.error}>
      {tests.data?.length === 0 && (
        <p className="hint">Publish a test in the app, and it appears here.</p>
      )}
      <div className="stack scroll">
        {tests.data?.map(test => (
          <div className="row" key={test.id}>
            <div className="grow">
              <p className="label">{test.title}</p>
              <p className="hint">{describeTest(test)}</p>
            </div>
            {test.phase === 'open' && !test.submission && (
              <button
                className="primary"
                aria-label={`Take ${test.title}`}
                onClick={() => start.mutate(test.id)}
              >
                Take
              </button>
            )}
          </div>
        ))}
      </div>
    </Section>
  );
}
