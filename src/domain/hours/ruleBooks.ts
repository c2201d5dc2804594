// Every legal limit that the app applies, in minutes. Bare section numbers are 49 CFR.
import { DAY, HOUR } from '../time';

/** The four clocks, in the order that Today shows them. The names serve every book. */
export const RULES = ['drive11', 'window14', 'break', 'cycle'] as const;
export type Rule = (typeof RULES)[number];

export const BOOK_NAMES = ['federal', 'texas', 'california', 'alaska'] as const;
export type BookName = (typeof BOOK_NAMES)[number];

export const CLAIM_KINDS = ['adverse', 'sixteen', 'split'] as const;
export type ClaimKind = (typeof CLAIM_KINDS)[number];

export const CYCLES = ['70_8', '60_7', '70_7', '80_8'] as const;
export type Cycle = (typeof CYCLES)[number];

export const CYCLE_LIMITS: Record<Cycle, { minutes: number; days: number }> = {
  '60_7': { minutes: 60 * HOUR, days: 7 },
  '70_8': { minutes: 70 * HOUR, days: 8 },
  '70_7': { minutes: 70 * HOUR, days: 7 },
  '80_8': { minutes: 80 * HOUR, days: 8 },
};
export const LONGEST_CYCLE_DAYS = 8;

/** The shorter is for oilfield, water-well and construction work. */
export const RESTART_HOURS = [34, 24] as const;
export const SHORT_RESTART_SECTIONS = '395.1(d)(1), (l) or (m)';

/** What a driver chooses, and a day is judged by. */
export interface HoursRules {
  book: BookName;
  cycle: Cycle;
  restartHours: (typeof RESTART_HOURS)[number];
}

export const FEDERAL_RULES: HoursRules = {
  book: 'federal',
  cycle: '70_8',
  restartHours: 34,
};

export interface RuleBook {
  drive: number;
  window: number;
  windowCounts: 'allTime' | 'work';
  dailyRest: number;
  break: { after: number; length: number } | null;
  cycles: Cycle[];
  pairing: {
    leastBerth: number;
    leastRest: number;
    /** Both rests must be in the berth, and only that time is added up. */
    berthsOnly: boolean;
    /** What of a pair's rest stays out of the window. */
    leavesOut: 'shorterRestOrBerth' | 'berth' | 'nothing';
    /** How far each side of a day a long chain of pairs is followed. */
    lookback: number;
  };
  /** What adverse conditions add. */
  adverse: { drive: number; window: number };
  source: string;
  /** The section behind each limit and exception. A claim with none isn't offered. */
  sections: Record<'drive11' | 'window14' | 'cycle' | 'pair', string> &
    Partial<Record<'break' | ClaimKind, string>>;
}

const PAIRING = { leastRest: 2 * HOUR, berthsOnly: false, lookback: 6 * DAY };

export const RULE_BOOKS: Record<BookName, RuleBook> = {
  federal: {
    drive: 11 * HOUR,
    window: 14 * HOUR,
    windowCounts: 'allTime',
    dailyRest: 10 * HOUR,
    break: { after: 8 * HOUR, length: 30 },
    cycles: ['70_8', '60_7'],
    pairing: {
      ...PAIRING,
      leastBerth: 7 * HOUR,
      leavesOut: 'shorterRestOrBerth',
    },
    adverse: { drive: 2 * HOUR, window: 2 * HOUR },
    source: '49 CFR 395.3',
    sections: {
      drive11: '395.3(a)(3)(i)',
      window14: '395.3(a)(2)',
      break: '395.3(a)(3)(ii)',
      cycle: '395.3(b)',
      pair: '395.1(g)',
      split: '395.1(g)',
      adverse: '395.1(b)(1)',
      sixteen: '395.1(o)',
    },
  },
  texas: {
    drive: 12 * HOUR,
    window: 15 * HOUR,
    windowCounts: 'work',
    dailyRest: 8 * HOUR,
    break: null,
    cycles: ['70_7'],
    pairing: {
      ...PAIRING,
      leastBerth: 2 * HOUR,
      berthsOnly: true,
      leavesOut: 'nothing',
    },
    adverse: { drive: 2 * HOUR, window: 0 },
    source: '37 TAC 4.12(a)(2)',
    sections: {
      drive11: '37 TAC 4.12(a)(2)',
      window14: '37 TAC 4.12(a)(2)',
      cycle: '37 TAC 4.12(a)(2)',
      pair: '37 TAC 4.12',
      adverse: '37 TAC 4.12 and 395.1(b)(1)',
    },
  },
  california: {
    drive: 12 * HOUR,
    window: 16 * HOUR,
    windowCounts: 'allTime',
    dailyRest: 10 * HOUR,
    break: null,
    cycles: ['80_8'],
    pairing: { ...PAIRING, leastBerth: 8 * HOUR, leavesOut: 'berth' },
    adverse: { drive: 2 * HOUR, window: 0 },
    source: '13 CCR 1212.5',
    sections: {
      drive11: '13 CCR 1212.5',
      window14: '13 CCR 1212.5',
      cycle: '13 CCR 1212.5',
      pair: '13 CCR 1212',
      adverse: '13 CCR 1212',
    },
  },
  alaska: {
    drive: 15 * HOUR,
    window: 20 * HOUR,
    windowCounts: 'work',
    dailyRest: 10 * HOUR,
    break: null,
    cycles: ['80_8', '70_7'],
    pairing: { ...PAIRING, leastBerth: 7 * HOUR, leavesOut: 'nothing' },
    adverse: { drive: 0, window: 0 },
    source: '49 CFR 395.1(h)(1)',
    sections: {
      drive11: '395.1(h)(1)',
      window14: '395.1(h)(1)',
      cycle: '395.1(h)(1)',
      pair: '395.1(g)',
    },
  },
};

