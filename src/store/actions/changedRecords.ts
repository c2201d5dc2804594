import { afterSharedStart, groupBy, unique } from '../../domain/lists';
import { dayRecord, entriesAfter, type Log } from '../../domain/log';
import type { DutyEntry } from '../../domain/records';
import { minuteOf } from '../../domain/time';
import {
  dayKey,
  entriesKey,
  filingDate,
  type StoredRecord,
} from '../storage/records';

function filedSince(date: string, { entries }: Log): Map<string, DutyEntry[]> {
  return groupBy(entriesAfter(entries, minuteOf(date) - 1), ({ startAt }) =>
    filingDate(startAt),
  );
}

function changedEntryRecords(before: Log, after: Log): StoredRecord[] {
  const [first] = afterSharedStart(before.entries, after.entries)
    .flatMap(([entry]) => (entry ? filingDate(entry.startAt) : []))
    .sort();
  if (!first) {
    return [];
  }
  const [old, current] = [filedSince(first, before), filedSince(first, after)];
  return unique([...old.keys(), ...current.keys()]).flatMap(date => {
    const [was, value] = [old.get(date) ?? [], current.get(date) ?? []];
    return afterSharedStart(was, value).flat().length > 0
      ? { key: entriesKey(date), value }
      : [];
  });
}

/** The records to write to turn `before` into `after`. */
export function changedRecords(before: Log, after: Log): StoredRecord[] {
  const records: StoredRecord[] = [];
  if (after.driver !== before.driver) {
    records.push({ key: 'driver', value: after.driver });
  }
  records.push(...changedEntryRecords(before, after));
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
