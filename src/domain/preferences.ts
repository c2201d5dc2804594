import { z } from 'zod';
import { RULES } from './hours/ruleBooks';
import { instantSchema, type Profile } from './records';
import { DAY, minuteOf, type Minute } from './time';

export const THEMES = ['dark', 'light'] as const;
export const LANGUAGE_CHOICES = ['phone', 'en', 'es'] as const;

export const preferencesSchema = z.object({
  theme: z.enum(THEMES),
  language: z.enum(LANGUAGE_CHOICES),
  reminders: z.record(z.enum(RULES), z.boolean()),
  /** Set by a driver who has no office to send logs to. */
  noOffice: z.boolean().optional(),
  lastBackupAt: instantSchema.optional(),
  /** Where the driver's latest signature is stored. */
  lastSignature: z.templateLiteral(['signature/', z.string()]).optional(),
  /** The ELD malfunction whose steps the driver has seen, and when they shared its notice. */
  malfunction: z
    .object({ on: z.iso.date(), noticeSharedAt: instantSchema.optional() })
    .optional(),
  /** The damaged records that the driver has been told about. */
  damageSeen: z.array(z.string()),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  theme: 'dark',
  language: 'phone',
  reminders: { drive11: true, window14: true, break: true, cycle: true },
  damageSeen: [],
};

const BACKUP_INTERVAL = 30 * DAY;

export function isBackupDue(
  { lastBackupAt }: Preferences,
  { createdAt }: Profile,
  now: Minute,
): boolean {
  // A backup dated far ahead by a wrong clock mustn't silence this for good.
  return Math.abs(now - minuteOf(lastBackupAt ?? createdAt)) >= BACKUP_INTERVAL;
}
