import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { CYCLES, EXEMPTIONS } from '../../../domain/records';
import { Section } from '../../components/Card';
import { RadioField } from '../ChoiceFields';
import { oneOf } from '../schemas';

export const rulesSchema = z.object({
  cycle: oneOf(CYCLES),
  exemption: oneOf(EXEMPTIONS),
});

export function RulesFields(): ReactElement {
  const { t } = useTranslation();
  const exemptions = EXEMPTIONS.map(value => ({
    value,
    label: t(`exemptions.${value}.name`),
    detail: t(`exemptions.${value}.detail`),
  }));
  return (
    <>
      <Section title={t('rules.cycle')}>
        <RadioField
          name="cycle"
          label={t('rules.cycle')}
          choices={CYCLES.map(value => ({
            value,
            label: t(`cycles.${value}`),
          }))}
        />
      </Section>
      <Section title={t('rules.exemption')}>
        <RadioField
          name="exemption"
          label={t('rules.exemption')}
          choices={exemptions}
        />
      </Section>
    </>
  );
}
