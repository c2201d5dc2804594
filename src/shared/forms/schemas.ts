import { z } from 'zod';
import {
  dateAt,
  formatTime,
  occurrencesOf,
  timeOfDay,
  zoneOn,
  type Calendar,
} from '../../domain/calendar';
import { formatNumber } from '../../domain/formatNumber';
import { parseMiles } from '../../domain/input/numbers';
import { tidyPlace } from '../../domain/input/places';
import { splitList, tidyText } from '../../domain/input/text';
import { parseTimeOfDay } from '../../domain/input/timeOfDay';
import type { LogDate, Minute } from '../../domain/time';
import type en from '../../i18n/locales/en.json';

/** The most characters that each kind of field takes. */
export const LONGEST = {
  code: 40,
  name: 120,
  place: 200,
  list: 300,
  note: 500,
};

const HIGHEST_ODOMETER = 9_999_999;

/** An error as a field shows it: an i18next key, and the figure that it names. */
export function problem(
  key: keyof typeof en.errors,
  figure: number | string = '',
): string {
  return `errors.${key}|${figure}`;
}

export function reject(
  context: z.RefinementCtx,
  message: string,
  ...path: (string | number)[]
): never {
  context.addIssue({ code: 'custom', message, path });
  return z.NEVER;
}

type TextSchema = z.ZodType<string, string>;

/** Too long a text is refused and never cut, so nothing typed is lost unseen. */
export function optionalText(longest: number): TextSchema {
  return z
    .string()
    .transform(tidyText)
    .pipe(z.string().max(longest, problem('overLimit', longest)));
}

export function requiredText(longest: number): TextSchema {
  return optionalText(longest).pipe(z.string().min(1, problem('required')));
}

export const listText = optionalText(LONGEST.list).transform(splitList);

export const placeText = optionalText(LONGEST.place).transform(tidyPlace);

export function optionalMiles(
  most: number = HIGHEST_ODOMETER,
): z.ZodType<number | undefined, string> {
  return optionalText(LONGEST.code).transform((text, context) => {
    const miles = text === '' ? undefined : parseMiles(text);
    if (miles === null) {
      return reject(context, problem('notMiles'));
    }
    return miles && miles > most
      ? reject(context, problem('tooManyMiles', formatNumber(most)))
      : miles;
  });
}

/** The field holds the way to read the pad, so that it is read at the last moment. */
export const drawnSignature = z
  .custom<(() => Promise<string | null>) | null>()
  .transform(async read => (await read?.()) ?? '')
  .pipe(z.string().min(1, problem('signatureMissing')));

export interface TypedMoment {
  date: LogDate;
  time: string;
  /** Which pass of a repeated hour: "0", "1", or "" until the driver says. */
  pass: string;
}

export function blankMoment(date: LogDate): TypedMoment {
  return { date, time: '', pass: '' };
}

export function typedMoment(calendar: Calendar, at: Minute): TypedMoment {
  const date = dateAt(calendar, at);
  const zone = zoneOn(calendar, date);
  const passes = occurrencesOf(calendar, date, timeOfDay(zone, at));
  return {
    date,
    time: formatTime(zone, at),
    pass: passes.length > 1 ? String(passes.indexOf(at)) : '',
  };
}

/** The minute that is meant so far, for a hint while the driver types. */
export function minuteMeant(
  calendar: Calendar,
  typed: TypedMoment,
): Minute | undefined {
  return anyMoment(calendar).safeParse(typed).data;
}

/** A date and time at the home terminal that has already come. */
export function pastMoment(
  calendar: Calendar,
  now: () => Minute,
): z.ZodType<Minute, TypedMoment> {
  return anyMoment(calendar).transform((at, context) =>
    at > now() ? reject(context, problem('inFuture'), 'time') : at,
  );
}

export function anyMoment(calendar: Calendar): z.ZodType<Minute, TypedMoment> {
  return z
    .object({
      date: z.string(),
      time: requiredText(LONGEST.code),
      pass: z.string(),
    })
    .transform(({ date, time, pass }, context) => {
      const typed = parseTimeOfDay(time);
      if (!typed || typed.needsAmOrPm) {
        return reject(context, problem(typed ? 'amOrPm' : 'notTime'), 'time');
      }
      const passes = occurrencesOf(calendar, date, typed.minutes);
      if (passes.length > 1 && pass === '') {
        return reject(context, problem('repeatedHour'), 'time');
      }
      const at = passes[passes.length > 1 ? Number(pass) : 0];
      return at ?? reject(context, problem('skippedHour'), 'time');
    });
}

export const requiredChoice = z.string().min(1, problem('chooseOne'));

/** Starts as "", so that nothing is chosen for the driver. */
export function oneOf<const Values extends readonly string[]>(
  values: Values,
): z.ZodType<Values[number], string> {
  return z
    .string()
    .refine(value => values.includes(value), problem('chooseOne'));
}
