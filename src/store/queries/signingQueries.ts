import { dateAt } from '../../domain/calendar';
import { daySheets, type DaySheet } from '../../domain/day/daySheet';
import { addDays, countDates, type LogDate } from '../../domain/time';
import {
  countDatesIn,
  datesIn,
  hasDate,
  withDate,
  type DateSet,
} from '../storage/dateSet';
import { damageReport } from './damageQueries';
import { sheetsOn } from './dayQueries';
import { firstLoggedDate } from './extentQueries';
import { readLog, type Source } from './readLog';

/** A signature doesn't stand for a day that is still damaged. */
async function standingSignatures(source: Source): Promise<DateSet> {
  const { entries, days } = await damageReport(source);
  return [...entries, ...days].reduce(
    (set, date) => withDate(set, date, false),
    source.archive.catalog.signed,
  );
}

export async function countUnsignedDays(
  source: Source,
  today: LogDate,
): Promise<number> {
  const first = (await firstLoggedDate(source)) ?? today;
  const last = addDays(today, -1);
  return (
    countDates(first, last) -
    countDatesIn(await standingSignatures(source), first, last)
  );
}

/** The latest `most` unsigned days before today, newest first. */
export async function unsignedSheets(
  source: Source,
  most: number,
): Promise<DaySheet[]> {
  const today = dateAt(source.driver.profile, source.now);
  const first = (await firstLoggedDate(source)) ?? today;
  const signed = await standingSignatures(source);
  const dates: LogDate[] = [];
  let date = addDays(today, -1);
  for (; date >= first && dates.length < most; date = addDays(date, -1)) {
    if (!hasDate(signed, date)) {
      dates.push(date);
    }
  }
  return sheetsOn(source, ...dates);
}

export async function signedDates(
  source: Source,
  first: LogDate,
  last: LogDate,
): Promise<LogDate[]> {
  return datesIn(await standingSignatures(source), first, last);
}

/** The days of a range that aren't signed, from the day that the log began. */
export async function uncertifiedDates(
  source: Source,
  first: LogDate,
  last: LogDate,
): Promise<LogDate[]> {
  const { now, driver } = source;
  const began = (await firstLoggedDate(source)) ?? dateAt(driver.profile, now);
  return daySheets(await readLog(source, first, last), first, last, now)
    .filter(sheet => sheet.certifiedAt === null && sheet.date >= began)
    .map(({ date }) => date);
}
