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
import type { Source } from '../queries/readLog';
import { findReport, reportsFiledWith } from '../queries/reportQueries';
import { filingDate, reportSignatureKey, reportsKey } from '../storage/records';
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

export function createInspectionActions({
  logbook,
  now,
}: ActionDeps): InspectionActions {
  async function file(
    { archive }: Source,
    report: Inspection,
    signature: string,
    corrected?: ItemCode,
  ): Promise<Inspection> {
    const filed = await reportsFiledWith(archive, report.at);
    const byId = new Map([...filed, report].map(each => [each.id, each]));
    const value = [...byId.values()].sort(
      (a, b) => minuteOf(a.at) - minuteOf(b.at),
    );
    await logbook.save([
      { key: reportsKey(filingDate(report.at)), value },
      {
        key: reportSignatureKey(report, corrected),
        value: signatureSchema.parse(signature),
      },
    ]);
    return report;
  }

  return {
    signInspection: (input, signature) =>
      logbook.withSource(source =>
        file(
          source,
          signInspection(source.driver, input, editContext(now())),
          signature,
        ),
      ),

    correctDefect: (ref, input, signature) =>
      logbook.withSource(async source => {
        const report = correctDefect(
          source.driver,
          await findReport(source, ref),
          input,
          now(),
        );
        return file(source, report, signature, input.itemCode);
      }),
  };
}
