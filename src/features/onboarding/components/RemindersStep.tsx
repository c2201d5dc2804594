import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { OnboardingInput } from '../../../domain/edits/driver';
import { Button } from '../../../shared/components/Button';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { useAskForReminders } from '../../../shared/hooks/useAskForReminders';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useActions } from '../../../store/hooks';
import type { Wizard } from '../hooks/useWizard';
import { WizardPage } from './WizardStep';

export function RemindersStep({ wizard }: { wizard: Wizard }): ReactElement {
  const { t } = useTranslation();
  const askForReminders = useAskForReminders();
  const { finishOnboarding } = useActions();
  const { attempt, busy } = useSingleAttempt();
  const finish = (): Promise<void> =>
    finishOnboarding(wizard.answers as OnboardingInput);

  return (
    <WizardPage
      wizard={wizard}
      onSkip={() => attempt(finish)}
      footer={
        <Button
          label={t('onboarding.allowNotifications')}
          busy={busy}
          onPress={() => attempt(() => askForReminders().then(finish))}
        />
      }
    >
      <CenteredMessage
        icon="bell-ring-outline"
        title={t('onboarding.remindersTitle')}
        message={t('onboarding.remindersDetail')}
      />
    </WizardPage>
  );
}
