import { useTranslation } from 'react-i18next';
import type { DayPage } from '../../../domain/day/dayPage';
import { PAPER_ALLOWANCE } from '../../../domain/hours/ruleBooks';
import { allowanceStart } from '../../../domain/hours/shortHaul';
import { verdictsOf } from '../../../domain/log';
import { datesThrough } from '../../../domain/time';
import type { Notice } from '../../../shared/components/Banner';
import { shortHaulNotice } from '../../../shared/components/DayNotes';
import { useFromNow, useToday } from '../../../store/hooks';
import { allowanceLog } from '../../../store/queries/dayQueries';
import { useQuery } from '../../../store/useQuery';

export function useShortHaulNotice({ shortHaul }: DayPage): Notice | null {
  const { t } = useTranslation();
  return shortHaul && shortHaulNotice(shortHaul, t);
}

export function useLogDaysNotice(): Notice | null {
  const { t } = useTranslation();
  const today = useToday();
  const { data: log } = useQuery(allowanceLog, today);
  const used = useFromNow(
    now =>
      log &&
      verdictsOf(log, datesThrough(allowanceStart(today), today), now).filter(
        day => day.needsLog,
      ).length,
  );
  if (typeof used !== 'number') {
    return null;
  }
  const count = t('logDays.used', { used, ...PAPER_ALLOWANCE });
  if (used < PAPER_ALLOWANCE.days) {
    return { icon: 'calendar-check-outline', message: count };
  }
  const over = used > PAPER_ALLOWANCE.days;
  return {
    icon: 'calendar-alert-outline',
    tone: over ? 'danger' : 'warning',
    message: `${count} ${t(over ? 'logDays.over' : 'logDays.last')}`,
  };
}
