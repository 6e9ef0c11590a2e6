import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { deriveBrandColors } from '../src/theme/brand';
import { lightPalette } from '../src/theme/palettes';
import {
  createCourse,
  createTeacher,
  generateEmail,
  type Account,
} from './support/accounts';
import {
  expect,
  findText,
  launchApp,
  openCourse,
  openTab,
  pressButton,
  setAirplaneMode,
  test,
} from './support/app';
import { runFlaskCommand } from './support/environment';
import { assignInstitution } from './support/institutions';
import { signInByEmail } from './support/signIn';

const TEAL = { name: 'Yulduz akademik litseyi', color: '#0F8B7E' };
const BLUE = { name: 'Лицей точных наук «Зиё»', color: '#1F4BA5' };

function getWashColor(brandColor: string | null): string {
  return deriveBrandColors(brandColor, lightPalette, false).brandWash;
}

function findWash(page: Page, brandColor: string | null): Locator {
  return page.locator('svg:visible').filter({
    has: page.locator(`stop[stop-color="${getWashColor(brandColor)}"]`),
  });
}

function findSelector(page: Page, name: string): Locator {
  return page.getByRole('button', { name: `${name}. Muassasani oʻzgartirish` });
}

async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
  await pressButton(page, 'Tanlash');
}

async function launchWithInstitution(
  page: Page,
  name: string,
): Promise<Account> {
  const teacher = await createTeacher();
  await assignInstitution(teacher, name);
  await launchApp(page, teacher);
  await expect(findSelector(page, name)).toBeVisible();
  return teacher;
}

function addInstitution(): string {
  const name = `Sinov maktabi ${randomUUID().slice(0, 8)}`;
  runFlaskCommand('institutions', 'add', name);
  return name;
}

async function returnToForeground(page: Page): Promise<void> {
  for (const value of ['hidden', 'visible']) {
    await page.evaluate(state => {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }
}

test('choosing an institution found in another script brands Courses', async ({
  page,
}) => {
  await launchApp(page, await createTeacher());
  await pressButton(page, 'Muassasani tanlang');

  await page.getByLabel('Nomi yoki shahri').fill('академик юлдуз');
  await expect(page.getByRole('radio', { name: BLUE.name })).toBeHidden();
  await chooseOption(page, TEAL.name);

  await expect(findSelector(page, TEAL.name).locator('img')).toHaveJSProperty(
    'naturalWidth',
    384,
  );
  await expect(findWash(page, TEAL.color)).toBeVisible();
});

test('a tapped row is previewed, and Back discards the preview', async ({
  page,
}) => {
  await launchWithInstitution(page, TEAL.name);
  await findSelector(page, TEAL.name).click();

  await page.getByRole('radio', { name: BLUE.name }).click();
  await expect(findWash(page, BLUE.color)).toBeVisible();
  await pressButton(page, 'Orqaga');

  await expect(findSelector(page, TEAL.name)).toBeVisible();
  await expect(findWash(page, TEAL.color)).toBeVisible();
});

test('changing the institution in Profile rebrands Course detail', async ({
  page,
}) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  await assignInstitution(teacher, TEAL.name);
  await launchApp(page, teacher);
  await openTab(page, 'Profil');

  await pressButton(page, /Taʼlim muassasasi/);
  await chooseOption(page, BLUE.name);
  await openTab(page, 'Kurslar');
  await openCourse(page, course.title);

  await expect(page.getByRole('tab', { name: 'Reja' })).toBeVisible();
  await expect(findText(page, BLUE.name)).toBeVisible();
  await expect(findWash(page, BLUE.color)).toBeVisible();
});

test('choosing in Profile setup keeps the typed name', async ({ page }) => {
  await launchApp(page);
  await signInByEmail(page, generateEmail());
  await page.getByLabel('Ism va familiya').fill('Aziza Nurmatova');

  await pressButton(page, /Taʼlim muassasasi/);
  await chooseOption(page, TEAL.name);

  await expect(page.getByRole('button', { name: TEAL.name })).toBeVisible();
  await expect(page.getByLabel('Ism va familiya')).toHaveValue(
    'Aziza Nurmatova',
  );
});

test('"Independent teacher" clears the branding', async ({ page }) => {
  await launchWithInstitution(page, TEAL.name);
  await findSelector(page, TEAL.name).click();

  await chooseOption(page, 'Mustaqil oʻqituvchiman');

  await expect(
    page.getByRole('button', { name: 'Muassasani tanlang' }),
  ).toBeVisible();
  await expect(findWash(page, null)).toBeVisible();
});

test("an admin's update arrives on the next foreground", async ({ page }) => {
  const name = addInstitution();
  await launchWithInstitution(page, name);
  const options = [
    '--name',
    `${name} filiali`,
    '--logo',
    'dev/seed/logos/ziyo.svg',
  ];
  runFlaskCommand('institutions', 'update', name, ...options);

  await returnToForeground(page);

  await expect(
    findSelector(page, `${name} filiali`).locator('img'),
  ).toBeAttached();
  await expect(findWash(page, BLUE.color)).toBeVisible();
});

test('an archived institution leaves the picker and keeps its teacher', async ({
  page,
}) => {
  const name = addInstitution();
  await launchWithInstitution(page, name);
  runFlaskCommand('institutions', 'archive', name);
  await page.reload();

  await findSelector(page, name).click();
  await page.getByLabel('Nomi yoki shahri').fill(name);

  await expect(findText(page, 'Hech narsa topilmadi')).toBeVisible();
  await expect(page.getByTestId('brand-preview')).toContainText(name);
});

test('an offline start never draws the default branding', async ({ page }) => {
  await launchWithInstitution(page, TEAL.name);
  await setAirplaneMode(page, true);
  const drawnColors = new Set<string>();
  await page.exposeFunction('recordColor', (color: string) =>
    drawnColors.add(color),
  );
  await page.addInitScript(`
    new MutationObserver(() =>
      document.querySelectorAll('stop').forEach(stop => recordColor(stop.getAttribute('stop-color'))),
    ).observe(document, { subtree: true, childList: true, attributes: true });
  `);

  await page.reload();

  await expect(findText(page, 'Siz oflaynsiz')).toBeVisible();
  await expect(findSelector(page, TEAL.name)).toBeVisible();
  await expect.poll(() => [...drawnColors]).toContain(getWashColor(TEAL.color));
  expect([...drawnColors]).not.toContain(getWashColor(null));
});

test('a name without a match is sent to support', async ({ page }) => {
  await launchApp(page, await createTeacher());
  await pressButton(page, 'Muassasani tanlang');
  await page.getByLabel('Nomi yoki shahri').fill('Nurafshon gimnaziyasi');
  await expect(findText(page, 'Hech narsa topilmadi')).toBeVisible();

  await pressButton(page, 'Nomini yuborish');
  await expect(page.getByLabel('Xabar', { exact: true })).toHaveValue(
    /Nurafshon gimnaziyasi/,
  );
  await pressButton(page, 'Yuborish');

  await expect(findText(page, 'Murojaatingiz qabul qilindi')).toBeVisible();
});
