// How much of a log must be read for some days to be judged as the whole log would judge them.
import { dateAt, daySpan, dayStart, type Calendar } from '../calendar';
import { isRest } from '../duty';
import { unique } from '../lists';
import {
  addDays,
  DAY,
  type DateRange,
  type LogDate,
  type Minute,
} from '../time';
import { cutAfter, cutBefore } from './longShifts';
import {
  LONGEST_CYCLE_DAYS,
  RULE_BOOKS,
  SIXTEEN_HOUR_DAY,
  type RuleBook,
} from './ruleBooks';
import { hasClaim, ledgerOf, shiftAt, type Ledger } from './shifts';
import { lengthOf, type HoursLog } from './stretches';

/** The earliest minute that counts toward the cycle on `date`. */
export function cycleLookback(calendar: Calendar, date: LogDate): Minute {
  return dayStart(calendar, addDays(date, 1 - LONGEST_CYCLE_DAYS));
}

/** The rule books that judge `first` and the days after it. */
function booksFrom({ profile, days }: HoursLog, first: LogDate): RuleBook[] {
  return unique([
    profile.book,
    ...profile.earlierRules
      .filter(({ through }) => through >= first)
      .map(({ value }) => value.book),
    ...Object.values(days).flatMap(
      ({ signed }) => signed?.letterhead.book ?? [],
    ),
  ]).map(name => RULE_BOOKS[name]);
}

/** A 16-hour claim depends on the last one, which depends on the one before, back to a long rest. */
function sixteenHourLookback(
  { shifts, calendar }: Ledger,
  date: LogDate,
): Minute {
  let mattersFrom = cycleLookback(calendar, date);
  let needed = Infinity;
  for (
    let index = shifts.length - 1;
    shifts[index] && shifts[index]!.start >= mattersFrom;
    index--
  ) {
    const shift = shifts[index]!;
    if (
      shift.start < dayStart(calendar, date) &&
      shift.opening &&
      lengthOf(shift.opening) >= SIXTEEN_HOUR_DAY.restoredBy
    ) {
      return Infinity;
    }
    if (hasClaim(shift, 'sixteen')) {
      const weekStart = dayStart(
        calendar,
        addDays(dateAt(calendar, shift.start), -SIXTEEN_HOUR_DAY.daysBetween),
      );
      mattersFrom = Math.min(mattersFrom, weekStart);
      // A day more shows where the shifts of that time really began.
      needed = mattersFrom - DAY;
    }
  }
  return needed;
}

function hasDailyRestBy(
  { changes }: HoursLog,
  { dailyRest }: RuleBook,
  by: Minute,
): boolean {
  let restFrom = Infinity;
  return changes.some(({ at, status }) => {
    const rested = Math.min(at, by) - restFrom;
    restFrom = isRest(status) ? Math.min(restFrom, at) : Infinity;
    return rested >= dailyRest;
  });
}

/** Whether part of a log spans the cycle before `first`, and shows how the shift under way began. */
export function beginsEarlyEnough(log: HoursLog, first: LogDate): boolean {
  const begins = log.changes[0]?.at ?? Infinity;
  const day = daySpan(log.profile, first);
  return (
    begins <= cycleLookback(log.profile, first) &&
    booksFrom(log, first).every(book => {
      // Most logs settle this by their first night, with no need to lay out the shifts.
      if (
        hasDailyRestBy(log, book, day.from) &&
        !log.changes.some(({ claims }) => claims)
      ) {
        return true;
      }
      const ledger = ledgerOf(
        log,
        book,
        Math.max(day.from, log.changes.at(-1)!.at),
      );
      const [shift] = ledger.shifts;
      const settled =
        !shift ||
        (shift.closed && shift.lastWorkEnd + book.dailyRest <= day.from) ||
        (shift.opening && lengthOf(shift.opening) >= book.dailyRest) ||
        cutBefore(book, shift, day) >= 0;
      return settled && begins <= sixteenHourLookback(ledger, first);
    })
  );
}

/** Whether part of a log, known up to `end`, shows enough of how the last day's last shift went on. */
export function endsLateEnough(
  log: HoursLog,
  { first, last }: DateRange,
  end: Minute,
): boolean {
  const day = daySpan(log.profile, last);
  return booksFrom(log, first).every(book => {
    const shift = shiftAt(ledgerOf(log, book, end).shifts, day.to);
    return (
      !shift ||
      (shift.closed && shift.rests.at(-1)!.to < end) ||
      cutAfter(book, shift, day) >= 0
    );
  });
}
