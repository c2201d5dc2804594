import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DUTIES } from '../../../domain/duty';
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
  pastMoment,
  problem,
  reject,
  typedMoment,
  type TypedMoment,
} from '../../../shared/forms/schemas';
import { useZodForm } from '../../../shared/forms/useZodForm';
import type { RouteProps } from '../../../shared/types/navigation';
import {
  useActions,
  useDriver,
  useReadNow,
  useToday,
} from '../../../store/hooks';
import { useSaveEntry } from '../hooks/useSaveEntry';

export function AddEntryScreen({
  route,
}: RouteProps<'AddEntry'>): ReactElement {
  const { date, at, location } = route.params;
  const { t } = useTranslation();
  const { profile } = useDriver();
  const today = useToday();
  const { addEntry, insertStretch } = useActions();
  const saveEntry = useSaveEntry();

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
    ...typedEntryNotes({ location }),
    duty: 'OFF',
    at: at === undefined ? blankMoment(date) : typedMoment(profile, at),
    ends: false,
    end: blankMoment(date),
  });

  return (
    <FormScreen
      title={t('entry.add')}
      subtitle={t('entry.homeTime')}
      form={form}
      onSave={input =>
        saveEntry(mayReplace =>
          input.ends
            ? insertStretch(input, input.end, mayReplace)
            : addEntry(input, mayReplace),
        )
      }
    >
      <DutyField name="duty" />
      <MomentField
        name="at"
        label={t('entry.start')}
        calendar={profile}
        latest={today}
      />
      <CheckField name="ends" label={t('entry.ends')} />
      {form.watch('ends') && (
        <MomentField
          name="end"
          label={t('entry.end')}
          calendar={profile}
          latest={today}
        />
      )}
      <EntryNotesFields duty={form.watch('duty')} />
    </FormScreen>
  );
}
