import type { DeviceServices } from '../device';
import {
  resetAccountStores,
  restoreAccountStores,
} from '../store/accountStore';
import { useSession } from '../store/session';
import type { Schemas } from './api/types';
import { queryClient, restoreQueries } from './queryClient';
import { accountStorage } from './storage';

const ACCOUNT_ID_KEY = 'id';

export async function restoreSession(device: DeviceServices): Promise<void> {
  const [token, accountId] = await Promise.all([
    // The keychain is unreadable after its key was invalidated. Signing in replaces the entry.
    device.secureStorage.getToken().catch(() => null),
    accountStorage.getItem(ACCOUNT_ID_KEY),
    restoreAccountStores(),
    // Cached responses are fetched again, so a failure to read them must not block the launch.
    restoreQueries().catch(() => undefined),
  ]);
  // The iOS keychain survives an uninstall, so a token without an account ID is ignored.
  useSession.setState({
    token: accountId ? token : null,
    accountId,
    isNewUser: false,
  });
}

async function clearAccountData(device: DeviceServices): Promise<void> {
  queryClient.clear();
  resetAccountStores();
  await Promise.all([accountStorage.clear(), device.files.clear()]);
}

/** Keeps unsent messages and drafts if the same account returns after its token expired. */
export async function startSession(
  device: DeviceServices,
  session: Schemas['VerifyResponse'],
): Promise<void> {
  if (session.accountId !== useSession.getState().accountId) {
    await clearAccountData(device);
  }
  await device.secureStorage.setToken(session.token);
  await accountStorage.setItem(ACCOUNT_ID_KEY, session.accountId);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  useSession.setState(session);
}

/** Removes the token and all of the account's data from this device. */
export async function endSession(device: DeviceServices): Promise<void> {
  useSession.setState({ token: null, accountId: null, isNewUser: false });
  await device.secureStorage
    .removeToken()
    .finally(() => clearAccountData(device));
}
