import NetInfo from '@react-native-community/netinfo';
import DeviceInfo from 'react-native-device-info';
import { getLocales } from 'react-native-localize';
import type { Connectivity, SystemInfo } from '../system';

// The reachability probe polls a third-party host, and the app does not read its result.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // `isConnected` is null while the state is unknown, which must not block requests.
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

export const system: SystemInfo = {
  appVersion: DeviceInfo.getVersion(),
  deviceModel: `${DeviceInfo.getManufacturerSync()} ${DeviceInfo.getModel()}`,
  operatingSystem: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
  languageCodes: getLocales().map(locale => locale.languageCode),
};
