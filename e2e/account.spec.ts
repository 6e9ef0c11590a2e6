import { randomInt } from 'node:crypto';
import {
  createCourse,
  createStudent,
  createTeacher,
  generateEmail,
} from './support/accounts';
import {
  expect,
  findText,
  launchApp,
  openCourse,
  openTab,
  pressButton,
  test,
} from './support/app';
import { instance, runFlaskCommand } from './support/environment';
import { enterSentCode, signInByEmail } from './support/signIn';

const PHOTO_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

async function pickPhoto(page, buttonName) {
  await pressButton(page, buttonName);
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Galereyadan tanlash');
  await (await chooser).setFiles(PHOTO_PATH);
}

test('acceptance check 1: Create course stays disabled until name and specialty are saved', async ({
  page,
}) => {
  await launchApp(page);
  await signInByEmail(page, generateEmail());
  await pressButton(page, 'Keyinroq');
  const createButton = page.getByRole('button', {
    name: 'Kurs yaratish',
    exact: true,
  });
  await expect(createButton).toBeDisabled();

  await pressButton(page, /Profilni toʻldiring/);
  await page.getByLabel('Ism va familiya').fill('Aziza Rahimova');
  await page.getByLabel('Mutaxassislik').fill('Kimyo');
  await pressButton(page, 'Saqlash');

  await expect(createButton).toBeEnabled();
});

test('acceptance check 10: Profile shows an error with Retry when the server is unreachable', async ({
  page,
}) => {
  await page.route(`${instance.apiUrl}/**`, route => route.abort());
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await launchApp(page, await createTeacher());

  await openTab(page, 'Profil');

  await expect(findText(page, 'Profilni yuklab boʻlmadi')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Qayta urinish' }),
  ).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
});

test('Profile shows an error when its request takes 10 seconds', async ({
  page,
}) => {
  await page.route(`${instance.apiUrl}/me`, () => {});
  await launchApp(page, await createTeacher());

  await openTab(page, 'Profil');

  await expect(
    findText(page, /Server oʻz vaqtida javob bermadi/),
  ).toBeVisible();
});

test('acceptance check 12: switching to Russian translates the Rating headers and the identity card', async ({
  page,
}) => {
  const teacher = await createTeacher();
  const course = await createCourse(teacher);
  await createStudent(course);
  await launchApp(page, teacher);

  await openTab(page, 'Sozlamalar');
  await page.getByRole('radio', { name: 'Русский' }).click();

  await openTab(page, 'Профиль');
  await expect(findText(page, 'Подтверждение личности')).toBeVisible();
  await openTab(page, 'Курсы');
  await openCourse(page, course.title, 'Рейтинг');
  for (const header of [/^Место/, /^Ученик$/, /^Баллы/, /^Ср\. оценка/]) {
    await expect(findText(page, header).first()).toBeVisible();
  }
  expect((await teacher.request('GET', '/me')).locale).toBe('ru');
});

test('a new teacher signs in by phone and reaches Profile setup', async ({
  page,
}) => {
  const phone = `90 ${randomInt(2_000_000, 9_999_999)}`;
  await launchApp(page);

  await page.getByLabel('Telefon raqami').fill(phone);
  await pressButton(page, 'Kod olish');
  await enterSentCode(page, phone);

  await expect(findText(page, 'Keling, tanishamiz')).toBeVisible();
});

test("signing out revokes the token and clears the account's data", async ({
  page,
}) => {
  const teacher = await createTeacher();
  await createCourse(teacher);
  await launchApp(page, teacher);
  await expect(findText(page, 'Algebra, 9-A')).toBeVisible();

  await openTab(page, 'Sozlamalar');
  await pressButton(page, 'Chiqish');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Chiqish' })
    .click();

  await expect(findText(page, 'Kod olish')).toBeVisible();
  await expect(teacher.request('GET', '/me')).rejects.toThrow('401');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Algebra|Dilnoza|secure:token/);
});

test('deleting the account needs the typed word, and ends the session', async ({
  page,
}) => {
  const teacher = await createTeacher();
  await launchApp(page, teacher);
  await openTab(page, 'Sozlamalar');
  await pressButton(page, 'Hisobni oʻchirish');
  const confirmButton = page
    .getByRole('dialog')
    .getByRole('button', { name: 'Hisobni oʻchirish' });
  await expect(confirmButton).toBeDisabled();

  await page.getByRole('textbox').fill("O'chirish ");
  await confirmButton.click();

  await expect(findText(page, 'Hisob oʻchirildi')).toBeVisible();
  await expect(teacher.request('GET', '/me')).rejects.toThrow('401');
});

test("the identity card shows the operator's rejection and offers a new upload", async ({
  page,
}) => {
  const teacher = await createTeacher();
  await launchApp(page, teacher);
  await openTab(page, 'Profil');
  await pickPhoto(page, 'Hujjat suratini yuborish');
  await expect(findText(page, 'Kutilmoqda')).toBeVisible();

  runFlaskCommand(
    'verification',
    'reject',
    teacher.id,
    '--reason',
    'Surat xira',
  );

  await expect(findText(page, /^Sababi: Surat xira/).first()).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Yangi surat yuborish' }),
  ).toBeVisible();
});

test('a picked photo becomes the avatar', async ({ page }) => {
  const teacher = await createTeacher();
  await launchApp(page, teacher);
  await openTab(page, 'Profil');
  await pressButton(page, 'Profilni tahrirlash');

  await pickPhoto(page, 'Surat qoʻshish');

  await expect(findText(page, 'Suratni oʻzgartirish')).toBeVisible();
  expect(
    (await fetch((await teacher.request('GET', '/me')).avatarUrl)).status,
  ).toBe(200);
});

test('a support ticket is confirmed on screen', async ({ page }) => {
  await launchApp(page, await createTeacher());
  await openTab(page, 'Sozlamalar');
  await pressButton(page, 'Yordam');
  await pressButton(page, 'Yordam xizmatiga yozish');

  await page.getByLabel('Mavzu').fill('Taklif');
  await page
    .getByLabel('Xabar', { exact: true })
    .fill('Davomat jurnali kerak.');
  await pressButton(page, 'Yuborish');

  await expect(findText(page, 'Murojaatingiz qabul qilindi')).toBeVisible();
});
