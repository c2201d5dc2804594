import { z } from 'zod';
import { addDays, minuteOf, type LogDate, type Minute } from './time';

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

export function hasPro(entitlement: Entitlement, now: Minute): boolean {
  return entitlement.plan !== 'none' && now < minuteOf(entitlement.validUntil);
}

/**
 * All that needs Pro. Reading any day, logging now, inspections, the first-day
 * statement and backups are always free.
 */
export const PRO_FEATURES = [
  'olderDays',
  'exports',
  'reminders',
  'voice',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

/**
 * Changing or signing a day before yesterday is the feature "olderDays", except
 * to enter again what storage lost.
 */
export function isOlderDay(
  day: { date: LogDate; damaged: boolean },
  today: LogDate,
): boolean {
  return day.date < addDays(today, -1) && !day.damaged;
}

/** Thrown in place of doing what needs Pro. Screens answer with the paywall. */
export class ProRequired extends Error {
  constructor(readonly feature: ProFeature) {
    super(`Pro is required for ${feature}`);
    this.name = 'ProRequired';
  }
}
