/** A conversation between new accounts, and actions on it as the student and in the app. */
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { io } from 'socket.io-client';
import type { Schemas } from '../../src/services/api/types';
import {
  createCourse,
  createStudent,
  createTeacher,
  type Account,
} from './accounts';
import { expect, launchApp, openTab, pressButton } from './app';
import { instance } from './environment';

export interface Chat {
  id: string;
  teacher: Account;
  student: Account;
  course: Schemas['CourseResponse'];
}

export async function createChat(studentName?: string): Promise<Chat> {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  const student = await createStudent(course, studentName);
  const { id } = await student.request<Schemas['ConversationResponse']>(
    'POST',
    '/conversations',
    {
      teacherId: teacher.id,
    },
  );
  return { id, teacher, student, course };
}

export async function sendStudentTexts(
  chat: Chat,
  ...texts: string[]
): Promise<void> {
  const socket = io(instance.apiUrl, {
    auth: { token: chat.student.token },
    transports: ['websocket'],
    forceNew: true,
  });
  try {
    for (const text of texts) {
      const request = {
        id: randomUUID(),
        conversationId: chat.id,
        kind: 'text',
        text,
      };
      expect(await socket.emitWithAck('message:send', request)).toHaveProperty(
        'data',
      );
    }
  } finally {
    socket.disconnect();
  }
}

/** Resolves to the committed messages, oldest first. */
export async function listMessages(
  chat: Chat,
): Promise<Schemas['MessageResponse'][]> {
  const route = `/conversations/${chat.id}/messages?afterSequence=0&limit=500`;
  return (await chat.student.request<Schemas['MessagePage']>('GET', route))
    .items;
}

export async function openChat(
  page: Page,
  studentName = 'Madina Yusupova',
  tabName = 'Chatlar',
): Promise<void> {
  await openTab(page, tabName);
  await pressButton(page, new RegExp(`^${studentName}`));
  await expect(page.getByTestId('message').first()).toBeVisible();
}

/** Opens the app on a new conversation in which the student has written `Salom`. */
export async function launchChat(page: Page): Promise<Chat> {
  const chat = await createChat();
  await sendStudentTexts(chat, 'Salom');
  await launchApp(page, chat.teacher);
  await openChat(page);
  return chat;
}
