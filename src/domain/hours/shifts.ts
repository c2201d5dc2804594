import type { Calendar } from '../calendar';
import { isWork } from '../duty';
import { countLeading } from '../lists';
import type { Minute } from '../time';
import type { ClaimKind, RuleBook } from './ruleBooks';
import {
  lengthOf,
  stretchesOf,
  type HoursLog,
  type Span,
  type Stretch,
} from './stretches';

/** Unbroken Off or Sleeper. Its berth is its longest unbroken Sleeper. */
export interface Rest extends Span {
  berth: Span;
}

/** The work between two daily rests. */
export interface Shift {
  start: Minute;
  lastWorkEnd: Minute;
  /** The rest before it. Null if the log begins with its work. */
  opening: Rest | null;
  /** In order. The last may be under way, or be the daily rest that closed the shift. */
  rests: Rest[];
  closed: boolean;
  claims: { kind: ClaimKind; at: Minute }[];
}

/** A log up to some minute, laid out for one rule book. */
export interface Ledger {
  calendar: Calendar;
  book: RuleBook;
  stretches: Stretch[];
  shifts: Shift[];
  until: Minute;
}

function shiftsOf(stretches: Stretch[], { dailyRest }: RuleBook): Shift[] {
  const shifts: Shift[] = [];
  let shift: Shift | undefined;
  let rest: Rest | null = null;
  for (const stretch of stretches) {
    const { status, from, to } = stretch;
    if (isWork(status)) {
      if (!shift || shift.closed) {
        shift = {
          start: from,
          lastWorkEnd: to,
          opening: rest,
          rests: [],
          closed: false,
          claims: [],
        };
        shifts.push(shift);
      }
      shift.lastWorkEnd = to;
      rest = null;
      continue;
    }
    if (!rest) {
      rest = { from, to, berth: { from, to: from } };
      shift?.rests.push(rest);
    }
    rest.to = to;
    if (status === 'SB' && to - from > lengthOf(rest.berth)) {
      rest.berth = { from, to };
    }
    if (shift) {
      shift.closed = to - rest.from >= dailyRest;
    }
  }
  return shifts;
}

/** The shift under way at `at` or, during a daily rest, the one before it. */
export function shiftAt(shifts: Shift[], at: Minute): Shift | undefined {
  return shifts[countLeading(shifts, ({ start }) => start <= at) - 1];
}

export function ledgerOf(
  { profile, changes }: Pick<HoursLog, 'profile' | 'changes'>,
  book: RuleBook,
  until: Minute,
): Ledger {
  const stretches = stretchesOf(changes, until);
  const shifts = shiftsOf(stretches, book);
  for (const { at, claims } of changes) {
    if (claims && at <= until) {
      shiftAt(shifts, at)?.claims.push(
        ...claims
          .filter(({ kind }) => book.sections[kind])
          .map(({ kind }) => ({ kind, at })),
      );
    }
  }
  return { calendar: profile, book, stretches, shifts, until };
}

export function hasClaim({ claims }: Shift, kind: ClaimKind): boolean {
  return claims.some(claim => claim.kind === kind);
}

/** The shifts whose work, or the rests between it, touch a span. */
export function shiftsDuring(shifts: Shift[], { from, to }: Span): Shift[] {
  return shifts.slice(
    countLeading(
      shifts,
      ({ start, lastWorkEnd }) => lastWorkEnd <= from && start < from,
    ),
    countLeading(shifts, ({ start }) => start < to),
  );
}
