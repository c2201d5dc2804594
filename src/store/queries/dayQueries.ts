import {
  daySheet,
  daySheets,
  type DaySheet,
  type SignedSheet,
} from '../../domain/day/daySheet';
import { milesBetween } from '../../domain/day/details';
import { allowanceStart } from '../../domain/hours/shortHaul';
import type { Log } from '../../domain/log';
import { minuteOf, type LogDate } from '../../domain/time';
import { datesIn } from '../storage/dateSet';
import { daySignatureKey } from '../storage/records';
import { readLog, type Source } from './readLog';
import { reportsOn } from './reportQueries';

async function signedLog(
  source: Source,
  first: LogDate,
  last: LogDate,
): Promise<{ log: Log; signatures: Map<LogDate, string | undefined> }> {
  // Signatures first: a damaged one must be known before its day is read.
  const signed = datesIn(source.archive.catalog.signed, first, last);
  const images = await source.archive.read(signed.map(daySignatureKey));
  return {
    signatures: new Map(signed.map((date, index) => [date, images[index]])),
    log: await readLog(source, first, last),
  };
}

export async function dayWithLog(
  source: Source,
  date: LogDate,
): Promise<{ date: LogDate; log: Log; signature?: string }> {
  const { log, signatures } = await signedLog(source, date, date);
  return { date, log, signature: signatures.get(date) };
}

export async function signedSheets(
  source: Source,
  first: LogDate,
  last: LogDate,
): Promise<SignedSheet[]> {
  const { log, signatures } = await signedLog(source, first, last);
  return daySheets(log, first, last, source.now).map(sheet => ({
    sheet,
    signature: signatures.get(sheet.date),
  }));
}

export async function sheetsOn(
  source: Source,
  ...dates: LogDate[]
): Promise<DaySheet[]> {
  const sheets: DaySheet[] = [];
  for (const date of dates) {
    sheets.push(daySheet(await readLog(source, date, date), date, source.now));
  }
  return sheets;
}

export function allowanceLog(source: Source, today: LogDate): Promise<Log> {
  return readLog(source, allowanceStart(today), today);
}

export interface MilesSuggestion {
  miles?: number;
  /** Whether there are readings before and after all of the day's driving. */
  coversDriving: boolean;
}

/** From the day's odometer readings, on entries and inspections alike. */
export async function suggestedMiles(
  source: Source,
  date: LogDate,
): Promise<MilesSuggestion> {
  const log = await readLog(source, date, date);
  const { start, end, segments } = daySheet(log, date, source.now);
  const reports = await reportsOn(source, date, date);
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
