import {
  beginsEarlyEnough,
  cycleLookback,
  endsLateEnough,
} from '../../domain/hours/excerpt';
import { unique } from '../../domain/lists';
import { hoursOf, type Log } from '../../domain/log';
import type { Driver, LogDay } from '../../domain/records';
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
import { dayKey, daySignatureKey, entriesKey } from '../storage/records';

/** The open logbook, as queries and actions see it during their turn. */
export interface Source {
  archive: Archive;
  driver: Driver;
  now: Minute;
}

type Timeline = Pick<Log, 'entries' | 'gaps'>;

export async function readEntries(
  { archive, driver }: Source,
  utcDates: LogDate[],
): Promise<Timeline> {
  const filed = await archive.read(utcDates.map(entriesKey));
  const logBegan = driver.statement
    ? minuteOf(driver.statement.restBeganAt)
    : 0;
  return {
    entries: filed.flatMap(entries => entries ?? []),
    gaps: utcDates
      .filter(date => archive.catalog.damaged.includes(entriesKey(date)))
      .map(date => Math.max(minuteOf(date), logBegan)),
  };
}

/** A day whose signature can't be read isn't certified. */
async function readDays(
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
  const checked = (day: LogDay): LogDay =>
    unsigned.includes(day.date) ? { ...day, certification: undefined } : day;
  return Object.fromEntries(
    days.flatMap(day => (day ? [[day.date, checked(day)]] : [])),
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

  let log: Log = { driver, days, ...timeline };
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
