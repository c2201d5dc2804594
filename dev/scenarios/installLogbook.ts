import { chunk } from '../../src/domain/lists';
import type { StorageService } from '../../src/shared/services/storage';
import { Archive } from '../../src/store/storage/archive';
import { EMPTY_CATALOG } from '../../src/store/storage/catalog';
import { Databases } from '../../src/store/storage/databases';
import type { StoredRecord } from '../../src/store/storage/records';

/** Replaces whatever is stored with `records`. */
export async function installLogbook(
  storage: StorageService,
  records: StoredRecord[],
): Promise<void> {
  const databases = new Databases(storage);
  await databases.clearAll();
  const archive = new Archive(await databases.current(), EMPTY_CATALOG);
  for (const batch of chunk(records, 500)) {
    await archive.writeUncached(batch);
  }
}
