import { ProRequired } from '../../src/domain/entitlement';
import { damagedDays } from '../../src/store/queries/damageQueries';
import {
  countUnsignedDays,
  signedDates,
} from '../../src/store/queries/signingQueries';
import { dateIndexText, withListing } from '../../src/store/storage/dateIndex';
import {
  details,
  launch,
  launchWith,
  launchWithSample,
  LOGBOOK_DATABASE,
  onboarding,
  phoneAt,
  reportInput,
  settle,
  SIGNATURE,
} from '../support/app';
import { at, input, jan } from '../support/logs';

async function launchDamaged(damage, plan?) {
  const { phone } = await launchWithSample('08 20:00', 8, plan);
  const rows = phone.storage.rowsOf(LOGBOOK_DATABASE);
  Object.entries(damage).forEach(([key, text]) =>
    text === null ? rows.delete(key) : rows.set(key, text),
  );
  return launch(phone);
}
const everythingStored = app => JSON.stringify(app.phone.storage.contents());

test.each([
  ['cut off', '[{"id":"lost-text'],
  ['of the wrong shape', '[{"id":"lost-text"}]'],
  ['missing', null],
])(
  'entries that are %s make their days unreadable, and the rest opens',
  async (_, text) => {
    const app = await launchDamaged({ 'entries/2027-01-06': text });
    expect((await app.query(damagedDays)).entries).toEqual([jan(5), jan(6)]);
    expect(await app.page(jan(6))).toMatchObject({
      totals: { OFF: 0 },
      signedAt: null,
    });
    expect(await app.query(logbook => countUnsignedDays(logbook, jan(8)))).toBe(
      2,
    );
    expect(
      await app.query(logbook => signedDates(logbook, jan(4), jan(7))),
    ).toEqual([jan(4), jan(7)]);
    expect(app.clocks().readings.cycle.remaining).toBe(0);
    expect(await app.page(jan(8))).toMatchObject({
      violations: [],
      signedAt: expect.any(Number),
    });
    await expect(app.sign(jan(6))).rejects.toMatchObject({
      reason: 'unreadableDay',
    });
  },
);

test('unreadable time can be entered again without Pro, and the damaged text is kept for good', async () => {
  const app = await launchDamaged(
    { 'entries/2027-01-06': 'lost-text' },
    'none',
  );
  await app.addEntry(input('05 18:00', 'OFF'));
  expect((await app.query(damagedDays)).entries).toEqual([jan(6)]);
  expect(app.clocks().readings.cycle.remaining).toBe(0);
  await expect(
    app.insertStretch(input('06 06:00', 'ON'), at('06 06:30')),
  ).rejects.toMatchObject({ reason: 'endUnreadable' });
  await app.addEntry(input('06 00:00', 'OFF'));
  await app.addEntry(input('06 07:00', 'D'), true);
  await app.addEntry(input('06 12:00', 'OFF'), true);
  await app.sign(jan(5), jan(6));
  const mended = await launch(app.phone);
  expect(await mended.page(jan(6))).toMatchObject({
    unreadable: 0,
    totals: { D: 300 },
    signedAt: at('08 20:00'),
  });
  expect((await mended.query(damagedDays)).entries).toEqual([]);
  await expect(mended.addEntry(input('03 01:00', 'D'))).rejects.toBeInstanceOf(
    ProRequired,
  );

  await mended.restore(
    await (await launchWithSample('08 20:00', 8)).backupText(),
  );
  expect(everythingStored(mended)).toContain('lost-text');
  expect(mended.state().damaged).toEqual([]);
});

test('a backup carries the damage, so that a restored phone doesn’t show those days as off duty', async () => {
  const app = await launchDamaged({ 'entries/2027-01-06': 'lost-text' });
  const other = await launch(phoneAt('08 20:00'));
  await other.restore(await app.backupText());
  expect(await other.pages(jan(1), jan(8))).toEqual(
    await app.pages(jan(1), jan(8)),
  );
});

