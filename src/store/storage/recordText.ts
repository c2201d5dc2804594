import {
  FORMAT,
  migrate,
  versioned,
  type VersionedValue,
} from '../migrations/migrations';
import { describeKind } from './recordKinds';
import { dateIn, kindOf, type RecordKey, type StoredRecord } from './records';

import CRC32 from 'crc-32';

/** Undefined if there is no text, or it isn't JSON. */
export function fromJson(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

/**
 * The one way in for values from storage and from backups: migrate, then check.
 * Null if the value isn't what belongs under `key`.
 */
export function recordFrom(
  key: RecordKey,
  saved: VersionedValue,
): StoredRecord | null {
  const { schema, isFiledRight } = describeKind(kindOf(key));
  const { success, data: value } = schema.safeParse(migrate(key, saved));
  return success && (isFiledRight?.(value, dateIn(key)) ?? true)
    ? ({ key, value } as StoredRecord)
    : null;
}

export function recordFromText(
  key: RecordKey,
  text: string | null,
): StoredRecord | null {
  return recordFrom(key, versioned(fromJson(text)));
}

/** Each row names its own format, so old and new rows can lie side by side. */
export function textOf({ value }: StoredRecord): string {
  return JSON.stringify({ format: FORMAT, value });
}

/** CRC-32 of a text's UTF-8. */
export function checksumOf(text: string): number {
  return CRC32.buf(new TextEncoder().encode(text));
}
