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
 * All that needs Pro. Reading any day, logging now, reports, prior hours and
 * backups are always free.
 */
export const PRO_FEATURES = [
  'olderDays',
  'exports',
  'reminders',
  'voice',
] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

export interface LockableDay {
  date: LogDate;
  damaged: boolean;
}

/**
 * Whether changing or signing a day needs Pro that the driver doesn't have. Today
 * and yesterday are free, and so is entering again what storage lost.
 */
export function isLocked(
  day: LockableDay,
  today: LogDate,
  pro: boolean,
): boolean {
  return day.date < firstUnlockedDate(today, pro) && !day.damaged;
}

export function firstUnlockedDate(today: LogDate, pro: boolean): LogDate {
  return pro ? '' : addDays(today, -1);
}

export function requireUnlocked(
  days: LockableDay[],
  today: LogDate,
  pro: boolean,
): void {
  if (days.some(day => isLocked(day, today, pro))) {
    throw new ProRequired('olderDays');
  }
}

/** Thrown in place of doing what needs Pro. Screens answer with the paywall. */
export class ProRequired extends Error {
  constructor(readonly feature: ProFeature) {
    super(`Pro is required for ${feature}`);
    this.name = 'ProRequired';
  }
}
