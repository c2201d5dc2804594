import { dateAt } from '../../domain/calendar';
import { OFFICE } from '../../domain/hours/ruleBooks';
import {
  addMonths,
  countDates,
  datesThrough,
  laterOf,
  type LogDate,
} from '../../domain/time';
import { firstLoggedDate } from './dateRangeQueries';
import type { OpenLogbook } from './readLog';

/** The days through `last` that the office would still keep, and that haven't gone to it as they now read. Oldest first. */
export async function unsentDates(
  logbook: OpenLogbook,
  last: LogDate,
): Promise<LogDate[]> {
  const { records, driver, now } = logbook;
  const today = dateAt(driver.profile, now);
  const first = laterOf(
    (await firstLoggedDate(logbook)) ?? today,
    addMonths(today, -OFFICE.keptMonths),
  );
  if (
    records.countDatesWith('sent', { first, last }) === countDates(first, last)
  ) {
    return [];
  }
  const sent = new Set(records.datesWith('sent', { first, last }));
  const todayIsFinished = records.lastDateWith('signed', today) === today;
  return datesThrough(first, last).filter(
    date => !sent.has(date) && (date < today || todayIsFinished),
  );
}
