/** Accounts and data, created over HTTP. Each test makes its own, so tests run in parallel. */
import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/services/api/types';
import { instance } from './environment';

export const SEEDED_TEACHER_EMAILS = {
  uz: 'dilnoza@example.com',
  ru: 'timur@example.com',
};
export const SEEDED_COURSE_TITLES = { uz: 'Algebra, 9-A', ru: 'Физика, 10-Б' };

export interface Account {
  id: string;
  email: string;
  token: string;
  /** Resolves to the response's JSON, and rejects unless the status is 2xx. */
  request<Result = Record<string, string>>(
    method: string,
    route: string,
    body?: unknown,
  ): Promise<Result>;
}

export async function sendRequest<Result>(
  method: string,
  route: string,
  body?: unknown,
  token?: string,
): Promise<Result> {
  const isForm = body instanceof FormData;
  const response = await fetch(instance.apiUrl + route, {
    method,
    headers: {
      ...(!isForm && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

export function generateEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Opens a session for `email`. A new account has an empty profile. */
export async function openAccount(
  role: 'teacher' | 'student',
  email = generateEmail(),
): Promise<Account> {
  const { token, accountId } = await sendRequest<{
    token: string;
    accountId: string;
  }>('POST', '/dev/sessions', { email, role });
  return {
    id: accountId,
    email,
    token,
    request: (method, route, body) => sendRequest(method, route, body, token),
  };
}

export async function createTeacher(
  profile: Schemas['ProfileRequest'] = {},
): Promise<Account> {
  const teacher = await openAccount('teacher');
  await teacher.request('PUT', '/me', {
    fullName: 'Dilnoza Karimova',
    specialty: 'Matematika',
    ...profile,
  });
  return teacher;
}

export function createCourse(
  teacher: Account,
  title = 'Algebra, 9-A',
): Promise<Schemas['CourseResponse']> {
  return teacher.request('POST', '/courses', { title, audience: 'class' });
}

export async function createStudent(
  course: { inviteCode: string },
  fullName = 'Madina Yusupova',
): Promise<Account> {
  const student = await openAccount('student');
  await student.request('PUT', '/student/me', { fullName });
  await student.request('POST', '/student/enrollments', {
    code: course.inviteCode,
  });
  return student;
}
