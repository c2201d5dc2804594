import { dateAt, rulesOn } from '../calendar';
import { logUntil } from '../hours/clocks';
import type { DailyRule } from '../hours/counts';
import { dailyClocksOf } from '../hours/dailyClocks';
import { judgeShift } from '../hours/readings';
import { RULE_BOOKS, type Rule } from '../hours/ruleBooks';
import { ledgerOf } from '../hours/shifts';
import {
  lengthOf,
  type HoursLog,
  type Span,
  type StatusChange,
} from '../hours/stretches';
import { sum } from '../lists';
import { inOrder } from '../log';
import type { Status } from '../records';
import { HOUR, type Minute } from '../time';
import {
  departurePosition,
  type Leg,
  type Planning,
  type PlanRequest,
} from './position';
import { earliestArrival } from './search';

export const MOST_PLANNED_MILES = 5000;
export const SLOWEST_MPH = 10;
export const USUAL_MPH = 55;

export interface Step extends Span {
  kind: 'drive' | 'work' | 'break' | 'split' | 'rest' | 'recap' | 'restart';
  status: Status;
  /** For a stop, the limit that calls for it. */
  cause?: Rule;
}

export interface Plan {
  /** From departure to arrival. */
  steps: Step[];
  arrival: Minute;
  /** The same as changes of status from now, ending with the rest on arrival. */
  changes: StatusChange[];
}

export function drivingTime(miles: number, mph: number): number {
  return Math.ceil((miles * HOUR) / mph);
}

function stopBefore(
  { from, workFrom: to }: Leg,
  tighterAtFirst: DailyRule,
  { book, restStatus }: Planning,
): Step {
  const { at, cycle, restFrom, breakEndsAt, splitEnds, owesBerth } = from;
  const stop = (kind: Step['kind'], cause: Rule): Step => ({
    from: at,
    to,
    status: restStatus,
    kind,
    cause,
  });
  const daily = from.leg?.tighterClock ?? tighterAtFirst;
  if (cycle.rested + to - at >= cycle.rules.restartHours * HOUR) {
    return stop('restart', 'cycle');
  }
  if (
    to === restFrom + book.dailyRest ||
    (owesBerth && to === from.berthFrom + book.pairing.leastBerth)
  ) {
    return stop('rest', daily);
  }
  if (to === breakEndsAt) {
    return { ...stop('break', 'break'), status: from.leg ? 'OFF' : restStatus };
  }
  return splitEnds.includes(to) ? stop('split', daily) : stop('recap', 'cycle');
}

/** Minutes past the drive and window limits in all the shifts of some changes. */
function overrunIn(
  changes: StatusChange[],
  { calendar, book }: Planning,
): number {
  const ledger = ledgerOf(
    { profile: calendar, changes },
    book,
    changes.at(-1)!.at,
  );
  return sum(
    ledger.shifts
      .flatMap(
        shift =>
          judgeShift(ledger, shift, { ...shift, beginsMidShift: false })
            .violations,
      )
      .map(lengthOf),
  );
}

/** The earliest lawful way to do some driving, by the rules that judge the log. */
export function planTrip(
  wholeLog: HoursLog,
  now: Minute,
  request: PlanRequest,
): Plan {
  const log = logUntil(wholeLog, now);
  const rules = rulesOn(log.profile, dateAt(log.profile, now));
  const current = log.changes.at(-1)?.status;
  const sleeps =
    request.split ||
    current === 'SB' ||
    log.changes.some(({ claims }) =>
      claims?.some(({ kind }) => kind === 'split'),
    );
  const planning: Planning = {
    ...request,
    calendar: log.profile,
    book: RULE_BOOKS[rules.book],
    restStatus: sleeps ? 'SB' : 'OFF',
  };
  const departure = departurePosition(log, now, rules, planning);
  const end =
    request.driving > 0 ? earliestArrival(departure, planning) : departure;
  const arrival = end.at - (end.driven - request.driving);

  const { left } = dailyClocksOf(
    ledgerOf(
      { ...log, changes: departure.changes },
      planning.book,
      departure.at,
    ),
  );
  const spans: Step[] = [];
  for (let { leg, at } = end; leg; { leg, at } = leg.from) {
    spans.unshift(
      stopBefore(
        leg,
        left.drive11 <= left.window14 ? 'drive11' : 'window14',
        planning,
      ),
      { kind: 'work', status: 'ON', from: leg.workFrom, to: leg.driveFrom },
      {
        kind: 'drive',
        status: 'D',
        from: leg.driveFrom,
        to: Math.min(at, arrival),
      },
    );
  }
  const steps = spans.filter(step => lengthOf(step) > 0);
  const plain = inOrder(
    [
      { at: now, status: planning.restStatus },
      ...steps.map(({ from, status }) => ({ at: from, status })),
      { at: arrival, status: planning.restStatus },
    ],
    ({ at }) => at,
  ).filter(({ status }, index, all) => status !== all[index - 1]?.status);

  // A plan names the split claim only if it wouldn't be lawful without.
  const claimed = plain.map(
    (change): StatusChange =>
      change.status === 'D'
        ? { ...change, claims: [{ kind: 'split' }] }
        : change,
  );
  const overrun = (changes: StatusChange[]): number =>
    overrunIn([...departure.changes.slice(0, -1), ...changes], planning);
  const unclaimed = request.split ? overrun(plain) : 0;
  return {
    steps,
    arrival,
    changes: unclaimed > 0 && unclaimed > overrun(claimed) ? claimed : plain,
  };
}

/** The plan with whole rests and, if the driver may split and that arrives sooner, the plan with splits. */
export function planLoad(
  log: HoursLog,
  now: Minute,
  request: PlanRequest,
): { whole: Plan; split: Plan | null } {
  const whole = planTrip(log, now, { ...request, split: false });
  const split = request.split ? planTrip(log, now, request) : null;
  return {
    whole,
    split: split && split.arrival < whole.arrival ? split : null,
  };
}
