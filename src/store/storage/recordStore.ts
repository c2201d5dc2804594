import { chunk, unique } from '../../domain/lists';
import { Refusal } from '../../domain/refusal';
import type { DateRange, LogDate } from '../../domain/time';
import type { Database } from '../../services/storage';
import { FORMAT } from '../migrations/migrations';
import { SaveFailed, type OnProgress } from '../outcomes';
import {
  dateIndexText,
  EMPTY_DATE_INDEX,
  listedKeys,
  withListing,
  withRecords,
  type DateIndex,
} from './dateIndex';
import { countDatesIn, datesIn, earliestDate } from './dateSet';
import { describeKind, type Listing } from './recordKinds';
import {
  damagedCopy,
  isOfKind,
  isRecordKey,
  kindOf,
  type RecordKey,
  type StoredRecord,
  type ValueAt,
} from './records';
import { recordFromText, textOf } from './recordText';

/** Keys that describe a database, as opposed to the driver's records in it. */
export const FORMAT_KEY = 'format';
export const DATE_INDEX_KEY = 'date-index';
/** No day can be read without the home zone, so the driver is stored twice. */
export const DRIVER_COPY_KEY = 'driver-copy';

/** Few enough keys that a batch of signatures stays small in memory. */
export const KEYS_PER_BATCH = 100;

/** In characters. Android can write a row of 2 MB, but not read it back. */
export const LONGEST_ROW = 600_000;

/** A change was planned without a record that the date index had missed. The index is mended, and nothing was saved. */
export class RecordOverlooked extends Error {}

export async function saveBatch(
  database: Database,
  batch: Record<string, string>,
): Promise<void> {
  try {
    await database.setMany(batch);
  } catch (error) {
    throw new SaveFailed(error);
  }
}

/** One database's records: checked reads, atomic writes, and look-ups by date. */
export class RecordStore {
  /** Rises when reading shows that the index was wrong about a record. */
  discoveries = 0;
  private index: DateIndex;
  private readonly cache = new Map<RecordKey, unknown>();
  private readonly unwritten = new Map<RecordKey, StoredRecord>();

  constructor(
    private readonly database: Database,
    private savedIndex?: DateIndex,
  ) {
    this.index = savedIndex ?? EMPTY_DATE_INDEX;
  }

  /** The keys whose record has ever been found damaged. */
  get damaged(): RecordKey[] {
    return this.index.damaged;
  }

  /** The latest `most` listed dates from `first` through `last`, oldest first. */
  datesWith(
    listing: Listing,
    { first, last, most }: Partial<DateRange> & { most?: number } = {},
  ): LogDate[] {
    return datesIn(this.index.listings[listing] ?? {}, first, last, most);
  }

  firstDateWith(listing: Listing, first?: LogDate): LogDate | undefined {
    return earliestDate(this.index.listings[listing] ?? {}, first);
  }

  lastDateWith(listing: Listing, last?: LogDate): LogDate | undefined {
    return this.datesWith(listing, { last, most: 1 })[0];
  }

  countDatesWith(
    listing: Listing,
    { first, last }: Partial<DateRange> = {},
  ): number {
    return countDatesIn(this.index.listings[listing] ?? {}, first, last);
  }

  get openDefects(): DateIndex['openDefects'] {
    return this.index.openDefects;
  }

  /** Every stored key, and every listed one, so that a record gone missing is noticed. */
  async allKeys(): Promise<RecordKey[]> {
    const stored = (await this.database.getAllKeys()).filter(isRecordKey);
    return unique([...stored, ...listedKeys(this.index)]).sort();
  }

  /** Lists every record again. `expected` adds keys that should exist. */
  async rebuildIndex(
    expected: string[],
    onProgress: OnProgress,
  ): Promise<void> {
    const keys = unique([...(await this.allKeys()), ...expected])
      .filter(isRecordKey)
      .filter(key => kindOf(key) !== 'signature')
      .sort();
    const batches = chunk(keys, KEYS_PER_BATCH);
    for (const [done, batch] of batches.entries()) {
      onProgress(done / batches.length);
      const records = await this.readUncached(batch);
      this.index = withRecords(this.index, records);
    }
  }

  /** Keeps the list of signed days in line with what checking a day's signature found. */
  noteSigned(date: LogDate, signed: boolean): void {
    const index = withListing(this.index, 'signed', date, signed);
    this.discoveries += Number(index !== this.index);
    this.index = index;
  }

