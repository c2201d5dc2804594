import type { Minute } from '../time';
import type { RuleBook } from './ruleBooks';
import type { Rest } from './shifts';
import { lengthOf, type Span } from './stretches';

/** Two rests that together stand in for a daily rest, 49 CFR 395.1(g). */
export interface Pair {
  first: Rest;
  second: Rest;
  /** Whether each has the berth that lets the other be the shorter rest. */
  firstIsLong: boolean;
  secondIsLong: boolean;
  /** When the second rest became long enough. */
  completeAt: Minute;
}

export function pairOf(
  { pairing, dailyRest }: RuleBook,
  first: Rest,
  second: Rest,
): Pair | null {
  const { leastBerth, leastRest, berthsOnly } = pairing;
  const firstBerth = lengthOf(first.berth);
  const firstAsShort = berthsOnly ? firstBerth : lengthOf(first);
  const secondAsShort = berthsOnly ? second.berth : second;

  const shortDoneAt =
    secondAsShort.from + Math.max(leastRest, dailyRest - firstBerth);
  const firstIsLong =
    firstBerth >= leastBerth && shortDoneAt <= secondAsShort.to;

  // A daily rest makes up the hours by itself, so it needs only the least berth.
  const stillOwed =
    lengthOf(second) >= dailyRest ? 0 : dailyRest - firstAsShort;
  const longDoneAt = second.berth.from + Math.max(leastBerth, stillOwed);
  const secondIsLong =
    firstAsShort >= leastRest && longDoneAt <= second.berth.to;

  if (!firstIsLong && !secondIsLong) {
    return null;
  }
  const completeAt = Math.min(
    firstIsLong ? shortDoneAt : Infinity,
    secondIsLong ? longDoneAt : Infinity,
  );
  return { first, second, firstIsLong, secondIsLong, completeAt };
}

/** What of a rest stays out of the window. Null for nothing. */
export function leftOutOf(
  { pairing }: RuleBook,
  rest: Rest,
  canBeShorter: boolean,
): Span | null {
  if (pairing.leavesOut === 'shorterRestOrBerth' && canBeShorter) {
    return rest;
  }
  return pairing.leavesOut !== 'nothing' &&
    lengthOf(rest.berth) >= pairing.leastBerth
    ? rest.berth
    : null;
}

/** The unbroken Sleeper that would pair with a short rest. */
export function berthOwedFor(
  { pairing, dailyRest }: RuleBook,
  rest: Span,
): number {
  return Math.max(pairing.leastBerth, dailyRest - lengthOf(rest));
}
