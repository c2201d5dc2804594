import { z } from 'zod';
import { dateAt, zoneOn } from './calendar';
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
import { isoOf, laterOf, type LogDate, type Minute } from './time';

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
});

/** A defect as the driver saw it before the next trip, 396.13. */
const reviewedDefectSchema = z.object({
  reportId: idSchema,
  reportedOn: z.iso.date(),
  code: itemCodeSchema,
  note: z.string(),
  correction: correctionSchema.optional(),
});

export const reportSchema = z.object({
  id: idSchema,
  kind: z.enum(['pre', 'post']),
  vehicleId: idSchema,
  trailer: z.string(),
  odometer: wholeNumberSchema,
  location: z.string(),
  at: instantSchema,
  items: z.array(
    z.object({ code: itemCodeSchema, defect: z.boolean(), note: z.string() }),
  ),
  status: z.enum(['no_defects', 'defects_open', 'corrected']),
  corrections: z.array(correctionSchema),
  reviewed: z.array(reviewedDefectSchema),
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
export type Defect = z.infer<typeof reviewedDefectSchema>;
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
  | 'reviewed'
>;
export type CorrectionInput = Omit<Correction, 'reportId' | 'correctedAt'>;

export function defectsOf(report: Report): Defect[] {
  return report.items
    .filter(item => item.defect)
    .map(({ code, note }) => ({
      reportId: report.id,
      reportedOn: report.signedUnder.date,
      code,
      note,
      correction: report.corrections.find(({ itemCode }) => itemCode === code),
    }));
}

export function openDefectsOf(report: Report): Defect[] {
  return defectsOf(report).filter(defect => !defect.correction);
}

export function signReport(
  { profile, carrier, vehicles }: Driver,
  input: ReportInput,
  { now, newId }: EditContext,
): Report {
  const vehicle = vehicles.find(({ id }) => id === input.vehicleId);
  if (!vehicle) {
    throw new Refusal('gone');
  }
  const date = dateAt(profile, now);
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
      date,
      homeTz: zoneOn(profile, date),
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
  report: Report,
  today: LogDate,
): { earliest: LogDate; latest: LogDate } {
  const earliest = report.signedUnder.date;
  // A move to a zone farther west can put today before the report's date.
  return { earliest, latest: laterOf(earliest, today) };
}

/** The report stays open until each of its defects has a correction. */
export function correctDefect(
  { profile }: Driver,
  report: Report,
  input: CorrectionInput,
  now: Minute,
): Report {
  const open = openDefectsOf(report);
  if (!open.some(({ code }) => code === input.itemCode)) {
    throw new Refusal('alreadyCorrected');
  }
  const { earliest, latest } = correctionDates(report, dateAt(profile, now));
  if (input.correctedOn < earliest || input.correctedOn > latest) {
    throw new Refusal('correctionDate');
  }
  return {
    ...report,
    status: open.length === 1 ? 'corrected' : 'defects_open',
    corrections: [
      ...report.corrections,
      { reportId: report.id, ...input, correctedAt: isoOf(now) },
    ],
  };
}

/** A signature is absent only where storage lost it. */
export interface SignedReport {
  report: Report;
  driverSignature?: string;
  correctionSignatures: Partial<Record<ItemCode, string>>;
}
