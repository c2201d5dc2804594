import { dateAt, rulesOn } from '../calendar';
import { isRest, isWork } from '../duty';
import { clamp, countLeading } from '../lists';
import type { Status } from '../records';
import type { Minute } from '../time';
import { countBreak } from './breaks';
import type { DailyRule } from './counts';
import {
  countCycle,
  cycleAllows,
  cycleOverBy,
  cycleRunOuts,
  type CycleCount,
} from './cycle';
import { dailyClocksOf, dailyRunOuts, type DailyClocks } from './dailyClocks';
import type { Pair } from './pairs';
import {
  CYCLE_LIMITS,
  RULE_BOOKS,
  RULES,
  SIXTEEN_HOUR_DAY,
  WARNING_LEAD,
  type HoursRules,
  type Rule,
} from './ruleBooks';
import { hasClaim, ledgerOf, type Ledger } from './shifts';
import { isShortHaul, shortHaulOf } from './shortHaul';
import { isSixteenHourDay } from './sixteenHourDay';
import type { HoursLog, Span } from './stretches';

/** "out" is for a limit that was broken or is about to be. A lawful rest is always "fine". */
export type Urgency = 'fine' | 'near' | 'out';

export interface ClockReading {
  limit: number;
  remaining: number;
  /** Driving past the limit, and no other time. */
  overBy: number;
  urgency: Urgency;
  /** The limit doesn't bind this shift. Its clock runs on in case that changes. */
  waived?: boolean;
}

export interface RunOut {
  rule: Rule;
  at: Minute;
}

export interface Clocks {
  rules: HoursRules;
  status: Status | null;
  /** Known only within a shift: a long rest may have begun before the loaded part of the log. */
  statusSince: Minute;
  readings: Record<Exclude<Rule, 'break'>, ClockReading> & {
    break: ClockReading | null;
  };
  canDrive: {
    minutes: number;
    until: Minute;
    rule: Rule;
    urgency: Urgency;
    /** The same with breaks taken as they fall due. */
    withBreaks: number;
  };
  /** How drive and window are counted. Null when no shift is open. */
  count: { from: Minute; leftOut: Span | null; pair: Pair | null } | null;
  /** When clocks will reach 0:00 if the current status goes on. */
  runOuts: RunOut[];
  /** When the stop under way will count as the break. */
  breakEndsAt: Minute | null;
  /** Rest so far toward a restart, while cycle hours are in use. */
  restart: number | null;
}

/** Of limits that fall together, the one that takes longest to clear is named. */
const HARDEST_FIRST: Rule[] = ['cycle', 'window14', 'drive11', 'break'];

function urgencyOf(
  status: Status | null,
  left: number,
  overBy: number = 0,
): Urgency {
  if (overBy > 0 || (status === 'D' && left <= 0)) {
    return 'out';
  }
  return isWork(status) && left <= WARNING_LEAD ? 'near' : 'fine';
}

/** How long the driver could drive from a ledger's end, and which limit would stop them. */
export function drivingAllowed(
  ledger: Ledger,
  { left, limit }: DailyClocks,
  cycle: CycleCount,
): Pick<Clocks['canDrive'], 'minutes' | 'rule' | 'withBreaks'> {
  const { book, shifts, until } = ledger;
  const shift = shifts.at(-1);
  let window14 = left.window14;
  if (
    shift &&
    !shift.closed &&
    isSixteenHourDay(ledger, shift) &&
    !hasClaim(shift, 'adverse')
  ) {
    // Work past hour 16 would void the claim, and take its hours back.
    const unclaimed = Math.max(0, window14 - limit.window14 + book.window);
    window14 = clamp(
      shift.start + SIXTEEN_HOUR_DAY.window - until,
      unclaimed,
      window14,
    );
  }
  const allowed = {
    drive11: left.drive11,
    window14,
    break: book.break
      ? Math.max(0, book.break.after - countBreak(ledger)!.driven)
      : Infinity,
    cycle: cycleAllows(cycle, left.drive11 + 1),
  };
  const minutes = Math.min(
    allowed.drive11,
    window14,
    allowed.break,
    allowed.cycle,
  );
  const afterBreak = Math.min(
    allowed.drive11,
    window14 - (book.break?.length ?? 0),
    allowed.cycle,
  );
  return {
    minutes,
    rule: HARDEST_FIRST.find(rule => allowed[rule] <= minutes)!,
    withBreaks: Math.max(minutes, afterBreak),
  };
}

