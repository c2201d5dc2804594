import { countBreak } from '../hours/breaks';
import type { DailyRule } from '../hours/counts';
import { countCycle, type CycleCount } from '../hours/cycle';
import { restMilestones } from '../hours/dailyClocks';
import type { HoursRules, RuleBook } from '../hours/ruleBooks';
import { hasClaim, ledgerOf } from '../hours/shifts';
import { splitStanding } from '../hours/splitClaim';
import type { HoursLog, StatusChange } from '../hours/stretches';
import type { Claim } from '../records';
import type { Minute } from '../time';

/** What the driver asks about, in minutes. */
export interface PlanRequest {
  driving: number;
  departure: Minute;
  /** On duty before setting off, and after each daily rest. */
  preTrip: number;
  /** On duty once, before the first driving. */
  dock: number;
  split: boolean;
}

/** What holds throughout one search. */
export interface Planning extends PlanRequest {
  calendar: HoursLog['profile'];
  book: RuleBook;
  restStatus: 'OFF' | 'SB';
}

/** Where a plan stands when the truck stops. */
export interface Position {
  at: Minute;
  driven: number;
  /** The open shift and the rest before it, ending with the rest that begins or goes on here. */
  changes: StatusChange[];
  cycle: CycleCount;
  /** When that rest and its berth began, and when the stop will count as the break. */
  restFrom: Minute;
  berthFrom: Minute;
  breakEndsAt: Minute | null;
  /** When the rest could give hours back before it is a daily rest. */
  splitEnds: Minute[];
  /** Driving already done is lawful only if the rest that ends the shift has a berth. */
  owesBerth: boolean;
  /** The driving done when the cycle last restarted. -1 if it hasn't. */
  restartedAt: number;
  /** How it was reached. Null at departure. */
  leg: Leg | null;
}

/** A stop, any other work, and then all the driving that is lawful. */
export interface Leg {
  from: Position;
  workFrom: Minute;
  driveFrom: Minute;
  /** The daily clock that has less left when the driving ends. */
  tighterClock: DailyRule;
}

/** The start of every plan: the driver rests from now until departure. */
export function departurePosition(
  log: HoursLog,
  now: Minute,
  rules: HoursRules,
  planning: Planning,
): Position {
  const { book, departure: at, restStatus, split } = planning;
  const claims: Claim[] | undefined = split ? [{ kind: 'split' }] : undefined;
  const resting = {
    ...log,
    changes: [...log.changes, { at: now, status: restStatus, claims }],
  };
  const ledger = ledgerOf(resting, book, at);
  const shift = ledger.shifts.at(-1);
  const pause = countBreak(ledger);
  const restFrom = shift?.lastWorkEnd ?? -Infinity;
  const berthFrom = ledger.stretches.at(-1)!.from;
  // Only a 16-hour claim looks further back than its own shift.
  const since =
    shift && hasClaim(shift, 'sixteen')
      ? -Infinity
      : shift?.opening?.from ?? -Infinity;
  const changes = resting.changes.filter(change => change.at >= since);
  const logged = changes.slice(0, -1);
  const standing =
    shift && logged.some(change => change.claims)
      ? splitStanding({ ...log, changes: logged }, restFrom)
      : null;
  return {
    at,
    driven: 0,
    changes,
    cycle: countCycle(resting, rules, ledger.stretches, at),
    restFrom,
    berthFrom,
    breakEndsAt:
      book.break && pause?.driven
        ? at + book.break.length - pause.stopped
        : null,
    splitEnds: split
      ? [
          ...restMilestones({ ...log, changes }, ledger),
          restFrom + book.pairing.leastRest,
          berthFrom + book.pairing.leastBerth,
        ]
      : [],
    owesBerth:
      !!standing?.claimed && standing.reliedOn && standing.owedBerth > 0,
    restartedAt: -1,
    leg: null,
  };
}
