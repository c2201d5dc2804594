import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useHasPro, useStores } from '../../../store/hooks';
import { correctedDays } from '../../../store/queries/signingQueries';

/** After a correction, offers to sign the recent days that still print the mistake. */
export function useOfferToSignAgain(): () => Promise<void> {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { query, feedback } = useStores();
  const pro = useHasPro();
  return async () => {
    const dates = await query(logbook => correctedDays(logbook, pro)).catch(
      () => [],
    );
    const wanted =
      dates.length > 0 &&
      (await feedback.getState().ask({
        title: t('signAgain.title'),
        message: t('signAgain.message', { dates: format.dates(dates) }),
        confirmLabel: t('signAgain.go'),
        cancelLabel: t('common.notNow'),
      }));
    if (wanted) {
      navigation.navigate('SignSeveral', { dates, why: 'corrected' });
    }
  };
}
