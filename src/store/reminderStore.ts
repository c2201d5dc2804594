import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlannedReminder, ReminderPlan } from '../domain/hours/reminders';
import { isoOf, minuteOf, MS_PER_MINUTE, type Minute } from '../domain/time';
import type {
  NotificationAccess,
  NotificationService,
  ScheduledNotification,
} from '../services/notifications';
import { createQueue } from '../services/queue';
import type { Databases, Reminder } from './storage/databases';

export type ReminderWording = (
  reminder: PlannedReminder,
) => Pick<ScheduledNotification, 'title' | 'body' | 'channelName'>;

export interface ReminderState {
  /** Null until the phone has been asked. */
  access: NotificationAccess | null;
  scheduled: Reminder[];
  failed: boolean;
  /** Rises whenever the phone may have dropped or blocked what is scheduled. */
  recheckCount: number;
  load(): Promise<void>;
  /** Brings what is scheduled in line with the plan. The latest call wins. */
  reconcile(plan: ReminderPlan, wording: ReminderWording): Promise<void>;
  recheck(): void;
  /** Asks for permission, or opens the system page where it can be given. */
  mendAccess(): Promise<void>;
  cancelAll(): Promise<void>;
}

const idOf = ({ rule, firesAt }: PlannedReminder): string =>
  `${rule}-${firesAt}`;

export function createReminderStore(
  notifications: NotificationService,
  databases: Databases,
  now: () => Minute,
): StoreApi<ReminderState> {
  const inTurn = createQueue();
  let latestCall = 0;

  async function schedule(
    { ahead, due }: ReminderPlan,
    wording: ReminderWording,
  ): Promise<void> {
    const wanted = [...ahead, ...due].map(idOf);
    for (const id of await notifications.pendingIds()) {
      if (!wanted.includes(id)) {
        await notifications.cancel(id);
      }
    }
    for (const reminder of ahead) {
      if (reminder.firesAt > now()) {
        await notifications.schedule({
          id: idOf(reminder),
          firesAt: reminder.firesAt * MS_PER_MINUTE,
          silent: reminder.silent,
          ...wording(reminder),
        });
      }
    }
  }

  return createStore<ReminderState>()((set, get) => {
    async function record(ahead: PlannedReminder[]): Promise<void> {
      const scheduled = ahead.map(reminder => ({
        key: reminder.rule,
        firesAt: isoOf(reminder.firesAt),
        notificationId: idOf(reminder),
      }));
      const stillAhead = get().scheduled.filter(
        r => minuteOf(r.firesAt) > now(),
      );
      if (JSON.stringify(stillAhead) !== JSON.stringify(scheduled)) {
        set({ scheduled });
        // The phone holds the reminders themselves, so they fire even unrecorded.
        await databases.write('reminders', scheduled).catch(() => {});
      }
    }

    return {
      access: null,
      scheduled: [],
      failed: false,
      recheckCount: 0,

      async load() {
        set({ scheduled: (await databases.read('reminders')) ?? [] });
      },

      reconcile(plan, wording) {
        const call = ++latestCall;
        return inTurn(async () => {
          if (call !== latestCall) {
            return;
          }
          try {
            set({ access: await notifications.getAccess() });
            await schedule(plan, wording);
            await record(plan.ahead);
            set({ failed: false });
          } catch {
            set({ failed: true });
          }
        });
      },

      recheck: () =>
        set(({ recheckCount }) => ({ recheckCount: recheckCount + 1 })),

      async mendAccess() {
        const { permission } = await notifications.getAccess();
        if (permission === 'granted') {
          await notifications.openExactAlarmSettings();
        } else {
          const answer = await notifications.requestPermission();
          if (permission === 'denied' && answer.permission !== 'granted') {
            await notifications.openPermissionSettings();
          }
        }
        get().recheck();
      },

      cancelAll() {
        latestCall++;
        return inTurn(async () => {
          await notifications.cancelAll();
          set({ scheduled: [] });
        });
      },
    };
  });
}
