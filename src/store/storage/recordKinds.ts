import { z } from 'zod';
import { preferencesSchema } from '../../domain/preferences';
import {
  driverSchema,
  dutyEntrySchema,
  logDaySchema,
} from '../../domain/records';
import { reportSchema } from '../../domain/report';
import { signatureSchema } from '../../domain/signature';
import type { LogDate } from '../../domain/time';

/** All that storage knows about one kind of record. */
interface RecordKind<Value, Name extends string> {
  /** What follows the kind's name in a key, as a regular expression. */
  path: string;
  schema: z.ZodType<Value>;
  /** Whether a value belongs under the date in its key. */
  isFiledRight?(value: Value, date: LogDate): boolean;
  /**
   * The date index's lists that a record's date goes on, and when. The list
   * named after the kind says which of its records exist.
   */
  listings?: Record<Name, (value: Value) => boolean>;
}

function kind<Value, Name extends string = never>(
  description: RecordKind<Value, Name>,
): RecordKind<Value, Name> {
  return description;
}

const DATED = '/\\d{4}-\\d\\d-\\d\\d';

export const RECORD_KINDS = {
  driver: kind({ path: '', schema: driverSchema }),
  preferences: kind({ path: '', schema: preferencesSchema }),
  // Entries and reports are filed by UTC date, which no change of zone can move.
  entries: kind({
    path: DATED,
    schema: z.array(dutyEntrySchema),
    isFiledRight: (entries, date) =>
      entries.every(
        ({ startAt }, index) =>
          startAt.startsWith(date) &&
          startAt > (entries[index - 1]?.startAt ?? ''),
      ),
    listings: { entries: entries => entries.length > 0 },
  }),
  day: kind({
    path: DATED,
    schema: logDaySchema,
    isFiledRight: (day, date) => day.date === date,
    listings: {
      day: () => true,
      trip: day => Boolean(day.tripChanges?.length),
      signed: day => Boolean(day.signed),
      sent: day => Boolean(day.sentAt),
    },
  }),
  reports: kind({
    path: DATED,
    schema: z.array(reportSchema),
    isFiledRight: (reports, date) =>
      reports.every(({ at }) => at.startsWith(date)),
    listings: {
      reports: () => true,
      toReview: reports =>
        reports.some(({ corrections }) =>
          corrections.some(each => each.awaitsReview),
        ),
    },
  }),
  signature: kind({
    path: `${DATED}(/[\\w-]{1,64}){0,2}`,
    schema: signatureSchema,
  }),
  /** The text of a record that couldn't be read, or null if it was missing. */
  damaged: kind({
    path: '/\\w{1,8}/[\\w/-]{1,200}',
    schema: z.string().nullable(),
  }),
};

type Kinds = typeof RECORD_KINDS;
export type Kind = keyof Kinds;
export type ValueOf<K extends Kind> = z.infer<Kinds[K]['schema']>;
export type Listing = {
  [K in Kind]: keyof NonNullable<Kinds[K]['listings']>;
}[Kind];

export function describeKind(name: Kind): RecordKind<unknown, Listing> {
  return RECORD_KINDS[name] as RecordKind<unknown, Listing>;
}
