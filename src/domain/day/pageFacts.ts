import { isWork, movesTruck } from '../duty';
import type { Violation } from '../hours/violations';
import { sum, unique, without } from '../lists';
import type { DayPage } from './dayPage';
import { homeTerminalOf, identityOf } from './letterhead';
import type { Segment } from './segments';

export function minutesWorked({ totals, priorMinutes }: DayPage): number {
  return totals.D + totals.ON + priorMinutes;
}

/** False for a day before the logbook began, which has nothing to sign. */
export function hasRecord({
  segments,
  unreadable,
  signedAt,
}: DayPage): boolean {
  return (
    signedAt !== null || unreadable > 0 || segments.some(({ entry }) => entry)
  );
}

/** What a correction in Settings can change on a page. */
function namesOn({ letterhead, details }: DayPage): string[] {
  return [
    ...Object.values(identityOf(letterhead)),
    ...letterhead.carriers.flatMap(carrier => [
      carrier.name,
      carrier.usdot,
      carrier.mainOffice,
      homeTerminalOf(carrier),
    ]),
    ...details.trucks,
  ];
}

/** What a signed page would newly say if it were signed again. */
export function correctionsSince(signed: DayPage, fresh: DayPage): string[] {
  return unique(without(namesOn(fresh), namesOn(signed)));
}

export function isDayOff(page: DayPage): boolean {
  return (
    hasRecord(page) &&
    page.priorMinutes === 0 &&
    page.unreadable === 0 &&
    page.details.trucks.length +
      page.details.trailers.length +
      page.details.shipments.length ===
      0 &&
    !page.segments.some(
      ({ line, entry }) => isWork(line) || (entry && movesTruck(entry)),
    )
  );
}

/** The sum of every row under the grid. */
export function dayTotal({
  totals,
  unreadable,
  beforeLog,
  clockChange,
}: DayPage): number {
  return sum([...Object.values(totals), unreadable, beforeLog, clockChange]);
}

export function violationsDuring(
  { violations }: DayPage,
  { line, from, to }: Segment,
): Violation[] {
  // Driving entered this very minute has no length yet, and is marked at once.
  const overlaps = (violation: Violation): boolean =>
    from === to
      ? violation.to === to
      : violation.from < to && violation.to > from;
  return line === 'D' ? violations.filter(overlaps) : [];
}

/** A short-haul driver logs a whole shift as On duty, so 0:00 of Driving proves nothing. */
export function mayHideDriving({
  shortHaul,
  letterhead,
  totals,
}: DayPage): boolean {
  return (
    totals.D === 0 &&
    (shortHaul !== null ||
      (letterhead.exemption === 'short_haul' && totals.ON > 0))
  );
}
