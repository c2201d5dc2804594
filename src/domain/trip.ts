import { dayStart } from './calendar';
import { hauls, movesTruck } from './duty';
import type { Span } from './hours/stretches';
import { countLeading } from './lists';
import { currentEntry, entriesAfter, type Log } from './log';
import type { Driver, DutyEntry, Trip, TripChange, Vehicle } from './records';
import { addDays, HOUR, minuteOf, type LogDate, type Minute } from './time';

export const NO_TRIP: Trip = { trailers: [], shipments: [], coDriver: '' };

/** A change of trip, with the day that holds it and the minute that it counts from. */
export interface DatedTrip {
  date: LogDate;
  from: Minute;
  change: TripChange;
}

/** Every change of trip in a log, in order. None counts from before the day that holds it. */
export function tripsOf({ days, driver }: Log): DatedTrip[] {
  return Object.values(days)
    .flatMap(({ date, tripChanges = [] }) =>
      tripChanges.map(change => ({
        date,
        from: Math.max(minuteOf(change.at), dayStart(driver.profile, date)),
        change,
      })),
    )
    .sort((a, b) => a.from - b.from);
}

export function tripAt(log: Log, at: Minute): DatedTrip | undefined {
  return inForceDuring(tripsOf(log), { from: at, to: at })[0];
}

/** What the driver is known to be hauling at `at`. */
export function knownTripAt(log: Log, at: Minute): Trip {
  const change = tripAt(log, at)?.change;
  const { trailers, shipments, coDriver, empty } =
    !change || change.inDoubt ? NO_TRIP : change;
  return { trailers, shipments, coDriver, empty };
}

/** Of things that each hold until the next, those that hold at some time in a span. */
export function inForceDuring<T extends { from: Minute }>(
  inOrder: T[],
  { from, to }: Span,
): T[] {
  const begun = countLeading(inOrder, each => each.from <= from);
  return inOrder.slice(
    Math.max(0, begun - 1),
    Math.max(
      begun,
      countLeading(inOrder, each => each.from < to),
    ),
  );
}

/** The trailers, shipments and co-driver in one list, for a short summary. */
export function namesIn({ trailers, shipments, coDriver }: Trip): string[] {
  return [...trailers, ...shipments, coDriver].filter(Boolean);
}

export function unitAt(
  { unit, earlierUnits = [] }: Vehicle,
  at: Minute,
): string {
  return earlierUnits.find(({ until }) => at < minuteOf(until))?.value ?? unit;
}

export function currentVehicle({
  vehicles,
  currentVehicleId,
}: Driver): Vehicle | undefined {
  return vehicles.find(({ id }) => id === currentVehicleId);
}

/** Where the log last had the truck: at an inspection made since the current entry, or else at that entry. */
export function whereaboutsAt(
  log: Log,
  now: Minute,
): Partial<Pick<DutyEntry, 'location' | 'odometer'>> {
  const entry = currentEntry(log, now);
  const since = entry
    ? Math.max(minuteOf(entry.startAt), movesTruck(entry) ? now - HOUR : 0)
    : 0;
  const inspection = tripsOf(log)
    .filter(
      ({ from, change }) =>
        from >= since && from <= now && change.odometer !== undefined,
    )
    .at(-1)?.change;
  return {
    location: inspection?.location || entry?.location,
    odometer:
      inspection?.vehicleId === log.driver.currentVehicleId
        ? inspection?.odometer
        : undefined,
  };
}

/** A driveaway driver's vehicle is the load. Once it has been driven, the next one doesn't take on its papers. */
export function loadEndsWithVehicle({ driver, entries }: Log): boolean {
  return (
    driver.profile.exemption === 'driveaway' &&
    entries.some(
      entry => entry.vehicleId === driver.currentVehicleId && hauls(entry),
    )
  );
}

/** The vehicles in service, and any that was archived after being used today or yesterday. */
export function vehiclesToInspect(
  { driver, entries }: Log,
  today: LogDate,
): Vehicle[] {
  const lately = entriesAfter(
    entries,
    dayStart(driver.profile, addDays(today, -1)),
  );
  return driver.vehicles.filter(
    ({ id, archived }) =>
      !archived || lately.some(({ vehicleId }) => vehicleId === id),
  );
}
