import type { ReactElement } from 'react';
import { CourseTabFrame } from '../../components/courses/CourseTabFrame';
import type { CourseTabProps } from '../../navigation/types';

export function RatingScreen({
  route,
}: CourseTabProps<'Rating'>): ReactElement {
  return (
    <CourseTabFrame courseId={route.params.courseId}>{null}</CourseTabFrame>
  );
}
