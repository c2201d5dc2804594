import { JSONParser, TokenType } from '@streamparser/json';
import { instantSchema } from '../../domain/records';
import type { PickedFile } from '../../services/files';
import { FORMAT, type VersionedValue } from '../migrations/migrations';
import type { OnProgress } from '../outcomes';
import { isRecordKey, type StoredRecord } from '../storage/records';
import { recordFrom } from '../storage/recordText';
import {
  addToChecksum,
  BACKUP_APP,
  BACKUP_FIELDS,
  BadBackup,
  LARGEST_BACKUP_MB,
} from './format';

const CHUNK_BYTES = 256 * 1024;
/** Android can write a row of 2 MB but not read it back. */
const LARGEST_RECORD_BYTES = 1024 * 1024;

type Head = Record<string, unknown>;

/** A record, beside its value as the file has it, which is what the checksum covers. */
interface FileRecord {
  record: StoredRecord;
  key: string;
  value: unknown;
}

function fileRecordFrom(item: unknown): FileRecord {
  const {
    key,
    format = 1,
    value,
  } = (item ?? {}) as { key?: unknown } & Partial<VersionedValue>;
  const record = isRecordKey(key) ? recordFrom(key, { format, value }) : null;
  if (!record) {
    throw new Error('Not a record');
  }
  return { record, key: record.key, value };
}

/** Fills `head` and `records` as bytes arrive, and throws at the first fault. */
function createParser(head: Head, records: FileRecord[]): JSONParser {
  const parser = new JSONParser({
    paths: BACKUP_FIELDS.map(name =>
      name === 'records' ? '$.records.*' : `$.${name}`,
    ),
    keepStack: false,
  });
  // Any other JSON is turned away at its first name, however long it is.
  let tokensSeen = 0;
  parser.onToken = ({ token, value }) => {
    tokensSeen++;
    if (
      (tokensSeen === 1 && token !== TokenType.LEFT_BRACE) ||
      (tokensSeen === 2 && !BACKUP_FIELDS.includes(String(value)))
    ) {
      throw new BadBackup('foreign');
    }
  };
  parser.onValue = ({ key, value, stack }) => {
    if (stack.length > 1) {
      records.push(fileRecordFrom(value));
      return;
    }
    head[String(key)] = value;
    if (key === 'app' && value !== BACKUP_APP) {
      throw new BadBackup('foreign');
    }
    if (head.app && Number(head.format) > FORMAT) {
      throw new BadBackup('tooNew');
    }
  };
  return parser;
}

/**
 * Hands over a file's records a chunk at a time. Only when it resolves, to the
 * time the backup was made, is the file known to be whole.
 */
export async function readBackup(
  file: PickedFile,
  onRecords: (records: StoredRecord[]) => Promise<void> | void,
  onProgress: OnProgress,
): Promise<string> {
  if (file.size > LARGEST_BACKUP_MB * 1024 * 1024) {
    throw new BadBackup('tooLarge');
  }
  const head: Head = {};
  const parsed: FileRecord[] = [];
  const parser = createParser(head, parsed);
  const unsound = (): BadBackup =>
    new BadBackup(head.app ? 'changed' : 'foreign');
  let checksum = 0;
  let lastRecordAt = 0;

  for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
    const bytes = await file.readBytes(offset, CHUNK_BYTES);
    try {
      parser.write(bytes);
    } catch (error) {
      throw error instanceof BadBackup ? error : unsound();
    }
    const records = parsed.splice(0);
    lastRecordAt = records.length > 0 ? offset : lastRecordAt;
    if (offset - lastRecordAt > LARGEST_RECORD_BYTES) {
      throw unsound();
    }
    checksum = records.reduce(addToChecksum, checksum);
    await onRecords(records.map(({ record }) => record));
    onProgress(Math.min(1, (offset + CHUNK_BYTES) / file.size));
  }

  if (head.app && !parser.isEnded) {
    throw new BadBackup('cutOff');
  }
  const createdAt = instantSchema.safeParse(head.createdAt).data;
  if (!head.app || !createdAt || !head.format || head.checksum !== checksum) {
    throw unsound();
  }
  return createdAt;
}
