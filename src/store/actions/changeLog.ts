import { dateAt } from '../../domain/calendar';
import { dayPage } from '../../domain/day/dayPage';
import {
  affectedDays,
  affectedTimeRecords,
  clearSignatures,
} from '../../domain/edits/affectedDays';
import type { EditContext, Edited } from '../../domain/edits/entries';
import { guardPriorHours } from '../../domain/edits/priorHours';
import { requireUnlocked } from '../../domain/entitlement';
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
import { readLog, type OpenLogbook } from '../queries/readLog';
import { changedRecords } from './changedRecords';
import { editContext, type ActionDeps } from './context';

export interface LogChange {
  /** The times at which entries may appear or go. */
  touches(logbook: OpenLogbook, now: Minute): Minute[];
  apply(log: Log, context: EditContext): Edited;
  /** Unless this is set, a change that would replace entries is refused. */
  mayReplace?: boolean;
  alwaysFree?: boolean;
  /** A day that counts as changed for the free tier even if it reads the same. */
  editsDay?: LogDate;
}

export interface SavedChange {
  replaced: DutyEntry[];
  /** Days that were signed and now need signing again. */
  unsigned: LogDate[];
  /** Null if nothing changed. It is refused once anything else is saved. */
  undo: (() => Promise<void>) | null;
}

/** The last day that a change at `at` can alter: the next entry's. */
function lastAffectedDay(
  { records }: OpenLogbook,
  at: Minute,
  today: LogDate,
): LogDate {
  // Days after today are signed only where the phone's clock has gone back.
  const horizon = laterOf(today, records.lastDateWith('signed') ?? today);
  const nextFiled = records.firstDateWith('entries', addDays(utcDateOf(at), 1));
  return nextFiled ? earlierOf(addDays(nextFiled, 1), horizon) : horizon;
}

/**
 * The one way that the log changes: apply the edit, find the days it affects,
 * check the free tier, clear their signatures, and save it all in one batch.
 */
export function changeLog(
  { keeper, now: readNow, hasPro }: ActionDeps,
  change: LogChange,
): Promise<SavedChange> {
  // The time of the tap, even if the save has to wait its turn.
  const now = readNow();
  return keeper.withLogbook(async logbook => {
    const dateOf = (at: Minute): LogDate => dateAt(logbook.driver.profile, at);
    const times = change.touches(logbook, now);
    const latest = Math.max(...times);
    const [first, today] = [dateOf(Math.min(...times)), dateOf(now)];
    const last = lastAffectedDay(logbook, latest, today);
    const before = await readLog(logbook, first, laterOf(last, dateOf(latest)));

    const { log: edited, replaced } = change.apply(before, editContext(now));
    guardPriorHours(before, edited);
    const affected = affectedDays(before, edited, first, last);
    if (!change.alwaysFree) {
      const named = change.editsDay
        ? [dayPage(before, change.editsDay, now)]
        : [];
      requireUnlocked([...affected, ...named], today, hasPro());
    }
    if (replaced.length > 0 && !change.mayReplace) {
      throw new Refusal('wouldReplace', replaced.length);
    }

    const dates = unique([
      ...affected.map(({ date }) => date),
      ...affectedTimeRecords(before, edited, now),
    ]);
    const unsigned = dates.filter(date => before.days[date]?.signed);
    const after = clearSignatures(edited, unsigned);
    const records = changedRecords(before, after);
    if (records.length === 0) {
      return { replaced, unsigned, undo: null };
    }
    await keeper.save(records);

    const { revision } = keeper.store.getState();
    const undo = (): Promise<void> =>
      keeper.withLogbook(async () => {
        if (keeper.store.getState().revision !== revision) {
          throw new Refusal('undoExpired');
        }
        await keeper.save(changedRecords(after, before));
      });
    return { replaced, unsigned, undo };
  });
}
