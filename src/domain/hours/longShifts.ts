// A team can split for months with no daily rest, which makes one endless shift. A day
// is judged from the part of it between a pair well before that day and a pair well
// after. The part depends on the day alone, so every screen judges that day alike.
import { countLeading } from '../lists';
import { pairOf } from './pairs';
import type { RuleBook } from './ruleBooks';
import type { Shift } from './shifts';
import type { Span } from './stretches';

/** A shift, or part of one. */
export interface ShiftPart extends Shift {
  /** Its opening rest is a pair's first, not a daily rest. */
  beginsMidShift: boolean;
}

/** Index of the latest rest that begins a pair lying wholly before the look-back. -1 if none does. */
export function cutBefore(book: RuleBook, { rests }: Shift, day: Span): number {
  const count = countLeading(
    rests,
    ({ to }) => to <= day.from - book.pairing.lookback,
  );
  for (let first = count - 2; first >= 0; first--) {
    for (let second = first + 1; second < count; second++) {
      if (pairOf(book, rests[first]!, rests[second]!)) {
        return first;
      }
    }
  }
  return -1;
}

/** Index of the earliest finished rest that ends a pair lying as far after the day. -1 if none does. */
export function cutAfter(
  book: RuleBook,
  { rests, lastWorkEnd }: Shift,
  day: Span,
): number {
  const earliest = countLeading(
    rests,
    ({ from }) => from < day.to + book.pairing.lookback,
  );
  const finished = countLeading(rests, ({ from }) => from < lastWorkEnd);
  for (let second = earliest + 1; second < finished; second++) {
    for (let first = earliest; first < second; first++) {
      if (pairOf(book, rests[first]!, rests[second]!)) {
        return second;
      }
    }
  }
  return -1;
}

export function partFor(book: RuleBook, shift: Shift, day: Span): ShiftPart {
  const [before, after] = [
    cutBefore(book, shift, day),
    cutAfter(book, shift, day),
  ];
  const [opening, closing] = [shift.rests[before], shift.rests[after]];
  const start = opening?.to ?? shift.start;
  return {
    start,
    lastWorkEnd: closing?.from ?? shift.lastWorkEnd,
    opening: opening ?? shift.opening,
    beginsMidShift: Boolean(opening),
    rests: shift.rests.slice(before + 1, closing ? after + 1 : undefined),
    closed: shift.closed || Boolean(closing),
    claims: shift.claims.filter(
      ({ at }) => at >= start && at < (closing?.to ?? Infinity),
    ),
  };
}
