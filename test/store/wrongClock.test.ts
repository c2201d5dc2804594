import {
  launch,
  launchWith,
  launchWithSample,
  onboarding,
  rulesInput,
  settle,
  tripInput,
} from '../support/app';
import { jan } from '../support/logs';

test('an entry left in the future is settled before anything else is logged', async () => {
  const app = await launchWith('04 06:05', [
    ['04 05:00', 'ON'],
    ['04 09:00', 'OFF'],
  ]);
  for (const log of [
    () => app.logAt('04 06:05', 'D'),
    () => app.changeStatusByVoice('drive'),
  ]) {
    await expect(log()).rejects.toMatchObject({ reason: 'futureEntries' });
  }
  await app.settleFutureEntries(true);
  await app.logAt('04 06:10', 'D');
  app.setTime('04 19:10');
  expect(app.clocks()).toMatchObject({
    status: 'D',
    readings: { drive11: { overBy: 120 } },
  });
});

test('a clock that is weeks behind changes nothing by itself', async () => {
  const app = await launchWithSample('28 20:00', 28);
  const before = [app.clocks(), await app.pages(jan(1), jan(28))];
  app.setTime('05 12:00');
  await settle();
  await expect(app.sign(jan(5))).rejects.toMatchObject({
    reason: 'clockBehind',
  });
  app.setTime('28 20:00');
  expect([app.clocks(), await app.pages(jan(1), jan(28))]).toEqual(before);
});

test.each(['1970-01-02T00:00Z', '2000-01-01T12:00Z'])(
  'with the clock at %s, nothing is saved',
  async time => {
    const app = await launchWith('04 12:00', [['04 06:00', 'D']]);
    const { writes } = app.phone.storage;
    await expect(app.logAt(time, 'OFF')).rejects.toMatchObject({
      reason: 'clockWrong',
    });
    await expect(app.saveRules(rulesInput())).rejects.toMatchObject({
      reason: 'clockWrong',
    });
    expect(app.phone.storage.writes).toBe(writes);
  },
);

test('a day signed, a trip begun and a cycle chosen in 2099 leave nothing dated then', async () => {
  const app = await launchWith('2099-06-01T12:00Z', [['04 06:00', 'OFF']]);
  await app.sign('2099-06-01');
  await app.changeTrip(tripInput());
  await app.saveRules(rulesInput({ cycle: '60_7' }));
  app.setTime('05 06:00');
  await settle();
  expect((await app.logAt('05 06:00', 'D')).unsigned).toEqual([]);
  await app.saveIdentity(
    { ...onboarding().identity, homeTz: 'America/Denver' },
    'correction',
  );
  const later = await launch(app.phone);
  expect(await later.page(jan(5))).toMatchObject({
    letterhead: { cycle: '60_7', homeTz: 'America/Denver' },
    details: { shipments: ['BOL 1'] },
  });
  expect(await later.isSigned('2099-06-01')).toBe(false);
});
