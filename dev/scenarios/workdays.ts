import type { Duty } from '../../src/domain/duty';
import { HOUR, type LogDate } from '../../src/domain/time';

/** A day's entries: the duty, its remark, and its least and most minutes. The last runs to the next day's first. */
export type Workday = [Duty, string, number, number][];

export interface Routine {
  /** The earliest and latest start, in minutes past midnight. */
  starts: [number, number];
  dayOn(date: LogDate): Workday;
}

const LONG_HAUL: Workday = [
  ['ON', 'Pre-trip inspection', 12, 20],
  ['D', '', 80, 100],
  ['ON', 'Loading', 20, 35],
  ['D', '', 80, 100],
  ['OFF', 'Meal', 35, 70],
  ['D', '', 80, 100],
  ['ON', 'Fuel', 10, 18],
  ['D', '', 80, 100],
  ['YM', 'Dock 4', 5, 12],
  ['ON', 'Post-trip inspection', 10, 15],
  ['OFF', '', 150, 260],
  ['SB', '', 1, 1],
];

/** No rest ever reaches ten hours, so every day leans on a pair. */
const SPLIT: Workday = [
  ['ON', 'Pre-trip inspection', 12, 15],
  ['D', '', 105, 115],
  ['OFF', 'Meal', 110, 115],
  ['D', '', 105, 115],
  ['OFF', 'Waiting for a dock', 230, 240],
  ['D', '', 105, 115],
  ['ON', 'Fuel', 10, 15],
  ['OFF', 'Meal', 110, 115],
  ['D', '', 105, 115],
  ['ON', 'Post-trip inspection', 10, 15],
  ['SB', '', 1, 1],
];

export const ROUTINES = {
  longHaul: { starts: [5 * HOUR, 8 * HOUR], dayOn: () => LONG_HAUL },
  split: { starts: [4 * HOUR, 4 * HOUR], dayOn: () => SPLIT },
} satisfies Record<string, Routine>;
