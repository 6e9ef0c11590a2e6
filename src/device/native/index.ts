import { uuid } from 'expo-modules-core';
import Config from 'react-native-config';
import type { DeviceServices } from '..';
import { parseApiUrl } from './apiUrl';
import { audio } from './audio';
import { callMedia } from './callMedia';
import { contacts } from './contacts';
import { files } from './files';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { createSocketPushGateway } from './pushGateway';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { storage } from './storage';
import { connectivity, system } from './system';
import { views } from './views';

export const nativeServices: DeviceServices = {
  apiUrl: parseApiUrl(Config.API_URL),
  generateId: uuid.v4,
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
