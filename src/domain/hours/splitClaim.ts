import { dateAt, rulesOn } from '../calendar';
import type { Minute } from '../time';
import { dailyClocksOf, type DailyClocks } from './dailyClocks';
import { berthOwedFor, pairOf } from './pairs';
import { RULE_BOOKS } from './ruleBooks';
import { hasClaim, ledgerOf, type Shift } from './shifts';
import { lengthOf, type HoursLog, type Span } from './stretches';

/** What the split claim does, or would do, for the open shift. */
export interface SplitStanding {
  claimed: boolean;
  /** The short rest that it leaves out of the window. */
  rest: Span;
  driveLeft: number;
  windowLeft: number;
  /** The unbroken Sleeper that must follow. Zero if the night before already pairs. */
  owedBerth: number;
  /** Whether driving already done is a violation unless that berth is taken. */
  reliedOn: boolean;
}

/** Null where the claim makes no difference. */
export function splitStanding(
  log: HoursLog,
  now: Minute,
): SplitStanding | null {
  const book = RULE_BOOKS[rulesOn(log.profile, dateAt(log.profile, now)).book];
  const ledger = ledgerOf(log, book, now);
  const shift = ledger.shifts.at(-1);
  if (!book.sections.split || !shift || shift.closed) {
    return null;
  }
  const others = shift.claims.filter(({ kind }) => kind !== 'split');
  const clocksWith = (claims: Shift['claims']): DailyClocks =>
    dailyClocksOf({
      ...ledger,
      shifts: [...ledger.shifts.slice(0, -1), { ...shift, claims }],
    });
  const without = clocksWith(others);
  const { reading, left, overBy } = clocksWith([
    ...others,
    { kind: 'split', at: now },
  ]);
  const rest = reading?.count.leftOut;
  const reliedOn = overBy.window14 < without.overBy.window14;
  if (!rest || (left.window14 <= without.left.window14 && !reliedOn)) {
    return null;
  }
  const whole = shift.rests.find(each => each === rest);
  const paired =
    reading.pair ??
    (whole && shift.opening && pairOf(book, shift.opening, whole)?.firstIsLong);
  return {
    claimed: hasClaim(shift, 'split'),
    rest,
    driveLeft: left.drive11,
    windowLeft: left.window14,
    owedBerth: paired ? 0 : berthOwedFor(book, rest),
    reliedOn,
  };
}

/** Sleep that must be taken, or driving already done is a violation. */
export interface BerthDebt {
  minutes: number;
  /** When the Sleeper under way will be long enough. Null in any other status. */
  paidAt: Minute | null;
  shift: Shift;
}

/** The debt lasts until the driver works again, even once the rest has refilled the clocks. */
export function berthDebt(log: HoursLog, now: Minute): BerthDebt | null {
  if (!log.changes.some(({ claims }) => claims)) {
    return null;
  }
  const book = RULE_BOOKS[rulesOn(log.profile, dateAt(log.profile, now)).book];
  const { shifts, stretches } = ledgerOf(log, book, now);
  const shift = shifts.at(-1);
  const standing =
    shift && hasClaim(shift, 'split') && splitStanding(log, shift.lastWorkEnd);
  if (!standing || !standing.reliedOn) {
    return null;
  }
  const [rest, { status, from }] = [shift.rests.at(-1)!, stretches.at(-1)!];
  const minutes = standing.owedBerth;
  const slept = rest.from === shift.lastWorkEnd ? lengthOf(rest.berth) : 0;
  return slept < minutes
    ? { minutes, paidAt: status === 'SB' ? from + minutes : null, shift }
    : null;
}
