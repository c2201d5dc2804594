import { dateAt, dayEnd, type Calendar } from '../calendar';
import { isWork } from '../duty';
import { clamp, sum } from '../lists';
import type { Status } from '../records';
import { addDays, DAY, HOUR, type LogDate, type Minute } from '../time';
import {
  CYCLE_LIMITS,
  LONGEST_CYCLE_DAYS,
  WARNING_LEAD,
  type HoursRules,
} from './ruleBooks';
import {
  drivenBy,
  whenWorked,
  workedBy,
  type HoursLog,
  type Stretch,
} from './stretches';
import { drivingPast, type Violation } from './violations';

/** Where the weekly cycle stands at one minute. */
export interface CycleCount {
  calendar: Calendar;
  rules: HoursRules;
  at: Minute;
  date: LogDate;
  midnight: Minute;
  /** Work since the last restart, by day: today first. */
  workByDay: number[];
  /** Below zero when over. */
  left: number;
  rested: number;
}

/** What a run through the log leaves behind. */
export interface CycleHistory {
  violations: Violation[];
  /** What counted toward the cycle as each day ended: that day first. */
  workAtDayEnd: Map<LogDate, number[]>;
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

function setWork(count: CycleCount, workByDay: number[]): void {
  const { minutes, days } = CYCLE_LIMITS[count.rules.cycle];
  count.workByDay = workByDay;
  count.left = minutes - sum(workByDay.slice(0, days));
}

/** Lets one status run until `until`. */
export function advanceCycle(
  count: CycleCount,
  status: Status,
  until: Minute,
  history?: CycleHistory,
): void {
  const limit = CYCLE_LIMITS[count.rules.cycle].minutes;
  do {
    const end = Math.min(until, count.midnight);
    const minutes = end - count.at;
    const violation =
      status === 'D' && drivingPast('cycle', limit, count.left, count.at, end);
    if (violation) {
      history?.violations.push(violation);
    }
    if (isWork(status)) {
      count.workByDay[0]! += minutes;
      count.left -= minutes;
      count.rested = 0;
    } else {
      count.rested += minutes;
      if (count.rested >= count.rules.restartHours * HOUR) {
        setWork(
          count,
          count.workByDay.map(() => 0),
        );
      }
    }
    count.at = end;
    if (end === count.midnight) {
      history?.workAtDayEnd.set(count.date, count.workByDay);
      count.date = addDays(count.date, 1);
      count.midnight = dayEnd(count.calendar, count.date);
      setWork(count, [0, ...count.workByDay.slice(0, -1)]);
    }
  } while (count.at < until);
}

/** The count once `status` has run until `until`. The one given stays as it is. */
export function cycleAfter(
  count: CycleCount,
  status: Status,
  until: Minute,
): CycleCount {
  const ahead = { ...count, workByDay: [...count.workByDay] };
  advanceCycle(ahead, status, until);
  return ahead;
}

/** Runs the log from its first entry to `until`. */
export function countCycle(
  { profile: calendar, priorMinutes }: HoursLog,
  rules: HoursRules,
  stretches: Stretch[],
  until: Minute,
  history?: CycleHistory,
): CycleCount {
  const at = Math.min(stretches[0]?.from ?? until, until);
  const date = dateAt(calendar, at);
  const count = {
    calendar,
    rules,
    at,
    date,
    midnight: dayEnd(calendar, date),
    workByDay: [],
    left: 0,
    rested: 0,
  };
  setWork(count, priorHoursByDay(priorMinutes, date));
  for (const { status, from, to } of stretches) {
    if (from <= until) {
      advanceCycle(count, status, Math.min(to, until), history);
    }
  }
  history?.workAtDayEnd.set(count.date, count.workByDay);
  return count;
}

/**
 * When the cycle runs out under unbroken work. Hours return each midnight, so it can
 * run out again; the search ends at the first time far enough off for a reminder.
 */
export function cycleRunOuts(now: CycleCount): Minute[] {
  const times: Minute[] = [];
  const ahead = cycleAfter(now, 'ON', now.at);
  while (ahead.at < now.at + LONGEST_CYCLE_DAYS * DAY) {
    const hadHours = ahead.left > 0;
    const spentAt = ahead.at + ahead.left;
    advanceCycle(ahead, 'ON', ahead.midnight);
    if (hadHours && (spentAt < ahead.at || ahead.left <= 0)) {
      times.push(Math.min(spentAt, ahead.at));
      if (spentAt > now.at + WARNING_LEAD) {
        break;
      }
    }
  }
  return times;
}

/** How much of `wanted` minutes the cycle lets the driver work in one go, with what midnight returns. */
export function cycleAllows(count: CycleCount, wanted: number): number {
  if (count.left <= 0 || count.left >= wanted) {
    return clamp(count.left, 0, wanted);
  }
  return Math.min(wanted, cycleRunOuts(count)[0]! - count.at);
}

/** The driving among the work that has taken the cycle past its limit. */
export function cycleOverBy(
  { at, left }: CycleCount,
  stretches: Stretch[],
): number {
  if (left >= 0 || stretches.length === 0) {
    return 0;
  }
  const workedAtLimit = workedBy(stretches, at) + left;
  return (
    drivenBy(stretches, at) -
    (workedAtLimit > 0
      ? drivenBy(stretches, whenWorked(stretches, workedAtLimit))
      : 0)
  );
}
