/** A generated data set, and the navigation sequence through its main screens. */
import type { Locator, Page } from '@playwright/test';
import type { Account } from './accounts';
import { findText, pressButton } from './app';
import { runPythonModule } from './environment';

export const COURSE_TITLE = 'Geometriya';
export const STUDENT_NAME = 'Madina Yusupova';
export const TEST_TITLE = 'Kvadrat tenglamalar';

export const SMALL_DATA = { studentCount: 30, lessonCount: 40 };
export const LARGE_DATA = { studentCount: 3000, lessonCount: 500 };

export type GeneratedTeacher = Pick<Account, 'id' | 'token'>;

export function generateTeacher({
  studentCount,
  lessonCount,
}: typeof SMALL_DATA): GeneratedTeacher {
  return JSON.parse(
    runPythonModule(
      'benchmarks.app_data',
      String(studentCount),
      String(lessonCount),
    ),
  );
}

export interface MainScreen {
  name: string;
  /** The role and name of the control that opens the screen from the previous one. */
  control: ['button' | 'tab', string];
  /** Shown only once the screen has its data. */
  text: string;
  /** The number of Back presses that lead to the next screen's control. */
  backCount?: number;
  /** The data is not persisted, so a restart discards it. */
  isMemoryOnly?: boolean;
}

/** The sequence starts and ends on Courses. */
export const MAIN_SCREENS: MainScreen[] = [
  { name: 'Plan', control: ['button', COURSE_TITLE], text: '1-dars' },
  {
    name: 'Lesson',
    control: ['button', '1-dars'],
    text: 'Kvadrat tenglamaning ildizlari',
    backCount: 1,
    isMemoryOnly: true,
  },
  { name: 'Students', control: ['tab', 'Oʻquvchilar'], text: STUDENT_NAME },
  { name: 'Materials', control: ['tab', 'Materiallar'], text: 'Video dars' },
  { name: 'Rating', control: ['tab', 'Reyting'], text: STUDENT_NAME },
  { name: 'Tests', control: ['tab', 'Testlar'], text: TEST_TITLE },
  {
    name: 'Test results',
    control: ['button', TEST_TITLE],
    text: STUDENT_NAME,
    backCount: 2,
  },
  {
    name: 'Notifications',
    control: ['button', 'Bildirishnomalar'],
    text: TEST_TITLE,
    backCount: 1,
  },
  { name: 'Chats', control: ['tab', 'Chatlar'], text: STUDENT_NAME },
  {
    name: 'Conversation',
    control: ['button', STUDENT_NAME],
    text: 'Uy vazifasi tayyor',
    backCount: 1,
  },
  {
    name: 'New chat',
    control: ['button', 'Yangi chat'],
    text: STUDENT_NAME,
    backCount: 1,
  },
  { name: 'Profile', control: ['tab', 'Profil'], text: '@example.com' },
  { name: 'Settings', control: ['tab', 'Sozlamalar'], text: 'Yordam' },
  { name: 'Courses', control: ['tab', 'Kurslar'], text: COURSE_TITLE },
];

/** Unlike `findText`, excludes the unselected tabs, which are laid out beneath the selected one. */
export function findFocusedText(page: Page, text: string | RegExp): Locator {
  return findText(page, text).and(
    page.locator(':not([style*="z-index: -1"] *)'),
  );
}

export function findControl(
  page: Page,
  { control: [role, name] }: MainScreen,
): Locator {
  return page.getByRole(role, { name }).first();
}

export async function leaveScreen(
  page: Page,
  { backCount = 0 }: MainScreen,
): Promise<void> {
  for (let index = 0; index < backCount; index++) {
    await pressButton(page, 'Orqaga');
  }
}
