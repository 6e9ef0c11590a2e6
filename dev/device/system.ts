import { version } from '../../package.json';
import type { Connectivity, SystemInfo } from '../../src/device/system';
import { getSetting, subscribeToSetting } from '../settings';

export const connectivity: Connectivity = {
  subscribe(listener) {
    function reportState(): void {
      listener(navigator.onLine && !getSetting('airplaneMode'));
    }
    const unsubscribe = subscribeToSetting('airplaneMode', reportState);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      unsubscribe();
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

export const system: SystemInfo = {
  appVersion: version,
  deviceModel: 'Browser preview',
  operatingSystem: navigator.platform,
  languageCodes: navigator.languages.map(tag => tag.slice(0, 2)),
};
