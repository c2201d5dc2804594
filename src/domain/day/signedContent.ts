// Stored digests are made from this text, so changing it takes a migration.
import CRC32 from 'crc-32';
import { dayEnd, dayStart } from '../calendar';
import { dayRecord, marksOf, priorMinutesByDate, type Log } from '../log';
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
  details?: DayDetails;
  shortHaul: unknown;
  priorMinutes: number;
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
    day.priorMinutes,
  ]);
}

export interface WholeDay {
  segments: Segment[];
  content: string;
}

/** Reads a log's days through to their end, whatever the time is now. */
export function wholeDaysOf(log: Log): (date: LogDate) => WholeDay {
  const { profile } = log.driver;
  const marks = marksOf(log);
  const priorMinutes = priorMinutesByDate(log.driver);
  return date => {
    const end = dayEnd(profile, date);
    const segments = segmentsOf(marks, dayStart(profile, date), end, end);
    return {
      segments,
      content: signedContent({
        ...dayRecord(log, date),
        segments,
        priorMinutes: priorMinutes[date] ?? 0,
      }),
    };
  };
}

/** Kept with a signature, which stands only while its day still gives the same. */
export function digestOf({ content }: WholeDay): number {
  return CRC32.str(content);
}
