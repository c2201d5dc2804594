import type { Clock } from '../../src/services/clock';
import { asyncStorage } from '../../src/services/device/asyncStorage';
import { systemClock } from '../../src/services/device/systemClock';
import type { Services } from '../../src/services/services';
import type { SignInApi } from '../../src/services/signIn';
import { createSignInClient } from '../../src/services/signInClient';
import type { StorageService } from '../../src/services/storage';
import { createLocalKeychain } from '../standIns/localKeychain';
import { createLocalNotifications } from '../standIns/localNotifications';
import { createLocalSignIn } from '../standIns/localSignIn';
import {
  createLocalSubscriptions,
  SAMPLE_PRICES,
} from '../standIns/localSubscriptions';
import { browserFiles, chromiumPdf, downloads } from './browserFiles';
import { browserViews } from './BrowserViews';
import {
  devSettings,
  HAS_SIGN_IN_SERVER,
  type DevSettings,
} from './devSettings';

export const movableClock: Clock = {
  ...systemClock,
  now: () => systemClock.now() + devSettings.getState().clockOffset,
  onTick(listener) {
    const stops = [
      systemClock.onTick(listener),
      devSettings.subscribe(
        (now, before) => now.clockOffset !== before.clockOffset && listener(),
      ),
    ];
    return () => stops.forEach(stop => stop());
  },
};

function failIf(mode: DevSettings['storage']): void {
  if (devSettings.getState().storage === mode) {
    throw new Error(`Storage is set to be ${mode}`);
  }
}

const failableStorage: StorageService = {
  open(name) {
    const database = asyncStorage.open(name);
    return {
      ...database,
      async getMany(keys) {
        failIf('unreadable');
        return database.getMany(keys);
      },
      async setMany(values) {
        failIf('full');
        return database.setMany(values);
      },
    };
  },
};

export const appStore = createLocalSubscriptions(asyncStorage, movableClock);
appStore.setBehavior(devSettings.getState().appStore);
devSettings.subscribe(settings => appStore.setBehavior(settings.appStore));

const serverSignIn = createSignInClient('/api');
const localSignIn = createLocalSignIn({
  now: movableClock.now,
  deliver: lastCode => devSettings.setState({ lastCode }),
});

function chosenSignIn(): SignInApi {
  const { signIn: mode } = devSettings.getState();
  localSignIn.setBehavior(mode === 'server' ? 'normal' : mode);
  return mode === 'server' && HAS_SIGN_IN_SERVER ? serverSignIn : localSignIn;
}

async function showServerCode(): Promise<void> {
  if (chosenSignIn() === serverSignIn) {
    const outbox = await (await fetch('/api/dev/outbox')).json();
    devSettings.setState({ lastCode: outbox.at(-1) });
  }
}

export const browserServices: Services = {
  clock: movableClock,
  storage: failableStorage,
  notifications: createLocalNotifications(devSettings, movableClock),
  pdf: chromiumPdf,
  sharing: downloads,
  files: browserFiles,
  keychain: createLocalKeychain(devSettings),
  speech: {
    async speak(lastSpoken) {
      devSettings.setState({ lastSpoken });
    },
  },
  voiceShortcuts: {
    get assistant() {
      return devSettings.getState().assistant;
    },
    add: async () =>
      devSettings.getState().assistant === 'siri'
        ? 'openedShortcuts'
        : 'askedToPin',
  },
  // In a browser React Navigation reads links from the address bar instead.
  links: {
    held: async () => [],
    release: async () => {},
    reply: async () => false,
    onHold() {},
  },
  signIn: {
    requestSignUp: contact =>
      chosenSignIn().requestSignUp(contact).then(showServerCode),
    requestSignIn: contact =>
      chosenSignIn().requestSignIn(contact).then(showServerCode),
    redeemCode: (contact, code) => chosenSignIn().redeemCode(contact, code),
    checkSession: token => chosenSignIn().checkSession(token),
    signOut: token => chosenSignIn().signOut(token),
    deleteAccount: token => chosenSignIn().deleteAccount(token),
  },
  subscriptions: appStore,
  prices: SAMPLE_PRICES,
  phoneLanguage: () => navigator.language,
  views: browserViews,
};
