import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dayPages, type DayPage } from '../../../domain/day/dayPage';
import { PAPER_ALLOWANCE } from '../../../domain/hours/ruleBooks';
import {
  allowanceStart,
  comesBackOn,
  needsFullLog,
} from '../../../domain/hours/shortHaul';
import { addDays } from '../../../domain/time';
import type { Notice } from '../../../shared/components/Banner';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useShortHaulNotice } from '../../../shared/hooks/useShortHaulNotice';
import { useFirstUnlockedDate, useNow } from '../../../store/hooks';
import { allowanceLog } from '../../../store/queries/dayQueries';
import { useQuery } from '../../../store/useQuery';
import { LogDaysSheet } from '../components/LogDaysSheet';

interface LogDays {
  /** The latest short-haul day that waits for the driver, or else today's standing. */
  shortHaul: Notice | null;
  /** How many of the 8 days in 30 are used. */
  count: Notice | null;
  sheet: ReactNode;
}

export function useLogDays(todayPage: DayPage): LogDays {
  const { t } = useTranslation();
  const format = useFormat();
  const shortHaulNotice = useShortHaulNotice();
  const [today, now, unlockedFrom] = [
    todayPage.date,
    useNow(),
    useFirstUnlockedDate(),
  ];
  const [listing, setListing] = useState(false);
  const { data: log } = useQuery(allowanceLog, today);
  const earlier = useMemo(
    () =>
      log ? dayPages(log, allowanceStart(today), addDays(today, -1), now) : [],
    [log, today, now],
  );
  const pages = log ? [...earlier, todayPage] : [];

  const isUnanswered = ({ shortHaul }: DayPage): boolean =>
    shortHaul?.standing === 'unanswered';
  const waiting = pages.filter(
    page =>
      page.date >= unlockedFrom &&
      page.signedAt === null &&
      page.shortHaul &&
      (isUnanswered(page) ||
        (needsFullLog(page.shortHaul) && page.totals.D === 0)),
  );
  const counted = pages.filter(page => page.needsLog).map(({ date }) => date);
  const spare = PAPER_ALLOWANCE.days - counted.length;

  return {
    shortHaul: shortHaulNotice(waiting.at(-1) ?? todayPage),
    count: counted[0]
      ? {
          icon: spare > 0 ? 'calendar-check-outline' : 'calendar-alert-outline',
          tone: spare > 0 ? 'info' : spare === 0 ? 'warning' : 'danger',
          message: [
            t('logDays.used', { used: counted.length, ...PAPER_ALLOWANCE }),
            spare === 0 && t('logDays.last'),
            spare < 0
              ? t('logDays.over')
              : t('logDays.oneBack', {
                  date: format.shortDate(comesBackOn(counted[0])),
                }),
          ]
            .filter(Boolean)
            .join(' '),
          action: { label: t('common.view'), onPress: () => setListing(true) },
        }
      : null,
    sheet: listing && (
      <LogDaysSheet
        counted={counted}
        unanswered={pages.filter(isUnanswered).map(({ date }) => date)}
        onClose={() => setListing(false)}
      />
    ),
  };
}
