import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DaySheet } from '../../../domain/day/daySheet';
import { isDayOff, minutesWorked } from '../../../domain/day/sheetFacts';
import { isOlderDay } from '../../../domain/entitlement';
import { formatDuration } from '../../../domain/time';
import { Button } from '../../../shared/components/Button';
import { ListCard } from '../../../shared/components/Card';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { ListRow } from '../../../shared/components/ListRow';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { useFormat } from '../../../shared/hooks/useFormat';
import type { RouteProps } from '../../../shared/types/navigation';
import { useHasPro, useToday } from '../../../store/hooks';
import { unsignedSheets } from '../../../store/queries/signingQueries';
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
  const query = useQuery(unsignedSheets, most);
  const sheets = query.data;
  if (!sheets) {
    return <PendingScreen title={t('unsigned.title')} query={query} />;
  }

  const locked = (sheet: DaySheet): boolean => !pro && isOlderDay(sheet, today);
  const dates = sheets
    .filter(sheet => isDayOff(sheet) && !locked(sheet))
    .map(({ date }) => date)
    .slice(0, DAYS_PER_PAGE);
  const describe = (sheet: DaySheet): string => {
    if (sheet.unreadable > 0) {
      return t('day.unreadable');
    }
    return isDayOff(sheet)
      ? t('unsigned.dayOff')
      : t('unsigned.worked', { hours: formatDuration(minutesWorked(sheet)) });
  };

  return (
    <Screen
      title={t('unsigned.title')}
      footer={
        dates.length > 0 && (
          <Button
            label={t('unsigned.signDaysOff', { count: dates.length })}
            onPress={() => navigation.navigate('SignDaysOff', { dates })}
          />
        )
      }
    >
      {sheets.some(locked) && <ProNotice feature="olderDays" />}
      {sheets.length === 0 ? (
        <CenteredMessage
          icon="check-decagram"
          color="fine"
          title={t('unsigned.noneTitle')}
          message={t('unsigned.noneMessage')}
        />
      ) : (
        <ListCard>
          {sheets.map(sheet => (
            <ListRow
              key={sheet.date}
              {...DUTY_LOOK[isDayOff(sheet) ? 'OFF' : 'D']}
              title={format.date(sheet.date)}
              detail={describe(sheet)}
              onPress={() =>
                navigation.navigate('Certify', { date: sheet.date })
              }
            />
          ))}
        </ListCard>
      )}
      {sheets.length === most && (
        <Button
          kind="secondary"
          label={t('unsigned.earlier')}
          onPress={() => setMost(most + DAYS_PER_PAGE)}
        />
      )}
    </Screen>
  );
}
