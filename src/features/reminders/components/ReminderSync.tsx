import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { formatZonedTime } from '../../../domain/calendar';
import { planReminders } from '../../../domain/hours/reminders';
import { figureFor } from '../../../domain/hours/ruleBooks';
import {
  useFromClocks,
  useHasPro,
  useLogbook,
  useRecentLog,
  useReminders,
} from '../../../store/hooks';

/**
 * The one place that keeps the phone's reminders in line with the log. The plan
 * is derived, so any change that alters it, or the language, schedules anew.
 */
export function ReminderSync(): null {
  const { t } = useTranslation();
  const log = useRecentLog();
  const pro = useHasPro();
  const switchedOn = useLogbook(state => state.preferences.reminders);
  const reconcile = useReminders(state => state.reconcile);
  const recheckCount = useReminders(state => state.recheckCount);
  const { homeTz } = log.driver.profile;
  // As text, so that a tick which leaves the plan alone renders nothing.
  const plan = useFromClocks((clocks, now) =>
    JSON.stringify(planReminders(clocks, now, rule => pro && switchedOn[rule])),
  );

  useEffect(() => {
    void reconcile(JSON.parse(plan), ({ rule, limit, limitAt, silent }) => ({
      title: t(`reminders.titles.${rule}`, figureFor({ rule, limit })),
      body: t(`reminders.bodies.${rule}`, {
        ...figureFor({ rule, limit }),
        time: formatZonedTime(homeTz, limitAt),
      }),
      channelName: t(silent ? 'reminders.quietChannel' : 'reminders.channel'),
    }));
  }, [homeTz, plan, recheckCount, reconcile, t]);
  return null;
}
