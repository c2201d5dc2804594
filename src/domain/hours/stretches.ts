import { rulesOn, type Calendar, type DatedRules } from '../calendar';
import { isWork } from '../duty';
import { clamp, countLeading } from '../lists';
import type { Claim, DriverRules, LogDay, Status } from '../records';
import type { LogDate, Minute } from '../time';

export interface Span {
  from: Minute;
  to: Minute;
}

export function lengthOf({ from, to }: Span): number {
  return to - from;
}

export interface StatusChange {
  at: Minute;
  status: Status;
  claims?: Claim[];
}

/** All that the hours rules need to know about a log. */
export interface HoursLog {
  profile: Calendar & DatedRules;
  /** In order, at most one a minute. */
  changes: StatusChange[];
  priorMinutes: Record<LogDate, number>;
  /** For their short-haul marks, and the rules that they were signed under. */
  days: Record<LogDate, LogDay>;
}

/** A signed day keeps the rules that it was signed under. */
export function rulesJudging(
  { days, profile }: HoursLog,
  date: LogDate,
): DriverRules {
  return days[date]?.signed?.letterhead ?? rulesOn(profile, date);
}

/** Unbroken time in one status, with the minutes driven and worked before it. */
export interface Stretch extends Span {
  status: Status;
  driven: number;
  worked: number;
}

/** The last one runs to `until`, and has no length if it was entered just then. */
export function stretchesOf(changes: StatusChange[], until: Minute): Stretch[] {
  const stretches: Stretch[] = [];
  let last: Stretch | undefined;
  let driven = 0;
  let worked = 0;
  for (const { at, status } of changes) {
    if (at > until) {
      break;
    }
    if (status !== last?.status) {
      if (last) {
        last.to = at;
        driven += last.status === 'D' ? at - last.from : 0;
        worked += isWork(last.status) ? at - last.from : 0;
      }
      stretches.push((last = { status, from: at, to: until, driven, worked }));
    }
  }
  return stretches;
}

function stretchAt(stretches: Stretch[], at: Minute): Stretch {
  return stretches[
    Math.max(0, countLeading(stretches, each => each.from <= at) - 1)
  ]!;
}

/** Minutes of driving from the log's start until `at`: an odometer that counts time. */
export function drivenBy(stretches: Stretch[], at: Minute): number {
  const { status, from, to, driven } = stretchAt(stretches, at);
  return status === 'D' ? driven + clamp(at, from, to) - from : driven;
}

export function workedBy(stretches: Stretch[], at: Minute): number {
  const { status, from, to, worked } = stretchAt(stretches, at);
  return isWork(status) ? worked + clamp(at, from, to) - from : worked;
}

/** When `workedBy` reaches `minutes`. If it hasn't yet, some time after the log's end. */
export function whenWorked(stretches: Stretch[], minutes: number): Minute {
  const { from, to, worked, status } =
    stretches[countLeading(stretches, each => each.worked < minutes) - 1]!;
  return (isWork(status) ? from : to) + minutes - worked;
}

/** When the driving between two values of `drivenBy` was done. */
export function drivingBetween(
  stretches: Stretch[],
  least: number,
  most: number,
): Span[] {
  if (most <= least) {
    return [];
  }
  return stretches
    .slice(
      countLeading(stretches, each => each.driven <= least) - 1,
      countLeading(stretches, each => each.driven < most),
    )
    .filter(({ status }) => status === 'D')
    .map(({ from, to, driven }) => ({
      from: from + Math.max(0, least - driven),
      to: Math.min(to, from + most - driven),
    }));
}
