import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../src/services/clock';
import type { FileService } from '../../src/services/files';
import type { StoreServices } from '../../src/store/createStores';
import { createLocalKeychain, type Secrets } from './localKeychain';
import {
  createLocalNotifications,
  EMPTY_NOTIFICATION_CENTER,
  type NotificationCenter,
} from './localNotifications';
import { createLocalSignIn, type LocalSignIn } from './localSignIn';
import {
  createLocalSubscriptions,
  type LocalSubscriptions,
} from './localSubscriptions';
import { MemoryStorage } from './memoryStorage';

/** A phone without a screen, for running the stores under Node. */
export interface MemoryPhone extends StoreServices {
  storage: MemoryStorage;
  subscriptions: LocalSubscriptions;
  signIn: LocalSignIn;
  notificationCenter: StoreApi<NotificationCenter>;
  outbox: { to: string; code: string }[];
  /** The text of each cached file, by name. */
  cache: Map<string, string>;
  setTime(epochMs: number): void;
}

function filesIn(cache: Map<string, string>): FileService {
  return {
    async create(name, mimeType) {
      cache.set(name, '');
      return {
        async append(text) {
          cache.set(name, cache.get(name) + text);
        },
        finish: async () => ({ uri: name, name, mimeType }),
      };
    },
    pick: async () => null,
    saveAs: async () => true,
    clearCache: async () => cache.clear(),
  };
}

export function createMemoryPhone(
  startMs: number,
  storage: MemoryStorage = new MemoryStorage(),
): MemoryPhone {
  const time = createStore(() => ({ now: startMs }));
  const clock: Clock = {
    now: () => time.getState().now,
    phoneZone: () => 'America/Chicago',
    onTick: listener => time.subscribe(() => listener()),
  };
  const notificationCenter = createStore<NotificationCenter>(() => ({
    ...EMPTY_NOTIFICATION_CENTER,
    permission: 'granted',
  }));
  const outbox: MemoryPhone['outbox'] = [];
  const cache = new Map<string, string>();
  return {
    clock,
    storage,
    notifications: createLocalNotifications(notificationCenter, clock),
    files: filesIn(cache),
    keychain: createLocalKeychain(createStore<Secrets>(() => ({}))),
    signIn: createLocalSignIn({
      now: clock.now,
      deliver: mail => outbox.push(mail),
    }),
    subscriptions: createLocalSubscriptions(new MemoryStorage(), clock),
    notificationCenter,
    outbox,
    cache,
    setTime: now => time.setState({ now }),
  };
}
