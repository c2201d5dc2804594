import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Notice } from '../../../shared/components/Banner';
import { useOpenDefectCount } from './useOpenDefectCount';

export function useOpenDefectsNotice(): Notice | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useOpenDefectCount();
  return count > 0
    ? {
        icon: 'wrench-outline',
        tone: 'danger',
        message: t('inspection.openCount', { count }),
        action: {
          label: t('common.view'),
          onPress: () => navigation.navigate('Home', { screen: 'Inspection' }),
        },
      }
    : null;
}
