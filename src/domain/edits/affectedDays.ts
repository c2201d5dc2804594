import { dayPage } from '../day/dayPage';
import { isDamaged } from '../day/segments';
import { wholeDaysOf } from '../day/signedContent';
import { dayRecord, withDays, type Log } from '../log';
import { datesThrough, type LogDate, type Minute } from '../time';

export interface AffectedDay {
  date: LogDate;
  damaged: boolean;
}

/** The days from `first` through `last` that read differently after a change. */
export function affectedDays(
  before: Log,
  after: Log,
  first: LogDate,
  last: LogDate,
): AffectedDay[] {
  const readBefore = wholeDaysOf(before);
  const readAfter = wholeDaysOf(after);
  return datesThrough(first, last).flatMap(date => {
    const old = readBefore(date);
    return old.content === readAfter(date).content
      ? []
      : [{ date, damaged: isDamaged(before, date, old.segments) }];
  });
}

/** A signed short-haul day's time record follows its shift, even into the next day. */
export function affectedTimeRecords(
  before: Log,
  after: Log,
  now: Minute,
): LogDate[] {
  function timeRecord(log: Log, date: LogDate): string {
    return JSON.stringify(dayPage(log, date, now).shortHaul?.timeRecords);
  }
  return Object.values(before.days)
    .filter(day => day.shortHaul && day.signed)
    .map(({ date }) => date)
    .filter(date => timeRecord(before, date) !== timeRecord(after, date));
}

export function clearSignatures(log: Log, dates: LogDate[]): Log {
  return withDays(
    log,
    dates.map(date => ({ ...dayRecord(log, date), signed: undefined })),
  );
}
