import { z } from 'zod';
import type { Calendar } from '../../../domain/calendar';
import { DUTIES, dutyFields, isWork } from '../../../domain/duty';
import type { OnboardingInput } from '../../../domain/edits/driver';
import { isFullRest } from '../../../domain/edits/statement';
import type { Minute } from '../../../domain/time';
import {
  statementSchema,
  type TypedStatement,
} from '../../../shared/forms/driver/statementSchema';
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
  statement: TypedStatement;
  workedSince: string;
  changes: { at: TypedMoment; duty: string; location: string }[];
}

export function firstDaySchema(
  calendar: Calendar,
  now: () => Minute,
): z.ZodType<OnboardingInput['firstDay'], TypedFirstDay> {
  return z
    .object({
      statement: statementSchema(calendar, now),
      workedSince: requiredChoice,
      changes: z.array(
        z.object({
          at: pastMoment(calendar, now),
          duty: oneOf(DUTIES),
          location: placeText,
        }),
      ),
    })
    .transform(({ statement, changes }, context) => {
      changes.forEach(({ at, duty }, index) => {
        const path = ['changes', index, 'at', 'time'];
        if (at <= (changes[index - 1]?.at ?? statement.restBeganAt)) {
          reject(context, problem('notAfterPrevious'), ...path);
        } else if (
          isWork(dutyFields(duty).status) &&
          !isFullRest(statement.restBeganAt, at)
        ) {
          reject(context, problem('restTooShort'), ...path);
        }
      });
      return {
        statement,
        changesSince: changes.map(change => ({ ...change, remark: '' })),
      };
    });
}
