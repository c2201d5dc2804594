import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dayStart } from '../../../domain/calendar';
import { dutyOf } from '../../../domain/duty';
import { entriesAfter } from '../../../domain/log';
import { addDays, minuteOf } from '../../../domain/time';
import type { Notice } from '../../../shared/components/Banner';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useRecentLog, useToday } from '../../../store/hooks';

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
