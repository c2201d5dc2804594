import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  entitlementSchema,
  hasPro,
  NO_ENTITLEMENT,
  ProRequired,
  type Entitlement,
  type ProFeature,
} from '../domain/entitlement';
import type { Minute } from '../domain/time';
import type { SubscriptionService } from '../services/subscription';
import { createQueue } from '../services/queue';
import type { Databases } from './storage/databases';

export interface EntitlementState {
  entitlement: Entitlement;
  load(): Promise<void>;
  /** Asks the app store. If it can't answer, the stored entitlement stands. */
  refresh(): Promise<void>;
  /** Takes what the app store says, from a purchase or unprompted. */
  accept(answer: Entitlement): Promise<void>;
  setAccountId(accountId: string | undefined): Promise<void>;
  requirePro(feature: ProFeature): void;
  /** Forgets the entitlement, and any answer that is still on its way. */
  forget(): Promise<void>;
}

export function createEntitlementStore(
  subscriptions: SubscriptionService | null,
  databases: Databases,
  now: () => Minute,
): StoreApi<EntitlementState> {
  const inTurn = createQueue();
  let answers = 0;

  return createStore<EntitlementState>()((set, get) => ({
    entitlement: NO_ENTITLEMENT,

    load: () =>
      inTurn(async () => {
        set({
          entitlement: (await databases.read('entitlement')) ?? NO_ENTITLEMENT,
        });
      }),

    async refresh() {
      const answersBefore = answers;
      const answer = await subscriptions?.getEntitlement().catch(() => null);
      // A slow check mustn't undo a purchase made while it was under way.
      if (answer && answers === answersBefore) {
        await get().accept(answer);
      }
      // The answer that overtook this one may still be on its way to storage.
      await inTurn(async () => {});
    },

    accept(answer) {
      answers++;
      return inTurn(async () => {
        const { accountId } = get().entitlement;
        const entitlement = { ...entitlementSchema.parse(answer), accountId };
        // What was paid for works even on a full phone; the next check stores it.
        await databases.write('entitlement', entitlement).catch(() => {});
        set({ entitlement });
      });
    },

    setAccountId: accountId =>
      inTurn(async () => {
        const entitlement = { ...get().entitlement, accountId };
        await databases.write('entitlement', entitlement);
        set({ entitlement });
      }),

    requirePro(feature) {
      if (!hasPro(get().entitlement, now())) {
        throw new ProRequired(feature);
      }
    },

    forget() {
      answers++;
      return inTurn(async () => set({ entitlement: NO_ENTITLEMENT }));
    },
  }));
}
