// Stored digests are made from this text, so changing it takes a migration.
import CRC32 from 'crc-32';
import { daySpan } from '../calendar';
import { marksOf, priorMinutesByDate, type Log } from '../log';
import type { DayDetails, DutyEntry } from '../records';
import type { LogDate } from '../time';
import { changesIn, segmentsOf, type Segment } from './segments';

/** What an entry says on the page. Two that agree in this read the same. */
export function printedPart(entry: DutyEntry): string {
  const { startAt, status, special, location, odometer, remark } = entry;
  const claims = (entry.claims ?? []).map(({ kind, reason }) => [kind, reason]);
  return JSON.stringify([
    startAt,
    status,
    special,
    location,
    odometer,
    remark,
    ...claims,
  ]);
}

/**
 * All that a signature vouches for, as comparable text. It doesn't change as
 * time passes, and leaves out what is derived, such as violations.
 */
export function signedContent(day: {
  segments: Segment[];
  details: DayDetails;
  shortHaul: unknown;
  priorMinutes: number;
}): string {
  const { details, segments } = day;
  return JSON.stringify([
    segments
      .filter(({ kind }) => kind !== 'notElapsed')
      .map(({ from, kind, line, entry }) => [from, kind, line, entry?.special]),
    changesIn(segments).map(printedPart),
    details.miles,
    details.trucks.join(', '),
    details.trailers.join(', '),
    details.shipments.join(', '),
    details.coDrivers.join(', '),
    Boolean(day.shortHaul),
    day.priorMinutes,
  ]);
}

export interface WholeDay {
  segments: Segment[];
  shortHaul: boolean | undefined;
  priorMinutes: number;
}

/** Reads a log's days through to their end, whatever the time is now. */
export function wholeDaysOf(log: Log): (date: LogDate) => WholeDay {
  const marks = marksOf(log);
  const priorMinutes = priorMinutesByDate(log.driver);
  return date => {
    const { from, to } = daySpan(log.driver.profile, date);
    return {
      segments: segmentsOf(marks, from, to, to),
      shortHaul: log.days[date]?.shortHaul,
      priorMinutes: priorMinutes[date] ?? 0,
    };
  };
}

/** Kept with a signature, so that a day which has changed since can be told. */
export function digestOf(day: WholeDay, details: DayDetails): number {
  return CRC32.str(signedContent({ ...day, details }));
}
