import { dateAt } from '../../domain/calendar';
import type { Driver } from '../../domain/records';
import { minuteOf, type LogDate } from '../../domain/time';
import type { PickedFile } from '../../services/files';
import type { Database } from '../../services/storage';
import type { OnProgress } from '../outcomes';
import { isOfKind, type StoredRecord } from '../storage/records';
import { RecordStore } from '../storage/recordStore';
import { BadBackup } from './format';
import type { Comparison, OnlyOnPhone } from './onlyOnPhone';
import { readBackup } from './readBackup';

export interface BackupSummary {
  /** The dates of the first and last entry. Null with none. */
  span: [LogDate, LogDate] | null;
  signedDays: number;
  /** Null if the phone has no logbook open. */
  onlyOnPhone: OnlyOnPhone | null;
  madeOn: LogDate;
  driverName: string;
  carrierName: string;
  entries: number;
  reports: number;
}

/** Checks the whole file and writes nothing. */
export async function summarizeBackup(
  file: PickedFile,
  comparison: Comparison | null,
  onProgress: OnProgress,
): Promise<BackupSummary> {
  const counts = { entries: 0, signedDays: 0, reports: 0 };
  const drivers: Driver[] = [];
  let [first, last] = [Infinity, -Infinity];

  function count(record: StoredRecord): void {
    if (record.key === 'driver') {
      drivers.push(record.value);
    } else if (isOfKind(record, 'entries')) {
      const times = record.value.map(({ startAt }) => minuteOf(startAt));
      counts.entries += times.length;
      [first, last] = [Math.min(first, ...times), Math.max(last, ...times)];
    } else if (isOfKind(record, 'reports')) {
      counts.reports += record.value.length;
    } else if (isOfKind(record, 'day') && record.value.signed) {
      counts.signedDays++;
    }
  }

  const createdAt = await readBackup(
    file,
    async records => {
      records.forEach(count);
      await comparison?.add(records);
    },
    onProgress,
  );
  if (!drivers[0]) {
    throw new BadBackup('changed');
  }
  const { profile, carrier } = drivers[0];
  return {
    madeOn: dateAt(profile, minuteOf(createdAt)),
    driverName: profile.driverName,
    carrierName: carrier.name,
    span:
      counts.entries > 0
        ? [dateAt(profile, first), dateAt(profile, last)]
        : null,
    ...counts,
    onlyOnPhone: comparison && (await comparison.finish()),
  };
}

export async function fillFromBackup(
  file: PickedFile,
  spare: Database,
  onProgress: OnProgress,
  wasChecked: boolean,
): Promise<void> {
  const store = new RecordStore(spare);
  await readBackup(
    file,
    records => store.writeUncached(records),
    onProgress,
    wasChecked,
  );
}
