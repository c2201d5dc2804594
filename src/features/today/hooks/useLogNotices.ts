import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dayStart } from '../../../domain/calendar';
import { dutyOf } from '../../../domain/duty';
import { entriesAfter } from '../../../domain/log';
import { addDays, minuteOf } from '../../../domain/time';
import type { Notice } from '../../../shared/components/Banner';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useFromNow, useRecentLog, useToday } from '../../../store/hooks';

export function useClockBehindNotice(): Notice | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const when = useWhen();
  const { entries } = useRecentLog();
  const entry = useFromNow(now => entriesAfter(entries, now)[0]);
  return entry
    ? {
        icon: 'clock-alert-outline',
        tone: 'warning',
        message: t('today.clockBehind', {
          time: when(minuteOf(entry.startAt)),
        }),
        action: {
          label: t('today.seeEntry'),
          onPress: () => navigation.navigate('EditEntry', { entry }),
        },
      }
    : null;
}

/** Voice entries of today and yesterday, oldest first. Older ones are on their days. */
export function useConfirmLocationNotice(): Notice | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const when = useWhen();
  const { entries, driver } = useRecentLog();
  const since = dayStart(driver.profile, addDays(useToday(), -1));
  const entry = entriesAfter(entries, since - 1).find(
    each => each.locationCopiedBy === 'voice',
  );
  return entry
    ? {
        icon: 'map-marker-question-outline',
        tone: 'warning',
        message: t('today.confirmLocation', {
          duty: t(`duty.${dutyOf(entry)}`),
          time: when(minuteOf(entry.startAt)),
        }),
        action: {
          label: t('today.confirm'),
          onPress: () => navigation.navigate('EditEntry', { entry }),
        },
      }
    : null;
}