  /** Each key is expected to exist. A damaged one reads as undefined. */
  async read<K extends RecordKey>(
    keys: K[],
  ): Promise<(ValueAt<K> | undefined)[]> {
    const missing = keys.filter(key => !this.cache.has(key));
    const found = await this.readUncached(missing);
    const fresh = new Map<RecordKey, unknown>(found.map(r => [r.key, r.value]));
    missing.forEach(key => this.remember(key, fresh.get(key)));
    return keys.map(
      key => (fresh.get(key) ?? this.cache.get(key)) as ValueAt<K> | undefined,
    );
  }

  /** Leaves out the damaged ones. */
  async readUncached(keys: RecordKey[]): Promise<StoredRecord[]> {
    const texts = keys.length > 0 ? await this.database.getMany(keys) : {};
    return keys.flatMap(key => this.accept(key, texts[key] ?? null) ?? []);
  }

  /** The stored records that differ from these, each beside its counterpart. Equal ones aren't even parsed. */
  async differingFrom(
    others: StoredRecord[],
  ): Promise<[own: StoredRecord, other: StoredRecord][]> {
    const texts = await this.database.getMany(others.map(({ key }) => key));
    return others.flatMap(other => {
      const text = texts[other.key];
      const own =
        text && text !== textOf(other) && this.accept(other.key, text);
      return own ? [[own, other]] : [];
    });
  }

  /** Checks stored text, and sets it aside if it isn't a sound record. */
  accept(key: RecordKey, text: string | null): StoredRecord | null {
    const record = recordFromText(key, text);
    if (record) {
      return record;
    }
    if (kindOf(key) === 'damaged') {
      return { key, value: text } as StoredRecord;
    }
    // What was read whole earlier is simply written back.
    const value = this.cache.get(key);
    const remembered = value ? ({ key, value } as StoredRecord) : null;
    this.discoveries += Number(!remembered && !this.damaged.includes(key));
    this.writeLater(remembered ?? damagedCopy(key, text));
    return remembered;
  }

  /** Reading never writes, so a repair or a damaged copy goes out with the next batch. */
  writeLater(record: StoredRecord): void {
    this.unwritten.set(record.key, record);
    this.index = withRecords(this.index, [record]);
  }

  unsavedDamage(): StoredRecord[] {
    return [...this.unwritten.values()].filter(record =>
      isOfKind(record, 'damaged'),
    );
  }

  /** One atomic batch. Memory changes only once storage has. */
  async write(records: StoredRecord[]): Promise<void> {
    await this.refuseToReplaceUnread(records);
    await this.writeUncached(records, LONGEST_ROW);
    records.forEach(({ key, value }) => this.remember(key, value));
  }

  /** For filling a database that nothing reads yet. */
  async writeUncached(
    records: StoredRecord[],
    longest: number = Infinity,
  ): Promise<void> {
    const index = withRecords(this.index, records);
    // An older version of the app sees this, and leaves the logbook alone.
    const batch: Record<string, string> = { [FORMAT_KEY]: String(FORMAT) };
    for (const record of [...this.unwritten.values(), ...records]) {
      batch[record.key] = textOf(record);
    }
    if (records.some(({ key }) => batch[key]!.length > longest)) {
      throw new Refusal('tooMuchInOneDay');
    }
    if (batch.driver) {
      batch[DRIVER_COPY_KEY] = batch.driver;
    }
    if (index !== this.savedIndex) {
      batch[DATE_INDEX_KEY] = dateIndexText(index);
    }
    await saveBatch(this.database, batch);
    this.index = this.savedIndex = index;
    this.unwritten.clear();
  }

  private async refuseToReplaceUnread(records: StoredRecord[]): Promise<void> {
    const unread = records
      .map(({ key }) => key)
      .filter(
        key => describeKind(kindOf(key)).listings && !this.cache.has(key),
      );
    const texts = unread.length > 0 ? await this.database.getMany(unread) : {};
    const stored = await this.read(unread.filter(key => texts[key] !== null));
    // Only an emptied list is rightly missing from the index.
    if (stored.some(value => !Array.isArray(value) || value.length > 0)) {
      await this.rebuildIndex([], () => {});
      throw new RecordOverlooked();
    }
  }

  private remember(key: RecordKey, value: unknown): void {
    if (kindOf(key) !== 'signature') {
      this.cache.set(key, value);
    }
  }
}
