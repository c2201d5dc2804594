import { formatNumber } from '../domain/formatNumber';
import {
  defectsOf,
  type Defect,
  type Report,
  type SignedReport,
} from '../domain/report';
import { minuteOf } from '../domain/time';
import { carrierFields } from './dayFields';
import { sheetsOf } from './document';
import type { Html } from './html';
import {
  boxes,
  closedBy,
  heading,
  notice,
  signatureImage,
  table,
  together,
  type Part,
} from './parts';
import {
  dateAndTime,
  ITEM_NAMES,
  longDate,
  OUTCOME_NAMES,
  REPORT_KINDS,
  REPORT_STATUSES,
  shortDate,
} from './wording';

const LOST_SIGNATURE = 'Signature unreadable';

function reportBoxes(report: Report): Part[] {
  const { driverName, carrier, unit, plate, vinLast6 } = report.signedUnder;
  return boxes(
    [
      ['Driver', driverName, 2],
      ['Inspection', REPORT_KINDS[report.kind]],
      ['Result', REPORT_STATUSES[report.status]],
    ],
    ...carrierFields(carrier, report.signedUnder.homeTz),
    [
      ['Truck or tractor', unit],
      ['Plate', plate],
      ['VIN, last 6', vinLast6 ?? ''],
      ['Trailer', report.trailer],
    ],
    [
      ['Place', report.location, 3],
      ['Odometer', formatNumber(report.odometer)],
    ],
  );
}

function reviewedRow({ reportedOn, code, note, correction }: Defect): string[] {
  const outcome = correction
    ? `${OUTCOME_NAMES[correction.outcome]}: ${
        correction.correctedBy
      }, ${shortDate(correction.correctedOn)}`
    : 'Not yet corrected';
  return [shortDate(reportedOn), ITEM_NAMES[code], note, outcome];
}

function correctionBlock(
  { code, correction }: Defect,
  signature: string | undefined,
): Part[] {
  return together(
    heading(`Correction, 49 CFR 396.11(a)(3): ${ITEM_NAMES[code]}`),
    correction
      ? boxes([
          ['Action', OUTCOME_NAMES[correction.outcome]],
          ['Certified by', correction.correctedBy],
          ['Date', shortDate(correction.correctedOn)],
          ['Signature', signatureImage(signature, LOST_SIGNATURE), 2],
        ])
      : notice('NOT YET CORRECTED'),
  );
}

export function reportPage({
  report,
  driverSignature,
  correctionSignatures,
}: SignedReport): Html {
  const { date, homeTz, driverName, carrier } = report.signedUnder;
  return sheetsOf(
    {
      title: 'Driver’s Vehicle Inspection Report',
      aside: longDate(date),
      driverName,
      carriers: [carrier],
    },
    reportBoxes(report),
    closedBy(
      [
        table(
          'Items inspected, 49 CFR 396.11(a)(1)',
          [
            ['Item', 40],
            ['Condition', 12],
            ['Description of defect', 48],
          ],
          report.items.map(({ code, defect, note }) => [
            ITEM_NAMES[code],
            defect ? 'DEFECT' : 'No defect',
            note,
          ]),
          index => report.items[index]!.defect,
        ),
        report.reviewed.length > 0 &&
          table(
            'Last reported defects, reviewed by the driver, 49 CFR 396.13',
            [
              ['Reported', 12],
              ['Item', 28],
              ['Defect', 28],
              ['Correction', 32],
            ],
            report.reviewed.map(reviewedRow),
          ),
      ],
      heading('Driver'),
      boxes([
        [
          `Driver’s signature: ${driverName}`,
          signatureImage(driverSignature, LOST_SIGNATURE),
        ],
        ['Signed', dateAndTime(homeTz, minuteOf(report.at))],
      ]),
    ),
    defectsOf(report).map(defect =>
      correctionBlock(defect, correctionSignatures[defect.code]),
    ),
  );
}
