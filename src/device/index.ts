import type { CallMedia } from './callMedia';
import type { Contacts } from './contacts';
import type { Files } from './files';
import type { Permissions } from './permissions';
import type { Pickers } from './pickers';
import type { PushGateway } from './push';
import type { Sharing } from './sharing';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { Connectivity, SystemInfo } from './system';
import type { NativeViews } from './views';
import type { Audio } from './audio';

/** Everything that the app needs from the phone. The entry point supplies it. */
export interface DeviceServices {
  /** The API server's address, without a trailing slash. */
  apiUrl: string;
  /** Returns a random UUID. */
  generateId(): string;
  audio: Audio;
  callMedia: CallMedia;
  connectivity: Connectivity;
  contacts: Contacts;
  files: Files;
  permissions: Permissions;
  pickers: Pickers;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  sharing: Sharing;
  storage: KeyValueStorage;
  system: SystemInfo;
  views: NativeViews;
}
