import { eventEmitter, startPhone } from './phone';

const NOW = Date.UTC(2027, 0, 4, 12);
const reminder = {
  id: 'break',
  firesAt: NOW + 3_600_000,
  title: 'Break due in 30 minutes',
  body: 'Find a place to stop.',
  silent: false,
  channelName: 'Reminders',
};

function setUp(os, { status = 1, alarm = 1, channelBlocked = false } = {}) {
  const settings = { authorizationStatus: status, android: { alarm }, ios: {} };
  const call = () => jest.fn(async () => {});
  const native = {
    ...eventEmitter,
    ANDROID_API_LEVEL: 35,
    getNotificationSettings: async () => settings,
    requestPermission: async () =>
      Object.assign(settings, { authorizationStatus: 1 }),
    isChannelBlocked: async id => channelBlocked && id === 'reminders',
    getTriggerNotificationIds: async () => ['break'],
    createChannel: call(),
    createTriggerNotification: call(),
    cancelTriggerNotification: call(),
    cancelAllNotifications: call(),
    openNotificationSettings: call(),
    openAlarmPermissionSettings: call(),
  };
  const { load, reactNative } = startPhone(os, { NotifeeApiModule: native });
  const service = load('notifeeNotifications').createNotifeeNotifications();

  async function schedule(changes = {}) {
    await service.schedule({ ...reminder, ...changes });
    const [notification, trigger] =
      native.createTriggerNotification.mock.lastCall;
    const channel = native.createChannel.mock.lastCall?.[0];
    return { notification, trigger, channel };
  }
  return { service, native, schedule, reactNative };
}

const alarmType = trigger =>
  require('@notifee/react-native').AlarmType[trigger.alarmManager.type];

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

describe('on Android', () => {
  test('a reminder is an exact alarm that sounds and opens the app', async () => {
    const { notification, trigger, channel } = await setUp(
      'android',
    ).schedule();
    expect(trigger.timestamp).toBe(reminder.firesAt);
    expect(alarmType(trigger)).toBe('SET_EXACT_AND_ALLOW_WHILE_IDLE');
    expect(channel).toMatchObject({ name: 'Reminders', sound: 'default' });
    expect(notification).toMatchObject({
      id: 'break',
      android: {
        channelId: channel.id,
        smallIcon: 'ic_notification',
        pressAction: { launchActivity: 'default' },
      },
    });
  });

  test('without exact alarms it is still scheduled', async () => {
    const { service, schedule } = setUp('android', { alarm: 0 });
    expect(alarmType((await schedule()).trigger)).toBe(
      'SET_AND_ALLOW_WHILE_IDLE',
    );
    expect((await service.getAccess()).exactAlarms).toBe(false);
  });

  test('a silent reminder has its own still channel', async () => {
    const { notification, channel } = await setUp('android').schedule({
      silent: true,
    });
    expect(channel).toMatchObject({ id: 'silent-reminders', vibration: false });
    expect(channel.sound).toBeUndefined();
    expect(notification.android.channelId).toBe('silent-reminders');
  });

  test('a blocked channel counts as denied', async () => {
    const { service } = setUp('android', { channelBlocked: true });
    expect((await service.getAccess()).permission).toBe('denied');
  });

  test('both system pages open', async () => {
    const { service, native } = setUp('android');
    await service.openPermissionSettings();
    await service.openExactAlarmSettings();
    expect(native.openNotificationSettings).toHaveBeenCalledTimes(1);
    expect(native.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test('a reminder sounds once, also in a Driving Focus', async () => {
    const { notification, trigger } = await setUp('ios').schedule();
    expect(trigger.repeatFrequency).toBe(-1);
    expect(notification.ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
    });
  });

  test('a silent reminder neither sounds nor lights the screen', async () => {
    const { notification } = await setUp('ios').schedule({ silent: true });
    expect(notification.ios.sound).toBeUndefined();
    expect(notification.ios.interruptionLevel).toBe('passive');
  });

  test.each([
    [-1, 'unasked'],
    [0, 'denied'],
    [1, 'granted'],
  ])('authorization status %i is %s', async (status, permission) => {
    const access = await setUp('ios', { status }).service.getAccess();
    expect(access).toEqual({ permission, exactAlarms: true });
  });

  test("the app's settings open, which Notifee can't do there", async () => {
    const { service, reactNative } = setUp('ios');
    await service.openPermissionSettings();
    expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('cancelling one takes back only its trigger', async () => {
    const { service, native } = setUp('ios');
    expect(await service.pendingIds()).toEqual(['break']);
    await service.cancel('break');
    expect(native.cancelTriggerNotification).toHaveBeenCalledWith('break');
    expect(native.cancelAllNotifications).not.toHaveBeenCalled();
    await service.cancelAll();
    expect(native.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe.each(['android', 'ios'])('on either platform: %s', os => {
  test('asking returns the new answer', async () => {
    const access = await setUp(os, { status: 0 }).service.requestPermission();
    expect(access.permission).toBe('granted');
  });

  test('a time that has just passed fires at once', async () => {
    const { trigger } = await setUp(os).schedule({ firesAt: NOW - 5 });
    expect(trigger.timestamp).toBe(NOW + 1000);
  });
});
