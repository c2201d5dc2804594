import type { Minute } from '../time';
import type { Rule } from './ruleBooks';
import type { Span } from './stretches';

/** Unbroken driving while a clock reads 0:00. */
export interface Violation extends Span {
  rule: Rule;
  /** The limit that was passed, with whatever a claim added to it. */
  limit: number;
}

const LISTING_ORDER: Rule[] = ['break', 'drive11', 'window14', 'cycle'];

/** The part of some driving that lies past a limit with `left` minutes to go at its start. */
export function drivingPast(
  rule: Rule,
  limit: number,
  left: number,
  from: Minute,
  to: Minute,
): Violation | null {
  return left <= 0 || from + left < to
    ? { rule, limit, from: from + Math.max(0, left), to }
    : null;
}

/** In order of their start, with those that run on into each other joined. */
export function joinViolations(violations: Violation[]): Violation[] {
  const joined: Violation[] = [];
  const latest: Partial<Record<Rule, Violation>> = {};
  const sorted = [...violations].sort(
    (a, b) =>
      a.from - b.from ||
      LISTING_ORDER.indexOf(a.rule) - LISTING_ORDER.indexOf(b.rule),
  );
  for (const violation of sorted) {
    const previous = latest[violation.rule];
    if (previous?.to === violation.from) {
      previous.to = violation.to;
    } else {
      joined.push((latest[violation.rule] = { ...violation }));
    }
  }
  return joined;
}

export function violationsWithin(
  violations: Violation[],
  day: Span,
): Violation[] {
  return violations
    .filter(
      ({ from, to }) => from < day.to && (to > day.from || from >= day.from),
    )
    .map(violation => ({
      ...violation,
      from: Math.max(violation.from, day.from),
      to: Math.min(violation.to, day.to),
    }));
}
