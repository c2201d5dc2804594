import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dateWithin, type Calendar } from '../../../domain/calendar';
import {
  figuresOf,
  RULE_BOOKS,
  type HoursRules,
} from '../../../domain/hours/ruleBooks';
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
import { priorDates, type TypedPriorHours } from './priorHoursSchema';

/** The fields of a form's `priorHours`. */
export function PriorHoursFields({
  calendar,
  today,
}: {
  calendar: Calendar & HoursRules;
  today: LogDate;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { rest, hours }: TypedPriorHours = useWatch({ name: 'priorHours' });
  const now = useReadNow();
  const [startsToday] = useState(rest.date === today);
  // The rest must already be long enough, so "8 pm" typed at 8:30 PM means yesterday.
  function lastPassed(time: number): LogDate {
    const latest = now() - RULE_BOOKS[calendar.book].dailyRest;
    return dateWithin(calendar, time, latest - DAY, latest) ?? today;
  }
  const dates = priorDates(rest.date, today, hours);
  const total = sum(
    dates.map(date => parseHours(hours[date]?.trim() ?? '') ?? 0),
  );
  return (
    <>
      <Section title={t('priorHours.lastRest', figuresOf(calendar))}>
        <MomentField
          name="priorHours.rest"
          label={t('priorHours.restBegan')}
          hint={t('priorHours.restHint')}
          calendar={calendar}
          latest={today}
          likelyDate={startsToday ? lastPassed : undefined}
        />
        <LocationField name="priorHours.location" />
      </Section>
      <Section title={t('priorHours.hoursBefore')}>
        <Note>{t('priorHours.hoursHint', figuresOf(calendar))}</Note>
        {chunk(dates, 2).map(pair => (
          <Row key={pair[0]} align="flex-start">
            {pair.map(date => (
              <TextField
                key={date}
                name={`priorHours.hours.${date}`}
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
          {t('priorHours.total', { hours: formatDuration(total) })}
        </AppText>
      </Section>
    </>
  );
}
