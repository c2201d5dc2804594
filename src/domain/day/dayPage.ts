import { daySpan } from '../calendar';
import { timeSeen, type DayVerdict } from '../hours/judgeDays';
import { dayRecap, type DayRecap } from '../hours/recap';
import { lengthOf, type Span } from '../hours/stretches';
import {
  clearSignatures,
  dayRecord,
  marksOf,
  priorMinutesByDate,
  verdictsOf,
  type Log,
} from '../log';
import type { DayDetails, DutyEntry, Letterhead, LogDay } from '../records';
import {
  datesThrough,
  DAY,
  minuteOf,
  type LogDate,
  type Minute,
} from '../time';
import { tripsOf } from '../trip';
import { listsOf, loggedLists } from './details';
import { letterheadOf } from './letterhead';
import { odometerMilesOf } from './miles';
import {
  changesIn,
  isDamaged,
  minutesOfKind,
  offAnyLineIfNotRecorded,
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
  /** These three bring the totals to 24:00. */
  clockChange: number;
  unreadable: number;
  beforeLog: number;
  damaged: boolean;
  /** This day's prior hours: work before the first entry. */
  priorMinutes: number;
  details: DayDetails;
  recap: DayRecap;
  signedAt: Minute | null;
  isSent: boolean;
}

export interface PageWithSignature {
  page: DayPage;
  signature?: string;
}

export function dayPages(
  log: Log,
  first: LogDate,
  last: LogDate,
  now: Minute,
): DayPage[] {
  const { driver } = log;
  const [marks, trips] = [marksOf(log), tripsOf(log)];
  const dates = datesThrough(first, last);
  const priorHours = priorMinutesByDate(driver);
  const verdicts = verdictsOf(log, dates, now);
  let odometerMiles: ReturnType<typeof odometerMilesOf> | undefined;

  function detailsOf(day: LogDay, span: Span, segments: Segment[]): DayDetails {
    odometerMiles ??= odometerMilesOf(log, now);
    const byOdometer = odometerMiles(span);
    return {
      ...listsOf(day, loggedLists(driver, trips, segments)),
      miles: day.miles ?? (byOdometer?.exact ? byOdometer.miles : undefined),
    };
  }

  return dates.map((date, index) => {
    const { workByDay, ...verdict } = verdicts[index]!;
    const day = dayRecord(log, date);
    const span = daySpan(driver.profile, date);
    const priorMinutes = priorHours[date] ?? 0;
    const logged = segmentsOf(
      marks,
      span.from,
      span.to,
      timeSeen(log, date, now),
    );
    const segments =
      priorMinutes > 0 && !day.signed?.offBeforeLog
        ? logged.map(offAnyLineIfNotRecorded)
        : logged;
    const letterhead =
      day.signed?.letterhead ?? letterheadOf(driver, day, segments);
    return {
      ...verdict,
      date,
      start: span.from,
      end: span.to,
      letterhead,
      segments,
      changes: changesIn(segments),
      totals: totalsOf(segments),
      clockChange: DAY - lengthOf(span),
      unreadable: minutesOfKind(segments, 'unreadable'),
      beforeLog: minutesOfKind(segments, 'beforeLog'),
      damaged: isDamaged(log, date, segments),
      priorMinutes,
      details: day.signed?.details ?? detailsOf(day, span, segments),
      recap: dayRecap(workByDay, letterhead.cycle),
      isSent: day.sentAt !== undefined,
      signedAt: day.signed ? minuteOf(day.signed.at) : null,
    };
  });
}

export function dayPage(log: Log, date: LogDate, now: Minute): DayPage {
  return dayPages(log, date, date, now)[0]!;
}

/** The page as it would be signed now, with any correction made since it last was. */
export function freshPage(log: Log, date: LogDate, now: Minute): DayPage {
  return dayPage(clearSignatures(log, [date]), date, now);
}
