import { instantSchema } from '../../domain/records';
import type { PickedFile } from '../../services/files';
import { FORMAT, type VersionedValue } from '../migrations/migrations';
import type { OnProgress } from '../outcomes';
import { isRecordKey, type StoredRecord } from '../storage/records';
import { fromJson, recordFrom } from '../storage/recordText';
import {
  addToChecksum,
  BACKUP_APP,
  BACKUP_FIELDS,
  BadBackup,
  LARGEST_BACKUP_MB,
  MEGABYTE,
} from './format';
import { RecordSplitter } from './recordSplitter';

const CHUNK_BYTES = 512 * 1024;

/** Any other file is turned away at its first name, however long it is. */
const OPENING = new RegExp(`^\\s*\\{\\s*"(${BACKUP_FIELDS.join('|')})"`);

type Head = Partial<Record<string, unknown>>;

/** The file's text, a piece at a time. No piece ends inside a character. */
async function readPiece(
  file: PickedFile,
  offset: number,
): Promise<{ text: string; end: number }> {
  let end = Math.min(file.size, offset + CHUNK_BYTES);
  if (end < file.size) {
    const next = await file.readBytes(end, 3);
    // In UTF-8, only these bytes continue a character.
    end += [...next, 0].findIndex(byte => byte < 0x80 || byte >= 0xc0);
  }
  return { text: await file.readText(offset, end - offset), end };
}

/**
 * Hands over a file's records a chunk at a time. Only when it resolves, to the time the backup
 * was made, is the file known to be whole. One that `wasChecked` isn't summed up again.
 */
export async function readBackup(
  file: PickedFile,
  onRecords: (records: StoredRecord[]) => Promise<void>,
  onProgress: OnProgress,
  wasChecked: boolean = false,
): Promise<string> {
  if (file.size > LARGEST_BACKUP_MB * MEGABYTE) {
    throw new BadBackup('tooLarge');
  }
  const splitter = new RecordSplitter();
  let checksum = 0;

  function checkedHead(): Head {
    const head = (fromJson(splitter.head) ??
      fromJson(splitter.head.replace(/\]?$/, ']}')) ??
      {}) as Head;
    if (
      head.app !== BACKUP_APP &&
      (head.app !== undefined || splitter.isClosed)
    ) {
      throw new BadBackup(
        splitter.head.includes(BACKUP_APP) ? 'changed' : 'foreign',
      );
    }
    if (Number(head.format) > FORMAT) {
      throw new BadBackup('tooNew');
    }
    return head;
  }

  function recordIn(text: string): StoredRecord {
    const {
      key,
      format = 1,
      value,
    } = JSON.parse(text) as { key?: unknown } & Partial<VersionedValue>;
    const record = isRecordKey(key) && recordFrom(key, { format, value });
    if (!record) {
      throw new Error('Not a record');
    }
    // The checksum covers the value as the file has it, before any migration.
    checksum = wasChecked
      ? 0
      : addToChecksum(checksum, { key: record.key, value });
    return record;
  }

  function recordsIn(text: string): StoredRecord[] {
    try {
      return splitter.take(text).map(recordIn);
    } catch {
      throw new BadBackup('changed');
    } finally {
      checkedHead();
    }
  }

  let offset = 0;
  do {
    const { text, end } = await readPiece(file, offset);
    if (offset === 0 && !OPENING.test(text)) {
      throw new BadBackup('foreign');
    }
    await onRecords(recordsIn(text));
    onProgress((offset = end) / file.size);
  } while (offset < file.size);

  if (!splitter.isClosed) {
    throw new BadBackup('cutOff');
  }
  const head = checkedHead();
  const createdAt = instantSchema.safeParse(head.createdAt).data;
  if (
    !createdAt ||
    !head.format ||
    (!wasChecked && head.checksum !== checksum)
  ) {
    throw new BadBackup('changed');
  }
  return createdAt;
}
