import { isWork } from '../duty';
import type { Violation } from '../hours/violations';
import { sum } from '../lists';
import type { DayPage } from './dayPage';
import type { Segment } from './segments';

export function minutesWorked({ totals, priorMinutes }: DayPage): number {
  return totals.D + totals.ON + priorMinutes;
}

/** False for a day before the logbook began, which has nothing to sign. */
export function hasRecord({
  segments,
  priorMinutes,
  unreadable,
}: DayPage): boolean {
  return (
    priorMinutes > 0 || unreadable > 0 || segments.some(({ entry }) => entry)
  );
}

export function isDayOff(page: DayPage): boolean {
  return (
    hasRecord(page) &&
    page.priorMinutes === 0 &&
    page.unreadable === 0 &&
    !page.segments.some(({ line }) => isWork(line))
  );
}

/** The sum of every row under the grid. */
export function dayTotal({ totals, unreadable, clockChange }: DayPage): number {
  return sum([...Object.values(totals), unreadable, clockChange]);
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
