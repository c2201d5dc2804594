import { useMemo } from 'react';
import { dayPage, type DayPage } from '../../domain/day/dayPage';
import { requireUnlocked } from '../../domain/entitlement';
import type { Log } from '../../domain/log';
import type { LogDate, Minute } from '../../domain/time';
import { useHasPro, useNow, useRecentLog, useToday } from '../../store/hooks';
import { dayWithLog } from '../../store/queries/dayQueries';
import { useQuery, type Query } from '../../store/useQuery';
import { useAttempt } from './useAttempt';

export interface Day {
  page: DayPage;
  log: Log;
  signature?: string;
  now: Minute;
}

/** One day, kept current as the clock runs and the log changes. */
export function useDay(date: LogDate): Query<Day> {
  const query = useQuery(dayWithLog, date);
  const loaded = query.data;
  const now = useNow();
  const data = useMemo(
    () =>
      loaded && {
        ...loaded,
        now,
        page: dayPage(loaded.log, loaded.date, now),
      },
    [loaded, now],
  );
  return { ...query, data };
}

/** Goes on to change a day, or opens the paywall first where that needs Pro. */
export function useChangeDay(): (page: DayPage, proceed: () => void) => void {
  const attempt = useAttempt();
  const today = useToday();
  const pro = useHasPro();
  return (page, proceed) =>
    attempt(() => {
      requireUnlocked([page], today, pro);
      proceed();
    });
}

export function useTodayPage(): DayPage {
  const [log, date, now] = [useRecentLog(), useToday(), useNow()];
  return useMemo(() => dayPage(log, date, now), [log, date, now]);
}
