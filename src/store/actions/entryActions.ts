import {
  addEntry,
  changeStatus,
  changeStatusByVoice,
  deleteEntry,
  editEntry,
  insertStretch,
  type EntryInput,
} from '../../domain/edits/entries';
import type { DutyEntry } from '../../domain/records';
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
}

export function createEntryActions(deps: ActionDeps): EntryActions {
  return {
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
