import { useTranslation } from 'react-i18next';
import type { Question } from '../../store/feedbackStore';
import { useFeedback } from '../../store/hooks';

/** Asks before something is deleted or replaced, and resolves to whether to go on. */
export function useConfirmLoss(): (
  question: Omit<Question, 'destructive'>,
) => Promise<boolean> {
  const { t } = useTranslation();
  const ask = useFeedback(state => state.ask);
  return question =>
    ask({ cancelLabel: t('common.cancel'), ...question, destructive: true });
}
