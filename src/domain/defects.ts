import { foldText, splitList } from './input/text';
import { groupBy } from './lists';
import type { Vehicle } from './records';
import {
  TRAILER_ITEMS,
  type Correction,
  type DefectRef,
  type ItemCode,
  type Report,
  type ReportRef,
} from './report';
import type { LogDate } from './time';

/** A defect as its first report has it. It belongs to a truck or a trailer until it is corrected. */
export interface Defect {
  report: ReportRef;
  reportedOn: LogDate;
  code: ItemCode;
  note: string;
  /** Null if it is on a trailer. */
  truck: Pick<Vehicle, 'id' | 'unit'> | null;
  trailers: string[];
  correction?: Correction;
}

/** A report with all that it prints. A signature is absent only where storage lost it. */
export interface SignedReport {
  report: Report;
  /** As they stood when it was signed. */
  earlier: Defect[];
  driverSignature?: string;
  correctionSignatures: Partial<Record<ItemCode, string>>;
}

export function defectsOf({
  id,
  at,
  items,
  corrections,
  vehicleId,
  trailer,
  signedUnder,
}: Report): Defect[] {
  return items
    .filter(item => item.defect)
    .map(({ code, note, onTrailer }) => ({
      report: { id, at },
      reportedOn: signedUnder.date,
      code,
      note,
      truck: onTrailer ? null : { id: vehicleId, unit: signedUnder.unit },
      trailers:
        onTrailer !== null && TRAILER_ITEMS.includes(code)
          ? splitList(onTrailer ?? trailer)
          : [],
      correction: corrections.find(({ itemCode }) => itemCode === code),
    }));
}

export function refTo({
  report,
  reportedOn,
  code,
  correction,
}: Defect): DefectRef {
  return { reportId: report.id, reportedOn, code, wasOpen: !correction };
}

function isOn(
  defect: Defect,
  vehicleId: string | undefined,
  trailers: string[],
): boolean {
  return (
    (!!vehicleId && defect.truck?.id === vehicleId) ||
    defect.trailers.some(own =>
      trailers.some(other => foldText(other) === foldText(own)),
    )
  );
}

/** What a new report must show of the unsettled defects. One that was reported over and over shows once. */
export function defectsToShow(
  unsettled: Defect[],
  { kind, vehicleId, trailer }: Pick<Report, 'kind' | 'vehicleId' | 'trailer'>,
): Defect[] {
  const shown = unsettled.filter(
    defect =>
      isOn(defect, vehicleId, splitList(trailer)) &&
      (!defect.correction ||
        (kind === 'pre' && defect.correction.awaitsReview)),
  );
  const sameness = ({
    code,
    note,
    truck,
    trailers,
    correction,
  }: Defect): string =>
    JSON.stringify([code, foldText(note), truck?.id ?? trailers, correction]);
  return [...groupBy(shown, sameness).values()].map(([first]) => first!);
}

/** Leaves out of a new report each defect that only repeats an open one. */
export function withoutRepeats(report: Report, open: Defect[]): Report {
  const repeated = defectsOf(report).filter(({ code, note, truck, trailers }) =>
    open.some(
      other =>
        !other.correction &&
        other.code === code &&
        foldText(other.note) === foldText(note) &&
        (!truck || other.truck?.id === truck.id) &&
        trailers.every(trailer => isOn(other, undefined, [trailer])),
    ),
  );
  const items = report.items.map(item =>
    repeated.some(({ code }) => code === item.code)
      ? { code: item.code, defect: false, note: '' }
      : item,
  );
  return {
    ...report,
    items,
    status: items.some(({ defect }) => defect) ? 'defects_open' : 'no_defects',
  };
}

/** The items with no defect, old or new. */
export function soundItems({ report, earlier }: SignedReport): ItemCode[] {
  return report.items
    .filter(
      ({ code, defect }) =>
        !defect &&
        !earlier.some(other => other.code === code && !other.correction),
    )
    .map(({ code }) => code);
}
