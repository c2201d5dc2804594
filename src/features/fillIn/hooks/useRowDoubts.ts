import { useTranslation } from 'react-i18next';
import type { ChangeRow } from '../../../domain/edits/fillIn';
import { formatDuration } from '../../../domain/time';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useFeedback } from '../../../store/hooks';

/** Asks about rows that are out of order, or hold less work than was stated. Resolves to whether to go on. */
export function useRowDoubts(): (
  rows: ChangeRow[],
  worked: number,
  stated: number,
) => Promise<boolean> {
  const { t } = useTranslation();
  const when = useWhen();
  const ask = useFeedback(state => state.ask);
  return async (rows, worked, stated) => {
    const early = rows.find(
      (row, index) => index > 0 && row.at < rows[index - 1]!.at,
    );
    const doubts = [
      early && t('fill.outOfOrder', { time: when(early.at) }),
      worked < stated &&
        t('fill.lessThanStated', {
          stated: formatDuration(stated),
          worked: formatDuration(worked),
        }),
    ].filter(Boolean);
    return (
      doubts.length === 0 ||
      ask({
        title: t('fill.check'),
        message: doubts.join('\n\n'),
        confirmLabel: t('fill.rowsAreRight'),
        cancelLabel: t('discard.cancel'),
      })
    );
  };
}
