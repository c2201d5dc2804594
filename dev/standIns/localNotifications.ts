import type { Clock } from '../../src/services/clock';
import type {
  NotificationAccess,
  NotificationService,
  ScheduledNotification,
} from '../../src/services/notifications';

export interface NotificationCenter extends NotificationAccess {
  pending: ScheduledNotification[];
  shown: ScheduledNotification[];
}

export const EMPTY_NOTIFICATION_CENTER: NotificationCenter = {
  permission: 'unasked',
  exactAlarms: true,
  pending: [],
  shown: [],
};

interface CenterStore {
  getState(): NotificationCenter;
  setState(change: Partial<NotificationCenter>): void;
}

/** Moves each notification from `pending` to `shown` as the clock reaches it. */
export function createLocalNotifications(
  center: CenterStore,
  clock: Clock,
): NotificationService {
  const pendingExcept = (id: string): ScheduledNotification[] =>
    center.getState().pending.filter(each => each.id !== id);

  function deliver(): void {
    const { pending, shown, permission } = center.getState();
    const due = pending.filter(({ firesAt }) => firesAt <= clock.now());
    if (due.length > 0) {
      center.setState({
        pending: pending.filter(each => !due.includes(each)),
        shown: permission === 'granted' ? [...shown, ...due] : shown,
      });
    }
  }

  async function getAccess(): Promise<NotificationAccess> {
    const { permission, exactAlarms } = center.getState();
    return { permission, exactAlarms };
  }

  deliver();
  clock.onTick(deliver);
  return {
    getAccess,
    async requestPermission() {
      if (center.getState().permission === 'unasked') {
        center.setState({ permission: 'granted' });
      }
      return getAccess();
    },
    // As if the driver flipped the switch on the system's page.
    openPermissionSettings: async () =>
      center.setState({ permission: 'granted' }),
    openExactAlarmSettings: async () => center.setState({ exactAlarms: true }),
    async schedule(notification) {
      if (notification.firesAt <= clock.now()) {
        throw new Error('A notification must be scheduled in the future');
      }
      const pending = [...pendingExcept(notification.id), notification];
      center.setState({
        pending: pending.sort((a, b) => a.firesAt - b.firesAt),
      });
    },
    async showNow(notification) {
      center.setState({
        pending: [
          ...center.getState().pending,
          { ...notification, firesAt: clock.now() },
        ],
      });
      deliver();
    },
    cancel: async id => center.setState({ pending: pendingExcept(id) }),
    pendingIds: async () => center.getState().pending.map(({ id }) => id),
    cancelAll: async () => center.setState({ pending: [], shown: [] }),
  };
}
