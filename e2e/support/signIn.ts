import type { Page } from '@playwright/test';
import { sendRequest } from './accounts';
import { expect, pressButton } from './app';

export async function waitForSentCode(contact: string): Promise<string> {
  let code = '';
  await expect(async () => {
    ({ code } = await sendRequest<{ code: string }>(
      'GET',
      `/dev/codes?contact=${encodeURIComponent(contact)}`,
    ));
  }).toPass();
  return code;
}

export async function enterSentCode(
  page: Page,
  contact: string,
  label = 'Tasdiqlash kodi',
): Promise<void> {
  await page.getByLabel(label).fill(await waitForSentCode(contact));
}

/** Signs in from the Welcome screen with the code that the SMTP sink received. */
export async function signInByEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('radio', { name: 'E-pochta' }).click();
  await page.getByLabel('E-pochta manzili').fill(email);
  await pressButton(page, 'Kod olish');
  await enterSentCode(page, email);
}
