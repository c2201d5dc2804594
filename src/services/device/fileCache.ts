import BlobUtil from 'react-native-blob-util';
import type { FileWriter } from '../files';

const { fs } = BlobUtil;
let pathsMade = 0;

function cacheRoot(): string {
  return `${fs.dirs.CacheDir}/documents`;
}

/** Long enough for another app to finish sending a file. */
const KEPT_MS = 24 * 60 * 60 * 1000;

async function removeOldFiles(): Promise<void> {
  for (const folder of await fs.ls(cacheRoot())) {
    if (Date.now() - parseInt(folder, 10) > KEPT_MS) {
      await fs.unlink(`${cacheRoot()}/${folder}`);
    }
  }
}

/** Each file gets its own folder, so that none replaces one still being sent. */
async function newPath(name: string): Promise<string> {
  // This only frees space, and a new phone has no cache yet.
  await removeOldFiles().catch(() => {});
  const folder = `${cacheRoot()}/${Date.now()}-${pathsMade++}`;
  await fs.mkdir(folder);
  return `${folder}/${name.replace(/[\\/:*?"<>|]/g, '-')}`;
}

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export async function createCachedFile(
  name: string,
  mimeType: string,
): Promise<FileWriter> {
  const path = await newPath(name);
  await fs.writeFile(path, '', 'utf8');
  return {
    async append(text) {
      try {
        await fs.appendFile(path, text, 'utf8');
      } catch (error) {
        // Half a file would keep the last free space from the log.
        await fs.unlink(path);
        throw error;
      }
    },
    finish: async () => ({ uri: toFileUri(path), name, mimeType }),
  };
}

/** Takes over a file that a library wrote elsewhere. Returns its new path. */
export async function moveIntoCache(
  from: string,
  name: string,
): Promise<string> {
  const path = await newPath(name);
  await fs.mv(from, path);
  return path;
}

export async function sizeOf(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

/** The library reads only whole files, so the range is cut out into one first. */
export async function readRange(
  path: string,
  offset: number,
  length: number,
  encoding: 'base64' | 'utf8',
): Promise<string> {
  const range = `${path}.${pathsMade++}`;
  await fs.slice(path, range, offset, offset + length);
  const text: string = await fs.readFile(range, encoding);
  // On a full iPhone the library cuts the range short and reports no error.
  const isWhole =
    (await sizeOf(range)) >= Math.min(length, (await sizeOf(path)) - offset);
  await fs.unlink(range);
  if (!isWhole) {
    throw new Error('No space left to read the file');
  }
  return text;
}

export async function clearCache(): Promise<void> {
  if (await fs.exists(cacheRoot())) {
    await fs.unlink(cacheRoot());
  }
}
