import { leftRunning } from '../../src/domain/leftRunning';
import { clocksOf } from '../../src/domain/log';
import { isoOf, minuteOf, MS_PER_MINUTE } from '../../src/domain/time';
import { startApp } from '../../src/store/background/startApp';
import { freshPagesOn } from '../../src/store/queries/dayQueries';
import { launchWith, phoneAt, settle, SIGNATURE } from '../support/app';
import { at, jan } from '../support/logs';
import { withVoice } from '../support/voicePhone';

/** The app as Siri starts it: with no screen. */
async function closedApp(time, changes, plan?) {
  const app = await launchWith(time, changes, plan);
  const phone = withVoice({
    ...phoneAt(time, app.phone.storage),
    subscriptions: app.phone.subscriptions,
  });
  let stores;
  return {
    phone,
    start: () => (stores = startApp(phone)) && settle().then(() => stores),
    sayAt(later, action) {
      phone.setTime(at(later) * MS_PER_MINUTE);
      return phone.say(action);
    },
    entries: () =>
      stores.logbook
        .getState()
        .recent.entries.map(each => [minuteOf(each.startAt), each.status]),
    center: () => phone.notificationCenter.getState(),
  };
}

test('held links are logged at their own times, once, and set the reminders', async () => {
  const { phone, start, sayAt, entries, center } = await closedApp(
    '04 05:00',
    [],
  );
  await sayAt('04 06:00', 'onduty');
  await sayAt('04 06:20', 'drive');
  const held = [...phone.queue.links];
  phone.setTime(at('04 09:00') * MS_PER_MINUTE);
  await start();
  expect(center().pending[0]).toMatchObject({
    firesAt: at('04 13:50') * MS_PER_MINUTE,
  });
  expect([phone.queue.links, phone.queue.spoken]).toEqual([[], []]);

  phone.queue.links = held;
  await start();
  expect(entries()).toEqual([
    [at('04 06:00'), 'ON'],
    [at('04 06:20'), 'D'],
  ]);
});

test('a link that can’t be saved stays held, and is logged at its time once it can be', async () => {
  const { phone, start, sayAt, entries } = await closedApp('04 05:00', []);
  await start();
  phone.storage.aroundWrite = () =>
    Promise.reject(new Error('database or disk is full'));
  expect(await sayAt('04 06:00', 'drive')).toMatch(/^Not logged yet/);
  phone.storage.aroundWrite = async apply => apply();
  await sayAt('04 08:00', 'fuel');
  expect(entries()).toEqual([
    [at('04 06:00'), 'D'],
    [at('04 08:00'), 'ON'],
  ]);
});

test('a repeated command changes nothing, and each answer says what matters', async () => {
  const { start, sayAt } = await closedApp('04 06:00', [
    ['04 06:00', 'D', { odometer: 100, remark: 'Loaded' }],
  ]);
  const { actions, query, logbook } = await start();
  expect(await sayAt('04 06:00', 'drive')).toBe(
    'Already driving. 8 hours left to drive.',
  );
  expect(await sayAt('04 14:00', 'park')).toBe(
    'Parked, off duty. Your 30-minute break is due.',
  );
  await actions.signDays(
    await query(open => freshPagesOn(open, jan(4))),
    SIGNATURE,
  );
  expect(await sayAt('04 14:10', 'park')).toMatch(/^Already off duty/);
  expect(await sayAt('04 14:40', 'onduty')).toMatch(/cleared your signature/);
  expect(await sayAt('04 14:45', 'fuel')).toMatch(/^Fuel/);
  expect(await sayAt('04 14:46', 'fuel')).toMatch(/^Already fueling/);
  expect(logbook.getState().recent.entries).toMatchObject([
    { odometer: 100, remark: 'Loaded' },
    {},
    {},
    { remark: 'Fuel' },
  ]);
});

test('without Pro nothing is saved, and the paywall waits for the next start', async () => {
  const { start, sayAt, entries } = await closedApp('04 06:00', [], 'none');
  await start();
  expect(await sayAt('04 06:00', 'drive')).toMatch(/need Fourline Pro/);
  expect([(await start()).paywallDue.getState().isOn, entries()]).toEqual([
    true,
    [],
  ]);
});

