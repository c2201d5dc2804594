import { dateAt, dayEnd, dayStart } from '../../domain/calendar';
import {
  daySheet,
  daySheets,
  hasRecord,
  type DaySheet,
  type SignedSheet,
} from '../../domain/day/daySheet';
import { milesBetween } from '../../domain/day/details';
import { allowanceStart } from '../../domain/hours/shortHaul';
import { marksOf, type Log } from '../../domain/log';
import type { DutyEntry } from '../../domain/records';
import { addDays, countDates, minuteOf, type LogDate } from '../../domain/time';
import {
  countDatesIn,
  datesIn,
  earliestDate,
  FIRST_DATE,
  hasDate,
  LAST_DATE,
} from '../storage/dateSet';
import { daySignatureKey } from '../storage/records';
import { readEntries, readLog, type Source } from './readLog';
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

async function logOpening(source: Source): Promise<Log> {
  const first = earliestDate(source.archive.catalog.entries);
  const timeline = await readEntries(source, first ? [first] : []);
  return { driver: source.driver, days: {}, ...timeline };
}

export async function firstEntry(source: Source): Promise<DutyEntry | null> {
  return (await logOpening(source)).entries[0] ?? null;
}

export async function firstLoggedDate(source: Source): Promise<LogDate | null> {
  const [first] = marksOf(await logOpening(source));
  return first ? dateAt(source.driver.profile, first.at) : null;
}

export async function countUnsignedDays(
  source: Source,
  today: LogDate,
): Promise<number> {
  const first = (await firstLoggedDate(source)) ?? today;
  const last = addDays(today, -1);
  return (
    countDates(first, last) -
    countDatesIn(source.archive.catalog.signed, first, last)
  );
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

/** The latest `most` unsigned days before today, newest first. */
export async function unsignedSheets(
  source: Source,
  most: number,
): Promise<DaySheet[]> {
  const today = dateAt(source.driver.profile, source.now);
  const first = (await firstLoggedDate(source)) ?? today;
  const dates: LogDate[] = [];
  let date = addDays(today, -1);
  for (; date >= first && dates.length < most; date = addDays(date, -1)) {
    if (!hasDate(source.archive.catalog.signed, date)) {
      dates.push(date);
    }
  }
  return sheetsOn(source, ...dates);
}

export async function signedDates(
  { archive }: Source,
  first: LogDate,
  last: LogDate,
): Promise<LogDate[]> {
  return datesIn(archive.catalog.signed, first, last);
}

export function allowanceLog(source: Source, today: LogDate): Promise<Log> {
  return readLog(source, allowanceStart(today), today);
}

/** From the day's odometer readings, on entries and inspections alike. */
export async function suggestedMiles(
  source: Source,
  date: LogDate,
): Promise<number | null> {
  const { profile } = source.driver;
  const { entries } = await readLog(source, date, date);
  const reports = await reportsOn(source, date, date);
  const readings = [...entries.map(e => ({ ...e, at: e.startAt })), ...reports]
    .flatMap(({ at, vehicleId, odometer }) =>
      odometer === undefined
        ? []
        : [{ at: minuteOf(at), vehicleId, miles: odometer }],
    )
    .filter(
      ({ at }) => at >= dayStart(profile, date) && at <= dayEnd(profile, date),
    );
  return milesBetween(readings) ?? null;
}

/** The days of a range that have something to sign and aren't signed. */
export async function uncertifiedDates(
  source: Source,
  first: LogDate,
  last: LogDate,
): Promise<LogDate[]> {
  const { now } = source;
  return daySheets(await readLog(source, first, last), first, last, now)
    .filter(
      sheet =>
        sheet.certifiedAt === null && (hasRecord(sheet) || sheet.end > now),
    )
    .map(({ date }) => date);
}

export interface LogbookExtent {
  /** The dates of the first and last entry. Null with none. */
  span: [LogDate, LogDate] | null;
  signedDays: number;
}

export async function logbookExtent(source: Source): Promise<LogbookExtent> {
  const { entries, signed } = source.archive.catalog;
  const first = await firstLoggedDate(source);
  const last = (
    await readEntries(source, datesIn(entries, FIRST_DATE, LAST_DATE, 1))
  ).entries.at(-1);
  return {
    span: first
      ? [
          first,
          dateAt(
            source.driver.profile,
            last ? minuteOf(last.startAt) : source.now,
          ),
        ]
      : null,
    signedDays: countDatesIn(signed, FIRST_DATE, LAST_DATE),
  };
}
