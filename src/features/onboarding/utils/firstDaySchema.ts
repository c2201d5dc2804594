import { z } from 'zod';
import { dateAt, type Calendar } from '../../../domain/calendar';
import { dutyFields, isWork, type Duty } from '../../../domain/duty';
import type { OnboardingInput } from '../../../domain/edits/driver';
import { isFullRest } from '../../../domain/edits/priorHours';
import { figuresOf, type HoursRules } from '../../../domain/hours/ruleBooks';
import { inOrder } from '../../../domain/log';
import type { LogDate, Minute } from '../../../domain/time';
import {
  priorHoursSchema,
  type TypedPriorHours,
} from '../../../shared/forms/driver/priorHoursSchema';
import {
  checkedRows,
  typedRowsSchema,
  type TypedRow,
} from '../../../shared/forms/rows/rowsSchema';
import { problem, reject, requiredChoice } from '../../../shared/forms/schemas';

export interface TypedFirstDay {
  priorHours: TypedPriorHours;
  workedSince: string;
  backAtWorkOn: LogDate;
  rows: TypedRow[];
}

export function firstDaySchema(
  calendar: Calendar & HoursRules,
  now: () => Minute,
): z.ZodType<OnboardingInput['firstDay'], TypedFirstDay> {
  return z
    .object({
      priorHours: priorHoursSchema(calendar, now),
      workedSince: requiredChoice,
      backAtWorkOn: z.string(),
      rows: typedRowsSchema,
    })
    .transform(({ priorHours, workedSince, backAtWorkOn, rows }, context) => {
      function faultOf(at: Minute, duty: Duty): string | false {
        if (at <= priorHours.restBeganAt) {
          return problem('beforeRest');
        }
        return (
          isWork(dutyFields(duty).status) &&
          !isFullRest(calendar, priorHours.restBeganAt, at) &&
          problem('restTooShort', figuresOf(calendar).restHours)
        );
      }
      if (workedSince === 'no') {
        return { priorHours, changesSince: [] };
      }
      if (!rows.some(({ time }) => time)) {
        return reject(context, problem('noChanges'), 'workedSince');
      }
      const days = {
        calendar,
        first: backAtWorkOn,
        last: dateAt(calendar, now()),
      };
      return {
        priorHours,
        changesSince: inOrder(
          checkedRows(rows, days, now(), context, faultOf),
          ({ at }) => at,
        ),
      };
    });
}
