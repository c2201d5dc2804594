import { dayEnd, dayStart, type Calendar } from '../calendar';
import { isRest } from '../duty';
import { addDays, type LogDate, type Minute } from '../time';
import { DAILY_REST, LONGEST_CYCLE_DAYS } from './limits';
import type { HoursLog, StatusChange } from './tally';

/** The earliest minute that counts toward the cycle on `date`. */
export function cycleLookback(calendar: Calendar, date: LogDate): Minute {
  return dayStart(calendar, addDays(date, 1 - LONGEST_CYCLE_DAYS));
}

/** Whether the driver has 10 hours of rest behind them at some time in a span. */
function isRestedWithin(
  changes: StatusChange[],
  from: Minute,
  to: Minute,
): boolean {
  let restBegan: Minute | null = null;
  return changes.some(({ at, status }, index) => {
    restBegan = isRest(status) ? restBegan ?? at : null;
    const end = Math.min(changes[index + 1]?.at ?? to, to);
    return restBegan !== null && end >= from && end - restBegan >= DAILY_REST;
  });
}

/**
 * Whether part of a log gives the same results from `date` on as the whole
 * log: it spans the cycle, and holds a rest that reset the daily clocks.
 */
export function beginsEarlyEnough(
  { calendar, changes }: HoursLog,
  date: LogDate,
): boolean {
  const first = changes[0]?.at ?? Infinity;
  return (
    first <= cycleLookback(calendar, date) &&
    isRestedWithin(changes, first, dayStart(calendar, date))
  );
}

/** Whether part of a log, known up to `end`, shows how `date`'s last shift ended. */
export function endsLateEnough(
  { calendar, changes }: HoursLog,
  date: LogDate,
  end: Minute,
): boolean {
  return isRestedWithin(changes, dayEnd(calendar, date), end);
}
