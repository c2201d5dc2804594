import { z } from 'zod';
import { dateAt, plainCalendar, zoneOn } from './calendar';
import type { EditContext } from './edits/entries';
import {
  carrierSchema,
  idSchema,
  instantSchema,
  wholeNumberSchema,
  zoneSchema,
  type Driver,
} from './records';
import { Refusal } from './refusal';
import { earlierOf, isoOf, type LogDate, type Minute } from './time';

/** The eleven items of 49 CFR 396.11(a)(1), and one for anything else. */
export const ITEM_CODES = [
  'serviceBrakes',
  'parkingBrake',
  'steering',
  'lights',
  'tires',
  'horn',
  'wipers',
  'mirrors',
  'coupling',
  'wheels',
  'emergencyEquipment',
  'other',
] as const;

/** The items that a trailer has too. */
export const TRAILER_ITEMS: ItemCode[] = [
  'serviceBrakes',
  'parkingBrake',
  'lights',
  'tires',
  'coupling',
  'wheels',
  'other',
];

/** 396.11(a)(3). */
export const CORRECTION_OUTCOMES = ['repaired', 'notNeeded'] as const;

export const SHORTEST_DEFECT_NOTE = 3;

const itemCodeSchema = z.enum(ITEM_CODES);
const outcomeSchema = z.enum(CORRECTION_OUTCOMES);

const correctionSchema = z.object({
  reportId: idSchema,
  itemCode: itemCodeSchema,
  outcome: outcomeSchema,
  correctedBy: z.string(),
  /** The date of the work, and when it was signed for. */
  correctedOn: z.iso.date(),
  correctedAt: instantSchema,
  /** Set until a pre-trip has shown it to the driver, 396.13. */
  awaitsReview: z.boolean().optional(),
});

const itemSchema = z.object({
  code: itemCodeSchema,
  /** True only in the report that first found it. Later ones refer to that. */
  defect: z.boolean(),
  note: z.string(),
  /** Null for the truck. If the driver didn't say, the defect follows the truck and its trailers alike. */
  onTrailer: z.string().nullish(),
});

const defectRefSchema = z.object({
  reportId: idSchema,
  reportedOn: z.iso.date(),
  code: itemCodeSchema,
  wasOpen: z.boolean(),
});

export const reportSchema = z.object({
  id: idSchema,
  kind: z.enum(['pre', 'post']),
  vehicleId: idSchema,
  trailer: z.string(),
  odometer: wholeNumberSchema,
  location: z.string(),
  at: instantSchema,
  items: z.array(itemSchema),
  status: z.enum(['no_defects', 'defects_open', 'corrected']),
  corrections: z.array(correctionSchema),
  /** The earlier defects that its form showed: those still open, and corrections to review. */
  earlier: z.array(defectRefSchema),
  voided: z.object({ at: instantSchema, reason: z.string() }).optional(),
  signedUnder: z.object({
    date: z.iso.date(),
    homeTz: zoneSchema,
    driverName: z.string(),
    carrier: carrierSchema,
    unit: z.string(),
    plate: z.string(),
    vinLast6: z.string().optional(),
  }),
});

export type ItemCode = (typeof ITEM_CODES)[number];
export type Correction = z.infer<typeof correctionSchema>;
export type DefectRef = z.infer<typeof defectRefSchema>;
export type Report = z.infer<typeof reportSchema>;
/** Enough to find a report in storage. */
export type ReportRef = Pick<Report, 'id' | 'at'>;

export type ReportInput = Pick<
  Report,
  | 'kind'
  | 'vehicleId'
  | 'trailer'
  | 'odometer'
  | 'location'
  | 'items'
  | 'earlier'
>;
export type CorrectionInput = Omit<Correction, 'reportId' | 'correctedAt'>;

export function signReport(
  { profile, carrier, vehicles }: Driver,
  input: ReportInput,
  { now, newId }: EditContext,
): Report {
  const vehicle = vehicles.find(({ id }) => id === input.vehicleId);
  if (!vehicle) {
    throw new Refusal('gone');
  }
  const homeTz = zoneOn(profile, dateAt(profile, now));
  const { unit, plate, vinLast6 } = vehicle;
  return {
    id: newId(),
    ...input,
    at: isoOf(now),
    status: input.items.some(item => item.defect)
      ? 'defects_open'
      : 'no_defects',
    corrections: [],
    signedUnder: {
      // After a change of zone, the log day can run ahead of the date on the wall.
      date: dateAt(plainCalendar(homeTz), now),
      homeTz,
      driverName: profile.driverName,
      carrier,
      unit,
      plate,
      vinLast6,
    },
  };
}

/** A correction is dated neither before its report nor in the future. */
export function correctionDates(
  reportedOn: LogDate,
  today: LogDate,
): { earliest: LogDate; latest: LogDate } {
  // A wrong clock, or a move west, can put today before the report's date.
  return { earliest: earlierOf(reportedOn, today), latest: today };
}

/** The report stays open until each of its defects has a correction. */
export function correctDefect(
  { profile }: Driver,
  report: Report,
  input: CorrectionInput,
  now: Minute,
): Report {
  const open = openItemsOf(report);
  if (!open.some(({ code }) => code === input.itemCode)) {
    throw new Refusal('alreadyCorrected');
  }
  const { earliest, latest } = correctionDates(
    report.signedUnder.date,
    dateAt(profile, now),
  );
  if (input.correctedOn < earliest || input.correctedOn > latest) {
    throw new Refusal('correctionDate');
  }
  return {
    ...report,
    status: open.length === 1 ? 'corrected' : 'defects_open',
    corrections: [
      ...report.corrections,
      {
        reportId: report.id,
        ...input,
        correctedAt: isoOf(now),
        awaitsReview: true,
      },
    ],
  };
}

export function openItemsOf({ items, corrections }: Report): Report['items'] {
  return items.filter(
    ({ code, defect }) =>
      defect && !corrections.some(({ itemCode }) => itemCode === code),
  );
}

/** Sets whether those of a report's corrections that a pre-trip showed still await review. */
export function withReview(
  report: Report,
  shown: DefectRef[],
  awaitsReview: boolean,
): Report {
  const wasShown = ({ itemCode }: Correction): boolean =>
    shown.some(
      ref =>
        ref.reportId === report.id && ref.code === itemCode && !ref.wasOpen,
    );
  return {
    ...report,
    corrections: report.corrections.map(each =>
      wasShown(each) ? { ...each, awaitsReview } : each,
    ),
  };
}
