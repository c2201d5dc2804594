import { dateAt } from '../../domain/calendar';
import { outdatedAtOffice } from '../../domain/edits/affectedDays';
import { markUnsent } from '../../domain/edits/days';
import {
  setCarrier,
  setIdentity,
  setRules,
  type EditKind,
  type IdentityInput,
  type RulesInput,
} from '../../domain/edits/driver';
import {
  addVehicle,
  setArchived,
  setVehicle,
  type VehicleInput,
} from '../../domain/edits/vehicles';
import { OFFICE } from '../../domain/hours/ruleBooks';
import { without } from '../../domain/lists';
import type { Preferences } from '../../domain/preferences';
import type { Carrier, Driver } from '../../domain/records';
import { addMonths } from '../../domain/time';
import { readLog, type OpenLogbook } from '../queries/readLog';
import type { StoredRecord } from '../storage/records';
import { changedRecords } from './changedRecords';
import { editContext, type ActionDeps } from './context';

export interface DriverActions {
  saveIdentity(identity: IdentityInput, kind: EditKind): Promise<void>;
  saveCarrier(carrier: Carrier, kind: EditKind): Promise<void>;
  saveRules(rules: RulesInput): Promise<void>;
  /** Resolves to the new vehicle's id. */
  addVehicle(input: VehicleInput): Promise<string>;
  saveVehicle(id: string, input: VehicleInput, kind: EditKind): Promise<void>;
  setVehicleArchived(id: string, archived: boolean): Promise<void>;
  savePreferences(
    change: (current: Preferences) => Partial<Preferences>,
  ): Promise<void>;
}

/** Unsigned days take a new zone or a correction at once, so the office needs them again. */
async function unsentBy(
  logbook: OpenLogbook,
  driver: Driver,
): Promise<StoredRecord[]> {
  const { records, now } = logbook;
  const first = addMonths(dateAt(driver.profile, now), -OFFICE.keptMonths);
  const dates = without(
    records.datesWith('sent', { first }),
    records.datesWith('signed', { first }),
  );
  if (dates.length === 0) {
    return [];
  }
  const log = await readLog(logbook, dates[0]!, dates.at(-1));
  return changedRecords(
    log,
    markUnsent(log, outdatedAtOffice(log, { ...log, driver }, dates, now)),
  );
}

export function createDriverActions({
  keeper,
  now,
}: ActionDeps): DriverActions {
  const changeDriver = (
    change: (logbook: OpenLogbook) => Driver,
  ): Promise<void> =>
    keeper.withLogbook(async logbook => {
      const driver = change(logbook);
      await keeper.save([
        { key: 'driver', value: driver },
        ...(await unsentBy(logbook, driver)),
      ]);
    });

  return {
    saveIdentity: (identity, kind) =>
      changeDriver(({ driver, records }) =>
        setIdentity(
          driver,
          identity,
          kind,
          now(),
          records.lastDateWith('signed'),
        ),
      ),

    saveCarrier: (carrier, kind) =>
      changeDriver(({ driver }) => setCarrier(driver, carrier, kind, now())),

    saveRules: rules =>
      changeDriver(({ driver }) => setRules(driver, rules, now())),

    async addVehicle(input) {
      const id = editContext(now()).newId();
      await changeDriver(({ driver }) => addVehicle(driver, id, input));
      return id;
    },

    saveVehicle: (id, input, kind) =>
      changeDriver(({ driver }) => setVehicle(driver, id, input, kind, now())),

    setVehicleArchived: (id, archived) =>
      changeDriver(({ driver }) => setArchived(driver, id, archived)),

    savePreferences: change =>
      keeper.withLogbook(() => {
        const { preferences } = keeper.store.getState();
        const value = { ...preferences, ...change(preferences) };
        return keeper.save([{ key: 'preferences', value }]);
      }),
  };
}
