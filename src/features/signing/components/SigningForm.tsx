import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { DayPage } from '../../../domain/day/dayPage';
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
  pages: DayPage[];
}

export function SigningForm({
  pages,
  children,
  ...heading
}: PropsWithChildren<SigningFormProps>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { signDays } = useActions();
  const showToast = useFeedback(state => state.showToast);
  const form = useZodForm(signingSchema, { signature: null });

  async function sign({ signature }: { signature: string }): Promise<void> {
    await signDays(pages, signature);
    showToast({
      message: t('certify.done', {
        dates: format.dates(pages.map(({ date }) => date)),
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
