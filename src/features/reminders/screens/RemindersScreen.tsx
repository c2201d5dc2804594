import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RULES, type Rule } from '../../../domain/hours/ruleBooks';
import { minuteOf } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { ListCard } from '../../../shared/components/Card';
import { ToggleRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { useAskForReminders } from '../../../shared/hooks/useAskForReminders';
import { useAttempt } from '../../../shared/hooks/useAttempt';
import { useWhen } from '../../../shared/hooks/useFormat';
import {
  useActions,
  useClocks,
  useEntitlements,
  useLogbook,
  useNow,
  useReminders,
} from '../../../store/hooks';
import { ProNotice } from '../../subscription';
import { useReminderNotice } from '../hooks/useReminderNotice';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const attempt = useAttempt();
  const now = useNow();
  const notice = useReminderNotice();
  const { readings } = useClocks();
  const { savePreferences } = useActions();
  const switchedOn = useLogbook(state => state.preferences.reminders);
  const scheduled = useReminders(state => state.scheduled);

  const canCome = useReminders(
    ({ access, failed }) => access?.permission === 'granted' && !failed,
  );
  const planEnds = useEntitlements(state =>
    minuteOf(state.entitlement.validUntil),
  );
  const askForReminders = useAskForReminders();

  async function turn(rule: Rule, on: boolean): Promise<void> {
    await savePreferences(({ reminders }) => ({
      reminders: { ...reminders, [rule]: on },
    }));
    if (on) {
      await askForReminders();
    }
  }

  function nextOf(rule: Rule): string {
    const next = scheduled.find(
      ({ key, firesAt }) =>
        canCome &&
        key === rule &&
        minuteOf(firesAt) > now &&
        minuteOf(firesAt) < planEnds,
    );
    return next
      ? t('reminders.next', { time: when(minuteOf(next.firesAt)) })
      : t('reminders.noneSet');
  }

  return (
    <Screen title={t('reminders.title')}>
      <Note>{t('reminders.intro')}</Note>
      {notice ? <Banner {...notice} /> : <ProNotice feature="reminders" />}
      <ListCard>
        {RULES.filter(rule => readings[rule]).map(rule => (
          <ToggleRow
            key={rule}
            kind="switch"
            title={t(`limits.${rule}`)}
            detail={nextOf(rule)}
            checked={switchedOn[rule]}
            onChange={on => attempt(() => turn(rule, on))}
          />
        ))}
      </ListCard>
      <Note>{t('reminders.quietNote')}</Note>
    </Screen>
  );
}
