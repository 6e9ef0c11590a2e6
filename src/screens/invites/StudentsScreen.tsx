import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseTabFrame } from '../../components/courses/CourseTabFrame';
import { QueryView } from '../../components/QueryView';
import { MemberList } from '../../components/students/MemberList';
import { useRosterQuery } from '../../hooks/queries/enrollments';
import type { CourseTabProps } from '../../navigation/types';

export function StudentsScreen({
  route,
}: CourseTabProps<'Students'>): ReactElement {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const query = useRosterQuery(courseId);
  return (
    <CourseTabFrame courseId={courseId}>
      <QueryView query={query} errorTitle={t('students.loadFailed')}>
        {roster => (
          <MemberList
            courseId={courseId}
            roster={roster}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </CourseTabFrame>
  );
}
