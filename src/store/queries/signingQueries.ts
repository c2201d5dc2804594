import { dateAt } from '../../domain/calendar';
import { dayPages, freshPage, type DayPage } from '../../domain/day/dayPage';
import { correctionsSince } from '../../domain/day/pageFacts';
import { firstUnlockedDate } from '../../domain/entitlement';
import { ROADSIDE_DAYS } from '../../domain/hours/ruleBooks';
import { unique } from '../../domain/lists';
import {
  addDays,
  countDates,
  datesThrough,
  laterOf,
  type DateRange,
  type LogDate,
} from '../../domain/time';
import { daySignatureKey, type SignatureKey } from '../storage/records';
import { damagedDays } from './damageQueries';
import { firstLoggedDate } from './dateRangeQueries';
import { freshPagesOn } from './dayQueries';
import { readLog, type OpenLogbook } from './readLog';

/** The days of a range that are signed, each checked against its entries. */
export async function signedDates(
  logbook: OpenLogbook,
  first: LogDate,
  last: LogDate,
): Promise<LogDate[]> {
  const { days } = await readLog(logbook, first, last);
  return datesThrough(first, last).filter(date => days[date]?.signed);
}

/** The days of a range that aren't signed, from the day that the log began. */
export async function unsignedDates(
  logbook: OpenLogbook,
  first: LogDate,
  last: LogDate,
): Promise<LogDate[]> {
  const { now, driver } = logbook;
  const began = (await firstLoggedDate(logbook)) ?? dateAt(driver.profile, now);
  const signed = new Set(await signedDates(logbook, first, last));
  return datesThrough(laterOf(first, began), last).filter(
    date => !signed.has(date),
  );
}

/**
 * The logged days before today. Reading them all would be slow, so only the
 * roadside days and the damaged ones are checked now. The date index answers for
 * the rest, and learns better whenever one is read.
 */
async function checkedPastDays(logbook: OpenLogbook): Promise<DateRange> {
  const today = dateAt(logbook.driver.profile, logbook.now);
  const last = addDays(today, -1);
  await readLog(logbook, addDays(today, 1 - ROADSIDE_DAYS), last);
  const { entries, days } = await damagedDays(logbook);
  for (const date of unique([...entries, ...days])) {
    await readLog(logbook, date, date);
  }
  return { first: (await firstLoggedDate(logbook)) ?? today, last };
}

/** Leaves out the days that the driver couldn't sign without Pro. */
export async function countUnsignedDays(
  logbook: OpenLogbook,
  today: LogDate,
  pro: boolean = true,
): Promise<number> {
  const { first, last } = await checkedPastDays(logbook);
  const signable = {
    first: laterOf(first, firstUnlockedDate(today, pro)),
    last,
  };
  return (
    countDates(signable.first, last) -
    logbook.records.countDatesWith('signed', signable)
  );
}

/** The signed roadside days that name something which has since been corrected. */
export async function correctedDays(
  logbook: OpenLogbook,
  pro: boolean,
): Promise<LogDate[]> {
  const { driver, now } = logbook;
  const today = dateAt(driver.profile, now);
  const first = laterOf(
    addDays(today, 1 - ROADSIDE_DAYS),
    firstUnlockedDate(today, pro),
  );
  const log = await readLog(logbook, first, today);
  return dayPages(log, first, today, now)
    .filter(
      page => correctionsSince(page, freshPage(log, page.date, now)).length > 0,
    )
    .map(({ date }) => date);
}

/** The latest `most` unsigned days before today, newest first. */
export async function unsignedPages(
  logbook: OpenLogbook,
  most: number,
): Promise<DayPage[]> {
  const past = await checkedPastDays(logbook);
  const signed = new Set(logbook.records.datesWith('signed', past));
  const dates = datesThrough(past.first, past.last).filter(
    date => !signed.has(date),
  );
  return freshPagesOn(logbook, ...dates.reverse().slice(0, most));
}

/** The driver's own latest signature, never a mechanic's. */
export async function lastSignature(
  { records }: OpenLogbook,
  remembered: SignatureKey | '',
): Promise<string | null> {
  const date = records.lastDateWith('signed');
  const key = remembered || (date ? daySignatureKey(date) : null);
  return (key && (await records.read([key]))[0]) ?? null;
}
