import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  hasPro,
  type Entitlement,
  type PaidPlan,
} from '../../../domain/entitlement';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useSpokenOnChange } from '../../../shared/hooks/useSpokenOnChange';
import { useServices } from '../../../services/ServicesContext';
import { useEntitlements, useFeedback, useReadNow } from '../../../store/hooks';

interface AppStore {
  /** False in a build that has no store adapter. */
  available: boolean;
  busy: boolean;
  failure: string | null;
  buy(plan: PaidPlan): void;
  restore(): void;
}

/** Buying and restoring. A refusal leaves the plan as it was. */
export function usePurchases(onPro?: () => void): AppStore {
  const { t } = useTranslation();
  const { subscriptions } = useServices();
  const accept = useEntitlements(state => state.accept);
  const showToast = useFeedback(state => state.showToast);
  const now = useReadNow();
  const { attempt, busy } = useSingleAttempt();
  const [failure, setFailure] = useState<string | null>(null);
  useSpokenOnChange(failure);

  function ask(
    call: () => Promise<Entitlement> | undefined,
    ifNoPlan: string,
  ): void {
    void attempt(async () => {
      setFailure(null);
      const answer = await call()?.catch(() => undefined);
      if (answer && hasPro(answer, now())) {
        await accept(answer);
        showToast({ message: t('pro.on') });
        onPro?.();
      } else {
        setFailure(answer ? ifNoPlan : t('pro.refused'));
      }
    });
  }

  return {
    available: subscriptions !== null,
    busy,
    failure: subscriptions ? failure : t('pro.unavailable'),
    buy: plan =>
      ask(() => subscriptions?.startPurchase(plan), t('pro.refused')),
    restore: () =>
      ask(() => subscriptions?.restore(), t('pro.nothingToRestore')),
  };
}
