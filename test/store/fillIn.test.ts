import { exemptionClaim } from '../../src/documents/wording';
import { rangeToFill, rowOf } from '../../src/domain/edits/fillIn';
import { whereaboutsAt } from '../../src/domain/trip';
import { lastSignature } from '../../src/store/queries/signingQueries';
import {
  correction,
  launchWith,
  OTHER_SIGNATURE,
  reportInput,
  rulesInput,
  SIGNATURE,
} from '../support/app';
import { at, jan } from '../support/logs';

const row = (time, duty, location = '') => ({ at: at(time), duty, location });
const dayOf = day => ({ first: jan(day), last: jan(day) });
const written = page =>
  page.changes.map(({ status, location, remark }) =>
    [status, location, remark].join('|'),
  );

test('a filled-in day keeps what its entries said, carries places while parked, and has one Undo', async () => {
  const app = await launchWith('05 08:00', [
    ['04 06:00', 'ON', { remark: 'Loading', odometer: 100 }],
    ['04 18:00', 'OFF'],
  ]);
  await app.sign(jan(4));
  const before = await app.page(jan(4));
  const change = await app.fillIn(dayOf(4), [
    ...before.changes.map(rowOf),
    row('04 07:00', 'D'),
    row('04 11:00', 'ON'),
    row('04 12:00', 'D', 'Tulsa, OK'),
  ]);
  const page = await app.page(jan(4));
  expect(written(page)).toEqual([
    'ON|Dallas, TX|Loading',
    'D|Dallas, TX|',
    'ON|Tulsa, OK|',
    'D|Tulsa, OK|',
    'OFF|Dallas, TX|',
  ]);
  expect(page.changes[0]).toEqual(before.changes[0]);
  expect(change.unsigned).toEqual([jan(4)]);
  await change.undo();
  expect(await app.page(jan(4))).toEqual(before);
});

test('saving a day untouched keeps its signature, and dropping a row asks first', async () => {
  const app = await launchWith('05 08:00', [
    ['04 06:00', 'ON'],
    ['04 18:00', 'OFF'],
  ]);
  await app.sign(jan(4));
  const rows = (await app.page(jan(4))).changes.map(rowOf);
  await app.fillIn(dayOf(4), rows);
  expect(await app.isSigned(jan(4))).toBe(true);
  await expect(app.fillIn(dayOf(4), rows.slice(0, 1))).rejects.toMatchObject({
    consequences: { removed: [{ status: 'OFF' }], otherDays: [jan(5)] },
  });
});

test('days with prior hours are filled in all together, and then take their place', async () => {
  const app = await launchWith('08 10:00');
  await app.savePriorHours({
    restBeganAt: at('07 20:00'),
    location: '',
    minutesWorked: { [jan(5)]: 600, [jan(7)]: 600 },
  });
  const range = rangeToFill(app.state().recent.driver, dayOf(6));
  expect(range).toEqual({ first: jan(5), last: jan(7) });
  const rows = [
    row('05 06:00', 'D'),
    row('05 10:00', 'OFF'),
    row('06 12:00', 'D'),
    row('06 13:00', 'OFF'),
    row('07 15:00', 'ON'),
    ...app.state().recent.entries.map(rowOf),
  ];
  await expect(app.fillIn(dayOf(7), rows.slice(4), true)).rejects.toMatchObject(
    { reason: 'beforeOpeningRest' },
  );
  await expect(app.fillIn(range, rows)).rejects.toMatchObject({
    consequences: { priorHours: [jan(5), jan(7)] },
  });
  await app.fillIn(range, rows, true);
  expect(app.clocks().readings.cycle.remaining).toBe(60 * 60);
});

test('a malfunction is cited from seven days before it, on unsigned pages only', async () => {
  const app = await launchWith('20 10:00', [['04 06:00', 'OFF']]);
  await app.sign(jan(15));
  await app.saveRules(
    rulesInput({ exemption: 'eld_malfunction', malfunctionOn: jan(19) }),
  );
  const claimOn = async day =>
    exemptionClaim((await app.page(jan(day))).letterhead, jan(day));
  expect(await Promise.all([11, 12, 15, 19].map(claimOn))).toEqual([
    expect.stringContaining('model year 2000'),
    expect.stringMatching(/395\.34.*Jan 19, 2027.*reconstruction/),
    expect.stringContaining('model year 2000'),
    expect.stringMatching(/395\.34.*by hand/),
  ]);
  app.setTime('22 10:00');
  await app.saveRules(rulesInput({ exemption: 'parallel' }));
  expect([await claimOn(21), await claimOn(22)]).toEqual([
    expect.stringContaining('395.34'),
    expect.not.stringContaining('failed'),
  ]);
});

test('the last signature is the driver’s latest, and never a mechanic’s', async () => {
  const app = await launchWith('05 08:00', [['04 06:00', 'OFF']]);
  const last = () =>
    app.query(logbook =>
      lastSignature(logbook, app.state().preferences.lastSignature),
    );
  expect(await last()).toBeNull();
  const report = await app.signReport(reportInput('horn'), OTHER_SIGNATURE);
  await app.correctDefect(report, correction('horn', jan(5)), SIGNATURE);
  expect(await last()).toBe(OTHER_SIGNATURE);
  await app.sign(jan(4));
  expect(await last()).toBe(SIGNATURE);
});

test('an inspection’s odometer and place reach the next status change, and no later one', async () => {
  const app = await launchWith('05 08:00', [
    ['04 18:00', 'OFF', { location: 'Hope, AR' }],
  ]);
  await app.signReport(reportInput(), SIGNATURE);
  expect(whereaboutsAt(app.state().recent, at('05 08:10'))).toEqual({
    location: 'Dallas, TX',
    odometer: 412000,
  });
  await app.logAt('05 08:10', 'D');
  expect(
    whereaboutsAt(app.state().recent, at('05 08:30')).odometer,
  ).toBeUndefined();
});
