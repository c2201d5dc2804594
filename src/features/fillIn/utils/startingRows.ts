import type { Calendar } from '../../../domain/calendar';
import type { DayPage } from '../../../domain/day/dayPage';
import { isRest } from '../../../domain/duty';
import { rowOf, type ChangeRow } from '../../../domain/edits/fillIn';
import { rowTimeText } from '../../../domain/input/rowTimes';
import { minuteOf } from '../../../domain/time';
import { blankRow, type TypedRow } from '../../../shared/forms/rows/rowsSchema';

/** A day's entries as rows, with an empty one where the driver most likely goes on. */
export function startingRows(
  calendar: Calendar,
  { changes, start, totals }: DayPage,
  earlier: ChangeRow[],
): TypedRow[] {
  const rows: TypedRow[] = changes
    .map(rowOf)
    .map(({ at, ...row }) => ({ ...row, time: rowTimeText(calendar, at) }));
  if (earlier.length + rows.length === 0) {
    rows.push({
      time: rowTimeText(calendar, start),
      duty: 'OFF',
      location: '',
    });
  }
  // A day kept as a time record lacks only its middle.
  const endsAtRest =
    isRest(changes.at(-1)?.status) && minuteOf(changes.at(-1)!.startAt) > start;
  const index = totals.D === 0 && endsAtRest ? rows.length - 1 : rows.length;
  rows.splice(index, 0, blankRow([...earlier, ...rows.slice(0, index)]));
  return rows;
}
