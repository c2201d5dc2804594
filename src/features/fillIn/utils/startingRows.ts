import type { DayPage } from '../../../domain/day/dayPage';
import { isRest } from '../../../domain/duty';
import { rowOf, type ChangeRow } from '../../../domain/edits/fillIn';
import { rowTimeText } from '../../../domain/input/rowTimes';
import type { Driver } from '../../../domain/records';
import { minuteOf } from '../../../domain/time';
import { blankRow, type TypedRow } from '../../../shared/forms/rows/rowsSchema';

/** A day's entries as rows, with an empty one where the driver most likely goes on. */
export function startingRows(
  { profile: calendar, priorHours }: Driver,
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
  const opensLog = priorHours && earlier.length + rows.length === 1;
  const index =
    totals.D === 0 && endsAtRest && !opensLog ? rows.length - 1 : rows.length;
  const blank = blankRow([...earlier, ...rows.slice(0, index)]);
  const lacksDriving = totals.D === 0 && rows[index - 1]?.duty === 'ON';
  rows.splice(index, 0, lacksDriving ? { ...blank, duty: 'D' } : blank);
  return rows;
}
