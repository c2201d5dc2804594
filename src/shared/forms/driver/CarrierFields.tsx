import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { tidyPlace } from '../../../domain/input/places';
import { carrierSchema, type Carrier } from '../../../domain/records';
import { Section } from '../../components/Card';
import { LONGEST, placeText, problem, requiredText } from '../schemas';
import { TextField } from '../TextField';

export const carrierFormSchema = z.object({
  name: requiredText(LONGEST.name),
  usdot: requiredText(LONGEST.code)
    .transform(text => text.replace(/^(us ?)?dot ?(no\.?)?|[ #:,-]/gi, ''))
    .refine(
      text => carrierSchema.shape.usdot.safeParse(text).success,
      problem('notUsdot'),
    ),
  mainOffice: requiredText(LONGEST.place).transform(tidyPlace),
  homeTerminal: placeText,
});

export const BLANK_CARRIER: Carrier = {
  name: '',
  usdot: '',
  mainOffice: '',
  homeTerminal: '',
};

export function CarrierFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('carrier.section')}>
      <TextField name="name" label={t('carrier.name')} holds="name" />
      <TextField name="usdot" label={t('carrier.usdot')} holds="digits" />
      <TextField
        name="mainOffice"
        label={t('carrier.mainOffice')}
        holds="name"
      />
      <TextField
        name="homeTerminal"
        label={t('carrier.homeTerminal')}
        hint={t('carrier.homeTerminalHint')}
        holds="name"
      />
    </Section>
  );
}
