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
  openSheets: number;
  screensShown: number;
  showToast(toast: Toast): void;
  hideToast(): void;
  keepToastAbove(height: number): void;
  screenShown(): void;
  /** A toast would cover the sheet, so it goes. Returns what to call on closing. */
  sheetOpened(): () => void;
  ask(question: Question): Promise<boolean>;
}

export function createFeedbackStore(): StoreApi<FeedbackState> {
  let toastsShown = 0;
  return createStore<FeedbackState>()((set, get) => ({
    toast: null,
    question: null,
    toastClearance: 0,
    openSheets: 0,
    screensShown: 0,
    showToast: toast => set({ toast: { ...toast, id: ++toastsShown } }),
    hideToast: () => set({ toast: null }),
    keepToastAbove: toastClearance => set({ toastClearance }),
    screenShown: () => set({ screensShown: get().screensShown + 1 }),
    sheetOpened() {
      set({ toast: null, openSheets: get().openSheets + 1 });
      return () => set({ openSheets: get().openSheets - 1 });
    },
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
