import { dayPage } from '../day/dayPage';
import { listsOf, loggedLists } from '../day/details';
import { isDamaged, type Segment } from '../day/segments';
import { signedContent, wholeDaysOf } from '../day/signedContent';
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
    return {
      segments: whole.segments,
      content: signedContent({
        ...whole,
        details: { ...lists, miles: day.miles },
      }),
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
