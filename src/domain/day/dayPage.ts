import { dayEnd, dayStart, rulesOn, zoneOn } from '../calendar';
import { timeSeen, type DayVerdict } from '../hours/judgeDays';
import { dayRecap, type DayRecap } from '../hours/recap';
import {
  dayRecord,
  marksOf,
  priorMinutesByDate,
  verdictsOf,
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

/** One day as every screen and document draws it. */
export interface DayPage extends Omit<DayVerdict, 'workByDay'> {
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
  details: DayDetails;
  /** Those of the last day before this one that had any. */
  earlierDetails?: DayDetails;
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
    ...rulesOn(profile, date),
    carrier,
  };
}

function detailsBefore(log: Log, date: LogDate): DayDetails | undefined {
  const latest = Object.keys(log.days)
    .filter(each => each < date && log.days[each]?.details)
    .sort()
    .at(-1);
  return latest ? log.days[latest]?.details : undefined;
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
  const verdicts = verdictsOf(log, dates, now);
  let latestDetails = detailsBefore(log, first);

  return dates.map((date, index) => {
    const { workByDay, ...verdict } = verdicts[index]!;
    const day = dayRecord(log, date);
    const start = dayStart(profile, date);
    const end = dayEnd(profile, date);
    const segments = segmentsOf(marks, start, end, timeSeen(log, date, now));
    const unreadable = minutesOfKind(segments, 'unreadable');
    const letterhead = day.signed?.letterhead ?? letterheadOn(log.driver, date);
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
      ...verdict,
      details: detailsOf(day, earlierDetails, segments, vehicles),
      earlierDetails,
      recap: dayRecap(workByDay, letterhead.cycle),
      signedAt: day.signed ? minuteOf(day.signed.at) : null,
    };
  });
}

export function dayPage(log: Log, date: LogDate, now: Minute): DayPage {
  return dayPages(log, date, date, now)[0]!;
}
