import { chunk } from '../../src/domain/lists';
import type { StorageService } from '../../src/services/storage';
import { Databases } from '../../src/store/storage/databases';
import type { StoredRecord } from '../../src/store/storage/records';
import { RecordStore } from '../../src/store/storage/recordStore';

/** Replaces whatever is stored with `records`. */
export async function installLogbook(
  storage: StorageService,
  records: StoredRecord[],
): Promise<void> {
  const databases = new Databases(storage);
  await databases.clearAll();
  const store = new RecordStore(await databases.current());
  for (const batch of chunk(records, 500)) {
    await store.writeUncached(batch);
  }
}
