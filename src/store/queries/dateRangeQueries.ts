import { dateAt } from '../../domain/calendar';
import { marksOf } from '../../domain/log';
import type { DutyEntry } from '../../domain/records';
import { minuteOf, type LogDate } from '../../domain/time';
import { readEntries, type OpenLogbook } from './readLog';

function logOpening(logbook: OpenLogbook): ReturnType<typeof readEntries> {
  const first = logbook.records.firstDateWith('entries');
  return readEntries(logbook, first ? [first] : []);
}

export async function firstEntry(
  logbook: OpenLogbook,
): Promise<DutyEntry | null> {
  return (await logOpening(logbook)).entries[0] ?? null;
}

export async function firstLoggedDate(
  logbook: OpenLogbook,
): Promise<LogDate | null> {
  const [first] = marksOf(await logOpening(logbook));
  return first ? dateAt(logbook.driver.profile, first.at) : null;
}

export interface LogbookDateRange {
  /** The dates of the first and last entry. Null with none. */
  span: [LogDate, LogDate] | null;
  signedDays: number;
}

export async function logbookDateRange(
  logbook: OpenLogbook,
): Promise<LogbookDateRange> {
  const { records } = logbook;
  const first = await firstLoggedDate(logbook);
  const last = (
    await readEntries(logbook, records.datesWith('entries', { most: 1 }))
  ).entries.at(-1);
  return {
    span: first
      ? [
          first,
          dateAt(
            logbook.driver.profile,
            last ? minuteOf(last.startAt) : logbook.now,
          ),
        ]
      : null,
    signedDays: records.countDatesWith('signed'),
  };
}
