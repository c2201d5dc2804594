import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dateWithin } from '../../../domain/calendar';
import { without } from '../../../domain/lists';
import { USUAL_MPH } from '../../../domain/plan/plan';
import { addDays, DAY, type Minute } from '../../../domain/time';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Layout';
import { MomentField } from '../../../shared/forms/MomentField';
import { TextField } from '../../../shared/forms/TextField';
import { useDriver, useNow, useToday } from '../../../store/hooks';
import { EXTRAS, type TypedLoad } from '../utils/loadSchema';

const DAYS_AHEAD = 30;

export function LoadFields({ departure }: { departure: Minute }): ReactElement {
  const { t } = useTranslation();
  const { profile } = useDriver();
  const [today, now] = [useToday(), useNow()];
  const { field } = useController<TypedLoad, 'extras'>({ name: 'extras' });
  const has = (extra: (typeof EXTRAS)[number]): boolean =>
    field.value.includes(extra);
  const moment = (name: 'deadline' | 'departure', after: Minute): ReactNode =>
    has(name) && (
      <MomentField
        name={name}
        label={t(`plan.extras.${name}`)}
        calendar={profile}
        earliest={today}
        latest={addDays(today, DAYS_AHEAD)}
        likelyDate={time =>
          dateWithin(profile, time, after - 1, after + DAY) ?? today
        }
      />
    );

  return (
    <>
      <Row align="flex-start">
        <TextField
          name="miles"
          label={t('plan.miles')}
          holds="digits"
          selectTextOnFocus
          fill
        />
        <TextField
          name="mph"
          label={t('plan.mph')}
          placeholder={String(USUAL_MPH)}
          holds="digits"
          selectTextOnFocus
          fill
        />
      </Row>
      <Row wrap gap="xs">
        {EXTRAS.map(extra => (
          <Chip
            key={extra}
            role="checkbox"
            icon={has(extra) ? 'check' : 'plus'}
            label={t(`plan.extras.${extra}`)}
            chosen={has(extra)}
            onPress={() =>
              field.onChange(
                has(extra)
                  ? without(field.value, [extra])
                  : [...field.value, extra],
              )
            }
          />
        ))}
      </Row>
      {moment('deadline', departure)}
      {moment('departure', now)}
      {has('work') && (
        <Row align="flex-start">
          <TextField
            name="preTrip"
            label={t('plan.preTrip')}
            hint={t('plan.preTripHint')}
            placeholder="0"
            holds="digits"
            fill
          />
          <TextField
            name="dock"
            label={t('plan.dock')}
            hint={t('plan.dockHint')}
            placeholder="0"
            holds="time"
            fill
          />
        </Row>
      )}
    </>
  );
}
