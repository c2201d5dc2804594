import { isRest, movesTruck } from '../duty';
import type { Span } from '../hours/stretches';
import { countLeading } from '../lists';
import { marksOf, type Log } from '../log';
import type { DutyEntry } from '../records';
import { DAY, HOUR, type Minute } from '../time';
import { inForceDuring, tripsOf, type DatedTrip } from '../trip';
import { segmentsOf, totalsOf } from './segments';

/** Above what a team could drive in a 25-hour day. */
export const MOST_MILES_A_DAY = 2500;

/** No truck averages more. */
export const FASTEST_MPH = 85;

/** A log is often kept to the quarter hour, so that much more driving is allowed for. */
export function isLikelyDistance(
  miles: number,
  minutesDriven: number,
): boolean {
  return miles <= ((minutesDriven + 15) / HOUR) * FASTEST_MPH;
}

export interface OdometerReading {
  at: Minute;
  vehicleId?: string;
  miles: number;
}

/** Whether a truck could have come from one reading to `miles` by `at`, even with a team in it. */
export function followsFrom(
  last: OdometerReading,
  miles: number,
  at: Minute,
): boolean {
  return (
    miles >= last.miles && isLikelyDistance(miles - last.miles, at - last.at)
  );
}

/** From entries and inspections alike, in order. */
export function odometerReadings(
  log: Log,
  trips: DatedTrip[] = tripsOf(log),
): OdometerReading[] {
  const readings: OdometerReading[] = [];
  const add = (
    at: Minute,
    source: Pick<DutyEntry, 'odometer' | 'vehicleId'> | null,
  ): unknown =>
    source?.odometer !== undefined &&
    readings.push({ at, vehicleId: source.vehicleId, miles: source.odometer });
  marksOf(log).forEach(({ at, entry }) => add(at, entry));
  trips.forEach(({ from, change }) => add(from, change));
  return readings.sort((a, b) => a.at - b.at);
}

export interface OdometerMiles {
  miles: number;
  /** False if some of the day's driving is left out, or a run is shared with another day. */
  exact: boolean;
}

/**
 * This driver's driving by the odometer. The distance between two readings counts if the
 * driver drove between them, and nothing else can have moved the truck.
 */
export function odometerMilesOf(
  log: Log,
  now: Minute,
): (day: Span) => OdometerMiles | null {
  const [marks, trips] = [marksOf(log), tripsOf(log)];
  const readings = odometerReadings(log, trips);
  return day => {
    const drivenIn = ({ from, to }: Span): number =>
      from < to ? totalsOf(segmentsOf(marks, from, to, now)).D : 0;
    const near = readings.slice(
      countLeading(readings, ({ at }) => at < day.from - DAY / 2),
      countLeading(readings, ({ at }) => at <= Math.min(now, day.to + DAY / 2)),
    );
    let [miles, covered, shared] = [0, 0, false];
    near.slice(1).forEach((last, index) => {
      const first = near[index]!;
      const run = { from: first.at, to: last.at };
      const own = drivenIn({
        from: Math.max(run.from, day.from),
        to: Math.min(run.to, day.to),
      });
      if (own === 0 || first.vehicleId !== last.vehicleId) {
        return;
      }
      const segments = segmentsOf(marks, run.from, run.to, now);
      const inTeam = inForceDuring(trips, run).some(
        ({ change }) => change.coDriver,
      );
      const movedOtherwise = segments.some(
        ({ entry, line }) =>
          line !== 'D' &&
          (!entry || movesTruck(entry) || (inTeam && isRest(line))),
      );
      const [distance, driven] = [
        last.miles - first.miles,
        totalsOf(segments).D,
      ];
      if (
        !movedOtherwise &&
        distance > 0 &&
        isLikelyDistance(distance, driven)
      ) {
        miles += (distance * own) / driven;
        covered += own;
        shared ||= own < driven;
      }
    });
    return covered > 0
      ? {
          miles: Math.round(miles),
          exact: !shared && covered === drivenIn(day),
        }
      : null;
  };
}
