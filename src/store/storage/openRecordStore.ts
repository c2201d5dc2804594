import {
  DEFAULT_PREFERENCES,
  type Preferences,
} from '../../domain/preferences';
import type { Driver } from '../../domain/records';
import type { Database } from '../../services/storage';
import { keysListedByFormat1 } from '../migrations/fromFormat1';
import { FORMAT } from '../migrations/migrations';
import type { OnProgress } from '../outcomes';
import { dateIndexFrom } from './dateIndex';
import {
  DATE_INDEX_KEY,
  DRIVER_COPY_KEY,
  FORMAT_KEY,
  RecordStore,
} from './recordStore';

export type Opened =
  | { outcome: 'tooNew' }
  | { outcome: 'new' | 'driverLost'; records: RecordStore }
  | {
      outcome: 'ready';
      records: RecordStore;
      driver: Driver;
      preferences: Preferences;
    };

/**
 * Needs no write to succeed, so a full disk can't keep the logbook shut. A failed
 * read rejects. Progress is reported only while the date index is being rebuilt.
 */
export async function openRecordStore(
  database: Database,
  onProgress: OnProgress,
): Promise<Opened> {
  const texts = await database.getMany([
    FORMAT_KEY,
    DATE_INDEX_KEY,
    DRIVER_COPY_KEY,
    'driver',
    'preferences',
  ]);
  const format = Number(texts[FORMAT_KEY]);
  if (format > FORMAT) {
    return { outcome: 'tooNew' };
  }
  if (
    Object.values(texts).every(text => text === null) &&
    (await database.getAllKeys()).length === 0
  ) {
    return { outcome: 'new', records: new RecordStore(database) };
  }

  // An index is never migrated: an older format's is made anew from the records.
  const index =
    format === FORMAT ? dateIndexFrom(texts[DATE_INDEX_KEY]) : undefined;
  const records = new RecordStore(database, index);
  if (!index) {
    await records.rebuildIndex(await keysListedByFormat1(database), onProgress);
  }
  const driver =
    records.accept('driver', texts.driver ?? null) ??
    records.accept('driver', texts[DRIVER_COPY_KEY] ?? null);
  if (!driver) {
    return { outcome: 'driverLost', records };
  }
  if (texts.driver !== texts[DRIVER_COPY_KEY]) {
    records.writeLater(driver);
  }
  const preferences = records.accept('preferences', texts.preferences ?? null);
  if (!index) {
    // If this fails, the index goes out with the next save or is rebuilt at the next start.
    await records.write([]).catch(() => {});
  }
  return {
    outcome: 'ready',
    records,
    driver: driver.value as Driver,
    preferences: (preferences?.value as Preferences) ?? DEFAULT_PREFERENCES,
  };
}
