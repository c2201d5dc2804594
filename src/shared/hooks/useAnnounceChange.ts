import { useTranslation } from 'react-i18next';
import { dutyOf } from '../../domain/duty';
import type { SavedChange } from '../../store/actions/changeLog';
import { useFeedback } from '../../store/hooks';
import { useAttempt } from './useAttempt';
import { useFormat } from './useFormat';

/** Confirms a change to the log with all that it caused, and offers Undo. */
export function useAnnounceChange(): (
  summary: string,
  change: SavedChange,
) => void {
  const { t } = useTranslation();
  const format = useFormat();
  const attempt = useAttempt();
  const showToast = useFeedback(state => state.showToast);

  return (summary, { replaced, unsigned, undo }) => {
    const message = [
      summary,
      replaced[0] &&
        t('change.replaced', {
          count: replaced.length,
          duty: t(`duty.${dutyOf(replaced[0])}`),
        }),
      unsigned[0] &&
        t('change.unsigned', {
          dates: format.dates(unsigned),
        }),
    ]
      .filter(Boolean)
      .join(' ');
    const run = (): Promise<boolean> =>
      attempt(async () => {
        await undo?.();
        showToast({ message: t('change.undone') });
      });
    showToast({
      message,
      action: undo ? { label: t('change.undo'), run } : undefined,
    });
  };
}
