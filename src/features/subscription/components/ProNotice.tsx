import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProFeature } from '../../../domain/entitlement';
import { Banner } from '../../../shared/components/Banner';
import { useHasPro } from '../../../store/hooks';

/** Shows only without Pro. */
export function ProNotice({
  feature,
}: {
  feature: ProFeature;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useHasPro() ? null : (
    <Banner
      icon="lock-outline"
      message={t(`pro.needed.${feature}`)}
      action={{
        label: t('pro.see'),
        onPress: () => navigation.navigate('GoPro', { feature }),
      }}
    />
  );
}
