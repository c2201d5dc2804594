import {
  dayPage,
  dayPages,
  type DayPage,
  type PageWithSignature,
} from '../../domain/day/dayPage';
import { milesBetween } from '../../domain/day/details';
import {
  allowanceStart,
  hasPaperAllowance,
} from '../../domain/hours/shortHaul';
import type { Log } from '../../domain/log';
import { minuteOf, type LogDate } from '../../domain/time';
import { daySignatureKey } from '../storage/records';
import { readLog, type OpenLogbook } from './readLog';
import { reportsOn } from './reportQueries';

async function signedLog(
  logbook: OpenLogbook,
  first: LogDate,
  last: LogDate,
): Promise<{ log: Log; signatures: Map<LogDate, string | undefined> }> {
  const { records } = logbook;
  const log = await readLog(logbook, first, last);
  const signed = records.datesWith('signed', { first, last });
  const images = await records.read(signed.map(daySignatureKey));
  return {
    signatures: new Map(signed.map((date, index) => [date, images[index]])),
    // A signature found damaged just now leaves its day unsigned.
    log: images.every(Boolean) ? log : await readLog(logbook, first, last),
  };
}

export async function dayWithLog(
  logbook: OpenLogbook,
  date: LogDate,
): Promise<{ date: LogDate; log: Log; signature?: string }> {
  const { log, signatures } = await signedLog(logbook, date, date);
  return { date, log, signature: signatures.get(date) };
}

export async function pagesWithSignatures(
  logbook: OpenLogbook,
  first: LogDate,
  last: LogDate,
): Promise<PageWithSignature[]> {
  const { log, signatures } = await signedLog(logbook, first, last);
  return dayPages(log, first, last, logbook.now).map(page => ({
    page,
    signature: signatures.get(page.date),
  }));
}

export async function pagesOn(
  logbook: OpenLogbook,
  ...dates: LogDate[]
): Promise<DayPage[]> {
  const pages: DayPage[] = [];
  for (const date of dates) {
    pages.push(dayPage(await readLog(logbook, date, date), date, logbook.now));
  }
  return pages;
}

/** The last 30 days. Null for a driver who has no limit on log days. */
export async function allowanceLog(
  logbook: OpenLogbook,
  today: LogDate,
): Promise<Log | null> {
  return hasPaperAllowance(logbook.driver.profile.exemption)
    ? readLog(logbook, allowanceStart(today), today)
    : null;
}

export interface MilesSuggestion {
  miles?: number;
  /** Whether there are readings before and after all of the day's driving. */
  coversDriving: boolean;
}

/** From the day's odometer readings, on entries and inspections alike. */
export async function suggestedMiles(
  logbook: OpenLogbook,
  date: LogDate,
): Promise<MilesSuggestion> {
  const log = await readLog(logbook, date, date);
  const { start, end, segments } = dayPage(log, date, logbook.now);
  const reports = await reportsOn(logbook, date, date);
  const readings = [
    ...log.entries.map(e => ({ ...e, at: e.startAt })),
    ...reports,
  ]
    .flatMap(({ at, vehicleId, odometer }) =>
      odometer === undefined
        ? []
        : [{ at: minuteOf(at), vehicleId, miles: odometer }],
    )
    .filter(({ at }) => at >= start && at <= end);
  const times = readings.map(({ at }) => at);
  return {
    miles: milesBetween(readings),
    coversDriving: segments.every(
      ({ line, from, to }) =>
        line !== 'D' ||
        (from >= Math.min(...times) && to <= Math.max(...times)),
    ),
  };
}
