import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FeedbackState } from './feedbackStore';
import { Databases } from './storage/databases';

/** Whether an officer has the phone. It outlasts a restart, and holds even if storage fails. */
export interface RoadsideState {
  isOpen: boolean;
  load(): Promise<void>;
  setOpen(isOpen: boolean): void;
}

export function createRoadsideStore(
  databases: Databases,
  feedback: StoreApi<FeedbackState>,
): StoreApi<RoadsideState> {
  return createStore<RoadsideState>()(set => ({
    isOpen: false,
    load: async () =>
      set({ isOpen: (await databases.read('roadside')) ?? false }),
    setOpen(isOpen) {
      set({ isOpen });
      feedback.getState().hideToast();
      databases.write('roadside', isOpen).catch(() => {});
    },
  }));
}
