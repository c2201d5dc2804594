import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Duty } from '../../../domain/duty';
import { Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Row } from '../../../shared/components/Layout';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';

export function EndShiftFirst({
  onChoose,
}: {
  onChoose(duty: Duty): void;
}): ReactElement {
  const { t } = useTranslation();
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
            onPress={() => onChoose(duty)}
          />
        ))}
      </Row>
    </>
  );
}
