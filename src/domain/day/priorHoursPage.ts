import { dateAt } from '../calendar';
import { ROADSIDE_DAYS } from '../hours/ruleBooks';
import { priorMinutesByDate } from '../log';
import type { Driver, Letterhead } from '../records';
import {
  addDays,
  datesThrough,
  earlierOf,
  minuteOf,
  type LogDate,
  type Minute,
} from '../time';
import { letterheadOf } from './letterhead';
import { segmentsOf } from './segments';

/** The driver's statement of the work done before the log began, 49 CFR 395.8(j)(2). */
export interface PriorHoursPage {
  letterhead: Letterhead;
  /** The days up to the opening rest, oldest first. */
  days: { date: LogDate; minutes: number }[];
  relievedAt: Minute;
  signedAt: Minute | null;
  signature?: string;
}

export function priorHoursPage(driver: Driver): PriorHoursPage | null {
  if (!driver.priorHours) {
    return null;
  }
  const { restBeganAt, signed } = driver.priorHours;
  const relievedAt = minuteOf(restBeganAt);
  const last = dateAt(driver.profile, relievedAt);
  const minutes = priorMinutesByDate(driver);
  const first = Object.keys(minutes).reduce(
    earlierOf,
    addDays(last, 2 - ROADSIDE_DAYS),
  );
  return {
    letterhead:
      signed?.letterhead ??
      letterheadOf(
        driver,
        { date: last },
        segmentsOf([], relievedAt - 1, relievedAt, relievedAt),
      ),
    days: datesThrough(first, last).map(date => ({
      date,
      minutes: minutes[date] ?? 0,
    })),
    relievedAt,
    signedAt: signed ? minuteOf(signed.at) : null,
  };
}

/** The statement as it would be signed now. */
export function freshPriorHoursPage(driver: Driver): PriorHoursPage | null {
  return priorHoursPage({
    ...driver,
    priorHours: driver.priorHours && {
      ...driver.priorHours,
      signed: undefined,
    },
  });
}
