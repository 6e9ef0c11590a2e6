/** Calls between the app and the student simulator, on Chromium's fake camera and microphone. */
import type { BrowserContext, Locator, Page } from '@playwright/test';
import type { Account } from './accounts';
import { expect } from './app';
import { instance } from './environment';

declare global {
  interface Window {
    capturedTracks: MediaStreamTrack[];
  }
}

const simulatorContexts: BrowserContext[] = [];

/** Records the captured tracks, and keeps media on the loopback interface. Call it before navigating. */
export async function prepareCallMedia(context: BrowserContext): Promise<void> {
  await context.grantPermissions(['camera', 'microphone']);
  await context.addInitScript(() => {
    const { mediaDevices } = navigator;
    if (!mediaDevices) {
      return;
    }
    window.capturedTracks = [];
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      window.capturedTracks.push(...stream.getTracks());
      return stream;
    };
    window.RTCPeerConnection = class extends RTCPeerConnection {
      async addIceCandidate(candidate?: RTCIceCandidateInit | null) {
        if (candidate?.candidate?.split(' ')[4] === '127.0.0.1') {
          await super.addIceCandidate(candidate);
        }
      }
    };
  });
}

/** Opens the dev panel as `student` in a browser context of its own. Resolves to its call section. */
export async function openSimulator(
  teacherPage: Page,
  student: Account,
): Promise<Locator> {
  const context = await teacherPage
    .context()
    .browser()!
    .newContext({ viewport: { width: 1366, height: 900 } });
  simulatorContexts.push(context);
  await prepareCallMedia(context);
  const page = await context.newPage();
  await page.route('**/app.html', route =>
    route.fulfill({ contentType: 'text/html' }),
  );
  await page.goto(instance.previewUrl);
  await page.getByLabel('Student e-mail').fill(student.email);
  const profileResponse = page.waitForResponse(
    async response =>
      response.url().endsWith('/student/me') &&
      (await response.json()).id === student.id,
  );
  await page.getByRole('button', { name: 'Switch' }).click();
  await profileResponse;
  const section = page.getByRole('region', { name: 'Video call' });
  await expect(section.getByRole('button', { name: /^Call / })).toBeVisible();
  return section;
}

export async function closeSimulators(): Promise<void> {
  await Promise.all(
    simulatorContexts.splice(0).map(context => context.close()),
  );
}

export function pressSimulatorButton(
  simulator: Locator,
  name: 'Call' | 'Answer' | 'Decline' | 'Hang up',
): Promise<void> {
  return simulator.getByRole('button', { name }).click();
}

/** Waits until `video` has decoded 10 more frames. */
export async function expectVideoFrames(video: Locator): Promise<void> {
  const countFrames = (): Promise<number> =>
    video.evaluate(
      (element: HTMLVideoElement) =>
        element.getVideoPlaybackQuality().totalVideoFrames,
    );
  const initialCount = await countFrames();
  await expect.poll(countFrames).toBeGreaterThan(initialCount + 10);
}

export function listTrackStates(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    window.capturedTracks.map(track => track.readyState),
  );
}
