import { hauls, isWork, movesTruck } from '../duty';
import { distinctTexts } from '../input/text';
import { unique, without } from '../lists';
import type { DayLists, Driver, LogDay, TripChange } from '../records';
import { minuteOf, type Minute } from '../time';
import { inForceDuring, unitAt, type DatedTrip } from '../trip';
import type { Segment } from './segments';

export const NO_LISTS: DayLists = {
  trucks: [],
  trailers: [],
  shipments: [],
  coDrivers: [],
};

/** Printed for officers, so always in English. */
const NO_LOAD = 'None (empty)';

export function eachList(make: (name: keyof DayLists) => string[]): DayLists {
  return {
    trucks: make('trucks'),
    trailers: make('trailers'),
    shipments: make('shipments'),
    coDrivers: make('coDrivers'),
  };
}

function trucksDuring(
  { entry, from, to }: Segment,
  trips: DatedTrip[],
): [id: string | undefined, at: Minute][] {
  const began = minuteOf(entry!.startAt);
  const chosen = inForceDuring(trips, { from: began, to }).flatMap(
    ({ from: at, change }) =>
      at > began && change.vehicleId
        ? [{ from: at, id: change.vehicleId }]
        : [],
  );
  return inForceDuring([{ from: began, id: entry!.vehicleId }, ...chosen], {
    from,
    to,
  }).map(each => [each.id, Math.max(from, each.from)]);
}

/**
 * The trucks that moved on a day and what they hauled, with whatever the driver inspected
 * or took on while working. Other work and days off name nothing.
 */
export function loggedLists(
  { vehicles }: Driver,
  trips: DatedTrip[],
  segments: Segment[],
): DayLists {
  const trucks: ReturnType<typeof trucksDuring> = [];
  const hauled: TripChange[] = [];
  for (const segment of segments) {
    const { entry, line, from } = segment;
    const inForce = inForceDuring(trips, segment);
    if (entry && (hauls(entry) || movesTruck(entry))) {
      trucks.push(...trucksDuring(segment, trips));
    }
    for (const trip of inForce) {
      const { change } = trip;
      const takenOn =
        trip.from >= from &&
        (change.odometer !== undefined ||
          (isWork(line) && trip === inForce.at(-1)));
      if (takenOn) {
        trucks.push([change.vehicleId, trip.from]);
      }
      if (!change.inDoubt && (takenOn || (entry && hauls(entry)))) {
        hauled.push(change);
      }
    }
  }
  const shipments = distinctTexts(hauled.flatMap(trip => trip.shipments));
  return {
    trucks: unique(
      trucks.flatMap(([id, at]) => {
        const vehicle = vehicles.find(each => each.id === id);
        return vehicle ? [unitAt(vehicle, at)] : [];
      }),
    ),
    trailers: distinctTexts(hauled.flatMap(trip => trip.trailers)),
    shipments:
      shipments.length === 0 && hauled.some(trip => trip.empty)
        ? [NO_LOAD]
        : shipments,
    coDrivers: distinctTexts(hauled.map(trip => trip.coDriver)),
  };
}

/** The logged lists, with what the driver wrote onto the day or struck from it. */
export function listsOf(
  { added = NO_LISTS, removed = NO_LISTS }: LogDay,
  logged: DayLists,
): DayLists {
  return eachList(name =>
    distinctTexts([...without(logged[name], removed[name]), ...added[name]]),
  );
}
