import { z } from 'zod';
import type { Inspection } from '../../domain/inspection';
import type { LogDate } from '../../domain/time';
import { dateSetSchema, datesIn, withDate } from './dateSet';
import {
  dateIn,
  dayKey,
  entriesKey,
  isOfKind,
  isRecordKey,
  kindOf,
  originalKeyOf,
  reportsKey,
  type RecordKey,
  type StoredRecord,
} from './records';

const dateByVehicleSchema = z.record(z.string(), z.iso.date());

/**
 * Says which dates hold what, so that nothing has to list or scan the keys.
 * It follows from the records alone, and is rebuilt from them if it is lost.
 */
export const catalogSchema = z.object({
  entries: dateSetSchema,
  days: dateSetSchema,
  details: dateSetSchema,
  signed: dateSetSchema,
  reports: dateSetSchema,
  openDefects: dateSetSchema,
  lastReport: dateByVehicleSchema,
  lastDefects: dateByVehicleSchema,
  damaged: z.array(z.custom<RecordKey>(isRecordKey)),
});

export type Catalog = z.infer<typeof catalogSchema>;

export const EMPTY_CATALOG: Catalog = {
  entries: {},
  days: {},
  details: {},
  signed: {},
  reports: {},
  openDefects: {},
  lastReport: {},
  lastDefects: {},
  damaged: [],
};

function withLatest(
  known: Record<string, LogDate>,
  reports: Inspection[],
  date: LogDate,
): Record<string, LogDate> {
  const later = reports.filter(
    ({ vehicleId }) => date > (known[vehicleId] ?? ''),
  );
  return {
    ...known,
    ...Object.fromEntries(later.map(r => [r.vehicleId, date])),
  };
}

function changesFrom(catalog: Catalog, record: StoredRecord): Partial<Catalog> {
  const date = dateIn(record.key);
  if (isOfKind(record, 'entries')) {
    const present =
      record.value.length > 0 || catalog.damaged.includes(record.key);
    return { entries: withDate(catalog.entries, date, present) };
  }
  if (isOfKind(record, 'day')) {
    return {
      days: withDate(catalog.days, date, true),
      details: withDate(catalog.details, date, !!record.value.details),
      signed: withDate(catalog.signed, date, !!record.value.certification),
    };
  }
  if (isOfKind(record, 'reports')) {
    const faulty = record.value.filter(({ status }) => status !== 'no_defects');
    const open = faulty.some(({ status }) => status === 'defects_open');
    return {
      reports: withDate(catalog.reports, date, true),
      openDefects: withDate(catalog.openDefects, date, open),
      lastReport: withLatest(catalog.lastReport, record.value, date),
      lastDefects: withLatest(catalog.lastDefects, faulty, date),
    };
  }
  if (isOfKind(record, 'damaged')) {
    const original = originalKeyOf(record.key);
    return {
      damaged: catalog.damaged.includes(original)
        ? catalog.damaged
        : [...catalog.damaged, original].sort(),
      entries:
        kindOf(original) === 'entries'
          ? withDate(catalog.entries, dateIn(original), true)
          : catalog.entries,
    };
  }
  return {};
}

/** Returns `catalog` itself when the records change nothing in it. */
export function catalogWith(
  catalog: Catalog,
  records: StoredRecord[],
): Catalog {
  return records.reduce((current, record) => {
    const changes = changesFrom(current, record);
    const same = Object.entries(changes).every(
      ([name, value]) => current[name as keyof Catalog] === value,
    );
    return same ? current : { ...current, ...changes };
  }, catalog);
}

export function cataloguedKeys({
  entries,
  days,
  reports,
}: Catalog): RecordKey[] {
  return [
    ...datesIn(entries).map(entriesKey),
    ...datesIn(days).map(dayKey),
    ...datesIn(reports).map(reportsKey),
  ];
}
