import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dateWithin } from '../../../domain/calendar';
import { odometerReadings } from '../../../domain/day/miles';
import type { Duty } from '../../../domain/duty';
import { berthDebt } from '../../../domain/hours/splitClaim';
import { clocksOf, hoursOf } from '../../../domain/log';
import { DAY } from '../../../domain/time';
import { Banner } from '../../../shared/components/Banner';
import { Chip } from '../../../shared/components/Chip';
import { IconDisc } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { EntryNotesFields } from '../../../shared/forms/EntryFields';
import { FormSheet } from '../../../shared/forms/FormSheet';
import { MomentField } from '../../../shared/forms/MomentField';
import { useWhen } from '../../../shared/hooks/useFormat';
import {
  useCurrentEntry,
  useDriver,
  useNow,
  useRecentLog,
  useToday,
} from '../../../store/hooks';
import { TripRow } from '../../trip';
import { useEntriesAhead } from '../hooks/useFutureEntries';
import {
  earliestChange,
  MINUTES_AGO,
  useChosenTime,
  useStatusForm,
} from '../hooks/useStatusForm';
import { FutureEntriesSheet } from './FutureEntriesSheet';

function WhenField(): ReactElement {
  const { t } = useTranslation();
  const { profile } = useDriver();
  const today = useToday();
  const { field } = useController({ name: 'when' });
  const now = useNow();
  const sinceLatest = now - earliestChange(useCurrentEntry());
  return (
    <>
      <Row wrap role="radiogroup" aria-label={t('today.when')}>
        {MINUTES_AGO.map(minutes => (
          <Chip
            key={minutes}
            label={
              minutes === 0
                ? t('today.now')
                : t('today.minutesAgo', { minutes })
            }
            chosen={field.value === minutes}
            disabled={minutes > sinceLatest}
            onPress={() => field.onChange(minutes)}
          />
        ))}
        <Chip
          label={t('today.otherTime')}
          chosen={field.value === 'typed'}
          onPress={() => field.onChange('typed')}
        />
      </Row>
      {field.value === 'typed' && (
        <MomentField
          name="at"
          label={t('entry.start')}
          calendar={profile}
          latest={today}
          likelyDate={time =>
            dateWithin(profile, time, now - DAY / 2, now) ?? today
          }
        />
      )}
    </>
  );
}

function NoHoursWarning(): ReactElement | null {
  const { t } = useTranslation();
  const log = useRecentLog();
  const at = useChosenTime();
  return clocksOf(log, at).canDrive.minutes === 0 ? (
    <Banner
      icon="alert-octagon"
      tone="danger"
      message={t('today.drivingWouldViolate')}
    />
  ) : null;
}

function OwedBerthWarning(): ReactElement | null {
  const { t } = useTranslation();
  const when = useWhen();
  const paidAt = berthDebt(hoursOf(useRecentLog()), useChosenTime())?.paidAt;
  return paidAt ? (
    <Banner
      icon="bed-outline"
      tone="danger"
      message={t('split.stayUntil', { time: when(paidAt) })}
    />
  ) : null;
}

interface StatusSheetProps {
  duty: Duty;
  onClose(): void;
}

export function StatusSheet(props: StatusSheetProps): ReactElement {
  const ahead = useEntriesAhead();
  return ahead.length > 0 ? (
    <FutureEntriesSheet entries={ahead} onClose={props.onClose} />
  ) : (
    <StatusForm {...props} />
  );
}

function StatusForm({ duty, onClose }: StatusSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useStatusForm(duty, 0, useToday());
  const log = useRecentLog();
  const readings = odometerReadings(log).filter(
    ({ vehicleId }) => vehicleId === log.driver.currentVehicleId,
  );
  const { icon, color } = DUTY_LOOK[duty];
  return (
    <FormSheet
      {...form}
      title={t(`duty.${duty}`)}
      leading={<IconDisc name={icon} color={color} />}
      onClose={onClose}
    >
      {duty === 'D' && <NoHoursWarning />}
      {duty !== 'SB' && <OwedBerthWarning />}
      <WhenField />
      <EntryNotesFields duty={duty} lastOdometer={readings.at(-1)?.miles} />
      <TripRow />
    </FormSheet>
  );
}
