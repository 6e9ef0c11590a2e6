/** The test object and the actions on the preview that all end-to-end tests share. */
import {
  test as base,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import type { PermissionName } from '../../src/device/permissions';
import type { Account } from './accounts';
import { instance } from './environment';

// Messages of the browser and of react-native-web that a phone does not produce.
const PREVIEW_ONLY_MESSAGES = [
  /Failed to load resource/,
  /WebSocket connection to/,
  /BackHandler is not supported on web/,
  /useNativeDriver` is not supported/,
  /Accessing element\.ref was removed/,
  /props\.pointerEvents is deprecated/,
  /TouchableWithoutFeedback is deprecated/,
  /Reduced motion setting is enabled/,
];

/** Fails a test whose page throws or logs an error or a warning. */
export const test = base.extend<{ consoleCheck: void }>({
  consoleCheck: [
    async ({ context }, runTest) => {
      const problems: string[] = [];
      context.on('weberror', error =>
        problems.push(String(error.error().stack)),
      );
      context.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !PREVIEW_ONLY_MESSAGES.some(pattern => pattern.test(message.text()))
        ) {
          problems.push(message.text());
        }
      });
      await runTest();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Launches the app, signed in as `teacher` if given. A reload is an app restart. */
export async function launchApp(
  page: Page,
  teacher?: Pick<Account, 'id' | 'token'>,
): Promise<void> {
  if (teacher) {
    await page.addInitScript(
      ({ id, token }) => {
        // The script also runs in the frame of a linked video, which has no storage.
        if (
          location.hostname === '127.0.0.1' &&
          !sessionStorage.getItem(token)
        ) {
          sessionStorage.setItem(token, 'stored');
          localStorage.setItem('secure:token', token);
          localStorage.setItem('v1:account:id', id);
        }
      },
      { id: teacher.id, token: teacher.token },
    );
  }
  await page.goto('/app.html');
}

async function setDevSetting(
  page: Page,
  key: string,
  value: unknown,
): Promise<void> {
  await page.evaluate(
    setting => {
      localStorage.setItem(setting.key, JSON.stringify(setting.value));
      window.dispatchEvent(new StorageEvent('storage', { key: setting.key }));
    },
    { key, value },
  );
}

/** The mode survives a reload. */
export function setAirplaneMode(page: Page, isOn: boolean): Promise<void> {
  return setDevSetting(page, 'dev:airplaneMode', isOn);
}

/** Leaves every later request and socket unanswered, and from the next reload without a timeout. */
export async function stallRequests(page: Page): Promise<void> {
  await page.route(`${instance.apiUrl}/**`, () => {});
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} }),
  );
}

/** Makes a call's statistics report a long round-trip time. */
export function setPoorConnection(page: Page, isOn: boolean): Promise<void> {
  return setDevSetting(page, 'dev:poorConnection', isOn);
}

export function denyPermissions(
  page: Page,
  ...names: PermissionName[]
): Promise<void> {
  return setDevSetting(page, 'dev:deniedPermissions', names);
}

/** Matches only visible text: the screens beneath the current one stay in the page. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function openCourse(
  page: Page,
  title: string,
  tabName?: string,
): Promise<void> {
  await page.getByRole('button', { name: title }).first().click();
  if (tabName) {
    await openTab(page, tabName);
  }
}
