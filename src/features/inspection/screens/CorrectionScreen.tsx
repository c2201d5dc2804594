import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  CORRECTION_OUTCOMES,
  correctionDates,
  openItemsOf,
} from '../../../domain/report';
import { Section } from '../../../shared/components/Card';
import type { RouteProps } from '../../../shared/constants/routes';
import { ChipsField } from '../../../shared/forms/ChoiceFields';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { DateField } from '../../../shared/forms/PickerFields';
import {
  drawnSignature,
  LONGEST,
  requiredText,
} from '../../../shared/forms/schemas';
import { SignatureField } from '../../../shared/forms/SignatureField';
import { TextField } from '../../../shared/forms/TextField';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useActions, useFeedback, useToday } from '../../../store/hooks';
import { DefectCard } from '../components/DefectCard';

const correctionSchema = z.object({
  outcome: z.enum(CORRECTION_OUTCOMES),
  correctedBy: requiredText(LONGEST.name),
  correctedOn: z.string(),
  signature: drawnSignature,
});

export function CorrectionScreen({
  route,
}: RouteProps<'Correction'>): ReactElement {
  const { defect } = route.params;
  const { t } = useTranslation();
  const { correctDefect } = useActions();
  const showToast = useFeedback(state => state.showToast);
  const dates = correctionDates(defect.reportedOn, useToday());
  const form = useZodForm(correctionSchema, {
    outcome: 'repaired',
    correctedBy: '',
    correctedOn: dates.latest,
    signature: null,
  });

  async function save({
    signature,
    ...typed
  }: z.output<typeof correctionSchema>): Promise<void> {
    const count = openItemsOf(
      await correctDefect(
        defect.report,
        { itemCode: defect.code, ...typed },
        signature,
      ),
    ).length;
    showToast({
      message:
        count > 0
          ? t('correction.savedSome', { count })
          : t('correction.savedAll'),
    });
  }

  return (
    <FormScreen
      title={t('correction.title')}
      form={form}
      onSave={save}
      saveLabel={t('signature.signAndSave')}
    >
      <DefectCard defect={defect} />
      <Section title={t('correction.section')}>
        <ChipsField
          name="outcome"
          label={t('correction.outcome')}
          choices={CORRECTION_OUTCOMES.map(value => ({
            value,
            label: t(`correction.outcomes.${value}`),
          }))}
        />
        <TextField
          name="correctedBy"
          label={t('correction.by')}
          hint={t('correction.byHint')}
          holds="name"
        />
        <DateField name="correctedOn" label={t('correction.date')} {...dates} />
      </Section>
      <SignatureField label={t('correction.signature')} />
    </FormScreen>
  );
}
