import { groupBy, unique } from '../../domain/lists';
import { dayRecord, type Log } from '../../domain/log';
import type { DutyEntry } from '../../domain/records';
import {
  dayKey,
  entriesKey,
  filingDate,
  type StoredRecord,
} from '../storage/records';

function filed({ entries }: Log): Map<string, DutyEntry[]> {
  return groupBy(entries, ({ startAt }) => filingDate(startAt));
}

/** The records to write to turn `before` into `after`. */
export function changedRecords(before: Log, after: Log): StoredRecord[] {
  const records: StoredRecord[] = [];
  if (after.driver !== before.driver) {
    records.push({ key: 'driver', value: after.driver });
  }
  const [old, current] = [filed(before), filed(after)];
  for (const date of unique([...old.keys(), ...current.keys()])) {
    const [was, value] = [old.get(date) ?? [], current.get(date) ?? []];
    if (was.length !== value.length || was.some((e, i) => e !== value[i])) {
      records.push({ key: entriesKey(date), value });
    }
  }
  for (const date of Object.keys({ ...before.days, ...after.days })) {
    if (before.days[date] !== after.days[date]) {
      records.push({ key: dayKey(date), value: dayRecord(after, date) });
    }
  }
  return records;
}

export function allRecords(log: Log): StoredRecord[] {
  const nothing = { ...log, driver: { ...log.driver }, entries: [], days: {} };
  return changedRecords(nothing, log);
}
