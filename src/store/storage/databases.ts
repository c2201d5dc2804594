import { z } from 'zod';
import { entitlementSchema } from '../../domain/entitlement';
import { RULES } from '../../domain/hours/ruleBooks';
import { unique, without } from '../../domain/lists';
import { instantSchema } from '../../domain/records';
import type { Database, StorageService } from '../../services/storage';
import { FORMAT_KEY, saveBatch } from './recordStore';
import { fromJson } from './recordText';
import { skippingUnreadable } from './unreadableRows';

const slotSchema = z.enum(['a', 'b', 'c']);
type Slot = z.infer<typeof slotSchema>;

const reminderSchema = z.object({
  key: z.enum(RULES),
  firesAt: instantSchema,
  notificationId: z.string(),
});
export type Reminder = z.infer<typeof reminderSchema>;

const draftSchema = z.looseObject({}).nullable();

/** What belongs to this phone and stays out of backups. All can be made anew. */
const PHONE_RECORDS = {
  slot: slotSchema,
  'draft/setup': draftSchema,
  'draft/fillIn': draftSchema,
  'draft/plan': draftSchema,
  /** The logbook that the last restore or switch replaced. */
  setAside: z.object({ slot: slotSchema, at: instantSchema }).nullable(),
  skippedRows: z.array(z.string()),
  roadside: z.boolean(),
  paywallDue: z.boolean(),
  entitlement: entitlementSchema,
  reminders: z.array(reminderSchema),
};
type PhoneKey = keyof typeof PHONE_RECORDS;
type PhoneValue<K extends PhoneKey> = z.infer<(typeof PHONE_RECORDS)[K]>;

/** Rises with each switch, so that the current database can be told if the pointer is lost. */
const TURN_KEY = 'turn';

/**
 * Of three databases, one holds the logbook, one may hold the logbook before it, and one is spare.
 * A restore fills the spare and then moves the pointer, so it happens completely or not at all.
 */
export class Databases {
  /** The rows that the latest failed read couldn't get. */
  unreadableRows: string[] = [];
  private skippedRows: string[] = [];
  private readonly phone: Database;
  private readonly slots: Record<Slot, Database>;
  private slot: Slot = 'a';

  constructor(storage: StorageService) {
    const maySkip = (keys: string[]): boolean => {
      this.unreadableRows = without(keys, this.skippedRows);
      return this.unreadableRows.length === 0;
    };
    this.phone = skippingUnreadable(storage.open('fourline'), () => true);
    this.slots = {
      a: skippingUnreadable(storage.open('fourline-log-a'), maySkip),
      b: skippingUnreadable(storage.open('fourline-log-b'), maySkip),
      c: skippingUnreadable(storage.open('fourline-log-c'), maySkip),
    };
  }

  private get otherSlots(): Slot[] {
    return without(slotSchema.options, [this.slot]);
  }

  async read<K extends PhoneKey>(key: K): Promise<PhoneValue<K> | undefined> {
    const texts = await this.phone.getMany([key]);
    return PHONE_RECORDS[key].safeParse(fromJson(texts[key])).data as
      | PhoneValue<K>
      | undefined;
  }

  write<K extends PhoneKey>(key: K, value: PhoneValue<K>): Promise<void> {
    return saveBatch(this.phone, { [key]: JSON.stringify(value) });
  }

  async current(): Promise<Database> {
    const [slot, skipped = []] = await Promise.all([
      this.read('slot'),
      this.read('skippedRows'),
    ]);
    this.skippedRows = unique([...this.skippedRows, ...skipped]);
    this.slot = slot ?? (await this.latestSlot());
    return this.slots[this.slot];
  }

  /** From now on those rows read as missing. It holds until a restart even if it can't be saved. */
  skipUnreadableRows(): Promise<void> {
    this.skippedRows.push(...this.unreadableRows.splice(0));
    return this.write('skippedRows', this.skippedRows).catch(() => {});
  }

  /** Makes the logbook that `fill` writes the current one. Given a time, the old one is set aside then. */
  async replaceCurrent(
    fill: (spare: Database) => Promise<void>,
    setAsideAt: string | null,
  ): Promise<void> {
    const current = await this.current();
    const kept = await this.setAside().catch(() => null);
    const spareSlot = this.otherSlots.find(slot => slot !== kept?.slot)!;
    const spare = this.slots[spareSlot];
    // A half-filled spare must pass neither for the logbook nor for one set aside.
    await this.pointAt(this.slot, kept);
    await spare.clear();
    try {
      await fill(spare);
    } catch (error) {
      await discard(spare);
      throw error;
    }
    await carryOverDamage(current, spare).catch(() => {});
    await this.switchTo(spareSlot, setAsideAt);
    if (kept) {
      await discard(this.slots[kept.slot]);
    }
  }

  async switchTo(slot: Slot, setAsideAt: string | null): Promise<void> {
    const turn = await this.turnOf(this.slot).catch(() => 0);
    await this.pointAt(
      slot,
      setAsideAt ? { slot: this.slot, at: setAsideAt } : null,
    );
    await this.slots[slot]
      .setMany({ [TURN_KEY]: String(turn + 2) })
      .catch(() => {});
  }

  /** The logbook goes after the others, so that no older copy can resurface. */
  async clearAll(): Promise<void> {
    const current = await this.current();
    for (const slot of this.otherSlots) {
      await this.slots[slot].clear();
    }
    await current.clear();
    await this.phone.clear();
  }

  async setAside(): Promise<PhoneValue<'setAside'>> {
    const kept = await this.read('setAside');
    return kept &&
      kept.slot !== this.slot &&
      (await this.turnOf(kept.slot)) >= 0
      ? kept
      : null;
  }

  private pointAt(slot: Slot, setAside: PhoneValue<'setAside'>): Promise<void> {
    return saveBatch(this.phone, {
      slot: JSON.stringify(slot),
      setAside: JSON.stringify(setAside),
    });
  }

  private async latestSlot(): Promise<Slot> {
    const [b, c] = [await this.turnOf('b'), await this.turnOf('c')];
    const turn = Math.max(b, c);
    const restored = b === turn ? 'b' : 'c';
    return turn >= 0 && turn > (await this.turnOf('a')) ? restored : 'a';
  }

  /** -1 for a database with no logbook. */
  private async turnOf(slot: Slot): Promise<number> {
    const texts = await this.slots[slot].getMany([FORMAT_KEY, TURN_KEY]);
    return texts[FORMAT_KEY] ? Number(texts[TURN_KEY]) || 0 : -1;
  }
}

/** Only frees space: if it fails, the next restore or deletion clears it. */
function discard(database: Database): Promise<void> {
  return database.clear().catch(() => {});
}

/** Damaged records outlive a restore, under names that no longer mark a day. */
async function carryOverDamage(from: Database, to: Database): Promise<void> {
  const keys = (await from.getAllKeys()).filter(key =>
    /^(kept\/)?damaged\//.test(key),
  );
  if (keys.length > 0) {
    const texts = Object.entries(await from.getMany(keys));
    await saveBatch(
      to,
      Object.fromEntries(
        texts.map(([key, text]) => [
          key.replace(/^(kept\/)?/, 'kept/'),
          text ?? '',
        ]),
      ),
    );
  }
}
