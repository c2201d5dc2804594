import { daySheet } from '../day/daySheet';
import { isDamaged } from '../day/segments';
import { wholeDaysOf } from '../day/signedContent';
import { dayRecord, withDays, type Log } from '../log';
import { datesThrough, type LogDate, type Minute } from '../time';

export interface ReachedDay {
  date: LogDate;
  damaged: boolean;
}

/** The days from `first` through `last` that read differently after a change. */
export function daysReached(
  before: Log,
  after: Log,
  first: LogDate,
  last: LogDate,
): ReachedDay[] {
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
export function timeRecordsReached(
  before: Log,
  after: Log,
  now: Minute,
): LogDate[] {
  function timeRecord(log: Log, date: LogDate): string {
    const { shortHaul } = daySheet(log, date, now);
    const shifts = shortHaul?.standing === 'met' ? shortHaul.shifts : [];
    return shifts
      .map(shift => [shift.start, shift.lastWorkEnd, shift.minutesWorked])
      .join();
  }
  return Object.values(before.days)
    .filter(day => day.shortHaul && day.certification)
    .map(({ date }) => date)
    .filter(date => timeRecord(before, date) !== timeRecord(after, date));
}

export function clearCertifications(log: Log, dates: LogDate[]): Log {
  return withDays(
    log,
    dates.map(date => ({ ...dayRecord(log, date), certification: undefined })),
  );
}
