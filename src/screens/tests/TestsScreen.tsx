import type { ReactElement } from 'react';
import { CourseTabFrame } from '../../components/courses/CourseTabFrame';
import type { CourseTabProps } from '../../navigation/types';

export function TestsScreen({ route }: CourseTabProps<'Tests'>): ReactElement {
  return (
    <CourseTabFrame courseId={route.params.courseId}>{null}</CourseTabFrame>
  );
}
