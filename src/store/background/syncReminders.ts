import type { i18n, TFunction } from 'i18next';
import { formatZonedTime } from '../../domain/calendar';
import { hasPro } from '../../domain/entitlement';
import { planReminders } from '../../domain/hours/reminders';
import { figureFor, WARNING_LEAD } from '../../domain/hours/ruleBooks';
import type { Stores } from '../createStores';
import type { ReminderPlanner } from '../reminderStore';
import { sharedClocksOf } from '../sharedClocks';

function wantedReminders(
  { logbook, entitlements, clock }: Stores,
  t: TFunction,
  lead: number,
): ReturnType<ReminderPlanner> {
  const { recent, preferences } = logbook.getState();
  const { now } = clock.getState();
  if (!recent || !hasPro(entitlements.getState().entitlement, now)) {
    return [];
  }
  return planReminders(sharedClocksOf(recent, now), now, lead)
    .filter(({ rule }) => preferences.reminders[rule])
    .map(reminder => {
      const { rule, firesAt, limitAt, silent } = reminder;
      const facts = {
        ...figureFor(reminder),
        time: formatZonedTime(recent.driver.profile.homeTz, limitAt),
      };
      // "In 30 minutes" is true only of one that comes exactly then.
      const isPunctual = lead === WARNING_LEAD && firesAt > now;
      const wording =
        limitAt > now
          ? {
              title: t(
                `reminders.${isPunctual ? 'titles' : 'timedTitles'}.${rule}`,
                facts,
              ),
              body: t(`reminders.bodies.${rule}`, facts),
            }
          : {
              title: t(
                rule === 'break' ? 'clocks.breakDueSpoken' : 'headline.out',
              ),
              body: t(`headline.reached.${rule}`, facts),
            };
      return {
        ...reminder,
        ...wording,
        channelName: t(silent ? 'reminders.quietChannel' : 'reminders.channel'),
      };
    });
}

/**
 * Keeps the phone's reminders in line with the log, the plan and the language.
 * Returns a function that resolves once they are.
 */
export function syncReminders(
  stores: Stores,
  translator: () => i18n,
): () => Promise<void> {
  const { logbook, entitlements, clock, reminders } = stores;
  let [synced, syncing] = ['', Promise.resolve()];

  function sync(): Promise<void> {
    // While the logbook can't be read, what was scheduled is the best there is.
    if (logbook.getState().phase === 'ready') {
      const plan: ReminderPlanner = lead =>
        wantedReminders(stores, translator().t, lead);
      const { recheckCount, failed, reconcile } = reminders.getState();
      const retryEachMinute = failed && clock.getState().now;
      const wanted = JSON.stringify([
        recheckCount,
        retryEachMinute,
        plan(WARNING_LEAD),
      ]);
      if (wanted !== synced) {
        synced = wanted;
        syncing = reconcile(plan);
      }
    }
    return syncing;
  }

  [logbook, entitlements, clock, reminders].forEach(store =>
    store.subscribe(sync),
  );
  return sync;
}
