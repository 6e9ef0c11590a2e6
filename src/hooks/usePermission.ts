import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../device/DeviceContext';
import type { PermissionName } from '../device/permissions';

export interface PermissionState {
  /** The permission to explain with `PermissionNotice`. It clears once granted in Settings. */
  deniedPermission: PermissionName | null;
  /** Resolves to whether all of `names` are granted. */
  requestPermissions(...names: PermissionName[]): Promise<boolean>;
  dismissDenial(): void;
}

export function usePermission(): PermissionState {
  const { permissions } = useDevice();
  const [deniedPermission, setDeniedPermission] =
    useState<PermissionName | null>(null);

  const requestPermissions = useCallback(
    async (...names: PermissionName[]) => {
      for (const name of names) {
        // Android rejects a request while the app has no activity.
        if (!(await permissions.request(name).catch(() => false))) {
          setDeniedPermission(name);
          return false;
        }
      }
      setDeniedPermission(null);
      return true;
    },
    [permissions],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', async state => {
      if (
        state === 'active' &&
        deniedPermission &&
        (await permissions.check(deniedPermission))
      ) {
        setDeniedPermission(null);
      }
    });
    return () => subscription.remove();
  }, [deniedPermission, permissions]);

  const dismissDenial = useCallback(() => setDeniedPermission(null), []);
  return { deniedPermission, requestPermissions, dismissDenial };
}
