import fs from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { nativeFileSystem } from './nativeFileSystem';
import { startPhone } from './phone';

const disk = nativeFileSystem();
const CONTENT = 'Peñasco, NM 🚚';

function setUp(picked = {}) {
  const picker = {
    pick: jest.fn(async () => [
      { uri: 'content://drive/1', name: 'backup.json', size: 17, ...picked },
    ]),
    writeDocuments: jest.fn(async () => [{ uri: 'file:///drive/backup.json' }]),
    keepLocalCopy: jest.fn(async ({ files: [{ fileName }] }) => {
      const path = join(disk.cacheDir, fileName);
      fs.writeFileSync(path, CONTENT);
      return [{ status: 'success', localUri: pathToFileURL(path).href }];
    }),
  };
  const { deviceFiles } = startPhone('ios', {
    ReactNativeBlobUtil: disk,
    RNDocumentPicker: picker,
  }).load('deviceFiles');
  return { files: deviceFiles, picker };
}

async function write(files, name, ...parts) {
  const writer = await files.create(name, 'text/csv');
  for (const part of parts) {
    await writer.append(part);
  }
  return writer.finish();
}

const read = file => fs.readFileSync(fileURLToPath(file.uri), 'utf8');
const cachedNames = () =>
  fs
    .readdirSync(disk.cacheDir, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);

test('text is written in parts, under a name that survives a URI', async () => {
  const file = await write(setUp().files, 'Truck #7/José 5%.csv', 'a,', 'ñ');
  expect(read(file)).toBe('a,ñ');
  expect(basename(fileURLToPath(file.uri))).toBe('Truck #7-José 5%.csv');
  expect(file.mimeType).toBe('text/csv');
});

test('a second file of the same name leaves the first alone', async () => {
  const { files } = setUp();
  const both = await Promise.all([
    write(files, 'log.csv', 'first'),
    write(files, 'log.csv', 'second'),
  ]);
  expect(both.map(read)).toEqual(['first', 'second']);
});

test('a picked file is copied once, on first use, and read by range', async () => {
  const { files, picker } = setUp();
  const file = await files.pick();
  expect(file.size).toBe(17);
  expect(picker.keepLocalCopy).not.toHaveBeenCalled();

  const parts = await Promise.all([0, 7, 14].map(at => file.readBytes(at, 7)));
  expect(parts.map(part => part.length)).toEqual([7, 7, 3]);
  expect(Buffer.concat(parts).toString()).toBe(CONTENT);
  expect(await file.readText(0, 8)).toBe('Peñasco');
  expect(cachedNames()).toEqual(['picked']);
});

test('a size that the picker leaves out is measured', async () => {
  const file = await setUp({ size: null }).files.pick();
  expect(file.size).toBe(17);
});

test('cancelling gives null, and any other failure is reported', async () => {
  const { files, picker } = setUp();
  picker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await files.pick()).toBeNull();
  picker.pick.mockRejectedValueOnce(new Error('No picker'));
  await expect(files.pick()).rejects.toThrow('No picker');
});

test('a copy that resolves with an error status is a failure', async () => {
  const { files, picker } = setUp();
  picker.keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'Disk full' },
  ]);
  const file = await files.pick();
  await expect(file.readBytes(0, 1)).rejects.toThrow('Disk full');
});

test('clearing removes exports and picked copies, and nothing else', async () => {
  const { files } = setUp();
  await files.clearCache();
  fs.writeFileSync(join(disk.cacheDir, 'web-view-cache'), '');
  await write(files, 'log.csv', 'a');
  await (await files.pick()).readBytes(0, 1);
  await files.clearCache();
  expect(cachedNames()).toEqual(['web-view-cache']);
});

test('a file counts as saved only if the picker wrote it', async () => {
  const { files, picker } = setUp();
  const file = await write(files, 'backup.json', '{}');
  expect(await files.saveAs(file)).toBe(true);
  expect(picker.writeDocuments.mock.lastCall[0]).toMatchObject({
    sourceUris: [file.uri],
    copy: true,
  });
  picker.writeDocuments.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await files.saveAs(file)).toBe(false);
  picker.writeDocuments.mockResolvedValueOnce([{ error: 'Drive is full' }]);
  await expect(files.saveAs(file)).rejects.toThrow('Drive is full');
});

test('a file is removed after a day, or at once if the disk fills as it is written', async () => {
  const { files } = setUp();
  await files.clearCache();
  const before = cachedNames();
  await write(files, 'old.csv', 'a');
  const clock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(Date.now() + 25 * 3600_000);
  const writer = await files.create('backup.json', 'application/json');
  clock.mockRestore();
  jest.spyOn(disk, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(writer.append('a')).rejects.toThrow('ENOSPC');
  expect(cachedNames()).toEqual(before);
});

test('a piece that a full disk cut short is not taken for the file’s content', async () => {
  const file = await setUp().files.pick();
  jest
    .spyOn(disk, 'slice')
    .mockImplementationOnce(async (_, to) => fs.writeFileSync(to, ''));
  await expect(file.readText(0, 5)).rejects.toThrow('No space');
});
