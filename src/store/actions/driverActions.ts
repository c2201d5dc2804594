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
import type { Source } from '../queries/readLog';
import { latestDate } from '../storage/dateSet';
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
  logbook,
  now,
}: ActionDeps): DriverActions {
  const changeDriver = (change: (source: Source) => Driver): Promise<void> =>
    logbook.withSource(source =>
      logbook.save([{ key: 'driver', value: change(source) }]),
    );

  return {
    finishOnboarding: input =>
      logbook.inTurn(async () => {
        const { phase, preferences } = logbook.store.getState();
        if (phase === 'ready') {
          return;
        }
        // Where only the driver's details were lost, the stored log must stand.
        const firstDay = phase === 'new' ? input.firstDay : undefined;
        const log = startLogbook({ ...input, firstDay }, editContext(now()));
        await logbook.save([
          ...allRecords(log),
          { key: 'preferences', value: preferences },
        ]);
      }),

    saveIdentity: identity =>
      changeDriver(({ driver, archive }) =>
        setIdentity(driver, identity, latestDate(archive.catalog.signed)),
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
      logbook.withSource(() => {
        const { preferences } = logbook.store.getState();
        const value = { ...preferences, ...change(preferences) };
        return logbook.save([{ key: 'preferences', value }]);
      }),
  };
}
