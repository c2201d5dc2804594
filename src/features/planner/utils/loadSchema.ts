import { z } from 'zod';
import { dateAt, type Calendar } from '../../../domain/calendar';
import { FASTEST_MPH } from '../../../domain/day/miles';
import { isDecimalOrMinutes, parseHours } from '../../../domain/input/numbers';
import {
  MOST_PLANNED_MILES,
  SLOWEST_MPH,
  USUAL_MPH,
} from '../../../domain/plan/plan';
import { formatDuration, HOUR, type Minute } from '../../../domain/time';
import {
  anyMoment,
  blankMoment,
  LONGEST,
  minuteMeant,
  optionalMiles,
  optionalText,
  problem,
  reject,
  type TypedMoment,
} from '../../../shared/forms/schemas';

export const EXTRAS = ['deadline', 'departure', 'work'] as const;

export interface TypedLoad {
  miles: string;
  mph: string;
  /** The optional parts that are in use. */
  extras: (typeof EXTRAS)[number][];
  deadline: TypedMoment;
  departure: TypedMoment;
  preTrip: string;
  dock: string;
}

/** Times are in minutes. What is left empty is undefined. */
export type Load = Partial<Record<Exclude<keyof TypedLoad, 'extras'>, number>>;

const LONGEST_WORK = { preTrip: 2 * HOUR, dock: 12 * HOUR };

const speed = optionalText(LONGEST.code).transform((text, context) => {
  const mph = Number(text.replace(/ ?mph$/i, '').replace(',', '.'));
  if (text === '') {
    return undefined;
  }
  return mph >= SLOWEST_MPH && mph <= FASTEST_MPH
    ? mph
    : reject(
        context,
        problem('notTruckSpeed', `${SLOWEST_MPH}–${FASTEST_MPH}`),
      );
});

/** A bare number is read in `unit`. */
function duration(most: number, unit: 'min' | 'h'): z.ZodType<number, string> {
  return optionalText(LONGEST.code).transform((text, context) => {
    const minutes = parseHours(
      /^\d*$/.test(text) ? `${text || 0} ${unit}` : text,
    );
    if (minutes === null) {
      return reject(
        context,
        problem(isDecimalOrMinutes(text) ? 'decimalOrMinutes' : 'notHours'),
      );
    }
    return minutes > most
      ? reject(context, problem('tooLongToPlan', formatDuration(most)))
      : minutes;
  });
}

/** A part that is closed or still empty is left out, and never an error. */
export function loadSchema(calendar: Calendar): z.ZodType<Load, TypedLoad> {
  const moment = anyMoment(calendar).optional();
  const inUse = z.object({
    miles: optionalMiles(MOST_PLANNED_MILES),
    mph: speed,
    deadline: moment,
    departure: moment,
    preTrip: duration(LONGEST_WORK.preTrip, 'min').optional(),
    dock: duration(LONGEST_WORK.dock, 'h').optional(),
  });
  return z
    .custom<TypedLoad>()
    .transform(
      ({
        miles,
        mph,
        extras,
        deadline,
        departure,
        preTrip,
        dock,
      }): z.input<typeof inUse> => ({
        miles,
        mph,
        ...(extras.includes('deadline') &&
          deadline.time !== '' && { deadline }),
        ...(extras.includes('departure') &&
          departure.time !== '' && { departure }),
        ...(extras.includes('work') && { preTrip, dock }),
      }),
    )
    .pipe(inUse);
}

/** What was typed last time, without any time that has since passed. */
export function resumedLoad(
  kept: TypedLoad | null,
  calendar: Calendar,
  now: Minute,
): TypedLoad {
  const ifAhead = (typed?: TypedMoment): TypedMoment =>
    typed && (minuteMeant(calendar, typed) ?? now) > now
      ? typed
      : blankMoment(dateAt(calendar, now));
  return {
    miles: '',
    mph: String(USUAL_MPH),
    extras: [],
    preTrip: '',
    dock: '',
    ...kept,
    deadline: ifAhead(kept?.deadline),
    departure: ifAhead(kept?.departure),
  };
}
