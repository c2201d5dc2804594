import { SAMPLE_TRUCK } from '../../dev/scenarios/sampleDriver';
import { reportPage } from '../../src/documents/reportPage';
import { DAY, MS_PER_MINUTE } from '../../src/domain/time';
import {
  latestReports,
  signedReport,
} from '../../src/store/queries/reportQueries';
import { reportPrefill } from '../../src/store/queries/vehicleQueries';
import {
  correction,
  launch,
  launchWith,
  LOGBOOK_DATABASE,
  onboarding,
  reportInput,
  settle,
  SIGNATURE,
} from '../support/app';
import { at, jan } from '../support/logs';

const inspect = (app, defects = [], more = {}) =>
  app.signReport({ ...reportInput(...defects), ...more }, SIGNATURE);
const printed = async (app, { id, at: signedAt }) =>
  reportPage(
    await app.query(logbook => signedReport(logbook, id, signedAt)),
  ).markup.replace(/(<[^>]+>|\s)+/g, ' ');
const placed = (code, onTrailer) => ({
  items: reportInput(code).items.map(item =>
    item.defect ? { ...item, onTrailer } : item,
  ),
});

test('an open defect is on every later report, as it stood then, and is never opened twice', async () => {
  const app = await launchWith('04 06:00');
  const first = await inspect(app, ['serviceBrakes']);
  const untouched = await inspect(app, [], { kind: 'post' });
  await inspect(app, ['serviceBrakes']);
  expect(app.state().openDefects).toBe(1);
  expect(await printed(app, untouched)).toMatch(
    /Result Defects open.*connections STILL OPEN Needs a look \(Unit 123/,
  );
  await app.correctDefect(
    first,
    correction('serviceBrakes', jan(4)),
    SIGNATURE,
  );
  expect(await printed(app, untouched)).toMatch(
    /Result Corrected.*connections STILL OPEN/,
  );
});

test.each([
  ['tires', 'T55', [false, true]],
  ['tires', null, [true, false]],
  ['tires', undefined, [true, true]],
  ['horn', undefined, [true, false]],
])(
  'a defect of the %s placed on %s follows the truck and the trailer: %j',
  async (code, onTrailer, follows) => {
    const app = await launchWith('04 06:00');
    await inspect(app, [], { trailer: 'T55', ...placed(code, onTrailer) });
    app.setTime('05 06:00');
    const otherTruck = await app.addVehicle({ unit: '9', plate: '' });
    const later = [
      await inspect(app, [], { trailer: 'T9' }),
      await inspect(app, [], { vehicleId: otherTruck, trailer: 'T1, t55' }),
    ];
    expect(later.map(({ earlier }) => earlier.length > 0)).toEqual(follows);
  },
);

test('a repair is reviewed by one pre-trip, unless that one is voided', async () => {
  const app = await launchWith('04 06:00');
  await app.correctDefect(
    await inspect(app, ['wipers']),
    correction('wipers', jan(4)),
    SIGNATURE,
  );
  const reports = [
    await inspect(app, [], { kind: 'post' }),
    await inspect(app),
    await inspect(app),
  ];
  await app.voidReport(reports[1], 'Wrong odometer');
  expect(await printed(app, reports[1])).toMatch(/Result VOID.*Wrong odometer/);
  expect(
    [...reports, await inspect(app)].map(({ earlier }) => earlier.length),
  ).toEqual([0, 1, 0, 1]);
});

test('a void report, or one from the future, is not the latest, and a cleared trailer stays cleared', async () => {
  const app = await launchWith('04 06:00');
  await inspect(app, [], { odometer: 100_420 });
  app.setTime('2099-01-01T12:00Z');
  const misdated = await inspect(app, ['horn'], { odometer: 900_000 });
  app.setTime('04 07:00');
  await settle();
  await app.voidReport(
    await inspect(app, [], { odometer: 10, trailer: '' }),
    'Typo',
  );
  const { lastReadings, trailer } = await app.query(logbook =>
    reportPrefill(logbook, jan(4)),
  );
  expect([lastReadings.get(SAMPLE_TRUCK).miles, trailer]).toEqual([
    100_420,
    '',
  ]);
  expect(await app.query(logbook => latestReports(logbook, 7))).toMatchObject({
    reports: [{ odometer: 10 }, {}],
    ahead: [{ id: misdated.id }],
  });
  await app.correctDefect(misdated, correction('horn', jan(4)), SIGNATURE);
  expect(app.state().openDefects).toBe(0);
});

test('after a move west, a report has the date on the wall', async () => {
  const app = await launchWith('15 20:00', [['15 06:00', 'OFF']]);
  await app.sign(jan(15));
  await app.saveIdentity(
    { ...onboarding().identity, homeTz: 'America/Los_Angeles' },
    'correction',
  );
  app.setTime('2027-01-15T22:30-08:00');
  expect((await inspect(app)).signedUnder.date).toBe(jan(15));
});

test('a vehicle can’t go back into service under a number in use', async () => {
  const app = await launchWith('04 06:00');
  await app.setVehicleArchived(SAMPLE_TRUCK, true);
  await app.addVehicle({ unit: '123', plate: '' });
  await expect(
    app.setVehicleArchived(SAMPLE_TRUCK, false),
  ).rejects.toMatchObject({ reason: 'unitTaken' });
});

test('with a new defect left open daily for 90 days, start-up reads under 20 KB', async () => {
  const app = await launchWith('04 06:00');
  for (let day = 0; day < 90; day++) {
    app.phone.setTime((at('04 06:00') + day * DAY) * MS_PER_MINUTE);
    await inspect(app, [], {
      items: [{ code: 'other', defect: true, note: `Fault ${day}` }],
    });
  }
  app.phone.storage.bytesRead = 0;
  expect((await launch(app.phone)).state().openDefects).toBe(90);
  expect(app.phone.storage.bytesRead).toBeLessThan(20_000);
});

test('the same words about another trailer or truck are a new defect', async () => {
  const app = await launchWith('04 06:00');
  await inspect(app, ['tires'], { trailer: 'T55' });
  app.setTime('05 06:00');
  await inspect(app, ['tires'], { trailer: 'T77' });
  const vehicleId = await app.addVehicle({ unit: '9', plate: '' });
  await inspect(app, ['tires'], { trailer: 'T77', vehicleId });
  expect(app.state().openDefects).toBe(3);
});

describe('with a report as storage has it', () => {
  const prefillOf = app => app.query(logbook => reportPrefill(logbook, jan(5)));
  async function reopenedWith(app, change) {
    const rows = app.phone.storage.rowsOf(LOGBOOK_DATABASE);
    rows.set('reports/2027-01-04', change(rows.get('reports/2027-01-04')));
    return launch(app.phone);
  }

  test('a repair from format 1 is reviewed once', async () => {
    const old = await launchWith('04 06:00');
    await old.correctDefect(
      await inspect(old, ['horn']),
      correction('horn', jan(4)),
      SIGNATURE,
    );
    old.setTime('05 06:00');
    const app = await reopenedWith(old, text =>
      text.replace(',"awaitsReview":true', ''),
    );
    expect((await inspect(app)).earlier).toMatchObject([
      { code: 'horn', wasOpen: false },
    ]);
    expect((await prefillOf(app)).unsettled).toEqual([]);
  });

  test('an open defect outlives the loss of its first report', async () => {
    const old = await launchWith('04 06:00');
    await inspect(old, ['serviceBrakes']);
    old.setTime('05 06:00');
    await inspect(old);
    const app = await reopenedWith(old, text => text.slice(0, 40));
    expect((await prefillOf(app)).lost).toEqual(['serviceBrakes']);
  });
});
