import { readFileSync } from 'node:fs';
import { MemoryStorage } from '../../dev/standIns/memoryStorage';
import { datesThrough } from '../../src/domain/time';
import { logDocument } from '../../src/features/export/utils/exportFiles';
import { createStores } from '../../src/store/createStores';
import {
  reportsOn,
  withSignatures,
} from '../../src/store/queries/reportQueries';
import { launch, LOGBOOK_DATABASE, phoneAt } from '../support/app';
import { failing, FAULTS } from '../support/faults';
import { at, input, jan, totalsText } from '../support/logs';

// These files are what users hold. They never change: a new format adds its own.
const fixture = name =>
  readFileSync(`test/fixtures/format-1/${name}.json`, 'utf8');
const phoneWithFormat1 = () =>
  phoneAt('09 12:00', new MemoryStorage(JSON.parse(fixture('storage'))));

async function restored() {
  const app = await launch(phoneAt('09 12:00'));
  await app.restore(fixture('backup'));
  return app;
}

const printed = app =>
  app.query(logbook =>
    logDocument(logbook, { first: jan(6), last: jan(9), withReports: true }),
  );

describe('format 1', () => {
  test.each([
    ['stored data', () => launch(phoneWithFormat1())],
    ['a backup', restored],
  ])('%s opens whole', async (_, open) => {
    const app = await open();
    const pages = await app.pages(jan(6), jan(9));
    expect(pages.map(({ page }) => totalsText(page))).toEqual([
      'OFF 6:00, SB 0:00, D 0:00, ON 0:00',
      'OFF 14:30, SB 0:00, D 9:00, ON 0:30',
      'OFF 8:00, SB 14:30, D 2:00, ON 0:30',
      'OFF 0:00, SB 24:00, D 0:00, ON 0:00',
    ]);
    expect(pages[0].page.priorMinutes).toBe(630);
    expect(pages[1]).toMatchObject({
      signature: expect.stringMatching(/^iVBOR/),
      page: {
        signedAt: at('07 16:00'),
        details: { miles: 350 },
        shortHaul: { standing: 'met' },
        letterhead: { cycle: '70_8', homeTz: 'America/Chicago' },
      },
    });
    expect(pages[2].page.changes[1]).toMatchObject({
      location: 'Española, NM',
      remark: 'Fuel',
      locationCopiedBy: 'voice',
    });
    const reports = await app.query(async logbook =>
      withSignatures(logbook, await reportsOn(logbook, jan(6), jan(9))),
    );
    expect(reports).toMatchObject([
      {
        report: { status: 'defects_open' },
        correctionSignatures: { tires: expect.stringMatching(/^iVBOR/) },
      },
      {
        report: {
          kind: 'pre',
        },
        earlier: [
          { code: 'tires', correction: { outcome: 'repaired' } },
          { code: 'horn', correction: undefined },
        ],
      },
    ]);
    expect(app.clocks().readings.cycle.remaining).toBe(3600 - 630 - 570 - 150);
    expect(app.state()).toMatchObject({
      damaged: [],
      preferences: { theme: 'light', language: 'es' },
      openDefects: 1,
    });
  });

  test('opening rewrites no record, and keeps version 1 from opening the logbook again', async () => {
    const phone = phoneWithFormat1();
    const before = phone.storage.contents()[LOGBOOK_DATABASE];
    await launch(phone);
    expect(phone.storage.contents()[LOGBOOK_DATABASE]).toEqual({
      ...before,
      format: '2',
      'date-index': expect.any(String),
    });
  });

  test('a record that had gone missing is noticed', async () => {
    const phone = phoneWithFormat1();
    phone.storage.rowsOf(LOGBOOK_DATABASE).delete('entries/2027-01-08');
    expect((await launch(phone)).state().damaged).toEqual([
      'entries/2027-01-08',
    ]);
  });

  test('a long logbook shows its progress once', async () => {
    const phone = phoneWithFormat1();
    const rows = phone.storage.rowsOf(LOGBOOK_DATABASE);
    for (const date of datesThrough('2026-01-01', '2026-12-31')) {
      rows.set(`day/${date}`, JSON.stringify({ date, shortHaul: false }));
    }
    async function progressShown() {
      const stores = createStores(phone);
      const shown = [];
      stores.logbook.subscribe(
        ({ indexing }) => indexing && shown.push(indexing),
      );
      await stores.actions.start();
      return shown;
    }
    expect(await progressShown()).toEqual([0.25, 0.5, 0.75]);
    expect(await progressShown()).toEqual([]);
  });

  test.each(Object.keys(FAULTS))(
    'a write %s during the upgrade or the first save loses nothing',
    async fault => {
      async function upgradeAndLog(aroundWrite) {
        const phone = phoneWithFormat1();
        phone.storage.aroundWrite = apply =>
          aroundWrite(apply, phone.storage.writes);
        const app = await launch(phone);
        const opened = await printed(app);
        const saved = await app
          .changeStatus(input('09 12:00', 'ON'))
          .then(Boolean, () => false);
        const next = await launch(
          phoneAt('09 12:00', new MemoryStorage(phone.storage.contents())),
        );
        return {
          opened,
          saved,
          next: await printed(next),
          writes: phone.storage.writes,
        };
      }
      const sound = await upgradeAndLog(async apply => apply());
      for (let write = 1; write <= sound.writes; write++) {
        const { opened, saved, next } = await upgradeAndLog(
          failing(write, FAULTS[fault]),
        );
        expect(opened).toBe(sound.opened);
        expect(saved ? [sound.next] : [sound.opened, sound.next]).toContain(
          next,
        );
      }
    },
  );
});
