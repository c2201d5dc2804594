import { NO_ENTITLEMENT, type Entitlement } from '../../src/domain/entitlement';
import type { Clock } from '../../src/services/clock';
import type { StorageService } from '../../src/services/storage';
import {
  PurchaseCanceled,
  type SubscriptionService,
} from '../../src/services/subscription';

export const STORE_BEHAVIORS = [
  'normal',
  'slow',
  'failing',
  'canceling',
] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

export interface LocalSubscriptions extends SubscriptionService {
  setPlan(plan: Entitlement['plan']): Promise<Entitlement>;
  expire(): Promise<Entitlement>;
  setBehavior(behavior: StoreBehavior): void;
}

export const SAMPLE_PRICES = { monthly: '$9.99', annual: '$79.99' };

const PLAN_DAYS = { none: 0, trial: 7, monthly: 30, annual: 365 };
const MS_PER_DAY = 86_400_000;
const SLOW_MS = 30_000;

/** Plays the app store. Its record has a database to itself, as a store's would. */
export function createLocalSubscriptions(
  storage: StorageService,
  clock: Clock,
): LocalSubscriptions {
  const database = storage.open('dev-app-store');
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let behavior: StoreBehavior = 'normal';

  const inDays = (days: number): string =>
    new Date(clock.now() + days * MS_PER_DAY).toISOString();

  async function stored(): Promise<Entitlement> {
    const { entitlement } = await database.getMany(['entitlement']);
    const known = entitlement ? JSON.parse(entitlement) : NO_ENTITLEMENT;
    return { ...known, lastCheckedAt: inDays(0) };
  }

  async function grant(
    plan: Entitlement['plan'],
    days: number = PLAN_DAYS[plan],
  ): Promise<Entitlement> {
    const entitlement = {
      plan,
      validUntil: inDays(days),
      lastCheckedAt: inDays(0),
    };
    await database.setMany({ entitlement: JSON.stringify(entitlement) });
    listeners.forEach(listener => listener(entitlement));
    return entitlement;
  }

  async function answer(
    reply: () => Promise<Entitlement>,
  ): Promise<Entitlement> {
    if (behavior === 'failing') {
      throw new Error('The stand-in app store is set to fail');
    }
    if (behavior === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_MS));
    }
    return reply();
  }

  return {
    getEntitlement: () => answer(stored),
    restore: () => answer(stored),
    startPurchase: plan =>
      answer(async () => {
        if (behavior === 'canceling') {
          throw new PurchaseCanceled();
        }
        return grant((await stored()).plan === 'none' ? 'trial' : plan);
      }),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setPlan: plan => grant(plan),
    expire: async () => grant((await stored()).plan, 0),
    setBehavior(next) {
      behavior = next;
    },
  };
}
