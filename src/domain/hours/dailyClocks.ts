import { dateAt, daySpan } from '../calendar';
import { isRest, isWork } from '../duty';
import { unique } from '../lists';
import type { Minute } from '../time';
import {
  limitsAt,
  limitsOf,
  minutesLeft,
  type DailyMinutes,
  type DailyRule,
} from './counts';
import { partFor } from './longShifts';
import { leftOutOf, pairOf } from './pairs';
import { bestReading, type Reading } from './readings';
import { SIXTEEN_HOUR_DAY, WARNING_LEAD } from './ruleBooks';
import { hasClaim, ledgerOf, type Ledger } from './shifts';
import { isSixteenHourDay } from './sixteenHourDay';
import { drivenBy, type HoursLog } from './stretches';

/** The drive and window clocks at a ledger's end. */
export interface DailyClocks {
  limit: DailyMinutes;
  left: DailyMinutes;
  overBy: DailyMinutes;
  /** How they are being counted. Null when no shift is open. */
  reading: Reading | null;
}

export function dailyClocksOf(ledger: Ledger): DailyClocks {
  const { book, shifts, stretches, calendar, until } = ledger;
  const shift = shifts.at(-1);
  if (!shift || shift.closed) {
    const full = { drive11: book.drive, window14: book.window };
    return {
      limit: full,
      left: full,
      overBy: { drive11: 0, window14: 0 },
      reading: null,
    };
  }
  const limits = limitsOf(ledger, shift);
  const today = daySpan(calendar, dateAt(calendar, until));
  const reading = bestReading(ledger, partFor(book, shift, today), limits);
  const reached = limitsAt(reading.count.reached, reading.count, until);
  const driven = drivenBy(stretches, until);
  return {
    limit: limitsAt(limits, reading.count, until),
    left: minutesLeft(ledger, limits, reading.count),
    overBy: {
      drive11: Math.max(0, driven - reached.drive11),
      window14: Math.max(0, driven - reached.window14),
    },
    reading,
  };
}

/**
 * The times ahead, in order, at which the rest under way may give hours back if it goes
 * on: by pairing, by leaving the window, and last by becoming a daily rest.
 */
export function restMilestones(
  log: Pick<HoursLog, 'profile' | 'changes'>,
  ledger: Ledger,
): Minute[] {
  const { book, shifts, stretches, until } = ledger;
  const shift = shifts.at(-1);
  if (!shift || shift.closed || !isRest(stretches.at(-1)?.status)) {
    return [];
  }
  const dailyAt = shift.lastWorkEnd + book.dailyRest;
  const rest = ledgerOf(log, book, dailyAt - 1)
    .shifts.at(-1)!
    .rests.at(-1)!;
  const times = [
    hasClaim(shift, 'split') ? rest.from + book.pairing.leastRest : dailyAt,
    leftOutOf(book, rest, false)
      ? rest.berth.from + book.pairing.leastBerth
      : dailyAt,
    ...[
      hasClaim(shift, 'split') ? shift.opening : null,
      ...shift.rests.slice(0, -1),
    ].map(
      earlier =>
        (earlier && pairOf(book, earlier, rest)?.completeAt) ?? dailyAt,
    ),
    dailyAt,
  ];
  return unique(times)
    .filter(at => at > until)
    .sort((a, b) => a - b);
}

/** When a daily clock will reach 0:00 if the current status goes on. `log` ends at the ledger's end. */
export function dailyRunOuts(
  log: HoursLog,
  ledger: Ledger,
  now: DailyClocks,
  rule: DailyRule,
): Minute[] {
  const { book, stretches, shifts, until } = ledger;
  const status = stretches.at(-1)?.status;
  const running =
    rule === 'drive11'
      ? status === 'D'
      : isWork(status) || book.windowCounts === 'allTime';
  if (!running || !now.reading) {
    return [];
  }
  const lower = Math.min(now.left.drive11, now.left.window14);
  // Driving uses both clocks alike, so the best reading stays the best until the lower runs out.
  if (
    status === 'D' &&
    lower > 0 &&
    now.left[rule] === lower &&
    shifts.at(-1)!.claims.length === 0
  ) {
    return [until + lower];
  }
  // A clock can jump at these times, and otherwise only by changing its reading.
  const shift = shifts.at(-1)!;
  const jumps =
    isWork(status) && isSixteenHourDay(ledger, shift)
      ? [shift.start + SIXTEEN_HOUR_DAY.window + 1]
      : restMilestones(log, ledger);
  const times: Minute[] = [];
  let [at, left] = [until, now.left[rule]];
  while ((times.at(-1) ?? until) <= until + WARNING_LEAD) {
    const [from, hadTime] = [at, left > 0];
    at = Math.min(
      jumps.find(jump => jump > from) ?? Infinity,
      hadTime ? at + left : Infinity,
    );
    const then =
      at === Infinity ? null : dailyClocksOf(ledgerOf(log, book, at));
    if (!then?.reading) {
      break;
    }
    left = then.left[rule];
    if (hadTime && left === 0) {
      times.push(at);
    }
  }
  return times;
}
