import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dutyOf } from '../../../domain/duty';
import type { DutyEntry } from '../../../domain/records';
import { minuteOf } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Chip } from '../../../shared/components/Chip';
import { IconDisc } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useStores } from '../../../store/hooks';

const NO_STATUS = { icon: 'notebook-outline', color: 'accentText' } as const;

export function CurrentStatus({ entry }: { entry?: DutyEntry }): ReactElement {
  const { t } = useTranslation();
  const { roadside } = useStores();
  const when = useWhen();
  const { icon, color } = entry ? DUTY_LOOK[dutyOf(entry)] : NO_STATUS;
  const name =
    entry &&
    t(`duty.${entry.status}`) +
      (entry.special === 'none' ? '' : ` · ${entry.special}`);
  const detail =
    entry &&
    [when(minuteOf(entry.startAt)), entry.location].filter(Boolean).join(' · ');
  return (
    <Row>
      <IconDisc name={icon} color={color} size={44} />
      <Column fill accessible testID="current-status">
        <AppText variant="title" color={color} room="tight" numberOfLines={1}>
          {name ?? t('today.noStatus')}
        </AppText>
        <AppText
          variant="caption"
          color="secondary"
          room="fixed"
          numberOfLines={2}
        >
          {detail ? t('today.since', { detail }) : t('today.noStatusHint')}
        </AppText>
      </Column>
      <Chip
        icon="police-badge-outline"
        label={t('roadside.open')}
        onPress={() => roadside.getState().turn(true)}
      />
    </Row>
  );
}
