import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Database, StorageService } from '../storage';

/** SQLite on older Android phones binds at most 999 values in one statement. */
const KEYS_PER_CALL = 500;

function inBatches(keys: string[]): string[][] {
  return Array.from(
    { length: Math.ceil(keys.length / KEYS_PER_CALL) },
    (_, i) => keys.slice(i * KEYS_PER_CALL, (i + 1) * KEYS_PER_CALL),
  );
}

function open(name: string): Database {
  const store = createAsyncStorage(name);
  return {
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      for (const batch of inBatches(keys)) {
        const found = await store.getMany(batch);
        for (const key of batch) {
          values[key] = found[key] ?? null;
        }
      }
      return values;
    },
    // Never split: one call is one transaction.
    setMany: values => store.setMany(values),
    async removeMany(keys) {
      for (const batch of inBatches(keys)) {
        await store.removeMany(batch);
      }
    },
    getAllKeys: () => store.getAllKeys(),
    clear: () => store.clear(),
  };
}

export const asyncStorage: StorageService = { open };
