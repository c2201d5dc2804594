import {
  addVehicle,
  changeVehicle,
  setIdentity,
  setRules,
  startLogbook,
  type IdentityInput,
  type OnboardingInput,
  type RulesInput,
  type VehicleInput,
} from '../../domain/edits/driver';
import type { Preferences } from '../../domain/preferences';
import type { Carrier, Driver } from '../../domain/records';
import type { OpenLogbook } from '../queries/readLog';
import { allRecords } from './changedRecords';
import { editContext, type ActionDeps } from './context';

export interface DriverActions {
  finishOnboarding(input: OnboardingInput): Promise<void>;
  saveIdentity(identity: IdentityInput): Promise<void>;
  saveCarrier(carrier: Carrier): Promise<void>;
  saveRules(rules: RulesInput): Promise<void>;
  /** Resolves to the new vehicle's id. */
  addVehicle(input: VehicleInput): Promise<string>;
  saveVehicle(id: string, input: VehicleInput): Promise<void>;
  setVehicleArchived(id: string, archived: boolean): Promise<void>;
  chooseVehicle(id: string): Promise<void>;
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
    finishOnboarding: input =>
      keeper.inTurn(async () => {
        const { phase, preferences } = keeper.store.getState();
        if (phase === 'ready') {
          return;
        }
        // Where only the driver's details were lost, the stored log must stand.
        const firstDay = phase === 'new' ? input.firstDay : undefined;
        const log = startLogbook({ ...input, firstDay }, editContext(now()));
        await keeper.save([
          ...allRecords(log),
          { key: 'preferences', value: preferences },
        ]);
      }),

    saveIdentity: identity =>
      changeDriver(({ driver, records }) =>
        setIdentity(driver, identity, records.lastDateWith('signed')),
      ),

    saveCarrier: carrier =>
      changeDriver(({ driver }) => ({ ...driver, carrier })),

    saveRules: rules =>
      changeDriver(({ driver }) => setRules(driver, rules, now())),

    async addVehicle(input) {
      const id = editContext(now()).newId();
      await changeDriver(({ driver }) => addVehicle(driver, id, input));
      return id;
    },

    saveVehicle: (id, input) =>
      changeDriver(({ driver }) => changeVehicle(driver, id, input)),

    setVehicleArchived: (id, archived) =>
      changeDriver(({ driver }) => changeVehicle(driver, id, { archived })),

    chooseVehicle: currentVehicleId =>
      changeDriver(({ driver }) => ({ ...driver, currentVehicleId })),

    savePreferences: change =>
      keeper.withLogbook(() => {
        const { preferences } = keeper.store.getState();
        const value = { ...preferences, ...change(preferences) };
        return keeper.save([{ key: 'preferences', value }]);
      }),
  };
}
