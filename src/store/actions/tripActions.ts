import type { EditContext } from '../../domain/edits/entries';
import {
  changeTrip,
  chooseVehicle,
  settleOldLoad,
  type TripInput,
} from '../../domain/edits/trips';
import type { Log } from '../../domain/log';
import type { Minute } from '../../domain/time';
import { changeLog, type SavedChange } from './changeLog';
import type { ActionDeps } from './context';

export interface TripActions {
  changeTrip(input: TripInput): Promise<SavedChange>;
  chooseVehicle(id: string): Promise<SavedChange>;
  /** Answers for the load that has been in doubt since `since`. */
  settleOldLoad(since: Minute, stillOn: boolean): Promise<SavedChange>;
}

export function createTripActions(deps: ActionDeps): TripActions {
  const change = (
    edit: (log: Log, context: EditContext) => Log,
    since?: Minute,
  ): Promise<SavedChange> =>
    changeLog(deps, {
      touches: (_, now) => [since ?? now, now],
      apply: (log, context) => ({ log: edit(log, context), replaced: [] }),
      isFree: () => true,
    });
  return {
    changeTrip: input =>
      change((log, context) => changeTrip(log, input, context)),
    chooseVehicle: id => change((log, { now }) => chooseVehicle(log, id, now)),
    settleOldLoad: (since, stillOn) =>
      change((log, { now }) => settleOldLoad(log, stillOn, now), since),
  };
}
