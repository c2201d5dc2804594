import { useEffect, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  occurrencesOf,
  zoneAbbreviation,
  zoneOn,
  type Calendar,
} from '../../domain/calendar';
import { NOON, parseTimeOfDay } from '../../domain/input/timeOfDay';
import { formatTimeOfDay, type LogDate } from '../../domain/time';
import { Chip } from '../components/Chip';
import { Column, Row } from '../components/Layout';
import type { DateLimits } from '../components/MonthSwitcher';
import { ChipsField } from './ChoiceFields';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { DateBox } from './PickerFields';
import type { TypedMoment } from './schemas';
import { TextBox } from './TextField';

const HALVES = [
  { label: 'AM', from: 0 },
  { label: 'PM', from: NOON },
];

interface MomentFieldProps extends FieldProps, DateLimits {
  calendar: Calendar;
  /** Until the driver picks a date, it follows the time typed. */
  likelyDate?(time: number): LogDate;
}

/** A date and a typed time at the home terminal. AM and PM show how it was read. */
export function MomentField({
  name,
  label,
  hint,
  calendar,
  likelyDate,
  ...limits
}: MomentFieldProps): ReactElement {
  const { t } = useTranslation();
  const { setValue, trigger, getFieldState } = useFormContext();
  const { date, time }: TypedMoment = useWatch({ name });
  const timeName = `${name}.time`;
  const typed = parseTimeOfDay(time);
  const minutes = typed && !typed.needsAmOrPm ? typed.minutes : null;
  const passes = minutes === null ? [] : occurrencesOf(calendar, date, minutes);
  const zone = zoneOn(calendar, date);

  const [datePicked, setDatePicked] = useState(time !== '');
  const likely =
    datePicked || minutes === null ? undefined : likelyDate?.(minutes);
  useEffect(() => {
    if (likely) {
      setValue(`${name}.date`, likely);
    }
  }, [likely, name, setValue]);

  function recheck(): void {
    if (getFieldState(timeName).invalid) {
      void trigger(timeName);
    }
  }

  function chooseHalf(from: number): void {
    if (typed) {
      setValue(timeName, formatTimeOfDay(from + (typed.minutes % NOON)), {
        shouldDirty: true,
      });
      recheck();
    }
  }

  return (
    <Column gap="sm">
      <FieldFrame name={timeName} label={label} hint={hint}>
        <Column gap="sm">
          <DateBox
            name={`${name}.date`}
            label={t('moment.dateOf', { label })}
            onPick={() => {
              setDatePicked(true);
              recheck();
            }}
            {...limits}
          />
          <Row>
            <TextBox
              name={timeName}
              label={label}
              holds="time"
              placeholder={t('moment.example')}
              selectTextOnFocus
              style={styles.time}
            />
            {HALVES.map(half => (
              <Chip
                key={half.label}
                label={half.label}
                chosen={
                  minutes !== null && minutes - (minutes % NOON) === half.from
                }
                disabled={!typed}
                onPress={() => chooseHalf(half.from)}
              />
            ))}
          </Row>
        </Column>
      </FieldFrame>
      {passes.length > 1 && (
        <ChipsField
          name={`${name}.pass`}
          label={t('moment.whichPass')}
          onChoose={recheck}
          choices={passes.map((at, index) => ({
            value: String(index),
            label: t(index === 0 ? 'moment.firstPass' : 'moment.secondPass', {
              zone: zoneAbbreviation(zone, at),
            }),
          }))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1 },
});
