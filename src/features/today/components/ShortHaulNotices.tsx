import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PAPER_ALLOWANCE } from '../../../domain/hours/limits';
import { countLogDays, standingOn } from '../../../domain/hours/shortHaul';
import { historyOf } from '../../../domain/log';
import { Banner } from '../../../shared/components/Banner';
import { ShortHaulNote } from '../../../shared/components/DayNotes';
import { useFromNow, useRecentLog, useToday } from '../../../store/hooks';
import { allowanceLog } from '../../../store/queries/dayQueries';
import { useQuery } from '../../../store/useQuery';

export function ShortHaulNotice(): ReactElement | null {
  const log = useRecentLog();
  const today = useToday();
  const marked = Object.values(log.days).some(day => day.shortHaul);
  const standing = useFromNow(
    now => marked && standingOn(today, log.days, historyOf(log, now).shifts),
  );
  return standing ? <ShortHaulNote standing={standing} /> : null;
}

export function LogDaysNotice(): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const { data: log } = useQuery(allowanceLog, today);
  const used = useFromNow(
    now => log && countLogDays(log.days, historyOf(log, now).shifts, today),
  );
  if (used === undefined) {
    return null;
  }
  const count = t('logDays.used', { used, ...PAPER_ALLOWANCE });
  if (used < PAPER_ALLOWANCE.days) {
    return <Banner icon="calendar-check-outline" message={count} />;
  }
  const over = used > PAPER_ALLOWANCE.days;
  return (
    <Banner
      icon="calendar-alert-outline"
      tone={over ? 'danger' : 'warning'}
      message={`${count} ${t(over ? 'logDays.over' : 'logDays.last')}`}
    />
  );
}
