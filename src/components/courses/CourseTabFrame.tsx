import type { ReactElement, ReactNode } from 'react';
import { useCourseQuery } from '../../hooks/queries/courses';
import { StackHeader } from '../Header';
import { InstitutionCaption } from '../institutions/InstitutionCaption';
import { Screen } from '../Screen';

export interface CourseTabFrameProps {
  courseId: string;
  /** Replaces the course menu button. */
  action?: ReactNode;
  children: ReactNode;
}

/** The screen and header that the five tabs of a course share. */
export function CourseTabFrame({
  courseId,
  action,
  children,
}: CourseTabFrameProps): ReactElement {
  const course = useCourseQuery(courseId).data;
  return (
    <Screen
      header={
        <StackHeader
          title={course?.title ?? ''}
          subtitle={<InstitutionCaption />}
          action={action}
        />
      }
    >
      {children}
    </Screen>
  );
}
