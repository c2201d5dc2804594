import { z } from 'zod';
import type { Calendar } from '../../../domain/calendar';
import { DUTIES, dutyFields, isWork } from '../../../domain/duty';
import type { OnboardingInput } from '../../../domain/edits/driver';
import { isFullRest } from '../../../domain/edits/priorHours';
import { figuresOf, type HoursRules } from '../../../domain/hours/ruleBooks';
import type { Minute } from '../../../domain/time';
import {
  priorHoursSchema,
  type TypedPriorHours,
} from '../../../shared/forms/driver/priorHoursSchema';
import {
  oneOf,
  pastMoment,
  placeText,
  problem,
  reject,
  requiredChoice,
  type TypedMoment,
} from '../../../shared/forms/schemas';

export interface TypedFirstDay {
  priorHours: TypedPriorHours;
  workedSince: string;
  changes: { at: TypedMoment; duty: string; location: string }[];
}

export function firstDaySchema(
  calendar: Calendar & HoursRules,
  now: () => Minute,
): z.ZodType<OnboardingInput['firstDay'], TypedFirstDay> {
  return z
    .object({
      priorHours: priorHoursSchema(calendar, now),
      workedSince: requiredChoice,
      changes: z.array(
        z.object({
          at: pastMoment(calendar, now),
          duty: oneOf(DUTIES),
          location: placeText,
        }),
      ),
    })
    .transform(({ priorHours, changes }, context) => {
      changes.forEach(({ at, duty }, index) => {
        const path = ['changes', index, 'at', 'time'];
        if (at <= (changes[index - 1]?.at ?? priorHours.restBeganAt)) {
          reject(context, problem('notAfterPrevious'), ...path);
        } else if (
          isWork(dutyFields(duty).status) &&
          !isFullRest(calendar, priorHours.restBeganAt, at)
        ) {
          reject(
            context,
            problem('restTooShort', figuresOf(calendar).restHours),
            ...path,
          );
        }
      });
      return {
        priorHours,
        changesSince: changes.map(change => ({ ...change, remark: '' })),
      };
    });
}
