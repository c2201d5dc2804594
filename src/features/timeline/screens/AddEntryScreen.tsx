import { useEffect, useRef, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { dateWithin, dayStart } from '../../../domain/calendar';
import { DUTIES } from '../../../domain/duty';
import {
  DAY,
  earlierOf,
  formatDuration,
  type LogDate,
  type Minute,
} from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import type { RouteProps } from '../../../shared/constants/routes';
import { CheckField } from '../../../shared/forms/ChoiceFields';
import {
  DutyField,
  EntryNotesFields,
  entryNotesSchema,
  typedEntryNotes,
} from '../../../shared/forms/EntryFields';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { MomentField } from '../../../shared/forms/MomentField';
import {
  blankMoment,
  minuteMeant,
  pastMoment,
  problem,
  reject,
  typedMoment,
  type TypedMoment,
} from '../../../shared/forms/schemas';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useSaveChange } from '../../../shared/hooks/useSaveChange';
import {
  useActions,
  useDriver,
  useFirstUnlockedDate,
  useNow,
  useReadNow,
  useToday,
} from '../../../store/hooks';
import { nextChangeAfter, placeAt } from '../../../store/queries/entryQueries';
import { useQuery } from '../../../store/useQuery';

/** An entry with no end can reach much further than the driver means it to. */
function RunsUntil({ start }: { start: Minute }): ReactElement | null {
  const { t } = useTranslation();
  const when = useWhen();
  const now = useNow();
  const { data: next, matchesArgs } = useQuery(nextChangeAfter, start);
  if (next === undefined || !matchesArgs || start > now) {
    return null;
  }
  const length = formatDuration((next ?? now) - start);
  return (
    <Note room="tight">
      {next === null
        ? t('entry.runsToNow', { length })
        : t('entry.runsUntil', { length, time: when(next) })}
    </Note>
  );
}

/** Until the driver types a place, it follows the start time: the town that the log had reached by then. */
function PlaceAt({ at }: { at: Minute }): null {
  const { setValue, getValues } = useFormContext();
  const { data: place } = useQuery(placeAt, at);
  const offered = useRef('');
  useEffect(() => {
    if (place !== undefined && getValues('location') === offered.current) {
      setValue('location', (offered.current = place));
    }
  }, [getValues, place, setValue]);
  return null;
}

export function AddEntryScreen({
  route,
}: RouteProps<'AddEntry'>): ReactElement {
  const { date, at } = route.params;
  const { t } = useTranslation();
  const { profile } = useDriver();
  const today = useToday();
  const { addEntry, insertStretch } = useActions();
  const saveChange = useSaveChange();
  const earliest = earlierOf(date, useFirstUnlockedDate());

  const moment = pastMoment(profile, useReadNow());
  const entry = entryNotesSchema.extend({ duty: z.enum(DUTIES), at: moment });
  const schema = z
    .discriminatedUnion('ends', [
      entry.extend({ ends: z.literal(false), end: z.custom<TypedMoment>() }),
      entry.extend({ ends: z.literal(true), end: moment }),
    ])
    .transform((values, context) =>
      values.ends && values.end <= values.at
        ? reject(context, problem('endNotAfterStart'), 'end', 'time')
        : values,
    );
  const form = useZodForm(schema, {
    ...typedEntryNotes({}),
    duty: 'OFF',
    at: at === undefined ? blankMoment(date) : typedMoment(profile, at),
    ends: false,
    end: blankMoment(date),
  });
  const [typedStart, ends] = form.watch(['at', 'ends']);
  const start = minuteMeant(profile, typedStart);
  const likelyEndDate = (time: number): LogDate =>
    (start && dateWithin(profile, time, start, start + DAY / 2)) ||
    typedStart.date;

  return (
    <FormScreen
      aboveButton={!ends && start !== undefined && <RunsUntil start={start} />}
      title={t('entry.add')}
      subtitle={t('entry.homeTime')}
      form={form}
      onSave={input =>
        saveChange(t('change.entrySaved'), confirmed =>
          input.ends
            ? insertStretch(input, input.end, confirmed)
            : addEntry(input, confirmed),
        )
      }
    >
      <DutyField name="duty" farmWork={profile.farmWork} />
      <MomentField
        name="at"
        label={t('entry.start')}
        calendar={profile}
        earliest={earliest}
        latest={today}
      />
      <CheckField name="ends" label={t('entry.ends')} />
      {ends && (
        <MomentField
          name="end"
          likelyDate={likelyEndDate}
          label={t('entry.end')}
          calendar={profile}
          earliest={earliest}
          latest={today}
        />
      )}
      <PlaceAt at={start ?? dayStart(profile, date)} />
      <EntryNotesFields duty={form.watch('duty')} />
    </FormScreen>
  );
}
