import { dateAt } from '../../domain/calendar';
import { marksOf } from '../../domain/log';
import type { DutyEntry } from '../../domain/records';
import { minuteOf, type LogDate } from '../../domain/time';
import {
  countDatesIn,
  datesIn,
  earliestDate,
  FIRST_DATE,
  LAST_DATE,
} from '../storage/dateSet';
import { readEntries, type Source } from './readLog';

function logOpening(source: Source): ReturnType<typeof readEntries> {
  const first = earliestDate(source.archive.catalog.entries);
  return readEntries(source, first ? [first] : []);
}

export async function firstEntry(source: Source): Promise<DutyEntry | null> {
  return (await logOpening(source)).entries[0] ?? null;
}

export async function firstLoggedDate(source: Source): Promise<LogDate | null> {
  const [first] = marksOf(await logOpening(source));
  return first ? dateAt(source.driver.profile, first.at) : null;
}

export interface LogbookExtent {
  /** The dates of the first and last entry. Null with none. */
  span: [LogDate, LogDate] | null;
  signedDays: number;
}

export async function logbookExtent(source: Source): Promise<LogbookExtent> {
  const { entries, signed } = source.archive.catalog;
  const first = await firstLoggedDate(source);
  const last = (
    await readEntries(source, datesIn(entries, FIRST_DATE, LAST_DATE, 1))
  ).entries.at(-1);
  return {
    span: first
      ? [
          first,
          dateAt(
            source.driver.profile,
            last ? minuteOf(last.startAt) : source.now,
          ),
        ]
      : null,
    signedDays: countDatesIn(signed, FIRST_DATE, LAST_DATE),
  };
}
