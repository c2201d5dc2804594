import { dateAt, type Era } from '../calendar';
import { without } from '../lists';
import {
  dayRecord,
  entriesAfter,
  entriesThrough,
  withDays,
  type Log,
} from '../log';
import type { Driver } from '../records';
import { addDays, isoOf, minuteOf, type Minute } from '../time';
import { tripsOf } from '../trip';
import { putEntry, type Edited } from './entries';
import { startTrip } from './trips';

/** Before Fourline existed. A phone that says so has lost its time. */
const EARLIEST_BELIEVABLE = minuteOf('2024-01-01');

export function isClockWrong(now: Minute): boolean {
  return now < EARLIEST_BELIEVABLE;
}

/** Removes the entries that lie in the future. `keepLast` logs the last of them now instead. */
export function settleFutureEntries(
  log: Log,
  keepLast: boolean,
  now: Minute,
): Edited {
  const last = entriesAfter(log.entries, now).at(-1);
  const past = { ...log, entries: entriesThrough(log.entries, now) };
  return keepLast && last
    ? putEntry(past, { ...last, startAt: isoOf(now) })
    : { log: past, replaced: [] };
}

/** A change of trip made while the clock ran ahead was really made by now. */
export function withTripsBroughtBack(log: Log, now: Minute): Log {
  const ahead = tripsOf(log).filter(({ from }) => from > now);
  const last = ahead.at(-1);
  if (!last) {
    return log;
  }
  const days = ahead.map(({ date }) => ({
    ...dayRecord(log, date),
    tripChanges: without(
      log.days[date]!.tripChanges!,
      ahead.map(({ change }) => change),
    ),
  }));
  return startTrip(withDays(log, days), last.change, now);
}

/**
 * Settings that were changed after `horizon` can only have been changed under a wrong clock,
 * and apply from now. Returns `driver` itself if there are none.
 */
export function withSettingsBroughtBack(
  driver: Driver,
  now: Minute,
  horizon: Minute,
): Driver {
  const { profile, earlierCarriers, vehicles } = driver;
  const yesterday = addDays(dateAt(profile, now), -1);
  let changed = false;
  function broughtBack<T>(
    terms: T[],
    endOf: (term: T) => string,
    end: Partial<T>,
  ): T[] {
    const kept = terms.filter(term => minuteOf(endOf(term)) <= horizon);
    const cut = terms[kept.length];
    changed ||= cut !== undefined;
    return cut ? [...kept, { ...cut, ...end }] : terms;
  }
  const byDate = <T>(eras: Era<T>[]): Era<T>[] =>
    broughtBack(eras, era => era.through, { through: yesterday });
  const byTime = <T>(terms: { until: string; value: T }[]): typeof terms =>
    broughtBack(terms, term => term.until, { until: isoOf(now) });
  const settled = {
    ...driver,
    profile: {
      ...profile,
      earlierRules: byDate(profile.earlierRules),
      earlierIdentities: byDate(profile.earlierIdentities),
      earlierZones: byDate(profile.earlierZones),
    },
    earlierCarriers: byTime(earlierCarriers),
    vehicles: vehicles.map(vehicle =>
      vehicle.earlierUnits
        ? { ...vehicle, earlierUnits: byTime(vehicle.earlierUnits) }
        : vehicle,
    ),
  };
  return changed ? settled : driver;
}
