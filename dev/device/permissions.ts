import type { PermissionName, Permissions } from '../../src/device/permissions';
import { getSetting } from '../settings';
import { recordAction } from './actionLog';

async function isGranted(name: PermissionName): Promise<boolean> {
  return !getSetting('deniedPermissions').includes(name);
}

export const permissions: Permissions = {
  check: isGranted,
  request: isGranted,
  openSettings: async () => recordAction({ type: 'openSettings' }),
};
