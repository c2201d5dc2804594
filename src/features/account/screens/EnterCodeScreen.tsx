import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { codeSchema } from '../../../domain/contact';
import { useServices } from '../../../services/ServicesContext';
import {
  CODE_LIFETIME_MS,
  MAX_WRONG_TRIES,
} from '../../../services/signInContract';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { TextField } from '../../../shared/forms/TextField';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import type { AwaitedCode } from '../../../store/accountStore';
import { useStores } from '../../../store/hooks';
import { CallButton } from '../components/CallButton';
import { useServerCall } from '../hooks/useServerCall';

const RESEND_WAIT_SECONDS = 30;
const redeemSchema = z.object({ code: codeSchema });

function ResendButton({
  sentAt,
  onPress,
}: {
  sentAt: number;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [seconds, setSeconds] = useState(RESEND_WAIT_SECONDS);
  useEffect(() => {
    // Read from the clock, since timers stop while the driver is in their inbox.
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
  }, [clock, sentAt]);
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
  contact,
  isNewAccount,
  sentAt,
}: AwaitedCode): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { requestCode, redeemCode, stopAwaiting } =
    useStores().account.getState();
  const wrongTries = useRef(0);
  const { call, ...progress } = useServerCall(() => {
    const isSpent =
      ++wrongTries.current >= MAX_WRONG_TRIES ||
      clock.now() >= sentAt + CODE_LIFETIME_MS;
    return t(isSpent ? 'account.spentCode' : 'account.wrongCode');
  });
  const form = useZodForm(redeemSchema, { code: '' });
  const redeem = form.handleSubmit(({ code }) => redeemCode(contact, code));
  useHardwareBack(stopAwaiting);

  return (
    <Screen
      title={t('account.enterCode')}
      onBack={stopAwaiting}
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
      <ResendButton
        sentAt={sentAt}
        onPress={() => call(() => requestCode(contact, isNewAccount))}
      />
    </Screen>
  );
}
