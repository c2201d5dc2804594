import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { dateAt, dayStart } from '../../../domain/calendar';
import { DUTIES, dutyOf, type Duty } from '../../../domain/duty';
import type { DutyEntry } from '../../../domain/records';
import { earlierOf, minuteOf, type LogDate } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import { RadioField } from '../../../shared/forms/ChoiceFields';
import {
  DutyField,
  EntryNotesFields,
  entryNotesSchema,
  typedEntryNotes,
} from '../../../shared/forms/EntryFields';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { MomentField } from '../../../shared/forms/MomentField';
import {
  pastMoment,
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
  useReadNow,
  useToday,
} from '../../../store/hooks';
import { storedEntry } from '../../../store/queries/entryQueries';
import { useQuery } from '../../../store/useQuery';

const PARTS = ['fromMidnight', 'whole'] as const;
type Part = (typeof PARTS)[number];

function EntryForm({
  entry,
  date,
  navigation,
}: { entry: DutyEntry; date?: LogDate } & Pick<
  RouteProps<'EditEntry'>,
  'navigation'
>): ReactElement {
  const { t } = useTranslation();
  const { profile, priorHours } = useDriver();
  const today = useToday();
  const { addEntry, editEntry, deleteEntry } = useActions();
  const saveChange = useSaveChange();
  const when = useWhen();
  const began = minuteOf(entry.startAt);
  const midnight = date ? dayStart(profile, date) : began;
  const earliest = earlierOf(
    useFirstUnlockedDate(),
    date ?? dateAt(profile, began),
  );
  const beganOnLockedDay = dateAt(profile, began) < earliest;
  const form = useZodForm(
    entryNotesSchema.extend({
      duty: z.enum(DUTIES),
      at: pastMoment(profile, useReadNow()),
      part: z.enum(PARTS),
    }),
    typedPart(began < midnight ? 'fromMidnight' : 'whole'),
  );
  const fromMidnight = form.watch('part') === 'fromMidnight';
  const isOpeningRest =
    !fromMidnight && entry.startAt === priorHours?.restBeganAt;

  function typedPart(part: Part): ReturnType<typeof typedEntryNotes> & {
    duty: Duty;
    at: TypedMoment;
    part: Part;
  } {
    const whole = part === 'whole';
    return {
      ...typedEntryNotes(whole ? entry : { location: entry.location }),
      duty: dutyOf(entry),
      at: typedMoment(profile, whole ? began : midnight),
      part,
    };
  }

  const remove = (): Promise<unknown> =>
    saveChange(
      t('change.entryDeleted'),
      confirmed => deleteEntry(entry, confirmed),
      'delete',
    );

  return (
    <FormScreen
      title={t('entry.edit')}
      subtitle={t('entry.homeTime')}
      form={form}
      onSave={input =>
        saveChange(t('change.entrySaved'), confirmed =>
          fromMidnight
            ? addEntry(input, confirmed)
            : editEntry(entry, input, confirmed),
        )
      }
      alternative={
        isOpeningRest || fromMidnight
          ? undefined
          : {
              kind: 'quietDanger',
              icon: 'trash-can-outline',
              label: t('entry.delete'),
              run: remove,
            }
      }
    >
      {began < midnight && (
        <RadioField
          name="part"
          label={t('entry.whichPart')}
          onChoose={part => form.reset(typedPart(part as 'whole'))}
          choices={[
            { value: 'fromMidnight', label: t('entry.fromMidnight') },
            ...(beganOnLockedDay
              ? []
              : [
                  {
                    value: 'whole',
                    label: t('entry.whole', { time: when(began) }),
                  },
                ]),
          ]}
        />
      )}
      {entry.locationCopiedBy === 'voice' && !fromMidnight && (
        <Banner
          icon="map-marker-question-outline"
          tone="warning"
          message={t('entry.voiceLocation')}
        />
      )}
      {isOpeningRest ? (
        <Banner
          icon="history"
          message={t('refusals.isOpeningRest')}
          action={{
            label: t('common.change'),
            onPress: () => navigation.replace('PriorHours'),
          }}
        />
      ) : (
        <>
          <DutyField
            name="duty"
            farmWork={profile.farmWork || entry.special === 'AG'}
          />
          <MomentField
            name="at"
            label={t('entry.start')}
            calendar={profile}
            earliest={earliest}
            latest={today}
          />
        </>
      )}
      <EntryNotesFields duty={form.watch('duty')} />
      {!fromMidnight && (
        <Button
          kind="quiet"
          icon="gavel"
          label={t('claims.title')}
          onPress={() => navigation.navigate('Exceptions', { at: began })}
        />
      )}
    </FormScreen>
  );
}

export function EditEntryScreen({
  route,
  navigation,
}: RouteProps<'EditEntry'>): ReactElement {
  const { t } = useTranslation();
  const { id, startAt } = route.params.entry;
  const query = useQuery(storedEntry, id, startAt);
  // The form keeps the entry that it opened with, while it saves or deletes it.
  const [entry, setEntry] = useState<DutyEntry>();
  if (!entry && query.data) {
    setEntry(query.data);
  }
  if (entry) {
    return (
      <EntryForm
        entry={entry}
        date={route.params.date}
        navigation={navigation}
      />
    );
  }
  return query.data === null ? (
    <Screen title={t('entry.edit')}>
      <Note>{t('refusals.gone')}</Note>
    </Screen>
  ) : (
    <PendingScreen title={t('entry.edit')} query={query} />
  );
}
