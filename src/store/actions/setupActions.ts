import { startLogbook, type OnboardingInput } from '../../domain/edits/driver';
import { withVehiclesFound } from '../../domain/edits/vehicles';
import type { Driver } from '../../domain/records';
import { readEntries, type OpenLogbook } from '../queries/readLog';
import { readReports } from '../queries/reportQueries';
import { allRecords } from './changedRecords';
import { editContext, type ActionDeps } from './context';
import type { DraftActions } from './draftActions';

export interface SetupActions {
  finishOnboarding(input: OnboardingInput): Promise<void>;
}

async function withStoredVehicles(logbook: OpenLogbook): Promise<Driver> {
  const { records, driver } = logbook;
  const { entries } = await readEntries(
    logbook,
    records.datesWith('entries', { most: 1 }),
  );
  return withVehiclesFound(
    driver,
    await readReports(records, records.datesWith('reports')),
    entries.at(-1)?.vehicleId,
  );
}

export function createSetupActions(
  { keeper, now }: ActionDeps,
  { keepDraft }: DraftActions,
): SetupActions {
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
        const driver =
          phase === 'driverLost'
            ? await withStoredVehicles(keeper.logbookOf(log.driver))
            : log.driver;
        await keeper.save([
          ...allRecords({ ...log, driver }),
          { key: 'preferences', value: preferences },
        ]);
        await keepDraft('setup', null);
      }),
  };
}
