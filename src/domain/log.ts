import { dateAt } from './calendar';
import { readClocks, type Clocks } from './hours/clocks';
import { judgeDays, type DayVerdict } from './hours/judgeDays';
import type { HoursLog } from './hours/stretches';
import { joinViolations, type Violation } from './hours/violations';
import { countLeading } from './lists';
import type { Driver, DutyEntry, LogDay, Status } from './records';
import {
  datesThrough,
  earlierOf,
  isoOf,
  minuteOf,
  type LogDate,
  type Minute,
} from './time';

/** A run of days from the logbook, with enough before it to judge them. */
export interface Log {
  driver: Driver;
  /** In order, at most one a minute. */
  entries: DutyEntry[];
  days: Record<LogDate, LogDay>;
  /** From each of these until the next entry, the record is unreadable. */
  gaps: Minute[];
  /** Days whose details or signature were once lost. */
  damagedDates?: LogDate[];
}

/** Where the record changes: to an entry or, with none, to unreadable time. */
export interface Mark {
  at: Minute;
  entry: DutyEntry | null;
}

const parsedEntries = new WeakMap<DutyEntry[], Mark[]>();

/** Parsing times is the dearest step, and a list of entries never changes, so it is done once. */
function entryMarks(entries: DutyEntry[]): Mark[] {
  const marks =
    parsedEntries.get(entries) ??
    entries.map(entry => ({ at: minuteOf(entry.startAt), entry }));
  parsedEntries.set(entries, marks);
  return marks;
}

export function marksOf({
  entries,
  gaps,
}: Pick<Log, 'entries' | 'gaps'>): Mark[] {
  const marks = [...entryMarks(entries)];
  for (const at of gaps) {
    const index = countLeading(marks, mark => mark.at < at);
    if (marks[index]?.at !== at) {
      marks.splice(index, 0, { at, entry: null });
    }
  }
  return marks;
}

/** Unreadable time counts as driving, so that it never gives hours back. */
export function hoursOf(log: Log, unreadableAs: Status = 'D'): HoursLog {
  return {
    profile: log.driver.profile,
    days: log.days,
    priorMinutes: priorMinutesByDate(log.driver),
    changes: marksOf(log).map(({ at, entry }) => ({
      at,
      status: entry?.status ?? unreadableAs,
      claims: entry?.claims,
    })),
  };
}

/** Unreadable time proves no violation, so here it counts as sleep. Undefined if there is none. */
function provableHoursOf(log: Log): HoursLog | undefined {
  return log.gaps.length > 0 ? hoursOf(log, 'SB') : undefined;
}

export function clocksOf(log: Log, now: Minute): Clocks {
  return readClocks(hoursOf(log), now, provableHoursOf(log));
}

export function verdictsOf(
  log: Log,
  dates: LogDate[],
  now: Minute,
): DayVerdict[] {
  const cautious = judgeDays(hoursOf(log), dates, now);
  const provable = provableHoursOf(log);
  if (!provable) {
    return cautious;
  }
  return judgeDays(provable, dates, now).map((verdict, index) => {
    const { workByDay, pairs } = cautious[index]!;
    return { ...verdict, workByDay, pairs };
  });
}

/** Every violation so far, not cut at midnight. */
export function violationsOf(log: Log, now: Minute): Violation[] {
  const { profile } = log.driver;
  const dates = datesThrough(
    dateAt(profile, marksOf(log)[0]?.at ?? now),
    dateAt(profile, now),
  );
  return joinViolations(
    verdictsOf(log, dates, now).flatMap(({ violations }) => violations),
  );
}

/** The entries that have begun by `at`. */
export function entriesThrough(entries: DutyEntry[], at: Minute): DutyEntry[] {
  const iso = isoOf(at);
  return entries.slice(
    0,
    countLeading(entries, entry => entry.startAt <= iso),
  );
}

/** Entries from before the phone's clock went back. They don't count yet. */
export function entriesAfter(entries: DutyEntry[], now: Minute): DutyEntry[] {
  return entries.slice(entriesThrough(entries, now).length);
}

export function entryInForce(
  entries: DutyEntry[],
  at: Minute,
): DutyEntry | undefined {
  return entriesThrough(entries, at).at(-1);
}

/** Undefined before the first entry, and while the latest record is unreadable. */
export function currentEntry(
  { entries, gaps }: Log,
  now: Minute,
): DutyEntry | undefined {
  const entry = entryInForce(entries, now);
  const lost =
    entry && gaps.some(at => at > minuteOf(entry.startAt) && at <= now);
  return lost ? undefined : entry;
}

/** In time order. Of two in one minute, the later in the list wins. */
export function inOrder<T>(items: T[], minute: (item: T) => Minute): T[] {
  return [...new Map(items.map(item => [minute(item), item]))]
    .sort(([a], [b]) => a - b)
    .map(([, item]) => item);
}

export function dayRecord(log: Log, date: LogDate): LogDay {
  return log.days[date] ?? { date };
}

export function withDays(log: Log, days: LogDay[]): Log {
  const changed = Object.fromEntries(days.map(day => [day.date, day]));
  return { ...log, days: { ...log.days, ...changed } };
}

/** A new zone can move the first entry a day back. Its prior hours go along. */
export function priorMinutesByDate({
  priorHours,
  profile,
}: Driver): Record<LogDate, number> {
  const work: Record<LogDate, number> = {};
  const firstDate = priorHours
    ? dateAt(profile, minuteOf(priorHours.restBeganAt))
    : '';
  for (const [priorMinutes, minutes] of Object.entries(
    priorHours?.minutesWorked ?? {},
  )) {
    const date = earlierOf(priorMinutes, firstDate);
    work[date] = (work[date] ?? 0) + minutes;
  }
  return work;
}

export function clearSignatures(log: Log, dates: LogDate[]): Log {
  return withDays(
    log,
    dates.map(date => ({ ...dayRecord(log, date), signed: undefined })),
  );
}

export function usesSleeper({ entries }: Log): boolean {
  return entries.some(({ status }) => status === 'SB');
}
