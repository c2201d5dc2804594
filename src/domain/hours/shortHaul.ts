import { dateAt, daySpan } from '../calendar';
import { unique } from '../lists';
import type { Exemption } from '../records';
import { addDays, type LogDate, type Minute } from '../time';
import { PAPER_ALLOWANCE, SHORT_HAUL } from './ruleBooks';
import { shiftsDuring, type Ledger, type Shift } from './shifts';
import { rulesJudging, workedBy, type HoursLog } from './stretches';

/** One shift as a time record has it. Until the driver is released, `end` is only their latest work. */
export interface TimeRecord {
  start: Minute;
  end: Minute;
  minutesWorked: number;
}

/** How a day stands under 49 CFR 395.1(e)(1). */
export interface ShortHaul {
  standing: 'unanswered' | 'leftRadius' | 'lapsed' | 'awaitingRelease' | 'met';
  timeRecords: TimeRecord[];
}

/** Whether the exception holds so far: the day needs no break and no full log. */
export function isShortHaul(shortHaul: ShortHaul | null): boolean {
  return (
    shortHaul?.standing === 'met' || shortHaul?.standing === 'awaitingRelease'
  );
}

/** False also while the driver hasn't answered. */
export function needsFullLog(shortHaul: ShortHaul | null): boolean {
  return !isShortHaul(shortHaul) && shortHaul?.standing !== 'unanswered';
}

function timeRecordOf(
  { stretches }: Ledger,
  { start, lastWorkEnd: end }: Shift,
): TimeRecord {
  return {
    start,
    end,
    minutesWorked: workedBy(stretches, end) - workedBy(stretches, start),
  };
}

/**
 * Null for a day that is neither marked nor asked about. A mark covers the shifts begun
 * that day or, if none was, the one under way.
 */
export function judgeShortHaul(
  log: HoursLog,
  ledger: Ledger,
  date: LogDate,
): ShortHaul | null {
  const { shortHaul: stayed, signed } = log.days[date] ?? {};
  if (!stayed && rulesJudging(log, date).exemption !== 'short_haul') {
    return null;
  }
  const day = daySpan(ledger.calendar, date);
  const worked = shiftsDuring(ledger.shifts, day);
  const begun = worked.filter(({ start }) => start >= day.from);
  const shifts = begun.length > 0 ? begun : worked;

  // A stop is a release only once the driver signs for it, or it outlasts the shift.
  const released = ({ rests, lastWorkEnd, closed, start }: Shift): boolean =>
    rests.at(-1)?.from === lastWorkEnd &&
    (closed || !!signed || ledger.until >= start + SHORT_HAUL.span);

  const lapsed = shifts.some(
    ({ start, lastWorkEnd }) => lastWorkEnd - start > SHORT_HAUL.span,
  );
  function standing(): ShortHaul['standing'] {
    if (lapsed) {
      return 'lapsed';
    }
    if (!stayed) {
      return stayed === undefined ? 'unanswered' : 'leftRadius';
    }
    return shifts.length > 0 && shifts.every(released)
      ? 'met'
      : 'awaitingRelease';
  }

  return stayed || lapsed || begun.length > 0
    ? {
        standing: standing(),
        timeRecords: shifts.map(shift => timeRecordOf(ledger, shift)),
      }
    : null;
}

/** How a shift stands: by a mark on the day that it began or ended, or else by the day that it began. */
export function shortHaulOf(
  log: HoursLog,
  ledger: Ledger,
  shift: Shift,
): ShortHaul | null {
  const covering = unique(
    [shift.start, shift.lastWorkEnd].map(at => dateAt(log.profile, at)),
  )
    .map(date => judgeShortHaul(log, ledger, date))
    .filter(day => day?.timeRecords.some(({ start }) => start === shift.start));
  return covering.find(isShortHaul) ?? covering[0] ?? null;
}

export function hasPaperAllowance(exemption: Exemption): boolean {
  return exemption === 'short_haul' || exemption === 'paper_8_in_30';
}

export function allowanceStart(today: LogDate): LogDate {
  return addDays(today, 1 - PAPER_ALLOWANCE.within);
}

/** The first day on which a log day no longer counts. */
export function comesBackOn(logDay: LogDate): LogDate {
  return addDays(logDay, PAPER_ALLOWANCE.within);
}
