import type { Clocks } from '../domain/hours/clocks';
import { clocksOf, type Log } from '../domain/log';
import type { Minute } from '../domain/time';

const latest = new WeakMap<Log, { now: Minute; clocks: Clocks }>();

/** Worked out once a minute for all who ask. */
export function sharedClocksOf(log: Log, now: Minute): Clocks {
  if (latest.get(log)?.now !== now) {
    latest.set(log, { now, clocks: clocksOf(log, now) });
  }
  return latest.get(log)!.clocks;
}
