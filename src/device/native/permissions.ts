import { Platform } from 'react-native';
import {
  check,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  request,
} from 'react-native-permissions';
import type { PermissionName, Permissions } from '../permissions';

const SYSTEM_PERMISSIONS: Record<PermissionName, Permission> =
  Platform.OS === 'ios'
    ? {
        camera: PERMISSIONS.IOS.CAMERA,
        microphone: PERMISSIONS.IOS.MICROPHONE,
        contacts: PERMISSIONS.IOS.CONTACTS,
      }
    : {
        camera: PERMISSIONS.ANDROID.CAMERA,
        microphone: PERMISSIONS.ANDROID.RECORD_AUDIO,
        contacts: PERMISSIONS.ANDROID.READ_CONTACTS,
      };

/** `limited` means that an iOS user shared some of their contacts. */
function isGranted(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'limited';
}

export const permissions: Permissions = {
  check: async name => isGranted(await check(SYSTEM_PERMISSIONS[name])),
  request: async name => isGranted(await request(SYSTEM_PERMISSIONS[name])),
  openSettings: () => openSettings('application'),
};
