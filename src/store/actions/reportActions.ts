import { dayWithTrailer } from '../../domain/edits/days';
import {
  correctDefect,
  signReport,
  type CorrectionInput,
  type Report,
  type ReportInput,
  type ReportRef,
  type ItemCode,
} from '../../domain/report';
import { signatureSchema } from '../../domain/signature';
import { minuteOf } from '../../domain/time';
import { readLog, type OpenLogbook } from '../queries/readLog';
import { findReport, reportsFiledWith } from '../queries/reportQueries';
import {
  dayKey,
  filingDate,
  reportSignatureKey,
  reportsKey,
  type StoredRecord,
} from '../storage/records';
import { editContext, type ActionDeps } from './context';

export interface ReportActions {
  signReport(input: ReportInput, signature: string): Promise<Report>;
  correctDefect(
    report: ReportRef,
    input: CorrectionInput,
    signature: string,
  ): Promise<Report>;
}

async function recordsOf(
  { records }: OpenLogbook,
  report: Report,
  signature: string,
  corrected?: ItemCode,
): Promise<StoredRecord[]> {
  const filed = await reportsFiledWith(records, report.at);
  const byId = new Map([...filed, report].map(each => [each.id, each]));
  return [
    {
      key: reportsKey(filingDate(report.at)),
      value: [...byId.values()].sort((a, b) => minuteOf(a.at) - minuteOf(b.at)),
    },
    {
      key: reportSignatureKey(report, corrected),
      value: signatureSchema.parse(signature),
    },
  ];
}

export function createReportActions({ keeper }: ActionDeps): ReportActions {
  return {
    signReport: (input, signature) =>
      keeper.withLogbook(async logbook => {
        const report = signReport(
          logbook.driver,
          input,
          editContext(logbook.now),
        );
        const { date } = report.signedUnder;
        const records = await recordsOf(logbook, report, signature);
        const day = dayWithTrailer(await readLog(logbook, date, date), report);
        await keeper.save(
          day ? [...records, { key: dayKey(date), value: day }] : records,
        );
        return report;
      }),

    correctDefect: (ref, input, signature) =>
      keeper.withLogbook(async logbook => {
        const report = correctDefect(
          logbook.driver,
          await findReport(logbook, ref),
          input,
          logbook.now,
        );
        await keeper.save(
          await recordsOf(logbook, report, signature, input.itemCode),
        );
        return report;
      }),
  };
}
