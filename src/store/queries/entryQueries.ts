import { dateAt } from '../../domain/calendar';
import { marksOf } from '../../domain/log';
import type { DutyEntry } from '../../domain/records';
import { addDays, minuteOf, utcDateOf, type Minute } from '../../domain/time';
import { datesIn, earliestDate } from '../storage/dateSet';
import { readEntries, readLog, type Source } from './readLog';

/** When the record next changes after `at`. Null if it never does. */
export async function nextChangeAfter(
  source: Source,
  at: Minute,
): Promise<Minute | null> {
  const { entries: filed } = source.archive.catalog;
  const date = utcDateOf(at);
  const dates = datesIn(
    filed,
    date,
    earliestDate(filed, addDays(date, 1)) ?? date,
  );
  return (
    marksOf(await readEntries(source, dates)).find(mark => mark.at > at)?.at ??
    null
  );
}

/** An entry as it is stored now. Null if it has been deleted, or moved far. */
export async function storedEntry(
  source: Source,
  id: string,
  startAt: string,
): Promise<DutyEntry | null> {
  const date = dateAt(source.driver.profile, minuteOf(startAt));
  return (
    (await readLog(source, date, date)).entries.find(
      entry => entry.id === id,
    ) ?? null
  );
}
