import CRC32 from 'crc-32';
import { z } from 'zod';
import {
  inspectionSchema,
  type Inspection,
  type InspectionRef,
  type ItemCode,
} from '../../domain/inspection';
import { preferencesSchema } from '../../domain/preferences';
import {
  driverSchema,
  dutyEntrySchema,
  logDaySchema,
} from '../../domain/records';
import { signatureSchema } from '../../domain/signature';
import type { LogDate } from '../../domain/time';

/** Of stored data and backup files alike. Raise it with a migration. */
export const FORMAT = 1;

const SCHEMAS = {
  driver: driverSchema,
  preferences: preferencesSchema,
  entries: z.array(dutyEntrySchema),
  day: logDaySchema,
  reports: z.array(inspectionSchema),
  signature: signatureSchema,
  /** The text of a record that couldn't be read, or null if it was missing. */
  damaged: z.string().nullable(),
};

type Kind = keyof typeof SCHEMAS;
type Single = 'driver' | 'preferences';

export type RecordKey = Single | `${Exclude<Kind, Single>}/${string}`;

type KindOf<K extends RecordKey> = K extends `${infer Prefix}/${string}`
  ? Prefix & Kind
  : K & Kind;
export type ValueAt<K extends RecordKey> = z.infer<(typeof SCHEMAS)[KindOf<K>]>;

/** A key with a value that fits it. */
export type StoredRecord = {
  [K in Kind]: {
    key: K extends Single ? K : `${K}/${string}`;
    value: z.infer<(typeof SCHEMAS)[K]>;
  };
}[Kind];

// Entries and reports are filed by UTC date, which no change of zone can move.
export const entriesKey = (utcDate: LogDate): `entries/${string}` =>
  `entries/${utcDate}`;
export const reportsKey = (utcDate: LogDate): `reports/${string}` =>
  `reports/${utcDate}`;
export const dayKey = (date: LogDate): `day/${string}` => `day/${date}`;

export type SignatureKey = `signature/${string}`;

export function filingDate(instant: string): LogDate {
  return instant.slice(0, 10);
}

export function daySignatureKey(date: LogDate): SignatureKey {
  return `signature/${date}`;
}

/** The driver's signature or, given an item, that of its correction. */
export function reportSignatureKey(
  { at, id }: InspectionRef,
  corrected?: ItemCode,
): SignatureKey {
  return `signature/${filingDate(at)}/${id}/${corrected ?? 'driver'}`;
}

export function signatureKeysOf(report: Inspection): SignatureKey[] {
  return [
    reportSignatureKey(report),
    ...report.corrections.map(({ itemCode }) =>
      reportSignatureKey(report, itemCode),
    ),
  ];
}

const KEY_PATTERN =
  /^(damaged\/\w{1,8}\/)?(driver|preferences|(entries|day|reports)\/\d{4}-\d\d-\d\d|signature\/\d{4}-\d\d-\d\d(\/[\w-]{1,64}){0,2})$/;

export function isRecordKey(key: unknown): key is RecordKey {
  return typeof key === 'string' && KEY_PATTERN.test(key);
}

export function kindOf(key: RecordKey): Kind {
  return key.split('/', 1)[0] as Kind;
}

export function isOfKind<K extends Kind>(
  record: StoredRecord,
  kind: K,
): record is Extract<StoredRecord, { key: K | `${K}/${string}` }> {
  return kindOf(record.key) === kind;
}

/** The date that a record is filed under. Empty for the undated ones. */
export function dateIn(key: RecordKey): LogDate {
  return key.split('/')[1] ?? '';
}

/** Whether a key is a log day's record or its signature. */
export function isOfLogDay(key: RecordKey): boolean {
  return kindOf(key) === 'day' || key === daySignatureKey(dateIn(key));
}

/** Named after its content, so that later damage can't overwrite it. */
export function damagedCopy(key: RecordKey, text: string | null): StoredRecord {
  const digest = Math.abs(CRC32.str(text ?? '')).toString(36);
  return { key: `damaged/${digest}/${key}`, value: text };
}

export function originalKeyOf(copyKey: RecordKey): RecordKey {
  return copyKey.split('/').slice(2).join('/') as RecordKey;
}

function isFiledRight(record: StoredRecord): boolean {
  const date = dateIn(record.key);
  if (isOfKind(record, 'entries')) {
    return record.value.every(
      ({ startAt }, index, all) =>
        startAt.startsWith(date) && startAt > (all[index - 1]?.startAt ?? ''),
    );
  }
  if (isOfKind(record, 'reports')) {
    return record.value.every(({ at }) => at.startsWith(date));
  }
  return !isOfKind(record, 'day') || record.value.date === date;
}

/** Null if `value` isn't what belongs under `key`. */
export function checkRecord(
  key: RecordKey,
  value: unknown,
): StoredRecord | null {
  const parsed = SCHEMAS[kindOf(key)].safeParse(value);
  const record = { key, value: parsed.data } as StoredRecord;
  return parsed.success && isFiledRight(record) ? record : null;
}

/** Undefined if there is no text, or it isn't JSON. */
export function fromJson(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}
