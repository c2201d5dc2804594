import { countLeading } from '../lists';
import type { Log, Mark } from '../log';
import type { DutyEntry, Status } from '../records';
import { DAY, minuteOf, type LogDate, type Minute } from '../time';

export type Segment = { from: Minute; to: Minute } & (
  | { kind: 'logged'; line: Status; entry: DutyEntry }
  | { kind: 'notRecorded' | 'notElapsed'; line: Status; entry?: undefined }
  | { kind: 'unreadable' | 'beforeLog'; line: null; entry?: undefined }
);

export type Totals = Record<Status, number>;

/**
 * Fills one day without a hole. An entry made this very minute has a segment
 * of no length.
 */
export function segmentsOf(
  marks: Mark[],
  start: Minute,
  end: Minute,
  now: Minute,
): Segment[] {
  const elapsedTo = Math.max(start, Math.min(now, end));
  const inForce = countLeading(marks, mark => mark.at <= start) - 1;
  const begun = countLeading(marks, mark => mark.at < end && mark.at <= now);
  const own = marks.slice(Math.max(0, inForce), begun);

  const segments = own.map(({ at, entry }, index): Segment => {
    const from = Math.max(at, start);
    const to = own[index + 1]?.at ?? elapsedTo;
    return entry
      ? { kind: 'logged', line: entry.status, entry, from, to }
      : { kind: 'unreadable', line: null, from, to };
  });

  const recordedFrom = segments[0]?.from ?? elapsedTo;
  if (recordedFrom > start) {
    segments.unshift({
      kind: 'notRecorded',
      line: 'OFF',
      from: start,
      to: recordedFrom,
    });
  }
  if (elapsedTo < end) {
    const line = segments.at(-1)?.line === 'SB' ? 'SB' : 'OFF';
    segments.push({ kind: 'notElapsed', line, from: elapsedTo, to: end });
  }
  return segments;
}

/** On a day with prior hours, the time before the first entry was not all off duty. */
export function offAnyLineIfNotRecorded(segment: Segment): Segment {
  return segment.kind === 'notRecorded'
    ? { ...segment, kind: 'beforeLog', line: null }
    : segment;
}

export function totalsOf(segments: Segment[]): Totals {
  const totals: Totals = { OFF: 0, SB: 0, D: 0, ON: 0 };
  for (const { line, from, to } of segments) {
    if (line) {
      totals[line] += to - from;
    }
  }
  return totals;
}

export function minutesOfKind(
  segments: Segment[],
  kind: Segment['kind'],
): number {
  return segments.reduce(
    (total, each) => (each.kind === kind ? total + each.to - each.from : total),
    0,
  );
}

/** Whether a lost record may have reached a day. It stays so while that is entered again. */
export function isDamaged(
  { gaps, damagedDates = [] }: Log,
  date: LogDate,
  segments: Segment[],
): boolean {
  const [start, end] = [segments[0]!.from, segments.at(-1)!.to];
  // A lost record held one day's entries, the last of which ran into the next.
  return (
    damagedDates.includes(date) ||
    minutesOfKind(segments, 'unreadable') > 0 ||
    gaps.some(at => at < end && at + 2 * DAY > start)
  );
}

export function changesIn(segments: Segment[]): DutyEntry[] {
  return segments.flatMap(({ entry, from }) =>
    entry && minuteOf(entry.startAt) === from ? [entry] : [],
  );
}
