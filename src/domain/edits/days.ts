import { dayPages, freshPage, type DayPage } from '../day/dayPage';
import { eachList, loggedLists } from '../day/details';
import { hasRecord } from '../day/pageFacts';
import { digestOf, signedContent, wholeDaysOf } from '../day/signedContent';
import { isWork } from '../duty';
import { isShortHaul } from '../hours/shortHaul';
import { berthDebt } from '../hours/splitClaim';
import { distinctTexts } from '../input/text';
import { without } from '../lists';
import { dayRecord, entriesAfter, hoursOf, withDays, type Log } from '../log';
import type { DayDetails, LogDay } from '../records';
import { Refusal, type RefusalReason } from '../refusal';
import { isoOf, minuteOf, type LogDate, type Minute } from '../time';
import { knownTripAt, namesIn, tripsOf } from '../trip';
import { setCarrierOn } from './driver';
import { startTrip } from './trips';

/** `carrier` is set only to give the whole day to that carrier. */
export type DetailsInput = DayDetails & Pick<LogDay, 'shortHaul' | 'carrier'>;

/** Keeps only how the page should differ from what is logged, so saving it untouched changes nothing. */
export function setDetails(
  log: Log,
  date: LogDate,
  input: DetailsInput,
  now: Minute,
): Log {
  const { details: shown, segments, totals, end } = freshPage(log, date, now);
  const day = dayRecord(log, date);
  const logged = loggedLists(log.driver, tripsOf(log), segments);
  const typed =
    input.miles !== undefined &&
    (day.miles !== undefined || input.miles !== shown.miles);
  const driver = input.carrier
    ? setCarrierOn(log.driver, input.carrier, date, now)
    : log.driver;
  const written = withDays({ ...log, driver }, [
    {
      ...day,
      carrier: input.carrier ? undefined : day.carrier,
      shortHaul: input.shortHaul,
      miles: typed ? input.miles : undefined,
      minutesDriven: typed ? totals.D : undefined,
      added: eachList(name => without(input[name], logged[name])),
      removed: eachList(name => without(logged[name], input[name])),
    },
  ]);

  // A trailer or shipment written on today's page is also what the driver hauls from now.
  const trip = knownTripAt(log, now);
  const carried = (name: 'trailers' | 'shipments'): string[] =>
    distinctTexts([
      ...without(trip[name], without(shown[name], input[name])),
      ...without(input[name], shown[name]),
    ]);
  const next = {
    ...trip,
    trailers: carried('trailers'),
    shipments: carried('shipments'),
  };
  return end > now && namesIn(next).join() !== namesIn(trip).join()
    ? startTrip(written, next, now)
    : written;
}

export function answerShortHaul(log: Log, date: LogDate, stayed: boolean): Log {
  return withDays(log, [{ ...dayRecord(log, date), shortHaul: stayed }]);
}

export type SigningObstacle = Extract<
  RefusalReason,
  'inFuture' | 'beforeLog' | 'unreadableDay' | 'clockBehind' | 'stillWorking'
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
  if (!hasRecord(page)) {
    return 'beforeLog';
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
  const page = freshPage(log, seen.date, now);
  const obstacle = obstacleToSigning(log, page, now);
  if (obstacle) {
    throw new Refusal(obstacle);
  }
  if (
    signedContent(page) !== signedContent(seen) ||
    isShortHaul(page.shortHaul) !== isShortHaul(seen.shortHaul)
  ) {
    throw new Refusal('dayChanged');
  }
  const { date, letterhead, details } = page;
  const digest = digestOf(wholeDaysOf(log)(date), details);
  return {
    ...dayRecord(log, date),
    signed: { at: isoOf(now), digest, letterhead, details },
    sentAt: undefined,
  };
}

/** Marks the pages that still read as they did when they were shared, and that can't change by themselves. */
export function markSent(log: Log, shared: DayPage[], now: Minute): LogDay[] {
  const current = dayPages(log, shared[0]!.date, shared.at(-1)!.date, now);
  // If an owed berth is missed, the days of its shift gain a violation.
  const { shift } = berthDebt(hoursOf(log), now) ?? {};
  const settledUntil = shift && !shift.closed ? shift.start : Infinity;
  return shared
    .filter(seen => {
      const page = current.find(({ date }) => date === seen.date)!;
      const isFinished =
        seen.segments.at(-1)!.kind !== 'notElapsed' || seen.signedAt !== null;
      return (
        isFinished &&
        page.end <= settledUntil &&
        page.signedAt === seen.signedAt &&
        signedContent(page) === signedContent(seen)
      );
    })
    .map(({ date }) => ({ ...dayRecord(log, date), sentAt: isoOf(now) }));
}

/** A changed day must go to the office again. */
export function markUnsent(log: Log, dates: LogDate[]): Log {
  return withDays(
    log,
    dates
      .filter(date => log.days[date]?.sentAt)
      .map(date => ({ ...dayRecord(log, date), sentAt: undefined })),
  );
}
