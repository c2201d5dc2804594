import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { offeredDuties, type Duty } from '../../domain/duty';
import { formatNumber } from '../../domain/formatNumber';
import { parseMiles } from '../../domain/input/numbers';
import type { DutyEntry } from '../../domain/records';
import { Column, Row } from '../components/Layout';
import { DUTY_LOOK } from '../constants/dutyLook';
import { ChipsField } from './ChoiceFields';
import { LONGEST, optionalMiles, optionalText, placeText } from './schemas';
import { PlaceSuggestions, Suggestions } from './Suggestions';
import { TextField } from './TextField';

export const entryNotesSchema = z.object({
  location: placeText,
  odometer: optionalMiles(),
  remark: optionalText(LONGEST.note),
});

export function typedEntryNotes({
  location = '',
  odometer,
  remark = '',
}: Partial<DutyEntry>): z.input<typeof entryNotesSchema> {
  return { location, odometer: odometer?.toString() ?? '', remark };
}

const COMMON_REMARKS = {
  OFF: ['break', 'meal', 'parked', 'home'],
  SB: ['rest', 'parked'],
  D: ['loaded', 'empty', 'bobtail'],
  ON: ['preTrip', 'fuel', 'loading', 'unloading', 'postTrip', 'dropAndHook'],
  PC: ['toLodging', 'toMeal', 'toParking'],
  AG: ['livestock', 'crops', 'farmSupplies'],
  YM: ['toDock', 'dropAndHook'],
} as const;

export function DutyField({
  name,
  label,
  farmWork,
}: {
  name: string;
  label?: string;
  farmWork: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipsField
      name={name}
      label={label ?? t('entry.status')}
      choices={offeredDuties(farmWork).map(value => ({
        value,
        label: t(`duty.${value}`),
        icon: DUTY_LOOK[value].icon,
      }))}
    />
  );
}

export function LocationField({
  name = 'location',
}: {
  name?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <TextField
        name={name}
        label={t('entry.location')}
        placeholder={t('entry.townAndState')}
        holds="name"
        selectTextOnFocus
      />
      <PlaceSuggestions name={name} />
    </Column>
  );
}

/** Where, the odometer and why, with one-tap chips for the usual answers. */
export function EntryNotesFields({
  duty,
  lastOdometer = 0,
}: {
  duty: Duty;
  lastOdometer?: number;
}): ReactElement {
  const { t } = useTranslation();
  const miles = parseMiles(useWatch({ name: 'odometer' })) ?? Infinity;
  const odometerHint =
    miles < lastOdometer
      ? t('entry.belowLast', { miles: formatNumber(lastOdometer) })
      : undefined;
  // A remark is read by inspectors, so it goes into the log in English.
  const remarks = COMMON_REMARKS[duty].map(key => ({
    value: t(`remarks.${key}`, { lng: 'en' }),
    label: t(`remarks.${key}`),
  }));
  return (
    <Column gap="sm">
      <LocationField />
      <Row align="flex-start">
        <TextField name="remark" label={t('entry.remark')} fill />
        <TextField
          name="odometer"
          label={t('entry.odometer')}
          placeholder={t('common.optional')}
          hint={odometerHint}
          holds="digits"
          fill
        />
      </Row>
      <Suggestions name="remark" choices={remarks} />
    </Column>
  );
}
