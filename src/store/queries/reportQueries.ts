import { odometerReadings } from '../../domain/day/miles';
import { unique } from '../../domain/lists';
import { entriesThrough } from '../../domain/log';
import { Refusal } from '../../domain/refusal';
import {
  defectsOf,
  openDefectsOf,
  type Defect,
  type Report,
  type ReportRef,
  type SignedReport,
} from '../../domain/report';
import { addDays, minuteOf, type LogDate } from '../../domain/time';
import { knownTripAt } from '../../domain/trip';
import {
  filingDate,
  reportSignatureKey,
  reportsKey,
  signatureKeysOf,
} from '../storage/records';
import type { RecordStore } from '../storage/recordStore';
import { readLog, type OpenLogbook } from './readLog';

/** Oldest first. */
async function readReports(
  records: RecordStore,
  utcDates: LogDate[],
): Promise<Report[]> {
  const filed = await records.read(utcDates.map(reportsKey));
  return filed.flatMap(reports => reports ?? []);
}

export async function openReports(records: RecordStore): Promise<Report[]> {
  const reports = await readReports(records, records.datesWith('openDefects'));
  return reports.filter(({ status }) => status === 'defects_open');
}

export interface ReportList {
  /** Newest first. */
  reports: Report[];
  hasEarlier: boolean;
}

/** The reports of the latest `days` days that have any. */
export async function latestReports(
  { records }: OpenLogbook,
  days: number,
): Promise<ReportList> {
  const dates = records.datesWith('reports', { most: days + 1 });
  const reports = await readReports(records, dates.slice(-days));
  return { reports: reports.reverse(), hasEarlier: dates.length > days };
}

export async function reportsOn(
  { records }: OpenLogbook,
  first: LogDate,
  last: LogDate,
): Promise<Report[]> {
  const around = records.datesWith('reports', {
    first: addDays(first, -1),
    last: addDays(last, 1),
  });
  return (await readReports(records, around)).filter(
    ({ signedUnder: { date } }) => date >= first && date <= last,
  );
}

/** The reports that share a record with one made at `at`. */
export function reportsFiledWith(
  records: RecordStore,
  at: string,
): Promise<Report[]> {
  const date = filingDate(at);
  return readReports(
    records,
    records.datesWith('reports', { first: date, last: date }),
  );
}

export async function findReport(
  { records }: OpenLogbook,
  { id, at }: ReportRef,
): Promise<Report> {
  const filed = await reportsFiledWith(records, at);
  const report = filed.find(each => each.id === id);
  if (!report) {
    throw new Refusal('gone');
  }
  return report;
}

export async function withSignatures(
  { records }: OpenLogbook,
  reports: Report[],
): Promise<SignedReport[]> {
  const keys = reports.flatMap(signatureKeysOf);
  const images = await records.read(keys);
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
  logbook: OpenLogbook,
  id: string,
  at: string,
): Promise<SignedReport> {
  return (
    await withSignatures(logbook, [await findReport(logbook, { id, at })])
  )[0]!;
}

export interface VehicleHistory {
  lastOdometer?: number;
  /** The last reported defects, and any earlier ones that are still open. */
  toReview: Defect[];
}

export async function vehicleHistory(
  logbook: OpenLogbook,
  vehicleId: string,
  today: LogDate,
): Promise<VehicleHistory> {
  const { records } = logbook;
  const dates = unique([
    ...records.lastReportDates(vehicleId),
    ...records.datesWith('openDefects'),
  ]);
  const reports = (await readReports(records, dates.sort())).filter(
    report => report.vehicleId === vehicleId,
  );
  const faulty = reports.filter(({ status }) => status !== 'no_defects');

  const report = reports.at(-1);
  const reading = odometerReadings(await readLog(logbook, today, today))
    .filter(each => each.vehicleId === vehicleId)
    .at(-1);
  return {
    lastOdometer:
      reading && (!report || reading.at >= minuteOf(report.at))
        ? reading.miles
        : report?.odometer,
    toReview: faulty.flatMap(each =>
      each === faulty.at(-1) ? defectsOf(each) : openDefectsOf(each),
    ),
  };
}

export type ReportPrefill = Pick<Report, 'vehicleId' | 'trailer' | 'location'>;

/** The latest that the log or the last report says about each. */
export async function reportPrefill(
  logbook: OpenLogbook,
  today: LogDate,
): Promise<ReportPrefill> {
  const { driver, now } = logbook;
  const [report] = (await latestReports(logbook, 1)).reports;
  const log = await readLog(logbook, today, today);
  const entry = entriesThrough(log.entries, now)
    .filter(({ location }) => location)
    .at(-1);
  const inService = driver.vehicles.filter(({ archived }) => !archived);
  const reportIsLatest =
    report?.location && report.at >= (entry?.startAt ?? '');
  return {
    vehicleId:
      driver.currentVehicleId ??
      (inService.length === 1 ? inService[0]!.id : ''),
    trailer: knownTripAt(log, now).trailers.join(', '),
    location: (reportIsLatest ? report : entry)?.location ?? '',
  };
}

export async function signedReportsOn(
  logbook: OpenLogbook,
  date: LogDate,
): Promise<SignedReport[]> {
  return withSignatures(logbook, await reportsOn(logbook, date, date));
}
