import { STATUSES, type Status } from '../../../domain/records';

export const HOUR_GUTTER = 36;
export const COLUMN_WIDTH = 24;
export const COLUMNS_END = HOUR_GUTTER + STATUSES.length * COLUMN_WIDTH;
/** The lines from the strip to its labels cross the gap before this. */
export const LABELS_START = COLUMNS_END + 14;

export function columnMiddle(line: Status): number {
  return HOUR_GUTTER + (STATUSES.indexOf(line) + 0.5) * COLUMN_WIDTH;
}
