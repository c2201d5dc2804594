import type { Cycle } from '../records';
import { HOUR } from '../time';

/** The four clocks, in the order that Today shows them. */
export const RULES = ['drive11', 'window14', 'break', 'cycle'] as const;
export type Rule = (typeof RULES)[number];

// 49 CFR 395.3, in minutes.
export const DRIVE_LIMIT = 11 * HOUR;
export const WINDOW_LIMIT = 14 * HOUR;
export const DRIVING_BEFORE_BREAK = 8 * HOUR;
export const BREAK_LENGTH = 30;
export const DAILY_REST = 10 * HOUR;
export const RESTART_REST = 34 * HOUR;
export const CYCLE_LIMITS: Record<Cycle, { minutes: number; days: number }> = {
  '60_7': { minutes: 60 * HOUR, days: 7 },
  '70_8': { minutes: 70 * HOUR, days: 8 },
};
export const LONGEST_CYCLE_DAYS = 8;

/** 395.8(k)(2): today and the seven days before. */
export const ROADSIDE_DAYS = 8;

/** 395.1(g): the shortest sleeper period that could be paired. */
export const PAIRABLE_SLEEPER = 7 * HOUR;
/** The clocks that pairing would change. */
export const PAIRING_RULES: Rule[] = ['drive11', 'window14'];

/** 395.1(e)(1): from coming on duty to release. */
export const SHORT_HAUL_SPAN = 14 * HOUR;

/** 395.8(a)(1): paper logs on at most 8 days in any 30. */
export const PAPER_ALLOWANCE = { days: 8, within: 30 };

export const WARNING_LEAD = 30;

/** Longer than this, a status was more likely left running than worked. */
export const PLAUSIBLE_STRETCH = { D: 12 * HOUR, ON: 16 * HOUR };
