import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  hasPro,
  type Entitlement,
  type PaidPlan,
} from '../../../domain/entitlement';
import { useServices } from '../../../services/ServicesContext';
import { PurchaseCanceled } from '../../../services/subscription';
import { useAskForReminders } from '../../../shared/hooks/useAskForReminders';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useSpokenOnChange } from '../../../shared/hooks/useSpokenOnChange';
import {
  useEntitlements,
  useFeedback,
  useHasPro,
  useReadNow,
} from '../../../store/hooks';

interface AppStore {
  /** False in a build that has no store adapter. */
  available: boolean;
  busy: boolean;
  failure: string | null;
  buy(plan: PaidPlan): void;
  restore(): void;
}

/** Buying and restoring. A refusal leaves the plan as it was. */
export function usePurchases(): AppStore {
  const { t } = useTranslation();
  const { subscriptions } = useServices();
  const accept = useEntitlements(state => state.accept);
  const showToast = useFeedback(state => state.showToast);
  const [now, pro, askForReminders] = [
    useReadNow(),
    useHasPro(),
    useAskForReminders(),
  ];
  const { attempt, busy } = useSingleAttempt();
  const [failure, setFailure] = useState<string | null>(null);
  useSpokenOnChange(failure);

  function ask(
    call: () => Promise<Entitlement> | undefined,
    ifNoPlan: string,
  ): void {
    void attempt(async () => {
      setFailure(null);
      const answer = await call()?.catch(error =>
        error instanceof PurchaseCanceled ? null : undefined,
      );
      if (answer && hasPro(answer, now())) {
        await accept(answer);
        showToast({ message: t('pro.on') });
        void askForReminders();
      } else if (answer !== null) {
        setFailure(answer ? ifNoPlan : t('pro.refused'));
      }
    });
  }

  const stillTrue = pro ? null : failure;
  return {
    available: subscriptions !== null,
    busy,
    failure: subscriptions ? stillTrue : t('pro.unavailable'),
    buy: plan =>
      ask(() => subscriptions?.startPurchase(plan), t('pro.refused')),
    restore: () =>
      ask(() => subscriptions?.restore(), t('pro.nothingToRestore')),
  };
}