/** A log as far as it had come at `now`. Later entries don't count yet. */
export function logUntil(log: HoursLog, now: Minute): HoursLog {
  return {
    ...log,
    changes: log.changes.slice(
      0,
      countLeading(log.changes, ({ at }) => at <= now),
    ),
  };
}

/** `provable` is the log without its unreadable time, if it has any: only that can put a driver over. */
export function readClocks(
  wholeLog: HoursLog,
  now: Minute,
  provable?: HoursLog,
): Clocks {
  const log = logUntil(wholeLog, now);
  const rules = rulesOn(log.profile, dateAt(log.profile, now));
  const book = RULE_BOOKS[rules.book];
  const ledger = ledgerOf(log, book, now);
  const { status = null, from = now } = ledger.stretches.at(-1) ?? {};
  const daily = dailyClocksOf(ledger);
  const pause = countBreak(ledger);
  const cycle = countCycle(log, rules, ledger.stretches, now);
  const cycleLimit = CYCLE_LIMITS[rules.cycle].minutes;
  const breakWaived =
    !!daily.reading &&
    isShortHaul(shortHaulOf(log, ledger, ledger.shifts.at(-1)!));
  const breakOwed = breakWaived ? null : book.break;
  const allowed = drivingAllowed(
    breakWaived ? { ...ledger, book: { ...book, break: null } } : ledger,
    daily,
    cycle,
  );
  const proven = provable && readClocks(provable, now).readings;

  function reading(
    rule: Rule,
    limit: number,
    left: number,
    driven: number,
  ): ClockReading {
    const overBy = proven?.[rule]?.overBy ?? Math.max(0, driven);
    return {
      limit,
      remaining: Math.max(0, left),
      overBy,
      urgency: urgencyOf(status, left, overBy),
    };
  }
  const dailyReading = (rule: DailyRule): ClockReading =>
    reading(rule, daily.limit[rule], daily.left[rule], daily.overBy[rule]);
  const breakLeft = pause && book.break ? book.break.after - pause.driven : 0;
  const runOutTimes: Record<Rule, Minute[]> = {
    drive11: dailyRunOuts(log, ledger, daily, 'drive11'),
    window14: dailyRunOuts(log, ledger, daily, 'window14'),
    break:
      breakOwed && status === 'D' && breakLeft > 0 ? [now + breakLeft] : [],
    cycle: isWork(status) ? cycleRunOuts(cycle) : [],
  };

  return {
    rules,
    status,
    statusSince: daily.reading ? from : now,
    readings: {
      drive11: dailyReading('drive11'),
      window14: dailyReading('window14'),
      break: book.break && {
        ...reading('break', book.break.after, breakLeft, -breakLeft),
        ...(breakWaived && { waived: true, overBy: 0, urgency: 'fine' }),
      },
      cycle: reading(
        'cycle',
        cycleLimit,
        cycle.left,
        cycleOverBy(cycle, ledger.stretches),
      ),
    },
    canDrive: {
      ...allowed,
      until: now + allowed.minutes,
      urgency: urgencyOf(status, allowed.minutes),
    },
    count: daily.reading && {
      from: daily.reading.count.from,
      leftOut: daily.reading.count.leftOut,
      pair: daily.reading.pair,
    },
    runOuts: RULES.flatMap(rule => runOutTimes[rule].map(at => ({ rule, at }))),
    breakEndsAt:
      breakOwed && pause?.driven && status !== 'D'
        ? now + breakOwed.length - pause.stopped
        : null,
    restart: isRest(status) && cycle.left < cycleLimit ? cycle.rested : null,
  };
}
