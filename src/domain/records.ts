import moment from 'moment-timezone';
import { z } from 'zod';
import {
  BOOK_NAMES,
  CLAIM_KINDS,
  CYCLES,
  RESTART_HOURS,
} from './hours/ruleBooks';

export const STATUSES = ['OFF', 'SB', 'D', 'ON'] as const;
export const EXEMPTIONS = [
  'short_haul',
  'pre2000',
  'driveaway',
  'paper_8_in_30',
  'parallel',
] as const;

export type Status = (typeof STATUSES)[number];
export type Special = DutyEntry['special'];
export type Exemption = (typeof EXEMPTIONS)[number];

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
/** Always in one form, so that instants compare as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });
export const wholeNumberSchema = z.int().nonnegative();
export const zoneSchema = z
  .string()
  .refine(name => moment.tz.zone(name) !== null, 'Unknown time zone');
const dateSchema = z.iso.date();
export const driverRulesSchema = z.object({
  book: z.enum(BOOK_NAMES),
  cycle: z.enum(CYCLES),
  restartHours: z.literal(RESTART_HOURS),
  exemption: z.enum(EXEMPTIONS),
});

const profileSchema = driverRulesSchema.extend({
  id: idSchema,
  driverName: z.string(),
  licenseNo: z.string(),
  licenseState: z.string(),
  homeTz: zoneSchema,
  /** Whether the AG toggle is offered. */
  farmWork: z.boolean(),
  eldNoticeAck: z.boolean(),
  createdAt: instantSchema,
  /** What applied before today's zone and rules, oldest first. */
  earlierZones: z.array(z.object({ through: dateSchema, value: zoneSchema })),
  earlierRules: z.array(
    z.object({ through: dateSchema, value: driverRulesSchema }),
  ),
});

export const carrierSchema = z.object({
  name: z.string(),
  usdot: z.string().regex(/^\d{1,8}$/),
  mainOffice: z.string(),
  homeTerminal: z.string(),
});

const vehicleSchema = z.object({
  id: idSchema,
  unit: z.string(),
  plate: z.string(),
  vinLast6: z.string().optional(),
  archived: z.boolean(),
});

/** Work done before the first entry, 49 CFR 395.8(j)(2). */
const priorHoursSchema = z.object({
  restBeganAt: instantSchema,
  minutesWorked: z.record(dateSchema, wholeNumberSchema),
});

export const driverSchema = z.object({
  profile: profileSchema,
  carrier: carrierSchema,
  vehicles: z.array(vehicleSchema),
  currentVehicleId: idSchema.optional(),
  priorHours: priorHoursSchema.optional(),
});

/** The driver's own statement that an exception applies. */
const claimSchema = z.object({
  kind: z.enum(CLAIM_KINDS),
  reason: z.string().optional(),
});

export const dutyEntrySchema = z.object({
  id: idSchema,
  startAt: instantSchema,
  status: z.enum(STATUSES),
  special: z.enum(['none', 'PC', 'YM', 'AG']),
  claims: z.array(claimSchema).optional(),
  location: z.string(),
  /** Set while the location is a copy that the driver hasn't looked over. */
  locationCopiedBy: z.enum(['voice', 'prefill']).optional(),
  odometer: wholeNumberSchema.optional(),
  vehicleId: idSchema.optional(),
  remark: z.string(),
  source: z.enum(['tap', 'voice', 'manual_edit']),
  editedAt: instantSchema.optional(),
});

const dayDetailsSchema = z.object({
  miles: wholeNumberSchema.optional(),
  /** The day's driving when `miles` was saved. */
  minutesDriven: wholeNumberSchema.optional(),
  trucks: z.string(),
  trailers: z.string(),
  shippingDocs: z.string(),
  coDriver: z.string(),
  /** The vehicles' unit numbers that `trucks` already accounts for. */
  units: z.array(z.string()),
});

const letterheadSchema = profileSchema
  .pick({
    driverName: true,
    licenseNo: true,
    licenseState: true,
    homeTz: true,
  })
  .extend({ ...driverRulesSchema.shape, carrier: carrierSchema });

export const logDaySchema = z.object({
  date: dateSchema,
  details: dayDetailsSchema.optional(),
  shortHaul: z.boolean(),
  signed: z
    .object({
      at: instantSchema,
      digest: z.int(),
      letterhead: letterheadSchema,
    })
    .optional(),
});

export type Claim = z.infer<typeof claimSchema>;
export type DriverRules = z.infer<typeof driverRulesSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type Carrier = z.infer<typeof carrierSchema>;
export type Vehicle = z.infer<typeof vehicleSchema>;
export type PriorHours = z.infer<typeof priorHoursSchema>;
export type Driver = z.infer<typeof driverSchema>;
export type DutyEntry = z.infer<typeof dutyEntrySchema>;
export type DayDetails = z.infer<typeof dayDetailsSchema>;
/** Whose day it is. A signed day keeps the one it was signed under. */
export type Letterhead = z.infer<typeof letterheadSchema>;
export type LogDay = z.infer<typeof logDaySchema>;
