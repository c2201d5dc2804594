import {
  defectsOf,
  type Defect,
  type SignedReport,
} from '../../domain/defects';
import { unique, without } from '../../domain/lists';
import { Refusal } from '../../domain/refusal';
import type { DefectRef, Report, ReportRef } from '../../domain/report';
import { addDays, minuteOf, utcDateOf, type LogDate } from '../../domain/time';
import {
  filingDate,
  reportSignatureKey,
  reportsKey,
  signatureKeysOf,
} from '../storage/records';
import { RecordStore } from '../storage/recordStore';
import type { OpenLogbook } from './readLog';

/** Oldest first. */
export async function readReports(
  records: RecordStore,
  utcDates: LogDate[],
): Promise<Report[]> {
  const filed = await records.read(utcDates.map(reportsKey));
  return filed.flatMap(reports => reports ?? []);
}

/** Where the reports of some local dates can be filed. */
function filingDates(
  records: RecordStore,
  first: LogDate,
  last: LogDate = first,
): LogDate[] {
  return records.datesWith('reports', {
    first: addDays(first, -1),
    last: addDays(last, 1),
  });
}

/** The reports that first found some defects. */
export async function sourcesOf(
  records: RecordStore,
  refs: DefectRef[],
): Promise<Report[]> {
  const ids = new Set(refs.map(({ reportId }) => reportId));
  const dates = unique(refs.map(({ reportedOn }) => reportedOn)).flatMap(date =>
    filingDates(records, date),
  );
  return (await readReports(records, unique(dates))).filter(({ id }) =>
    ids.has(id),
  );
}

function defectIn(
  sources: Report[],
  { reportId, code }: DefectRef,
): Defect | undefined {
  return sources
    .filter(({ id }) => id === reportId)
    .flatMap(defectsOf)
    .find(defect => defect.code === code);
}

/** A stored status covers a report's own defects. As shown, it also covers those that it found still open. */
async function withWholeStatus(
  records: RecordStore,
  report: Report,
): Promise<Report> {
  let { status } = report;
  for (const ref of report.earlier.filter(({ wasOpen }) => wasOpen)) {
    if (status !== 'defects_open') {
      status = defectIn(await sourcesOf(records, [ref]), ref)?.correction
        ? 'corrected'
        : 'defects_open';
    }
  }
  return status === report.status ? report : { ...report, status };
}

export interface ReportList {
  /** Newest first. */
  reports: Report[];
  hasEarlier: boolean;
  /** Dated later than now, by a clock that was wrong. */
  ahead: Report[];
}

/** The reports of the latest `days` days that have any. */
export async function latestReports(
  { records, now }: OpenLogbook,
  days: number,
): Promise<ReportList> {
  const today = utcDateOf(now);
  const dates = records.datesWith('reports', { last: today, most: days + 1 });
  const later = records.datesWith('reports', { first: addDays(today, 1) });
  const stored = await readReports(records, [...dates.slice(-days), ...later]);
  const all = await Promise.all(
    stored.map(report => withWholeStatus(records, report)),
  );
  const ahead = all.filter(({ at }) => minuteOf(at) > now);
  return {
    reports: without(all, ahead).reverse(),
    hasEarlier: dates.length > days,
    ahead,
  };
}

export async function reportsOn(
  { records }: OpenLogbook,
  first: LogDate,
  last: LogDate,
): Promise<Report[]> {
  return (await readReports(records, filingDates(records, first, last))).filter(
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

/** Printed for officers, so always in English. */
const LOST_NOTE = 'Its first report is unreadable';

export async function withSignatures(
  { records }: OpenLogbook,
  reports: Report[],
): Promise<SignedReport[]> {
  const keys = reports.flatMap(signatureKeysOf);
  const images = await records.read(keys);
  const byKey = new Map(keys.map((key, index) => [key, images[index]]));
  const sources = await sourcesOf(
    records,
    reports.flatMap(({ earlier }) => earlier),
  );

  function asItStood(ref: DefectRef): Defect {
    const lost = {
      ...ref,
      report: { id: ref.reportId, at: '' },
      note: LOST_NOTE,
      truck: null,
      trailers: [],
    };
    return {
      ...(defectIn(sources, ref) ?? lost),
      ...(ref.wasOpen && { correction: undefined }),
    };
  }

  return Promise.all(
    reports.map(async report => ({
      report: await withWholeStatus(records, report),
      earlier: report.earlier
        .filter(ref => ref.wasOpen || defectIn(sources, ref))
        .map(asItStood),
      driverSignature: byKey.get(reportSignatureKey(report)),
      correctionSignatures: Object.fromEntries(
        report.corrections.map(({ itemCode }) => [
          itemCode,
          byKey.get(reportSignatureKey(report, itemCode)),
        ]),
      ),
    })),
  );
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

export async function signedReportsOn(
  logbook: OpenLogbook,
  date: LogDate,
): Promise<SignedReport[]> {
  return withSignatures(logbook, await reportsOn(logbook, date, date));
}
