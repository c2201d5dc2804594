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
  'eld_malfunction',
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
const driverRulesSchema = z.object({
  book: z.enum(BOOK_NAMES),
  cycle: z.enum(CYCLES),
  restartHours: z.literal(RESTART_HOURS),
  exemption: z.enum(EXEMPTIONS),
  /** Set with that exemption alone. */
  malfunctionOn: dateSchema.optional(),
});

const identitySchema = z.object({
  driverName: z.string(),
  licenseNo: z.string(),
  licenseState: z.string(),
});

const profileSchema = driverRulesSchema.extend({
  id: idSchema,
  ...identitySchema.shape,
  homeTz: zoneSchema,
  /** Whether the AG toggle is offered. */
  farmWork: z.boolean(),
  eldNoticeAck: z.boolean(),
  createdAt: instantSchema,
  /** What applied before today's name, zone and rules, oldest first. */
  earlierIdentities: z.array(
    z.object({ through: dateSchema, value: identitySchema }),
  ),
  earlierZones: z.array(z.object({ through: dateSchema, value: zoneSchema })),
  earlierRules: z.array(
    z.object({ through: dateSchema, value: driverRulesSchema }),
  ),
});

export const carrierSchema = z.object({
  name: z.string(),
  usdot: z.string().regex(/^\d{1,8}$/),
  mainOffice: z.string(),
  /** Empty if it is the main office. */
  homeTerminal: z.string(),
});

const vehicleSchema = z.object({
  id: idSchema,
  unit: z.string(),
  plate: z.string(),
  vinLast6: z.string().optional(),
  archived: z.boolean(),
  earlierUnits: z
    .array(z.object({ until: instantSchema, value: z.string() }))
    .optional(),
});

/** A day with several carriers has when the work for each began and ended. */
const dayCarrierSchema = carrierSchema.extend({
  worked: z.object({ from: instantSchema, to: instantSchema }).optional(),
});

const letterheadSchema = identitySchema.extend({
  ...driverRulesSchema.shape,
  homeTz: zoneSchema,
  carriers: z.array(dayCarrierSchema).min(1),
});

/** Work done before the first entry, 49 CFR 395.8(j)(2). */
const priorHoursSchema = z.object({
  restBeganAt: instantSchema,
  minutesWorked: z.record(dateSchema, wholeNumberSchema),
  signed: z
    .object({ at: instantSchema, letterhead: letterheadSchema })
    .optional(),
});

export const driverSchema = z.object({
  profile: profileSchema,
  carrier: carrierSchema,
  earlierCarriers: z.array(
    z.object({ until: instantSchema, value: carrierSchema }),
  ),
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

const textsSchema = z.array(z.string());

const tripSchema = z.object({
  trailers: textsSchema,
  shipments: textsSchema,
  coDriver: z.string(),
  /** The driver said that there is no load, as opposed to naming none. */
  empty: z.boolean().optional(),
});

/** What the driver is hauling from `at` until the next change. */
const tripChangeSchema = tripSchema.extend({
  at: instantSchema,
  /** Set when the truck was chosen or inspected. */
  vehicleId: idSchema.optional(),
  /** Both are set by an inspection. */
  odometer: wholeNumberSchema.optional(),
  location: z.string().optional(),
  /** The load is old, and stays off the page until the driver confirms it. */
  inDoubt: z.boolean().optional(),
});

const dayListsSchema = z.object({
  trucks: textsSchema,
  trailers: textsSchema,
  shipments: textsSchema,
  coDrivers: textsSchema,
});

const dayDetailsSchema = dayListsSchema.extend({
  miles: wholeNumberSchema.optional(),
});

export const logDaySchema = z.object({
  date: dateSchema,
  tripChanges: z.array(tripChangeSchema).optional(),
  /** Typed miles, and the day's driving when they were typed. */
  miles: wholeNumberSchema.optional(),
  minutesDriven: wholeNumberSchema.optional(),
  /** What the driver wrote onto this day's page, or struck from it. */
  added: dayListsSchema.optional(),
  removed: dayListsSchema.optional(),
  /** For a day whose carrier is older than any in the driver's history. */
  carrier: carrierSchema.optional(),
  /** Undefined until the driver has answered. */
  shortHaul: z.boolean().optional(),
  /** When the page, as it now reads, was shared with the office. */
  sentAt: instantSchema.optional(),
  /** A signed page prints these, whatever changes later. */
  signed: z
    .object({
      at: instantSchema,
      digest: z.int(),
      letterhead: letterheadSchema,
      details: dayDetailsSchema,
      /** Signed with the time before the first entry on the Off line, even beside prior hours. */
      offBeforeLog: z.boolean().optional(),
    })
    .optional(),
});

export type Identity = z.infer<typeof identitySchema>;
export type Trip = z.infer<typeof tripSchema>;
export type TripChange = z.infer<typeof tripChangeSchema>;
export type DayLists = z.infer<typeof dayListsSchema>;
export type DayCarrier = z.infer<typeof dayCarrierSchema>;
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
