import type { SampleOptions } from './sampleLogbook';
import { ROUTINES } from './workdays';

export const SAMPLE_DAYS = { week: 8, sixMonths: 183, fiveYears: 1826 };

/** What `/?scenario=NAME` loads. */
export const SCENARIOS: Record<string, Omit<SampleOptions, 'now'>> = {
  week: { days: SAMPLE_DAYS.week },
  splits: {
    days: SAMPLE_DAYS.week + 1,
    routine: ROUTINES.split,
    inspections: true,
  },
  'short-haul': { days: 31, routine: ROUTINES.local, inspections: true },
  'five-years': { days: SAMPLE_DAYS.fiveYears },
  'week-inspected': { days: SAMPLE_DAYS.week, inspections: true },
  'six-months-inspected': { days: SAMPLE_DAYS.sixMonths, inspections: true },
  'five-years-inspected': { days: SAMPLE_DAYS.fiveYears, inspections: true },
};
