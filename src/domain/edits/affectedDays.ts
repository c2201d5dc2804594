import { dayPage, dayPages } from '../day/dayPage';
import { listsOf, loggedLists } from '../day/details';
import { letterheadOf } from '../day/letterhead';
import { isDamaged, type Segment } from '../day/segments';
import { signedContent, wholeDaysOf } from '../day/signedContent';
import { isWork } from '../duty';
import { dayRecord, type Log } from '../log';
import { datesThrough, type LogDate, type Minute } from '../time';
import { tripsOf } from '../trip';

export interface AffectedDay {
  date: LogDate;
  damaged: boolean;
}

/** What the driver has put on each day, as comparable text. */
function contentsOf(
  log: Log,
): (date: LogDate) => { segments: Segment[]; content: string } {
  const [wholeDay, trips] = [wholeDaysOf(log), tripsOf(log)];
  return date => {
    const [day, whole] = [dayRecord(log, date), wholeDay(date)];
    const lists = listsOf(day, loggedLists(log.driver, trips, whole.segments));
    const workedFor = whole.segments.some(({ line }) => isWork(line))
      ? letterheadOf(log.driver, day, whole.segments).carriers
      : [];
    return {
      segments: whole.segments,
      content:
        signedContent({
          ...whole,
          details: { ...lists, miles: day.miles },
        }) + workedFor.map(({ usdot }) => usdot).join(),
    };
  };
}

/** The days from `first` through `last` that read differently after a change. */
export function affectedDays(
  before: Log,
  after: Log,
  first: LogDate,
  last: LogDate,
): AffectedDay[] {
  const readBefore = contentsOf(before);
  const readAfter = contentsOf(after);
  return datesThrough(first, last).flatMap(date => {
    const old = readBefore(date);
    return old.content === readAfter(date).content
      ? []
      : [{ date, damaged: isDamaged(before, date, old.segments) }];
  });
}

/** A signed short-haul day's time record follows its shift, even into the next day. */
export function affectedTimeRecords(
  before: Log,
  after: Log,
  now: Minute,
): LogDate[] {
  function timeRecord(log: Log, date: LogDate): string {
    const { shortHaul } = dayPage(log, date, now);
    return JSON.stringify(
      shortHaul?.standing === 'met' && shortHaul.timeRecords,
    );
  }
  return Object.values(before.days)
    .filter(day => day.shortHaul && day.signed)
    .map(({ date }) => date)
    .filter(date => timeRecord(before, date) !== timeRecord(after, date));
}

/** The days that the office has, and that now print something else, a violation included. */
export function outdatedAtOffice(
  before: Log,
  after: Log,
  dates: LogDate[],
  now: Minute,
): LogDate[] {
  const sent = dates.filter(date => after.days[date]?.sentAt);
  if (sent.length === 0) {
    return [];
  }
  const printed = (log: Log): Map<LogDate, string> =>
    new Map(
      dayPages(log, sent[0]!, sent.at(-1)!, now).map(
        ({ date, letterhead, details, violations }) => [
          date,
          JSON.stringify([letterhead, details, violations]),
        ],
      ),
    );
  const [old, current] = [printed(before), printed(after)];
  return sent.filter(date => old.get(date) !== current.get(date));
}
