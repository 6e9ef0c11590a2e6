/** The preview's settings. They are in localStorage, which the app's frame, the panel and tests share. */
import type { PermissionName } from '../src/device/permissions';

export const API_URL: string =
  import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:8000';

export const SETTING_PREFIX = 'dev:';

interface Settings {
  airplaneMode: boolean;
  poorConnection: boolean;
  deniedPermissions: PermissionName[];
}

const DEFAULTS: Settings = {
  airplaneMode: false,
  poorConnection: false,
  deniedPermissions: [],
};

export function getSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  const value = localStorage.getItem(SETTING_PREFIX + name);
  return value === null ? DEFAULTS[name] : JSON.parse(value);
}

export function setSetting<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): void {
  const key = SETTING_PREFIX + name;
  localStorage.setItem(key, JSON.stringify(value));
  // The browser notifies other frames only.
  window.dispatchEvent(new StorageEvent('storage', { key }));
}

export function subscribeToSetting(
  name: keyof Settings,
  listener: () => void,
): () => void {
  function handleStorage(event: StorageEvent): void {
    if (event.key === SETTING_PREFIX + name) {
      listener();
    }
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
