import { cycleOn, dayEnd, dayStart, zoneOn } from '../calendar';
import { isWork } from '../duty';
import { countedWithoutPairing, type Violation } from '../hours/history';
import { LONGEST_CYCLE_DAYS, type Rule } from '../hours/limits';
import { dayRecap, type DayRecap } from '../hours/recap';
import {
  judgeShortHauls,
  withoutExcusedBreaks,
  type ShortHaul,
} from '../hours/shortHaul';
import { countLeading, sum } from '../lists';
import { dayRecord, historyOf, marksOf, statedMinutes, type Log } from '../log';
import type { DayDetails, Driver, DutyEntry, Letterhead } from '../records';
import {
  addDays,
  datesThrough,
  DAY,
  minuteOf,
  type LogDate,
  type Minute,
} from '../time';
import { detailsOf } from './details';
import {
  isDamaged,
  minutesOfKind,
  segmentsOf,
  totalsOf,
  type Segment,
  type Totals,
} from './segments';

export interface DayViolation {
  rule: Rule;
  from: Minute;
  to: Minute;
  withoutPairing: boolean;
}

/** One day as every screen and document draws it. */
export interface DaySheet {
  date: LogDate;
  start: Minute;
  end: Minute;
  letterhead: Letterhead;
  segments: Segment[];
  /** The entries that begin on this day. */
  changes: DutyEntry[];
  totals: Totals;
  /** These two bring the totals to 24:00. */
  clockChange: number;
  unreadable: number;
  damaged: boolean;
  /** Work before the first entry, by the driver's statement. */
  stated: number;
  violations: DayViolation[];
  details: DayDetails;
  /** Those of the last day before this one that had any. */
  earlierDetails?: DayDetails;
  shortHaul: ShortHaul | null;
  recap: DayRecap;
  certifiedAt: Minute | null;
}

export interface SignedSheet {
  sheet: DaySheet;
  signature?: string;
}

export function letterheadOn(
  { profile, carrier }: Driver,
  date: LogDate,
): Letterhead {
  return {
    driverName: profile.driverName,
    licenseNo: profile.licenseNo,
    licenseState: profile.licenseState,
    homeTz: zoneOn(profile, date),
    cycle: cycleOn(profile, date),
    exemption: profile.exemption,
    carrier,
  };
}

export function changesIn(segments: Segment[]): DutyEntry[] {
  return segments.flatMap(({ entry, from }) =>
    entry && minuteOf(entry.startAt) === from ? [entry] : [],
  );
}

function violationsWithin(
  violations: Violation[],
  start: Minute,
  end: Minute,
): DayViolation[] {
  return violations
    .slice(
      countLeading(violations, ({ shift }) => shift.lastWorkEnd < start),
      countLeading(violations, ({ from }) => from < end),
    )
    .filter(({ from, to }) => to > start || from >= start)
    .map(violation => ({
      rule: violation.rule,
      from: Math.max(violation.from, start),
      to: Math.min(violation.to, end),
      withoutPairing: countedWithoutPairing(violation),
    }));
}

function detailsBefore(log: Log, date: LogDate): DayDetails | undefined {
  const latest = Object.keys(log.days)
    .filter(each => each < date && log.days[each]?.details)
    .sort()
    .at(-1);
  return latest ? log.days[latest]?.details : undefined;
}

function statedWorkThrough(log: Log, date: LogDate): number[] {
  return Array.from({ length: LONGEST_CYCLE_DAYS }, (_, daysAgo) =>
    statedMinutes(log, addDays(date, -daysAgo)),
  );
}

export function daySheets(
  log: Log,
  first: LogDate,
  last: LogDate,
  now: Minute,
): DaySheet[] {
  const { profile, vehicles } = log.driver;
  const marks = marksOf(log);
  // Far enough to see how the last shift ended, which may be long before now.
  const horizon = Math.max(dayEnd(profile, last), marks.at(-1)?.at ?? 0);
  const history = historyOf(log, Math.min(now, horizon + DAY));
  const shortHauls = judgeShortHauls(log.days, history.shifts);
  const violations = withoutExcusedBreaks(history.violations, shortHauls);
  let latestDetails = detailsBefore(log, first);

  return datesThrough(first, last).map(date => {
    const day = dayRecord(log, date);
    const start = dayStart(profile, date);
    const end = dayEnd(profile, date);
    const signedAt = day.certification
      ? minuteOf(day.certification.certifiedAt)
      : null;
    // What was signed stays on the page even if the phone's clock goes back.
    const seenAt = Math.max(now, signedAt ?? now);
    const segments = segmentsOf(marks, start, end, seenAt);
    const unreadable = minutesOfKind(segments, 'unreadable');
    const letterhead =
      day.certification?.letterhead ?? letterheadOn(log.driver, date);
    const earlierDetails = latestDetails;
    latestDetails = day.details ?? latestDetails;

    return {
      date,
      start,
      end,
      letterhead,
      segments,
      changes: changesIn(segments),
      totals: totalsOf(segments),
      clockChange: DAY - (end - start),
      unreadable,
      damaged: isDamaged(segments, log.gaps),
      stated: statedMinutes(log, date),
      violations: violationsWithin(violations, start, end),
      details: detailsOf(day, earlierDetails, segments, vehicles),
      earlierDetails,
      shortHaul: shortHauls.get(date) ?? null,
      recap: dayRecap(
        history.workAtDayEnd.get(date) ?? statedWorkThrough(log, date),
        letterhead.cycle,
      ),
      certifiedAt: unreadable > 0 ? null : signedAt,
    };
  });
}

export function daySheet(log: Log, date: LogDate, now: Minute): DaySheet {
  return daySheets(log, date, date, now)[0]!;
}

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
