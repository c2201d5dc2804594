import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useSpokenOnChange } from '../../../shared/hooks/useSpokenOnChange';
import { SignInError } from '../../../services/signIn';

interface ServerCall {
  busy: boolean;
  /** Why the last call failed, to show beside its button. */
  failure: string | null;
  call(task: () => Promise<unknown>): void;
}

export function useServerCall(ifUnauthorized?: string): ServerCall {
  const { t } = useTranslation();
  const { attempt, busy } = useSingleAttempt();
  const [failure, setFailure] = useState<string | null>(null);
  useSpokenOnChange(failure);

  function explain(error: unknown): void {
    if (!(error instanceof SignInError)) {
      throw error;
    }
    setFailure(
      (error.failure === 'unauthorized' && ifUnauthorized) ||
        t(`account.failures.${error.failure}`),
    );
  }

  return {
    busy,
    failure,
    call: task =>
      attempt(() => {
        setFailure(null);
        return task().catch(explain);
      }),
  };
}
