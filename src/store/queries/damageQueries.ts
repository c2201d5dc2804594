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
import { earliestDate } from '../storage/dateSet';
import { dateIn, isOfLogDay, kindOf, type RecordKey } from '../storage/records';
import { damagedDates, readDays, readEntries, type Source } from './readLog';

/** The days that damaged records touch, by what was lost. */
export interface DamageReport {
  /** Time that is still unreadable. Entering it again takes a day off this list. */
  entries: LogDate[];
  /** Days not yet signed again. */
  days: LogDate[];
  reports: LogDate[];
  settings: boolean;
}

async function unreadableDates(
  source: Source,
  utcDate: LogDate,
): Promise<LogDate[]> {
  const { archive, driver, now } = source;
  const next = earliestDate(archive.catalog.entries, addDays(utcDate, 1));
  const timeline = await readEntries(
    source,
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

export async function damageReport(source: Source): Promise<DamageReport> {
  const { damaged } = source.archive.catalog;
  const localDates = (key: RecordKey): LogDate[] =>
    [0, DAY - 1].map(offset =>
      dateAt(source.driver.profile, minuteOf(dateIn(key)) + offset),
    );
  const ofKind = (...kinds: string[]): RecordKey[] =>
    damaged.filter(key => kinds.includes(kindOf(key)) && !isOfLogDay(key));

  const entries = await Promise.all(
    ofKind('entries').map(key => unreadableDates(source, dateIn(key))),
  );
  const days = await readDays(source.archive, damagedDates(source.archive));
  return {
    entries: unique(entries.flat()),
    days: Object.values(days)
      .filter(day => !day.certification)
      .map(({ date }) => date),
    reports: unique(ofKind('reports', 'signature').flatMap(localDates)).sort(),
    settings: ofKind('driver', 'preferences').length > 0,
  };
}
