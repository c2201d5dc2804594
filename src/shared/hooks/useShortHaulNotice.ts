import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DayPage } from '../../domain/day/dayPage';
import { isWork } from '../../domain/duty';
import { isShortHaul } from '../../domain/hours/shortHaul';
import {
  useActions,
  useCurrentEntry,
  useFirstUnlockedDate,
  useToday,
} from '../../store/hooks';
import type { Notice } from '../components/Banner';
import { useAnnounceChange } from './useAnnounceChange';
import { useSingleAttempt } from './useAttempt';
import { useFormat } from './useFormat';

/** How a day stands as short-haul, with the question or the next step that goes with that. */
export function useShortHaulNotice(): (page: DayPage) => Notice | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const { answerShortHaul } = useActions();
  const { attempt } = useSingleAttempt();
  const announce = useAnnounceChange();
  const [today, unlockedFrom] = [useToday(), useFirstUnlockedDate()];
  const working = isWork(useCurrentEntry()?.status);

  return ({ date, shortHaul, totals }) => {
    if (!shortHaul) {
      return null;
    }
    const hasDriving = totals.D > 0;
    const { standing } = shortHaul;
    const icon = 'map-marker-radius-outline';
    const fillIn = (): void => navigate('FillIn', { first: date, last: date });
    const answer = (stayed: boolean): Notice['action'] => ({
      label: t(stayed ? 'common.yes' : 'common.no'),
      onPress: () =>
        attempt(async () => {
          announce(
            t(stayed ? 'shortHaul.marked' : 'shortHaul.notMarked'),
            await answerShortHaul(date, stayed),
          );
          if (!stayed && !hasDriving) {
            fillIn();
          }
        }),
    });

    const message = t(`shortHaul.standings.${standing}`);
    if (date < unlockedFrom || isShortHaul(shortHaul)) {
      return { icon, message };
    }
    if (standing !== 'unanswered') {
      return {
        icon,
        message:
          date < today ? `${format.shortDate(date)}. ${message}` : message,
        tone: hasDriving ? 'info' : 'warning',
        action: { label: t('fill.open'), onPress: fillIn },
      };
    }
    const tense = date < today ? 'earlier' : working ? 'underWay' : 'ended';
    return {
      icon,
      tone: 'warning',
      message: t(`shortHaul.questions.${tense}`, {
        date: format.shortDate(date),
      }),
      action: answer(true),
      otherAction: answer(false),
    };
  };
}
