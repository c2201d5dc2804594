import { dateAt } from '../../domain/calendar';
import { dayPage } from '../../domain/day/dayPage';
import {
  affectedDays,
  affectedTimeRecords,
  outdatedAtOffice,
} from '../../domain/edits/affectedDays';
import {
  NeedsConfirming,
  signedDaysWithNewViolations,
  type Consequences,
} from '../../domain/edits/consequences';
import { markUnsent } from '../../domain/edits/days';
import type { EditContext, Edited } from '../../domain/edits/entries';
import { guardPriorHours } from '../../domain/edits/priorHours';
import { withTripFollowingEntries } from '../../domain/edits/trips';
import {
  isClockWrong,
  withTripsBroughtBack,
} from '../../domain/edits/wrongClock';
import { requireUnlocked } from '../../domain/entitlement';
import { LONGEST_CYCLE_DAYS } from '../../domain/hours/ruleBooks';
import { unique } from '../../domain/lists';
import { clearSignatures, type Log } from '../../domain/log';
import type { DutyEntry } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import {
  addDays,
  datesThrough,
  earlierOf,
  laterOf,
  utcDateOf,
  type LogDate,
  type Minute,
} from '../../domain/time';
import { nextChangeAfter } from '../queries/entryQueries';
import { readLog, type OpenLogbook } from '../queries/readLog';
import { changedRecords } from './changedRecords';
import { editContext, type ActionDeps } from './context';

export interface LogChange {
  /** The times at which entries may appear or go. */
  touches(logbook: OpenLogbook, now: Minute): Minute[];
  apply(log: Log, context: EditContext): Edited;
  /**
   * The driver means to change the days from the first of these times through the last.
   * If the change does more, it throws NeedsConfirming. Left out, nothing is asked.
   */
  meant?(now: Minute): Minute[];
  /** Whether the free tier allows it on any day. */
  isFree?(edited: Edited): boolean;
  /** A day that counts as changed for the free tier even if it reads the same. */
  editsDay?: LogDate;
  /** Only such a change is allowed while entries lie in the future. */
  settlesFuture?: boolean;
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

/** Applies an edit, checks it against the free tier and what was meant, and clears the signatures that it affects. */
async function planChange(
  logbook: OpenLogbook,
  change: LogChange,
  now: Minute,
  pro: boolean,
): Promise<{ before: Log; after: Log } & Omit<SavedChange, 'undo'>> {
  const dateOf = (at: Minute): LogDate => dateAt(logbook.driver.profile, at);
  const times = change.touches(logbook, now);
  const [first, today] = [dateOf(Math.min(...times)), dateOf(now)];
  const last = change.settlesFuture
    ? today
    : lastAffectedDay(logbook, Math.max(...times), today);
  // Pairing can carry a change a day back, and the cycle a week on.
  const judged = {
    first: addDays(first, -1),
    last: earlierOf(addDays(last, LONGEST_CYCLE_DAYS - 1), today),
  };
  const before = await readLog(
    logbook,
    judged.first,
    judged.last < today ? judged.last : undefined,
  );
  if (
    !change.settlesFuture &&
    (await nextChangeAfter(logbook, logbook.now, 'entry')) !== null
  ) {
    throw new Refusal('futureEntries');
  }

  const edit = change.apply(before, editContext(now));
  const edited = withTripFollowingEntries(
    before,
    withTripsBroughtBack(edit.log, logbook.now),
  );
  guardPriorHours(before, edited);
  const affected = affectedDays(before, edited, first, last);
  if (!change.isFree?.(edit)) {
    const named = change.editsDay
      ? [dayPage(before, change.editsDay, now)]
      : [];
    requireUnlocked([...affected, ...named], today, pro);
  }

  const dates = unique([
    ...affected.map(({ date }) => date),
    ...affectedTimeRecords(before, edited, now),
  ]);
  const unsigned = dates.filter(date => before.days[date]?.signed);
  const after = markUnsent(clearSignatures(edited, unsigned), [
    ...dates,
    ...outdatedAtOffice(
      before,
      edited,
      datesThrough(judged.first, judged.last),
      now,
    ),
  ]);
  const meant = change.meant?.(now).map(dateOf).sort();
  if (meant) {
    const consequences: Consequences = {
      removed: edit.replaced,
      passed: edit.passed ?? [],
      otherDays: dates.filter(date => date < meant[0]! || date > meant.at(-1)!),
      priorHours: after.driver.priorHours
        ? []
        : Object.keys(before.driver.priorHours?.minutesWorked ?? {}),
      newViolations: signedDaysWithNewViolations(before, after, judged, now),
    };
    if (Object.values(consequences).some(list => list.length > 0)) {
      throw new NeedsConfirming(consequences);
    }
  }
  return { before, after, replaced: edit.replaced, unsigned };
}

/** The one way that the log changes. All of a change is saved in one batch, and can be undone. */
export function changeLog(
  { keeper, now: readNow, hasPro }: ActionDeps,
  change: LogChange,
): Promise<SavedChange> {
  // The time of the tap, even if the save has to wait its turn.
  const now = readNow();
  return keeper.withLogbook(async logbook => {
    if (isClockWrong(now)) {
      throw new Refusal('clockWrong');
    }
    const { before, after, ...outcome } = await planChange(
      logbook,
      change,
      now,
      hasPro(),
    );
    const records = changedRecords(before, after);
    if (records.length === 0) {
      return { ...outcome, undo: null };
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
    return { ...outcome, undo };
  });
}
