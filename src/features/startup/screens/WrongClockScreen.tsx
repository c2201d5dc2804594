import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { utcDateOf } from '../../../domain/time';
import { Button } from '../../../shared/components/Button';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { useFromNow, useReadNow } from '../../../store/hooks';
import { StartupPage } from '../components/StartupPage';

export function WrongClockScreen(): ReactElement {
  const { t } = useTranslation();
  const year = useFromNow(now => utcDateOf(now).slice(0, 4));
  return (
    <StartupPage>
      <CenteredMessage
        icon="clock-alert-outline"
        color="near"
        title={t('startup.clockWrong.title')}
        message={t('startup.clockWrong.message', { year })}
      >
        <Button label={t('common.retry')} onPress={useReadNow()} />
      </CenteredMessage>
    </StartupPage>
  );
}
