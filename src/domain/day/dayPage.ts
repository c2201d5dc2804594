import { cycleOn, dayEnd, dayStart, zoneOn } from '../calendar';
import { countedWithoutPairing, type Violation } from '../hours/history';
import type { Rule } from '../hours/limits';
import { dayRecap, type DayRecap } from '../hours/recap';
import {
  judgeShortHauls,
  withoutExcusedBreaks,
  type ShortHaul,
} from '../hours/shortHaul';
import { priorHoursByDay } from '../hours/tally';
import { countLeading } from '../lists';
import {
  dayRecord,
  historyOf,
  marksOf,
  priorMinutesByDate,
  type Log,
} from '../log';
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

export interface DayViolation {
  rule: Rule;
  from: Minute;
  to: Minute;
  withoutPairing: boolean;
}

/** One day as every screen and document draws it. */
export interface DayPage {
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
  /** This day's prior hours: work before the first entry. */
  priorMinutes: number;
  violations: DayViolation[];
  details: DayDetails;
  /** Those of the last day before this one that had any. */
  earlierDetails?: DayDetails;
  shortHaul: ShortHaul | null;
  recap: DayRecap;
  signedAt: Minute | null;
}

export interface PageWithSignature {
  page: DayPage;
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
  const exceptions = Object.values(log.days).flatMap(({ date, signed }) => {
    const value = signed?.letterhead.cycle;
    return value && value !== cycleOn(profile, date)
      ? [{ through: date, value }]
      : [];
  });
  const earlierCycles = [...exceptions, ...profile.earlierCycles].sort(
    (a, b) => minuteOf(a.through) - minuteOf(b.through),
  );
  return {
    ...log,
    driver: { ...log.driver, profile: { ...profile, earlierCycles } },
  };
}

function signedAtOf(log: Log, date: LogDate): Minute | null {
  const signed = log.days[date]?.signed;
  return signed ? minuteOf(signed.at) : null;
}

export function dayPages(
  log: Log,
  first: LogDate,
  last: LogDate,
  now: Minute,
): DayPage[] {
  const { profile, vehicles } = log.driver;
  const marks = marksOf(log);
  const dates = datesThrough(first, last);
  const priorMinutes = priorMinutesByDate(log.driver);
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
    const letterhead = day.signed?.letterhead ?? letterheadOn(log.driver, date);
    const shortHaul = shortHauls.get(date);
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
      priorMinutes: priorMinutes[date] ?? 0,
      violations: violationsWithin(violations, start, end).filter(
        ({ from }) => from <= seenAt(date),
      ),
      details: detailsOf(day, earlierDetails, segments, vehicles),
      earlierDetails,
      // Only a finished shift is printed. One still running would differ with how much was read.
      shortHaul: shortHaul
        ? {
            ...shortHaul,
            shifts: shortHaul.standing === 'met' ? shortHaul.shifts : [],
          }
        : null,
      recap: dayRecap(
        history.workAtDayEnd.get(date) ?? priorHoursByDay(priorMinutes, date),
        letterhead.cycle,
      ),
      signedAt: signedAtOf(log, date),
    };
  });
}

export function dayPage(log: Log, date: LogDate, now: Minute): DayPage {
  return dayPages(log, date, date, now)[0]!;
}
