import { dateAt } from '../calendar';
import { printedPart } from '../day/signedContent';
import { dutyFields, dutyOf, movesTruck, type Duty } from '../duty';
import type { ClaimKind } from '../hours/ruleBooks';
import { without } from '../lists';
import {
  currentEntry,
  entriesAfter,
  entriesThrough,
  entryInForce,
  type Log,
} from '../log';
import type { Claim, DutyEntry } from '../records';
import { Refusal } from '../refusal';
import { isoOf, minuteOf, type LogDate, type Minute } from '../time';
import { tripsOf } from '../trip';

/** What the driver says about one change of status. */
export interface EntryInput {
  at: Minute;
  duty: Duty;
  location: string;
  remark: string;
  odometer?: number;
}

export interface EditContext {
  now: Minute;
  newId(): string;
}

export interface Edited {
  log: Log;
  /** The entries that made way. */
  replaced: DutyEntry[];
  /** The entries that a moved entry jumped over. */
  passed?: DutyEntry[];
}

function fieldsOf(
  { at, duty, location, remark, odometer }: EntryInput,
  now: Minute,
): Omit<DutyEntry, 'id' | 'source'> {
  if (at > now) {
    throw new Refusal('inFuture');
  }
  return {
    startAt: isoOf(at),
    ...dutyFields(duty),
    location,
    remark,
    odometer,
  };
}

/** The truck in use at an earlier time. Undefined if nothing shows that it has changed since. */
function truckAt(log: Log, at: Minute): string | undefined {
  const earlier = entriesThrough(log.entries, at - 1);
  const [previous, next] = [earlier.at(-1), log.entries[earlier.length]];
  const chosen = tripsOf(log).filter(
    ({ change }) => change.vehicleId && change.at > (previous?.startAt ?? ''),
  );
  // A driver who catches up on a day may name its truck first.
  const byThen = chosen.filter(({ from, date }) =>
    next ? from <= at : date <= dateAt(log.driver.profile, at),
  );
  return next || byThen.length < chosen.length
    ? byThen.at(-1)?.change.vehicleId ?? previous?.vehicleId ?? next?.vehicleId
    : undefined;
}

export function newEntry(
  log: Log,
  input: EntryInput,
  source: DutyEntry['source'],
  { now, newId }: EditContext,
): DutyEntry {
  const previous = entriesThrough(log.entries, input.at - 1).at(-1);
  const truckThen =
    source === 'manual_edit' ? truckAt(log, input.at) : undefined;
  return {
    id: newId(),
    ...fieldsOf(input, now),
    locationCopiedBy:
      previous?.location === input.location ? 'prefill' : undefined,
    vehicleId: truckThen ?? log.driver.currentVehicleId,
    source,
  };
}

function withoutEntries(log: Log, unwanted: DutyEntry[]): Log {
  return { ...log, entries: without(log.entries, unwanted) };
}

export function putEntry(log: Log, entry: DutyEntry): Edited {
  const at = minuteOf(entry.startAt);
  const inForce = entryInForce(log.entries, at);
  const rival = inForce?.startAt === entry.startAt ? inForce : undefined;
  if (
    rival &&
    rival.vehicleId === entry.vehicleId &&
    printedPart(rival) === printedPart(entry)
  ) {
    return { log, replaced: [] };
  }
  const entries = [
    ...entriesThrough(log.entries, at - 1),
    entry,
    ...entriesAfter(log.entries, at),
  ];
  return { log: { ...log, entries }, replaced: rival ? [rival] : [] };
}

function findEntry(log: Log, id: string): DutyEntry {
  const entry = log.entries.find(each => each.id === id);
  if (!entry) {
    throw new Refusal('gone');
  }
  return entry;
}

/** A change made on Today, which becomes the current status. */
export function changeStatus(
  log: Log,
  input: EntryInput,
  context: EditContext,
): Edited {
  const latest = entryInForce(log.entries, context.now);
  if (latest && input.at < minuteOf(latest.startAt)) {
    throw new Refusal('beforeLatestEntry');
  }
  return putEntry(log, newEntry(log, input, 'tap', context));
}

