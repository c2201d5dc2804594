import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isRest } from '../../../domain/duty';
import type { PriorHoursInput } from '../../../domain/edits/priorHours';
import { priorMinutesByDate } from '../../../domain/log';
import type { DutyEntry } from '../../../domain/records';
import { formatDuration, minuteOf } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { PendingScreen } from '../../../shared/components/Pending';
import { PriorHoursFields } from '../../../shared/forms/driver/PriorHoursFields';
import { priorHoursSchema } from '../../../shared/forms/driver/priorHoursSchema';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { blankMoment, typedMoment } from '../../../shared/forms/schemas';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import {
  useActions,
  useDriver,
  useReadNow,
  useToday,
} from '../../../store/hooks';
import { firstEntry } from '../../../store/queries/dateRangeQueries';
import { useQuery } from '../../../store/useQuery';

function PriorHoursForm({ first }: { first: DutyEntry | null }): ReactElement {
  const { t } = useTranslation();
  const driver = useDriver();
  const { profile, priorHours } = driver;
  const today = useToday();
  const navigation = useNavigation();
  const { savePriorHours } = useActions();
  const announce = useAnnounceChange();
  const began = first
    ? typedMoment(profile, minuteOf(first.startAt))
    : blankMoment(today);
  const priorMinutes = Object.entries(priorMinutesByDate(driver));
  const schema = z.object({
    priorHours: priorHoursSchema(profile, useReadNow()),
  });
  const form = useZodForm(schema, {
    priorHours: {
      rest: isRest(first?.status) ? began : blankMoment(began.date),
      location: first?.location ?? '',
      hours: Object.fromEntries(
        priorMinutes.map(([date, minutes]) => [date, formatDuration(minutes)]),
      ),
    },
  });
  const save = async (input: PriorHoursInput | null): Promise<void> =>
    announce(
      t(input ? 'priorHours.saved' : 'priorHours.removed'),
      await savePriorHours(input),
    );

  return (
    <FormScreen
      title={t('priorHours.title')}
      form={form}
      onSave={values => save(values.priorHours)}
      alternative={
        priorHours && {
          kind: 'quietDanger',
          label: t('priorHours.remove'),
          run: () => save(null),
        }
      }
    >
      <Note>{t('priorHours.settingsHint')}</Note>
      {priorHours && !form.formState.isDirty && (
        <Button
          kind="secondary"
          icon="draw-pen"
          label={t(priorHours.signed ? 'signAgain.go' : 'priorHours.sign')}
          onPress={() => navigation.navigate('SignPriorHours')}
        />
      )}
      <PriorHoursFields calendar={profile} today={today} />
    </FormScreen>
  );
}

export function PriorHoursScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useQuery(firstEntry);
  return query.data === undefined ? (
    <PendingScreen title={t('priorHours.title')} query={query} />
  ) : (
    <PriorHoursForm first={query.data} />
  );
}
