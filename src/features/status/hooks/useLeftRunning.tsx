import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dateAt, dateWithin } from '../../../domain/calendar';
import { dutyOf } from '../../../domain/duty';
import { leftRunning, type LeftRunning } from '../../../domain/leftRunning';
import { clocksOf } from '../../../domain/log';
import { DAY, minuteOf } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import type { Notice } from '../../../shared/components/Banner';
import { DutyField, LocationField } from '../../../shared/forms/EntryFields';
import { FormSheet } from '../../../shared/forms/FormSheet';
import { MomentField } from '../../../shared/forms/MomentField';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useOnForeground } from '../../../shared/hooks/useOnForeground';
import {
  useClocks,
  useDriver,
  useNow,
  useReadNow,
  useRecentLog,
  useToday,
} from '../../../store/hooks';
import { useStatusForm } from './useStatusForm';

function EndedSheet({
  entry,
  endedAt,
  message,
  onClose,
}: LeftRunning & {
  message: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { profile } = useDriver();
  const today = useToday();
  const start = minuteOf(entry.startAt);
  const began = dateAt(profile, start);
  const form = useStatusForm(
    'OFF',
    'typed',
    began,
    endedAt ? entry : undefined,
  );
  return (
    <FormSheet {...form} title={t('leftRunning.title')} onClose={onClose}>
      <Note>{`${message} ${t('leftRunning.closeIfRight')}`}</Note>
      <MomentField
        name="at"
        label={t('entry.end')}
        calendar={profile}
        earliest={began}
        likelyDate={time =>
          dateWithin(profile, time, start, start + DAY) ?? began
        }
        latest={today}
      />
      <DutyField
        name="duty"
        label={t('leftRunning.then')}
        farmWork={profile.farmWork}
      />
      <LocationField />
    </FormSheet>
  );
}

/** Asks when a status really ended: by a banner, and outright when the app is opened. */
export function useLeftRunning(): { notice: Notice | null; sheet?: ReactNode } {
  const { t } = useTranslation();
  const when = useWhen();
  const log = useRecentLog();
  const readNow = useReadNow();
  const overlong = leftRunning(log, useClocks(), useNow());
  const idIfCurrent = (found?: LeftRunning): string | undefined =>
    found?.endedAt ? undefined : found?.entry.id;
  const [askingAbout, setAskingAbout] = useState(idIfCurrent(overlong));
  useOnForeground(() => {
    const now = readNow();
    setAskingAbout(idIfCurrent(leftRunning(log, clocksOf(log, now), now)));
  });
  if (!overlong) {
    return { notice: null };
  }

  const { entry, endedAt } = overlong;
  const message = t(endedAt ? 'leftRunning.ended' : 'leftRunning.message', {
    duty: t(`duty.${dutyOf(entry)}`),
    time: when(minuteOf(entry.startAt)),
    end: endedAt && when(endedAt),
  });
  return {
    notice: {
      icon: 'timer-alert-outline',
      tone: 'danger',
      message,
      action: {
        label: t('leftRunning.mend'),
        onPress: () => setAskingAbout(entry.id),
      },
    },
    sheet: askingAbout === entry.id && (
      <EndedSheet
        {...overlong}
        message={message}
        onClose={() => setAskingAbout(undefined)}
      />
    ),
  };
}
