import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { DaySheet } from '../../../domain/day/daySheet';
import { AppText } from '../../../shared/components/AppText';
import { Section } from '../../../shared/components/Card';
import { Column } from '../../../shared/components/Layout';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { drawnSignature } from '../../../shared/forms/schemas';
import { SignatureField } from '../../../shared/forms/SignatureField';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useActions, useFeedback } from '../../../store/hooks';

const signingSchema = z.object({ signature: drawnSignature });

interface SigningFormProps {
  title: string;
  subtitle?: string;
  sheets: DaySheet[];
}

export function SigningForm({
  sheets,
  children,
  ...heading
}: PropsWithChildren<SigningFormProps>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { certify } = useActions();
  const showToast = useFeedback(state => state.showToast);
  const form = useZodForm(signingSchema, { signature: null });

  async function sign({ signature }: { signature: string }): Promise<void> {
    await certify(sheets, signature);
    showToast({
      message: t('certify.done', {
        dates: format.dates(sheets.map(({ date }) => date)),
      }),
    });
  }

  return (
    <FormScreen
      {...heading}
      form={form}
      onSave={sign}
      saveLabel={t('signature.signAndSave')}
    >
      {children}
      <Section title={t('certify.section')}>
        <Column>
          <AppText variant="strong">{t('certify.statement')}</AppText>
          <SignatureField label={t('signature.driver')} />
        </Column>
      </Section>
    </FormScreen>
  );
}
