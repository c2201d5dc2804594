import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk } from '../../domain/lists';
import type { Database, StorageService } from '../storage';

/** SQLite on older Android phones binds at most 999 values in one statement. */
const KEYS_PER_CALL = 500;

function open(name: string): Database {
  const store = createAsyncStorage(name);
  return {
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of chunk(keys, KEYS_PER_CALL)) {
        const found = await store.getMany(batch);
        for (const key of batch) {
          values[key] = found[key] ?? null;
        }
      }
      return values;
    },
    // Never split: one call is one transaction.
    setMany: values => store.setMany(values),
    getAllKeys: () => store.getAllKeys(),
    clear: () => store.clear(),
  };
}

export const asyncStorage: StorageService = { open };
