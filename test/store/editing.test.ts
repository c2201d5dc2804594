import { SAMPLE_TRUCK } from '../../dev/scenarios/sampleDriver';
import { isoOf } from '../../src/domain/time';
import { details, launch, launchWith, settle, SIGNATURE } from '../support/app';
import { at, input, jan, totalsText } from '../support/logs';
import {
  DATES,
  entryAt,
  signedDays,
  signedLogbook,
  TWO_DAYS,
} from '../support/signedLogbook';

describe('a change clears the signature of every day it reaches, and Undo brings it back', () => {
  test.each([
    [
      'a remark',
      app =>
        app.editEntry(
          entryAt(app, '04 22:00'),
          input('04 22:00', 'SB', { remark: 'Rest' }),
        ),
      [false, true, true],
    ],
    [
      'a night’s rest moved',
      app =>
        app.editEntry(entryAt(app, '04 22:00'), input('05 01:00', 'SB'), true),
      [false, false, true],
    ],
    [
      'a long entry deleted',
      app => app.deleteEntry(entryAt(app, '04 22:00'), true),
      [false, false, false],
    ],
    [
      'a stretch inside one day',
      app => app.insertStretch(input('05 10:00', 'PC'), at('05 11:00')),
      [true, false, true],
    ],
    [
      'a new status',
      app => app.changeStatus(input('06 20:00', 'SB')),
      [true, true, false],
    ],
    [
      'a voice link',
      app => app.changeStatusByVoice('fuel'),
      [true, true, false],
    ],
    [
      'the day’s details',
      app => app.saveDetails(jan(4), details()),
      [false, true, true],
    ],
    [
      'prior hours',
      app =>
        app.savePriorHours({
          restBeganAt: at('03 18:00'),
          location: '',
          minutesWorked: { [jan(3)]: 600 },
        }),
      [false, true, true],
    ],
  ])('%s', async (_, change, expected) => {
    const app = await signedLogbook();
    const before = await app.pages(jan(3), jan(6));
    const writes = app.phone.storage.writes;
    const { undo, unsigned } = await change(app);
    expect(app.phone.storage.writes).toBe(writes + 1);
    expect(await signedDays(app)).toEqual(expected);
    expect(unsigned).toEqual(DATES.filter((_date, index) => !expected[index]));
    await undo();
    expect(await (await launch(app.phone)).pages(jan(3), jan(6))).toEqual(
      before,
    );
  });
});

test('saving what is already there keeps the signature', async () => {
  const app = await signedLogbook();
  await app.editEntry(entryAt(app, '04 06:00'), input('04 06:00', 'D'));
  await app.saveDetails(jan(4), {
    ...(await app.page(jan(4))).details,
    shortHaul: false,
  });
  expect(await signedDays(app)).toEqual([true, true, true]);
});

test('a violation that an earlier day’s edit causes is asked about, and doesn’t clear a signature', async () => {
  const app = await signedLogbook();
  const insert = confirmed =>
    app.insertStretch(input('05 12:00', 'ON'), at('05 23:00'), confirmed);
  await expect(insert(false)).rejects.toMatchObject({
    consequences: { newViolations: [jan(6)] },
  });
  await insert(true);
  expect(await app.page(jan(6))).toMatchObject({
    violations: [{ rule: 'window14' }],
    signedAt: at('06 20:00'),
  });
});

test('Undo is refused once something else was saved', async () => {
  const app = await launchWith('06 20:00', TWO_DAYS);
  const { undo } = await app.changeStatus(input('06 20:00', 'SB'));
  await app.sign(jan(6));
  await expect(undo()).rejects.toMatchObject({ reason: 'undoExpired' });
});

test('a stretch asks before removing entries, and then returns to what the log had', async () => {
  const app = await launchWith('06 20:00', TWO_DAYS);
  const insert = confirmed =>
    app.insertStretch(input('06 05:00', 'ON'), at('06 10:00'), confirmed);
  await expect(insert(false)).rejects.toMatchObject({
    consequences: { removed: [{ status: 'D' }] },
  });
  await insert(true);
  expect(totalsText(await app.page(jan(6)))).toBe(
    'OFF 14:00, SB 5:00, D 0:00, ON 5:00',
  );
});

