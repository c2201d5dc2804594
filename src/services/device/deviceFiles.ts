import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { FileService, PickedFile } from '../files';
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
      readRange(await path(), offset, length),
  };
}

async function pickFile(): Promise<PickedFile | null> {
  try {
    // Any type: mail and drive apps often relabel a JSON file.
    const [picked] = await pick();
    return await open(picked);
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

export const deviceFiles: FileService = {
  create: createCachedFile,
  pick: pickFile,
  clearCache,
};
