import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { marksOf } from '../../../domain/log';
import type { Notice } from '../../../shared/components/Banner';
import { useLogbook, useRecentLog } from '../../../store/hooks';
import { useLastBackup } from './useLastBackup';

export function useBackupNotice(): Notice | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useLastBackup().due
    ? {
        icon: 'content-save-alert-outline',
        message: t('backup.nudge'),
        action: {
          label: t('backup.go'),
          onPress: () => navigation.navigate('Backup'),
        },
      }
    : null;
}

/** Shows until the driver has read which days, and for as long as the clocks are affected. */
export function useDamageNotice(): Notice | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unseen = useLogbook(({ damaged, preferences }) =>
    damaged.some(key => !preferences.damageSeen.includes(key)),
  );
  const affectsClocks = marksOf(useRecentLog()).some(({ entry }) => !entry);
  return unseen || affectsClocks
    ? {
        icon: 'database-alert-outline',
        tone: 'danger',
        message: t(affectsClocks ? 'damage.clocksNotice' : 'damage.notice'),
        action: {
          label: t('damage.whichDays'),
          onPress: () => navigation.navigate('DamagedRecords'),
        },
      }
    : null;
}
