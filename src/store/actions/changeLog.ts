import { dateAt } from '../../domain/calendar';
import type { EditContext, Edited } from '../../domain/edits/entries';
import {
  clearCertifications,
  daysReached,
  timeRecordsReached,
} from '../../domain/edits/reach';
import { guardStatement } from '../../domain/edits/statement';
import { isOlderDay } from '../../domain/entitlement';
import { unique } from '../../domain/lists';
import type { Log } from '../../domain/log';
import type { DutyEntry } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import {
  addDays,
  earlierOf,
  laterOf,
  utcDateOf,
  type LogDate,
  type Minute,
} from '../../domain/time';
import { readLog, type Source } from '../queries/readLog';
import { earliestDate, latestDate } from '../storage/dateSet';
import { changedRecords } from './changedRecords';
import { editContext, type ActionDeps } from './context';

export interface LogChange {
  /** The times at which entries may appear or go. */
  touches(source: Source, now: Minute): Minute[];
  apply(log: Log, context: EditContext): Edited;
  /** Unless this is set, a change that would replace entries is refused. */
  mayReplace?: boolean;
  alwaysFree?: boolean;
}

export interface SavedChange {
  replaced: DutyEntry[];
  /** Days that were signed and now need signing again. */
  unsigned: LogDate[];
  /** Null if nothing changed. It is refused once anything else is saved. */
  undo: (() => Promise<void>) | null;
}

/** The last day that a change at `at` can alter: the next entry's. */
function lastDayReached(
  { archive: { catalog } }: Source,
  at: Minute,
  today: LogDate,
): LogDate {
  // Days after today are signed only where the phone's clock has gone back.
  const horizon = laterOf(today, latestDate(catalog.signed) ?? today);
  const nextFiled = earliestDate(catalog.entries, addDays(utcDateOf(at), 1));
  return nextFiled ? earlierOf(addDays(nextFiled, 1), horizon) : horizon;
}

/**
 * The one way that the log changes: apply the edit, find the days it reaches,
 * check the free tier, clear their signatures, and save it all in one batch.
 */
export function changeLog(
  { logbook, now: readNow, requirePro }: ActionDeps,
  change: LogChange,
): Promise<SavedChange> {
  // The time of the tap, even if the save has to wait its turn.
  const now = readNow();
  return logbook.withSource(async source => {
    const dateOf = (at: Minute): LogDate => dateAt(source.driver.profile, at);
    const times = change.touches(source, now);
    const latest = Math.max(...times);
    const [first, today] = [dateOf(Math.min(...times)), dateOf(now)];
    const last = lastDayReached(source, latest, today);
    const before = await readLog(source, first, laterOf(last, dateOf(latest)));

    const { log: edited, replaced } = change.apply(before, editContext(now));
    guardStatement(before, edited);
    const reached = daysReached(before, edited, first, last);
    if (!change.alwaysFree && reached.some(day => isOlderDay(day, today))) {
      requirePro('olderDays');
    }
    if (replaced.length > 0 && !change.mayReplace) {
      throw new Refusal('wouldReplace', replaced.length);
    }

    const dates = unique([
      ...reached.map(({ date }) => date),
      ...timeRecordsReached(before, edited, now),
    ]);
    const unsigned = dates.filter(date => before.days[date]?.certification);
    const after = clearCertifications(edited, unsigned);
    const records = changedRecords(before, after);
    if (records.length === 0) {
      return { replaced, unsigned, undo: null };
    }
    await logbook.save(records);

    const { revision } = logbook.store.getState();
    const undo = (): Promise<void> =>
      logbook.withSource(async () => {
        if (logbook.store.getState().revision !== revision) {
          throw new Refusal('undoExpired');
        }
        await logbook.save(changedRecords(after, before));
      });
    return { replaced, unsigned, undo };
  });
}
