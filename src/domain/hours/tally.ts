import { cycleOn, dateAt, dayEnd, type Calendar } from '../calendar';
import { isRest, isWork } from '../duty';
import { sum } from '../lists';
import type { Status } from '../records';
import { addDays, type LogDate, type Minute } from '../time';
import {
  BREAK_LENGTH,
  CYCLE_LIMITS,
  DAILY_REST,
  DRIVE_LIMIT,
  DRIVING_BEFORE_BREAK,
  LONGEST_CYCLE_DAYS,
  PAIRABLE_SLEEPER,
  RESTART_REST,
  WINDOW_LIMIT,
  type Rule,
} from './limits';

export interface StatusChange {
  at: Minute;
  status: Status;
}

/** All that the hours rules need to know about a log. */
export interface HoursLog {
  calendar: Calendar;
  /** In order, at most one a minute. */
  changes: StatusChange[];
  priorMinutes: Record<LogDate, number>;
}

/** Where the driver stands at one minute. */
export interface Tally {
  calendar: Calendar;
  at: Minute;
  date: LogDate;
  midnight: Minute;
  /** Null before the first entry. */
  status: Status | null;
  statusSince: Minute;
  shiftStart: Minute | null;
  drivenInShift: number;
  /** Whether the shift holds a sleeper period long enough to pair. */
  pairableSleeper: boolean;
  drivenSinceBreak: number;
  rested: number;
  notDriven: number;
  /** Work since the last restart, by day: today first. */
  workByDay: number[];
}

export interface Observer {
  /**
   * One status is about to run until `end`, within one day. A new status is
   * also announced at once, with an `end` of now.
   */
  stretch(tally: Tally, end: Minute): void;
  dayClosed?(tally: Tally): void;
}

/** Minutes left on each clock, below zero when over. */
export function minutesLeft(tally: Tally): Record<Rule, number> {
  const cycle = CYCLE_LIMITS[cycleOn(tally.calendar, tally.date)];
  return {
    drive11: DRIVE_LIMIT - tally.drivenInShift,
    window14: WINDOW_LIMIT - windowUsed(tally),
    break: DRIVING_BEFORE_BREAK - tally.drivenSinceBreak,
    cycle: cycle.minutes - sum(tally.workByDay.slice(0, cycle.days)),
  };
}

// These two alone say where a shift starts and what counts against its window,
// which is all that split-sleeper pairing would change.
function windowUsed(tally: Tally): number {
  return tally.shiftStart === null ? 0 : tally.at - tally.shiftStart;
}

function updateShift(tally: Tally): void {
  if (isWork(tally.status)) {
    tally.shiftStart ??= tally.at;
  } else if (tally.rested >= DAILY_REST) {
    tally.shiftStart = null;
    tally.drivenInShift = 0;
    tally.pairableSleeper = false;
  } else if (tally.status === 'SB' && tally.shiftStart !== null) {
    tally.pairableSleeper ||= tally.at - tally.statusSince >= PAIRABLE_SLEEPER;
  }
}

function enter(tally: Tally, status: Status): void {
  tally.status = status;
  tally.statusSince = tally.at;
  if (isWork(status)) {
    tally.rested = 0;
  }
  if (status === 'D') {
    tally.notDriven = 0;
  }
  updateShift(tally);
}

function elapse(tally: Tally, minutes: number): void {
  tally.at += minutes;
  if (tally.status === 'D') {
    tally.drivenInShift += minutes;
    tally.drivenSinceBreak += minutes;
  } else {
    tally.notDriven += minutes;
    if (tally.notDriven >= BREAK_LENGTH) {
      tally.drivenSinceBreak = 0;
    }
  }
  if (isRest(tally.status)) {
    tally.rested += minutes;
    if (tally.rested >= RESTART_REST) {
      tally.workByDay.fill(0);
    }
  } else if (isWork(tally.status)) {
    tally.workByDay[0]! += minutes;
  }
  updateShift(tally);
}

/** Lets the current status run on until `until`. */
export function advance(
  tally: Tally,
  until: Minute,
  observer?: Observer,
): void {
  while (tally.at < until) {
    const end = Math.min(until, tally.midnight);
    observer?.stretch(tally, end);
    elapse(tally, end - tally.at);
    if (end === tally.midnight) {
      observer?.dayClosed?.(tally);
      tally.date = addDays(tally.date, 1);
      tally.midnight = dayEnd(tally.calendar, tally.date);
      tally.workByDay.pop();
      tally.workByDay.unshift(0);
    }
  }
}

/** A copy of the tally that has just entered `status`, for looking ahead. */
export function suppose(tally: Tally, status: Status): Tally {
  const copy = { ...tally, workByDay: [...tally.workByDay] };
  enter(copy, status);
  return copy;
}

/** The prior hours that count on `date`: that day first. */
export function priorHoursByDay(
  priorMinutes: HoursLog['priorMinutes'],
  date: LogDate,
): number[] {
  return Array.from(
    { length: LONGEST_CYCLE_DAYS },
    (_, daysAgo) => priorMinutes[addDays(date, -daysAgo)] ?? 0,
  );
}

function openTally({ calendar, priorMinutes }: HoursLog, at: Minute): Tally {
  const date = dateAt(calendar, at);
  return {
    calendar,
    at,
    date,
    midnight: dayEnd(calendar, date),
    status: null,
    statusSince: at,
    shiftStart: null,
    drivenInShift: 0,
    pairableSleeper: false,
    drivenSinceBreak: 0,
    rested: 0,
    notDriven: 0,
    workByDay: priorHoursByDay(priorMinutes, date),
  };
}

/** Runs the log from its first entry to `until`. Later entries don't count. */
export function tallyAt(
  log: HoursLog,
  until: Minute,
  observer?: Observer,
): Tally {
  const tally = openTally(log, Math.min(log.changes[0]?.at ?? until, until));
  for (const { at, status } of log.changes) {
    if (at > until) {
      break;
    }
    if (status !== tally.status) {
      advance(tally, at, observer);
      enter(tally, status);
      observer?.stretch(tally, at);
    }
  }
  advance(tally, until, observer);
  return tally;
}
