import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  message: string;
  action?: { label: string; run(): void };
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** With none, the dialog only informs. */
  cancelLabel?: string;
  destructive?: boolean;
}

export interface FeedbackState {
  toast: (Toast & { id: number }) | null;
  question: (Question & { answer(confirmed: boolean): void }) | null;
  /** How far above the screen's foot a toast floats, to leave buttons clear. */
  toastClearance: number;
  showToast(toast: Toast): void;
  hideToast(): void;
  ask(question: Question): Promise<boolean>;
}

export function createFeedbackStore(): StoreApi<FeedbackState> {
  let toastsShown = 0;
  return createStore<FeedbackState>()((set, get) => ({
    toast: null,
    question: null,
    toastClearance: 0,
    showToast: toast => set({ toast: { ...toast, id: ++toastsShown } }),
    hideToast: () => set({ toast: null }),
    ask: question =>
      new Promise(resolve => {
        get().question?.answer(false);
        const answer = (confirmed: boolean): void => {
          set({ question: null });
          resolve(confirmed);
        };
        set({ question: { ...question, answer } });
      }),
  }));
}
