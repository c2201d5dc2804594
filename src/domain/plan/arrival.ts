import { logUntil, readClocks, type Clocks } from '../hours/clocks';
import { RULE_BOOKS } from '../hours/ruleBooks';
import { ledgerOf } from '../hours/shifts';
import { splitStanding } from '../hours/splitClaim';
import type { HoursLog } from '../hours/stretches';
import type { Minute } from '../time';
import { pairingAt } from './legs';
import type { Plan } from './plan';

export interface Arrival {
  clocks: Clocks;
  /** The rest that finishes a split begun on the way. If it is `binding`, some of the driving is lawful only with it. */
  owed: { minutes: number; inBerth: boolean; binding: boolean } | null;
}

/** How the driver's hours stand at a plan's end. */
export function onArrival(
  wholeLog: HoursLog,
  now: Minute,
  { changes, arrival, steps }: Plan,
): Arrival {
  const before = logUntil(wholeLog, now);
  const log = { ...before, changes: [...before.changes, ...changes] };
  const clocks = readClocks(log, arrival);
  const standing = splitStanding(log, arrival);
  if (standing?.claimed && standing.reliedOn && standing.owedBerth > 0) {
    return {
      clocks,
      owed: { minutes: standing.owedBerth, inBerth: true, binding: true },
    };
  }
  if (!clocks.count || !steps.some(({ kind }) => kind === 'split')) {
    return { clocks, owed: null };
  }
  const book = RULE_BOOKS[clocks.rules.book];
  const shift = ledgerOf(log, book, arrival).shifts.at(-1)!;
  const minutes =
    Math.min(...pairingAt(book, shift, clocks.count.from, arrival)) - arrival;
  return {
    clocks,
    owed:
      minutes < Infinity
        ? {
            minutes,
            inBerth: minutes >= book.pairing.leastBerth,
            binding: false,
          }
        : null,
  };
}