test.each(['day/2027-01-03', 'signature/2027-01-03'])(
  'with %s damaged, the day needs signing again, which is free',
  async key => {
    const app = await launchDamaged({ [key]: '"lost-text"' }, 'none');
    expect(await app.isSigned(jan(3))).toBe(false);
    expect((await app.query(damagedDays)).days).toEqual([jan(3)]);
    await app.restore(await app.backupText());
    expect(await app.query(logbook => countUnsignedDays(logbook, jan(8)))).toBe(
      1,
    );
    await app.saveDetails(jan(3), details());
    await app.sign(jan(3));
    expect(await (await launch(app.phone)).isSigned(jan(3))).toBe(true);
    expect(everythingStored(app)).toContain('lost-text');
  },
);

test('damaged reports are set aside before a new one is filed with them', async () => {
  const app = await launchDamaged({ 'reports/2027-01-08': 'lost-text' });
  app.setTime('08 17:00');
  await app.signReport(reportInput(), SIGNATURE);
  expect((await app.query(damagedDays)).reports).toEqual([jan(7), jan(8)]);
  expect(everythingStored(app)).toContain('lost-text');
});

test.each(['driver', 'driver-copy', 'date-index', 'preferences', 'format'])(
  'with "%s" damaged, every day opens whole',
  async key => {
    const app = await launchDamaged({ [key]: '{"lost' });
    expect(await app.pages(jan(1), jan(8))).toEqual(
      await (await launchDamaged({})).pages(jan(1), jan(8)),
    );
  },
);

test('with the pointer damaged, the logbook is still found', async () => {
  const app = await launchDamaged({});
  await app.restore(await app.backupText());
  app.phone.storage.rowsOf('fourline').set('slot', '?');
  expect((await launch(app.phone)).clocks()).toEqual(app.clocks());
});

test('with both copies of the driver lost, entering the details again opens the old log', async () => {
  const app = await launchDamaged({ driver: 'lost-text', 'driver-copy': null });
  expect(app.state().phase).toBe('driverLost');
  await app.finishOnboarding(
    onboarding({
      priorHours: {
        restBeganAt: at('08 10:00'),
        location: '',
        minutesWorked: {},
      },
      changesSince: [],
    }),
  );
  expect(app.clocks()).toEqual((await launchDamaged({})).clocks());
  expect(everythingStored(app)).toContain('lost-text');
});

test('a failed read never leads to onboarding, and trying again opens the log', async () => {
  const { phone } = await launchDamaged({});
  phone.storage.failReads = true;
  const app = await launch(phone);
  expect(app.state().phase).toBe('readFailed');
  await expect(app.finishOnboarding(onboarding())).rejects.toThrow('not open');
  phone.storage.failReads = false;
  await app.start();
  expect(app.state().phase).toBe('ready');
});

test('data from a newer version is left untouched', async () => {
  const { phone } = await launchDamaged({ format: '3' });
  const { writes } = phone.storage;
  const app = await launch(phone);
  app.returnToForeground();
  await expect(app.changeStatusByVoice('fuel')).rejects.toThrow('not open');
  await settle();
  expect([app.state().phase, phone.storage.writes]).toEqual(['tooNew', writes]);
});

test('a day whose record is lost doesn’t print another day’s load', async () => {
  const app = await launchDamaged({ 'day/2027-01-03': '' });
  expect((await app.page(jan(3))).details.shipments).toEqual([]);
});

test('a record damaged while the app holds it is backed up and written back', async () => {
  const app = await launchDamaged({ driver: '' });
  const backup = await app.backupText();
  const rows = app.phone.storage.rowsOf(LOGBOOK_DATABASE);
  const sound = rows.get('entries/2027-01-06');
  rows.set('entries/2027-01-06', '?');
  expect(await app.backupText()).toBe(backup);
  await app.changeStatusByVoice('fuel');
  expect(JSON.parse(rows.get('entries/2027-01-06'))).toEqual(JSON.parse(sound));
  expect(rows.get('driver')).toBe(rows.get('driver-copy'));
});

