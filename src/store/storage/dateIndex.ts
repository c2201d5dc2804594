import { z } from 'zod';
import type { Report } from '../../domain/report';
import type { LogDate } from '../../domain/time';
import { dateSetSchema, datesIn, withDate } from './dateSet';
import { describeKind, RECORD_KINDS, type Listing } from './recordKinds';
import {
  dateIn,
  isOfKind,
  isRecordKey,
  kindOf,
  originalKeyOf,
  type RecordKey,
  type StoredRecord,
} from './records';

const dateByVehicleSchema = z.record(z.string(), z.iso.date());

/**
 * Says which dates hold what, so that nothing has to list or scan the keys.
 * It follows from the records, and is rebuilt from them if it is lost.
 */
export const dateIndexSchema = z.object({
  listings: z.record(z.string(), dateSetSchema),
  lastReport: dateByVehicleSchema,
  lastDefects: dateByVehicleSchema,
  damaged: z.array(z.custom<RecordKey>(isRecordKey)),
});

export type DateIndex = z.infer<typeof dateIndexSchema>;

export const EMPTY_DATE_INDEX: DateIndex = {
  listings: {},
  lastReport: {},
  lastDefects: {},
  damaged: [],
};

/** Returns `index` itself when nothing changes. */
export function withListing(
  index: DateIndex,
  listing: Listing,
  date: LogDate,
  present: boolean,
): DateIndex {
  const before = index.listings[listing] ?? {};
  const after = withDate(before, date, present);
  return after === before
    ? index
    : { ...index, listings: { ...index.listings, [listing]: after } };
}

function withLatest(
  known: Record<string, LogDate>,
  reports: Report[],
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

/** Lost entries stay listed, so that their time shows as unreadable. */
function withDamage(index: DateIndex, key: RecordKey): DateIndex {
  const listed =
    kindOf(key) === 'entries'
      ? withListing(index, 'entries', dateIn(key), true)
      : index;
  return index.damaged.includes(key)
    ? listed
    : { ...listed, damaged: [...index.damaged, key].sort() };
}

function withRecord(index: DateIndex, record: StoredRecord): DateIndex {
  const { key, value } = record;
  if (isOfKind(record, 'damaged')) {
    return withDamage(index, originalKeyOf(key));
  }
  const date = dateIn(key);
  const listed = Object.entries(
    describeKind(kindOf(key)).listings ?? {},
  ).reduce(
    (current, [listing, belongs]) =>
      withListing(current, listing as Listing, date, belongs(value)),
    index,
  );
  if (isOfKind(record, 'reports')) {
    const faulty = record.value.filter(({ status }) => status !== 'no_defects');
    return {
      ...listed,
      lastReport: withLatest(index.lastReport, record.value, date),
      lastDefects: withLatest(index.lastDefects, faulty, date),
    };
  }
  return index.damaged.includes(key) ? withDamage(listed, key) : listed;
}

/** Returns `index` itself when the records change nothing in it. */
export function withRecords(
  index: DateIndex,
  records: StoredRecord[],
): DateIndex {
  return records.reduce(withRecord, index);
}

/** The keys of the records that the index says exist. */
export function listedKeys({ listings }: DateIndex): RecordKey[] {
  return Object.keys(RECORD_KINDS).flatMap(kind =>
    datesIn(listings[kind] ?? {}).map(date => `${kind}/${date}` as RecordKey),
  );
}
