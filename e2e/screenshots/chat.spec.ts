import {
  createTeacher,
  openAccount,
  SEEDED_TEACHER_EMAILS,
} from '../support/accounts';
import {
  denyPermissions,
  expect,
  findText,
  launchApp,
  openTab,
  pressButton,
  setAirplaneMode,
} from '../support/app';
import { createChat, openChat, sendStudentTexts } from '../support/chat';
import {
  defineScreenshots,
  failRequests,
  stallRequests,
} from '../support/screenshots';

const STUDENT_NAMES = { uz: 'Madina Yusupova', ru: 'Анна Ким' };
const REPLIES = { uz: 'Savollar boʻlsa, yozing', ru: 'Будут вопросы — пишите' };
const LONG_NAME = 'Muhammadrizo Abdurahmonov Abdulazizxoʻja oʻgʻli';

defineScreenshots('chat', async ({ page, locale, t, capture }) => {
  await launchApp(
    page,
    await openAccount('teacher', SEEDED_TEACHER_EMAILS[locale]),
  );
  await openTab(page, t('common.tabs.Chats'));
  await findText(page, STUDENT_NAMES[locale]).waitFor();
  await capture('chats');

  await pressButton(page, t('chat.newChat.title'));
  await page.getByRole('button', { name: /Abdulloh|Алина/ }).waitFor();
  await capture('chat-new');
  await pressButton(page, t('common.actions.back'));

  await openChat(page, STUDENT_NAMES[locale], t('common.tabs.Chats'));
  await capture('conversation');

  // Airplane mode keeps the reply out of the seeded conversation.
  await setAirplaneMode(page, true);
  await page
    .getByRole('textbox', { name: t('chat.composer.label') })
    .fill(REPLIES[locale]);
  await pressButton(page, t('chat.composer.send'));
  await page.getByRole('img', { name: t('chat.status.sending') }).waitFor();
  await capture('conversation-offline');

  await page.getByRole('button', { name: t('chat.voice.record') }).hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);
  await capture('conversation-recording-held');
  await page.mouse.move(20, 600);
  await page.mouse.up();

  await pressButton(page, t('chat.voice.record'));
  await expect(page.getByRole('timer')).toHaveText(/0:0[2-9]/);
  await capture('conversation-recording');
  await pressButton(page, t('chat.voice.delete'));

  await pressButton(page, t('chat.attachment.attach'));
  await page.getByRole('button', { name: t('chat.attachment.camera') }).hover();
  await capture('conversation-attach');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, t('chat.attachment.document'));
  await (
    await chooser
  ).setFiles({
    name: 'Nazorat ishi, 2-variant.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.alloc(90_000),
  });
  await findText(page, 'Nazorat ishi, 2-variant.pdf').waitFor();
  await capture('conversation-file-selected');
  await pressButton(page, t('chat.composer.send'));
  await findText(page, '0%').waitFor();
  await capture('conversation-uploading');

  await denyPermissions(page, 'microphone');
  await pressButton(page, t('chat.voice.record'));
  await page
    .getByRole('button', { name: t('common.permissions.openSettings') })
    .hover();
  await capture('conversation-microphone-denied');
});

defineScreenshots('chat list states', async ({ page, t, capture }) => {
  const resumeRequests = await stallRequests(page, /^\/conversations$/);
  await launchApp(page, await createTeacher());
  await openTab(page, t('common.tabs.Chats'));
  await capture('chats-loading');

  await resumeRequests();
  const stopFailing = await failRequests(page, /^\/conversations$/);
  await page.reload();
  await openTab(page, t('common.tabs.Chats'));
  await findText(page, t('chat.list.loadFailed')).waitFor();
  await capture('chats-error');

  await stopFailing();
  await pressButton(page, t('common.actions.retry'));
  await findText(page, t('chat.list.emptyTitle')).waitFor();
  await capture('chats-empty');

  await pressButton(page, t('chat.list.start'));
  await findText(page, t('chat.newChat.emptyTitle')).waitFor();
  await capture('chat-new-empty');
});

defineScreenshots('conversation states', async ({ page, t, capture }) => {
  const chat = await createChat(LONG_NAME);
  await launchApp(page, chat.teacher);
  await openTab(page, t('common.tabs.Chats'));
  await pressButton(page, t('chat.newChat.title'));
  await pressButton(page, new RegExp(LONG_NAME));
  await findText(page, t('chat.conversation.emptyTitle')).waitFor();
  await capture('conversation-empty');

  // The app is closed meanwhile, so that it caches none of the messages.
  await page.goto('/icon.svg');
  await sendStudentTexts(
    chat,
    'x'.repeat(90),
    'https://example.com/darslar/kvadrat-tenglamalar/7-misol',
  );
  const resumeRequests = await stallRequests(page, /\/messages$/);
  await page.goto('/app.html');
  await openTab(page, t('common.tabs.Chats'));
  await pressButton(page, new RegExp(`^${LONG_NAME}`));
  await capture('conversation-loading');

  await resumeRequests();
  const stopFailing = await failRequests(page, /\/messages$/);
  await page.reload();
  await openTab(page, t('common.tabs.Chats'));
  await pressButton(page, new RegExp(`^${LONG_NAME}`));
  await findText(page, t('chat.conversation.loadFailed')).waitFor();
  await capture('conversation-error');

  await stopFailing();
  await pressButton(page, t('common.actions.retry'));
  const input = page.getByRole('textbox', { name: t('chat.composer.label') });
  await input.fill('Salom '.repeat(700));
  await findText(page, t('chat.conversation.unread')).waitFor();
  await capture('conversation-long-text');

  await setAirplaneMode(page, true);
  await input.fill('Ertaga test');
  await pressButton(page, t('chat.composer.send'));
  await chat.teacher.request(
    'DELETE',
    `/courses/${chat.course.id}/students/${chat.student.id}`,
  );
  await setAirplaneMode(page, false);
  await findText(page, t('chat.message.tapToResend')).waitFor();
  await findText(page, t('chat.errors.conversation_read_only')).waitFor();
  await capture('conversation-read-only');

  await page
    .getByTestId('message')
    .getByText('Ertaga test')
    .click({ delay: 700 });
  await page.getByRole('button', { name: t('chat.message.copy') }).hover();
  await capture('conversation-menu');
});
