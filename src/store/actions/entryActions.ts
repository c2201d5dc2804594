import { dayEnd, dayStart } from '../../domain/calendar';
import {
  addEntry,
  changeStatus,
  deleteEntry,
  editEntry,
  insertStretch,
  setClaim,
  type EntryInput,
} from '../../domain/edits/entries';
import { fillIn, type ChangeRow } from '../../domain/edits/fillIn';
import { changeStatusByVoice } from '../../domain/edits/voice';
import { settleFutureEntries } from '../../domain/edits/wrongClock';
import { ProRequired } from '../../domain/entitlement';
import type { ClaimKind } from '../../domain/hours/ruleBooks';
import type { Claim, DutyEntry } from '../../domain/records';
import { minuteOf, type DateRange, type Minute } from '../../domain/time';
import type { VoiceActionKey } from '../../domain/voiceActions';
import { changeLog, type LogChange, type SavedChange } from './changeLog';
import { editContext, type ActionDeps } from './context';

/** Those that take `confirmed` throw NeedsConfirming, until it is set, if they would do more than was asked. */
export interface EntryActions {
  changeStatus(input: EntryInput, confirmed?: boolean): Promise<SavedChange>;
  /** Given when and under which id it was spoken, it is logged at that time, and only once. */
  changeStatusByVoice(
    key: VoiceActionKey,
    spoken?: { id: string; at: Minute },
  ): Promise<SavedChange>;
  addEntry(input: EntryInput, confirmed?: boolean): Promise<SavedChange>;
  insertStretch(
    input: EntryInput,
    end: Minute,
    confirmed?: boolean,
  ): Promise<SavedChange>;
  editEntry(
    entry: DutyEntry,
    input: EntryInput,
    confirmed?: boolean,
  ): Promise<SavedChange>;
  deleteEntry(entry: DutyEntry, confirmed?: boolean): Promise<SavedChange>;
  fillIn(
    range: DateRange,
    rows: ChangeRow[],
    confirmed?: boolean,
  ): Promise<SavedChange>;
  makeClaim(entry: DutyEntry, claim: Claim): Promise<SavedChange>;
  withdrawClaim(entry: DutyEntry, kind: ClaimKind): Promise<SavedChange>;
  settleFutureEntries(keepLast: boolean): Promise<SavedChange>;
}

export function createEntryActions(deps: ActionDeps): EntryActions {
  const changeClaim = (
    entry: DutyEntry,
    kind: ClaimKind,
    claim: Claim | null,
  ): Promise<SavedChange> =>
    changeLog(deps, {
      touches: () => [minuteOf(entry.startAt)],
      apply: log => setClaim(log, entry.id, kind, claim),
    });
  const askingFirst = (
    confirmed: boolean | undefined,
    change: LogChange,
  ): Promise<SavedChange> =>
    changeLog(deps, confirmed ? { ...change, meant: undefined } : change);

  return {
    changeStatus: (input, confirmed) =>
      askingFirst(confirmed, {
        touches: (_, now) => [input.at, now],
        meant: now => [input.at, now],
        apply: (log, context) => changeStatus(log, input, context),
        // Ending the running status is free however old it is, or a false log would be locked in.
        isFree: ({ replaced }) => replaced.length === 0,
      }),

    async changeStatusByVoice(
      key,
      { id, at } = { id: editContext(deps.now()).newId(), at: deps.now() },
    ) {
      if (!deps.hasPro(at)) {
        throw new ProRequired('voice');
      }
      return changeLog(deps, {
        touches: (_, now) => [at, now],
        apply: (log, { now }) =>
          changeStatusByVoice(log, key, at, { now, newId: () => id }),
        isFree: () => true,
      });
    },

    addEntry: (input, confirmed) =>
      askingFirst(confirmed, {
        touches: () => [input.at],
        meant: () => [input.at],
        apply: (log, context) => addEntry(log, input, context),
      }),

    insertStretch: (input, end, confirmed) =>
      askingFirst(confirmed, {
        touches: () => [input.at, end],
        meant: () => [input.at, end],
        apply: (log, context) => insertStretch(log, input, end, context),
      }),

    editEntry: (entry, input, confirmed) =>
      askingFirst(confirmed, {
        touches: () => [minuteOf(entry.startAt), input.at],
        meant: () => [minuteOf(entry.startAt)],
        apply: (log, context) => editEntry(log, entry.id, input, context),
      }),

    deleteEntry: (entry, confirmed) =>
      askingFirst(confirmed, {
        touches: () => [minuteOf(entry.startAt)],
        meant: () => [minuteOf(entry.startAt)],
        apply: log => deleteEntry(log, entry.id),
      }).then(change => ({ ...change, replaced: [] })),

    fillIn(range, rows, confirmed) {
      const { profile } = deps.keeper.store.getState().recent!.driver;
      const span = (now: Minute): Minute[] => [
        dayStart(profile, range.first),
        Math.min(now, dayEnd(profile, range.last) - 1),
      ];
      return askingFirst(confirmed, {
        touches: (_, now) => span(now),
        meant: span,
        apply: (log, context) => fillIn(log, range, rows, context),
      });
    },

    makeClaim: (entry, claim) => changeClaim(entry, claim.kind, claim),

    withdrawClaim: (entry, kind) => changeClaim(entry, kind, null),

    settleFutureEntries: keepLast =>
      changeLog(deps, {
        touches: (_, now) => [now],
        apply: (log, { now }) => settleFutureEntries(log, keepLast, now),
        settlesFuture: true,
      }),
  };
}
