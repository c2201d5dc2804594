import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ROADSIDE_DAYS } from '../../../domain/hours/ruleBooks';
import { addDays, datesThrough, type LogDate } from '../../../domain/time';
import { Chip, ChipStrip } from '../../../shared/components/Chip';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useToday } from '../../../store/hooks';
import { signedDates } from '../../../store/queries/signingQueries';
import { useQuery } from '../../../store/useQuery';

/** The last eight days, newest first, with a tick on the signed ones. */
export function DaySelector({
  value,
  onChange,
}: {
  value: LogDate;
  onChange(date: LogDate): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const first = addDays(today, 1 - ROADSIDE_DAYS);
  const signed = useQuery(signedDates, first, today).data ?? [];
  return (
    <ChipStrip>
      {datesThrough(first, today)
        .reverse()
        .map(date => {
          const label =
            date === today ? t('tabs.today') : format.weekdayAndDay(date);
          const isSigned = signed.includes(date);
          return (
            <Chip
              key={date}
              label={label}
              spokenLabel={isSigned ? `${label}, ${t('day.certified')}` : label}
              icon={isSigned ? 'check-decagram' : undefined}
              chosen={date === value}
              onPress={() => onChange(date)}
            />
          );
        })}
    </ChipStrip>
  );
}
