import { isWork } from '../duty';
import { sum } from '../lists';
import type { DaySheet, DayViolation } from './daySheet';
import type { Segment } from './segments';

export function minutesWorked({ totals, stated }: DaySheet): number {
  return totals.D + totals.ON + stated;
}

/** False for a day before the logbook began, which has nothing to sign. */
export function hasRecord({ segments, stated, unreadable }: DaySheet): boolean {
  return stated > 0 || unreadable > 0 || segments.some(({ entry }) => entry);
}

export function isDayOff(sheet: DaySheet): boolean {
  return (
    hasRecord(sheet) &&
    sheet.stated === 0 &&
    sheet.unreadable === 0 &&
    !sheet.segments.some(({ line }) => isWork(line))
  );
}

/** The sum of every row under the grid. */
export function dayTotal({
  totals,
  unreadable,
  clockChange,
}: DaySheet): number {
  return sum([...Object.values(totals), unreadable, clockChange]);
}

export function violationsDuring(
  { violations }: DaySheet,
  { line, from, to }: Segment,
): DayViolation[] {
  // Driving entered this very minute has no length yet, and is marked at once.
  const overlaps = (violation: DayViolation): boolean =>
    from === to
      ? violation.to === to
      : violation.from < to && violation.to > from;
  return line === 'D' ? violations.filter(overlaps) : [];
}
