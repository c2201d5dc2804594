import { dayEnd, daySpan } from '../calendar';
import { remembered } from '../lists';
import { DAY, minuteOf, type LogDate, type Minute } from '../time';
import { countBreak } from './breaks';
import { judgeClaims, type JudgedClaim } from './claims';
import { countCycle, priorHoursByDay, type CycleHistory } from './cycle';
import { partFor } from './longShifts';
import type { Pair } from './pairs';
import { judgeShift, type ShiftVerdict } from './readings';
import { RULE_BOOKS, type HoursRules } from './ruleBooks';
import { ledgerOf, shiftAt, shiftsDuring, type Shift } from './shifts';
import {
  isShortHaul,
  judgeShortHaul,
  needsFullLog,
  shortHaulOf,
  type ShortHaul,
} from './shortHaul';
import { drivenBy, rulesJudging, type HoursLog, type Span } from './stretches';
import { joinViolations, violationsWithin, type Violation } from './violations';

/** What the rules make of one day. */
export interface DayVerdict {
  violations: Violation[];
  /** The pairs that have a rest on this day, or that its driving counts from. */
  pairs: Pair[];
  /** The claims made on this day, or for a shift worked on it. */
  claims: JudgedClaim[];
  shortHaul: ShortHaul | null;
  /** Whether it has driving that isn't short-haul, and so uses one of the 8 days in 30. */
  needsLog: boolean;
  /** What counted toward the cycle as it ended: that day first. */
  workByDay: number[];
}

/** Judges days up to `end` as if one set of rules had always applied. */
function judgeUnder(
  log: HoursLog,
  rules: HoursRules,
  until: Minute,
  end: Minute,
): (date: LogDate) => DayVerdict {
  const ledger = ledgerOf(log, RULE_BOOKS[rules.book], until);
  const { book, shifts, stretches } = ledger;
  const cycle: CycleHistory = { violations: [], workAtDayEnd: new Map() };
  countCycle(log, rules, stretches, Math.min(until, end), cycle);
  // A short-haul shift needs no break, 395.3(a)(3)(ii).
  const missedBreaks = (countBreak(ledger)?.violations ?? []).filter(
    ({ from }) =>
      !isShortHaul(shortHaulOf(log, ledger, shiftAt(shifts, from)!)),
  );
  const weeklyAndBreaks = [...cycle.violations, ...missedBreaks];
  const claimed = log.changes.filter(({ at, claims }) => claims && at <= until);

  const verdicts = new Map<string, ShiftVerdict>();
  function verdictOn(shift: Shift, day: Span): ShiftVerdict {
    const part = partFor(book, shift, day);
    return remembered(verdicts, `${part.start} ${part.lastWorkEnd}`, () =>
      judgeShift(ledger, shift, part),
    );
  }

  return date => {
    const day = daySpan(log.profile, date);
    const worked = shiftsDuring(shifts, day);
    const concerns = (at: Minute): boolean => {
      const margin = worked.includes(shiftAt(shifts, at)!) ? DAY : 0;
      return at >= day.from - margin && at < day.to + margin;
    };
    const shortHaul = judgeShortHaul(log, ledger, date);
    const verdict: DayVerdict = {
      violations: violationsWithin(weeklyAndBreaks, day),
      pairs: [],
      claims: judgeClaims(
        ledger,
        claimed.filter(({ at }) => concerns(at)),
      ),
      shortHaul,
      // A short-haul driver's On duty includes driving, so the day counts before it is filled in.
      needsLog: !!shortHaul && needsFullLog(shortHaul),
      workByDay:
        cycle.workAtDayEnd.get(date) ?? priorHoursByDay(log.priorMinutes, date),
    };
    // A pair's second rest can reach a day on which its shift has no work yet.
    for (const shift of shiftsDuring(shifts, {
      ...day,
      from: day.from - book.dailyRest,
    })) {
      const { violations, pairs } = verdictOn(shift, day);
      verdict.violations.push(...violationsWithin(violations, day));
      verdict.pairs.push(
        ...pairs.filter(
          ({ first }, index) =>
            first.from < day.to &&
            (pairs[index + 1]?.second.from ?? Infinity) > day.from,
        ),
      );
      verdict.needsLog ||=
        drivenBy(stretches, Math.min(day.to, shift.lastWorkEnd)) >
          drivenBy(stretches, Math.max(day.from, shift.start)) &&
        needsFullLog(shortHaulOf(log, ledger, shift));
    }
    verdict.violations = joinViolations(verdict.violations);
    return verdict;
  };
}

/** What was signed stays on the page even if the phone's clock goes back. */
export function timeSeen(
  { days }: Pick<HoursLog, 'days'>,
  date: LogDate,
  now: Minute,
): Minute {
  const signed = days[date]?.signed;
  return signed ? Math.max(now, minuteOf(signed.at)) : now;
}

/** Judges each of some days, given in order, by its own rules. */
export function judgeDays(
  log: HoursLog,
  dates: LogDate[],
  now: Minute,
): DayVerdict[] {
  const judges = new Map<string, (date: LogDate) => DayVerdict>();
  return dates.map(date => {
    const rules = rulesJudging(log, date);
    const until = timeSeen(log, date, now);
    const judge = remembered(
      judges,
      `${rules.book} ${rules.cycle} ${rules.restartHours} ${until}`,
      () => judgeUnder(log, rules, until, dayEnd(log.profile, dates.at(-1)!)),
    );
    return judge(date);
  });
}
