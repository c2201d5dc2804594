import type { Database } from '../../services/storage';
import { UnreadableRows } from '../outcomes';

/** Never written, so that reading it tests the database alone. */
const PROBE_KEY = 'probe';

/**
 * Tells a row that can't be read from a database that can't. Such rows read as missing
 * if `maySkip` allows, and otherwise the read fails with UnreadableRows.
 */
export function skippingUnreadable(
  database: Database,
  maySkip: (keys: string[]) => boolean,
): Database {
  async function getEach(keys: string[]): ReturnType<Database['getMany']> {
    const texts: Record<string, string | null> = {};
    const unreadable: string[] = [];
    for (const key of keys) {
      const row = await database.getMany([key]).catch(() => null);
      texts[key] = row?.[key] ?? null;
      if (!row) {
        await database.getMany([PROBE_KEY]);
        unreadable.push(key);
      }
    }
    if (unreadable.length > 0 && !maySkip(unreadable)) {
      throw new UnreadableRows();
    }
    return texts;
  }
  return {
    ...database,
    getMany: keys => database.getMany(keys).catch(() => getEach(keys)),
  };
}
