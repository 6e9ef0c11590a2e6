import type { Page } from '@playwright/test';
import { sendRequest } from './support/accounts';
import {
  expect,
  findText,
  launchApp,
  openTab,
  pressButton,
  setAirplaneMode,
  test,
} from './support/app';
import {
  createChat,
  launchChat,
  listMessages,
  openChat,
  sendStudentTexts,
  type Chat,
} from './support/chat';

const findStatus = (page: Page, name: string) =>
  page.getByRole('img', { name, exact: true });
const findBubble = (page: Page, text: string) =>
  page.getByTestId('message').getByText(text, { exact: true });
const listTexts = async (chat: Chat) =>
  (await listMessages(chat)).map(message => message.text);

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Xabar' }).fill(text);
  await pressButton(page, 'Yuborish');
}

async function holdRecordButton(page: Page) {
  await page.getByRole('button', { name: 'Ovozli xabar yozish' }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
}

async function launchLongChat(page: Page) {
  const chat = await createChat();
  await sendRequest('POST', `/dev/conversations/${chat.id}/history`, {
    count: 10_000,
  });
  await launchApp(page, chat.teacher);
  await openChat(page);
  await page.mouse.move(195, 400);
  return chat;
}

async function scrollToEarlierMessages(page: Page, sequence: number) {
  await expect(async () => {
    await page.mouse.wheel(0, -2500);
    const texts = await page.getByTestId('message').allTextContents();
    const sequences = texts.map(text =>
      Number(/Xabar (\d+)\d\d:/.exec(text)?.[1]),
    );
    expect(Math.min(...sequences)).toBeLessThan(sequence);
  }).toPass({ intervals: [100], timeout: 40_000 });
}

test('acceptance check 8: a text sent in airplane mode is marked sending, then sent after reconnecting', async ({
  page,
}) => {
  const chat = await launchChat(page);
  await setAirplaneMode(page, true);

  await sendText(page, 'Ertaga test');
  await expect(findStatus(page, 'Yuborilmoqda')).toBeVisible();
  expect(await listTexts(chat)).toEqual(['Salom']);

  await setAirplaneMode(page, false);
  await expect(findStatus(page, 'Yuborildi')).toBeVisible();
  expect(await listTexts(chat)).toEqual(['Salom', 'Ertaga test']);
});

test('the outbox survives a restart and drains in order', async ({ page }) => {
  const chat = await launchChat(page);
  await setAirplaneMode(page, true);
  for (const text of ['Bir', 'Ikki', 'Uch']) {
    await sendText(page, text);
  }
  await page.reload();
  await openChat(page);
  await expect(findStatus(page, 'Yuborilmoqda')).toHaveCount(3);

  await setAirplaneMode(page, false);

  await expect
    .poll(() => listTexts(chat))
    .toEqual(['Salom', 'Bir', 'Ikki', 'Uch']);
});

test('200 messages sent across repeated disconnects arrive once each, in order', async ({
  page,
}) => {
  test.slow();
  const chat = await createChat();
  const texts = Array.from({ length: 200 }, (_, index) => `Xabar ${index}`);
  const items = texts.map(text => ({
    request: {
      id: crypto.randomUUID(),
      conversationId: chat.id,
      kind: 'text',
      text,
    },
    file: null,
    createdAt: new Date().toISOString(),
    errorCode: null,
  }));
  await page.addInitScript(
    outbox => localStorage.setItem('v1:account:outbox', outbox),
    JSON.stringify({ state: { items, readSequences: {} }, version: 0 }),
  );
  // Each connection ends after the server committed its 25th message, before the app hears of it.
  let disconnectCount = 0;
  await page.routeWebSocket(/socket\.io/, socket => {
    const server = socket.connectToServer();
    let confirmationCount = 0;
    server.onMessage(frame => {
      if (frame.includes('message:state') && ++confirmationCount === 25) {
        disconnectCount++;
        void socket.close();
      } else if (confirmationCount < 25) {
        socket.send(frame);
      }
    });
  });

  await launchApp(page, chat.teacher);

  await expect.poll(() => listTexts(chat), { timeout: 200_000 }).toEqual(texts);
  expect(disconnectCount).toBeGreaterThanOrEqual(7);
});

test('messages that arrived while offline appear after reconnecting', async ({
  page,
}) => {
  const chat = await launchChat(page);
  await setAirplaneMode(page, true);
  await sendStudentTexts(chat, 'Savol bor');

  await setAirplaneMode(page, false);

  await expect(findBubble(page, 'Savol bor')).toBeInViewport();
});

test('reading a conversation clears the badge of the tab', async ({ page }) => {
  const chat = await createChat();
  await launchApp(page, chat.teacher);
  await sendStudentTexts(chat, 'Salom', 'Savol bor');
  await expect(
    page.getByRole('tab', { name: 'Chatlar, oʻqilmagan: 2' }),
  ).toBeVisible();

  await openChat(page);
  await pressButton(page, 'Orqaga');

  await expect(
    page.getByRole('tab', { name: 'Chatlar', exact: true }),
  ).toBeVisible();
});

test('a conversation opens at its first unread message', async ({ page }) => {
  const chat = await createChat();
  await sendStudentTexts(
    chat,
    ...Array.from({ length: 30 }, (_, index) => `Savol ${index}`),
  );
  await launchApp(page, chat.teacher);

  await openChat(page);

  await expect(findBubble(page, 'Savol 0')).toBeInViewport();
});

test('the latest message stays in view when the viewport shrinks, as under a keyboard', async ({
  page,
}) => {
  await launchLongChat(page);
  await expect(findBubble(page, 'Xabar 10000')).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect(findBubble(page, 'Xabar 10000')).toBeInViewport();
});

test('a message that arrives at the bottom scrolls into view', async ({
  page,
}) => {
  const chat = await launchLongChat(page);

  await sendStudentTexts(chat, 'Bir', 'Ikki', 'Uch');

  await expect(findBubble(page, 'Uch')).toBeInViewport();
});

test('sending a message returns from the history to the bottom', async ({
  page,
}) => {
  await launchLongChat(page);
  await scrollToEarlierMessages(page, 9950);

  await sendText(page, 'Ertaga test');

  await expect(findBubble(page, 'Ertaga test')).toBeInViewport();
});

test('the teacher starts a conversation from Chats', async ({ page }) => {
  const chat = await createChat();
  await launchApp(page, chat.teacher);
  await openTab(page, 'Chatlar');
  await pressButton(page, 'Yangi chat');
  await pressButton(page, /Madina Yusupova/);

  await sendText(page, 'Xush kelibsiz');

  await expect.poll(() => listTexts(chat)).toEqual(['Xush kelibsiz']);
});

test('removing the student makes the open conversation read-only', async ({
  page,
}) => {
  const { teacher, student, course } = await launchChat(page);

  await teacher.request(
    'DELETE',
    `/courses/${course.id}/students/${student.id}`,
  );

  await expect(findText(page, /faqat oʻqish mumkin/)).toBeVisible();
});

test('a held voice note is sent and plays from the server', async ({
  page,
}) => {
  await launchChat(page);
  await holdRecordButton(page);
  await page.mouse.up();
  await expect(findStatus(page, 'Yuborildi')).toBeVisible();

  await pressButton(page, 'Tinglash');

  await page.locator('[role=slider]:not([aria-valuenow="0"])').waitFor();
});

test('sliding left cancels a voice note', async ({ page }) => {
  const chat = await launchChat(page);
  await holdRecordButton(page);

  await page.mouse.move(100, 780, { steps: 10 });
  await page.mouse.up();

  await sendText(page, 'Bekor');
  await expect.poll(() => listTexts(chat)).toEqual(['Salom', 'Bekor']);
});

test('a file attached offline reaches the student after a restart', async ({
  page,
}) => {
  const chat = await launchChat(page);
  await setAirplaneMode(page, true);
  await pressButton(page, 'Biriktirish');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Fayl');
  await (
    await chooser
  ).setFiles({
    name: 'vazifa.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('7-misol'),
  });
  await pressButton(page, 'Yuborish');
  await expect(findStatus(page, 'Yuborilmoqda')).toBeVisible();
  await page.reload();

  await setAirplaneMode(page, false);

  await expect.poll(() => listMessages(chat)).toHaveLength(2);
  const [, message] = await listMessages(chat);
  expect(await (await fetch(String(message?.mediaUrl))).text()).toBe('7-misol');
});

test('10,000 messages load by page and mount few rows', async ({ page }) => {
  let pageCount = 0;
  page.on('request', request => {
    pageCount += Number(
      request.method() === 'GET' && request.url().includes('beforeSequence'),
    );
  });
  await launchLongChat(page);
  await expect(findBubble(page, 'Xabar 10000')).toBeInViewport();

  await scrollToEarlierMessages(page, 9700);

  expect(await page.getByTestId('message').count()).toBeLessThan(60);
  expect(pageCount).toBeLessThan(10);
});

test('a message that arrives during scrolling stays unread until the teacher returns to it', async ({
  page,
}) => {
  const chat = await launchLongChat(page);
  await scrollToEarlierMessages(page, 9950);
  await sendStudentTexts(chat, 'Savol bor');

  await pressButton(page, 'Oxirgi xabarga oʻtish, oʻqilmagan: 1');

  await expect(findBubble(page, 'Savol bor')).toBeInViewport();
});

test('the student simulator sends a text and a voice note', async ({
  page,
}) => {
  const chat = await createChat();
  await page.setViewportSize({ width: 1366, height: 900 });
  await page.goto('/');
  await page.getByLabel('Student e-mail').fill(chat.student.email);
  await pressButton(page, 'Switch');
  await findText(page, 'Algebra, 9-A').waitFor();
  await page
    .getByRole('list', { name: 'Messages' })
    .filter({ hasNotText: /./ })
    .waitFor({ state: 'attached' });

  await page.getByRole('textbox', { name: 'Message' }).fill('Salom');
  await pressButton(page, 'Send');
  await pressButton(page, 'Record voice note');
  await pressButton(page, /Send voice note \([2-9] s\)/);

  await expect
    .poll(() => listMessages(chat))
    .toMatchObject([{ text: 'Salom' }, { kind: 'voice' }]);
});
