import moment from 'moment-timezone';
import { ROADSIDE_DAYS } from './hours/ruleBooks';
import { remembered } from './lists';
import type { DriverRules, Profile } from './records';
import {
  addDays,
  datesThrough,
  DAY,
  formatTimeOfDay,
  HOUR,
  minuteOf,
  MS_PER_MINUTE,
  utcDateOf,
  type LogDate,
  type Minute,
} from './time';

/** Which zone each log day has. */
export type Calendar = Pick<Profile, 'homeTz' | 'earlierZones'>;

/** Which rules each log day has. */
export type DatedRules = DriverRules & Pick<Profile, 'earlierRules'>;

export interface Era<T> {
  through: LogDate;
  value: T;
}

export function valueOn<T>(earlier: Era<T>[], current: T, date: LogDate): T {
  return earlier.find(era => date <= era.through)?.value ?? current;
}

export function zoneOn(calendar: Calendar, date: LogDate): string {
  return valueOn(calendar.earlierZones, calendar.homeTz, date);
}

/** Picks the rules out of a record that holds more. */
export function rulesOf({
  book,
  cycle,
  restartHours,
  exemption,
  malfunctionOn,
}: DriverRules): DriverRules {
  return { book, cycle, restartHours, exemption, malfunctionOn };
}

/** The week before an ELD fails is rebuilt under 395.34(a)(2), so its days cite the malfunction too. */
export function rulesOn(dated: DatedRules, date: LogDate): DriverRules {
  const rules = rulesOf(valueOn<DriverRules>(dated.earlierRules, dated, date));
  const { malfunctionOn } =
    dated.earlierRules.find(
      ({ through, value }) => date <= through && value.malfunctionOn,
    )?.value ?? dated;
  return malfunctionOn && date > addDays(malfunctionOn, -ROADSIDE_DAYS)
    ? { ...rules, exemption: 'eld_malfunction', malfunctionOn }
    : rules;
}

export function plainCalendar(homeTz: string): Calendar {
  return { homeTz, earlierZones: [] };
}

function zoneNamed(zone: string): moment.MomentZone {
  const rules = moment.tz.zone(zone);
  if (!rules) {
    throw new Error(`Unknown time zone: ${zone}`);
  }
  return rules;
}

const midnightsByZone = new Map<string, Map<LogDate, Minute>>();
const noMidnights = (): Map<LogDate, Minute> => new Map();

export function dayEnd(calendar: Calendar, date: LogDate): Minute {
  const zone = zoneOn(calendar, date);
  const midnights = remembered(midnightsByZone, zone, noMidnights);
  if (!midnights.has(date)) {
    const wallMidnight = minuteOf(date) + DAY;
    midnights.set(
      date,
      wallMidnight + zoneNamed(zone).parse(wallMidnight * MS_PER_MINUTE),
    );
  }
  return midnights.get(date)!;
}

/** A day starts where the last one ended, so a new zone loses no minute. */
export function dayStart(calendar: Calendar, date: LogDate): Minute {
  return dayEnd(calendar, addDays(date, -1));
}

export function daySpan(
  calendar: Calendar,
  date: LogDate,
): { from: Minute; to: Minute } {
  return { from: dayStart(calendar, date), to: dayEnd(calendar, date) };
}

export function dateAt(calendar: Calendar, at: Minute): LogDate {
  let date = utcDateOf(at - DAY);
  while (dayEnd(calendar, date) <= at) {
    date = addDays(date, 1);
  }
  return date;
}

/** Minutes past midnight on a wall clock in `zone`. */
export function timeOfDay(zone: string, at: Minute): number {
  return (at - zoneNamed(zone).utcOffset(at * MS_PER_MINUTE) + DAY) % DAY;
}

/** Such as "6:05 PM". */
export function formatTime(zone: string, at: Minute): string {
  return formatTimeOfDay(timeOfDay(zone, at));
}

/** Such as "CST". */
export function zoneAbbreviation(zone: string, at: Minute): string {
  return zoneNamed(zone).abbr(at * MS_PER_MINUTE);
}

/** Such as "6:05 PM CST". */
export function formatZonedTime(zone: string, at: Minute): string {
  return `${formatTime(zone, at)} ${zoneAbbreviation(zone, at)}`;
}

/**
 * When the wall clock reads `time` during a log day: never in a skipped hour,
 * twice in a repeated one.
 */
export function occurrencesOf(
  calendar: Calendar,
  date: LogDate,
  time: number,
): Minute[] {
  const zone = zoneOn(calendar, date);
  return hourMarks(zone, dayStart(calendar, date), dayEnd(calendar, date) - 1)
    .filter(mark => mark.hour === Math.floor(time / HOUR))
    .map(mark => mark.at + (time % HOUR));
}

export interface HourMark {
  at: Minute;
  /** 0 to 23 on the wall clock. */
  hour: number;
}

/** Every elapsed hour from `start` through `end`. */
export function hourMarks(
  zone: string,
  start: Minute,
  end: Minute,
): HourMark[] {
  const marks: HourMark[] = [];
  for (let at = start; at <= end; at += HOUR) {
    marks.push({ at, hour: Math.floor(timeOfDay(zone, at) / HOUR) });
  }
  return marks;
}

/** The log day on which the wall clock reads `time` after `from`, and no later than `to`. */
export function dateWithin(
  calendar: Calendar,
  time: number,
  from: Minute,
  to: Minute,
): LogDate | undefined {
  return datesThrough(dateAt(calendar, from), dateAt(calendar, to)).find(date =>
    occurrencesOf(calendar, date, time).some(at => at > from && at <= to),
  );
}
