import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Notice } from '../../../shared/components/Banner';
import { useToday } from '../../../store/hooks';
import { countUnsignedDays } from '../../../store/queries/signingQueries';
import { useQuery } from '../../../store/useQuery';

export function useUnsignedDaysNotice(): Notice | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: count } = useQuery(countUnsignedDays, useToday());
  return count
    ? {
        icon: 'draw-pen',
        message: t('unsigned.notice', { count }),
        action: {
          label: t('unsigned.review'),
          onPress: () => navigation.navigate('UnsignedDays'),
        },
      }
    : null;
}
