import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import type { CachedFile, FileService, PickedFile } from '../files';
import {
  clearCache,
  createCachedFile,
  moveIntoCache,
  readRange,
  sizeOf,
} from './fileCache';

/** Not the picked name, which another app chose and could make a path. */
const COPY_NAME = 'picked';

async function copyIntoCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Could not copy the picked file: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
  return moveIntoCache(path, COPY_NAME);
}

async function open(picked: DocumentPickerResponse): Promise<PickedFile> {
  // Copied on first use, so that an oversized file is refused without a wait.
  let copy: Promise<string> | undefined;
  const path = (): Promise<string> => (copy ??= copyIntoCache(picked.uri));
  return {
    size: picked.size || (await sizeOf(await path())),
    readBytes: async (offset, length) =>
      toByteArray(await readRange(await path(), offset, length, 'base64')),
    readText: async (offset, length) =>
      length > 0 ? readRange(await path(), offset, length, 'utf8') : '',
  };
}

function nullIfCanceled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

async function pickFile(): Promise<PickedFile | null> {
  // Any type: mail and drive apps often relabel a JSON file.
  const picked = await pick().catch(nullIfCanceled);
  return picked && open(picked[0]);
}

async function saveAs({ uri, name, mimeType }: CachedFile): Promise<boolean> {
  const saved = await saveDocuments({
    sourceUris: [uri],
    fileName: name,
    mimeType,
    copy: true,
  }).catch(nullIfCanceled);
  if (saved?.[0].error) {
    throw new Error(`Could not save the file: ${saved[0].error}`);
  }
  return saved !== null;
}

export const deviceFiles: FileService = {
  create: createCachedFile,
  pick: pickFile,
  saveAs,
  clearCache,
};
