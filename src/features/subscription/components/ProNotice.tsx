import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProFeature } from '../../../domain/entitlement';
import { useServices } from '../../../services/ServicesContext';
import { Banner, type Notice } from '../../../shared/components/Banner';
import { useHasPro } from '../../../store/hooks';

export function useProNotice(feature: ProFeature): Notice | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { subscriptions } = useServices();
  return useHasPro()
    ? null
    : {
        icon: 'shield-star-outline',
        message: t(`pro.needed.${feature}`),
        action: subscriptions
          ? {
              label: t('pro.see'),
              onPress: () => navigation.navigate('GoPro', { feature }),
            }
          : undefined,
      };
}

export function ProNotice({
  feature,
}: {
  feature: ProFeature;
}): ReactElement | null {
  const notice = useProNotice(feature);
  return notice && <Banner {...notice} />;
}
