import type { TFunction } from 'i18next';
import type { DayPage } from '../../../domain/day/dayPage';
import type { Segment } from '../../../domain/day/segments';
import type { Rest } from '../../../domain/hours/shifts';
import { lengthOf } from '../../../domain/hours/stretches';
import { describeRests } from '../../../i18n/describeHours';

/** The claims made on a stretch, and the rests that it pairs with. */
export function exceptionNotes(
  page: DayPage,
  { entry, from, to }: Segment,
  t: TFunction,
): string[] {
  if (!entry) {
    return [];
  }
  // A rest of several stretches is named once, on its berth if this day has any of that.
  function isNamedHere(rest: Rest): boolean {
    const span =
      lengthOf(rest.berth) > 0 &&
      rest.berth.from < page.end &&
      rest.berth.to > page.start
        ? rest.berth
        : rest;
    return from === Math.max(span.from, page.start) && to <= span.to;
  }
  const partners = page.pairs.flatMap(pair => {
    const { first, second } = describeRests(page, pair, t);
    return [
      ...(isNamedHere(pair.first) ? [second] : []),
      ...(isNamedHere(pair.second) ? [first] : []),
    ];
  });
  return [
    ...partners.map(other => t('pairs.half', { other })),
    ...(entry.claims ?? []).map(({ kind }) =>
      t('claims.made', { name: t(`claims.names.${kind}`) }),
    ),
  ];
}
