import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProFeature } from '../../../domain/entitlement';
import { Banner, type Notice } from '../../../shared/components/Banner';
import { useHasPro } from '../../../store/hooks';

export function useProNotice(feature: ProFeature): Notice | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useHasPro()
    ? null
    : {
        icon: 'shield-star-outline',
        message: t(`pro.needed.${feature}`),
        action: {
          label: t('pro.see'),
          onPress: () => navigation.navigate('GoPro', { feature }),
        },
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
