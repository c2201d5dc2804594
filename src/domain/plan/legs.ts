import { drivingAllowed } from '../hours/clocks';
import { advanceCycle, cycleAfter } from '../hours/cycle';
import { dailyClocksOf } from '../hours/dailyClocks';
import { pairOf } from '../hours/pairs';
import { cycleMilestones } from '../hours/restOutlook';
import { SIXTEEN_HOUR_DAY, type RuleBook } from '../hours/ruleBooks';
import { hasClaim, ledgerOf, type Shift } from '../hours/shifts';
import type { StatusChange } from '../hours/stretches';
import { unique } from '../lists';
import { HOUR, type Minute } from '../time';
import type { Planning, Position } from './position';

/** When to set off again so that the cycle allows more: at a midnight, in time to drive through one, or after a restart. */
function cycleEnds({ cycle }: Position, { book }: Planning): Minute[] {
  return cycleMilestones(cycle).flatMap((at, index, all) => {
    const { left } =
      index === 0 ? cycle : cycleAfter(cycle, 'OFF', all[index - 1]!);
    return index < all.length - 1 && left > 0 && left < book.drive
      ? [at, at - left]
      : at;
  });
}

/** The times at which it could pay to end a stop. At any other, the stop could have ended sooner. */
export function stopEnds(position: Position, planning: Planning): Minute[] {
  const {
    at,
    driven,
    cycle,
    restFrom,
    berthFrom,
    breakEndsAt,
    splitEnds,
    owesBerth,
    leg,
  } = position;
  const { book, driving, preTrip, dock } = planning;
  const dailyAt = restFrom + book.dailyRest;
  const safeToClose = owesBerth ? berthFrom + book.pairing.leastBerth : dailyAt;
  const cycleMayBind = preTrip + dock > 0 || cycle.left < driving - driven;
  const ends = [
    breakEndsAt ?? dailyAt,
    dailyAt,
    ...splitEnds,
    ...(cycleMayBind ? cycleEnds(position, planning) : []),
  ];
  return unique(
    [...(leg ? [] : [at]), ...ends.filter(end => end > at)].map(end =>
      end < dailyAt ? end : Math.max(end, safeToClose),
    ),
  );
}

/** The other work that comes between a stop's end and the driving. */
export function workAfter(
  { leg, restFrom }: Position,
  stopEnd: Minute,
  { preTrip, dock, book }: Planning,
): number {
  if (!leg) {
    return preTrip + dock;
  }
  return stopEnd - restFrom >= book.dailyRest ? preTrip : 0;
}

/** When a rest in the berth from `from` would first pair with one of a shift's latest rests. */
export function pairingAt(
  book: RuleBook,
  shift: Shift,
  countFrom: Minute,
  from: Minute,
): Minute[] {
  const span = { from, to: from + book.dailyRest - 1 };
  return shift.rests
    .filter(rest => rest.from >= countFrom && rest.from < from)
    .flatMap(
      rest => pairOf(book, rest, { ...span, berth: span })?.completeAt ?? [],
    );
}

export interface Reached {
  position: Position;
  /** How far each clock would let the plan get, and how soon it could pair. More is better in each. */
  prospects: number[];
}

/** Ends a stop at `workFrom`, and drives for as long as the hours rules allow. Null if that gets nothing done. */
export function driveOn(
  from: Position,
  workFrom: Minute,
  planning: Planning,
): Reached | null {
  const { book, calendar, restStatus, split } = planning;
  const driveFrom = workFrom + workAfter(from, workFrom, planning);
  const isFresh = workFrom - from.restFrom >= book.dailyRest;
  const changes: StatusChange[] = isFresh ? [] : [...from.changes];
  changes.push(
    {
      at: workFrom,
      status: 'ON',
      claims: isFresh && split ? [{ kind: 'split' }] : undefined,
    },
    { at: driveFrom, status: 'D' },
  );

  const cycle = cycleAfter(from.cycle, restStatus, workFrom);
  const restarted = cycle.rested >= cycle.rules.restartHours * HOUR;
  advanceCycle(cycle, 'ON', driveFrom);
  const loads = !from.leg && planning.dock > 0;
  if (cycle.left <= 0 && !loads) {
    return null;
  }
  const ledger = ledgerOf({ profile: calendar, changes }, book, driveFrom);
  const daily = dailyClocksOf(ledger);
  const allowed = drivingAllowed(ledger, daily, cycle);
  const shift = ledger.shifts.at(-1)!;
  // Work past hour 16 would void that claim, and with it driving already done.
  const lastWork = hasClaim(shift, 'sixteen')
    ? shift.start + SIXTEEN_HOUR_DAY.window
    : Infinity;
  const minutes = Math.min(allowed.minutes, lastWork - driveFrom);
  if (minutes < (loads ? 0 : 1)) {
    return null;
  }

  const [at, driven] = [driveFrom + minutes, from.driven + minutes];
  advanceCycle(cycle, 'D', at);
  changes.push({ at, status: restStatus });
  const { drive11, window14 } = daily.left;
  const pairEnds = split
    ? pairingAt(book, shift, daily.reading!.count.from, at)
    : [];
  // A short rest in the break's place begins a pair.
  const beginsPair = split && allowed.rule === 'break' && pairEnds.length === 0;
  const restartedAt = restarted ? from.driven : from.restartedAt;
  return {
    position: {
      at,
      driven,
      changes,
      cycle,
      restFrom: at,
      berthFrom: at,
      breakEndsAt:
        book.break && minutes < Math.min(drive11, window14)
          ? at + book.break.length
          : null,
      splitEnds: beginsPair ? [at + book.pairing.leastRest] : pairEnds,
      owesBerth: false,
      restartedAt,
      leg: {
        from,
        workFrom,
        driveFrom,
        tighterClock: drive11 <= window14 ? 'drive11' : 'window14',
      },
    },
    prospects: [
      driven,
      restartedAt,
      from.driven + drive11,
      from.driven + Math.min(window14, drive11 + book.pairing.leastRest),
      driven - Math.min(...pairEnds),
    ],
  };
}
