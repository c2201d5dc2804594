import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { dateAt, dateWithin } from '../../../domain/calendar';
import { clocksOf } from '../../../domain/log';
import type { DutyEntry } from '../../../domain/records';
import { DAY, minuteOf } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import type { Notice } from '../../../shared/components/Banner';
import { DutyField, LocationField } from '../../../shared/forms/EntryFields';
import { FormSheet } from '../../../shared/forms/FormSheet';
import { MomentField } from '../../../shared/forms/MomentField';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useOnForeground } from '../../../shared/hooks/useOnForeground';
import {
  useCurrentEntry,
  useDriver,
  useFromClocks,
  useReadNow,
  useRecentLog,
  useToday,
} from '../../../store/hooks';
import { useStatusForm } from './useStatusForm';

function EndedSheet({
  entry,
  message,
  onClose,
}: {
  entry: DutyEntry;
  message: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { profile } = useDriver();
  const today = useToday();
  const start = minuteOf(entry.startAt);
  const began = dateAt(profile, start);
  const form = useStatusForm('OFF', 'typed', began);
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
  const entry = useCurrentEntry();
  const readNow = useReadNow();
  const since = useFromClocks(clocks => clocks.leftRunningSince);
  const [askingAbout, setAskingAbout] = useState(since);
  useOnForeground(() =>
    setAskingAbout(clocksOf(log, readNow()).leftRunningSince),
  );

  if (since === null || !entry) {
    return { notice: null };
  }
  const message = t('leftRunning.message', {
    duty: t(`duty.${entry.status}`),
    time: when(since),
  });
  return {
    notice: {
      icon: 'timer-alert-outline',
      tone: 'danger',
      message,
      action: {
        label: t('leftRunning.mend'),
        onPress: () => setAskingAbout(since),
      },
    },
    sheet: askingAbout === since && (
      <EndedSheet
        entry={entry}
        message={message}
        onClose={() => setAskingAbout(null)}
      />
    ),
  };
}
