import { fromFormat1 } from './fromFormat1';

/** Turns one record's value into the next format's. It throws on a value that it can't read. */
type Migration = (key: string, value: unknown) => unknown;

/** The first turns format 1 into 2, and so on. A released one never changes. */
const MIGRATIONS: Migration[] = [fromFormat1];

/** Of stored records and backup files alike. */
export const FORMAT = MIGRATIONS.length + 1;

export interface VersionedValue {
  format: number;
  value: unknown;
}

/** A stored row that names no format is a bare value of format 1. */
export function versioned(row: unknown): VersionedValue {
  const { format } = (row ?? {}) as Partial<VersionedValue>;
  return format ? (row as VersionedValue) : { format: 1, value: row };
}

/** The value in today's format. Undefined if it doesn't fit the format that it names. */
export function migrate(
  key: string,
  { format, value }: VersionedValue,
): unknown {
  if (!Number.isInteger(format) || format < 1 || format > FORMAT) {
    return undefined;
  }
  try {
    return MIGRATIONS.slice(format - 1).reduce(
      (older, migration) => migration(key, older),
      value,
    );
  } catch {
    return undefined;
  }
}