test('an entry that a stretch cuts into starts later, and keeps its town, remark and odometer', async () => {
  const typed = {
    location: 'Waco, TX',
    remark: 'Unloading',
    odometer: 100_200,
  };
  const app = await launchWith('06 20:00', [
    ['06 12:00', 'D'],
    ['06 15:00', 'ON', typed],
  ]);
  await app.insertStretch(input('06 14:40', 'OFF'), at('06 15:05'));
  expect(entryAt(app, '06 15:05')).toMatchObject({ status: 'ON', ...typed });
});

test('an entry moved past others, or into the night, is asked about', async () => {
  const app = await launchWith('06 20:00', TWO_DAYS);
  await expect(
    app.editEntry(entryAt(app, '04 06:00'), input('04 23:15', 'D')),
  ).rejects.toMatchObject({
    consequences: {
      passed: [{ status: 'OFF' }, { status: 'SB' }],
      otherDays: [jan(5), jan(6)],
    },
  });
});

test.each([
  ['inFuture', app => app.addEntry(input('06 20:01', 'D'))],
  [
    'inFuture',
    app => app.insertStretch(input('06 19:00', 'D'), at('06 20:01')),
  ],
  ['beforeLatestEntry', app => app.changeStatus(input('06 09:59', 'ON'))],
  [
    'endNotAfterStart',
    app => app.insertStretch(input('06 12:00', 'D'), at('06 12:00')),
  ],
])('%s is refused and writes nothing', async (reason, change) => {
  const app = await launchWith('06 20:00', TWO_DAYS);
  const before = app.phone.storage.contents();
  await expect(change(app)).rejects.toMatchObject({ reason });
  expect(app.phone.storage.contents()).toEqual(before);
});

test('a day can’t be signed while working, or if it changed since it was shown', async () => {
  const app = await launchWith('06 20:00', TWO_DAYS);
  const shown = await app.page(jan(6));
  await app.changeStatusByVoice('drive');
  await expect(app.sign(jan(6))).rejects.toMatchObject({
    reason: 'stillWorking',
  });
  await app.changeStatusByVoice('sleeper');
  await expect(app.signDays([shown], SIGNATURE)).rejects.toMatchObject({
    reason: 'dayChanged',
  });
});

test('a double tap, or a voice link during a save, loses and doubles nothing', async () => {
  const app = await launchWith('04 06:00');
  let release;
  const slowDisk = new Promise(resolve => (release = resolve));
  app.phone.storage.aroundWrite = apply => slowDisk.then(apply);
  const taps = [1, 2].map(() => app.changeStatus(input('04 06:00', 'D')));
  await settle();
  expect(app.state().recent.entries).toEqual([]);
  app.setTime('04 06:01');
  const voice = app.changeStatusByVoice('fuel');
  app.setTime('04 06:05');
  release();
  await Promise.all([...taps, voice]);
  expect((await launch(app.phone)).state().recent.entries).toMatchObject([
    { status: 'D', startAt: isoOf(at('04 06:00')) },
    {
      status: 'ON',
      startAt: isoOf(at('04 06:01')),
      remark: 'Fuel',
      location: 'Dallas, TX',
      locationCopiedBy: 'voice',
    },
  ]);
});

test('a corrected unit number reaches the days that aren’t signed', async () => {
  const app = await launchWith('06 20:00', TWO_DAYS);
  await app.sign(jan(4));
  await app.saveDetails(jan(6), details());
  await app.saveVehicle(SAMPLE_TRUCK, { unit: '132', plate: '' }, 'correction');
  app.setTime('07 06:00');
  await app.changeStatus(input('07 06:00', 'D'));
  expect(
    (await app.pages(jan(4), jan(7))).map(({ page }) =>
      page.details.trucks.join(),
    ),
  ).toEqual(['123', '', '132', '132']);
});

test('work after midnight that changes a signed time record asks for that signature again', async () => {
  const app = await launchWith('04 23:10', [
    ['04 15:00', 'D'],
    ['04 23:00', 'OFF'],
  ]);
  await app.saveDetails(jan(4), details({ shortHaul: true }));
  await app.sign(jan(4));
  app.setTime('05 09:00');
  expect((await app.changeStatus(input('05 09:00', 'ON'))).unsigned).toEqual(
    [],
  );
  expect(
    (await app.insertStretch(input('05 01:00', 'ON'), at('05 02:00'), true))
      .unsigned,
  ).toEqual([jan(4)]);
});
