import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { contactSchema } from '../../../domain/contact';
import { useServices } from '../../../services/ServicesContext';
import { Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { Screen } from '../../../shared/components/Screen';
import { ChipsField } from '../../../shared/forms/ChoiceFields';
import { TextField } from '../../../shared/forms/TextField';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useConfirmLoss } from '../../../shared/hooks/useConfirmLoss';
import { useAccount, useStores } from '../../../store/hooks';
import { CallButton } from '../components/CallButton';
import { useServerCall } from '../hooks/useServerCall';
import { EnterCodeScreen } from './EnterCodeScreen';

const requestSchema = z.object({
  intent: z.enum(['signUp', 'signIn']),
  contact: contactSchema,
});

function SignedOut(): ReactElement {
  const { t } = useTranslation();
  const requestCode = useAccount(state => state.requestCode);
  const { call, ...progress } = useServerCall();
  const form = useZodForm(requestSchema, { intent: 'signUp', contact: '' });
  const send = form.handleSubmit(({ intent, contact }) =>
    requestCode(contact, intent === 'signUp'),
  );

  return (
    <Screen
      title={t('account.title')}
      footer={
        <CallButton
          {...progress}
          label={t('account.sendCode')}
          onPress={() => call(send)}
        />
      }
    >
      <Note>{t('account.intro')}</Note>
      <FormProvider {...form}>
        <ChipsField
          name="intent"
          label={t('account.intent')}
          choices={requestSchema.shape.intent.options.map(value => ({
            value,
            label: t(`account.${value}`),
          }))}
        />
        <TextField
          name="contact"
          label={t('account.contact')}
          holds="contact"
          onSubmitEditing={() => call(send)}
        />
      </FormProvider>
    </Screen>
  );
}

function SignedIn(): ReactElement {
  const { t } = useTranslation();
  const { account, feedback } = useStores();
  const { signOut, deleteAccount } = account.getState();
  const confirmLoss = useConfirmLoss();
  const { showToast } = feedback.getState();
  const { call, ...progress } = useServerCall();

  async function remove(): Promise<void> {
    const confirmed = await confirmLoss({
      title: t('account.deleteTitle'),
      message: t('account.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (confirmed) {
      showToast({ message: t(`account.${await deleteAccount()}`) });
    }
  }

  return (
    <Screen title={t('account.title')}>
      <CenteredMessage
        icon="account-check-outline"
        color="fine"
        title={t('account.signedIn')}
        message={t('account.staysOnPhone')}
      >
        <Button
          kind="secondary"
          label={t('account.signOut')}
          onPress={() => call(signOut)}
        />
        <CallButton
          {...progress}
          kind="quietDanger"
          label={t('account.delete')}
          onPress={() => call(remove)}
        />
      </CenteredMessage>
    </Screen>
  );
}

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useServices();
  const awaited = useAccount(state => state.awaited);
  if (useAccount(state => state.token)) {
    return <SignedIn />;
  }
  if (awaited) {
    return <EnterCodeScreen key={awaited.sentAt} {...awaited} />;
  }
  return signIn ? (
    <SignedOut />
  ) : (
    <Screen title={t('account.title')}>
      <CenteredMessage
        icon="account-off-outline"
        title={t('account.unavailable')}
        message={t('account.staysOnPhone')}
      />
    </Screen>
  );
}
