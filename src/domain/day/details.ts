import { isWork, movesTruck } from '../duty';
import { groupBy, sum, unique } from '../lists';
import type { DayDetails, LogDay, Vehicle } from '../records';
import type { Minute } from '../time';
import type { Segment } from './segments';

export const NO_DETAILS: DayDetails = {
  trucks: '',
  trailers: '',
  shippingDocs: '',
  coDriver: '',
  units: [],
};

/** Above what a team could drive in a 25-hour day. */
export const MOST_MILES_A_DAY = 2500;

export function unitsOf(
  ids: (string | undefined)[],
  fleet: Vehicle[],
): string[] {
  return unique(
    ids.flatMap(id => fleet.find(each => each.id === id)?.unit ?? []),
  );
}

/** Follows a change of truck, and leaves alone whatever else the driver typed. */
function withUnits(details: DayDetails, units: string[]): DayDetails {
  const known = details.units;
  const kept = details.trucks
    .split(', ')
    .filter(truck => units.includes(truck) || !known.includes(truck));
  const added = units.filter(unit => !known.includes(unit));
  return {
    ...details,
    trucks: unique([...kept, ...added])
      .filter(Boolean)
      .join(', '),
    units,
  };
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
  const inTruck = segments.filter(
    ({ line, entry }) => isWork(line) || (entry && movesTruck(entry)),
  );
  if (day.signed || inTruck.length === 0) {
    return day.details ?? NO_DETAILS;
  }
  const units = unitsOf(
    inTruck.map(({ entry }) => entry?.vehicleId),
    fleet,
  );
  if (!day.details) {
    return carriedOver(earlier, units);
  }
  return units.length > 0 ? withUnits(day.details, units) : day.details;
}

/** A truck typed on the earlier day stands until the entries name another. */
export function carriedOver(
  earlier: DayDetails = NO_DETAILS,
  units: string[],
): DayDetails {
  const sameTrucks =
    units.length === 0 || units.join() === earlier.units.join();
  return {
    trucks: (sameTrucks && earlier.trucks) || units.join(', '),
    trailers: earlier.trailers,
    shippingDocs: earlier.shippingDocs,
    coDriver: '',
    units,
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
