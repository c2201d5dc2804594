/* eslint-disable no-bitwise */
import { z } from 'zod';
import { twoDigits, type LogDate } from '../../domain/time';

/** By year, a number for each month with a bit for each day: 140 bytes a year. */
export const dateSetSchema = z.record(
  z.string(),
  z.array(z.number()).length(12),
);
export type DateSet = z.infer<typeof dateSetSchema>;

const FIRST_DATE = '0000-01-01';
const LAST_DATE = '9999-12-31';

function placeOf(date: LogDate): { year: string; month: number; bit: number } {
  return {
    year: date.slice(0, 4),
    month: Number(date.slice(5, 7)) - 1,
    bit: 1 << (Number(date.slice(8)) - 1),
  };
}

function hasDate(set: DateSet, date: LogDate): boolean {
  const { year, month, bit } = placeOf(date);
  return ((set[year]?.[month] ?? 0) & bit) !== 0;
}

/** Returns `set` itself when nothing changes. */
export function withDate(
  set: DateSet,
  date: LogDate,
  present: boolean,
): DateSet {
  if (hasDate(set, date) === present) {
    return set;
  }
  const { year, month, bit } = placeOf(date);
  const months = [...(set[year] ?? new Array<number>(12).fill(0))];
  months[month]! ^= bit;
  return { ...set, [year]: months };
}

/** Visits each month's days from `last` back to `first`, until told to stop. */
function visitMonths(
  set: DateSet,
  first: LogDate,
  last: LogDate,
  visit: (year: string, month: number, days: number) => 'stop' | void,
): void {
  const from = placeOf(first);
  const to = placeOf(last);
  const years = Object.keys(set).filter(y => y >= from.year && y <= to.year);
  for (const year of years.sort().reverse()) {
    const earliest = year === from.year ? from.month : 0;
    for (
      let month = year === to.year ? to.month : 11;
      month >= earliest;
      month--
    ) {
      let days = set[year]![month]!;
      if (year === to.year && month === to.month) {
        days &= to.bit | (to.bit - 1);
      }
      if (year === from.year && month === from.month) {
        days &= ~(from.bit - 1);
      }
      if (days !== 0 && visit(year, month, days) === 'stop') {
        return;
      }
    }
  }
}

/** The latest `most` dates from `first` through `last`, oldest first. */
export function datesIn(
  set: DateSet,
  first: LogDate = FIRST_DATE,
  last: LogDate = LAST_DATE,
  most: number = Infinity,
): LogDate[] {
  const found: LogDate[] = [];
  visitMonths(set, first, last, (year, month, days) => {
    for (let day = 31; day >= 1 && found.length < most; day--) {
      if (days & (1 << (day - 1))) {
        found.push(`${year}-${twoDigits(month + 1)}-${twoDigits(day)}`);
      }
    }
    return found.length < most ? undefined : 'stop';
  });
  return found.reverse();
}

export function earliestDate(
  set: DateSet,
  first: LogDate = FIRST_DATE,
): LogDate | undefined {
  let earliest: [year: string, month: number, days: number] | undefined;
  visitMonths(set, first, LAST_DATE, (...month) => {
    earliest = month;
  });
  if (!earliest) {
    return undefined;
  }
  const [year, month, days] = earliest;
  const lowestDay = 32 - Math.clz32(days & -days);
  return `${year}-${twoDigits(month + 1)}-${twoDigits(lowestDay)}`;
}

export function countDatesIn(
  set: DateSet,
  first: LogDate = FIRST_DATE,
  last: LogDate = LAST_DATE,
): number {
  let count = 0;
  visitMonths(set, first, last, (_year, _month, days) => {
    for (let rest = days; rest !== 0; rest &= rest - 1) {
      count++;
    }
  });
  return count;
}
