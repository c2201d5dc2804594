import { z } from 'zod';
import {
  dateAt,
  dayEnd,
  dayStart,
  type Calendar,
} from '../../../domain/calendar';
import {
  isFullRest,
  type PriorHoursInput,
} from '../../../domain/edits/priorHours';
import {
  figuresOf,
  LONGEST_CYCLE_DAYS,
  type HoursRules,
} from '../../../domain/hours/ruleBooks';
import { isDecimalOrMinutes, parseHours } from '../../../domain/input/numbers';
import { unique } from '../../../domain/lists';
import {
  addDays,
  datesThrough,
  earlierOf,
  formatDuration,
  type LogDate,
  type Minute,
} from '../../../domain/time';
import {
  LONGEST,
  optionalText,
  pastMoment,
  placeText,
  problem,
  reject,
  type TypedMoment,
} from '../schemas';

export interface TypedPriorHours {
  rest: TypedMoment;
  location: string;
  hours: Record<LogDate, string | undefined>;
}

/**
 * The days to ask about, newest first: those that still count once the rest is
 * over, and any other while it has hours typed in it, so that none is dropped unseen.
 */
export function priorDates(
  restDate: LogDate,
  today: LogDate,
  hours: TypedPriorHours['hours'],
): LogDate[] {
  const oldestOn = (date: LogDate): LogDate =>
    addDays(date, 1 - LONGEST_CYCLE_DAYS);
  const countsFrom = oldestOn(earlierOf(today, addDays(restDate, 1)));
  const typedIn = Object.keys(hours).filter(
    date => hours[date] && date >= oldestOn(restDate),
  );
  return unique([...datesThrough(countsFrom, restDate), ...typedIn])
    .sort()
    .reverse();
}

export function priorHoursSchema(
  calendar: Calendar & HoursRules,
  now: () => Minute,
): z.ZodType<PriorHoursInput, TypedPriorHours> {
  return z
    .object({
      rest: pastMoment(calendar, now),
      location: placeText,
      hours: z.record(z.string(), optionalText(LONGEST.code).optional()),
    })
    .transform(({ rest, location, hours }, context) => {
      if (!isFullRest(calendar, rest, now())) {
        return reject(
          context,
          problem('restUnfinished', figuresOf(calendar).restHours),
          'rest',
          'time',
        );
      }
      const minutesWorked: PriorHoursInput['minutesWorked'] = {};
      for (const date of priorDates(
        dateAt(calendar, rest),
        dateAt(calendar, now()),
        hours,
      )) {
        const minutes = parseHours(hours[date] || '0');
        const room =
          Math.min(dayEnd(calendar, date), rest) - dayStart(calendar, date);
        if (minutes === null) {
          reject(
            context,
            problem(
              isDecimalOrMinutes(hours[date] ?? '')
                ? 'decimalOrMinutes'
                : 'notHours',
            ),
            'hours',
            date,
          );
        } else if (minutes > 0 && room <= 0) {
          reject(context, problem('afterRest'), 'hours', date);
        } else if (minutes > Math.max(0, room)) {
          reject(
            context,
            problem('tooManyHours', formatDuration(room)),
            'hours',
            date,
          );
        } else if (minutes > 0) {
          minutesWorked[date] = minutes;
        }
      }
      return { restBeganAt: rest, location, minutesWorked };
    });
}
