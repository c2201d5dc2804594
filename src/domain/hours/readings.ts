import { remembered } from '../lists';
import type { Minute } from '../time';
import {
  countOf,
  DAILY_RULES,
  limitsAt,
  limitsOf,
  minutesLeft,
  overrunOf,
  violationsUnder,
  type Count,
  type ShiftLimits,
} from './counts';
import type { ShiftPart } from './longShifts';
import { leftOutOf, pairOf, type Pair } from './pairs';
import { hasClaim, type Ledger, type Shift } from './shifts';
import { drivenBy, lengthOf, type Span } from './stretches';
import type { Violation } from './violations';

/** One way of pairing a shift's rests, as a chain from its latest count back to its first. */
export interface Reading {
  count: Count;
  /** The pair that began this count. Null for the count from the shift's start. */
  pair: Pair | null;
  earlier: Reading | null;
  /** The value of `drivenBy` from which this count judges the driving. */
  begins: number;
  /** Minutes of violation before that. */
  overrun: number;
  pairCount: number;
}

function overrunBy(
  { count, begins, overrun }: Reading,
  driven: number,
): number {
  return overrun + overrunOf(count, begins, driven);
}

/** The reading with less violation so far or, among equals, with fewer pairs. */
function kinderOf(a: Reading | undefined, b: Reading, driven: number): Reading {
  return a &&
    (overrunBy(a, driven) - overrunBy(b, driven) || a.pairCount - b.pairCount) <
      0
    ? a
    : b;
}

/** For each of the first `count` rests, the best reading whose last pair ends there or earlier. */
function bestByRest(
  endingAt: Reading[][],
  count: number,
  driven: number,
): (Reading | undefined)[] {
  let best: Reading | undefined;
  return endingAt.slice(0, count).map(readings => {
    for (const reading of readings) {
      best = kinderOf(best, reading, driven);
    }
    return best;
  });
}

function windowStart({ from, leftOut }: Count): Minute {
  return from + (leftOut ? lengthOf(leftOut) : 0);
}

/** Of two readings that end at one rest, whether the one that counts from later is never the worse. */
function outdoes(later: Reading, other: Reading): boolean {
  return (
    later.overrun <= other.overrun &&
    windowStart(later.count) >= windowStart(other.count) &&
    later.count.adverseAt <= other.count.adverseAt
  );
}

/**
 * Every reading that could turn out best, by dynamic programming. What follows a pair
 * depends only on that pair, so each pair keeps just the best way of reaching it.
 */
function candidateReadings(
  ledger: Ledger,
  shift: ShiftPart,
  limits: ShiftLimits,
): Reading[] {
  const { book, stretches } = ledger;
  const { start, opening, claims } = shift;
  const splitClaimed = hasClaim(shift, 'split');
  const adverseFrom = (at: Minute): Minute =>
    claims.find(claim => claim.kind === 'adverse' && claim.at >= at)?.at ??
    Infinity;

  const firstReadings = new Map<Span | null, Reading>();
  const fromStart = (leftOut: Span | null): Reading =>
    remembered(firstReadings, leftOut, () => ({
      count: countOf(ledger, limits, start, leftOut, adverseFrom(start)),
      pair: null,
      earlier: null,
      begins: drivenBy(stretches, start),
      overrun: 0,
      pairCount: 0,
    }));

  const rests = shift.rests.filter(
    rest => lengthOf(rest) >= book.pairing.leastRest,
  );
  // Past this much driving, a count from the shift's start can't be free of violation.
  const lawfulUnpaired = drivenBy(stretches, start) + limits.adverse.drive11;
  const beatsUnpaired = (
    reading: Reading | undefined,
    driven: number,
  ): boolean =>
    reading !== undefined &&
    driven > lawfulUnpaired &&
    overrunBy(reading, driven) === 0;
  if (
    opening &&
    (shift.beginsMidShift ||
      (splitClaimed && lengthOf(opening) >= book.dailyRest))
  ) {
    rests.unshift(opening);
  }

  const endingAt = rests.map((): Reading[] => []);
  rests.forEach((second, secondIndex) => {
    const begins = drivenBy(stretches, second.from);
    const kept = endingAt[secondIndex]!;
    let bestBy: (Reading | undefined)[] | undefined;
    for (let index = secondIndex - 1; index >= 0; index--) {
      const first = rests[index]!;
      // With no violation to take back, a rest this far off could only leave less.
      if (
        kept[0]?.overrun === 0 &&
        claims.length === 0 &&
        windowStart(kept[0].count) >= first.to + lengthOf(second)
      ) {
        break;
      }
      const pair = pairOf(book, first, second);
      if (
        !pair ||
        (first === opening && !shift.beginsMidShift && !pair.firstIsLong)
      ) {
        continue;
      }
      let earlier = endingAt[index]![0]!;
      if (!beatsUnpaired(earlier, begins)) {
        bestBy ??= bestByRest(endingAt, secondIndex, begins);
        const asFirstPair = fromStart(
          first === opening ? null : leftOutOf(book, first, pair.secondIsLong),
        );
        earlier = kinderOf(bestBy[index], asFirstPair, begins);
      }
      const leftOut = leftOutOf(book, second, pair.firstIsLong);
      const reading = {
        count: countOf(
          ledger,
          limits,
          first.to,
          leftOut,
          adverseFrom(pair.completeAt),
        ),
        pair,
        earlier,
        begins,
        overrun: overrunBy(earlier, begins),
        pairCount: earlier.pairCount + 1,
      };
      if (!kept.some(later => outdoes(later, reading))) {
        kept.push(reading);
      }
    }
  });
  const paired = ([] as Reading[]).concat(...endingAt);
  if (beatsUnpaired(paired.at(-1), drivenBy(stretches, shift.lastWorkEnd))) {
    return paired;
  }
  const lone = rests
    .filter(rest => rest !== opening)
    .map(rest => leftOutOf(book, rest, splitClaimed && !shift.closed));
  return [...[null, ...lone].map(fromStart), ...paired];
}

