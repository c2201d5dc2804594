// Each folder holds what a release stored, its backup, and the CSV that it exported of them.
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { MemoryStorage } from '../../dev/standIns/memoryStorage';
import { logCsv } from '../../src/documents/logCsv';
import { fileOf, launch, phoneAt } from '../support/app';
import { jan } from '../support/logs';

/** Version 1 sometimes repeated the zone, which has its own column, after the time. */
const rowsOf = text =>
  Papa.parse(text, { header: true, skipEmptyLines: true }).data.map(row => ({
    ...row,
    Time: row.Time.replace(/M .*/, 'M'),
  }));

// Version 1 guessed these columns for a day with no saved details. They now come from the entries.
const GUESSED_IN_VERSION_1 = {
  '2027-01-14': { Miles: '350', Truck: '909' },
  '2027-01-16': { Truck: '909', Trailer: '', 'Shipping documents': '' },
};

describe.each([
  ['format-1-two-weeks', 17],
  ['format-2', 20],
])('%s', (folder, today) => {
  const fixture = name =>
    readFileSync(`test/fixtures/${folder}/${name}`, 'utf8');
  const stored = () =>
    launch(
      phoneAt(
        `${today} 12:00`,
        new MemoryStorage(JSON.parse(fixture('storage.json'))),
      ),
    );
  async function restored() {
    const app = await launch(phoneAt(`${today} 12:00`));
    await app.restore(fixture('backup.json'));
    return app;
  }

  test.each([
    ['stored data', stored],
    ['a backup', restored],
  ])('%s gives the same facts as it did then', async (_, open) => {
    const app = await open();
    const pages = (await app.pages(jan(3), jan(today))).map(({ page }) => page);
    const then = rowsOf(fixture('export.csv')).map(row => ({
      ...row,
      ...(row.Certified === 'No' && GUESSED_IN_VERSION_1[row.Date]),
    }));
    expect(rowsOf(logCsv(pages))).toMatchObject(then);
    expect(app.state()).toMatchObject({
      openDefects: 1,
      damaged: ['entries/2027-01-13'],
    });
  });

  test('its backup lacks nothing that its stored data has', async () => {
    const { onlyOnPhone } = await (
      await stored()
    ).checkBackup(fileOf(fixture('backup.json')), () => {});
    expect(onlyOnPhone).toMatchObject({ dates: [], reports: 0 });
  });
});
