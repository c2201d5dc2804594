import { dateAt, daySpan } from '../calendar';
import type { Exemption } from '../records';
import { addDays, type LogDate, type Minute } from '../time';
import { PAPER_ALLOWANCE, SHORT_HAUL } from './ruleBooks';
import { shiftsDuring, type Ledger, type Shift } from './shifts';
import { workedBy, type HoursLog } from './stretches';

/** One shift as a time record has it. */
export interface TimeRecord {
  start: Minute;
  release: Minute;
  minutesWorked: number;
}

/** What became of a day's mark under 49 CFR 395.1(e)(1). */
export interface ShortHaul {
  standing: 'awaitingRelease' | 'met' | 'lapsed';
  /** Empty unless the mark is met. */
  timeRecords: TimeRecord[];
}

/** A day's mark covers the shifts begun that day or, if none was, the one under way. */
function shiftsMarkedOn({ shifts, calendar }: Ledger, date: LogDate): Shift[] {
  const day = daySpan(calendar, date);
  const worked = shiftsDuring(shifts, day);
  const begun = worked.filter(({ start }) => start >= day.from);
  return begun.length > 0 ? begun : worked;
}

export function judgeShortHaul(
  { days }: HoursLog,
  ledger: Ledger,
  date: LogDate,
): ShortHaul | null {
  if (!days[date]?.shortHaul) {
    return null;
  }
  const { stretches } = ledger;
  const shifts = shiftsMarkedOn(ledger, date);
  if (shifts.some(shift => shift.lastWorkEnd - shift.start > SHORT_HAUL.span)) {
    return { standing: 'lapsed', timeRecords: [] };
  }
  const released = (shift: Shift): boolean =>
    shift.rests.at(-1)?.from === shift.lastWorkEnd;
  if (shifts.length === 0 || !shifts.every(released)) {
    return { standing: 'awaitingRelease', timeRecords: [] };
  }
  return {
    standing: 'met',
    timeRecords: shifts.map(({ start, lastWorkEnd: release }) => ({
      start,
      release,
      minutesWorked: workedBy(stretches, release) - workedBy(stretches, start),
    })),
  };
}

/** The standing of the mark that covers a shift, if any does. */
export function shortHaulStandingOf(
  log: HoursLog,
  ledger: Ledger,
  shift: Shift,
): ShortHaul['standing'] | undefined {
  const date = [shift.start, shift.lastWorkEnd]
    .map(at => dateAt(log.profile, at))
    .find(
      each =>
        log.days[each]?.shortHaul &&
        shiftsMarkedOn(ledger, each).includes(shift),
    );
  return date ? judgeShortHaul(log, ledger, date)?.standing : undefined;
}

export function hasPaperAllowance(exemption: Exemption): boolean {
  return exemption === 'short_haul' || exemption === 'paper_8_in_30';
}

export function allowanceStart(today: LogDate): LogDate {
  return addDays(today, 1 - PAPER_ALLOWANCE.within);
}
