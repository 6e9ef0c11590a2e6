import { createCourse, createTeacher } from '../support/accounts';
import {
  denyPermissions,
  expect,
  findText,
  launchApp,
  pressButton,
  setAirplaneMode,
  setPoorConnection,
  test,
} from '../support/app';
import {
  closeSimulators,
  expectVideoFrames,
  openSimulator,
  prepareCallMedia,
  pressSimulatorButton,
} from '../support/calls';
import { createChat, openChat, sendStudentTexts } from '../support/chat';
import { defineScreenshots, type Scene } from '../support/screenshots';

test.afterEach(closeSimulators);

async function launchConversation({ page, t }: Scene, studentName: string) {
  await prepareCallMedia(page.context());
  const chat = await createChat(studentName);
  await sendStudentTexts(chat, 'Salom');
  await launchApp(page, chat.teacher);
  await openChat(page, studentName, t('common.tabs.Chats'));
  return { chat, simulator: await openSimulator(page, chat.student) };
}

async function captureText(
  { page, capture }: Scene,
  name: string,
  text: string,
) {
  await expect(findText(page, text)).toBeVisible({ timeout: 60_000 });
  await capture(name);
}

defineScreenshots('an answered call', async scene => {
  const { page, t, capture } = scene;
  const { simulator } = await launchConversation(scene, 'Madina Yusupova');

  await pressSimulatorButton(simulator, 'Call');
  await captureText(scene, 'call-incoming', t('calls.phases.incoming'));
  // The next stream never opens, which holds the call in the connecting phase.
  await page.evaluate(() => {
    const { mediaDevices } = navigator;
    const { getUserMedia } = mediaDevices;
    mediaDevices.getUserMedia = () => {
      mediaDevices.getUserMedia = getUserMedia;
      return new Promise(() => {});
    };
  });
  await pressButton(page, t('calls.actions.answer'));
  await captureText(scene, 'call-connecting', t('calls.phases.connecting'));
  await pressSimulatorButton(simulator, 'Hang up');

  await pressButton(page, t('chat.conversation.call'));
  await captureText(scene, 'call-outgoing', t('calls.phases.outgoing'));
  await pressSimulatorButton(simulator, 'Answer');
  await expectVideoFrames(page.getByLabel(t('calls.peerVideo')));
  await capture('call-active');

  await setPoorConnection(page, true);
  await captureText(scene, 'call-poor', t('calls.banners.audioOnly'));
  await setPoorConnection(page, false);
  await captureText(scene, 'call-recovered', t('calls.banners.recovered'));
  await pressButton(page, t('calls.actions.resumeVideo'));
  await page
    .getByRole('switch', { name: t('calls.actions.microphone') })
    .click();
  await simulator.getByLabel('Student’s microphone').click();
  await captureText(scene, 'call-muted', t('calls.banners.peerMuted'));

  await setAirplaneMode(page, true);
  await captureText(scene, 'call-reconnecting', t('calls.phases.reconnecting'));
  await setAirplaneMode(page, false);
  await expect(page.getByRole('timer')).toBeVisible();

  // Dropping the timer that closes the screen leaves time for the accessibility check.
  await page.evaluate(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs: number) =>
        delayMs === 1500 ? 0 : setTimeout(callback, delayMs),
    });
  });
  await pressButton(page, t('calls.actions.hangUp'));
  await captureText(scene, 'call-ended', t('calls.endings.completed'));
});

defineScreenshots('calls that do not connect', async scene => {
  const { page, t } = scene;
  const { chat, simulator } = await launchConversation(
    scene,
    'Abdurahmonova Shahzodaxon Muhammadyusuf qizi',
  );

  await denyPermissions(page, 'camera');
  await pressButton(page, t('chat.conversation.call'));
  await captureText(
    scene,
    'call-permission-denied',
    t('common.permissions.camera.title'),
  );
  await denyPermissions(page);

  await pressButton(page, t('calls.actions.call'));
  await pressSimulatorButton(simulator, 'Decline');
  await captureText(scene, 'call-declined', t('calls.endings.declined'));

  await pressButton(page, t('calls.actions.call'));
  await captureText(
    scene,
    'call-outgoing-long-name',
    t('calls.phases.outgoing'),
  );
  await captureText(scene, 'call-unanswered', t('calls.endings.unanswered'));

  const course = await createCourse(
    await createTeacher({ fullName: 'Timur Azimov' }),
  );
  await chat.student.request('POST', '/student/enrollments', {
    code: course.inviteCode,
  });
  await simulator.getByRole('button', { name: 'Call Timur Azimov' }).click();
  await expect
    .poll(() => chat.student.request('GET', '/calls/current'))
    .toMatchObject({ call: { status: 'ringing' } });
  await pressButton(page, t('calls.actions.call'));
  await captureText(scene, 'call-busy', t('calls.endings.busy'));

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new Error('NotReadableError'));
  });
  await pressButton(page, t('calls.actions.call'));
  await captureText(scene, 'call-failed', t('calls.errors.media_unavailable'));
});