/** 395.1(o): once in seven days, unless a long rest came between. */
export const SIXTEEN_HOUR_DAY = {
  window: 16 * HOUR,
  daysBetween: 6,
  restoredBy: 34 * HOUR,
};

/** 395.1(e)(1): how far from base, and how long from coming on duty to release. */
export const SHORT_HAUL = { airMiles: 150, span: 14 * HOUR };

/** 395.8(k)(2): today and the seven days before. */
export const ROADSIDE_DAYS = 8;

/** 395.8(a)(1): paper logs on at most 8 days in any 30. */
export const PAPER_ALLOWANCE = { days: 8, within: 30 };

/** A log is due at the office within 13 days, 395.8(a)(2), and is kept there for six months, 395.8(k)(1). */
export const OFFICE = { dueDays: 13, remindFromDay: 10, keptMonths: 6 };

/** 395.34: the driver tells the carrier in writing, and the carrier repairs the ELD. */
export const MALFUNCTION = { noticeHours: 24, repairDays: 8 };

export const WARNING_LEAD = 30;

/** The figures that the wording names, such as `{{driveHours}}`. */
export function figuresOf({
  book,
  cycle,
  restartHours,
}: HoursRules): Record<string, number> {
  const { drive, window, dailyRest, pairing, adverse } = RULE_BOOKS[book];
  const federalBreak = RULE_BOOKS.federal.break!;
  return {
    driveHours: drive / HOUR,
    windowHours: window / HOUR,
    restHours: dailyRest / HOUR,
    berthHours: pairing.leastBerth / HOUR,
    shortRestHours: pairing.leastRest / HOUR,
    adverseHours: adverse.drive / HOUR,
    cycleHours: CYCLE_LIMITS[cycle].minutes / HOUR,
    cycleDays: CYCLE_LIMITS[cycle].days,
    restartHours,
    breakAfterHours: federalBreak.after / HOUR,
    breakMinutes: federalBreak.length,
    longDayHours: SIXTEEN_HOUR_DAY.window / HOUR,
    longDayRestHours: SIXTEEN_HOUR_DAY.restoredBy / HOUR,
    airMiles: SHORT_HAUL.airMiles,
    shortHaulHours: SHORT_HAUL.span / HOUR,
    leadMinutes: WARNING_LEAD,
    ...MALFUNCTION,
    ...OFFICE,
  };
}

const LIMIT_FIGURES: Record<Rule, string> = {
  drive11: 'driveHours',
  window14: 'windowHours',
  break: 'breakAfterHours',
  cycle: 'cycleHours',
};

/** The figure for one limit as it stands, which a claim may have raised. */
export function figureFor({
  rule,
  limit,
}: {
  rule: Rule;
  limit: number;
}): Record<string, number> {
  return { [LIMIT_FIGURES[rule]]: limit / HOUR };
}
