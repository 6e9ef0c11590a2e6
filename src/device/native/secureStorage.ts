import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../storage';

const service = 'uz.darsxona.teacher.session';

export const secureStorage: SecureStorage = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeToken() {
    await resetGenericPassword({ service });
  },
};
