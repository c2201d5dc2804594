import { dateAt } from '../../domain/calendar';
import { unique } from '../../domain/lists';
import { marksOf } from '../../domain/log';
import {
  addDays,
  datesThrough,
  DAY,
  minuteOf,
  utcDateOf,
  type LogDate,
} from '../../domain/time';
import { dateIn, isOfLogDay, kindOf, type RecordKey } from '../storage/records';
import {
  damagedDates,
  readDays,
  readEntries,
  type OpenLogbook,
} from './readLog';

/** The days that damaged records touch, by what was lost. */
export interface DamagedDays {
  /** Time that is still unreadable. Entering it again takes a day off this list. */
  entries: LogDate[];
  /** Days not yet signed again. */
  days: LogDate[];
  reports: LogDate[];
  settings: boolean;
}

async function unreadableDates(
  logbook: OpenLogbook,
  utcDate: LogDate,
): Promise<LogDate[]> {
  const { records, driver, now } = logbook;
  const next = records.firstDateWith('entries', addDays(utcDate, 1));
  const timeline = await readEntries(
    logbook,
    next ? [utcDate, next] : [utcDate],
  );
  const marks = marksOf(timeline);
  return marks.flatMap(({ at, entry }, index) => {
    const end = Math.min((marks[index + 1]?.at ?? Infinity) - 1, now);
    const isOwnGap = !entry && utcDateOf(at) === utcDate;
    return isOwnGap
      ? datesThrough(dateAt(driver.profile, at), dateAt(driver.profile, end))
      : [];
  });
}

export async function damagedDays(logbook: OpenLogbook): Promise<DamagedDays> {
  const { damaged } = logbook.records;
  const localDates = (key: RecordKey): LogDate[] =>
    [0, DAY - 1].map(offset =>
      dateAt(logbook.driver.profile, minuteOf(dateIn(key)) + offset),
    );
  const ofKind = (...kinds: string[]): RecordKey[] =>
    damaged.filter(key => kinds.includes(kindOf(key)) && !isOfLogDay(key));

  const entries = await Promise.all(
    ofKind('entries').map(key => unreadableDates(logbook, dateIn(key))),
  );
  const days = await readDays(logbook.records, damagedDates(logbook.records));
  return {
    entries: unique(entries.flat()),
    days: Object.values(days)
      .filter(day => !day.signed)
      .map(({ date }) => date),
    reports: unique(ofKind('reports', 'signature').flatMap(localDates)).sort(),
    settings: ofKind('driver', 'preferences').length > 0,
  };
}
