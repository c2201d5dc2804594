import { checksumOf } from '../storage/recordText';

/**
 * A backup is one JSON object:
 * `{ app, format, createdAt, records: [{ key, format, value }], checksum }`.
 */
export const BACKUP_APP = 'Fourline';
export const BACKUP_FIELDS = [
  'app',
  'format',
  'createdAt',
  'records',
  'checksum',
];

export const LARGEST_BACKUP_MB = 250;
export const MEGABYTE = 1024 * 1024;

export type BackupFault =
  | 'foreign'
  | 'cutOff'
  | 'changed'
  | 'tooNew'
  | 'tooLarge'
  | 'wouldBeTooLarge';

export class BadBackup extends Error {
  constructor(readonly fault: BackupFault) {
    super(`The backup can't be used: ${fault}`);
    this.name = 'BadBackup';
  }
}

function withSortedKeys(_name: string, value: unknown): unknown {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;
}

/**
 * Adds a record to the checksum. It follows the content and not its layout or
 * order, so a reformatted file passes and an altered one doesn't.
 */
export function addToChecksum(
  checksum: number,
  { key, value }: { key: string; value: unknown },
): number {
  const digest = checksumOf(key + JSON.stringify(value, withSortedKeys));
  return (checksum + digest + 2 ** 32) % 2 ** 32;
}
