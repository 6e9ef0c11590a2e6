import type { Schemas } from '../../../src/services/api/types';
import { apiServer, createPage } from '../server';

type Enrollment = Schemas['EnrollmentResponse'];

const JOINED_AT = '2026-09-02T09:00:00Z';

let enrollments: Enrollment[] = [];
let contacts: (Schemas['InvitedContactResponse'] & { courseId?: string })[] =
  [];

export function addEnrollment(
  courseId: string,
  fullName = 'Madina Yusupova',
  state: Enrollment['state'] = 'active',
): Enrollment {
  const studentId = crypto.randomUUID();
  const student = { id: studentId, fullName, avatarUrl: null };
  const enrollment = {
    courseId,
    studentId,
    student,
    state,
    joinedAt: JOINED_AT,
  };
  enrollments.push(enrollment);
  return enrollment;
}

export function addInvitedContact(
  courseId: string | undefined,
  contact: Schemas['InvitedContactRequest'],
) {
  contacts.push({
    ...contact,
    courseId,
    id: crypto.randomUUID(),
    invitedAt: JOINED_AT,
  });
}

function setState(studentId: string | undefined, state: Enrollment['state']) {
  enrollments = enrollments.map(item =>
    item.studentId === studentId ? { ...item, state } : item,
  );
}

export function registerHandlers() {
  enrollments = [];
  contacts = [];
  apiServer.handle('get', '/courses/{id}/students', ({ path }) =>
    createPage(enrollments.filter(({ courseId }) => courseId === path.id)),
  );
  apiServer.handle('delete', '/courses/{id}/students/{studentId}', ({ path }) =>
    setState(path.studentId, 'removed'),
  );
  apiServer.handle(
    'post',
    '/courses/{id}/students/{studentId}/restore',
    ({ path }) => setState(path.studentId, 'active'),
  );
  apiServer.handle('get', '/courses/{id}/invited-contacts', ({ path }) =>
    createPage(contacts.filter(({ courseId }) => courseId === path.id)),
  );
  apiServer.handle('post', '/courses/{id}/invited-contacts', ({ path, body }) =>
    body.contacts.forEach(contact => addInvitedContact(path.id, contact)),
  );
  apiServer.handle('delete', '/invited-contacts/{id}', ({ path }) => {
    contacts = contacts.filter(({ id }) => id !== path.id);
  });
}
