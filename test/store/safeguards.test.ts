import { planReminders } from '../../src/domain/hours/reminders';
import { restOutlook } from '../../src/domain/hours/restOutlook';
import { hoursOf } from '../../src/domain/log';
import {
  countUnsignedDays,
  signedDates,
} from '../../src/store/queries/signingQueries';
import {
  correction,
  launch,
  launchWith,
  launchWithSample,
  LOGBOOK_DATABASE,
  phoneAt,
  reportInput,
  settle,
  SIGNATURE,
} from '../support/app';
import { at, jan } from '../support/logs';

test('an older open defect is in the pre-trip review', async () => {
  const app = await launchWith('04 06:00');
  await app.signReport(reportInput('horn'), SIGNATURE);
  app.setTime('06 06:00');
  const later = await app.signReport(reportInput('tires'), SIGNATURE);
  await app.correctDefect(later, correction('tires', jan(6)), SIGNATURE);
  const { earlier } = await app.signReport(reportInput(), SIGNATURE);
  expect(earlier.map(({ code }) => code)).toEqual(['horn', 'tires']);
});

test('the 10-hour rest counts no on-duty time', async () => {
  const app = await launchWith('04 16:30', [
    ['04 06:00', 'D'],
    ['04 12:00', 'ON'],
    ['04 16:00', 'OFF'],
  ]);
  expect(restOutlook(hoursOf(app.state().recent), at('04 16:30'))).toEqual([
    { at: at('05 02:00'), minutes: 660 },
  ]);
});

test('a 30-minute break isn’t advised when 10 hours are needed', async () => {
  const app = await launchWith('04 17:00', [['04 06:00', 'D']]);
  expect(app.clocks().canDrive).toMatchObject({ minutes: 0, rule: 'drive11' });
});

test('deleting everything clears the spare database', async () => {
  const app = await launchWith('04 06:00');
  app.phone.storage
    .rowsOf('fourline-log-b')
    .set('driver', 'left by a restore that was cut short');
  await app.deleteEverything();
  await settle();
  expect(app.phone.storage.contents()).toEqual({});
});

test('a restore protects the current logbook first, so a half-filled spare is never taken for it', async () => {
  const backup = await (await launchWithSample('08 20:00', 40)).backupText();
  const app = await launch(phoneAt('08 20:00'));
  const { storage } = app.phone;
  storage.aroundWrite = async apply => {
    if (storage.rowsOf('fourline-log-b').size > 0) {
      throw new Error('killed');
    }
    apply();
  };
  await expect(app.restore(backup)).rejects.toThrow();
  expect(storage.rowsOf('fourline-log-b').has('driver')).toBe(true);
  expect((await launch(app.phone)).state().phase).toBe('new');
});

test('no reminder is scheduled in the past', async () => {
  const app = await launchWith('04 13:29', [['04 06:00', 'D']]);
  const plan = planReminders(app.clocks(), at('04 13:29'));
  app.setTime('04 13:30');
  await app.reminders.getState().reconcile(() => plan);
  expect(app.reminders.getState().failed).toBe(false);
  expect(
    app.phone.notificationCenter
      .getState()
      .pending.map(({ id }) => id.split('-')[0]),
  ).toEqual(['drive11', 'window14', 'cycle']);
});

test.each([
  ['this week', 26, 0],
  ['weeks ago', 6, 1],
])(
  'an odometer digit changed in storage %s unsigns its day everywhere',
  async (_, day, pagesToOpen) => {
    const { phone } = await launchWithSample('28 20:00', 28);
    const rows = phone.storage.rowsOf(LOGBOOK_DATABASE);
    const key = `entries/${jan(day)}`;
    rows.set(
      key,
      rows.get(key).replace(/("status":"D".*?"odometer":)4/, '$15'),
    );
    const app = await launch(phone);
    if (pagesToOpen) {
      await app.page(jan(day));
    }
    expect(
      await app.query(logbook => countUnsignedDays(logbook, jan(28))),
    ).toBe(1);
    expect(
      await app.query(logbook => signedDates(logbook, jan(day - 1), jan(day))),
    ).toEqual([jan(day - 1)]);
    expect(await app.isSigned(jan(day))).toBe(false);
  },
);

test('a second restore that fails leaves the logbook that the first set aside', async () => {
  const app = await launchWith('04 05:00', [['03 18:00', 'OFF']]);
  const backup = await app.backupText();
  await app.logAt('04 06:00', 'D');
  await app.restore(backup);
  await expect(app.restore(backup.replace('"OFF"', '"SB"'))).rejects.toThrow();
  await app.switchLogbooks();
  expect(app.clocks().status).toBe('D');
});
