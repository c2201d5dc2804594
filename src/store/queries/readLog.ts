import { dateAt, dayEnd } from '../../domain/calendar';
import { digestOf, wholeDaysOf } from '../../domain/day/signedContent';
import {
  beginsEarlyEnough,
  cycleLookback,
  endsLateEnough,
} from '../../domain/hours/lookback';
import { unique } from '../../domain/lists';
import {
  clearSignatures,
  entriesThrough,
  hoursOf,
  type Log,
} from '../../domain/log';
import type { Driver, DutyEntry } from '../../domain/records';
import {
  addDays,
  DAY,
  isoOf,
  minuteOf,
  utcDateOf,
  type LogDate,
  type Minute,
} from '../../domain/time';
import { NO_TRIP } from '../../domain/trip';
import {
  dateIn,
  dayKey,
  daySignatureKey,
  entriesKey,
  isOfLogDay,
} from '../storage/records';
import type { RecordStore } from '../storage/recordStore';

/** The open logbook, as queries and actions see it during their turn. */
export interface OpenLogbook {
  records: RecordStore;
  driver: Driver;
  now: Minute;
}

type Timeline = Pick<Log, 'entries' | 'gaps'>;

/**
 * A lost UTC date spans two log days, and mending the first says nothing about
 * the second, unless the driver was already logging again before it began.
 */
function gapsOf(
  { profile, priorHours }: Driver,
  utcDate: LogDate,
  entries: DutyEntry[] = [],
): Minute[] {
  const start = Math.max(
    minuteOf(utcDate),
    priorHours ? minuteOf(priorHours.restBeganAt) : 0,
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
  { records, driver }: OpenLogbook,
  utcDates: LogDate[],
): Promise<Timeline> {
  const filed = await records.read(utcDates.map(entriesKey));
  return {
    entries: filed.flatMap(entries => entries ?? []),
    gaps: utcDates.flatMap((date, index) =>
      records.damaged.includes(entriesKey(date))
        ? gapsOf(driver, date, filed[index])
        : [],
    ),
  };
}

/** The log days whose own record or signature has been found damaged. */
export function damagedDates({ damaged }: RecordStore): LogDate[] {
  return unique(damaged.filter(isOfLogDay).map(dateIn)).sort();
}

/** A lost day ends whatever trip it changed, and a day whose signature is lost is unsigned. */
export async function readDays(
  records: RecordStore,
  dates: LogDate[],
): Promise<Log['days']> {
  const doubtful = dates.filter(date =>
    records.damaged.includes(daySignatureKey(date)),
  );
  const [days, signatures] = await Promise.all([
    records.read(dates.map(dayKey)),
    records.read(doubtful.map(daySignatureKey)),
  ]);
  const unsigned = doubtful.filter((_, index) => !signatures[index]);
  return Object.fromEntries(
    dates.map((date, index) => {
      const day = days[index] ?? {
        date,
        tripChanges: records
          .datesWith('trip', { first: date, last: date })
          .map(() => ({ ...NO_TRIP, at: isoOf(minuteOf(date)) })),
      };
      return [
        date,
        unsigned.includes(date) ? { ...day, signed: undefined } : day,
      ];
    }),
  );
}

/** Nothing can truly have been done after this, even if the phone's clock is now behind. */
export function latestBelievable({
  records,
  now,
}: Pick<OpenLogbook, 'records' | 'now'>): Minute {
  const lastFiled = records.lastDateWith('entries');
  return Math.max(now, lastFiled ? minuteOf(lastFiled) + DAY : now) + DAY;
}

/**
 * The one definition of a signed day: its record holds a signature of a believable
 * date, and the day still reads as it did then. Any other signature is dropped here, as the
 * log is read, so pages, ticks and counts all agree.
 */
function withCheckedSignatures(
  logbook: OpenLogbook,
  log: Log,
  dates: LogDate[],
): Log {
  const wholeDay = wholeDaysOf(log);
  const horizon = latestBelievable(logbook);
  const altered = dates.filter(date => {
    const signed = log.days[date]?.signed;
    const holds =
      signed !== undefined &&
      minuteOf(signed.at) <= horizon &&
      signed.digest === digestOf(wholeDay(date), signed.details);
    logbook.records.noteSigned(date, holds);
    return signed && !holds;
  });
  return altered.length > 0 ? clearSignatures(log, altered) : log;
}

/**
 * Reads the days from `first` through `last`, or to the end of the log, and as
 * little around them as gives the same results as the whole log would.
 */
export async function readLog(
  logbook: OpenLogbook,
  first: LogDate,
  last?: LogDate,
): Promise<Log> {
  const { records, driver } = logbook;
  const filedBefore = (date: LogDate, most: number): LogDate[] =>
    records.datesWith('entries', { last: addDays(date, -1), most });
  const filedAfter = (date: LogDate): LogDate | undefined =>
    records.firstDateWith('entries', addDays(date, 1));

  const from = utcDateOf(cycleLookback(driver.profile, first));
  const dayBefore = addDays(first, -1);
  const dayAfter = last && addDays(last, 1);
  let earlier = filedBefore(from, 1);
  let dates = [
    ...earlier,
    ...records.datesWith('entries', { first: from, last: dayAfter }),
  ];
  const [timeline, days] = await Promise.all([
    readEntries(logbook, dates),
    readDays(
      records,
      unique([
        ...records.datesWith('trip', { last: addDays(dayBefore, -1), most: 1 }),
        ...records.datesWith('day', { first: dayBefore, last: dayAfter }),
      ]),
    ),
  ]);

  let log: Log = {
    driver,
    days,
    damagedDates: damagedDates(records),
    ...timeline,
  };
  while (earlier[0] && !beginsEarlyEnough(hoursOf(log), first)) {
    earlier = filedBefore(earlier[0], earlier.length * 2);
    dates = [...earlier, ...dates];
    log = { ...log, ...(await readEntries(logbook, dates)) };
  }
  let later = dayAfter && filedAfter(dayAfter);
  while (
    last &&
    later &&
    !endsLateEnough(hoursOf(log), { first, last }, minuteOf(later))
  ) {
    dates = [...dates, later];
    log = { ...log, ...(await readEntries(logbook, dates)) };
    later = filedAfter(later);
  }
  return withCheckedSignatures(
    logbook,
    log,
    records.datesWith('day', { first: dayBefore, last }),
  );
}
