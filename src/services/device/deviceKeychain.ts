import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain, Secret } from '../keychain';

const SERVICES: Record<Secret, string> = {
  token: 'com.fourline.logbook.sign-in',
  awaitedCode: 'com.fourline.logbook.awaited-code',
};

export const deviceKeychain: Keychain = {
  async read(name) {
    const item = await getGenericPassword({ service: SERVICES[name] });
    return item ? item.password : null;
  },
  async save(name, text) {
    const saved = await setGenericPassword(name, text, {
      service: SERVICES[name],
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!saved) {
      throw new Error(`The keychain refused the ${name}`);
    }
  },
  async clear(name) {
    await resetGenericPassword({ service: SERVICES[name] });
  },
};
