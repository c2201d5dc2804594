import { dateAt, dayEnd } from '../../domain/calendar';
import { NO_DETAILS } from '../../domain/day/details';
import {
  beginsEarlyEnough,
  cycleLookback,
  endsLateEnough,
} from '../../domain/hours/excerpt';
import { unique } from '../../domain/lists';
import { entriesThrough, hoursOf, type Log } from '../../domain/log';
import type { Driver, DutyEntry } from '../../domain/records';
import {
  addDays,
  minuteOf,
  utcDateOf,
  type LogDate,
  type Minute,
} from '../../domain/time';
import type { Archive } from '../storage/archive';
import {
  datesIn,
  earliestDate,
  FIRST_DATE,
  LAST_DATE,
} from '../storage/dateSet';
import {
  dateIn,
  dayKey,
  daySignatureKey,
  entriesKey,
  isOfLogDay,
} from '../storage/records';

/** The open logbook, as queries and actions see it during their turn. */
export interface Source {
  archive: Archive;
  driver: Driver;
  now: Minute;
}

type Timeline = Pick<Log, 'entries' | 'gaps'>;

/**
 * A lost UTC date spans two log days, and mending the first says nothing about
 * the second, unless the driver was already logging again before it began.
 */
function gapsOf(
  { profile, statement }: Driver,
  utcDate: LogDate,
  entries: DutyEntry[] = [],
): Minute[] {
  const start = Math.max(
    minuteOf(utcDate),
    statement ? minuteOf(statement.restBeganAt) : 0,
  );
  const midnight = dayEnd(profile, dateAt(profile, start));
  const resumed = entriesThrough(entries, midnight).some(
    ({ source }) => source !== 'manual_edit',
  );
  return resumed || utcDateOf(midnight) !== utcDate
    ? [start]
    : [start, midnight];
}

export async function readEntries(
  { archive, driver }: Source,
  utcDates: LogDate[],
): Promise<Timeline> {
  const filed = await archive.read(utcDates.map(entriesKey));
  return {
    entries: filed.flatMap(entries => entries ?? []),
    gaps: utcDates.flatMap((date, index) =>
      archive.catalog.damaged.includes(entriesKey(date))
        ? gapsOf(driver, date, filed[index])
        : [],
    ),
  };
}

/** The log days whose own record or signature has been found damaged. */
export function damagedDates({ catalog }: Archive): LogDate[] {
  return unique(catalog.damaged.filter(isOfLogDay).map(dateIn)).sort();
}

/** A lost day carries no details over, and a lost signature certifies nothing. */
export async function readDays(
  archive: Archive,
  dates: LogDate[],
): Promise<Log['days']> {
  const doubtful = dates.filter(date =>
    archive.catalog.damaged.includes(daySignatureKey(date)),
  );
  const [days, signatures] = await Promise.all([
    archive.read(dates.map(dayKey)),
    archive.read(doubtful.map(daySignatureKey)),
  ]);
  const unsigned = doubtful.filter((_, index) => !signatures[index]);
  return Object.fromEntries(
    dates.map((date, index) => {
      const day = days[index] ?? {
        date,
        shortHaul: false,
        details: NO_DETAILS,
      };
      return [
        date,
        unsigned.includes(date) ? { ...day, certification: undefined } : day,
      ];
    }),
  );
}

/**
 * Reads the days from `first` through `last`, or to the end of the log, and as
 * little around them as gives the same results as the whole log would.
 */
export async function readLog(
  source: Source,
  first: LogDate,
  last?: LogDate,
): Promise<Log> {
  const { archive, driver } = source;
  const { entries: filed, days: recorded, details } = archive.catalog;
  const filedBefore = (date: LogDate, most: number): LogDate[] =>
    datesIn(filed, FIRST_DATE, addDays(date, -1), most);
  const filedAfter = (date: LogDate): LogDate | undefined =>
    earliestDate(filed, addDays(date, 1));

  const from = utcDateOf(cycleLookback(driver.profile, first));
  const dayBefore = addDays(first, -1);
  const dayAfter = last ? addDays(last, 1) : LAST_DATE;
  let earlier = filedBefore(from, 1);
  let dates = [...earlier, ...datesIn(filed, from, dayAfter)];
  const [timeline, days] = await Promise.all([
    readEntries(source, dates),
    readDays(
      archive,
      unique([
        ...datesIn(details, FIRST_DATE, dayBefore, 1),
        ...datesIn(recorded, dayBefore, dayAfter),
      ]),
    ),
  ]);

  let log: Log = {
    driver,
    days,
    damagedDates: damagedDates(archive),
    ...timeline,
  };
  while (earlier[0] && !beginsEarlyEnough(hoursOf(log), first)) {
    earlier = filedBefore(earlier[0], earlier.length * 2);
    dates = [...earlier, ...dates];
    log = { ...log, ...(await readEntries(source, dates)) };
  }
  let later = last && filedAfter(dayAfter);
  while (
    last &&
    later &&
    !endsLateEnough(hoursOf(log), last, minuteOf(later))
  ) {
    dates = [...dates, later];
    log = { ...log, ...(await readEntries(source, dates)) };
    later = filedAfter(later);
  }
  return log;
}
