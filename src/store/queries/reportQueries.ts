import {
  defectsOf,
  openDefectsOf,
  type Defect,
  type Inspection,
  type InspectionRef,
  type SignedReport,
} from '../../domain/inspection';
import { unique } from '../../domain/lists';
import { entriesThrough, lastReading } from '../../domain/log';
import { Refusal } from '../../domain/refusal';
import { addDays, type LogDate } from '../../domain/time';
import type { Archive } from '../storage/archive';
import { datesIn, FIRST_DATE, LAST_DATE, latestDate } from '../storage/dateSet';
import {
  filingDate,
  reportSignatureKey,
  reportsKey,
  signatureKeysOf,
} from '../storage/records';
import { readLog, type Source } from './readLog';

/** Oldest first. */
async function readReports(
  archive: Archive,
  utcDates: LogDate[],
): Promise<Inspection[]> {
  const filed = await archive.read(utcDates.map(reportsKey));
  return filed.flatMap(reports => reports ?? []);
}

export async function openReports(archive: Archive): Promise<Inspection[]> {
  const reports = await readReports(
    archive,
    datesIn(archive.catalog.openDefects),
  );
  return reports.filter(({ status }) => status === 'defects_open');
}

export interface ReportList {
  /** Newest first. */
  reports: Inspection[];
  hasEarlier: boolean;
}

/** The reports of the latest `days` days that have any. */
export async function latestReports(
  { archive }: Source,
  days: number,
): Promise<ReportList> {
  const dates = datesIn(
    archive.catalog.reports,
    FIRST_DATE,
    LAST_DATE,
    days + 1,
  );
  const reports = await readReports(archive, dates.slice(-days));
  return { reports: reports.reverse(), hasEarlier: dates.length > days };
}

export async function reportsOn(
  { archive }: Source,
  first: LogDate,
  last: LogDate,
): Promise<Inspection[]> {
  const around = datesIn(
    archive.catalog.reports,
    addDays(first, -1),
    addDays(last, 1),
  );
  return (await readReports(archive, around)).filter(
    ({ signedUnder: { date } }) => date >= first && date <= last,
  );
}

/** The reports that share a record with one made at `at`. */
export function reportsFiledWith(
  archive: Archive,
  at: string,
): Promise<Inspection[]> {
  const date = filingDate(at);
  return readReports(archive, datesIn(archive.catalog.reports, date, date));
}

export async function findReport(
  { archive }: Source,
  { id, at }: InspectionRef,
): Promise<Inspection> {
  const filed = await reportsFiledWith(archive, at);
  const report = filed.find(each => each.id === id);
  if (!report) {
    throw new Refusal('gone');
  }
  return report;
}

export async function withSignatures(
  { archive }: Source,
  reports: Inspection[],
): Promise<SignedReport[]> {
  const keys = reports.flatMap(signatureKeysOf);
  const images = await archive.read(keys);
  const byKey = new Map(keys.map((key, index) => [key, images[index]]));
  return reports.map(report => ({
    report,
    driverSignature: byKey.get(reportSignatureKey(report)),
    correctionSignatures: Object.fromEntries(
      report.corrections.map(({ itemCode }) => [
        itemCode,
        byKey.get(reportSignatureKey(report, itemCode)),
      ]),
    ),
  }));
}

export async function signedReport(
  source: Source,
  id: string,
  at: string,
): Promise<SignedReport> {
  return (
    await withSignatures(source, [await findReport(source, { id, at })])
  )[0]!;
}

export interface VehicleHistory {
  lastOdometer?: number;
  /** The last reported defects, and any earlier ones that are still open. */
  toReview: Defect[];
}

export async function vehicleHistory(
  source: Source,
  vehicleId: string,
  today: LogDate,
): Promise<VehicleHistory> {
  const { lastReport, lastDefects, openDefects } = source.archive.catalog;
  const dates = [
    lastReport[vehicleId],
    lastDefects[vehicleId],
    ...datesIn(openDefects),
  ];
  const reports = (
    await readReports(
      source.archive,
      unique(dates.flatMap(date => date ?? [])).sort(),
    )
  ).filter(report => report.vehicleId === vehicleId);
  const faulty = reports.filter(({ status }) => status !== 'no_defects');

  const report = reports.at(-1);
  const entry = lastReading(
    (await readLog(source, today, today)).entries,
    vehicleId,
  );
  const latestReading =
    entry && entry.startAt > (report?.at ?? '') ? entry : report;
  return {
    lastOdometer: latestReading?.odometer,
    toReview: faulty.flatMap(each =>
      each === faulty.at(-1) ? defectsOf(each) : openDefectsOf(each),
    ),
  };
}

export type ReportPrefill = Pick<
  Inspection,
  'vehicleId' | 'trailer' | 'location'
>;

/** The latest that the log or the last report says about each. */
export async function reportPrefill(
  source: Source,
  today: LogDate,
): Promise<ReportPrefill> {
  const { archive, driver, now } = source;
  const [report] = (await latestReports(source, 1)).reports;
  const log = await readLog(source, today, today);
  const entry = entriesThrough(log.entries, now)
    .filter(({ location }) => location)
    .at(-1);
  const detailsDate = latestDate(archive.catalog.details, today) ?? '';
  const inService = driver.vehicles.filter(({ archived }) => !archived);
  const reportIsLatest =
    report?.location && report.at >= (entry?.startAt ?? '');
  return {
    vehicleId:
      driver.currentVehicleId ??
      (inService.length === 1 ? inService[0]!.id : ''),
    trailer:
      (report && report.signedUnder.date >= detailsDate && report.trailer) ||
      log.days[detailsDate]?.details?.trailers ||
      '',
    location: (reportIsLatest ? report : entry)?.location ?? '',
  };
}
