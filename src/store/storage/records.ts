import CRC32 from 'crc-32';
import type { PriorHours } from '../../domain/records';
import type { ItemCode, Report, ReportRef } from '../../domain/report';
import type { LogDate } from '../../domain/time';
import { RECORD_KINDS, type Kind, type ValueOf } from './recordKinds';

type Single = 'driver' | 'preferences';
type KeyOf<K extends Kind> = K extends Single ? K : `${K}/${string}`;

export type RecordKey = KeyOf<Kind>;
export type SignatureKey = KeyOf<'signature'>;

export type ValueAt<Key extends RecordKey> = ValueOf<
  Key extends `${infer Prefix}/${string}` ? Prefix & Kind : Key & Kind
>;

/** A key with a value that fits it. */
export type StoredRecord = {
  [K in Kind]: { key: KeyOf<K>; value: ValueOf<K> };
}[Kind];

export const entriesKey = (utcDate: LogDate): KeyOf<'entries'> =>
  `entries/${utcDate}`;
export const reportsKey = (utcDate: LogDate): KeyOf<'reports'> =>
  `reports/${utcDate}`;
export const dayKey = (date: LogDate): KeyOf<'day'> => `day/${date}`;

export function filingDate(instant: string): LogDate {
  return instant.slice(0, 10);
}

export function daySignatureKey(date: LogDate): SignatureKey {
  return `signature/${date}`;
}

export function priorHoursSignatureKey({
  restBeganAt,
}: PriorHours): SignatureKey {
  return `signature/${filingDate(restBeganAt)}/prior-hours`;
}

/** The driver's signature or, given an item, that of its correction. */
export function reportSignatureKey(
  { at, id }: ReportRef,
  corrected?: ItemCode,
): SignatureKey {
  return `signature/${filingDate(at)}/${id}/${corrected ?? 'driver'}`;
}

export function signatureKeysOf(report: Report): SignatureKey[] {
  return [
    reportSignatureKey(report),
    ...report.corrections.map(({ itemCode }) =>
      reportSignatureKey(report, itemCode),
    ),
  ];
}

const KEY_PATTERN = new RegExp(
  `^(${Object.entries(RECORD_KINDS)
    .map(([name, { path }]) => name + path)
    .join('|')})$`,
);

export function isRecordKey(key: unknown): key is RecordKey {
  return (
    typeof key === 'string' &&
    KEY_PATTERN.test(key) &&
    (!key.startsWith('damaged/') || isRecordKey(originalKeyOf(key)))
  );
}

export function kindOf(key: RecordKey): Kind {
  return key.split('/', 1)[0] as Kind;
}

export function isOfKind<K extends Kind>(
  record: StoredRecord,
  kind: K,
): record is Extract<StoredRecord, { key: KeyOf<K> }> {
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

export function originalKeyOf(copyKey: string): RecordKey {
  return copyKey.split('/').slice(2).join('/') as RecordKey;
}
