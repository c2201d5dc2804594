import { z } from 'zod';
import type { Calendar } from '../../../domain/calendar';
import { DUTIES, type Duty } from '../../../domain/duty';
import { likelyNextDuty, type ChangeRow } from '../../../domain/edits/fillIn';
import { tidyPlace } from '../../../domain/input/places';
import { readRowTimes, type RowTime } from '../../../domain/input/rowTimes';
import { tidyText } from '../../../domain/input/text';
import { parseTimeOfDay } from '../../../domain/input/timeOfDay';
import type { DateRange, Minute } from '../../../domain/time';
import { LONGEST, optionalText, placeText, problem, reject } from '../schemas';

export const typedRowsSchema = z.array(
  z.object({
    entryId: z.string().optional(),
    time: optionalText(LONGEST.code),
    duty: z.enum(DUTIES),
    location: placeText,
  }),
);

export type TypedRow = z.input<typeof typedRowsSchema>[number];

/** The days that some rows may fall on. They start on the first, and go on to the next as they pass midnight. */
export type RowDays = DateRange & { calendar: Calendar };

export function blankRow(earlier: { duty: Duty }[]): TypedRow {
  return {
    time: '',
    duty: likelyNextDuty(earlier.map(({ duty }) => duty)),
    location: '',
  };
}

export function timesOf(rows: TypedRow[], days: RowDays): RowTime[] {
  return readRowTimes(
    days.calendar,
    rows.map(({ time }) => time),
    days,
  );
}

/** The rows whose time can be read so far. */
export function readableRows(rows: TypedRow[], days: RowDays): ChangeRow[] {
  return timesOf(rows, days).flatMap(({ at }, index) => {
    const { entryId, duty, location } = rows[index]!;
    return at === undefined
      ? []
      : { entryId, at, duty, location: tidyPlace(tidyText(location)) };
  });
}

/** Checks a form's `rows`. Empty ones are passed over. `faultOf` adds a check of the form's own. */
export function checkedRows(
  rows: TypedRow[],
  days: RowDays,
  now: Minute,
  context: z.RefinementCtx,
  faultOf?: (at: Minute, duty: Duty) => string | false,
): ChangeRow[] {
  timesOf(rows, days).forEach(({ at }, index, times) => {
    const { time, location, duty, entryId } = rows[index]!;
    function fault(): string | false | undefined {
      if (time === '') {
        return !!(location || entryId) && problem('notTime');
      }
      if (at === undefined) {
        const typed = parseTimeOfDay(time);
        return problem(
          !typed
            ? 'notTime'
            : times[index]!.alike.length > 1
            ? 'amOrPm'
            : 'skippedHour',
        );
      }
      if (times.slice(0, index).some(other => other.at === at)) {
        return problem('sameTime');
      }
      return at > now ? problem('inFuture') : faultOf?.(at, duty);
    }
    const message = fault();
    if (message) {
      reject(context, message, 'rows', index, 'time');
    }
  });
  return readableRows(rows, days);
}
