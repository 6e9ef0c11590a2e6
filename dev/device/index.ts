import type { DeviceServices } from '../../src/device';
import { createSocketPushGateway } from '../../src/device/native/pushGateway';
import { API_URL } from '../settings';
import { audio } from './audio';
import { callMedia } from './callMedia';
import { contacts } from './contacts';
import { files } from './files';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { sharing } from './sharing';
import { secureStorage, storage } from './storage';
import { connectivity, system } from './system';
import { views } from './views';

export const browserServices: DeviceServices = {
  apiUrl: API_URL,
  generateId: () => crypto.randomUUID(),
  audio,
  callMedia,
  connectivity,
  contacts,
  files,
  permissions,
  pickers,
  pushGateway: createSocketPushGateway(),
  secureStorage,
  sharing,
  storage,
  system,
  views,
};
