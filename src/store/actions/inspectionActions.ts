import { dayWithTrailer } from '../../domain/edits/days';
import {
  correctDefect,
  signInspection,
  type CorrectionInput,
  type Inspection,
  type InspectionInput,
  type InspectionRef,
  type ItemCode,
} from '../../domain/inspection';
import { signatureSchema } from '../../domain/signature';
import { minuteOf } from '../../domain/time';
import { readLog, type Source } from '../queries/readLog';
import { findReport, reportsFiledWith } from '../queries/reportQueries';
import {
  dayKey,
  filingDate,
  reportSignatureKey,
  reportsKey,
  type StoredRecord,
} from '../storage/records';
import { editContext, type ActionDeps } from './context';

export interface InspectionActions {
  signInspection(
    input: InspectionInput,
    signature: string,
  ): Promise<Inspection>;
  correctDefect(
    report: InspectionRef,
    input: CorrectionInput,
    signature: string,
  ): Promise<Inspection>;
}

async function recordsOf(
  { archive }: Source,
  report: Inspection,
  signature: string,
  corrected?: ItemCode,
): Promise<StoredRecord[]> {
  const filed = await reportsFiledWith(archive, report.at);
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

export function createInspectionActions({
  logbook,
}: ActionDeps): InspectionActions {
  return {
    signInspection: (input, signature) =>
      logbook.withSource(async source => {
        const report = signInspection(
          source.driver,
          input,
          editContext(source.now),
        );
        const { date } = report.signedUnder;
        const records = await recordsOf(source, report, signature);
        const day = dayWithTrailer(await readLog(source, date, date), report);
        await logbook.save(
          day ? [...records, { key: dayKey(date), value: day }] : records,
        );
        return report;
      }),

    correctDefect: (ref, input, signature) =>
      logbook.withSource(async source => {
        const report = correctDefect(
          source.driver,
          await findReport(source, ref),
          input,
          source.now,
        );
        await logbook.save(
          await recordsOf(source, report, signature, input.itemCode),
        );
        return report;
      }),
  };
}
