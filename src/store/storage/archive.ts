import type { Database } from '../../shared/services/storage';
import { catalogWith, type Catalog } from './catalog';
import {
  checkRecord,
  damagedCopy,
  FORMAT,
  fromJson,
  isOfKind,
  kindOf,
  type RecordKey,
  type StoredRecord,
  type ValueAt,
} from './records';

/** Keys that describe a database, as opposed to the driver's records in it. */
export const FORMAT_KEY = 'format';
export const CATALOG_KEY = 'catalog';
/** No day can be read without the home zone, so the driver is stored twice. */
export const DRIVER_COPY_KEY = 'driver-copy';

/** Storage refused a write. None of it was saved. */
export class SaveFailed extends Error {
  constructor(readonly reason: unknown) {
    super('Storage refused a write');
    this.name = 'SaveFailed';
  }
}

/** Validated reads and atomic writes of one database's records. */
export class Archive {
  private readonly cache = new Map<RecordKey, unknown>();
  private readonly unwritten = new Map<RecordKey, StoredRecord>();
  private savedCatalog: Catalog | null;

  constructor(
    readonly database: Database,
    public catalog: Catalog,
    catalogIsSaved: boolean = false,
  ) {
    this.savedCatalog = catalogIsSaved ? catalog : null;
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

  /** Checks stored text, and sets it aside if it isn't a sound record. */
  accept(key: RecordKey, text: string | null): StoredRecord | null {
    const record = checkRecord(key, fromJson(text));
    if (record) {
      return record;
    }
    if (kindOf(key) === 'damaged') {
      return checkRecord(key, text);
    }
    // What was read whole earlier is simply written back.
    const remembered = checkRecord(key, this.cache.get(key));
    this.writeLater(remembered ?? damagedCopy(key, text));
    return remembered;
  }

  /** Reading never writes, so a repair or a damaged copy goes out with the next batch. */
  writeLater(record: StoredRecord): void {
    this.unwritten.set(record.key, record);
    this.catalog = catalogWith(this.catalog, [record]);
  }

  unsavedDamage(): StoredRecord[] {
    return [...this.unwritten.values()].filter(record =>
      isOfKind(record, 'damaged'),
    );
  }

  /** One atomic batch. Memory changes only once storage has. */
  async write(records: StoredRecord[]): Promise<void> {
    await this.writeUncached(records);
    records.forEach(({ key, value }) => this.remember(key, value));
  }

  /** For filling a database that nothing reads yet. */
  async writeUncached(records: StoredRecord[]): Promise<void> {
    const catalog = catalogWith(this.catalog, records);
    const batch: Record<string, string> = {};
    for (const { key, value } of [...this.unwritten.values(), ...records]) {
      batch[key] = JSON.stringify(value);
    }
    if (batch.driver) {
      batch[DRIVER_COPY_KEY] = batch.driver;
      batch[FORMAT_KEY] = JSON.stringify(FORMAT);
    }
    if (catalog !== this.savedCatalog) {
      batch[CATALOG_KEY] = JSON.stringify(catalog);
    }
    await saveBatch(this.database, batch);
    this.catalog = this.savedCatalog = catalog;
    this.unwritten.clear();
  }

  private remember(key: RecordKey, value: unknown): void {
    if (kindOf(key) !== 'signature') {
      this.cache.set(key, value);
    }
  }
}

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
