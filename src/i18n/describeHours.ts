// What the rules made of a day, in words, for the screens and the printed page alike.
import type { TFunction } from 'i18next';
import {
  dateAt,
  formatTime,
  formatZonedTime,
  plainCalendar,
} from '../domain/calendar';
import type { DayPage } from '../domain/day/dayPage';
import { dutyOf } from '../domain/duty';
import { formatNumber } from '../domain/formatNumber';
import type { JudgedClaim } from '../domain/hours/claims';
import type { Pair } from '../domain/hours/pairs';
import { figureFor, RULE_BOOKS } from '../domain/hours/ruleBooks';
import type { Rest } from '../domain/hours/shifts';
import { lengthOf, type Span } from '../domain/hours/stretches';
import type { Violation } from '../domain/hours/violations';
import type { DutyEntry } from '../domain/records';
import { formatDuration, type Minute } from '../domain/time';
import { createFormat } from './format';

/** A time as a page gives it: with its zone if the clock changes that day, and with its date if that isn't the page's. */
export function timeOn(
  { letterhead: { homeTz }, clockChange, date, start, end }: DayPage,
  at: Minute,
  t: TFunction,
): string {
  if (clockChange === 0 && at >= start && at < end) {
    return formatTime(homeTz, at);
  }
  const time = (clockChange === 0 ? formatTime : formatZonedTime)(homeTz, at);
  const wallDate = dateAt(plainCalendar(homeTz), at);
  return wallDate === date
    ? time
    : `${createFormat(t).shortDate(wallDate)}, ${time}`;
}

export function describeSpan(
  page: DayPage,
  { from, to }: Span,
  t: TFunction,
): string {
  const times = { from: timeOn(page, from, t), to: timeOn(page, to, t) };
  if (to === page.end) {
    return t(from === page.start ? 'spans.allDay' : 'spans.toMidnight', times);
  }
  return t(from === to ? 'spans.from' : 'spans.between', times);
}

export function describeViolation(
  page: DayPage,
  violation: Violation,
  t: TFunction,
): string {
  return t('violations.line', {
    rule: t(`limits.${violation.rule}`, figureFor(violation)),
    span: describeSpan(page, violation, t),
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
      from: timeOn(page, span.from, t),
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
    time: timeOn(page, at, t),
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
