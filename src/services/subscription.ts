import type { Entitlement, PaidPlan } from '../domain/entitlement';

/** What the app stores' billing must provide. A refused call rejects. */
export interface SubscriptionService {
  getEntitlement(): Promise<Entitlement>;
  /** Either plan begins with the one-week trial. */
  startPurchase(plan: PaidPlan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Returns the way to stop listening. */
  onChange(listener: (entitlement: Entitlement) => void): () => void;
}
