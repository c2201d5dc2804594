import { dayEnd, dayStart } from '../calendar';
import { changesIn, daySheet } from '../day/daySheet';
import { isDamaged, segmentsOf, type Segment } from '../day/segments';
import { dayRecord, marksOf, statedWork, withDays, type Log } from '../log';
import type { DayDetails } from '../records';
import { datesThrough, type LogDate, type Minute } from '../time';
import { printedPart } from './entries';

/**
 * All that a signature vouches for, as comparable text. It doesn't change as
 * time passes, and leaves out what is derived, such as violations.
 */
export function signedContent(day: {
  segments: Segment[];
  details?: DayDetails;
  shortHaul: unknown;
  stated: number;
}): string {
  const { details, segments } = day;
  return JSON.stringify([
    segments
      .filter(({ kind }) => kind !== 'notElapsed')
      .map(({ from, kind, line, entry }) => [from, kind, line, entry?.special]),
    changesIn(segments).map(printedPart),
    details?.miles,
    details?.trucks || '',
    details?.trailers || '',
    details?.shippingDocs || '',
    details?.coDriver || '',
    Boolean(day.shortHaul),
    day.stated,
  ]);
}

export interface ReachedDay {
  date: LogDate;
  damaged: boolean;
}

function dayReader(
  log: Log,
): (date: LogDate) => { content: string; damaged: boolean } {
  const marks = marksOf(log);
  const { profile } = log.driver;
  return date => {
    const end = dayEnd(profile, date);
    const segments = segmentsOf(marks, dayStart(profile, date), end, end);
    const stated = statedWork(log.driver)[date] ?? 0;
    return {
      content: signedContent({ ...dayRecord(log, date), segments, stated }),
      damaged: isDamaged(log, date, segments),
    };
  };
}

/** The days from `first` through `last` that read differently after a change. */
export function daysReached(
  before: Log,
  after: Log,
  first: LogDate,
  last: LogDate,
): ReachedDay[] {
  const readBefore = dayReader(before);
  const readAfter = dayReader(after);
  return datesThrough(first, last).flatMap(date => {
    const old = readBefore(date);
    return old.content === readAfter(date).content
      ? []
      : [{ date, damaged: old.damaged }];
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
