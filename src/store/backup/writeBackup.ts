import { chunk } from '../../domain/lists';
import type { Preferences } from '../../domain/preferences';
import type { FileWriter } from '../../services/files';
import { FORMAT } from '../migrations/migrations';
import type { OnProgress } from '../outcomes';
import type { OpenLogbook } from '../queries/readLog';
import {
  isOfKind,
  type RecordKey,
  type StoredRecord,
} from '../storage/records';
import { KEYS_PER_BATCH, LONGEST_ROW } from '../storage/recordStore';
import {
  addToChecksum,
  BACKUP_APP,
  BadBackup,
  LARGEST_BACKUP_MB,
  MEGABYTE,
} from './format';
import { MOST } from './recordSplitter';

/** Pure ASCII comes through any mail program or editor unharmed. */
function asciiJson(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    char => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Damaged text can be of any length. The phone keeps all of it. */
function cutIfDamaged(record: StoredRecord): StoredRecord {
  return isOfKind(record, 'damaged')
    ? { ...record, value: record.value?.slice(0, LONGEST_ROW) ?? null }
    : record;
}

/** Writes a batch of records at a time, so the logbook is never in memory whole. */
export async function writeBackup(
  { records, driver }: OpenLogbook,
  preferences: Preferences,
  createdAt: string,
  file: Pick<FileWriter, 'append'>,
  onProgress: OnProgress,
): Promise<void> {
  let checksum = 0;
  let size = MOST.head;
  const lines = (batch: StoredRecord[]): string[] =>
    batch.map(cutIfDamaged).map(({ key, value }) => {
      const line = asciiJson({ key, format: FORMAT, value });
      checksum = addToChecksum(checksum, { key, value });
      size += line.length + ',\r\n'.length;
      if (size > LARGEST_BACKUP_MB * MEGABYTE || line.length > MOST.record) {
        throw new BadBackup('wouldBeTooLarge');
      }
      return line;
    });
  const continued = (batch: StoredRecord[]): string =>
    ['', ...lines(batch)].join(',\n');

  const opening = lines([
    { key: 'driver', value: driver },
    { key: 'preferences', value: { ...preferences, lastBackupAt: createdAt } },
  ]).join(',\n');
  await file.append(
    `{"app":"${BACKUP_APP}","format":${FORMAT},"createdAt":"${createdAt}","records":[\n${opening}`,
  );

  const keys: RecordKey[] = (await records.allKeys()).filter(
    key => key !== 'driver' && key !== 'preferences',
  );
  const batches = chunk(keys, KEYS_PER_BATCH);
  for (const [index, batch] of batches.entries()) {
    await file.append(continued(await records.readUncached(batch)));
    onProgress((index + 1) / batches.length);
  }

  const damage = records
    .unsavedDamage()
    .filter(({ key }) => !keys.includes(key));
  await file.append(`${continued(damage)}\n],"checksum":${checksum}}\n`);
}
