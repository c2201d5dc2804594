import { dateAt, dayEnd, dayStart } from '../calendar';
import { dutyFields, dutyOf, movesTruck, type Duty } from '../duty';
import { entriesAfter, entriesThrough, inOrder, type Log } from '../log';
import type { Driver, DutyEntry } from '../records';
import {
  earlierOf,
  laterOf,
  minuteOf,
  type DateRange,
  type Minute,
} from '../time';
import {
  newEntry,
  revisedEntry,
  type EditContext,
  type Edited,
} from './entries';
import { removePriorHours } from './priorHours';

/** One line of a day as it is filled in. It has an id if it stands for an entry already in the log. */
export interface ChangeRow {
  entryId?: string;
  at: Minute;
  duty: Duty;
  location: string;
}

type Stop = Omit<ChangeRow, 'at'>;

const USUAL_NEXT: Record<Duty, Duty> = {
  OFF: 'ON',
  SB: 'ON',
  ON: 'D',
  D: 'OFF',
  PC: 'OFF',
  YM: 'ON',
  AG: 'OFF',
};
const LONGEST_PATTERN = 6;

export function rowOf(entry: DutyEntry): ChangeRow {
  return {
    entryId: entry.id,
    at: minuteOf(entry.startAt),
    duty: dutyOf(entry),
    location: entry.location,
  };
}

/** What this driver did next, the last time that their duties ran as the latest have. */
export function likelyNextDuty(duties: Duty[]): Duty {
  const latest = duties.at(-1) ?? 'OFF';
  for (let length = LONGEST_PATTERN; length > 1; length--) {
    const pattern = duties.slice(-length).join();
    for (let next = duties.length - 1; next >= length; next--) {
      if (
        duties[next] !== latest &&
        duties.slice(next - length, next).join() === pattern
      ) {
        return duties[next]!;
      }
    }
  }
  return USUAL_NEXT[latest];
}

/** A row with no place takes that of the row above, or of a new row below, if the truck stood still between them. */
export function withPlacesCarried<Row extends Stop>(
  rows: Row[],
  before?: Stop,
): Row[] {
  const all = [before, ...rows].map(row => row && { ...row });
  const standsAt = (index: number): boolean =>
    !!all[index] && !movesTruck(dutyFields(all[index].duty));
  const indexes = rows.flatMap((row, index) =>
    row.entryId && row.location ? [] : index + 1,
  );
  for (const index of indexes) {
    all[index]!.location ||= standsAt(index - 1)
      ? all[index - 1]!.location
      : '';
  }
  for (const index of indexes.reverse()) {
    all[index]!.location ||=
      (standsAt(index) &&
        indexes.includes(index + 1) &&
        all[index + 1]!.location) ||
      '';
  }
  return all.slice(1) as Row[];
}

/** Prior hours give way to entries only all at once, so a range that starts among their days takes in all of them. */
export function rangeToFill(
  driver: Driver,
  { first, last }: DateRange,
): DateRange {
  const { priorHours, profile } = driver;
  const opening =
    priorHours && dateAt(profile, minuteOf(priorHours.restBeganAt));
  return opening && first < opening
    ? {
        first: Object.keys(priorHours.minutesWorked).reduce(earlierOf, first),
        last: laterOf(last, opening),
      }
    : { first, last };
}

/** Makes `rows` the entries of some days. A row that stands for an entry keeps its remark, odometer and claims. */
export function fillIn(
  log: Log,
  { first, last }: DateRange,
  rows: ChangeRow[],
  context: EditContext,
): Edited {
  const { profile, priorHours } = log.driver;
  const earlier = entriesThrough(log.entries, dayStart(profile, first) - 1);
  const later = entriesAfter(log.entries, dayEnd(profile, last) - 1);
  const old = log.entries.slice(
    earlier.length,
    log.entries.length - later.length,
  );

  const filled = withPlacesCarried(
    inOrder(rows, ({ at }) => at),
    earlier.slice(-1).map(rowOf)[0],
  ).map(row => {
    const entry = old.find(({ id }) => id === row.entryId);
    return entry
      ? revisedEntry(entry, { ...entry, ...row }, context.now)
      : {
          ...newEntry(log, { ...row, remark: '' }, 'manual_edit', context),
          locationCopiedBy: undefined,
        };
  });
  const replacesPriorHours =
    priorHours &&
    filled.some(({ startAt }) => startAt < priorHours.restBeganAt) &&
    Object.keys(priorHours.minutesWorked).every(
      date => date >= first && date <= last,
    );
  return {
    log: {
      ...(replacesPriorHours ? removePriorHours(log) : log),
      entries: [...earlier, ...filled, ...later],
    },
    replaced: old.filter(({ id }) => !rows.some(row => row.entryId === id)),
  };
}
