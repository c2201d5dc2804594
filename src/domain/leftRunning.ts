import { dateAt } from './calendar';
import { dutyOf, type Duty } from './duty';
import type { Clocks } from './hours/clocks';
import { countLeading } from './lists';
import { marksOf, type Log } from './log';
import type { DutyEntry } from './records';
import { DAY, HOUR, type Minute } from './time';

/** An entry that has gone on too long to believe. */
export interface LeftRunning {
  entry: DutyEntry;
  /** Undefined while it is the current entry. */
  endedAt?: Minute;
}

/** The current entry, or an unsigned one that ended in the past day, if the driver most likely forgot to end it. */
export function leftRunning(
  log: Log,
  { readings }: Clocks,
  now: Minute,
): LeftRunning | undefined {
  const mostDriving = readings.drive11.limit + HOUR;
  const mostWork = readings.window14.limit + 2 * HOUR;
  const longest: Record<Duty, number> = {
    OFF: Infinity,
    SB: Infinity,
    D: mostDriving,
    PC: mostDriving,
    ON: mostWork,
    YM: mostWork,
    AG: mostWork,
  };
  const marks = marksOf(log);
  let endedAt: Minute | undefined;
  for (
    let index = countLeading(marks, ({ at }) => at <= now) - 1;
    index >= 0 && (endedAt ?? now) > now - DAY;
    index--
  ) {
    const { at, entry } = marks[index]!;
    if (
      entry &&
      (endedAt ?? now) - at > longest[dutyOf(entry)] &&
      !(endedAt && log.days[dateAt(log.driver.profile, endedAt - 1)]?.signed)
    ) {
      return { entry, endedAt };
    }
    endedAt = at;
  }
  return undefined;
}
