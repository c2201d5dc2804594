import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DUTIES, type Duty } from '../../../domain/duty';
import type { EntryInput } from '../../../domain/edits/entries';
import type { DutyEntry } from '../../../domain/records';
import { minuteOf, type LogDate, type Minute } from '../../../domain/time';
import { whereaboutsAt } from '../../../domain/trip';
import {
  entryNotesSchema,
  typedEntryNotes,
} from '../../../shared/forms/EntryFields';
import {
  blankMoment,
  minuteMeant,
  pastMoment,
  problem,
  reject,
  type TypedMoment,
} from '../../../shared/forms/schemas';
import { useZodForm, type FormProps } from '../../../shared/forms/useZodForm';
import { useChangeStatus } from '../../../shared/hooks/useChangeStatus';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useSaveChange } from '../../../shared/hooks/useSaveChange';
import {
  useActions,
  useCurrentEntry,
  useDriver,
  useNow,
  useReadNow,
  useRecentLog,
} from '../../../store/hooks';

export const MINUTES_AGO = [0, 5, 15, 30] as const;

type TypedStatus = z.input<typeof entryNotesSchema> & {
  duty: Duty;
  /** Minutes ago, or "typed" for the time in `at`. */
  when: (typeof MINUTES_AGO)[number] | 'typed';
  at: TypedMoment;
};

/** A status change can't go before the latest entry. */
export function earliestChange(current: DutyEntry | undefined): Minute {
  return current ? minuteOf(current.startAt) : -Infinity;
}

/** Given `ending`, an entry before the current one, the change goes in after that entry. */
export function useStatusForm(
  duty: Duty,
  when: TypedStatus['when'],
  date: LogDate,
  ending?: DutyEntry,
): FormProps<TypedStatus, EntryInput> {
  const { t } = useTranslation();
  const { addEntry } = useActions();
  const [changeStatus, saveChange] = [useChangeStatus(), useSaveChange()];
  const timeText = useWhen();
  const log = useRecentLog();
  const { profile } = log.driver;
  const current = useCurrentEntry();
  const now = useReadNow();

  const common = entryNotesSchema.extend({ duty: z.enum(DUTIES) });
  const schema: z.ZodType<EntryInput, TypedStatus> = z
    .discriminatedUnion('when', [
      common.extend({
        when: z.literal(MINUTES_AGO),
        at: z.custom<TypedMoment>(),
      }),
      common.extend({ when: z.literal('typed'), at: pastMoment(profile, now) }),
    ])
    .transform((values, context) => {
      if (values.when !== 'typed') {
        return { ...values, at: now() - values.when };
      }
      const earliest = earliestChange(ending ?? current);
      return values.at < earliest
        ? reject(
            context,
            problem('beforeLatest', timeText(earliest)),
            'at',
            'time',
          )
        : values;
    });

  const form = useZodForm(schema, {
    ...typedEntryNotes(whereaboutsAt(log, useNow())),
    duty,
    when,
    at: blankMoment(date),
  });
  return {
    form,
    onSave: ending
      ? input =>
          saveChange(t('change.entrySaved'), confirmed =>
            addEntry(input, confirmed),
          )
      : changeStatus,
  };
}

/** Inside the form: the time that it would log so far. */
export function useChosenTime(): Minute {
  const { profile } = useDriver();
  const now = useNow();
  const [when, at] = useWatch<TypedStatus, ['when', 'at']>({
    name: ['when', 'at'],
  });
  return when === 'typed'
    ? Math.min(now, minuteMeant(profile, at) ?? now)
    : now - when;
}
