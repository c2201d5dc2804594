import { z } from 'zod';

export const entitlementSchema = z.object({
  plan: z.enum(['none', 'trial', 'monthly', 'annual']),
  validUntil: z.iso.datetime(),
  lastCheckedAt: z.iso.datetime(),
  accountId: z.string().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type PaidPlan = 'monthly' | 'annual';

const NEVER = new Date(0).toISOString();

export const NO_ENTITLEMENT: Entitlement = {
  plan: 'none',
  validUntil: NEVER,
  lastCheckedAt: NEVER,
};

export function hasPro(entitlement: Entitlement, now: number): boolean {
  return (
    entitlement.plan !== 'none' && now < Date.parse(entitlement.validUntil)
  );
}
