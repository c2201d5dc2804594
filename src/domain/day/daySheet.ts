import { cycleOn, dayEnd, dayStart, zoneOn } from '../calendar';
import { countedWithoutPairing, type Violation } from '../hours/history';
import type { Rule } from '../hours/limits';
import { dayRecap, type DayRecap } from '../hours/recap';
import {
  judgeShortHauls,
  withoutExcusedBreaks,
  type ShortHaul,
} from '../hours/shortHaul';
import { carriedInByDay } from '../hours/tally';
import { countLeading } from '../lists';
import { dayRecord, historyOf, marksOf, statedWork, type Log } from '../log';
import type { DayDetails, Driver, DutyEntry, Letterhead } from '../records';
import {
  datesThrough,
  DAY,
  minuteOf,
  type LogDate,
  type Minute,
} from '../time';
import { detailsOf } from './details';
import {
  changesIn,
  isDamaged,
  minutesOfKind,
  segmentsOf,
  totalsOf,
  type Segment,
  type Totals,
} from './segments';
import { digestOf, wholeDaysOf } from './signedContent';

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

/** A day signed before that day's change of cycle is still judged by the old one. */
function judgedAsSigned(log: Log): Log {
  const { profile } = log.driver;
  const exceptions = Object.values(log.days).flatMap(
    ({ date, certification }) => {
      const value = certification?.letterhead.cycle;
      return value && value !== cycleOn(profile, date)
        ? [{ through: date, value }]
        : [];
    },
  );
  const earlierCycles = [...exceptions, ...profile.earlierCycles].sort(
    (a, b) => minuteOf(a.through) - minuteOf(b.through),
  );
  return {
    ...log,
    driver: { ...log.driver, profile: { ...profile, earlierCycles } },
  };
}

function signedAtOf(log: Log, date: LogDate): Minute | null {
  const certification = log.days[date]?.certification;
  return certification ? minuteOf(certification.certifiedAt) : null;
}

export function daySheets(
  log: Log,
  first: LogDate,
  last: LogDate,
  now: Minute,
): DaySheet[] {
  const { profile, vehicles } = log.driver;
  const marks = marksOf(log);
  const wholeDay = wholeDaysOf(log);
  const dates = datesThrough(first, last);
  const stated = statedWork(log.driver);
  // What was signed stays on the page even if the phone's clock goes back.
  const seenAt = (date: LogDate): Minute =>
    Math.max(now, signedAtOf(log, date) ?? now);
  // Far enough to see how the last shift ended, which may be long before now.
  const horizon = Math.max(dayEnd(profile, last), marks.at(-1)?.at ?? 0);
  const history = historyOf(
    judgedAsSigned(log),
    Math.min(Math.max(now, ...dates.map(seenAt)), horizon + DAY),
  );
  const shortHauls = judgeShortHauls(log.days, history.shifts);
  const violations = withoutExcusedBreaks(history.violations, shortHauls);
  let latestDetails = detailsBefore(log, first);

  return dates.map(date => {
    const day = dayRecord(log, date);
    const start = dayStart(profile, date);
    const end = dayEnd(profile, date);
    const segments = segmentsOf(marks, start, end, seenAt(date));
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
      damaged: isDamaged(log, date, segments),
      stated: stated[date] ?? 0,
      violations: violationsWithin(violations, start, end).filter(
        ({ from }) => from <= seenAt(date),
      ),
      details: detailsOf(day, earlierDetails, segments, vehicles),
      earlierDetails,
      shortHaul: shortHauls.get(date) ?? null,
      recap: dayRecap(
        history.workAtDayEnd.get(date) ?? carriedInByDay(stated, date),
        letterhead.cycle,
      ),
      certifiedAt:
        day.certification &&
        day.certification.digest === digestOf(wholeDay(date))
          ? signedAtOf(log, date)
          : null,
    };
  });
}

export function daySheet(log: Log, date: LogDate, now: Minute): DaySheet {
  return daySheets(log, date, date, now)[0]!;
}
