import {
  addEntry,
  changeStatus,
  changeStatusByVoice,
  deleteEntry,
  editEntry,
  insertStretch,
  setClaim,
  type EntryInput,
} from '../../domain/edits/entries';
import type { ClaimKind } from '../../domain/hours/ruleBooks';
import type { Claim, DutyEntry } from '../../domain/records';
import { minuteOf, type Minute } from '../../domain/time';
import type { VoiceActionKey } from '../../domain/voiceActions';
import { changeLog, type SavedChange } from './changeLog';
import type { ActionDeps } from './context';

export interface EntryActions {
  changeStatus(input: EntryInput): Promise<SavedChange>;
  changeStatusByVoice(key: VoiceActionKey): Promise<SavedChange>;
  addEntry(input: EntryInput, mayReplace?: boolean): Promise<SavedChange>;
  insertStretch(
    input: EntryInput,
    end: Minute,
    mayReplace?: boolean,
  ): Promise<SavedChange>;
  editEntry(
    entry: DutyEntry,
    input: EntryInput,
    mayReplace?: boolean,
  ): Promise<SavedChange>;
  deleteEntry(entry: DutyEntry): Promise<SavedChange>;
  makeClaim(entry: DutyEntry, claim: Claim): Promise<SavedChange>;
  withdrawClaim(entry: DutyEntry, kind: ClaimKind): Promise<SavedChange>;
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

  return {
    makeClaim: (entry, claim) => changeClaim(entry, claim.kind, claim),

    withdrawClaim: (entry, kind) => changeClaim(entry, kind, null),
    changeStatus: input =>
      changeLog(deps, {
        touches: (_, now) => [input.at, now],
        apply: (log, context) => changeStatus(log, input, context),
        mayReplace: true,
      }),

    async changeStatusByVoice(key) {
      deps.requirePro('voice');
      return changeLog(deps, {
        touches: (_, now) => [now],
        apply: (log, context) => changeStatusByVoice(log, key, context),
        mayReplace: true,
      });
    },

    addEntry: (input, mayReplace) =>
      changeLog(deps, {
        touches: () => [input.at],
        apply: (log, context) => addEntry(log, input, context),
        mayReplace,
      }),

    insertStretch: (input, end, mayReplace) =>
      changeLog(deps, {
        touches: () => [input.at, end],
        apply: (log, context) => insertStretch(log, input, end, context),
        mayReplace,
      }),

    editEntry: (entry, input, mayReplace) =>
      changeLog(deps, {
        touches: () => [minuteOf(entry.startAt), input.at],
        apply: (log, context) => editEntry(log, entry.id, input, context),
        mayReplace,
      }),

    deleteEntry: entry =>
      changeLog(deps, {
        touches: () => [minuteOf(entry.startAt)],
        apply: log => deleteEntry(log, entry.id),
      }),
  };
}
