import { isWork } from '../duty';
import { groupBy, sum, unique } from '../lists';
import type { DayDetails, LogDay, Vehicle } from '../records';
import type { Minute } from '../time';
import type { Segment } from './segments';

export const NO_DETAILS: DayDetails = {
  trucks: '',
  trailers: '',
  shippingDocs: '',
  coDriver: '',
  vehicleIds: [],
};

/** Above what a team could drive in a 25-hour day. */
export const MOST_MILES_A_DAY = 2500;

function vehiclesWorked(segments: Segment[]): string[] {
  return unique(
    segments.flatMap(({ entry }) =>
      entry?.vehicleId && (isWork(entry.status) || entry.special === 'PC')
        ? [entry.vehicleId]
        : [],
    ),
  );
}

function withUnits(trucks: string, ids: string[], fleet: Vehicle[]): string {
  const units = ids.map(id => fleet.find(each => each.id === id)?.unit);
  return unique([...trucks.split(', '), ...units])
    .filter(Boolean)
    .join(', ');
}

/**
 * What a day's page says. Until the driver saves its details, a working day
 * carries truck, trailer and shipment over from the last day that had them.
 */
export function detailsOf(
  day: LogDay,
  earlier: DayDetails | undefined,
  segments: Segment[],
  fleet: Vehicle[],
): DayDetails {
  if (day.certification) {
    return day.details ?? NO_DETAILS;
  }
  if (day.details) {
    const { trucks, vehicleIds: known } = day.details;
    const vehicleIds = vehiclesWorked(segments);
    const added = vehicleIds.filter(id => !known.includes(id));
    return {
      ...day.details,
      trucks: withUnits(trucks, added, fleet),
      vehicleIds,
    };
  }
  const usedTruck = segments.some(
    ({ line, entry }) => isWork(line) || entry?.special === 'PC',
  );
  return usedTruck
    ? carriedOver(earlier, vehiclesWorked(segments), fleet)
    : NO_DETAILS;
}

/** A truck typed on the earlier day stands until the entries name another. */
export function carriedOver(
  earlier: DayDetails = NO_DETAILS,
  vehicleIds: string[],
  fleet: Vehicle[],
): DayDetails {
  const sameTrucks =
    vehicleIds.length === 0 || vehicleIds.join() === earlier.vehicleIds.join();
  return {
    trucks: (sameTrucks && earlier.trucks) || withUnits('', vehicleIds, fleet),
    trailers: earlier.trailers,
    shippingDocs: earlier.shippingDocs,
    coDriver: '',
    vehicleIds,
  };
}

export interface OdometerReading {
  at: Minute;
  vehicleId?: string;
  miles: number;
}

/**
 * Each truck's distance between its first and last reading. Undefined where
 * the readings give no believable figure.
 */
export function milesBetween(readings: OdometerReading[]): number | undefined {
  const inTimeOrder = [...readings].sort((a, b) => a.at - b.at);
  const distances = [
    ...groupBy(inTimeOrder, each => each.vehicleId).values(),
  ].map(own => own.at(-1)!.miles - own[0]!.miles);
  const miles = sum(distances);
  const believable =
    miles > 0 && miles <= MOST_MILES_A_DAY && distances.every(d => d >= 0);
  return believable ? miles : undefined;
}
