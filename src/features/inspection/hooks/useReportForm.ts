import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { followsFrom } from '../../../domain/day/miles';
import { defectsToShow, type Defect } from '../../../domain/defects';
import { formatNumber } from '../../../domain/formatNumber';
import { splitList } from '../../../domain/input/text';
import {
  ITEM_CODES,
  SHORTEST_DEFECT_NOTE,
  type Report,
} from '../../../domain/report';
import {
  drawnSignature,
  LONGEST,
  optionalMiles,
  optionalText,
  placeText,
  problem,
} from '../../../shared/forms/schemas';
import { useZodForm, type FormProps } from '../../../shared/forms/useZodForm';
import { useActions, useFeedback, useReadNow } from '../../../store/hooks';
import type { ReportPrefill } from '../../../store/queries/vehicleQueries';
import { useOfferOnDuty } from './useOfferOnDuty';

const itemSchema = z.discriminatedUnion('defect', [
  z.object({
    code: z.enum(ITEM_CODES),
    defect: z.literal(false),
    note: z.string().transform(() => ''),
  }),
  z.object({
    code: z.enum(ITEM_CODES),
    defect: z.literal(true),
    /** Empty for the truck. */
    onTrailer: z.string().optional(),
    note: optionalText(LONGEST.note).refine(
      note => [...note.replace(/ /g, '')].length >= SHORTEST_DEFECT_NOTE,
      problem('noteTooShort', SHORTEST_DEFECT_NOTE),
    ),
  }),
]);

const reportFormSchema = z.object({
  vehicleId: z.string().min(1, problem('vehicleMissing')),
  trailer: optionalText(LONGEST.list),
  odometer: optionalMiles().pipe(z.number(problem('required'))),
  location: placeText,
  items: z.array(itemSchema),
  signature: drawnSignature,
});

type ReportFormProps = FormProps<
  z.input<typeof reportFormSchema>,
  z.output<typeof reportFormSchema>
> & { earlier: Defect[]; lastOdometer?: number };

export function useReportForm(
  kind: Report['kind'],
  { lastReadings, unsettled, lost, ...prefill }: ReportPrefill,
): ReportFormProps {
  const { t } = useTranslation();
  const { signReport } = useActions();
  const offerOnDuty = useOfferOnDuty();
  const showToast = useFeedback(state => state.showToast);
  const form = useZodForm(reportFormSchema, {
    ...prefill,
    odometer: '',
    items: ITEM_CODES.map(code => ({
      code,
      defect: lost.includes(code),
      note: '',
    })),
    signature: null,
  });
  const ask = useFeedback(state => state.ask);
  const now = useReadNow();
  const [vehicleId, trailer] = form.watch(['vehicleId', 'trailer']);
  const last = lastReadings.get(vehicleId);

  async function isMeant(odometer: number, location: string): Promise<boolean> {
    const doubts = [
      last &&
        !followsFrom(last, odometer, now()) &&
        t('inspection.doubts.odometer', {
          miles: formatNumber(odometer),
          last: formatNumber(last.miles),
        }),
      !location && t('inspection.doubts.noPlace'),
    ].filter(Boolean);
    return (
      doubts.length === 0 ||
      ask({
        title: t('inspection.doubts.title'),
        message: doubts.join('\n\n'),
        confirmLabel: t('inspection.doubts.sign'),
        cancelLabel: t('discard.cancel'),
      })
    );
  }

  return {
    form,
    earlier: defectsToShow(unsettled, { kind, vehicleId, trailer }),
    lastOdometer: last?.miles,
    async onSave({ signature, ...typed }) {
      if (!(await isMeant(typed.odometer, typed.location))) {
        return 'stay';
      }
      // A trailer that was chosen and then retyped no longer says where the defect is.
      const placed = (chosen?: string): string | null | undefined =>
        chosen === ''
          ? null
          : splitList(typed.trailer).find(each => each === chosen);
      const items = typed.items.map(item =>
        item.defect ? { ...item, onTrailer: placed(item.onTrailer) } : item,
      );
      const report = await signReport({ kind, ...typed, items }, signature);
      const isClean =
        report.status === 'no_defects' &&
        !report.earlier.some(({ wasOpen }) => wasOpen);
      showToast({
        message: t(
          isClean ? 'inspection.savedClean' : 'inspection.savedWithDefects',
        ),
      });
      void offerOnDuty(report);
    },
  };
}
