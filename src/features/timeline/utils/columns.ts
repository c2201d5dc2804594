import { STATUSES, type Status } from '../../../domain/records';

export const HOUR_GUTTER = 34;
export const COLUMN_WIDTH = 48;
export const COLUMNS_END = HOUR_GUTTER + STATUSES.length * COLUMN_WIDTH;

export function columnMiddle(line: Status): number {
  return HOUR_GUTTER + (STATUSES.indexOf(line) + 0.5) * COLUMN_WIDTH;
}
