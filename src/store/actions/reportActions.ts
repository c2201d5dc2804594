import { startTrip } from '../../domain/edits/trips';
import { distinctTexts, splitList } from '../../domain/input/text';
import {
  correctDefect,
  signReport,
  type CorrectionInput,
  type Report,
  type ReportInput,
  type ReportRef,
} from '../../domain/report';
import { signatureSchema } from '../../domain/signature';
import { minuteOf } from '../../domain/time';
import { knownTripAt } from '../../domain/trip';
import { readLog, type OpenLogbook } from '../queries/readLog';
import { findReport, reportsFiledWith } from '../queries/reportQueries';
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
  signReport(input: ReportInput, signature: string): Promise<Report>;
  correctDefect(
    report: ReportRef,
    input: CorrectionInput,
    signature: string,
  ): Promise<Report>;
}

async function recordWith(
  { records }: OpenLogbook,
  report: Report,
): Promise<StoredRecord> {
  const filed = await reportsFiledWith(records, report.at);
  const byId = new Map([...filed, report].map(each => [each.id, each]));
  return {
    key: reportsKey(filingDate(report.at)),
    value: [...byId.values()].sort((a, b) => minuteOf(a.at) - minuteOf(b.at)),
  };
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
        const records = [
          await recordWith(logbook, report),
          ...driverSignatureRecords(
            keeper,
            [reportSignatureKey(report)],
            signature,
          ),
        ];
        const { vehicleId, odometer, location, trailer } = report;
        const log = await readLog(logbook, date, date);
        const trip = knownTripAt(log, logbook.now);
        // Inspecting one of a set of doubles drops neither.
        const inspected = splitList(trailer);
        const alreadyOn =
          inspected.length > 0 &&
          distinctTexts([...trip.trailers, ...inspected]).length ===
            trip.trailers.length;
        const trailers = alreadyOn ? trip.trailers : inspected;
        const withTruck = startTrip(
          log,
          { ...trip, trailers, vehicleId, odometer, location },
          logbook.now,
        );
        await keeper.save([...records, ...changedRecords(log, withTruck)]);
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
          await recordWith(logbook, report),
          {
            key: reportSignatureKey(report, input.itemCode),
            value: signatureSchema.parse(signature),
          },
        ]);
        return report;
      }),
  };
}
