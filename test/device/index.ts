/** In-memory device services. Methods without state are Jest mocks, so a test can set their results. */
import { jest } from '@jest/globals';
import type { DeviceServices } from '../../src/device';
import { createFakeAudio } from './audio';
import { createFakeCallMedia } from './callMedia';
import { createFakeFiles } from './files';
import { createFakeSecureStorage, createFakeStorage } from './storage';
import {
  createFakeConnectivity,
  createFakePermissions,
  createFakePushGateway,
  createFakeSharing,
} from './system';
import { fakeViews } from './views';

export { createLocalFile } from './files';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

let idCount = 0;

export function createFakeDevice() {
  return {
    apiUrl: 'http://api.test',
    generateId: () =>
      `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    audio: createFakeAudio(),
    callMedia: createFakeCallMedia(),
    connectivity: createFakeConnectivity(),
    contacts: {
      list: jest.fn<DeviceServices['contacts']['list']>(async () => []),
    },
    files: createFakeFiles(),
    permissions: createFakePermissions(),
    pickers: {
      pickPhoto: jest.fn<DeviceServices['pickers']['pickPhoto']>(
        async () => null,
      ),
      pickVideo: jest.fn<DeviceServices['pickers']['pickVideo']>(
        async () => null,
      ),
      pickDocuments: jest.fn<DeviceServices['pickers']['pickDocuments']>(
        async () => [],
      ),
    },
    pushGateway: createFakePushGateway(),
    secureStorage: createFakeSecureStorage(),
    sharing: createFakeSharing(),
    storage: createFakeStorage(),
    system: {
      appVersion: '1.0.0',
      deviceModel: 'Samsung SM-A546E',
      operatingSystem: 'Android 15',
      languageCodes: ['uz'],
    },
    views: fakeViews,
  } satisfies DeviceServices;
}
