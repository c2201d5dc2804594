import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInError } from '../../../services/signIn';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useSpokenOnChange } from '../../../shared/hooks/useSpokenOnChange';

interface ServerCall {
  busy: boolean;
  /** Why the last call failed, to show beside its button. */
  failure: string | null;
  call(task: () => Promise<unknown>): void;
}

export function useServerCall(ifUnauthorized?: () => string): ServerCall {
  const { t } = useTranslation();
  const { inWords } = useFormat();
  const { attempt, busy } = useSingleAttempt();
  const [failure, setFailure] = useState<string | null>(null);
  useSpokenOnChange(failure);

  function explain(error: unknown): void {
    if (!(error instanceof SignInError)) {
      throw error;
    }
    setFailure(
      (error.failure === 'unauthorized' && ifUnauthorized?.()) ||
        (error.failure === 'tooManyRequests' &&
          !!error.waitSeconds &&
          t('account.wait', {
            time: inWords(Math.ceil(error.waitSeconds / 60)),
          })) ||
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
