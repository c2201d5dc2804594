import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProRequired } from '../../domain/entitlement';
import { Refusal } from '../../domain/refusal';
import { BadBackup, LARGEST_BACKUP_MB } from '../../store/backup/format';
import { useFeedback, useStores } from '../../store/hooks';
import { SaveFailed, UnreadableRows } from '../../store/outcomes';
import { useSkipUnreadable } from './useSkipUnreadable';

function explainFailure(
  error: unknown,
  t: TFunction,
): { title: string; message: string } {
  if (error instanceof Refusal) {
    return {
      title: t('failure.notSaved'),
      message: t(`refusals.${error.reason}`),
    };
  }
  if (error instanceof SaveFailed) {
    return { title: t('failure.notSaved'), message: t('failure.storageFull') };
  }
  if (error instanceof BadBackup) {
    return {
      title: t(
        error.fault === 'wouldBeTooLarge'
          ? 'failure.didNotWork'
          : 'restore.refused',
      ),
      message: t(`restore.faults.${error.fault}`, { limit: LARGEST_BACKUP_MB }),
    };
  }
  return {
    title: t('failure.didNotWork'),
    message: t('failure.unknown'),
  };
}

/** Resolves to whether the task ran to its end. */
type Attempt = (task: () => unknown) => Promise<boolean>;

/** Runs a task. If it fails, says why, or opens the paywall where it needs Pro. */
export function useAttempt(): Attempt {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useFeedback(state => state.ask);
  const { roadside } = useStores();
  const skipUnreadable = useSkipUnreadable();
  return async task => {
    try {
      await task();
      return true;
    } catch (error) {
      if (error instanceof UnreadableRows) {
        void skipUnreadable();
      } else if (!(error instanceof ProRequired)) {
        void ask({ ...explainFailure(error, t), confirmLabel: t('common.ok') });
      } else if (!roadside.getState().isOn) {
        navigation.navigate('GoPro', { feature: error.feature });
      }
      return false;
    }
  };
}

/** An attempt that ignores a second tap while the first is under way. */
export function useSingleAttempt(): { attempt: Attempt; busy: boolean } {
  const attempt = useAttempt();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  return {
    busy,
    async attempt(task) {
      if (running.current) {
        return false;
      }
      setBusy((running.current = true));
      const succeeded = await attempt(task);
      setBusy((running.current = false));
      return succeeded;
    },
  };
}
