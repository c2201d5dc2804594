import { dateAt } from '../../domain/calendar';
import { unique } from '../../domain/lists';
import { marksOf } from '../../domain/log';
import {
  addDays,
  datesThrough,
  DAY,
  minuteOf,
  type LogDate,
} from '../../domain/time';
import { earliestDate } from '../storage/dateSet';
import {
  dateIn,
  daySignatureKey,
  kindOf,
  type RecordKey,
} from '../storage/records';
import { readEntries, type Source } from './readLog';

/** The days that damaged records touch, by what was lost. */
export interface DamageReport {
  /** Time that is still unreadable. Entering it again takes a day off this list. */
  entries: LogDate[];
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
  const [gap, after] = marksOf({ driver, days: {}, ...timeline });
  return !gap || gap.entry
    ? []
    : datesThrough(
        dateAt(driver.profile, gap.at),
        dateAt(driver.profile, Math.min(after ? after.at - 1 : now, now)),
      );
}

export async function damageReport(source: Source): Promise<DamageReport> {
  const { damaged } = source.archive.catalog;
  const isDay = (key: RecordKey): boolean =>
    kindOf(key) === 'day' || key === daySignatureKey(dateIn(key));
  const localDates = (key: RecordKey): LogDate[] =>
    [0, DAY - 1].map(offset =>
      dateAt(source.driver.profile, minuteOf(dateIn(key)) + offset),
    );
  const ofKind = (...kinds: string[]): RecordKey[] =>
    damaged.filter(key => kinds.includes(kindOf(key)) && !isDay(key));

  const entries = await Promise.all(
    ofKind('entries').map(key => unreadableDates(source, dateIn(key))),
  );
  return {
    entries: unique(entries.flat()),
    days: unique(damaged.filter(isDay).map(dateIn)).sort(),
    reports: unique(ofKind('reports', 'signature').flatMap(localDates)).sort(),
    settings: ofKind('driver', 'preferences').length > 0,
  };
}
