import { groupBy, unique } from '../lists';
import type { Exemption, LogDay } from '../records';
import { addDays, type LogDate } from '../time';
import type { Shift, Violation } from './history';
import { PAPER_ALLOWANCE, SHORT_HAUL_SPAN } from './limits';

/** What became of a day's mark under 49 CFR 395.1(e)(1). */
export interface ShortHaul {
  standing: 'awaitingRelease' | 'met' | 'lapsed';
  shifts: Shift[];
}

export type ShortHauls = Map<LogDate, ShortHaul>;

function standingOf(shifts: Shift[]): ShortHaul['standing'] {
  if (shifts.some(shift => shift.lastWorkEnd - shift.start > SHORT_HAUL_SPAN)) {
    return 'lapsed';
  }
  const released =
    shifts.length > 0 && shifts.every(shift => !shift.stillWorking);
  return released ? 'met' : 'awaitingRelease';
}

/** A mark covers the shifts begun that day or, failing any, the one under way. */
export function judgeShortHauls(
  days: Record<LogDate, LogDay>,
  allShifts: Shift[],
): ShortHauls {
  const begunOn = groupBy(allShifts, shift => shift.workDates[0]);
  const judged: ShortHauls = new Map();
  for (const { date, shortHaul } of Object.values(days)) {
    if (shortHaul) {
      const shifts =
        begunOn.get(date) ??
        allShifts.filter(shift => shift.workDates.includes(date));
      judged.set(date, { standing: standingOf(shifts), shifts });
    }
  }
  return judged;
}

function shiftsStanding(
  shortHauls: ShortHauls,
  standings: ShortHaul['standing'][],
): Set<Shift> {
  return new Set(
    [...shortHauls.values()].flatMap(({ standing, shifts }) =>
      standings.includes(standing) ? shifts : [],
    ),
  );
}

/** A short-haul shift needs no 30-minute break, 395.3(a)(3)(ii). */
export function withoutExcusedBreaks(
  violations: Violation[],
  shortHauls: ShortHauls,
): Violation[] {
  const excused = shiftsStanding(shortHauls, ['met']);
  return violations.filter(
    ({ rule, shift }) => rule !== 'break' || !excused.has(shift),
  );
}

export function hasPaperAllowance(exemption: Exemption): boolean {
  return exemption === 'short_haul' || exemption === 'paper_8_in_30';
}

export function allowanceStart(today: LogDate): LogDate {
  return addDays(today, 1 - PAPER_ALLOWANCE.within);
}

/** How many of the last 30 days have driving that isn't short-haul. */
export function countLogDays(
  days: Record<LogDate, LogDay>,
  shifts: Shift[],
  today: LogDate,
): number {
  const shortHaul = shiftsStanding(judgeShortHauls(days, shifts), [
    'met',
    'awaitingRelease',
  ]);
  const first = allowanceStart(today);
  return unique(
    shifts.flatMap(shift => (shortHaul.has(shift) ? [] : shift.drivingDates)),
  ).filter(date => date >= first).length;
}

/** The standing of a day's own mark, or of the mark on a shift that runs into it. */
export function standingOn(
  date: LogDate,
  days: Record<LogDate, LogDay>,
  allShifts: Shift[],
): ShortHaul['standing'] | undefined {
  const judged = judgeShortHauls(days, allShifts);
  const runsIn = ({ shifts }: ShortHaul): boolean =>
    shifts.some(shift => shift.workDates.includes(date));
  return (judged.get(date) ?? [...judged.values()].find(runsIn))?.standing;
}
