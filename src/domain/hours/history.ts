import { isWork } from '../duty';
import type { LogDate, Minute } from '../time';
import { PAIRING_RULES, type Rule } from './limits';
import { minutesLeft, tallyAt, type HoursLog, type Tally } from './tally';

/** The work between two rests of 10 hours. */
export interface Shift {
  start: Minute;
  lastWorkEnd: Minute;
  minutesWorked: number;
  /** The dates with work on them, and those with driving. */
  workDates: LogDate[];
  drivingDates: LogDate[];
  stillWorking: boolean;
  holdsPairableSleeper: boolean;
}

export interface Violation {
  rule: Rule;
  from: Minute;
  to: Minute;
  shift: Shift;
}

export interface History {
  /** In order of their start, not cut at midnight. */
  violations: Violation[];
  shifts: Shift[];
  /** What counted toward the cycle as each day ended: that day first. */
  workAtDayEnd: Map<LogDate, number[]>;
}

const LISTING_ORDER: Rule[] = ['break', 'drive11', 'window14', 'cycle'];

function addOnce(dates: LogDate[], date: LogDate): void {
  if (dates.at(-1) !== date) {
    dates.push(date);
  }
}

export function readHistory(log: HoursLog, until: Minute): History {
  const violations: Violation[] = [];
  const shifts: Shift[] = [];
  const workAtDayEnd = new Map<LogDate, number[]>();
  const latest: Partial<Record<Rule, Violation>> = {};

  function shiftFrom(start: Minute, tally: Tally): Shift {
    if (shifts.at(-1)?.start !== start) {
      shifts.push({
        start,
        lastWorkEnd: start,
        minutesWorked: 0,
        workDates: [],
        drivingDates: [],
        stillWorking: false,
        holdsPairableSleeper: false,
      });
    }
    const shift = shifts.at(-1)!;
    shift.holdsPairableSleeper = tally.pairableSleeper;
    return shift;
  }

  function judgeDriving(tally: Tally, end: Minute, shift: Shift): void {
    const left = minutesLeft(tally);
    for (const rule of LISTING_ORDER) {
      const from = tally.at + Math.max(0, left[rule]);
      if (from >= end && left[rule] > 0) {
        continue;
      }
      const previous = latest[rule];
      if (previous?.to === from) {
        previous.to = end;
      } else {
        violations.push((latest[rule] = { rule, from, to: end, shift }));
      }
    }
  }

  function stretch(tally: Tally, end: Minute): void {
    if (!isWork(tally.status) || tally.shiftStart === null) {
      return;
    }
    const shift = shiftFrom(tally.shiftStart, tally);
    shift.lastWorkEnd = end;
    shift.minutesWorked += end - tally.at;
    addOnce(shift.workDates, tally.date);
    if (tally.status === 'D') {
      addOnce(shift.drivingDates, tally.date);
      judgeDriving(tally, end, shift);
    }
  }

  function dayClosed(tally: Tally): void {
    workAtDayEnd.set(tally.date, [...tally.workByDay]);
  }

  const last = tallyAt(log, until, { stretch, dayClosed });
  dayClosed(last);
  if (last.shiftStart !== null) {
    shiftFrom(last.shiftStart, last).stillWorking = isWork(last.status);
  }
  violations.sort(
    (a, b) =>
      a.from - b.from ||
      LISTING_ORDER.indexOf(a.rule) - LISTING_ORDER.indexOf(b.rule),
  );
  return { violations, shifts, workAtDayEnd };
}

/** Whether split-sleeper pairing, which isn't applied, might have cleared it. */
export function countedWithoutPairing({ rule, shift }: Violation): boolean {
  return shift.holdsPairableSleeper && PAIRING_RULES.includes(rule);
}
