import type { Locator, Page } from '@playwright/test';
import {
  expect,
  findText,
  launchApp,
  openCourse,
  openTab,
  pressButton,
  test,
} from './support/app';
import {
  COURSE_TITLE,
  generateTeacher,
  LARGE_DATA,
  STUDENT_NAME,
  TEST_TITLE,
  type GeneratedTeacher,
} from './support/mainScreens';

// The viewport holds about 12 rows, and a list keeps up to two viewports on each side.
const MAX_MOUNTED_ROW_COUNT = 70;
// A list that never unmounted a row would exceed the limit with this many.
const SCROLLED_ROW_COUNT = 100;

let teacher: GeneratedTeacher;

/** Scrolls until `SCROLLED_ROW_COUNT` distinct rows were mounted, checking the count at each step. */
async function expectVirtualizedRows(page: Page, rows: Locator) {
  await expect(rows.first()).toBeVisible();
  await page.mouse.move(195, 600);
  const seenTexts = new Set<string>();
  let maxRowCount = 0;
  await expect(async () => {
    const texts = await rows.allTextContents();
    texts.forEach(text => seenTexts.add(text));
    maxRowCount = Math.max(maxRowCount, texts.length);
    await page.mouse.wheel(0, 900);
    expect(seenTexts.size).toBeGreaterThan(SCROLLED_ROW_COUNT);
  }).toPass({ intervals: [200], timeout: 45_000 });
  expect(maxRowCount).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
}

// The tests only read, so they run in one worker and share its data set.
test.describe.configure({ mode: 'default' });

test.beforeAll(() => {
  teacher = generateTeacher(LARGE_DATA);
});

test.beforeEach(({ page }) => launchApp(page, teacher));

test('a plan of 500 lessons mounts only the rows near the viewport', async ({
  page,
}) => {
  await openCourse(page, COURSE_TITLE);

  await expectVirtualizedRows(page, findText(page, /^\d+-dars$/));
});

for (const [screenName, tabName] of [
  ['Students', 'Oʻquvchilar'],
  ['Rating', 'Reyting'],
]) {
  test(`${screenName} with 3,000 students mounts only the rows near the viewport`, async ({
    page,
  }) => {
    await openCourse(page, COURSE_TITLE, tabName);

    await expectVirtualizedRows(page, findText(page, STUDENT_NAME));
  });
}

test('results with 3,000 submissions mount only the rows near the viewport', async ({
  page,
}) => {
  await openCourse(page, COURSE_TITLE, 'Testlar');
  await page.getByRole('button', { name: TEST_TITLE }).first().click();

  await expectVirtualizedRows(page, findText(page, STUDENT_NAME));
});

test('Chats with 3,000 conversations mounts only the rows near the viewport', async ({
  page,
}) => {
  await openTab(page, 'Chatlar');

  await expectVirtualizedRows(page, findText(page, STUDENT_NAME));
});

test('New chat with 3,000 students mounts only the rows near the viewport', async ({
  page,
}) => {
  await openTab(page, 'Chatlar');
  await pressButton(page, 'Yangi chat');

  await expectVirtualizedRows(page, findText(page, STUDENT_NAME));
});

test('a long list beneath another screen stays virtualized', async ({
  page,
}) => {
  await openCourse(page, COURSE_TITLE, 'Reyting');
  await page.getByRole('button', { name: STUDENT_NAME }).first().click();
  await expect(findText(page, TEST_TITLE).first()).toBeVisible();

  expect(await page.getByText(STUDENT_NAME).count()).toBeLessThan(
    MAX_MOUNTED_ROW_COUNT,
  );
});
