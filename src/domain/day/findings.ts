import { needsFullLog } from '../hours/shortHaul';
import { hasTownAndState } from '../input/places';
import type { Log } from '../log';
import type { DutyEntry } from '../records';
import { HOUR, minuteOf } from '../time';
import type { DayPage } from './dayPage';
import { isLikelyDistance } from './miles';

type EntryFault = 'noTownAndState' | 'voiceLocation' | 'staleTown';
type DetailsFault =
  | 'noMiles'
  | 'staleMiles'
  | 'unlikelyMiles'
  | 'noTruck'
  | 'noShippingDocs';

/** Something that an officer would cite under 49 CFR 395.8(c) or (d). */
export type Finding =
  | { kind: EntryFault; entry: DutyEntry }
  | { kind: DetailsFault; entry?: undefined };

/** A paper log is no finer than this. */
const GRID_STEP = 15;

/** Entries that still copy a town which lies an hour's driving behind. */
function staleTowns(entries: DutyEntry[]): Set<string> {
  const stale = new Set<string>();
  const drivenWhenTyped = new Map<string, number>();
  let driven = 0;
  entries.forEach((entry, index) => {
    const previous = entries[index - 1];
    if (previous?.status === 'D') {
      driven += minuteOf(entry.startAt) - minuteOf(previous.startAt);
    }
    const typedAt = drivenWhenTyped.get(entry.location);
    if (!entry.locationCopiedBy || typedAt === undefined) {
      drivenWhenTyped.set(entry.location, driven);
    } else if (driven - typedAt >= HOUR) {
      stale.add(entry.id);
    }
  });
  return stale;
}

function faultOf(entry: DutyEntry, stale: Set<string>): EntryFault | null {
  if (entry.locationCopiedBy === 'voice') {
    return 'voiceLocation';
  }
  if (!hasTownAndState(entry.location)) {
    return 'noTownAndState';
  }
  return stale.has(entry.id) ? 'staleTown' : null;
}

export function findingsOf(page: DayPage, { entries, days }: Log): Finding[] {
  // A time record needs no towns, miles or shipments.
  if (!needsFullLog(page.shortHaul)) {
    return [];
  }
  const stale = staleTowns(entries);
  const findings = page.changes.flatMap((entry): Finding[] => {
    const kind = faultOf(entry, stale);
    return kind ? [{ kind, entry }] : [];
  });
  if (page.totals.D > 0) {
    const { miles, trucks, shipments } = page.details;
    const { minutesDriven = page.totals.D } = days[page.date] ?? {};
    if (!miles) {
      findings.push({ kind: 'noMiles' });
    } else if (Math.abs(page.totals.D - minutesDriven) > GRID_STEP) {
      findings.push({ kind: 'staleMiles' });
    } else if (!isLikelyDistance(miles, page.totals.D)) {
      findings.push({ kind: 'unlikelyMiles' });
    }
    if (trucks.length === 0) {
      findings.push({ kind: 'noTruck' });
    }
    if (shipments.length === 0) {
      findings.push({ kind: 'noShippingDocs' });
    }
  }
  return findings;
}
