import type { DeviceServices } from '../device';
import { followPreferredLocale } from '../i18n';
import { usePreferences } from '../store/preferences';
import { configureApi } from './api/client';
import { monitorConnection } from './connectionMonitor';
import { persistQueryChanges } from './queryClient';
import { restoreSession } from './session';
import { configureStorage } from './storage';

/** Restores local state without any request. Resolves to the function that stops the services. */
export async function startServices(
  device: DeviceServices,
): Promise<() => void> {
  configureApi(device.apiUrl);
  configureStorage(device.storage);
  const stopMonitor = monitorConnection(device.connectivity);
  await Promise.all([
    usePreferences.persist.rehydrate(),
    restoreSession(device),
  ]);
  const stopFunctions = [
    stopMonitor,
    followPreferredLocale(device.system.languageCodes),
    persistQueryChanges(),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