test('a backup restores over a database that can’t be read, and leaves that one be', async () => {
  const sound = await launchDamaged({});
  const backup = await sound.backupText();
  const { storage } = sound.phone;
  const fail = () =>
    Promise.reject(new Error('database disk image is malformed'));
  const open = name => ({
    ...storage.open(name),
    ...(name === LOGBOOK_DATABASE && { getMany: fail, getAllKeys: fail }),
  });
  const app = await launch({ ...sound.phone, storage: { open } });
  expect(app.state().phase).toBe('readFailed');
  await app.restore(backup);
  expect(app.clocks()).toEqual(sound.clocks());
  expect(storage.rowsOf(LOGBOOK_DATABASE).has('driver')).toBe(true);
});

test('a signature doesn’t stand for a day whose entries were lost without a trace', async () => {
  const app = await launchDamaged({
    'date-index': '',
    'entries/2027-01-06': null,
  });
  expect(await Promise.all([4, 6, 8].map(jan).map(app.isSigned))).toEqual([
    true,
    false,
    true,
  ]);
});

test('lost time gives no driving hours back', async () => {
  const { phone } = await launchWith('04 17:30', [
    ['03 12:00', 'OFF'],
    ['04 06:00', 'D'],
    ['04 12:00', 'OFF'],
    ['04 13:00', 'D'],
  ]);
  phone.storage.rowsOf(LOGBOOK_DATABASE).set('entries/2027-01-04', '?');
  expect((await launch(phone)).clocks().readings.drive11.remaining).toBe(0);
});

test.each([
  ['a wrong bit', text => text],
  [
    'a wrong bit under a right checksum',
    text => dateIndexText(JSON.parse(text.split('\n')[0])),
  ],
])(
  'with %s in the date index, a new entry overwrites nothing',
  async (_, resum) => {
    const sound = await launchDamaged({});
    const [text, checksum] = sound.phone.storage
      .rowsOf(LOGBOOK_DATABASE)
      .get('date-index')
      .split('\n');
    const hidden = withListing(JSON.parse(text), 'entries', jan(6), false);
    const app = await launchDamaged({
      'date-index': resum(`${JSON.stringify(hidden)}\n${checksum}`),
    });
    await app.addEntry(input('06 01:00', 'OFF'), true);
    expect((await app.page(jan(6))).changes).toHaveLength(13);
  },
);

test.each(['entries/2027-01-06', 'driver', 'signature/2027-01-02'])(
  'the driver can go on without “%s” when it always fails to read',
  async key => {
    const { phone } = await launchDamaged({});
    phone.storage.unreadableKeys = [key];
    const app = await launch(phone);
    await expect(app.backupText()).rejects.toThrow();
    expect(app.hasUnreadableRows()).toBe(true);
    await app.skipUnreadableRows();
    await app.restore(await (await launch(phone)).backupText());
    expect(await app.isSigned(jan(8))).toBe(true);
  },
);

test('a profile entered again finds its truck, with its open defects', async () => {
  const { phone, signReport: sign } = await launchDamaged({});
  await sign(reportInput('horn'), SIGNATURE);
  ['driver', 'driver-copy'].forEach(key =>
    phone.storage.rowsOf(LOGBOOK_DATABASE).delete(key),
  );
  const app = await launch(phone);
  await app.finishOnboarding({
    ...onboarding(),
    vehicle: { unit: '123', plate: '' },
  });
  const { earlier } = await app.signReport(
    { ...reportInput(), vehicleId: app.state().recent.driver.currentVehicleId },
    SIGNATURE,
  );
  expect(earlier).toMatchObject([{ code: 'horn', wasOpen: true }]);
});
