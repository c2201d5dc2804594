import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../../shared/components/AppText';
import { Section } from '../../../shared/components/Card';
import { Column } from '../../../shared/components/Layout';
import type { ScreenProps } from '../../../shared/components/Screen';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { drawnSignature } from '../../../shared/forms/schemas';
import { DriverSignatureField } from '../../../shared/forms/SignatureField';
import { useZodForm } from '../../../shared/forms/useZodForm';

const signingSchema = z.object({ signature: drawnSignature });

interface SigningFormProps
  extends Pick<ScreenProps, 'title' | 'subtitle' | 'headerAction'> {
  onSign(signature: string): Promise<unknown>;
}

export function SigningForm({
  onSign,
  children,
  ...heading
}: PropsWithChildren<SigningFormProps>): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(signingSchema, { signature: null });
  return (
    <FormScreen
      {...heading}
      form={form}
      onSave={({ signature }) => onSign(signature)}
      saveLabel={t('signature.signAndSave')}
    >
      {children}
      <Section title={t('certify.section')}>
        <Column>
          <AppText variant="strong">{t('certify.statement')}</AppText>
          <DriverSignatureField />
        </Column>
      </Section>
    </FormScreen>
  );
}
