import { createStore, type StoreApi } from 'zustand/vanilla';
import { toMinute, type Minute } from '../domain/time';
import type { Clock } from '../services/clock';

export interface ClockState {
  now: Minute;
  /** Reads the clock afresh, and brings the screens up to it. */
  sync(): Minute;
}

export function createClockStore(clock: Clock): StoreApi<ClockState> {
  return createStore<ClockState>()(set => ({
    now: toMinute(clock.now()),
    sync() {
      const now = toMinute(clock.now());
      set({ now });
      return now;
    },
  }));
}
