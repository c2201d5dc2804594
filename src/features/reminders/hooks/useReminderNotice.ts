import { useTranslation } from 'react-i18next';
import { minuteOf } from '../../../domain/time';
import type { Notice } from '../../../shared/components/Banner';
import { useAttempt } from '../../../shared/hooks/useAttempt';
import { useWhen } from '../../../shared/hooks/useFormat';
import {
  useEntitlements,
  useFromClocks,
  useHasPro,
  useLogbook,
  useReminders,
} from '../../../store/hooks';
import type { ReminderState } from '../../../store/reminderStore';
import { useProNotice } from '../../subscription';

type Trouble = 'denied' | 'failed' | 'inexact';

function troubleOf({ access, failed }: ReminderState): Trouble | null {
  if (access && access.permission !== 'granted') {
    return 'denied';
  }
  if (failed) {
    return 'failed';
  }
  return access?.exactAlarms === false ? 'inexact' : null;
}

/** Says why reminders won't come as they should, with the button that mends it. */
export function useReminderNotice(): Notice | null {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const pro = useHasPro();
  const trouble = useReminders(troubleOf);
  const mend = useReminders(state =>
    trouble === 'failed' ? state.recheck : state.mendAccess,
  );
  const wanted = useLogbook(state =>
    Object.values(state.preferences.reminders).includes(true),
  );
  const proNotice = useProNotice('reminders');
  const when = useWhen();
  const planEnds = useEntitlements(state =>
    minuteOf(state.entitlement.validUntil),
  );
  const endsMidShift = useFromClocks(
    ({ count, readings }, now) =>
      !!count && planEnds < now + readings.window14.remaining,
  );
  if (!wanted || !pro) {
    return wanted && proNotice?.action ? proNotice : null;
  }
  if (!trouble) {
    return endsMidShift
      ? {
          icon: 'bell-alert-outline',
          tone: 'warning',
          message: t('reminders.planEnds', { time: when(planEnds) }),
        }
      : null;
  }
  return {
    icon: 'bell-alert-outline',
    tone: 'warning',
    message: t(`reminders.trouble.${trouble}`),
    action: {
      label: t(trouble === 'failed' ? 'common.retry' : 'reminders.allow'),
      onPress: () => attempt(mend),
    },
  };
}
