import { cycleOn } from '../calendar';
import { isWork } from '../duty';
import { sum } from '../lists';
import type { Cycle } from '../records';
import { addDays, type LogDate, type Minute } from '../time';
import { CYCLE_LIMITS, RESTART_REST } from './limits';
import { tallyAt, type HoursLog } from './tally';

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
    priorMinutes: boolean;
  }[];
  /** The midnights that begin each `date`, if no more work is done. */
  midnights: { date: LogDate; comesBack: number; available: number }[];
  /** When the rest under way, or one begun now, reaches 34 hours. */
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
  const worked = { ...log.priorMinutes };
  const {
    date: today,
    workByDay,
    rested,
  } = tallyAt(log, now, {
    stretch({ status, date, at }, end) {
      if (isWork(status)) {
        worked[date] = (worked[date] ?? 0) + end - at;
      }
    },
  });
  const cycle = cycleOn(log.calendar, today);
  const oldestFirst = workByDay.slice(0, CYCLE_LIMITS[cycle].days).reverse();
  const restSoFar = sum(oldestFirst) > 0 ? rested : 0;
  return {
    days: oldestFirst.map((counted, index) => {
      const date = addDays(today, index + 1 - oldestFirst.length);
      const priorMinutes = Boolean(log.priorMinutes[date]);
      return { date, worked: worked[date] ?? 0, counted, priorMinutes };
    }),
    midnights: oldestFirst.map((comesBack, index) => ({
      date: addDays(today, index + 1),
      comesBack,
      available: availableAfter(index + 1, workByDay, cycle),
    })),
    restartEndsAt: now + RESTART_REST - restSoFar,
  };
}
