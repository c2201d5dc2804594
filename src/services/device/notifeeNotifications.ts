import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import type {
  NotificationAccess,
  NotificationService,
  ScheduledNotification,
} from '../notifications';

// Android fixes a channel's sound when it is created, hence two channels.
const AUDIBLE = {
  channelId: 'reminders',
  android: { importance: AndroidImportance.HIGH, sound: 'default' },
  ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
} as const;
const SILENT = {
  channelId: 'silent-reminders',
  android: { importance: AndroidImportance.LOW },
  ios: { interruptionLevel: 'passive' },
} as const;

/** Notifee throws on a time that has passed, even by a millisecond. */
const SHORTEST_DELAY_MS = 1000;

async function getAccess(): Promise<NotificationAccess> {
  const { authorizationStatus, android } =
    await notifee.getNotificationSettings();
  const exactAlarms = android.alarm !== AndroidNotificationSetting.DISABLED;
  // Only iOS tells this apart. Android says "denied" until it has been asked.
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return { permission: 'unasked', exactAlarms };
  }
  const denied =
    authorizationStatus === AuthorizationStatus.DENIED ||
    (await notifee.isChannelBlocked(AUDIBLE.channelId));
  return { permission: denied ? 'denied' : 'granted', exactAlarms };
}

async function inItsChannel({
  id,
  title,
  body,
  silent,
  channelName,
}: Omit<ScheduledNotification, 'firesAt'>): Promise<Notification> {
  const { channelId, android, ios } = silent ? SILENT : AUDIBLE;
  await notifee.createChannel({
    ...android,
    id: channelId,
    name: channelName,
    vibration: !silent,
  });
  return {
    id,
    title,
    body,
    ios,
    android: {
      ...android,
      channelId,
      smallIcon: 'ic_notification',
      category: AndroidCategory.REMINDER,
      visibility: AndroidVisibility.PUBLIC,
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default' },
    },
  };
}

async function schedule({
  firesAt,
  ...content
}: ScheduledNotification): Promise<void> {
  const notification = await inItsChannel(content);
  const { exactAlarms } = await getAccess();
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.max(firesAt, Date.now() + SHORTEST_DELAY_MS),
    alarmManager: {
      // An exact alarm without the permission is dropped with no error.
      type: exactAlarms
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });
}

export function createNotifeeNotifications(): NotificationService {
  // Notifee expects a handler, though a tap only has to open the app.
  notifee.onBackgroundEvent(async () => {});
  return {
    getAccess,
    async requestPermission() {
      await notifee.requestPermission({ badge: false, carPlay: false });
      return getAccess();
    },
    openPermissionSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    schedule,
    async showNow(content) {
      await notifee.displayNotification(await inItsChannel(content));
    },
    cancel: id => notifee.cancelTriggerNotification(id),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    cancelAll: () => notifee.cancelAllNotifications(),
  };
}
