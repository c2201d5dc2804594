import { z } from 'zod';
import { entitlementSchema } from '../../domain/entitlement';
import { RULES } from '../../domain/hours/ruleBooks';
import { instantSchema } from '../../domain/records';
import type { Database, StorageService } from '../../services/storage';
import { FORMAT_KEY, saveBatch } from './recordStore';
import { fromJson } from './recordText';

const slotSchema = z.enum(['a', 'b']);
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
  roadside: z.boolean(),
  entitlement: entitlementSchema,
  reminders: z.array(reminderSchema),
};
type PhoneKey = keyof typeof PHONE_RECORDS;
type PhoneValue<K extends PhoneKey> = z.infer<(typeof PHONE_RECORDS)[K]>;

/**
 * The logbook lives in one of two databases. A restore fills the spare one and
 * then switches the pointer, so it happens completely or not at all.
 */
export class Databases {
  private readonly phone: Database;
  private readonly slots: Record<Slot, Database>;
  private slot: Slot = 'a';

  constructor(storage: StorageService) {
    this.phone = storage.open('fourline');
    this.slots = {
      a: storage.open('fourline-log-a'),
      b: storage.open('fourline-log-b'),
    };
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
    this.slot = (await this.read('slot')) ?? (await this.slotInUse());
    return this.slots[this.slot];
  }

  /** Makes the logbook that `fill` writes the current one. */
  async replaceCurrent(
    fill: (spare: Database) => Promise<void>,
  ): Promise<void> {
    const current = await this.current();
    const spare = this.slot === 'a' ? 'b' : 'a';
    // With no pointer, a half-filled spare could be taken for the logbook.
    await this.write('slot', this.slot);
    await this.slots[spare].clear();
    try {
      await fill(this.slots[spare]);
    } catch (error) {
      await discard(this.slots[spare]);
      throw error;
    }
    const wasReadable = await carryOverDamage(current, this.slots[spare]).then(
      () => true,
      () => false,
    );
    await this.write('slot', spare);
    // A logbook that can't be read may yet be recovered, so it is left as it is.
    if (wasReadable) {
      await discard(current);
    }
  }

  /** The logbook goes after the spare, so that no older copy can resurface. */
  async clearAll(): Promise<void> {
    const current = await this.current();
    await this.slots[this.slot === 'a' ? 'b' : 'a'].clear();
    await current.clear();
    await this.phone.clear();
  }

  private async slotInUse(): Promise<Slot> {
    const holdsLogbook = async (slot: Slot): Promise<boolean> =>
      Boolean((await this.slots[slot].getMany([FORMAT_KEY]))[FORMAT_KEY]);
    return (await holdsLogbook('b')) && !(await holdsLogbook('a')) ? 'b' : 'a';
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
