import type { TFunction } from 'i18next';
import { formatTime } from '../domain/calendar';
import type { DayViolation } from '../domain/day/dayPage';

export function describeViolation(
  { rule, from, to, withoutPairing }: DayViolation,
  zone: string,
  t: TFunction,
): string {
  const text = t('violations.line', {
    rule: t(`limits.${rule}`),
    from: formatTime(zone, from),
    to: formatTime(zone, to),
  });
  return withoutPairing ? `${text} ${t('violations.withoutPairing')}` : text;
}
