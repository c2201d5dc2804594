import { SAMPLE_TRUCK } from '../../dev/scenarios/sampleDriver';
import { SAMPLE_DAYS } from '../../dev/scenarios/scenarios';
import { planReminders } from '../../src/domain/hours/reminders';
import { formatDuration } from '../../src/domain/time';
import { logDocument } from '../../src/features/export/utils/exportFiles';
import {
  correction,
  launch,
  launchWith,
  launchWithSample,
  onboarding,
  phoneAt,
  reportInput,
  rulesInput,
  settle,
  SIGNATURE,
} from '../support/app';
import { at, input, jan } from '../support/logs';

describe('the statement of prior hours', () => {
  const priorHours = {
    restBeganAt: at('07 20:00'),
    location: 'Dallas, TX',
    minutesWorked: { [jan(6)]: 720, [jan(7)]: 600 },
  };
  async function installedMidShift() {
    const app = await launch(phoneAt('08 10:00'));
    await app.finishOnboarding(
      onboarding({
        priorHours,
        changesSince: [input('08 06:00', 'ON'), input('08 07:00', 'D')],
      }),
    );
    return app;
  }
  const remaining = app =>
    Object.values(app.clocks().readings).map(each =>
      formatDuration(each.remaining),
    );

  test('gives true clocks in mid-shift, from one write', async () => {
    const app = await installedMidShift();
    expect(remaining(app)).toEqual(['8:00', '10:00', '5:00', '44:00']);
    expect(remaining(await launch(app.phone))).toEqual(remaining(app));
  });

  test('owns the first entry: it moves only with the statement, and nothing goes before it', async () => {
    const app = await installedMidShift();
    const [first] = app.state().recent.entries;
    await expect(app.deleteEntry(first)).rejects.toMatchObject({
      reason: 'isOpeningRest',
    });
    await expect(
      app.editEntry(first, input('07 21:00', 'OFF')),
    ).rejects.toMatchObject({ reason: 'isOpeningRest' });
    await expect(app.addEntry(input('02 12:00', 'D'))).rejects.toMatchObject({
      reason: 'beforeOpeningRest',
    });
    await expect(
      app.savePriorHours({ ...priorHours, restBeganAt: at('08 06:00') }),
    ).rejects.toMatchObject({ reason: 'restAfterFirstEntry' });

    await app.savePriorHours({
      ...priorHours,
      restBeganAt: at('06 19:00'),
      minutesWorked: { [jan(6)]: 720 },
    });
    expect(app.state().recent.entries).toHaveLength(3);
    expect(remaining(app)[3]).toBe('66:00');
  });

  test('keeps its opening rest a daily rest, whatever is logged', async () => {
    const app = await installedMidShift();
    await expect(
      app.addEntry(input('08 04:00', 'D'), true),
    ).rejects.toMatchObject({ reason: 'restTooShort' });
  });

  test('prints once, in place of empty grids, and is signed once and free', async () => {
    const app = await installedMidShift();
    const printed = () =>
      app.query(logbook =>
        logDocument(logbook, { first: jan(1), last: jan(7) }),
      );
    expect((await printed()).match(/<h1>.*<\/h1>/g)).toEqual([
      '<h1>Driver’s Statement of Prior Hours</h1>',
      '<h1>Driver’s Record of Duty Status</h1>',
    ]);
    expect(await app.page(jan(7))).toMatchObject({
      totals: { OFF: 240 },
      beforeLog: 1200,
    });
    await app.signPriorHours(SIGNATURE);
    await app.sign(jan(7));
    expect(await printed()).not.toContain('NOT CERTIFIED');
    await app.savePriorHours({
      ...priorHours,
      minutesWorked: { [jan(7)]: 600 },
    });
    expect((await printed()).match(/NOT CERTIFIED/g)).toHaveLength(1);
    await app.phone.subscriptions.setPlan('annual');
    await settle();
    await expect(app.sign(jan(6))).rejects.toMatchObject({
      reason: 'beforeLog',
    });
  });

  test('keeps its hours when a new zone moves the first entry a day back', async () => {
    const app = await launch(phoneAt('08 12:00'));
    const afterMidnight = {
      ...priorHours,
      restBeganAt: at('08 01:00'),
      minutesWorked: { [jan(7)]: 600, [jan(8)]: 60 },
    };
    await app.finishOnboarding(
      onboarding({ priorHours: afterMidnight, changesSince: [] }),
    );
    await app.saveIdentity({
      ...onboarding().identity,
      homeTz: 'America/Los_Angeles',
    });
    expect(remaining(app)[3]).toBe('59:00');
  });
});

test('a new cycle applies from today, and earlier days keep theirs', async () => {
  const shifts = ['04', '05', '06', '07', '08'].flatMap(day => [
    [`${day} 06:00`, 'ON'],
    [`${day} 18:00`, 'D'],
    [`${day} 19:00`, 'OFF'],
  ]);
  const app = await launchWith('09 06:00', shifts);
  await app.saveRules(rulesInput({ cycle: '60_7' }));
  expect(app.clocks().readings.cycle).toMatchObject({
    limit: 3600,
    overBy: 60,
  });
  expect(await app.page(jan(8))).toMatchObject({
    violations: [],
    letterhead: { cycle: '70_8' },
  });
});

