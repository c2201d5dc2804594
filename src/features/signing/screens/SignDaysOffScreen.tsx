import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isDayOff } from '../../../domain/day/pageFacts';
import type { LogDate } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { ListCard } from '../../../shared/components/Card';
import { ToggleRow } from '../../../shared/components/ListRow';
import { PendingScreen } from '../../../shared/components/Pending';
import { useFormat } from '../../../shared/hooks/useFormat';
import type { RouteProps } from '../../../shared/constants/routes';
import { pagesOn } from '../../../store/queries/dayQueries';
import { useQuery } from '../../../store/useQuery';
import { SigningForm } from '../components/SigningForm';

export function SignDaysOffScreen({
  route,
}: RouteProps<'SignDaysOff'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery(pagesOn, ...route.params.dates);
  const [leftOut, setLeftOut] = useState<LogDate[]>([]);
  const daysOff = query.data?.filter(isDayOff);
  if (!daysOff) {
    return <PendingScreen title={t('unsigned.title')} query={query} />;
  }
  const chosen = daysOff.filter(({ date }) => !leftOut.includes(date));

  function choose(date: LogDate, checked: boolean): void {
    if (checked) {
      setLeftOut(leftOut.filter(each => each !== date));
    } else if (chosen.length > 1) {
      setLeftOut([...leftOut, date]);
    }
  }

  return (
    <SigningForm
      title={t('unsigned.signDaysOff', { count: chosen.length })}
      pages={chosen}
    >
      <Note>{t('unsigned.daysOffHint')}</Note>
      <ListCard>
        {daysOff.map(({ date }) => (
          <ToggleRow
            key={date}
            kind="checkbox"
            title={format.date(date)}
            checked={!leftOut.includes(date)}
            onChange={checked => choose(date, checked)}
          />
        ))}
      </ListCard>
    </SigningForm>
  );
}
