import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROADSIDE_DAYS } from '../../../domain/hours/ruleBooks';
import { DAY, minuteOf } from '../../../domain/time';
import type { Notice } from '../../../shared/components/Banner';
import {
  useDriver,
  useFromNow,
  useHasPro,
  useToday,
} from '../../../store/hooks';
import { countUnsignedDays } from '../../../store/queries/signingQueries';
import { useQuery } from '../../../store/useQuery';

export function useUnsignedDaysNotice(): Notice | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: count } = useQuery(countUnsignedDays, useToday(), useHasPro());
  return count
    ? {
        icon: 'draw-pen',
        message: t('unsigned.notice', { count }),
        action: {
          label: t('unsigned.review'),
          onPress: () => navigation.navigate('Days', { showing: 'unsigned' }),
        },
      }
    : null;
}

/** Shows for as long as an officer could ask for those days. */
export function usePriorHoursNotice(): Notice | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { priorHours } = useDriver();
  const due = useFromNow(
    now =>
      priorHours &&
      !priorHours.signed &&
      now - minuteOf(priorHours.restBeganAt) < ROADSIDE_DAYS * DAY,
  );
  return due
    ? {
        icon: 'draw-pen',
        message: t('priorHours.unsigned'),
        action: {
          label: t('priorHours.sign'),
          onPress: () => navigation.navigate('SignPriorHours'),
        },
      }
    : null;
}
