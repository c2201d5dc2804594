import { lengthOf } from '../hours/stretches';
import { sum } from '../lists';
import { verdictsOf, type Log } from '../log';
import type { DutyEntry } from '../records';
import {
  datesThrough,
  type DateRange,
  type LogDate,
  type Minute,
} from '../time';

/** What a change would do beyond what the driver asked for. */
export interface Consequences {
  removed: DutyEntry[];
  /** The entries that a moved entry would jump over. */
  passed: DutyEntry[];
  otherDays: LogDate[];
  /** The days whose prior hours would go. */
  priorHours: LogDate[];
  /** Days that would stay signed, and gain a violation. */
  newViolations: LogDate[];
}

/** Nothing was saved. The same change goes through once the driver has agreed to these. */
export class NeedsConfirming extends Error {
  constructor(readonly consequences: Consequences) {
    super('The change needs confirming');
    this.name = 'NeedsConfirming';
  }
}

export function signedDaysWithNewViolations(
  before: Log,
  after: Log,
  range: DateRange,
  now: Minute,
): LogDate[] {
  const signed = datesThrough(range.first, range.last).filter(
    date => after.days[date]?.signed,
  );
  const minutesOver = (log: Log, dates: LogDate[]): number[] =>
    verdictsOf(log, dates, now).map(({ violations }) =>
      sum(violations.map(lengthOf)),
    );
  const overAfter = minutesOver(after, signed);
  const overBefore = overAfter.some(Boolean)
    ? minutesOver(before, signed)
    : overAfter;
  return signed.filter((_, index) => overAfter[index]! > overBefore[index]!);
}
