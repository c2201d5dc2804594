import type { Duty } from '../../src/domain/duty';
import { HOUR, weekdayOf, type LogDate } from '../../src/domain/time';

/** A day's entries: the duty, its remark, and its least and most minutes. The last runs to the next day's first. */
export type Workday = [Duty, string, number, number][];

export interface Routine {
  /** The earliest and latest start, in minutes past midnight. */
  starts: [number, number];
  dayOn(date: LogDate): Workday;
  /** Each stretch of driving ends at the next of these. */
  towns: string[];
  /** Given for a short-haul driver: whether they stayed within the radius. */
  staysLocal?(date: LogDate): boolean;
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

const LOCAL: Workday = [
  ['ON', '', 450, 600],
  ['OFF', '', 1, 1],
];

const OUT_AND_BACK: Workday = [
  ['ON', 'Pre-trip inspection', 12, 20],
  ['D', '', 250, 280],
  ['ON', 'Unloading', 40, 70],
  ['OFF', 'Meal', 35, 50],
  ['D', '', 250, 280],
  ['ON', 'Post-trip inspection', 10, 15],
  ['OFF', '', 1, 1],
];

const LOOP = [
  'Fort Worth, TX',
  'Ardmore, OK',
  'Oklahoma City, OK',
  'Tulsa, OK',
  'Joplin, MO',
  'Fayetteville, AR',
  'Russellville, AR',
  'Little Rock, AR',
  'Hope, AR',
  'Shreveport, LA',
  'Tyler, TX',
];

const WEDNESDAY = 3;
const staysLocal = (date: LogDate): boolean => weekdayOf(date) !== WEDNESDAY;
const isSunday = (date: LogDate): boolean => weekdayOf(date) === 0;

export const ROUTINES = {
  longHaul: {
    starts: [5 * HOUR, 8 * HOUR],
    dayOn: () => LONG_HAUL,
    towns: LOOP,
  },
  split: { starts: [4 * HOUR, 4 * HOUR], dayOn: () => SPLIT, towns: LOOP },
  local: {
    starts: [5 * HOUR, 7 * HOUR],
    dayOn: date =>
      isSunday(date) ? [] : staysLocal(date) ? LOCAL : OUT_AND_BACK,
    towns: ['Fort Worth, TX', 'San Antonio, TX'],
    staysLocal,
  },
} satisfies Record<string, Routine>;
