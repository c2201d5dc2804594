import { NativeEventEmitter } from 'react-native';
import type { LinkSource } from '../voice';
import {
  LINK_HELD_EVENT,
  voiceLinksModule,
  type HeldLink,
} from './voiceLinksModule';

/** Acting on an older link would log a status at the wrong time. */
const LONGEST_WAIT_MS = 2 * 60_000;

/**
 * React Native's Linking repeats the launch link after every reload and drops
 * links that come before JavaScript listens, so native code holds them instead.
 */
export function createHeldLinks(): LinkSource {
  let waiting: HeldLink[] = [];
  let listener: ((url: string) => void) | null = null;

  async function collect(): Promise<void> {
    const arrived = await voiceLinksModule.takeLinks();
    waiting = [...waiting, ...arrived].filter(
      link => Date.now() - link.receivedAt <= LONGEST_WAIT_MS,
    );
  }

  async function deliver(): Promise<void> {
    await collect();
    while (listener) {
      const link = waiting.shift();
      if (!link) {
        return;
      }
      listener(link.url);
    }
  }

  return {
    async getInitialURL() {
      await collect();
      return waiting.shift()?.url ?? null;
    },
    subscribe(onLink) {
      listener = onLink;
      const events = new NativeEventEmitter(voiceLinksModule).addListener(
        LINK_HELD_EVENT,
        deliver,
      );
      void deliver();
      return () => {
        events.remove();
        if (listener === onLink) {
          listener = null;
        }
      };
    },
  };
}
