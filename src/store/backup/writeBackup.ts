import { chunk, unique } from '../../domain/lists';
import type { Preferences } from '../../domain/preferences';
import type { FileWriter } from '../../shared/services/files';
import type { Source } from '../queries/readLog';
import { cataloguedKeys } from '../storage/catalog';
import { KEYS_PER_BATCH } from '../storage/openArchive';
import {
  FORMAT,
  isRecordKey,
  type RecordKey,
  type StoredRecord,
} from '../storage/records';
import { addToChecksum, BACKUP_APP, type OnProgress } from './format';

/** Pure ASCII comes through any mail program or editor unharmed. */
function asciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    char => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Writes a batch of records at a time, so the logbook is never in memory whole. */
export async function writeBackup(
  { archive, driver }: Source,
  preferences: Preferences,
  createdAt: string,
  file: Pick<FileWriter, 'append'>,
  onProgress: OnProgress,
): Promise<void> {
  let checksum = 0;
  const lines = (records: StoredRecord[]): string[] => {
    checksum = records.reduce(addToChecksum, checksum);
    return records.map(asciiJson);
  };
  const continued = (records: StoredRecord[]): string =>
    ['', ...lines(records)].join(',\n');

  const opening = lines([
    { key: 'driver', value: driver },
    { key: 'preferences', value: { ...preferences, lastBackupAt: createdAt } },
  ]).join(',\n');
  await file.append(
    `{"app":"${BACKUP_APP}","format":${FORMAT},"createdAt":"${createdAt}","records":[\n${opening}`,
  );

  // The catalog's keys are added so that a record gone missing is noticed.
  const stored = (await archive.database.getAllKeys()).filter(isRecordKey);
  const keys: RecordKey[] = unique([
    ...stored,
    ...cataloguedKeys(archive.catalog),
  ])
    .filter(key => key !== 'driver' && key !== 'preferences')
    .sort();
  const batches = chunk(keys, KEYS_PER_BATCH);
  for (const [index, batch] of batches.entries()) {
    await file.append(continued(await archive.readUncached(batch)));
    onProgress((index + 1) / batches.length);
  }

  const damage = archive
    .unsavedDamage()
    .filter(({ key }) => !keys.includes(key));
  await file.append(`${continued(damage)}\n],"checksum":${checksum}}\n`);
}
