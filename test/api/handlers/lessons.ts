import type { Schemas } from '../../../src/services/api/types';
import { apiServer, createPage } from '../server';

type Lesson = Schemas['LessonResponse'];

let lessons: Lesson[] = [];

function listLessons(courseId?: string) {
  return lessons
    .filter(lesson => lesson.courseId === courseId)
    .sort((first, second) => first.position - second.position);
}

function findLesson(lessonId?: string) {
  return lessons.find(lesson => lesson.id === lessonId)!;
}

export function addLesson(
  courseId: string,
  values: Partial<Lesson> = {},
): Lesson {
  const lesson: Lesson = {
    id: crypto.randomUUID(),
    courseId,
    position: listLessons(courseId).length,
    title: 'Kvadrat funksiya',
    topics: [],
    body: null,
    scheduledAt: null,
    updatedAt: '2026-09-01T09:00:00Z',
    version: 1,
    materialsVersion: 0,
    videoCount: 0,
    fileCount: 0,
    materials: [],
    ...values,
  };
  lessons.push(lesson);
  return lesson;
}

export function removeLesson(lessonId?: string) {
  lessons = lessons.filter(lesson => lesson.id !== lessonId);
}

export function registerHandlers() {
  lessons = [];
  apiServer.handle('get', '/courses/{id}/lessons', ({ path }) =>
    createPage(
      listLessons(path.id).map(
        ({ body: _body, materials: _materials, ...row }) => row,
      ),
    ),
  );
  apiServer.handle('post', '/courses/{id}/lessons', ({ path, body }) =>
    addLesson(path.id!, body),
  );
  apiServer.handle('put', '/courses/{id}/lesson-order', ({ body }) => {
    body.lessonIds.forEach((id, position) =>
      Object.assign(findLesson(id), { position }),
    );
  });
  apiServer.handle('get', '/lessons/{id}', ({ path }) => findLesson(path.id));
  apiServer.handle('put', '/lessons/{id}', ({ path, body }) =>
    Object.assign(findLesson(path.id), body, { version: body.version + 1 }),
  );
  apiServer.handle('delete', '/lessons/{id}', ({ path }) =>
    removeLesson(path.id),
  );
}
