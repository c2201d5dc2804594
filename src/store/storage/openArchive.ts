import { chunk } from '../../domain/lists';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '../../domain/preferences';
import type { Driver } from '../../domain/records';
import type { Database } from '../../shared/services/storage';
import { Archive, CATALOG_KEY, DRIVER_COPY_KEY, FORMAT_KEY } from './archive';
import { catalogSchema, catalogWith, EMPTY_CATALOG } from './catalog';
import { FORMAT, fromJson, isRecordKey, kindOf } from './records';

/** Few enough keys that a batch of signatures stays small in memory. */
export const KEYS_PER_BATCH = 100;

export type Opened =
  | { outcome: 'tooNew' }
  | { outcome: 'new' | 'driverLost'; archive: Archive }
  | {
      outcome: 'ready';
      archive: Archive;
      driver: Driver;
      preferences: Preferences;
    };

async function rebuildCatalog(archive: Archive): Promise<void> {
  const keys = (await archive.database.getAllKeys())
    .filter(isRecordKey)
    .filter(key => kindOf(key) !== 'signature');
  for (const some of chunk(keys, KEYS_PER_BATCH)) {
    const records = await archive.readUncached(some);
    archive.catalog = catalogWith(archive.catalog, records);
  }
}

/** Writes nothing, whatever it finds. A failed read rejects. */
export async function openArchive(database: Database): Promise<Opened> {
  const texts = await database.getMany([
    FORMAT_KEY,
    CATALOG_KEY,
    DRIVER_COPY_KEY,
    'driver',
    'preferences',
  ]);
  if (Number(fromJson(texts[FORMAT_KEY])) > FORMAT) {
    return { outcome: 'tooNew' };
  }
  if (
    Object.values(texts).every(text => text === null) &&
    (await database.getAllKeys()).length === 0
  ) {
    return { outcome: 'new', archive: new Archive(database, EMPTY_CATALOG) };
  }

  const stored = catalogSchema.safeParse(fromJson(texts[CATALOG_KEY]));
  const archive = new Archive(
    database,
    stored.data ?? EMPTY_CATALOG,
    stored.success,
  );
  if (!stored.success) {
    await rebuildCatalog(archive);
  }
  const driver =
    archive.accept('driver', texts.driver ?? null) ??
    archive.accept('driver', texts[DRIVER_COPY_KEY] ?? null);
  if (!driver) {
    return { outcome: 'driverLost', archive };
  }
  if (texts.driver !== texts[DRIVER_COPY_KEY]) {
    archive.writeLater(driver);
  }
  const preferences = archive.accept('preferences', texts.preferences ?? null);
  return {
    outcome: 'ready',
    archive,
    driver: driver.value as Driver,
    preferences: (preferences?.value as Preferences) ?? DEFAULT_PREFERENCES,
  };
}
