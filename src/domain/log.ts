import { dateAt } from './calendar';
import { readClocks, type Clocks } from './hours/clocks';
import { readHistory, type History } from './hours/history';
import type { HoursLog } from './hours/tally';
import { countLeading } from './lists';
import type { Driver, DutyEntry, LogDay, Status } from './records';
import { earlierOf, isoOf, minuteOf, type LogDate, type Minute } from './time';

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

/** Unreadable time counts as on duty, so that it never passes for a rest. */
export function hoursOf(log: Log, unreadableAs: Status = 'ON'): HoursLog {
  return {
    calendar: log.driver.profile,
    priorMinutes: priorMinutesByDate(log.driver),
    changes: marksOf(log).map(({ at, entry }) => ({
      at,
      status: entry?.status ?? unreadableAs,
    })),
  };
}

export function clocksOf(log: Log, now: Minute): Clocks {
  return readClocks(hoursOf(log), now);
}

/** Unreadable time gives no hours back, but neither does it prove a violation. */
export function historyOf(log: Log, until: Minute): History {
  const cautious = readHistory(hoursOf(log), until);
  if (log.gaps.length === 0) {
    return cautious;
  }
  const provable = readHistory(hoursOf(log, 'OFF'), until);
  return { ...provable, workAtDayEnd: cautious.workAtDayEnd };
}

/** The entries that have begun by `at`. */
export function entriesThrough(entries: DutyEntry[], at: Minute): DutyEntry[] {
  const iso = isoOf(at);
  return entries.slice(
    0,
    countLeading(entries, entry => entry.startAt <= iso),
  );
}

/** Entries from before the phone's clock went back. They count in their time. */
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
  return log.days[date] ?? { date, shortHaul: false };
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

export function lastReading(
  entries: DutyEntry[],
  vehicleId: string | undefined,
): DutyEntry | undefined {
  return entries
    .filter(
      entry => entry.vehicleId === vehicleId && entry.odometer !== undefined,
    )
    .at(-1);
}
