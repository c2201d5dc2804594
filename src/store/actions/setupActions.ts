import { startLogbook, type OnboardingInput } from '../../domain/edits/driver';
import { Databases } from '../storage/databases';
import { allRecords } from './changedRecords';
import { editContext, type ActionDeps } from './context';

/** Setup as far as it has come: the step, the checked answers, and what is typed on each step. */
export interface SetupProgress {
  step: number;
  answers: Partial<OnboardingInput>;
  drafts: Record<string, unknown>;
}

export interface SetupActions {
  loadSetup(): Promise<SetupProgress | null>;
  /** Never fails: setup can go on without it. */
  keepSetup(progress: SetupProgress | null): Promise<void>;
  finishOnboarding(input: OnboardingInput): Promise<void>;
}

export function createSetupActions(
  { keeper, now }: ActionDeps,
  databases: Databases,
): SetupActions {
  const keepSetup: SetupActions['keepSetup'] = progress =>
    databases.write('setup', progress).catch(() => {});
  return {
    loadSetup: async () =>
      ((await databases.read('setup').catch(() => null)) as
        | SetupProgress
        | undefined) ?? null,

    keepSetup,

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
        await keepSetup(null);
      }),
  };
}
