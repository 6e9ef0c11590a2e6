import type { Page } from '@playwright/test';
import type { Schemas } from '../src/services/api/types';
import {
  denyPermissions,
  expect,
  findText,
  openTab,
  pressButton,
  setAirplaneMode,
  setPoorConnection,
  test,
} from './support/app';
import {
  closeSimulators,
  expectVideoFrames,
  listTrackStates,
  openSimulator,
  prepareCallMedia,
  pressSimulatorButton,
} from './support/calls';
import { launchChat, listMessages } from './support/chat';

const PEER_VIDEO = 'Oʻquvchining videosi';
const RELEASED_TRACKS = ['ended', 'ended'];

test.describe.configure({ timeout: 150_000 });
test.beforeEach(({ context }) => prepareCallMedia(context));
test.afterEach(closeSimulators);

async function launchBothSides(page: Page) {
  const chat = await launchChat(page);
  return { chat, simulator: await openSimulator(page, chat.student) };
}

async function connectCall(page: Page) {
  const sides = await launchBothSides(page);
  await pressButton(page, 'Videoqoʻngʻiroq');
  await pressSimulatorButton(sides.simulator, 'Answer');
  await expect(page.getByRole('timer')).toBeVisible();
  return sides;
}

test('video frames arrive in both directions of an outgoing call', async ({
  page,
}) => {
  const { simulator } = await connectCall(page);

  await expectVideoFrames(page.getByLabel(PEER_VIDEO));
  await expectVideoFrames(simulator.getByLabel('Teacher’s video'));
});

test('video frames arrive in both directions of an incoming call', async ({
  page,
}) => {
  const { simulator } = await launchBothSides(page);
  await pressButton(page, 'Orqaga');
  await openTab(page, 'Sozlamalar');

  await pressSimulatorButton(simulator, 'Call');
  await pressButton(page, 'Javob berish');

  await expectVideoFrames(page.getByLabel(PEER_VIDEO));
  await expectVideoFrames(simulator.getByLabel('Teacher’s video'));
});

test('hanging up releases both sides and logs the duration', async ({
  page,
}) => {
  const { simulator } = await connectCall(page);

  await pressButton(page, 'Tugatish');

  await expect(findText(page, /Chiquvchi qoʻngʻiroq \(0:\d\d\)/)).toBeVisible();
  expect(await listTrackStates(page)).toEqual(RELEASED_TRACKS);
  await expect
    .poll(() => listTrackStates(simulator.page()))
    .toEqual(RELEASED_TRACKS);
});

test('a declined call is explained and logged', async ({ page }) => {
  const { simulator } = await launchBothSides(page);

  await pressButton(page, 'Videoqoʻngʻiroq');
  await pressSimulatorButton(simulator, 'Decline');

  await expect(findText(page, 'Oʻquvchi qoʻngʻiroqni rad etdi')).toBeVisible();
  await pressButton(page, 'Yopish');
  await expect(findText(page, /Qoʻngʻiroq rad etildi/)).toBeVisible();
});

test('calls that both sides start at once become one call', async ({
  page,
}) => {
  const { simulator } = await launchBothSides(page);
  // The teacher's start is held back until the student's call rings.
  await page.route('**/calls/ice-servers', async route => {
    await pressSimulatorButton(simulator, 'Call');
    await page.waitForResponse('**/calls/current');
    await route.continue();
  });

  await pressButton(page, 'Videoqoʻngʻiroq');

  await expectVideoFrames(page.getByLabel(PEER_VIDEO));
});

test('a poor connection drops both sides to audio, and video can resume', async ({
  page,
}) => {
  const { simulator } = await connectCall(page);

  await setPoorConnection(page, true);
  await expect(findText(page, 'Aloqa sust: video oʻchirildi')).toBeVisible();
  await expect(page.getByLabel(PEER_VIDEO)).toBeHidden();
  await expect(simulator.getByLabel('Teacher’s video')).toBeHidden();
  await setPoorConnection(page, false);
  await pressButton(page, 'Videoni yoqish');

  await expectVideoFrames(simulator.getByLabel('Teacher’s video'));
});

test('a call resumes after the network returns', async ({ page }) => {
  await connectCall(page);

  await setAirplaneMode(page, true);
  await expect(findText(page, /Qayta ulanmoqda/)).toBeVisible();
  await setAirplaneMode(page, false);

  await expectVideoFrames(page.getByLabel(PEER_VIDEO));
});

test('a call whose peer vanishes ends and releases the camera', async ({
  page,
}) => {
  const { chat, simulator } = await connectCall(page);

  await simulator.page().close();

  await expect(findText(page, /qoʻngʻiroq uzildi/)).toBeVisible({
    timeout: 60_000,
  });
  expect(await listTrackStates(page)).toEqual(RELEASED_TRACKS);
  await expect
    .poll(async () =>
      (await listMessages(chat)).map(message => message.callOutcome),
    )
    .toEqual([null, 'completed']);
});

test('a denied camera links to Settings', async ({ page }) => {
  await launchChat(page);
  await denyPermissions(page, 'camera');

  await pressButton(page, 'Videoqoʻngʻiroq');
  await pressButton(page, 'Sozlamalarni ochish');

  expect(await page.evaluate(() => window.deviceActions)).toEqual([
    { type: 'openSettings' },
  ]);
});

test('acceptance check 9: a call that nobody answers for 45 s is missed and logged in the chat', async ({
  page,
}) => {
  const { chat, simulator } = await launchBothSides(page);

  await pressButton(page, 'Videoqoʻngʻiroq');
  await expect(simulator.getByRole('status')).toHaveText('incoming');
  const { call } = await chat.student.request<Schemas['CurrentCallResponse']>(
    'GET',
    '/calls/current',
  );
  await expect(findText(page, 'Oʻquvchi javob bermadi')).toBeVisible({
    timeout: 70_000,
  });
  await pressButton(page, 'Yopish');

  await expect(findText(page, /Javobsiz qoʻngʻiroq/)).toBeVisible();
  const logLine = (await listMessages(chat)).at(-1)!;
  expect(logLine.callOutcome).toBe('missed');
  expect(
    Date.parse(logLine.sentAt) - Date.parse(call!.startedAt),
  ).toBeGreaterThan(44_900);
  expect(await listTrackStates(page)).toEqual(RELEASED_TRACKS);
});
