import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Screen } from '../../../shared/components/Screen';
import { problem } from '../../../shared/forms/schemas';
import { TextField } from '../../../shared/forms/TextField';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import type { RouteProps } from '../../../shared/constants/routes';
import { useActions } from '../../../store/hooks';

const WORD = 'DELETE';

const confirmationSchema = z.object({
  word: z
    .string()
    .refine(text => text.trim() === WORD, problem('typeExactly', WORD)),
});

export function DeleteDataScreen({
  navigation,
}: RouteProps<'DeleteData'>): ReactElement {
  const { t } = useTranslation();
  const { deleteEverything } = useActions();
  const { attempt, busy } = useSingleAttempt();
  const form = useZodForm(confirmationSchema, { word: '' });
  return (
    <Screen
      title={t('wipe.title')}
      footer={
        <Button
          kind="danger"
          label={t('wipe.go')}
          busy={busy}
          onPress={() => attempt(form.handleSubmit(deleteEverything))}
        />
      }
    >
      <Card tone="over">
        <AppText role="heading" variant="title">
          {t('wipe.heading')}
        </AppText>
        <AppText color="secondary">{t('wipe.detail')}</AppText>
      </Card>
      <Banner
        icon="content-save-outline"
        message={t('wipe.backUpFirst')}
        action={{
          label: t('backup.go'),
          onPress: () => navigation.navigate('Backup'),
        }}
      />
      <FormProvider {...form}>
        <TextField
          name="word"
          label={t('wipe.type', { word: WORD })}
          holds="code"
        />
      </FormProvider>
    </Screen>
  );
}
