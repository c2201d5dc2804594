const SCREEN = { width: 360, height: 640, scale: 1, fontScale: 1 };

/** Does nothing, except for what is given. */
export const idle = (given = {}) =>
  new Proxy(
    { getConstants: () => ({}), ...given },
    {
      get: (own, name) =>
        name in own || name === 'then' ? own[name] : () => {},
    },
  );

const constants = values => ({ getConstants: () => values });

/** The native half of React Native and of each library, over a phone that a test can look into. */
export function nativeModulesOf(phone) {
  const { storage } = phone;
  const granted = { authorizationStatus: 1, android: { alarm: 1 }, ios: {} };
  return {
    PlatformConstants: constants({
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
      Version: 35,
      osVersion: '18.0',
      isTesting: false,
    }),
    DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
    SourceCode: constants({ scriptURL: 'file:///main.jsbundle' }),
    AppState: constants({ initialAppState: 'active' }),
    NativeMicrotasksCxx: { queueMicrotask },
    LinkingManager: { getInitialURL: async () => null },
    IntentAndroid: { getInitialURL: async () => null },
    ExceptionsManager: {
      reportException: ({ message, stack }) =>
        phone.errors.push(message + JSON.stringify(stack.slice(0, 3))),
    },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...SCREEN },
        insets: { top: 24, left: 0, right: 0, bottom: 0 },
      },
    }),
    RNCConfigModule: { getConfig: () => ({ config: {} }) },
    RNKeychainManager: { getGenericPasswordForOptions: async () => false },
    RNAsyncStorage: {
      getValues: async (name, keys) =>
        Object.entries(await storage.open(name).getMany(keys)).map(
          ([key, value]) => ({ key, value }),
        ),
      setValues: (name, rows) =>
        storage
          .open(name)
          .setMany(
            Object.fromEntries(rows.map(({ key, value }) => [key, value])),
          ),
      getKeys: name => storage.open(name).getAllKeys(),
    },
    NotifeeApiModule: {
      getNotificationSettings: async () => granted,
      isChannelBlocked: async () => false,
      createChannel: async () => {},
      getTriggerNotificationIds: async () => [...phone.reminders.keys()],
      createTriggerNotification: async ({ id, title }, { timestamp }) =>
        phone.reminders.set(id, { title, timestamp }),
      cancelTriggerNotification: async id => phone.reminders.delete(id),
      cancelAllNotificationsWithIds: async ([id]) => phone.reminders.delete(id),
    },
    VoiceLinks: {
      heldLinks: async () => phone.heldLinks,
      releaseLink: async id =>
        (phone.heldLinks = phone.heldLinks.filter(link => link.id !== id)),
      reply: async (_id, text) =>
        phone.os === 'ios' && phone.spoken.push(`Siri: ${text}`) > 0,
    },
    RNSpeech: {
      speak: async text => phone.spoken.push(text),
      speakWithOptions: async text => phone.spoken.push(text),
    },
    HtmlToPdf: {
      convert: async ({ html }) =>
        phone.printed.push(html) && { filePath: '/cache/printed.pdf' },
    },
    ReactNativeBlobUtil: {
      ...constants({ CacheDir: '/cache' }),
      mkdir: async () => {},
      mv: (_from, _to, done) => done(null, true),
    },
    RNShare: {
      open: async ({ url, urls = [url] }) => ({
        success: phone.shared.push(...urls) > 0,
      }),
    },
  };
}
