import { dateAt } from '../calendar';
import { hauls, movesTruck } from '../duty';
import { distinctTexts, foldText, splitList } from '../input/text';
import { afterSharedStart } from '../lists';
import {
  currentEntry,
  dayRecord,
  entriesAfter,
  entriesThrough,
  inOrder,
  withDays,
  type Log,
} from '../log';
import type { Carrier, Trip, TripChange } from '../records';
import type { Report } from '../report';
import { DAY, HOUR, isoOf, minuteOf, type LogDate, type Minute } from '../time';
import {
  knownTripAt,
  loadEndsWithVehicle,
  namesIn,
  NO_TRIP,
  tripAt,
  tripsOf,
  type DatedTrip,
} from '../trip';
import { setCarrier } from './driver';
import type { EditContext } from './entries';
import { addVehicle, setArchived } from './vehicles';

export interface TripInput extends Trip {
  /** A unit number that isn't in service yet adds a vehicle. Empty leaves the truck as it is. */
  unit: string;
  carrier: Carrier;
}

/** A load is asked about once the truck has stood this long, or its papers are this old. */
const OLD_LOAD = { parked: 34 * HOUR, papers: 7 * DAY };

function withChanges(
  log: Log,
  date: LogDate,
  edit: (changes: TripChange[]) => TripChange[],
): Log {
  const day = dayRecord(log, date);
  return withDays(log, [{ ...day, tripChanges: edit(day.tripChanges ?? []) }]);
}

/** Changes the trip from `at` on. A second change in one minute amends the first. */
function withTripChange(
  log: Log,
  at: Minute,
  change: Omit<TripChange, 'at'>,
): Log {
  return withChanges(log, dateAt(log.driver.profile, at), changes => {
    const amended = changes.find(each => minuteOf(each.at) === at);
    const added = { ...amended, inDoubt: undefined, ...change, at: isoOf(at) };
    return inOrder([...changes, added], each => minuteOf(each.at));
  });
}

/** Changes the truck and what it hauls, from now. */
export function startTrip(
  log: Log,
  change: Omit<TripChange, 'at'>,
  now: Minute,
): Log {
  const { vehicleId = log.driver.currentVehicleId } = change;
  const driver =
    vehicleId === log.driver.currentVehicleId
      ? log.driver
      : { ...log.driver, currentVehicleId: vehicleId };
  const entries = log.entries.map(entry =>
    entry.startAt === isoOf(now) && entry.vehicleId !== vehicleId
      ? { ...entry, vehicleId }
      : entry,
  );
  // A page reads only the latest trip before its day, which must then name a truck that is under way.
  const running = currentEntry(log, now);
  const underWay = running && (hauls(running) || movesTruck(running));
  return withTripChange(
    { ...log, driver, entries },
    now,
    underWay ? { ...change, vehicleId } : change,
  );
}

export function chooseVehicle(log: Log, vehicleId: string, now: Minute): Log {
  const { change = NO_TRIP } = tripAt(log, now) ?? {};
  return startTrip(
    log,
    { ...change, vehicleId, odometer: undefined, location: undefined },
    now,
  );
}

export function changeTrip(
  log: Log,
  { unit, carrier, ...trip }: TripInput,
  { now, newId }: EditContext,
): Log {
  let driver = setCarrier(log.driver, carrier, 'fromNow', now);
  const known = driver.vehicles.filter(
    vehicle => foldText(vehicle.unit) === foldText(unit),
  );
  let vehicleId = (known.find(({ archived }) => !archived) ?? known.at(-1))?.id;
  if (vehicleId) {
    driver = setArchived(driver, vehicleId, false);
  } else if (unit) {
    const delivered =
      driver.profile.exemption === 'driveaway' && driver.currentVehicleId;
    driver = addVehicle(
      delivered ? setArchived(driver, delivered, true) : driver,
      (vehicleId = newId()),
      { unit, plate: '' },
    );
  }
  return startTrip(
    { ...log, driver },
    { ...trip, empty: trip.empty && trip.shipments.length === 0, vehicleId },
    now,
  );
}

