import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCourseQuery } from '../../hooks/queries/courses';
import { ScreenBanner } from '../Banner';
import { StackHeader } from '../Header';
import { InstitutionCaption } from '../institutions/InstitutionCaption';
import { Screen } from '../Screen';
import { CourseMenu } from './CourseMenu';
import { DeletedNotice } from './DeletedNotice';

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
  const { t } = useTranslation();
  const { data: course, isFetching } = useCourseQuery(courseId);
  const isDeleted = course === null && !isFetching;
  return (
    <Screen
      header={
        <StackHeader
          title={course?.title ?? t('courses.course')}
          subtitle={<InstitutionCaption />}
          action={course && (action ?? <CourseMenu course={course} />)}
        />
      }
    >
      {course?.status === 'draft' && (
        <ScreenBanner icon={EyeOff} text={t('courses.draftNotice')} />
      )}
      {isDeleted ? (
        <DeletedNotice title={t('courses.delete.done')} />
      ) : (
        children
      )}
    </Screen>
  );
}
