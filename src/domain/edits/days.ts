import { dayPage, type DayPage } from '../day/dayPage';
import { carriedOver, NO_DETAILS, unitsOf } from '../day/details';
import { digestOf, signedContent, wholeDaysOf } from '../day/signedContent';
import { isWork } from '../duty';
import type { Report } from '../report';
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
  } = dayPage(log, date, now);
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
  { trailer, at, signedUnder: { date, unit } }: Report,
): LogDay | null {
  const day = dayRecord(log, date);
  const listed = day.details?.trailers.split(', ').filter(Boolean) ?? [];
  if (
    !trailer ||
    day.signed ||
    trailer.split(', ').every(each => listed.includes(each))
  ) {
    return null;
  }
  const details =
    day.details ??
    carriedOver(dayPage(log, date, minuteOf(at)).earlierDetails, [unit]);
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
  page: DayPage,
  now: Minute,
): SigningObstacle | null {
  if (page.start > now) {
    return 'inFuture';
  }
  if (page.unreadable > 0) {
    return 'unreadableDay';
  }
  if (page.end <= now) {
    return null;
  }
  const [waiting] = entriesAfter(log.entries, now);
  if (waiting && minuteOf(waiting.startAt) < page.end) {
    return 'clockBehind';
  }
  // The last segment of a day under way is the time not yet elapsed.
  return isWork(page.segments.at(-2)?.line) ? 'stillWorking' : null;
}

/** Signs a day as the driver saw it, and refuses if it has since changed. */
export function signDay(log: Log, seen: DayPage, now: Minute): LogDay {
  const page = dayPage(log, seen.date, now);
  const obstacle = obstacleToSigning(log, page, now);
  if (obstacle) {
    throw new Refusal(obstacle);
  }
  if (signedContent(page) !== signedContent(seen)) {
    throw new Refusal('dayChanged');
  }
  // A blank day off mustn't stop the trailer and shipment from carrying over.
  const details = page.details === NO_DETAILS ? undefined : page.details;
  const day = { ...dayRecord(log, page.date), details };
  const digest = digestOf(wholeDaysOf(withDays(log, [day]))(day.date));
  return {
    ...day,
    signed: {
      at: isoOf(now),
      digest,
      letterhead: page.letterhead,
    },
  };
}
