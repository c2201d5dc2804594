import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { codeSchema } from '../../../domain/contact';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { TextField } from '../../../shared/forms/TextField';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useServices } from '../../../services/ServicesContext';
import type { RouteProps } from '../../../shared/constants/routes';
import { useStores } from '../../../store/hooks';
import { CallButton } from '../components/CallButton';
import { useServerCall } from '../hooks/useServerCall';

const RESEND_WAIT_SECONDS = 30;
const redeemSchema = z.object({ code: codeSchema });

function ResendButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [seconds, setSeconds] = useState(RESEND_WAIT_SECONDS);
  useEffect(() => {
    // Read from the clock, since timers stop while the driver is in their inbox.
    const sentAt = clock.now();
    const timer = setInterval(
      () =>
        setSeconds(
          Math.max(
            0,
            RESEND_WAIT_SECONDS - Math.round((clock.now() - sentAt) / 1000),
          ),
        ),
      1000,
    );
    return () => clearInterval(timer);
  }, [clock]);
  return (
    <Button
      kind="secondary"
      label={
        seconds > 0 ? t('account.resendIn', { seconds }) : t('account.resend')
      }
      disabled={seconds > 0}
      onPress={onPress}
    />
  );
}

export function EnterCodeScreen({
  route,
  navigation,
}: RouteProps<'EnterCode'>): ReactElement {
  const { contact, isNewAccount } = route.params;
  const { t } = useTranslation();
  const { requestCode, redeemCode } = useStores().account.getState();
  const { call, ...progress } = useServerCall(t('account.wrongCode'));
  const [codesSent, setCodesSent] = useState(1);
  const form = useZodForm(redeemSchema, { code: '' });
  const redeem = form.handleSubmit(async ({ code }) => {
    await redeemCode(contact, code);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  async function resend(): Promise<void> {
    await requestCode(contact, isNewAccount);
    setCodesSent(codesSent + 1);
  }

  return (
    <Screen
      title={t('account.enterCode')}
      footer={
        <CallButton
          {...progress}
          label={t('account.signIn')}
          onPress={() => call(redeem)}
        />
      }
    >
      <AppText color="secondary">
        {t(isNewAccount ? 'account.codeSent' : 'account.codeSentIfKnown', {
          contact,
        })}
      </AppText>
      <FormProvider {...form}>
        <TextField
          name="code"
          label={t('account.code')}
          holds="oneTimeCode"
          autoFocus
          onSubmitEditing={() => call(redeem)}
        />
      </FormProvider>
      <ResendButton key={codesSent} onPress={() => call(resend)} />
    </Screen>
  );
}
