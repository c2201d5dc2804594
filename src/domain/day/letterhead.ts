import { rulesOn, valueOn, zoneOn } from '../calendar';
import { isWork } from '../duty';
import type { Span } from '../hours/stretches';
import type {
  Carrier,
  DayCarrier,
  Driver,
  Identity,
  Letterhead,
  LogDay,
} from '../records';
import { isoOf, minuteOf } from '../time';
import { inForceDuring } from '../trip';
import type { Segment } from './segments';

export function identityOf({
  driverName,
  licenseNo,
  licenseState,
}: Identity): Identity {
  return { driverName, licenseNo, licenseState };
}

export function homeTerminalOf({ homeTerminal, mainOffice }: Carrier): string {
  return homeTerminal || mainOffice;
}

export function isSameCarrier(a: Carrier, b: Carrier): boolean {
  return (
    a.name === b.name &&
    a.usdot === b.usdot &&
    a.mainOffice === b.mainOffice &&
    homeTerminalOf(a) === homeTerminalOf(b)
  );
}

/** Every carrier that the driver has had, by USDOT number, with its latest details. */
export function knownCarriers({
  carrier,
  earlierCarriers,
}: Driver): Map<string, Carrier> {
  return new Map(
    [...earlierCarriers.map(({ value }) => value), carrier].map(each => [
      each.usdot,
      each,
    ]),
  );
}

/** Each carrier that was worked for, 49 CFR 395.8(j)(1). A day with no work has the one that it ended under. */
function carriersOf(
  { carrier, earlierCarriers }: Driver,
  segments: Segment[],
): DayCarrier[] {
  const terms = [...earlierCarriers.map(({ value }) => value), carrier].map(
    (value, index) => ({
      value,
      from: index > 0 ? minuteOf(earlierCarriers[index - 1]!.until) : -Infinity,
    }),
  );
  const spans = new Map<(typeof terms)[number], Span>();
  for (const segment of segments.filter(({ line }) => isWork(line))) {
    inForceDuring(terms, segment).forEach((term, index, all) =>
      spans.set(term, {
        from: spans.get(term)?.from ?? Math.max(segment.from, term.from),
        to: all[index + 1]?.from ?? segment.to,
      }),
    );
  }
  if (spans.size > 1) {
    return [...spans].map(([{ value }, { from, to }]) => ({
      ...value,
      worked: { from: isoOf(from), to: isoOf(to) },
    }));
  }
  const [only = inForceDuring(terms, segments.at(-1)!).at(-1)!] = spans.keys();
  return [only.value];
}

/** Whose day it was, from the driver's dated details. */
export function letterheadOf(
  driver: Driver,
  { date, carrier }: LogDay,
  segments: Segment[],
): Letterhead {
  const { profile } = driver;
  const carriers = carriersOf(driver, segments);
  return {
    ...identityOf(valueOn<Identity>(profile.earlierIdentities, profile, date)),
    ...rulesOn(profile, date),
    homeTz: zoneOn(profile, date),
    carriers:
      carrier && carrier.usdot !== carriers[0]!.usdot ? [carrier] : carriers,
  };
}
