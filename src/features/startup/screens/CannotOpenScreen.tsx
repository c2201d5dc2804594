import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { SkipUnreadableButton } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useActions } from '../../../store/hooks';
import type { Phase } from '../../../store/logbookStore';
import { SwitchBack } from '../../backup';
import { OnboardingScreen } from '../../onboarding';

/** Nothing here writes to storage unless the driver chooses a way on. */
export function CannotOpenScreen({
  cause,
}: {
  cause: Exclude<Phase, 'opening' | 'new' | 'ready'>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { start } = useActions();
  const { attempt, busy } = useSingleAttempt();
  const [enteringDetails, setEnteringDetails] = useState(false);
  if (enteringDetails) {
    return <OnboardingScreen />;
  }
  return (
    <Screen>
      <CenteredMessage
        icon="database-alert-outline"
        color="near"
        title={t(`startup.${cause}.title`)}
        message={t(`startup.${cause}.message`)}
      >
        <Button
          label={t('common.retry')}
          busy={busy}
          onPress={() => attempt(start)}
        />
        <SkipUnreadableButton />
        {cause === 'driverLost' && (
          <Button
            kind="secondary"
            label={t('startup.enterDetails')}
            onPress={() => setEnteringDetails(true)}
          />
        )}
        {cause !== 'tooNew' && (
          <Button
            kind="quiet"
            label={t('restore.title')}
            onPress={() => navigation.navigate('Restore')}
          />
        )}
      </CenteredMessage>
      <SwitchBack />
    </Screen>
  );
}
