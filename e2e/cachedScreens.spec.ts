import type { Page } from '@playwright/test';
import {
  expect,
  findText,
  launchApp,
  stallRequests,
  test,
} from './support/app';
import {
  COURSE_TITLE,
  findControl,
  findFocusedText,
  generateTeacher,
  leaveScreen,
  MAIN_SCREENS,
  SMALL_DATA,
} from './support/mainScreens';

/** Runs in the page. It also detects a skeleton that is mounted for a single frame. */
function recordSkeletons() {
  new MutationObserver(() => {
    if (document.querySelector('[data-testid="skeleton"]')) {
      document.body.dataset.skeleton = 'mounted';
    }
  }).observe(document, { childList: true, subtree: true });
}

async function expectNoSkeleton(page: Page) {
  expect(await page.locator('body').getAttribute('data-skeleton')).toBeNull();
}

async function visitScreens(
  page: Page,
  screens = MAIN_SCREENS,
  checkScreen?: typeof expectNoSkeleton,
) {
  for (const screen of screens) {
    await test.step(screen.name, async () => {
      await findControl(page, screen).click();
      await expect(findFocusedText(page, screen.text).first()).toBeVisible();
      await checkScreen?.(page);
      await leaveScreen(page, screen);
    });
  }
}

async function restartWithStalledRequests(page: Page) {
  await stallRequests(page);
  await page.addInitScript(recordSkeletons);
  await page.reload();
}

test.slow();

test.beforeEach(async ({ page }) => {
  await launchApp(page, generateTeacher(SMALL_DATA));
  await expect(findText(page, COURSE_TITLE)).toBeVisible();
});

test('a launch shows the courses before any request is answered', async ({
  page,
}) => {
  await restartWithStalledRequests(page);

  await expect(findText(page, COURSE_TITLE)).toBeVisible();
  await expectNoSkeleton(page);
});

test('a screen that was never visited shows a skeleton while requests are stalled', async ({
  page,
}) => {
  await restartWithStalledRequests(page);

  await page.getByRole('button', { name: 'Bildirishnomalar' }).click();

  await expect(page.locator('body')).toHaveAttribute('data-skeleton');
});

test('a visited screen shows its data without a skeleton while requests are stalled', async ({
  page,
}) => {
  await visitScreens(page);

  await stallRequests(page);
  await page.evaluate(recordSkeletons);

  await visitScreens(page, MAIN_SCREENS, expectNoSkeleton);
});

test('a visited screen shows its data without a skeleton after a restart', async ({
  page,
}) => {
  await visitScreens(page);

  await restartWithStalledRequests(page);

  await visitScreens(
    page,
    MAIN_SCREENS.filter(screen => !screen.isMemoryOnly),
    expectNoSkeleton,
  );
});