/** Puts a load that was in doubt back on the page, or ends it, from when it was first doubted. */
export function settleOldLoad(log: Log, stillOn: boolean, now: Minute): Log {
  return tripsOf(log)
    .filter(
      ({ from }, index, all) =>
        from <= now && all.slice(index).every(({ change }) => change.inDoubt),
    )
    .reduce(
      (settled, { date, change }) =>
        withChanges(settled, date, changes =>
          changes.map(each =>
            each === change
              ? { ...change, ...(!stillOn && NO_TRIP), inDoubt: undefined }
              : each,
          ),
        ),
      log,
    );
}

function isOldAt(
  { entries }: Log,
  { from, change }: DatedTrip,
  at: Minute,
): boolean {
  const earlier = entriesThrough(entries, at);
  const parkedAt = earlier
    .filter((_, index) => index > 0 && hauls(earlier[index - 1]!))
    .at(-1);
  const lastUsed = Math.max(from, parkedAt ? minuteOf(parkedAt.startAt) : from);
  return (
    namesIn(change).length > 0 &&
    (at - lastUsed >= OLD_LOAD.parked ||
      (change.shipments.length > 0 && at - from >= OLD_LOAD.papers))
  );
}

function loadEndedBy(remark: string = ''): 'bobtail' | 'empty' | undefined {
  const word =
    /^(?:running )?(bobtail|empty|deadhead|vacio)(?:ing)?(?:$|[.,]| to | a )/.exec(
      foldText(remark),
    )?.[1];
  return word === 'bobtail' ? word : word ? 'empty' : undefined;
}

/** A new remark of Empty or Bobtail ends the load, and setting off with an old load puts it in doubt. */
export function withTripFollowingEntries(before: Log, after: Log): Log {
  const [old, current] = afterSharedStart(before.entries, after.entries);
  const known = new Map(old.map(entry => [entry.id, entry]));
  return current
    .filter(entry => known.get(entry.id) !== entry)
    .reduce((log, entry) => {
      const at = minuteOf(entry.startAt);
      const ended = loadEndedBy(entry.remark);
      if (ended && ended !== loadEndedBy(known.get(entry.id)?.remark)) {
        const { trailers, coDriver } = knownTripAt(log, at);
        return withTripChange(log, at, {
          trailers: ended === 'empty' ? trailers : [],
          shipments: [],
          coDriver,
          empty: true,
        });
      }
      const trip = tripAt(log, at);
      const setsOff =
        hauls(entry) && !entriesAfter(before.entries, at - 1).some(hauls);
      if (!trip || trip.change.inDoubt || !setsOff || !isOldAt(log, trip, at)) {
        return log;
      }
      return withTripChange(log, at, {
        ...knownTripAt(log, at),
        inDoubt: true,
      });
    }, after);
}

/** The truck and trailers of a report are the driver's from then on. Inspecting one of a set of doubles drops neither. */
export function withInspectedUnits(
  log: Log,
  { vehicleId, odometer, location, trailer }: Report,
  now: Minute,
): Log {
  const { vehicles, currentVehicleId } = log.driver;
  if (vehicles.some(({ id, archived }) => id === vehicleId && archived)) {
    return log;
  }
  const isNewLoad = vehicleId !== currentVehicleId && loadEndsWithVehicle(log);
  const known = knownTripAt(log, now);
  const trip = isNewLoad ? { ...NO_TRIP, coDriver: known.coDriver } : known;
  const inspected = splitList(trailer);
  const alreadyOn =
    inspected.length > 0 &&
    distinctTexts([...trip.trailers, ...inspected]).length ===
      trip.trailers.length;
  return startTrip(
    isNewLoad
      ? { ...log, driver: setArchived(log.driver, currentVehicleId!, true) }
      : log,
    {
      ...trip,
      trailers: alreadyOn ? trip.trailers : inspected,
      vehicleId,
      odometer,
      location,
    },
    now,
  );
}

/** A void report's odometer and place no longer count in the log. */
export function withoutReadingOf(log: Log, { at, odometer }: Report): Log {
  const made = tripsOf(log).find(
    ({ change }) => change.at === at && change.odometer === odometer,
  );
  return made
    ? withChanges(log, made.date, changes =>
        changes.map(each =>
          each === made.change
            ? { ...each, odometer: undefined, location: undefined }
            : each,
        ),
      )
    : log;
}
