import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { useToday } from '../../../store/hooks';
import { countUnsignedDays } from '../../../store/queries/signingQueries';
import { useQuery } from '../../../store/useQuery';

export function UnsignedDaysNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: count } = useQuery(countUnsignedDays, useToday());
  return count ? (
    <Banner
      icon="draw-pen"
      message={t('unsigned.notice', { count })}
      action={{
        label: t('unsigned.review'),
        onPress: () => navigation.navigate('UnsignedDays'),
      }}
    />
  ) : null;
}
