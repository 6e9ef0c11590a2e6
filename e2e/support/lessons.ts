import type { Locator, Page } from '@playwright/test';
import type { Schemas } from '../../src/services/api/types';
import type { Account } from './accounts';

export function createLesson(
  teacher: Account,
  course: { id: string },
  content: Schemas['LessonCreateRequest'],
): Promise<Schemas['LessonResponse']> {
  return teacher.request('POST', `/courses/${course.id}/lessons`, content);
}

/** Matches the plan's rows, whose names start with their number. */
export function findPlanRows(page: Page, title = ''): Locator {
  return page.getByRole('button', { name: new RegExp(`^\\d+ ${title}`) });
}

/** Presses the mouse on `handle` and moves it by `distance` pixels, without releasing it. */
export async function startDrag(
  page: Page,
  handle: Locator,
  distance: number,
): Promise<void> {
  await handle.hover({ force: true });
  const box = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(
    box.x + box.width / 2,
    box.y + box.height / 2 + distance,
    { steps: 25 },
  );
}
