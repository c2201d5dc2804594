import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PlannedReminder } from '../domain/hours/reminders';
import { WARNING_LEAD } from '../domain/hours/ruleBooks';
import { without } from '../domain/lists';
import { HOUR, isoOf, MS_PER_MINUTE, type Minute } from '../domain/time';
import type {
  NotificationAccess,
  NotificationService,
  ScheduledNotification,
} from '../services/notifications';
import { createQueue } from '../services/queue';
import type { Databases, Reminder } from './storage/databases';

/** Without exact alarms, Android may hold a reminder back this long. */
const MOST_LATENESS = HOUR;

/** The reminders that are wanted if each comes `lead` minutes before its limit, with their words. */
export type ReminderPlanner = (
  lead: number,
) => (PlannedReminder &
  Pick<ScheduledNotification, 'title' | 'body' | 'channelName'>)[];

export interface ReminderState {
  /** Null until the phone has been asked. */
  access: NotificationAccess | null;
  scheduled: Reminder[];
  failed: boolean;
  /** Rises whenever the phone may have dropped or blocked what is scheduled. */
  recheckCount: number;
  load(): Promise<void>;
  /** Brings what is scheduled in line with the plan. The latest call wins. */
  reconcile(plan: ReminderPlanner): Promise<void>;
  recheck(): void;
  /** Asks for permission, or opens the system page where it can be given. */
  mendAccess(): Promise<void>;
  cancelAll(): Promise<void>;
}

export function createReminderStore(
  notifications: NotificationService,
  databases: Databases,
  now: () => Minute,
): StoreApi<ReminderState> {
  const inTurn = createQueue();
  let latestCall = 0;

  async function schedule(
    wanted: ReturnType<ReminderPlanner>,
    known: Reminder[],
  ): Promise<void> {
    for (const id of without(
      await notifications.pendingIds(),
      wanted.map(each => each.id),
    )) {
      await notifications.cancel(id);
    }
    for (const { id, firesAt, silent, title, body, channelName } of wanted) {
      const content = { id, silent, title, body, channelName };
      if (firesAt > now()) {
        await notifications.schedule({
          ...content,
          firesAt: firesAt * MS_PER_MINUTE,
        });
      } else if (
        !silent &&
        !known.some(({ notificationId }) => notificationId === id)
      ) {
        await notifications.showNow(content);
      }
    }
  }

  return createStore<ReminderState>()((set, get) => {
    async function record(wanted: PlannedReminder[]): Promise<void> {
      const scheduled = wanted.map(({ rule, firesAt, id }) => ({
        key: rule,
        firesAt: isoOf(firesAt),
        notificationId: id,
      }));
      if (JSON.stringify(get().scheduled) !== JSON.stringify(scheduled)) {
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

      reconcile(plan) {
        const call = ++latestCall;
        return inTurn(async () => {
          if (call !== latestCall) {
            return;
          }
          try {
            const access = await notifications.getAccess();
            set({ access });
            const wanted = plan(
              WARNING_LEAD + (access.exactAlarms ? 0 : MOST_LATENESS),
            );
            await schedule(wanted, get().scheduled);
            await record(wanted);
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
