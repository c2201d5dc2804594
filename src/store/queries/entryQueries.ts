import { dateAt } from '../../domain/calendar';
import { placesOf } from '../../domain/input/places';
import { entryInForce, marksOf } from '../../domain/log';
import type { DutyEntry } from '../../domain/records';
import { addDays, minuteOf, utcDateOf, type Minute } from '../../domain/time';
import { readEntries, readLog, type OpenLogbook } from './readLog';

/** When the record next changes after `at`. Null if it never does. */
export async function nextChangeAfter(
  logbook: OpenLogbook,
  at: Minute,
  to: 'entry' | 'anything' = 'anything',
): Promise<Minute | null> {
  const { records } = logbook;
  const first = utcDateOf(at);
  const last = records.firstDateWith('entries', addDays(first, 1)) ?? first;
  const dates = records.datesWith('entries', { first, last });
  return (
    marksOf(await readEntries(logbook, dates)).find(
      mark => mark.at > at && (mark.entry || to === 'anything'),
    )?.at ?? null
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

/** The town that the log had reached by `at`. */
export async function placeAt(
  logbook: OpenLogbook,
  at: Minute,
): Promise<string> {
  const dates = logbook.records.datesWith('entries', {
    last: utcDateOf(at),
    most: 2,
  });
  return (
    entryInForce((await readEntries(logbook, dates)).entries, at)?.location ??
    ''
  );
}

/** The places of the latest `days` logged days, newest first. */
export async function pastPlaces(
  logbook: OpenLogbook,
  days: number,
): Promise<string[]> {
  const dates =
    days > 0 ? logbook.records.datesWith('entries', { most: days }) : [];
  return placesOf((await readEntries(logbook, dates)).entries);
}
