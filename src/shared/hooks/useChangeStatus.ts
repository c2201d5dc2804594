import { useTranslation } from 'react-i18next';
import type { EntryInput } from '../../domain/edits/entries';
import { useActions } from '../../store/hooks';
import { useAnnounceChange } from './useAnnounceChange';
import { useWhen } from './useFormat';

/** Logs a new current status and confirms it. */
export function useChangeStatus(): (input: EntryInput) => Promise<void> {
  const { t } = useTranslation();
  const when = useWhen();
  const announce = useAnnounceChange();
  const { changeStatus } = useActions();
  return async input => {
    const summary = t('change.status', {
      duty: t(`duty.${input.duty}`),
      time: when(input.at),
    });
    announce(summary, await changeStatus(input));
  };
}