export function addEntry(
  log: Log,
  input: EntryInput,
  context: EditContext,
): Edited {
  return putEntry(log, newEntry(log, input, 'manual_edit', context));
}

/** Covers `input.at` to `end`, then returns to what the log had at `end`. */
export function insertStretch(
  log: Log,
  input: EntryInput,
  end: Minute,
  context: EditContext,
): Edited {
  if (end <= input.at) {
    throw new Refusal('endNotAfterStart');
  }
  const resumed = entryInForce(log.entries, end);
  if (resumed !== currentEntry(log, end)) {
    throw new Refusal('endUnreadable');
  }
  const replaced = entriesThrough(log.entries, end - 1).filter(
    ({ startAt }) => minuteOf(startAt) >= input.at,
  );
  const stretch = newEntry(log, input, 'manual_edit', context);
  const withStretch = putEntry(withoutEntries(log, replaced), stretch).log;
  if (resumed && minuteOf(resumed.startAt) === end) {
    return { log: withStretch, replaced };
  }
  // An entry that the stretch only cuts into starts later, and keeps all that it says.
  if (resumed && replaced.includes(resumed)) {
    const moved = {
      ...resumed,
      startAt: fieldsOf({ ...input, at: end }, context.now).startAt,
      editedAt: isoOf(context.now),
    };
    return {
      log: putEntry(withStretch, moved).log,
      replaced: without(replaced, [resumed]),
    };
  }
  const resumption = {
    at: end,
    duty: resumed ? dutyOf(resumed) : 'OFF',
    location: input.location,
    remark: '',
  };
  return {
    log: putEntry(withStretch, {
      ...newEntry(withStretch, resumption, 'manual_edit', context),
      vehicleId: resumed?.vehicleId,
    }).log,
    replaced,
  };
}

/** A town holds for the entries that copied it that day, until the truck moves. */
function withTownCarried(log: Log, from: DutyEntry, location: string): Log {
  const dateOf = ({ startAt }: DutyEntry): LogDate =>
    dateAt(log.driver.profile, minuteOf(startAt));
  const entries = [...log.entries];
  for (
    let index = entries.indexOf(from);
    !movesTruck(entries[index]!);
    index++
  ) {
    const next = entries[index + 1];
    if (
      !next?.locationCopiedBy ||
      next.location !== from.location ||
      dateOf(next) !== dateOf(from)
    ) {
      break;
    }
    entries[index + 1] = { ...next, location, locationCopiedBy: 'prefill' };
  }
  return { ...log, entries };
}

/** Saving an entry, even unchanged, confirms its location. */
export function revisedEntry(
  old: DutyEntry,
  input: EntryInput,
  now: Minute,
): DutyEntry {
  const entry = {
    ...old,
    ...fieldsOf(input, now),
    locationCopiedBy: undefined,
  };
  return printedPart(entry) === printedPart(old)
    ? entry
    : { ...entry, source: 'manual_edit', editedAt: isoOf(now) };
}
export function editEntry(
  log: Log,
  id: string,
  input: EntryInput,
  { now }: EditContext,
): Edited {
  const old = findEntry(log, id);
  const entry = revisedEntry(old, input, now);
  const [earlier, later] = [old.startAt, entry.startAt].sort();
  return {
    ...putEntry(
      withoutEntries(withTownCarried(log, old, entry.location), [old]),
      entry,
    ),
    passed: log.entries.filter(
      ({ startAt }) => startAt > earlier! && startAt < later!,
    ),
  };
}

export function deleteEntry(log: Log, id: string): Edited {
  const replaced = [findEntry(log, id)];
  return { log: withoutEntries(log, replaced), replaced };
}

/** Makes a claim on an entry or, given none, withdraws the entry's claim of that kind. */
export function setClaim(
  log: Log,
  id: string,
  kind: ClaimKind,
  claim: Claim | null,
): Edited {
  const old = findEntry(log, id);
  const claims = [
    ...(old.claims ?? []).filter(each => each.kind !== kind),
    ...(claim ? [claim] : []),
  ];
  return putEntry(withoutEntries(log, [old]), {
    ...old,
    claims: claims.length > 0 ? claims : undefined,
  });
}
