import { clamp } from '../lists';
import type { Minute } from '../time';
import { SIXTEEN_HOUR_DAY } from './ruleBooks';
import type { Ledger, Shift } from './shifts';
import { isSixteenHourDay } from './sixteenHourDay';
import {
  drivenBy,
  drivingBetween,
  lengthOf,
  whenWorked,
  workedBy,
  type Span,
} from './stretches';
import type { Violation } from './violations';

export const DAILY_RULES = ['drive11', 'window14'] as const;
export type DailyRule = (typeof DAILY_RULES)[number];
export type DailyMinutes = Record<DailyRule, number>;

/** A shift's limits, without adverse conditions and with them. */
export interface ShiftLimits {
  plain: DailyMinutes;
  adverse: DailyMinutes;
}

/** Where the drive and window clocks count from, and what the window leaves out. */
export interface Count {
  from: Minute;
  leftOut: Span | null;
  /** When adverse conditions were claimed. Infinity if they weren't. */
  adverseAt: Minute;
  /** As values of `drivenBy`: where each limit is reached, and where the claim takes over. */
  reached: ShiftLimits;
  adverseBegins: number;
}

export function limitsOf(ledger: Ledger, shift: Shift): ShiftLimits {
  const { drive, window, adverse } = ledger.book;
  const longDay = isSixteenHourDay(ledger, shift)
    ? SIXTEEN_HOUR_DAY.window
    : null;
  return {
    plain: { drive11: drive, window14: longDay ?? window },
    adverse: {
      drive11: drive + adverse.drive,
      window14: longDay ?? window + adverse.window,
    },
  };
}

function limitsReached(
  { stretches, book }: Ledger,
  from: Minute,
  leftOut: Span | null,
  limit: DailyMinutes,
): DailyMinutes {
  let windowEnd = from + limit.window14;
  if (book.windowCounts === 'work') {
    windowEnd = whenWorked(
      stretches,
      workedBy(stretches, from) + limit.window14,
    );
  } else if (leftOut && leftOut.from < windowEnd) {
    windowEnd += lengthOf(leftOut);
  }
  return {
    drive11: drivenBy(stretches, from) + limit.drive11,
    window14: drivenBy(stretches, windowEnd),
  };
}

export function countOf(
  ledger: Ledger,
  limits: ShiftLimits,
  from: Minute,
  leftOut: Span | null,
  adverseAt: Minute,
): Count {
  const claimed = adverseAt !== Infinity;
  const plain = limitsReached(ledger, from, leftOut, limits.plain);
  return {
    from,
    leftOut,
    adverseAt,
    reached: {
      plain,
      adverse: claimed
        ? limitsReached(ledger, from, leftOut, limits.adverse)
        : plain,
    },
    adverseBegins: claimed ? drivenBy(ledger.stretches, adverseAt) : Infinity,
  };
}

function minutesPast(
  { drive11, window14 }: DailyMinutes,
  least: number,
  most: number,
): number {
  return (
    Math.max(0, most - Math.max(least, drive11)) +
    Math.max(0, most - Math.max(least, window14))
  );
}

/** Drive and window violation, added together, in the driving between two values of `drivenBy`. */
export function overrunOf(
  { reached, adverseBegins }: Count,
  least: number,
  most: number,
): number {
  if (adverseBegins >= most) {
    return minutesPast(reached.plain, least, most);
  }
  const middle = Math.max(least, adverseBegins);
  return (
    minutesPast(reached.plain, least, middle) +
    minutesPast(reached.adverse, middle, most)
  );
}

/** The same overrun, as the stretches of driving that it is made of. */
export function violationsUnder(
  { stretches }: Ledger,
  limits: ShiftLimits,
  { reached, adverseBegins }: Count,
  least: number,
  most: number,
): Violation[] {
  const middle = clamp(adverseBegins, least, most);
  const parts = [
    ['plain', least, middle],
    ['adverse', middle, most],
  ] as const;
  return parts.flatMap(([part, begins, ends]) =>
    DAILY_RULES.flatMap(rule =>
      drivingBetween(
        stretches,
        Math.max(begins, reached[part][rule]),
        ends,
      ).map(span => ({
        rule,
        limit: limits[part][rule],
        ...span,
      })),
    ),
  );
}

export function limitsAt(
  limits: ShiftLimits,
  { adverseAt }: Count,
  at: Minute,
): DailyMinutes {
  return adverseAt <= at ? limits.adverse : limits.plain;
}

/** What is left on both clocks at the ledger's end. */
export function minutesLeft(
  { stretches, book, until }: Ledger,
  limits: ShiftLimits,
  count: Count,
): DailyMinutes {
  const { from, leftOut } = count;
  const limit = limitsAt(limits, count, until);
  const windowUsed =
    book.windowCounts === 'work'
      ? workedBy(stretches, until) - workedBy(stretches, from)
      : until - from - (leftOut ? lengthOf(leftOut) : 0);
  return {
    drive11: Math.max(
      0,
      limit.drive11 - drivenBy(stretches, until) + drivenBy(stretches, from),
    ),
    window14: Math.max(0, limit.window14 - windowUsed),
  };
}
