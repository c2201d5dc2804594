import { dateAt } from '../../domain/calendar';
import { defectsToShow, refTo, withoutRepeats } from '../../domain/defects';
import { withInspectedUnits, withoutReadingOf } from '../../domain/edits/trips';
import { groupBy } from '../../domain/lists';
import type { Log } from '../../domain/log';
import {
  correctDefect,
  signReport,
  withReview,
  type CorrectionInput,
  type Report,
  type ReportInput,
  type ReportRef,
} from '../../domain/report';
import { signatureSchema } from '../../domain/signature';
import { isoOf, minuteOf } from '../../domain/time';
import { readLog, type OpenLogbook } from '../queries/readLog';
import {
  findReport,
  reportsFiledWith,
  sourcesOf,
} from '../queries/reportQueries';
import { unsettledDefects } from '../queries/vehicleQueries';
import {
  filingDate,
  reportSignatureKey,
  reportsKey,
  type StoredRecord,
} from '../storage/records';
import { changedRecords } from './changedRecords';
import { editContext, type ActionDeps } from './context';
import { driverSignatureRecords } from './driverSignature';

export interface ReportActions {
  signReport(
    input: Omit<ReportInput, 'earlier'>,
    signature: string,
  ): Promise<Report>;
  correctDefect(
    report: ReportRef,
    input: CorrectionInput,
    signature: string,
  ): Promise<Report>;
  /** The report is kept, and so are its defects. */
  voidReport(report: ReportRef, reason: string): Promise<void>;
}

/** The records that hold some new or changed reports, with the others filed beside them. */
async function recordsWith(
  { records }: OpenLogbook,
  reports: Report[],
): Promise<StoredRecord[]> {
  return Promise.all(
    [...groupBy(reports, ({ at }) => filingDate(at))].map(
      async ([date, changed]) => {
        const byId = new Map(
          [...(await reportsFiledWith(records, date)), ...changed].map(each => [
            each.id,
            each,
          ]),
        );
        return {
          key: reportsKey(date),
          value: [...byId.values()].sort(
            (a, b) => minuteOf(a.at) - minuteOf(b.at),
          ),
        };
      },
    ),
  );
}

async function reviewedBy(
  { records }: OpenLogbook,
  { earlier }: Report,
  awaitsReview: boolean,
): Promise<Report[]> {
  const sources = await sourcesOf(
    records,
    earlier.filter(({ wasOpen }) => !wasOpen),
  );
  return sources.map(source => withReview(source, earlier, awaitsReview));
}

function logAt(logbook: OpenLogbook, { at }: Report): Promise<Log> {
  const date = dateAt(logbook.driver.profile, minuteOf(at));
  return readLog(logbook, date, date);
}

export function createReportActions({ keeper }: ActionDeps): ReportActions {
  return {
    signReport: (input, signature) =>
      keeper.withLogbook(async logbook => {
        const { driver, now } = logbook;
        const shown = defectsToShow(await unsettledDefects(logbook), input);
        const report = withoutRepeats(
          signReport(
            driver,
            { ...input, earlier: shown.map(refTo) },
            editContext(now),
          ),
          shown,
        );
        const log = await logAt(logbook, report);
        await keeper.save([
          ...(await recordsWith(logbook, [
            ...(await reviewedBy(logbook, report, false)),
            report,
          ])),
          ...driverSignatureRecords(
            keeper,
            [reportSignatureKey(report)],
            signature,
          ),
          ...changedRecords(log, withInspectedUnits(log, report, now)),
        ]);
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
        await keeper.save([
          ...(await recordsWith(logbook, [report])),
          {
            key: reportSignatureKey(report, input.itemCode),
            value: signatureSchema.parse(signature),
          },
        ]);
        return report;
      }),

    voidReport: (ref, reason) =>
      keeper.withLogbook(async logbook => {
        const report = await findReport(logbook, ref);
        const voided = report.voided ?? { at: isoOf(logbook.now), reason };
        const log = await logAt(logbook, report);
        await keeper.save([
          ...(await recordsWith(logbook, [
            ...(await reviewedBy(logbook, report, true)),
            { ...report, voided },
          ])),
          ...changedRecords(log, withoutReadingOf(log, report)),
        ]);
      }),
  };
}
