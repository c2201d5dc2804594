// What the rules made of a day, in words, for the screens and the printed page alike.
import type { TFunction } from 'i18next';
import { dateAt, formatTime, plainCalendar } from '../domain/calendar';
import type { DayPage } from '../domain/day/dayPage';
import { dutyOf } from '../domain/duty';
import { formatNumber } from '../domain/formatNumber';
import type { JudgedClaim } from '../domain/hours/claims';
import type { Pair } from '../domain/hours/pairs';
import { figureFor, RULE_BOOKS } from '../domain/hours/ruleBooks';
import type { Rest } from '../domain/hours/shifts';
import { lengthOf } from '../domain/hours/stretches';
import type { Violation } from '../domain/hours/violations';
import type { DutyEntry } from '../domain/records';
import { formatDuration, type Minute } from '../domain/time';
import { createFormat } from './format';

/** A time on the page's day, or with its date if it lies on another. */
function timeNear(
  { letterhead: { homeTz }, start, end }: DayPage,
  at: Minute,
  t: TFunction,
): string {
  const time = formatTime(homeTz, at);
  return at >= start && at < end
    ? time
    : `${createFormat(t).shortDate(
        dateAt(plainCalendar(homeTz), at),
      )}, ${time}`;
}

export function describeViolation(
  page: DayPage,
  violation: Violation,
  t: TFunction,
): string {
  const { homeTz } = page.letterhead;
  return t('violations.line', {
    rule: t(`limits.${violation.rule}`, figureFor(violation)),
    from: formatTime(homeTz, violation.from),
    to: formatTime(homeTz, violation.to),
  });
}

/** A pair's two rests: the berth of the long one, and all of the other. */
export function describeRests(
  page: DayPage,
  pair: Pair,
  t: TFunction,
): { first: string; second: string } {
  const { berthsOnly } = RULE_BOOKS[page.letterhead.book].pairing;
  function describe(rest: Rest, asBerth: boolean): string {
    const span = asBerth ? rest.berth : rest;
    return t(asBerth ? 'pairs.berth' : 'pairs.rest', {
      length: formatDuration(lengthOf(span)),
      from: timeNear(page, span.from, t),
    });
  }
  return {
    first: describe(pair.first, berthsOnly || pair.firstIsLong),
    second: describe(pair.second, berthsOnly || !pair.firstIsLong),
  };
}

export function describePair(page: DayPage, pair: Pair, t: TFunction): string {
  return t('pairs.line', {
    section: RULE_BOOKS[page.letterhead.book].sections.pair,
    ...describeRests(page, pair, t),
  });
}

export function describeClaim(
  page: DayPage,
  { kind, at, reason, voidBecause }: JudgedClaim,
  t: TFunction,
): string {
  const section =
    RULE_BOOKS[page.letterhead.book].sections[kind] ??
    RULE_BOOKS.federal.sections[kind];
  const line = t('claims.line', {
    time: timeNear(page, at, t),
    name: `${t(`claims.names.${kind}`)}, ${section}${
      reason ? ` (${reason})` : ''
    }`,
  });
  return voidBecause
    ? `${line} ${t('claims.void', {
        why: t(`claims.obstacles.${voidBecause}`),
      })}`
    : line;
}

/** An entry by its time, its status and all that is typed on it. */
export function describeEntry(
  entry: DutyEntry,
  time: string,
  t: TFunction,
): string {
  return [
    time,
    t(`duty.${dutyOf(entry)}`),
    entry.location,
    entry.remark,
    entry.odometer !== undefined && formatNumber(entry.odometer),
    ...(entry.claims ?? []).map(({ kind }) => t(`claims.names.${kind}`)),
  ]
    .filter(Boolean)
    .join(' · ');
}
