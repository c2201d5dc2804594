import { createStore, type StoreApi } from 'zustand/vanilla';
import { Databases } from './storage/databases';

/** A yes or no that outlasts a restart, and holds until then even if storage fails. */
export interface FlagState {
  isOn: boolean;
  load(): Promise<void>;
  turn(isOn: boolean): Promise<void>;
}

export function createFlagStore(
  databases: Databases,
  key: 'roadside' | 'paywallDue',
): StoreApi<FlagState> {
  return createStore<FlagState>()(set => ({
    isOn: false,
    load: async () => set({ isOn: (await databases.read(key)) ?? false }),
    turn(isOn) {
      const saved = databases.write(key, isOn).catch(() => {});
      set({ isOn });
      return saved;
    },
  }));
}
