import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { dateAt } from '../domain/calendar';
import { firstUnlockedDate, hasPro } from '../domain/entitlement';
import type { Clocks } from '../domain/hours/clocks';
import { currentEntry, type Log } from '../domain/log';
import type { Driver, DutyEntry } from '../domain/records';
import type { LogDate, Minute } from '../domain/time';
import type { AccountState } from './accountStore';
import type { AppStores } from './background/startApp';
import type { Actions } from './createStores';
import type { EntitlementState } from './entitlementStore';
import type { FeedbackState } from './feedbackStore';
import type { LogbookState } from './logbookStore';
import type { ReminderState } from './reminderStore';
import { sharedClocksOf } from './sharedClocks';

export const StoresContext = createContext<AppStores | null>(null);

export function useStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useStores needs a StoresContext above it');
  }
  return stores;
}

export function useActions(): Actions {
  return useStores().actions;
}

export function useLogbook<T>(select: (state: LogbookState) => T): T {
  return useStore(useStores().logbook, select);
}

export function useEntitlements<T>(select: (state: EntitlementState) => T): T {
  return useStore(useStores().entitlements, select);
}

export function useAccount<T>(select: (state: AccountState) => T): T {
  return useStore(useStores().account, select);
}

export function useReminders<T>(select: (state: ReminderState) => T): T {
  return useStore(useStores().reminders, select);
}

export function useFeedback<T>(select: (state: FeedbackState) => T): T {
  return useStore(useStores().feedback, select);
}

/** Re-renders only when what is derived from the time changes. */
export function useFromNow<T>(derive: (now: Minute) => T): T {
  return useStore(useStores().clock, ({ now }) => derive(now));
}

/** Re-renders every minute. */
export function useNow(): Minute {
  return useFromNow(now => now);
}

/** For handlers: gives the time when called, and never re-renders. */
export function useReadNow(): () => Minute {
  return useStore(useStores().clock, ({ sync }) => sync);
}

function recentLog({ recent }: LogbookState): Log {
  if (!recent) {
    throw new Error('The logbook is not open');
  }
  return recent;
}

export function useRecentLog(): Log {
  return useLogbook(recentLog);
}

export function useDriver(): Driver {
  return useLogbook(state => recentLog(state).driver);
}

export function useToday(): LogDate {
  const { profile } = useDriver();
  return useFromNow(now => dateAt(profile, now));
}

export function useCurrentEntry(): DutyEntry | undefined {
  const log = useRecentLog();
  return useFromNow(now => currentEntry(log, now));
}

/** Re-renders only when what is derived from the clocks changes. */
export function useFromClocks<T>(
  derive: (clocks: Clocks, now: Minute) => T,
): T {
  const log = useRecentLog();
  return useFromNow(now => derive(sharedClocksOf(log, now), now));
}

export function useClocks(): Clocks {
  return useFromClocks(clocks => clocks);
}

export function useHasPro(): boolean {
  const entitlement = useEntitlements(state => state.entitlement);
  return useFromNow(now => hasPro(entitlement, now));
}

/** The earliest day that this driver may change or sign. */
export function useFirstUnlockedDate(): LogDate {
  return firstUnlockedDate(useToday(), useHasPro());
}

export function useAtRoadside(): boolean {
  return useStore(useStores().roadside, state => state.isOn);
}

export function useHasTrialLeft(): boolean {
  return useEntitlements(state => state.entitlement.plan === 'none');
}
