import { ITEM_CODES } from '../../src/domain/report';
import { logDocument } from '../../src/features/export/utils/exportFiles';
import { addToChecksum } from '../../src/store/backup/format';
import {
  fileOf,
  launch,
  launchWith,
  launchWithSample,
  LOGBOOK_DATABASE,
  phoneAt,
  reportInput,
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
  ['an endless record', 'changed', 200, '{"app":"Fourline","records":["', 9],
  [
    'endless nesting',
    'changed',
    200,
    `{"app":"Fourline","records":${'['.repeat(500_000)}`,
    1,
  ],
])(
  '%s is refused without being read through',
  async (_, fault, megabytes, opening, chunks) => {
    const readText = jest.fn(async (offset, length) =>
      (offset ? '' : opening).padEnd(length),
    );
    const file = {
      size: megabytes * 2 ** 20,
      readText,
      readBytes: async () => [],
    };
    await expect(original.checkBackup(file, () => {})).rejects.toMatchObject({
      fault,
    });
    expect(readText).toHaveBeenCalledTimes(chunks);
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

test('a re-saved backup opens wherever a piece of it ends, even inside an emoji', async () => {
  const resaved = JSON.stringify(JSON.parse(backup));
  const emojiAt = Buffer.from(resaved).indexOf('🚚');
  for (const bytesBefore of [1, 2, 3]) {
    const file = fileOf(
      ' '.repeat(512 * 1024 - emojiAt - bytesBefore) + resaved,
    );
    expect(await original.checkBackup(file, () => {})).toMatchObject({
      reports: 80,
    });
  }
});

test('a restore names what is only on the phone, and can be taken back until the next one or a deletion', async () => {
  const app = await launchWithSample('08 20:00', 8);
  const old = await app.backupText();
  const loss = async () =>
    (await app.checkBackup(fileOf(old), () => {})).onlyOnPhone;
  expect(await loss()).toEqual({
    dates: [],
    minutesDriven: 0,
    reports: 0,
    openDefects: [],
  });

  await app.logAt('09 15:00', 'D');
  await app.logAt('09 19:00', 'OFF');
  await app.signReport(reportInput('serviceBrakes'), SIGNATURE);
  const only = {
    dates: [jan(9)],
    minutesDriven: 240,
    reports: 1,
    openDefects: [{ code: 'serviceBrakes' }],
  };
  expect(await loss()).toMatchObject(only);

  await app.restore(old);
  expect(app.state().openDefects).toBe(0);
  await app.switchLogbooks();
  expect(await loss()).toMatchObject(only);
  app.phone.storage.rowsOf('fourline').delete('slot');
  expect((await launch(app.phone)).state().openDefects).toBe(1);

  await app.deleteEverything();
  expect([await app.setAsideAt(), app.phone.storage.contents()]).toEqual([
    null,
    {},
  ]);
});

test('a day too large to back up is refused as it is entered, and all before it restores', async () => {
  const app = await launchWith('04 17:00');
  const report = reportInput(...ITEM_CODES);
  async function reportUntilRefused() {
    for (let count = 0; ; count++) {
      await app.signReport(
        {
          ...report,
          items: report.items.map(item => ({
            ...item,
            note: count + 'ñ'.repeat(490),
          })),
        },
        SIGNATURE,
      );
    }
  }
  await expect(reportUntilRefused()).rejects.toMatchObject({
    reason: 'tooMuchInOneDay',
  });
  const other = await launch(phoneAt('04 17:00'));
  await other.restore(await app.backupText());
  expect(other.state().openDefects).toBe(app.state().openDefects);
}, 30_000);
