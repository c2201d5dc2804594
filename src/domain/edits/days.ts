import { daySheet, type DaySheet } from '../day/daySheet';
import { carriedOver, NO_DETAILS, unitsOf } from '../day/details';
import { digestOf, signedContent, wholeDaysOf } from '../day/signedContent';
import { isWork } from '../duty';
import type { Inspection } from '../inspection';
import { unique } from '../lists';
import { dayRecord, entriesAfter, withDays, type Log } from '../log';
import type { DayDetails, LogDay } from '../records';
import { Refusal, type RefusalReason } from '../refusal';
import { isoOf, minuteOf, type LogDate, type Minute } from '../time';

export type DetailsInput = Omit<DayDetails, 'units' | 'minutesDriven'> & {
  shortHaul: boolean;
};

export function setDetails(
  log: Log,
  date: LogDate,
  { shortHaul, ...typed }: DetailsInput,
  now: Minute,
): Log {
  const {
    details: { units: worked },
    totals,
  } = daySheet(log, date, now);
  const { currentVehicleId, vehicles } = log.driver;
  // A truck typed before the day's work stands for the current vehicle.
  const units =
    worked.length === 0 && typed.trucks
      ? unitsOf([currentVehicleId], vehicles)
      : worked;
  return withDays(log, [
    {
      ...dayRecord(log, date),
      shortHaul,
      details: { ...typed, units, minutesDriven: totals.D },
    },
  ]);
}

/** Puts an inspected trailer on its day's page. Null if that day is signed or has it. */
export function dayWithTrailer(
  log: Log,
  { trailer, at, signedUnder: { date, unit } }: Inspection,
): LogDay | null {
  const day = dayRecord(log, date);
  const listed = day.details?.trailers.split(', ').filter(Boolean) ?? [];
  if (
    !trailer ||
    day.certification ||
    trailer.split(', ').every(each => listed.includes(each))
  ) {
    return null;
  }
  const details =
    day.details ??
    carriedOver(daySheet(log, date, minuteOf(at)).earlierDetails, [unit]);
  return {
    ...day,
    details: {
      ...details,
      trailers: unique([...listed, ...trailer.split(', ')]).join(', '),
    },
  };
}

export type SigningObstacle = Extract<
  RefusalReason,
  'inFuture' | 'unreadableDay' | 'clockBehind' | 'stillWorking'
>;

/** A day may be signed only if it can't change by itself afterwards. */
export function obstacleToSigning(
  log: Log,
  sheet: DaySheet,
  now: Minute,
): SigningObstacle | null {
  if (sheet.start > now) {
    return 'inFuture';
  }
  if (sheet.unreadable > 0) {
    return 'unreadableDay';
  }
  if (sheet.end <= now) {
    return null;
  }
  const [waiting] = entriesAfter(log.entries, now);
  if (waiting && minuteOf(waiting.startAt) < sheet.end) {
    return 'clockBehind';
  }
  // The last segment of a day under way is the time not yet elapsed.
  return isWork(sheet.segments.at(-2)?.line) ? 'stillWorking' : null;
}

/** Signs a day as the driver saw it, and refuses if it has since changed. */
export function certify(log: Log, seen: DaySheet, now: Minute): LogDay {
  const sheet = daySheet(log, seen.date, now);
  const obstacle = obstacleToSigning(log, sheet, now);
  if (obstacle) {
    throw new Refusal(obstacle);
  }
  if (signedContent(sheet) !== signedContent(seen)) {
    throw new Refusal('dayChanged');
  }
  // A blank day off mustn't stop the trailer and shipment from carrying over.
  const details = sheet.details === NO_DETAILS ? undefined : sheet.details;
  const day = { ...dayRecord(log, sheet.date), details };
  const digest = digestOf(wholeDaysOf(withDays(log, [day]))(day.date));
  return {
    ...day,
    certification: {
      certifiedAt: isoOf(now),
      digest,
      letterhead: sheet.letterhead,
    },
  };
}
