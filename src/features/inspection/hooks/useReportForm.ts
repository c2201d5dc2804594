import { useTranslation } from 'react-i18next';
import { z } from 'zod';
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
import { useActions, useFeedback, useToday } from '../../../store/hooks';
import {
  vehicleHistory,
  type ReportPrefill,
  type VehicleHistory,
} from '../../../store/queries/reportQueries';
import { useQuery } from '../../../store/useQuery';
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
> &
  VehicleHistory;

export function useReportForm(
  kind: Report['kind'],
  prefill: ReportPrefill,
): ReportFormProps {
  const { t } = useTranslation();
  const { signReport } = useActions();
  const offerOnDuty = useOfferOnDuty();
  const showToast = useFeedback(state => state.showToast);
  const form = useZodForm(reportFormSchema, {
    ...prefill,
    odometer: '',
    items: ITEM_CODES.map(code => ({ code, defect: false, note: '' })),
    signature: null,
  });
  const query = useQuery(vehicleHistory, form.watch('vehicleId'), useToday());
  const history = query.matchesArgs ? query.data : undefined;
  // Only what is on screen is recorded as reviewed.
  const toReview = (kind === 'pre' && history?.toReview) || [];

  return {
    form,
    toReview,
    lastOdometer: history?.lastOdometer,
    async onSave({ signature, ...typed }) {
      const report = await signReport(
        { kind, ...typed, reviewed: toReview },
        signature,
      );
      showToast({
        message: t(
          report.status === 'no_defects'
            ? 'inspection.savedClean'
            : 'inspection.savedWithDefects',
        ),
      });
      void offerOnDuty(report);
    },
  };
}
