import type { Schemas } from '../../../src/services/api/types';
import { apiServer, createPage } from '../server';
import { TEACHER_ID } from './profile';

type Course = Schemas['CourseResponse'];

let courses: Course[] = [];

export function addCourse(values: Partial<Course> = {}): Course {
  const course: Course = {
    id: crypto.randomUUID(),
    teacherId: TEACHER_ID,
    title: 'Algebra, 9-A',
    description: null,
    audience: 'class',
    coverMediaId: null,
    coverUrl: null,
    status: 'active',
    inviteCode: 'K7M2XQ9P',
    createdAt: '2026-09-01T09:00:00Z',
    studentCount: 0,
    lessonCount: 0,
    pendingReviewCount: 0,
    ...values,
  };
  courses.unshift(course);
  return course;
}

export function registerHandlers() {
  courses = [];
  apiServer.handle('get', '/courses', () => createPage(courses));
  apiServer.handle('post', '/courses', ({ body }) => addCourse(body));
  apiServer.handle('put', '/courses/{id}', ({ path, body }) =>
    Object.assign(
      courses.find(course => course.id === path.id)!,
      body,
    ),
  );
  apiServer.handle('delete', '/courses/{id}', ({ path }) => {
    courses = courses.filter(course => course.id !== path.id);
  });
}
