import { dateAt } from '../../domain/calendar';
import { marksOf } from '../../domain/log';
import type { DutyEntry } from '../../domain/records';
import { addDays, minuteOf, utcDateOf, type Minute } from '../../domain/time';
import { readEntries, readLog, type OpenLogbook } from './readLog';

/** When the record next changes after `at`. Null if it never does. */
export async function nextChangeAfter(
  logbook: OpenLogbook,
  at: Minute,
): Promise<Minute | null> {
  const { records } = logbook;
  const first = utcDateOf(at);
  const last = records.firstDateWith('entries', addDays(first, 1)) ?? first;
  const dates = records.datesWith('entries', { first, last });
  return (
    marksOf(await readEntries(logbook, dates)).find(mark => mark.at > at)?.at ??
    null
  );
}

/** An entry as it is stored now. Null if it has been deleted, or moved far. */
export async function storedEntry(
  logbook: OpenLogbook,
  id: string,
  startAt: string,
): Promise<DutyEntry | null> {
  const date = dateAt(logbook.driver.profile, minuteOf(startAt));
  return (
    (await readLog(logbook, date, date)).entries.find(
      entry => entry.id === id,
    ) ?? null
  );
}
