import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eventEmitter } from './phone';

/** The native half of react-native-blob-util, on a new folder for each test. */
export function nativeFileSystem() {
  const native = {
    cacheDir: '',
    ...eventEmitter,
    // The library looks for these two to tell that it is linked.
    fetchBlob() {},
    fetchBlobForm() {},
    getConstants: () => ({ CacheDir: native.cacheDir }),
    async mkdir(path) {
      if (!fs.mkdirSync(path, { recursive: true })) {
        throw new Error(`${path} already exists`);
      }
    },
    writeFile: async (path, encoding, data, _transform, append) =>
      fs.writeFileSync(path, data, { encoding, flag: append ? 'a' : 'w' }),
    readFile: async (path, encoding) => fs.readFileSync(path, encoding),
    slice: async (from, to, start, end) =>
      fs.writeFileSync(to, fs.readFileSync(from).subarray(start, end)),
    stat: (path, done) => done(null, { size: `${fs.statSync(path).size}` }),
    ls: async path => fs.readdirSync(path),
    exists: (path, done) => done(fs.existsSync(path), false),
    mv: (from, to, done) => done(fs.renameSync(from, to)),
    unlink: (path, done) => done(fs.rmSync(path, { recursive: true })),
  };
  beforeEach(() => {
    native.cacheDir = fs.mkdtempSync(join(tmpdir(), 'fourline cache '));
  });
  afterEach(() => fs.rmSync(native.cacheDir, { recursive: true }));
  return native;
}
