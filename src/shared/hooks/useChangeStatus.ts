import { useTranslation } from 'react-i18next';
import type { EntryInput } from '../../domain/edits/entries';
import { useActions } from '../../store/hooks';
import { useWhen } from './useFormat';
import { useSaveChange } from './useSaveChange';

/** Logs a new current status and confirms it. */
export function useChangeStatus(): (
  input: EntryInput,
) => Promise<'stay' | void> {
  const { t } = useTranslation();
  const when = useWhen();
  const saveChange = useSaveChange();
  const { changeStatus } = useActions();
  return async input => {
    const summary = t('change.status', {
      duty: t(`duty.${input.duty}`),
      time: when(input.at),
    });
    return saveChange(summary, confirmed => changeStatus(input, confirmed));
  };
}
