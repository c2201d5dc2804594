import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain } from '../keychain';

const service = 'com.fourline.logbook.sign-in';

export const deviceKeychain: Keychain = {
  async readToken() {
    const item = await getGenericPassword({ service });
    return item ? item.password : null;
  },
  async saveToken(token) {
    const saved = await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error('The keychain refused the token');
    }
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
