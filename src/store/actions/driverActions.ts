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
import type { Preferences } from '../../domain/preferences';
import type { Carrier, Driver } from '../../domain/records';
import type { OpenLogbook } from '../queries/readLog';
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

export function createDriverActions({
  keeper,
  now,
}: ActionDeps): DriverActions {
  const changeDriver = (
    change: (logbook: OpenLogbook) => Driver,
  ): Promise<void> =>
    keeper.withLogbook(logbook =>
      keeper.save([{ key: 'driver', value: change(logbook) }]),
    );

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
