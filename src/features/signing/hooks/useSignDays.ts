import { useTranslation } from 'react-i18next';
import type { DayPage } from '../../../domain/day/dayPage';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useActions, useFeedback } from '../../../store/hooks';

export function useSignDays(): (
  pages: DayPage[],
  signature: string,
) => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const { signDays } = useActions();
  const showToast = useFeedback(state => state.showToast);
  return async (pages, signature) => {
    await signDays(pages, signature);
    showToast({
      message: t('certify.done', {
        dates: format.dates(pages.map(({ date }) => date)),
      }),
    });
  };
}
