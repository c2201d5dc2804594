import type { TFunction } from 'i18next';
import { HOUR, weekdayOf, type LogDate } from '../domain/time';

export interface Format {
  /** "Fri", for 5. */
  weekday(index: number): string;
  /** "Fri 8". */
  weekdayAndDay(date: LogDate): string;
  /** "January 2027". */
  month(date: LogDate): string;
  /** "Fri, Jan 8". */
  date(date: LogDate): string;
  /** "Jan 8". */
  shortDate(date: LogDate): string;
  /** "Jan 8, 2027". */
  fullDate(date: LogDate): string;
  /** "Jan 6, Jan 7, Jan 8 and 4 more". */
  dates(dates: LogDate[]): string;
  /** "7 hours 10 minutes", for screen readers. */
  inWords(minutes: number): string;
}

const DATES_NAMED = 3;

export function createFormat(t: TFunction): Format {
  const name = (
    list: 'weekdays' | 'months' | 'shortMonths',
    index: number,
  ): string => t(`calendar.${list}`).split(' ')[index] ?? '';
  const written =
    (pattern: 'month' | 'date' | 'fullDate' | 'shortDate') =>
    (date: LogDate): string => {
      const [year, month = 1, day] = date.split('-').map(Number);
      return t(`calendar.patterns.${pattern}`, {
        year,
        day,
        month: name(pattern === 'month' ? 'months' : 'shortMonths', month - 1),
        weekday: name('weekdays', weekdayOf(date)),
      });
    };
  return {
    weekday: index => name('weekdays', index),
    weekdayAndDay: date =>
      `${name('weekdays', weekdayOf(date))} ${Number(date.slice(8))}`,
    month: written('month'),
    date: written('date'),
    shortDate: written('shortDate'),
    fullDate: written('fullDate'),
    dates(dates) {
      const list = [...dates]
        .sort()
        .slice(0, DATES_NAMED)
        .map(written('shortDate'))
        .join(', ');
      const more = dates.length - DATES_NAMED;
      return more > 0 ? t('calendar.andMore', { list, more }) : list;
    },
    inWords(total) {
      const [hours, minutes] = [Math.floor(total / HOUR), total % HOUR];
      return [
        hours > 0 && t('units.hours', { count: hours }),
        (minutes > 0 || hours === 0) && t('units.minutes', { count: minutes }),
      ]
        .filter(Boolean)
        .join(' ');
    },
  };
}