test('a plan that renewed while the app was closed serves a cold link', async () => {
  const { phone, start, sayAt, entries } = await closedApp(
    '04 06:00',
    [],
    'trial',
  );
  const renewed = {
    plan: 'monthly',
    validUntil: isoOf(at('31 06:00')),
    lastCheckedAt: isoOf(at('20 06:00')),
  };
  phone.subscriptions.getEntitlement = () => settle().then(() => renewed);
  await sayAt('20 06:00', 'drive');
  await start();
  await settle();
  expect(entries()).toEqual([[at('20 06:00'), 'D']]);
});

test('driving on with 30 minutes or less warns at once, with sound, and only once', async () => {
  const { start, sayAt, center } = await closedApp('04 18:00', [
    ['04 05:00', 'ON'],
    ['04 16:00', 'D'],
  ]);
  const heard = () =>
    center()
      .shown.filter(({ silent }) => !silent)
      .map(({ title }) => title);
  await start();
  await sayAt('04 18:25', 'park');
  await sayAt('04 18:35', 'drive');
  await start();
  await sayAt('04 18:55', 'park');
  await sayAt('04 19:10', 'drive');
  expect(heard()).toEqual([
    '14-hour window ends at 7:00 PM CST',
    'No time left to drive',
  ]);
});

test('without exact alarms a reminder is set an hour earlier, and names the limit’s time', async () => {
  const { phone, start, center } = await closedApp('04 06:00', [
    ['04 06:00', 'D'],
  ]);
  phone.notificationCenter.setState({ exactAlarms: false });
  await start();
  expect(center().pending[0]).toMatchObject({
    firesAt: at('04 12:30') * MS_PER_MINUTE,
    title: 'Break due at 2:00 PM CST',
  });
});

test('after a forgotten "park", the next morning’s "drive" is logged and the night is questioned', async () => {
  const { start, sayAt, entries } = await closedApp('04 09:00', [
    ['04 09:00', 'D'],
  ]);
  const { logbook } = await start();
  expect(await sayAt('05 06:00', 'drive')).toMatch(
    /^Driving\..*may have been left running/,
  );
  expect(entries().at(-1)).toEqual([at('05 06:00'), 'D']);
  const [log, now] = [logbook.getState().recent, at('05 10:00')];
  expect(leftRunning(log, clocksOf(log, now), now)).toEqual({
    entry: log.entries[0],
    endedAt: at('05 06:00'),
  });
});

test('a renewal that is slow to store still lets a cold link through', async () => {
  const { phone, start, sayAt, entries } = await closedApp(
    '04 06:00',
    [],
    'none',
  );
  const renewed = {
    plan: 'annual',
    validUntil: isoOf(at('30 00:00')),
    lastCheckedAt: isoOf(at('04 06:00')),
  };
  const pause = ms => new Promise(resolve => setTimeout(resolve, ms));
  const answer = pause(50).then(() => renewed);
  phone.subscriptions.getEntitlement = () => answer;
  phone.storage.aroundWrite = apply => pause(5).then(apply);
  await start();
  const replied = new Promise(resolve => {
    phone.links.reply = async (_, text) => resolve(text) ?? true;
  });
  await sayAt('04 06:00', 'drive');
  expect(await replied).toBe('Driving. 8 hours left to drive.');
  expect(entries()).toHaveLength(1);
});

test('reminders that can’t be set are spoken of, and tried again a minute later', async () => {
  const { phone, start, sayAt, center } = await closedApp('04 05:00', []);
  await start();
  const broken = jest
    .spyOn(phone.notifications, 'schedule')
    .mockRejectedValue(new Error('busy'));
  expect(await sayAt('04 06:00', 'drive')).toContain(
    'reminders couldn’t be set',
  );
  broken.mockRestore();
  phone.setTime(at('04 06:01') * MS_PER_MINUTE);
  await settle();
  expect(center().pending[0].firesAt).toBe(at('04 13:30') * MS_PER_MINUTE);
});
