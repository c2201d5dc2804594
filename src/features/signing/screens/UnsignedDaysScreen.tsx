import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayPage } from '../../../domain/day/dayPage';
import { isDayOff, minutesWorked } from '../../../domain/day/pageFacts';
import { isLocked } from '../../../domain/entitlement';
import { formatDuration } from '../../../domain/time';
import { Button } from '../../../shared/components/Button';
import { ListCard } from '../../../shared/components/Card';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { ListRow } from '../../../shared/components/ListRow';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import type { RouteProps } from '../../../shared/constants/routes';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useHasPro, useToday } from '../../../store/hooks';
import { unsignedPages } from '../../../store/queries/signingQueries';
import { useQuery } from '../../../store/useQuery';
import { ProNotice } from '../../subscription';

const DAYS_PER_PAGE = 31;

export function UnsignedDaysScreen({
  navigation,
}: RouteProps<'UnsignedDays'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const pro = useHasPro();
  const [most, setMost] = useState(DAYS_PER_PAGE);
  const query = useQuery(unsignedPages, most);
  const pages = query.data;
  if (!pages) {
    return <PendingScreen title={t('unsigned.title')} query={query} />;
  }

  const locked = (page: DayPage): boolean => isLocked(page, today, pro);
  const dates = pages
    .filter(page => isDayOff(page) && !locked(page))
    .map(({ date }) => date)
    .slice(0, DAYS_PER_PAGE);
  const describe = (page: DayPage): string => {
    if (page.unreadable > 0) {
      return t('day.unreadable');
    }
    return isDayOff(page)
      ? t('unsigned.dayOff')
      : t('unsigned.worked', { hours: formatDuration(minutesWorked(page)) });
  };

  return (
    <Screen
      title={t('unsigned.title')}
      footer={
        dates.length > 0 && (
          <Button
            label={t('unsigned.signDaysOff', { count: dates.length })}
            onPress={() =>
              navigation.navigate('SignSeveral', { dates, why: 'daysOff' })
            }
          />
        )
      }
    >
      {pages.some(locked) && <ProNotice feature="olderDays" />}
      {pages.length === 0 ? (
        <CenteredMessage
          icon="check-decagram"
          color="fine"
          title={t('unsigned.noneTitle')}
          message={t('unsigned.noneMessage')}
        />
      ) : (
        <ListCard>
          {pages.map(page => (
            <ListRow
              key={page.date}
              {...DUTY_LOOK[isDayOff(page) ? 'OFF' : 'D']}
              title={format.date(page.date)}
              detail={describe(page)}
              onPress={() =>
                navigation.navigate('SignDay', { date: page.date })
              }
            />
          ))}
        </ListCard>
      )}
      {pages.length === most && (
        <Button
          kind="secondary"
          label={t('unsigned.earlier')}
          onPress={() => setMost(most + DAYS_PER_PAGE)}
        />
      )}
    </Screen>
  );
}
