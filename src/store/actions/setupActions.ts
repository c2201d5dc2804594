import { startLogbook, type OnboardingInput } from '../../domain/edits/driver';
import { allRecords } from './changedRecords';
import { editContext, type ActionDeps } from './context';
import type { DraftActions } from './draftActions';

export interface SetupActions {
  finishOnboarding(input: OnboardingInput): Promise<void>;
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
        await keeper.save([
          ...allRecords(log),
          { key: 'preferences', value: preferences },
        ]);
        await keepDraft('setup', null);
      }),
  };
}
