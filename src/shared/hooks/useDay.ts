import { useMemo } from 'react';
import { daySheet, type DaySheet } from '../../domain/day/daySheet';
import { isOlderDay } from '../../domain/entitlement';
import type { Log } from '../../domain/log';
import type { LogDate, Minute } from '../../domain/time';
import { useEntitlements, useNow, useToday } from '../../store/hooks';
import { dayWithLog } from '../../store/queries/dayQueries';
import { useQuery, type Query } from '../../store/useQuery';
import { useAttempt } from './useAttempt';

export interface Day {
  sheet: DaySheet;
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
        sheet: daySheet(loaded.log, loaded.date, now),
      },
    [loaded, now],
  );
  return { ...query, data };
}

/** Goes on to change a day, or opens the paywall first where that needs Pro. */
export function useChangeDay(): (sheet: DaySheet, proceed: () => void) => void {
  const attempt = useAttempt();
  const today = useToday();
  const requirePro = useEntitlements(state => state.requirePro);
  return (sheet, proceed) =>
    attempt(() => {
      if (isOlderDay(sheet, today)) {
        requirePro('olderDays');
      }
      proceed();
    });
}
