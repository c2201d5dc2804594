import type { TFunction } from 'i18next';
import type { Defect } from '../domain/defects';
import { createFormat } from './format';

/** Which unit a defect is on, and since when. */
export function describeOrigin(
  { truck, trailers, reportedOn }: Defect,
  t: TFunction,
): string {
  return [
    truck && t('vehicles.unitNamed', { unit: truck.unit }),
    trailers.length > 0 &&
      t('inspection.trailerNamed', { trailer: trailers.join(', ') }),
    t('inspection.reportedOn', { date: createFormat(t).fullDate(reportedOn) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
