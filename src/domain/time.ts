import moment from 'moment';
import { remembered } from './lists';

/** An instant, as whole minutes since the epoch. Durations are plain minutes. */
export type Minute = number;

/** A calendar date, as YYYY-MM-DD. Dates compare as text. */
export type LogDate = string;

/** The dates from `first` through `last`. */
export interface DateRange {
  first: LogDate;
  last: LogDate;
}

export const HOUR = 60;
export const DAY = 24 * HOUR;
export const MS_PER_MINUTE = 60_000;

export function toMinute(epochMs: number): Minute {
  return Math.floor(epochMs / MS_PER_MINUTE);
}

export function minuteOf(iso: string): Minute {
  return toMinute(Date.parse(iso));
}

export function isoOf(minute: Minute): string {
  return new Date(minute * MS_PER_MINUTE).toISOString();
}

// The hours rules step through the same few dates over and over, and Date is slow at it.
const datesByDayNumber = new Map<number, LogDate>();
const minutesByDate = new Map<LogDate, Minute>();
const dateOfDayNumber = (day: number): LogDate => isoOf(day * DAY).slice(0, 10);

export function utcDateOf(minute: Minute): LogDate {
  return remembered(
    datesByDayNumber,
    Math.floor(minute / DAY),
    dateOfDayNumber,
  );
}

export function addDays(date: LogDate, days: number): LogDate {
  return utcDateOf(remembered(minutesByDate, date, minuteOf) + days * DAY);
}

/** How many dates there are from `first` through `last`. */
export function countDates(first: LogDate, last: LogDate): number {
  return Math.max(0, (minuteOf(last) - minuteOf(first)) / DAY + 1);
}

export function datesThrough(first: LogDate, last: LogDate): LogDate[] {
  return Array.from({ length: countDates(first, last) }, (_, index) =>
    addDays(first, index),
  );
}

/** Sunday is 0. */
export function weekdayOf(date: LogDate): number {
  return new Date(date).getUTCDay();
}

export function addMonths(date: LogDate, months: number): LogDate {
  return moment.utc(date).add(months, 'months').format('YYYY-MM-DD');
}

export function monthStart(date: LogDate): LogDate {
  return `${date.slice(0, 7)}-01`;
}

export function monthEnd(date: LogDate): LogDate {
  return addDays(addMonths(monthStart(date), 1), -1);
}

export function earlierOf(a: LogDate, b: LogDate): LogDate {
  return a < b ? a : b;
}

export function laterOf(a: LogDate, b: LogDate): LogDate {
  return a > b ? a : b;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** 465 gives "7:45". */
export function formatDuration(minutes: number): string {
  return `${Math.floor(minutes / HOUR)}:${twoDigits(minutes % HOUR)}`;
}

/** -60 gives "-1:00" and 60 gives "+1:00". */
export function formatSignedDuration(minutes: number): string {
  return (minutes < 0 ? '-' : '+') + formatDuration(Math.abs(minutes));
}

/** 1085 minutes past midnight gives "6:05 PM". */
export function formatTimeOfDay(minutes: number): string {
  const hour = Math.floor(minutes / HOUR);
  const half = hour < 12 ? 'AM' : 'PM';
  return `${hour % 12 || 12}:${twoDigits(minutes % HOUR)} ${half}`;
}

/** Today and the days before it, `count` in all. */
export function lastDays(count: number, today: LogDate): DateRange {
  return { first: addDays(today, 1 - count), last: today };
}
