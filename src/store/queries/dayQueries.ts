import { dateAt, dayEnd, dayStart } from '../../domain/calendar';
import {
  daySheets,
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
  hasDate,
} from '../storage/dateSet';
import { daySignatureKey } from '../storage/records';
import { readEntries, readLog, type Source } from './readLog';
import { reportsOn } from './reportQueries';

export async function signedSheets(
  source: Source,
  first: LogDate,
  last: LogDate,
): Promise<SignedSheet[]> {
  // Signatures first: a damaged one must be known before its day is read.
  const signed = datesIn(source.archive.catalog.signed, first, last);
  const images = await source.archive.read(signed.map(daySignatureKey));
  const byDate = new Map(signed.map((date, index) => [date, images[index]]));
  const log = await readLog(source, first, last);
  return daySheets(log, first, last, source.now).map(sheet => ({
    sheet,
    signature: sheet.certifiedAt === null ? undefined : byDate.get(sheet.date),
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

/** The latest `most` unsigned days before today, newest first. */
export async function unsignedSheets(
  source: Source,
  most: number,
): Promise<DaySheet[]> {
  const { now } = source;
  const today = dateAt(source.driver.profile, now);
  const first = (await firstLoggedDate(source)) ?? today;
  const sheets: DaySheet[] = [];
  let date = addDays(today, -1);
  for (; date >= first && sheets.length < most; date = addDays(date, -1)) {
    if (!hasDate(source.archive.catalog.signed, date)) {
      sheets.push(
        ...daySheets(await readLog(source, date, date), date, date, now),
      );
    }
  }
  return sheets;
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
