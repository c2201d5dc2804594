import { useTranslation } from 'react-i18next';
import { useEntitlements, useHasPro } from '../../../store/hooks';

export function usePlanName(): string {
  const { t } = useTranslation();
  const plan = useEntitlements(state => state.entitlement.plan);
  return t(`pro.current.${useHasPro() ? plan : 'none'}`);
}
