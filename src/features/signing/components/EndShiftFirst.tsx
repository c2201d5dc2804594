import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Row } from '../../../shared/components/Layout';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useChangeStatus } from '../../../shared/hooks/useChangeStatus';
import { useCurrentEntry, useReadNow } from '../../../store/hooks';

export function EndShiftFirst(): ReactElement {
  const { t } = useTranslation();
  const changeStatus = useChangeStatus();
  const { attempt } = useSingleAttempt();
  const now = useReadNow();
  const location = useCurrentEntry()?.location ?? '';
  return (
    <>
      <Note room="tight">{t('refusals.stillWorking')}</Note>
      <Row align="stretch">
        {(['OFF', 'SB'] as const).map(duty => (
          <Button
            key={duty}
            fill
            icon={DUTY_LOOK[duty].icon}
            label={t(`duty.${duty}`)}
            onPress={() =>
              attempt(() =>
                changeStatus({ at: now(), duty, location, remark: '' }),
              )
            }
          />
        ))}
      </Row>
    </>
  );
}
