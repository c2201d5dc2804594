import { openItemsOf } from '../../domain/report';
import type { LogDate } from '../../domain/time';
import { datesIn, withDate, type DateSet } from './dateSet';
import { describeKind, RECORD_KINDS, type Listing } from './recordKinds';
import {
  dateIn,
  isOfKind,
  kindOf,
  originalKeyOf,
  type RecordKey,
  type StoredRecord,
} from './records';
import { checksumOf, fromJson } from './recordText';

/**
 * Says which dates hold what, so that nothing has to list or scan the keys.
 * It follows from the records, and is rebuilt from them if it is lost.
 */
export interface DateIndex {
  listings: Partial<Record<string, DateSet>>;
  /** How many are open among each date's reports. */
  openDefects: Record<LogDate, number>;
  damaged: RecordKey[];
}

export const EMPTY_DATE_INDEX: DateIndex = {
  listings: {},
  openDefects: {},
  damaged: [],
};

/** One wrong bit would hide a day, and no schema could tell, so a checksum follows on a second line. */
export function dateIndexText(index: DateIndex): string {
  const text = JSON.stringify(index);
  return `${text}\n${checksumOf(text)}`;
}

export function dateIndexFrom(
  stored: string | null | undefined,
): DateIndex | undefined {
  const [text = '', checksum] = stored?.split('\n') ?? [];
  return String(checksumOf(text)) === checksum
    ? (fromJson(text) as DateIndex)
    : undefined;
}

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

function withOpenDefects(
  index: DateIndex,
  date: LogDate,
  count: number,
): DateIndex {
  const { [date]: known = 0, ...others } = index.openDefects;
  return known === count
    ? index
    : {
        ...index,
        openDefects: count > 0 ? { ...others, [date]: count } : others,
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
    const lost = originalKeyOf(key);
    return withDamage(
      kindOf(lost) === 'reports'
        ? withOpenDefects(index, dateIn(lost), 0)
        : index,
      lost,
    );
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
    return withOpenDefects(
      listed,
      date,
      record.value.flatMap(openItemsOf).length,
    );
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
