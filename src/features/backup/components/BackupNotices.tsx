import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { marksOf } from '../../../domain/log';
import { Banner } from '../../../shared/components/Banner';
import { useLogbook, useRecentLog } from '../../../store/hooks';
import { useLastBackup } from '../hooks/useLastBackup';

export function BackupNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useLastBackup().due ? (
    <Banner
      icon="content-save-alert-outline"
      message={t('backup.nudge')}
      action={{
        label: t('backup.go'),
        onPress: () => navigation.navigate('Backup'),
      }}
    />
  ) : null;
}

/** Shows until the driver has read which days, and for as long as the clocks are affected. */
export function DamageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unseen = useLogbook(({ damaged, preferences }) =>
    damaged.some(key => !preferences.damageSeen.includes(key)),
  );
  const affectsClocks = marksOf(useRecentLog()).some(({ entry }) => !entry);
  return unseen || affectsClocks ? (
    <Banner
      icon="database-alert-outline"
      tone="danger"
      message={t(affectsClocks ? 'damage.clocksNotice' : 'damage.notice')}
      action={{
        label: t('damage.whichDays'),
        onPress: () => navigation.navigate('DamagedRecords'),
      }}
    />
  ) : null;
}
