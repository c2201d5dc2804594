import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../domain/refusal';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import { useConfirmLoss } from '../../../shared/hooks/useConfirmLoss';
import type { SavedChange } from '../../../store/actions/changeLog';

type Save = (mayReplace: boolean) => Promise<SavedChange>;

/** Saves an edit, asking first if it would replace other entries. */
export function useSaveEntry(): (save: Save) => Promise<'stay' | void> {
  const { t } = useTranslation();
  const confirmLoss = useConfirmLoss();
  const announce = useAnnounceChange();

  return async save => {
    const change = await save(false).catch(async error => {
      if (!isRefusal(error, 'wouldReplace')) {
        throw error;
      }
      const confirmed = await confirmLoss({
        title: t('entry.replaceTitle', { count: error.count }),
        message: t('entry.replaceMessage', { count: error.count }),
        confirmLabel: t('entry.replace'),
      });
      return confirmed ? save(true) : null;
    });
    return change ? announce(t('change.entrySaved'), change) : 'stay';
  };
}
