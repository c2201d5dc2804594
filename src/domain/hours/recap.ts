import { dateAt, daySpan, rulesOn } from '../calendar';
import { sum } from '../lists';
import { addDays, HOUR, type LogDate, type Minute } from '../time';
import { countCycle } from './cycle';
import { CYCLE_LIMITS, type Cycle } from './ruleBooks';
import { stretchesOf, workedBy, type HoursLog, type Span } from './stretches';

/** The recap box of a paper log. */
export interface DayRecap {
  cycleDays: number;
  usedInCycle: number;
  /** What still counts once the oldest day has dropped off. */
  carriedToTomorrow: number;
  availableTomorrow: number;
}

export interface CycleRecap {
  /** Oldest first. A restart leaves `counted` below `worked`. */
  days: {
    date: LogDate;
    worked: number;
    counted: number;
    priorMinutes: number;
  }[];
  /** The midnights that begin each `date`, if no more work is done. */
  midnights: { date: LogDate; comesBack: number; available: number }[];
  /** When the rest under way, or one begun now, is long enough to restart the cycle. */
  restartEndsAt: Minute;
}

function availableAfter(
  midnights: number,
  workByDay: number[],
  cycle: Cycle,
): number {
  const { minutes, days } = CYCLE_LIMITS[cycle];
  return Math.max(0, minutes - sum(workByDay.slice(0, days - midnights)));
}

export function dayRecap(workByDay: number[], cycle: Cycle): DayRecap {
  const { days } = CYCLE_LIMITS[cycle];
  return {
    cycleDays: days,
    usedInCycle: sum(workByDay.slice(0, days)),
    carriedToTomorrow: sum(workByDay.slice(0, days - 1)),
    availableTomorrow: availableAfter(1, workByDay, cycle),
  };
}

export function cycleRecap(log: HoursLog, now: Minute): CycleRecap {
  const today = dateAt(log.profile, now);
  const rules = rulesOn(log.profile, today);
  const { cycle, restartHours } = rules;
  const stretches = stretchesOf(log.changes, now);
  const { workByDay, rested } = countCycle(log, rules, stretches, now);
  const loggedOn = ({ from, to }: Span): number =>
    stretches.length > 0
      ? workedBy(stretches, to) - workedBy(stretches, from)
      : 0;
  const oldestFirst = workByDay.slice(0, CYCLE_LIMITS[cycle].days).reverse();
  const restSoFar = sum(oldestFirst) > 0 ? rested : 0;
  return {
    days: oldestFirst.map((counted, index) => {
      const date = addDays(today, index + 1 - oldestFirst.length);
      const priorMinutes = log.priorMinutes[date] ?? 0;
      return {
        date,
        worked: priorMinutes + loggedOn(daySpan(log.profile, date)),
        counted,
        priorMinutes,
      };
    }),
    midnights: oldestFirst.map((comesBack, index) => ({
      date: addDays(today, index + 1),
      comesBack,
      available: availableAfter(index + 1, workByDay, cycle),
    })),
    restartEndsAt: now + restartHours * HOUR - restSoFar,
  };
}
