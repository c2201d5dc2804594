import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { VoiceShortcutService } from '../../src/services/voice';
import type { Secrets } from '../standIns/localKeychain';
import {
  EMPTY_NOTIFICATION_CENTER,
  type NotificationCenter,
} from '../standIns/localNotifications';
import type { StoreBehavior } from '../standIns/localSubscriptions';

export const SIGN_IN_MODES = [
  'server',
  'normal',
  'timeout',
  'unauthorized',
] as const;
export const STORAGE_MODES = ['normal', 'full', 'unreadable'] as const;
export const HAS_SIGN_IN_SERVER = Boolean(import.meta.env.VITE_SIGN_IN_SERVER);

export interface DevSettings extends NotificationCenter, Secrets {
  clockOffset: number;
  appStore: StoreBehavior;
  signIn: (typeof SIGN_IN_MODES)[number];
  storage: (typeof STORAGE_MODES)[number];
  assistant: VoiceShortcutService['assistant'];
  lastSpoken: string;
  lastCode: { to: string; code: string } | null;
}

/** The state of the pretend phone. It survives a reload, as a phone's would. */
export const devSettings = createStore(
  persist<DevSettings>(
    () => ({
      ...EMPTY_NOTIFICATION_CENTER,
      clockOffset: 0,
      appStore: 'normal',
      signIn: 'server',
      storage: 'normal',
      assistant: 'siri',
      lastSpoken: '',
      lastCode: null,
    }),
    { name: 'fourline-dev' },
  ),
);
