import { dateAt, dayEnd } from '../calendar';
import { addDays, type Minute } from '../time';
import { SIXTEEN_HOUR_DAY } from './ruleBooks';
import { hasClaim, type Ledger, type Shift } from './shifts';
import { drivenBy, lengthOf } from './stretches';

export type SixteenHourObstacle = 'workedPast' | 'usedThisWeek';

/** Whether a shift can be a 16-hour day under 49 CFR 395.1(o), claimed or not. */
export interface SixteenHourStanding {
  voidBecause: SixteenHourObstacle | null;
  /** When the latest earlier shift that used the claim began. */
  lastUsedAt: Minute | null;
}

export function sixteenHourStanding(
  { shifts, stretches, calendar, book }: Ledger,
  judged: Shift,
): SixteenHourStanding {
  const { window, daysBetween, restoredBy } = SIXTEEN_HOUR_DAY;
  let lastUsedAt: Minute | null = null;
  let availableFrom = -Infinity;
  let voidBecause: SixteenHourObstacle | null = null;
  for (const shift of shifts) {
    const { start, lastWorkEnd, opening } = shift;
    if (opening && lengthOf(opening) >= restoredBy) {
      availableFrom = -Infinity;
    }
    voidBecause = lastWorkEnd > start + window ? 'workedPast' : null;
    voidBecause = start < availableFrom ? 'usedThisWeek' : voidBecause;
    if (shift === judged) {
      break;
    }
    if (
      !voidBecause &&
      hasClaim(shift, 'sixteen') &&
      drivenBy(stretches, lastWorkEnd) >
        drivenBy(stretches, start + book.window)
    ) {
      lastUsedAt = start;
      availableFrom = dayEnd(
        calendar,
        addDays(dateAt(calendar, start), daysBetween),
      );
    }
  }
  return { voidBecause, lastUsedAt };
}

export function isSixteenHourDay(ledger: Ledger, shift: Shift): boolean {
  return (
    hasClaim(shift, 'sixteen') &&
    !sixteenHourStanding(ledger, shift).voidBecause
  );
}
