import { defectsOf, type Defect, type SignedReport } from '../domain/defects';
import { formatNumber } from '../domain/formatNumber';
import type { Report } from '../domain/report';
import { minuteOf } from '../domain/time';
import { describeOrigin } from '../i18n/describeDefect';
import { carrierFields } from './dayFields';
import { sheetsOf } from './document';
import type { Html } from './html';
import {
  boxes,
  closedBy,
  heading,
  notice,
  paragraph,
  signatureImage,
  table,
  together,
  type Part,
} from './parts';
import {
  dateAndTime,
  inEnglish,
  ITEM_NAMES,
  longDate,
  OUTCOME_NAMES,
  REPORT_KINDS,
  REPORT_STATUSES,
  shortDate,
} from './wording';

const LOST_SIGNATURE = 'Signature unreadable';
const NO_DEFECT = 'No defect';

function reportBoxes(report: Report): Part[] {
  const { driverName, carrier, unit, plate, vinLast6 } = report.signedUnder;
  return boxes(
    [
      ['Driver', driverName, 2],
      ['Inspection', REPORT_KINDS[report.kind]],
      ['Result', report.voided ? 'VOID' : REPORT_STATUSES[report.status]],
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

function reviewedRows(earlier: Defect[]): string[][] {
  return earlier.flatMap(({ reportedOn, code, note, correction }) =>
    correction
      ? [
          [
            shortDate(reportedOn),
            ITEM_NAMES[code],
            note,
            `${OUTCOME_NAMES[correction.outcome]}: ${
              correction.correctedBy
            }, ${shortDate(correction.correctedOn)}`,
          ],
        ]
      : [],
  );
}

/** A row for each item, or one for each of its defects, old and new. */
function itemRows({ report, earlier }: SignedReport): string[][] {
  return report.items.flatMap(({ code, defect, note, onTrailer }) => {
    const defects = [
      ...earlier
        .filter(each => each.code === code && !each.correction)
        .map(each => [
          'STILL OPEN',
          `${each.note} (${describeOrigin(each, inEnglish)})`,
        ]),
      ...(defect
        ? [['DEFECT', onTrailer ? `${note} (Trailer ${onTrailer})` : note]]
        : []),
    ];
    return (defects.length > 0 ? defects : [[NO_DEFECT, '']]).map(cells => [
      ITEM_NAMES[code],
      ...cells,
    ]);
  });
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

export function reportPage(signed: SignedReport): Html {
  const { report, earlier, driverSignature, correctionSignatures } = signed;
  const [items, reviewed] = [itemRows(signed), reviewedRows(earlier)];
  const { date, homeTz, driverName, carrier } = report.signedUnder;
  return sheetsOf(
    {
      title: 'Driver’s Vehicle Inspection Report',
      aside: longDate(date),
      driverName,
      carriers: [carrier],
    },
    reportBoxes(report),
    !!report.voided &&
      notice(
        `VOID. The driver voided this report on ${dateAndTime(
          homeTz,
          minuteOf(report.voided.at),
        )}: ${report.voided.reason}`,
      ),
    closedBy(
      [
        table(
          'Items inspected, 49 CFR 396.11(a)(1)',
          [
            ['Item', 40],
            ['Condition', 12],
            ['Description of defect', 48],
          ],
          items,
          index => items[index]![1] !== NO_DEFECT,
        ),
        reviewed.length > 0 &&
          table(
            'Last reported defects, reviewed by the driver, 49 CFR 396.13',
            [
              ['Reported', 12],
              ['Item', 28],
              ['Defect', 28],
              ['Correction', 32],
            ],
            reviewed,
          ),
        report.kind === 'pre' &&
          earlier.length > reviewed.length &&
          paragraph(
            'The driver reviewed the defects that are still open, 49 CFR 396.13.',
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
