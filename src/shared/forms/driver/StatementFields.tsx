import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dateWithin, type Calendar } from '../../../domain/calendar';
import { parseHours } from '../../../domain/input/numbers';
import { chunk, sum } from '../../../domain/lists';
import { DAY, formatDuration, type LogDate } from '../../../domain/time';
import { useReadNow } from '../../../store/hooks';
import { AppText, Note } from '../../components/AppText';
import { Section } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { useFormat } from '../../hooks/useFormat';
import { LocationField } from '../EntryFields';
import { MomentField } from '../MomentField';
import { TextField } from '../TextField';
import { datesToState, type TypedStatement } from './statementSchema';

/** The fields of a form's `statement`. */
export function StatementFields({
  calendar,
  today,
}: {
  calendar: Calendar;
  today: LogDate;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { rest, hours }: TypedStatement = useWatch({ name: 'statement' });
  const now = useReadNow();
  const [startsToday] = useState(rest.date === today);
  const lastPassed = (time: number): LogDate =>
    dateWithin(calendar, time, now() - DAY, now()) ?? today;
  const dates = datesToState(rest.date, today, hours);
  const total = sum(
    dates.map(date => parseHours(hours[date]?.trim() ?? '') ?? 0),
  );
  return (
    <>
      <Section title={t('statement.lastRest')}>
        <MomentField
          name="statement.rest"
          label={t('statement.restBegan')}
          hint={t('statement.restHint')}
          calendar={calendar}
          latest={today}
          likelyDate={startsToday ? lastPassed : undefined}
        />
        <LocationField name="statement.location" />
      </Section>
      <Section title={t('statement.hoursBefore')}>
        <Note>{t('statement.hoursHint')}</Note>
        {chunk(dates, 2).map(pair => (
          <Row key={pair[0]} align="flex-start">
            {pair.map(date => (
              <TextField
                key={date}
                name={`statement.hours.${date}`}
                label={format.date(date)}
                placeholder="0"
                holds="time"
                fill
              />
            ))}
            {pair.length === 1 && <Column fill />}
          </Row>
        ))}
        <AppText variant="strong">
          {t('statement.total', { hours: formatDuration(total) })}
        </AppText>
      </Section>
    </>
  );
}
