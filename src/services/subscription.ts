import type { Entitlement, PaidPlan } from '../domain/entitlement';

/** The driver closed the store's sheet. Nothing went wrong. */
export class PurchaseCanceled extends Error {}

/** What the app stores' billing must provide. A refused call rejects. */
export interface SubscriptionService {
  /** A plan that has ended is still named, with its end. "none" means that there never was one. */
  getEntitlement(): Promise<Entitlement>;
  /** A driver's first plan begins with the one-week trial. */
  startPurchase(plan: PaidPlan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Returns the way to stop listening. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}
