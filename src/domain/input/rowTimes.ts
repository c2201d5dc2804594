import {
  dateAt,
  formatTime,
  formatZonedTime,
  occurrencesOf,
  timeOfDay,
  zoneOn,
  type Calendar,
} from '../calendar';
import {
  addDays,
  HOUR,
  type DateRange,
  type LogDate,
  type Minute,
} from '../time';
import { tidyText } from './text';
import { NOON, parseTimeOfDay } from './timeOfDay';

/** What the time typed in one row of a day can mean. */
export interface RowTime {
  /** Undefined if it is no time, or can't be told from the row's place in the order. */
  at?: Minute;
  /** Every time of that day that shows the same on a 12-hour clock. */
  alike: Minute[];
}

const ZONE_SUFFIX = / [a-z]{1,2}[sd]t$/i;

/** A time written so that it can mean nothing else: the repeated autumn hour has its zone. */
export function rowTimeText(calendar: Calendar, at: Minute): string {
  const zone = zoneOn(calendar, dateAt(calendar, at));
  const repeats = [at - HOUR, at + HOUR].some(
    other => timeOfDay(zone, other) === timeOfDay(zone, at),
  );
  return (repeats ? formatZonedTime : formatTime)(zone, at);
}

function readRowTime(
  calendar: Calendar,
  text: string,
  dates: LogDate[],
  after: Minute,
): RowTime {
  const zone = ZONE_SUFFIX.exec(text)?.[0].toUpperCase() ?? '';
  const typed = parseTimeOfDay(text.replace(ZONE_SUFFIX, ''));
  if (!typed) {
    return { alike: [] };
  }
  const onDates = (times: number[]): Minute[] =>
    dates.flatMap(date =>
      times.flatMap(time => occurrencesOf(calendar, date, time)),
    );
  const bothHalves = [0, NOON].map(half => half + (typed.minutes % NOON));
  // "1030" is 24-hour time, unless the row above is already later.
  const halves =
    /^1[01]\d\d$/.test(text) || typed.needsAmOrPm
      ? bothHalves
      : [typed.minutes];
  const meanings = onDates(halves).filter(at =>
    formatZonedTime(zoneOn(calendar, dates[0]!), at).endsWith(zone),
  );
  const at =
    meanings.find(each => each > after) ??
    (meanings.length === 1 ? meanings[0] : undefined);
  const date = at === undefined ? dates[0] : dateAt(calendar, at);
  return {
    at,
    alike: onDates(bothHalves).filter(each => dateAt(calendar, each) === date),
  };
}

/** Reads times as they run down a paper log: with no AM or PM, each is the first after the row above. */
export function readRowTimes(
  calendar: Calendar,
  texts: string[],
  { first, last }: DateRange,
): RowTime[] {
  let above: Minute | undefined;
  return texts.map(text => {
    const date = above === undefined ? first : dateAt(calendar, above);
    const dates =
      above !== undefined && date < last ? [date, addDays(date, 1)] : [date];
    const time = readRowTime(
      calendar,
      tidyText(text),
      dates,
      above ?? -Infinity,
    );
    above = time.at ?? above;
    return time;
  });
}
