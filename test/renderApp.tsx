import { CommonActions } from '@react-navigation/native';
import {
  act,
  render,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import App from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import type { RootRoutes } from '../src/navigation/types';
import { queryClient } from '../src/services/queryClient';
import { accountStorage, configureStorage } from '../src/services/storage';
import { resetAccountStores } from '../src/store/accountStore';
import { useConfirmation } from '../src/store/confirmation';
import { useConnection } from '../src/store/connection';
import { usePreferences } from '../src/store/preferences';
import { useToast } from '../src/store/toast';
import { TEACHER_ID } from './api/handlers/profile';
import { createFakeDevice, type FakeDevice } from './device';

export { i18n } from '../src/i18n';

/** Clears what a process exit would clear, without writing to the test's device. */
function resetMemory() {
  configureStorage(createFakeDevice().storage);
  queryClient.clear();
  resetAccountStores();
  [usePreferences, useConnection, useToast, useConfirmation].forEach(store =>
    store.setState(store.getInitialState() as never, true),
  );
}

interface RenderOptions {
  device?: FakeDevice;
  isSignedIn?: boolean;
}

/** Renders the whole app in Uzbek on the in-memory servers. */
export async function renderApp({
  device = createFakeDevice(),
  isSignedIn = true,
}: RenderOptions = {}) {
  resetMemory();
  if (isSignedIn) {
    configureStorage(device.storage);
    await accountStorage.setItem('id', TEACHER_ID);
    await device.secureStorage.setToken('test-token');
  }
  render(<App services={device} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { device, user: userEvent.setup() };
}

/** Simulates an app kill and a new launch on the same device. */
export async function restartApp(device: FakeDevice) {
  await act(async () => screen.unmount());
  return renderApp({ device, isSignedIn: false });
}

export async function openScreen<Name extends keyof RootRoutes>(
  name: Name,
  params?: RootRoutes[Name],
) {
  await act(async () =>
    navigationRef.dispatch(CommonActions.navigate(name, params)),
  );
}