test('signed days and reports stay as they were, whatever Settings says later', async () => {
  const app = await launchWithSample('08 20:00', 8);
  app.setTime('09 12:00');
  const printed = () =>
    app.query(logbook =>
      logDocument(logbook, { first: jan(1), last: jan(8), withReports: true }),
    );
  const before = await printed();
  for (const homeTz of ['Pacific/Honolulu', 'America/New_York']) {
    await app.saveIdentity({
      driverName: 'Renamed',
      licenseNo: 'X',
      licenseState: 'NY',
      homeTz,
    });
  }
  await app.saveCarrier({
    name: 'Other',
    usdot: '1',
    mainOffice: 'a',
    homeTerminal: 'b',
  });
  await app.saveRules(
    rulesInput({ book: 'texas', cycle: '70_7', exemption: 'parallel' }),
  );
  await app.saveVehicle(SAMPLE_TRUCK, { unit: '999', plate: '' });
  await app.setVehicleArchived(SAMPLE_TRUCK, true);
  expect(await printed()).toBe(before);
  expect(await app.page(jan(9))).toMatchObject({
    start: at('09 00:00'),
    end: at('09 23:00'),
    clockChange: 60,
  });
});

test('a tick touches no storage, even across midnight', async () => {
  const app = await launchWithSample('08 20:00', 8);
  const { reads, writes } = app.phone.storage;
  ['08 20:01', '09 00:00', '20 00:00'].forEach(app.setTime);
  await settle();
  expect(app.phone.storage).toMatchObject({ reads, writes });
  expect(app.clocks().readings.cycle.remaining).toBe(4200);
});

test('start-up reads a small, fixed amount from five years of logs', async () => {
  const { phone } = await launchWithSample('08 20:00', SAMPLE_DAYS.fiveYears);
  phone.storage.bytesRead = 0;
  await launch(phone);
  expect(phone.storage.bytesRead).toBeLessThan(40_000);
});

test('a correction can’t be dated before its report or in the future, or be made twice', async () => {
  const app = await launchWith('04 06:00');
  const report = await app.signReport(reportInput('tires', 'horn'), SIGNATURE);
  const correct = (code, day) =>
    app.correctDefect(report, correction(code, jan(day)), SIGNATURE);
  await expect(correct('tires', 3)).rejects.toMatchObject({
    reason: 'correctionDate',
  });
  await expect(correct('tires', 5)).rejects.toMatchObject({
    reason: 'correctionDate',
  });
  expect((await correct('tires', 4)).status).toBe('defects_open');
  await expect(correct('tires', 4)).rejects.toMatchObject({
    reason: 'alreadyCorrected',
  });
  expect((await correct('horn', 4)).status).toBe('corrected');
});

test('deleting everything empties storage, the cache, the keychain and the reminders', async () => {
  const app = await launchWithSample('08 20:00', 8);
  const { phone } = app;
  await app.restore(await app.backupText());
  await app.account.getState().requestCode('driver@example.com', true);
  await app.account
    .getState()
    .redeemCode('driver@example.com', phone.outbox[0].code);
  await app.changeStatus(input('08 20:00', 'D'));
  await app.reminders
    .getState()
    .reconcile(() => planReminders(app.clocks(), at('08 20:00')));
  const leftovers = async () => [
    Object.keys(phone.storage.contents()).length,
    phone.cache.size,
    phone.notificationCenter.getState().pending.length,
    await phone.keychain.read('token'),
  ];
  expect((await leftovers()).every(Boolean)).toBe(true);

  await app.deleteEverything();
  await settle();
  expect(await leftovers()).toEqual([0, 0, 0, null]);
  expect(app.state().phase).toBe('new');
});

test('a signed day keeps its violations through a change of cycle, and a clock set back', async () => {
  const app = await launchWith('07 23:00', [
    ['05 00:00', 'ON'],
    ['07 08:00', 'D'],
    ['07 20:00', 'OFF'],
  ]);
  await app.sign(jan(7));
  const { violations, recap } = await app.page(jan(7));
  expect(violations.map(({ rule }) => rule)).toEqual([
    'window14',
    'break',
    'drive11',
  ]);
  await app.saveRules(rulesInput({ cycle: '60_7' }));
  expect(app.clocks().readings.cycle.overBy).toBe(480);
  app.setTime('07 07:00');
  expect(await app.page(jan(7))).toMatchObject({ violations, recap });
});

test.each([[[]], [[['08 01:00', 'D']]]])(
  'a rest of under 10 hours can’t start the log, followed by %j',
  async changes => {
    const app = await launchWith(
      changes.length ? '08 12:00' : '08 05:59',
      changes,
    );
    await expect(
      app.savePriorHours({
        restBeganAt: at('07 20:00'),
        location: '',
        minutesWorked: {},
      }),
    ).rejects.toMatchObject({ reason: 'restTooShort' });
  },
);
