import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/ServicesContext';
import { useFeedback, useReminders } from '../../store/hooks';

/** Asks for what reminders need: notifications, and on Android exact alarms. It never fails. */
export function useAskForReminders(): () => Promise<void> {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const ask = useFeedback(state => state.ask);
  const recheck = useReminders(state => state.recheck);

  async function askForBoth(): Promise<void> {
    const { permission, exactAlarms } = await notifications.requestPermission();
    const wantsExact =
      permission === 'granted' &&
      !exactAlarms &&
      (await ask({
        title: t('reminders.exact.title'),
        message: t('reminders.exact.message'),
        confirmLabel: t('reminders.exact.open'),
        cancelLabel: t('common.notNow'),
      }));
    if (wantsExact) {
      await notifications.openExactAlarmSettings();
    }
  }

  // Whatever is refused, Today has a notice for.
  return () => askForBoth().then(recheck, recheck);
}