/**
 * The reading with the fewest minutes of violation. Among equals, the one with most
 * left now, and then the one with fewest pairs, so that none is named needlessly.
 */
export function bestReading(
  ledger: Ledger,
  shift: ShiftPart,
  limits: ShiftLimits,
): Reading {
  const driven = drivenBy(ledger.stretches, shift.lastWorkEnd);
  const readings = candidateReadings(ledger, shift, limits);
  const overruns = readings.map(reading => overrunBy(reading, driven));
  const least = Math.min(...overruns);
  return readings
    .filter((_, index) => overruns[index] === least)
    .map(reading => {
      const { drive11, window14 } = shift.closed
        ? limits.plain
        : minutesLeft(ledger, limits, reading.count);
      return { reading, drive11, window14, lower: Math.min(drive11, window14) };
    })
    .reduce((a, b) =>
      (b.lower - a.lower ||
        b.drive11 - a.drive11 ||
        b.window14 - a.window14 ||
        a.reading.pairCount - b.reading.pairCount) > 0
        ? b
        : a,
    ).reading;
}

export interface ShiftVerdict {
  reading: Reading;
  limits: ShiftLimits;
  pairs: Pair[];
  violations: Violation[];
}

export function judgeShift(
  ledger: Ledger,
  shift: Shift,
  part: ShiftPart,
): ShiftVerdict {
  const limits = limitsOf(ledger, shift);
  const reading = bestReading(ledger, part, limits);
  const verdict: ShiftVerdict = { reading, limits, pairs: [], violations: [] };
  let ends = drivenBy(ledger.stretches, part.lastWorkEnd);
  for (let link: Reading | null = reading; link; link = link.earlier) {
    if (link.pair) {
      verdict.pairs.unshift(link.pair);
    }
    if (overrunOf(link.count, link.begins, ends) > 0) {
      verdict.violations.unshift(
        ...violationsUnder(ledger, limits, link.count, link.begins, ends),
      );
    }
    ends = link.begins;
  }

  const { until, stretches } = ledger;
  const latest = stretches.at(-1)!;
  // Driving entered this very minute has no length yet, and is marked at once.
  if (!part.closed && latest.status === 'D' && latest.from === until) {
    const left = minutesLeft(ledger, limits, reading.count);
    const limit = limitsAt(limits, reading.count, until);
    for (const rule of DAILY_RULES.filter(each => left[each] === 0)) {
      verdict.violations.push({
        rule,
        limit: limit[rule],
        from: until,
        to: until,
      });
    }
  }
  return verdict;
}
