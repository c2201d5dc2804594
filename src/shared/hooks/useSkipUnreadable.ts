import { useTranslation } from 'react-i18next';
import { useActions } from '../../store/hooks';
import { useConfirmLoss } from './useConfirmLoss';

/** Asks whether to go on without the rows that can't be read, and does so on a yes. */
export function useSkipUnreadable(): () => Promise<void> {
  const { t } = useTranslation();
  const { skipUnreadableRows } = useActions();
  const confirmLoss = useConfirmLoss();
  return async () => {
    if (
      await confirmLoss({
        title: t('skipRows.title'),
        message: t('skipRows.message'),
        confirmLabel: t('skipRows.confirm'),
      })
    ) {
      await skipUnreadableRows();
    }
  };
}
