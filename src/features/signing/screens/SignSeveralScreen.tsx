import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isDayOff } from '../../../domain/day/pageFacts';
import { groupBy } from '../../../domain/lists';
import type { LogDate } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { ListCard } from '../../../shared/components/Card';
import { ToggleRow } from '../../../shared/components/ListRow';
import { PendingScreen } from '../../../shared/components/Pending';
import type { RouteProps } from '../../../shared/constants/routes';
import { useFormat } from '../../../shared/hooks/useFormat';
import { freshPagesOn } from '../../../store/queries/dayQueries';
import { useQuery } from '../../../store/useQuery';
import { LetterheadCard } from '../components/LetterheadCard';
import { SigningForm } from '../components/SigningForm';
import { useSignDays } from '../hooks/useSignDays';

/** One signature for days that need no review: days off, or signed days with a corrected name. */
export function SignSeveralScreen({
  route,
}: RouteProps<'SignSeveral'>): ReactElement {
  const { dates, why } = route.params;
  const signDays = useSignDays();
  const { t } = useTranslation();
  const format = useFormat();
  const query = useQuery(freshPagesOn, ...dates);
  const [leftOut, setLeftOut] = useState<LogDate[]>([]);
  const pages = query.data?.filter(
    page => why === 'corrected' || isDayOff(page),
  );
  if (!pages) {
    return <PendingScreen title={t('unsigned.title')} query={query} />;
  }
  const chosen = pages.filter(({ date }) => !leftOut.includes(date));

  function choose(date: LogDate, checked: boolean): void {
    if (checked) {
      setLeftOut(leftOut.filter(each => each !== date));
    } else if (chosen.length > 1) {
      setLeftOut([...leftOut, date]);
    }
  }

  return (
    <SigningForm
      title={
        why === 'corrected'
          ? t('signAgain.go')
          : t('unsigned.signDaysOff', { count: chosen.length })
      }
      onSign={signature => signDays(chosen, signature)}
    >
      <Note>
        {t(why === 'corrected' ? 'signAgain.hint' : 'unsigned.daysOffHint')}
      </Note>
      <ListCard>
        {pages.map(({ date, details }) => (
          <ToggleRow
            key={date}
            kind="checkbox"
            title={format.date(date)}
            detail={[
              ...details.trucks,
              ...details.trailers,
              ...details.shipments,
            ].join(' · ')}
            checked={!leftOut.includes(date)}
            onChange={checked => choose(date, checked)}
          />
        ))}
      </ListCard>
      {[...groupBy(chosen, ({ letterhead }) => JSON.stringify(letterhead))].map(
        ([key, [page]]) => (
          <LetterheadCard key={key} letterhead={page!.letterhead} />
        ),
      )}
    </SigningForm>
  );
}
