import { cycleOn } from '../calendar';
import { isRest, isWork } from '../duty';
import type { Status } from '../records';
import { DAY, type Minute } from '../time';
import {
  BREAK_LENGTH,
  CYCLE_LIMITS,
  DAILY_REST,
  DRIVE_LIMIT,
  DRIVING_BEFORE_BREAK,
  LONGEST_CYCLE_DAYS,
  PAIRING_RULES,
  PLAUSIBLE_STRETCH,
  RULES,
  WARNING_LEAD,
  WINDOW_LIMIT,
  type Rule,
} from './limits';
import {
  advance,
  minutesLeft,
  suppose,
  tallyAt,
  type HoursLog,
  type Tally,
} from './tally';

export type Urgency = 'fine' | 'near' | 'out';

export interface ClockReading {
  limit: number;
  remaining: number;
  overBy: number;
  urgency: Urgency;
}

export interface RunOut {
  rule: Rule;
  at: Minute;
}

export interface Clocks {
  status: Status | null;
  readings: Record<Rule, ClockReading>;
  canDrive: { minutes: number; until: Minute; rule: Rule; urgency: Urgency };
  /** When clocks will reach 0:00 if the current status goes on. */
  runOuts: RunOut[];
  /** When the stop under way will count as the 30-minute break. */
  breakEndsAt: Minute | null;
  /** When the rest under way reaches 10 hours. */
  restEndsAt: Minute | null;
  /** Rest so far toward a restart, while cycle hours are in use. */
  restart: number | null;
  /** A clock has run out that split-sleeper pairing might have saved. */
  withoutPairing: boolean;
  /** When the current status began, if it has gone on too long to believe. */
  leftRunningSince: Minute | null;
}

/** Of limits that fall together, the one that takes longest to clear is named. */
const HARDEST_FIRST: Rule[] = ['cycle', 'window14', 'drive11', 'break'];

function urgencyOf(minutes: number): Urgency {
  if (minutes <= 0) {
    return 'out';
  }
  return minutes <= WARNING_LEAD ? 'near' : 'fine';
}

function reading(limit: number, left: number): ClockReading {
  return {
    limit,
    remaining: Math.max(0, left),
    overBy: Math.max(0, -left),
    urgency: urgencyOf(left),
  };
}

/**
 * When the cycle runs out under unbroken work. Hours return each midnight, so
 * it can run out again; the search ends at the first time far enough off for a
 * reminder.
 */
function cycleRunOuts(now: Tally): Minute[] {
  const times: Minute[] = [];
  const ahead = suppose(now, 'ON');
  let left = minutesLeft(ahead).cycle;
  while (ahead.at < now.at + LONGEST_CYCLE_DAYS * DAY) {
    const hadHours = left > 0;
    const spentAt = ahead.at + left;
    advance(ahead, ahead.midnight);
    left = minutesLeft(ahead).cycle;
    if (hadHours && (spentAt < ahead.at || left <= 0)) {
      times.push(Math.min(spentAt, ahead.at));
      if (spentAt > now.at + WARNING_LEAD) {
        break;
      }
    }
  }
  return times;
}

/** A daily clock runs out only if it still reads 0:00 when that time comes. */
function dailyRunOuts(now: Tally, rule: Rule, left: number): Minute[] {
  if (now.status === null || left <= 0) {
    return [];
  }
  const ahead = suppose(now, now.status);
  advance(ahead, now.at + left);
  return minutesLeft(ahead)[rule] <= 0 ? [ahead.at] : [];
}

export function readClocks(log: HoursLog, now: Minute): Clocks {
  const tally = tallyAt(log, now);
  const { status, statusSince } = tally;
  const left = minutesLeft(tally);
  const cycle = cycleOn(log.calendar, tally.date);
  const cycleLimit = CYCLE_LIMITS[cycle].minutes;
  const working = isWork(status);

  const cycleEnds = cycleRunOuts(tally);
  const drivable = { ...left, cycle: left.cycle > 0 ? cycleEnds[0]! - now : 0 };
  const minutes = Math.max(0, Math.min(...RULES.map(rule => drivable[rule])));
  const endingRule = HARDEST_FIRST.find(rule => drivable[rule] <= minutes)!;

  const runOutTimes = (rule: Rule): Minute[] => {
    if (rule === 'cycle') {
      return working ? cycleEnds : [];
    }
    return dailyRunOuts(tally, rule, left[rule]);
  };

  return {
    status,
    readings: {
      drive11: reading(DRIVE_LIMIT, left.drive11),
      window14: reading(WINDOW_LIMIT, left.window14),
      break: reading(DRIVING_BEFORE_BREAK, left.break),
      cycle: reading(cycleLimit, left.cycle),
    },
    canDrive: {
      minutes,
      until: now + minutes,
      rule: endingRule,
      urgency: urgencyOf(minutes),
    },
    runOuts: RULES.flatMap(rule => runOutTimes(rule).map(at => ({ rule, at }))),
    breakEndsAt:
      status !== 'D' && tally.drivenSinceBreak > 0
        ? now + BREAK_LENGTH - tally.notDriven
        : null,
    restEndsAt:
      isRest(status) && tally.rested < DAILY_REST
        ? now + DAILY_REST - tally.rested
        : null,
    restart: isRest(status) && left.cycle < cycleLimit ? tally.rested : null,
    withoutPairing:
      tally.pairableSleeper && PAIRING_RULES.some(rule => left[rule] <= 0),
    leftRunningSince:
      working && now - statusSince > PLAUSIBLE_STRETCH[status]
        ? statusSince
        : null,
  };
}
