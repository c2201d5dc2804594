import { logDocument } from '../../src/features/export/utils/exportFiles';
import { addToChecksum } from '../../src/store/backup/format';
import {
  fileOf,
  launch,
  launchWith,
  launchWithSample,
  LOGBOOK_DATABASE,
  phoneAt,
  SIGNATURE,
} from '../support/app';
import { input, jan } from '../support/logs';

const printed = app =>
  app.query(logbook =>
    logDocument(logbook, { first: jan(1), last: jan(8), withReports: true }),
  );
const reversed = value =>
  Array.isArray(value) || typeof value !== 'object' || !value
    ? value
    : Object.fromEntries(Object.entries(value).reverse());

let original;
let backup;
beforeAll(async () => {
  original = await launchWithSample('08 20:00', 40);
  await original.changeStatus(
    input('08 20:00', 'OFF', { location: 'Española, NM', remark: '🚚 "x" \\' }),
  );
  backup = await original.backupText();
});

test.each([
  ['as it was made', text => text],
  ['with a byte-order mark', text => `\ufeff${text}`],
  ['with other line ends', text => text.replace(/\n/g, '\r\n')],
  ['with blank lines around it', text => `\n \n${text}\n\n`],
  ['indented', text => JSON.stringify(JSON.parse(text), null, '\t')],
  [
    'with its keys reordered',
    text => JSON.stringify(JSON.parse(text), (_, value) => reversed(value)),
  ],
])('a backup %s restores the same documents', async (_, resave) => {
  const app = await launch(phoneAt('08 20:00'));
  expect(await app.checkBackup(fileOf(resave(backup)), () => {})).toMatchObject(
    { span: ['2026-11-30', jan(8)], signedDays: 39, reports: 80 },
  );
  expect(app.phone.storage.writes).toBe(0);
  await app.restore(resave(backup));
  expect(await printed(await launch(app.phone))).toBe(await printed(original));
  expect(await app.backupText()).toBe(backup);
});

function withSignature(value) {
  const file = JSON.parse(backup);
  file.records.at(-1).value = value;
  return JSON.stringify({
    ...file,
    checksum: file.records.reduce(addToChecksum, 0),
  });
}

test.each([
  ['cut off in the middle', 'cutOff', () => backup.slice(0, backup.length / 2)],
  ['cut off at the very end', 'cutOff', () => backup.trim().slice(0, -1)],
  ['that is empty', 'foreign', () => ''],
  ['that is a PDF', 'foreign', () => '%PDF-1.7'],
  ['that is other JSON', 'foreign', () => '{"name":"x"}'],
  ['of another app', 'foreign', () => backup.replace('Fourline', 'Other')],
  [
    'from a newer version',
    'tooNew',
    () =>
      backup.replace('"format":2', '"format":3').replace('"driver"', '"pilot"'),
  ],
  [
    'with a signed day edited',
    'changed',
    () => backup.replace('"status":"D"', '"status":"OFF"'),
  ],
  [
    'with a record taken out',
    'changed',
    () => backup.replace(/\{"key":"entries.*\n/, ''),
  ],
  [
    'with markup for a signature',
    'changed',
    () => withSignature(`${SIGNATURE}"><script>`),
  ],
  [
    'with an SVG for a signature',
    'changed',
    () => withSignature(btoa('<svg onload="x()"/>')),
  ],
  [
    'with half a PNG for a signature',
    'changed',
    () => withSignature(SIGNATURE.slice(0, 400)),
  ],
])(
  'a file %s is refused as %s, and changes nothing',
  async (_, fault, text) => {
    const app = await launchWith('08 20:00', [['08 06:00', 'D']]);
    const before = app.phone.storage.contents()[LOGBOOK_DATABASE];
    await expect(
      app.checkBackup(fileOf(text()), () => {}),
    ).rejects.toMatchObject({ fault });
    await expect(app.restore(text())).rejects.toMatchObject({ fault });
    expect(app.phone.storage.contents()[LOGBOOK_DATABASE]).toEqual(before);
    expect(app.state().recent.entries).toHaveLength(1);
  },
);

test.each([
  ['an oversized file', 'tooLarge', 300, '', 0],
  ['a long foreign list', 'foreign', 200, '[', 1],
  ['an endless record', 'changed', 200, '{"app":"Fourline","records":["', 6],
])(
  '%s is refused without being read through',
  async (_, fault, megabytes, opening, chunks) => {
    const readBytes = jest.fn(async (offset, length) =>
      Buffer.from((offset ? '' : opening).padEnd(length)),
    );
    await expect(
      original.checkBackup({ size: megabytes * 2 ** 20, readBytes }, () => {}),
    ).rejects.toMatchObject({ fault });
    expect(readBytes).toHaveBeenCalledTimes(chunks);
  },
);

test('both directions report their progress in steps', async () => {
  const [making, restoring] = [jest.fn(), jest.fn()];
  await original.makeBackup(making);
  await (
    await launch(phoneAt('08 20:00'))
  ).restoreBackup(fileOf(backup), restoring);
  for (const { mock } of [making, restoring]) {
    expect(mock.calls[0][0]).toBeLessThan(1);
    expect(mock.lastCall).toEqual([1]);
  }
});
