// A setting changed late, an action done twice, a day caught up on afterwards.
import { gridNotices } from '../../src/documents/dayFields';
import { milesOf } from '../../src/documents/wording';
import { vehiclesToInspect } from '../../src/domain/trip';
import {
  details,
  launchWith,
  onboarding,
  reportInput,
  rulesInput,
  SIGNATURE,
  tripInput,
} from '../support/app';
import { at, input, jan } from '../support/logs';

const row = (time, duty) => ({ at: at(time), duty, location: 'Waco, TX' });
const malfunction = day =>
  rulesInput({ exemption: 'eld_malfunction', malfunctionOn: jan(day) });

async function driverWith(exemption, ...changes) {
  const app = await launchWith('04 05:00', [['03 18:00', 'OFF']]);
  await app.saveRules(rulesInput({ exemption }));
  await app.changeTrip(tripInput({ unit: 'K100', shipments: ['BOL100'] }));
  for (const change of changes) {
    await app.logAt(...change);
  }
  return app;
}

test('a malfunction chosen by mistake, or misdated, leaves no trace', async () => {
  const app = await launchWith('20 10:00', [['04 06:00', 'OFF']]);
  const cited = async () =>
    (await app.pages(jan(10), jan(20)))
      .map(({ page }) => page.letterhead.malfunctionOn)
      .filter(Boolean);
  await app.saveRules(malfunction(20));
  await app.saveRules(rulesInput());
  expect(await cited()).toEqual([]);
  await app.saveRules(malfunction(18));
  app.setTime('21 10:00');
  await app.saveRules(malfunction(20));
  expect(await cited()).toEqual(Array(8).fill(jan(20)));
});

test('two short-haul days with under 10 hours between them both need a log', async () => {
  const app = await driverWith(
    'short_haul',
    ['05 06:00', 'ON'],
    ['05 21:00', 'OFF'],
    ['06 06:00', 'ON'],
    ['06 15:00', 'OFF'],
  );
  for (const { page } of await app.pages(jan(5), jan(6))) {
    expect([page.shortHaul.standing, page.needsLog, milesOf(page)]).toEqual([
      'lapsed',
      true,
      '',
    ]);
  }
});

test('a short-haul night shift claims no zero miles on either of its pages', async () => {
  const app = await driverWith(
    'short_haul',
    ['05 18:00', 'ON'],
    ['06 02:00', 'OFF'],
  );
  const said = (await app.pages(jan(5), jan(6))).map(({ page }) => [
    milesOf(page),
    ...gridNotices(page),
  ]);
  expect(said).toEqual([
    ['', expect.stringMatching(/^Unanswered/)],
    ['', expect.stringContaining('begun the day before')],
  ]);
});

describe('a driveaway driver', () => {
  const delivered = () =>
    driverWith('driveaway', ['04 06:00', 'D'], ['04 12:00', 'OFF']);

  test('starts a new load by inspecting a new vehicle, and can still inspect the last', async () => {
    const app = await delivered();
    const last = app.state().recent.driver.currentVehicleId;
    app.setTime('05 06:00');
    const vehicleId = await app.addVehicle({ unit: 'K200', plate: '' });
    await app.signReport({ ...reportInput(), vehicleId }, SIGNATURE);
    expect(vehiclesToInspect(app.state().recent, jan(5))).toContainEqual(
      expect.objectContaining({ unit: 'K100', archived: true }),
    );
    await app.signReport(
      { ...reportInput(), kind: 'post', vehicleId: last },
      SIGNATURE,
    );
    await app.logAt('05 07:00', 'D');
    await app.logAt('05 08:00', 'OFF');
    expect((await app.page(jan(5))).details).toMatchObject({
      trucks: ['K200'],
      shipments: [],
    });
  });

  test('fills in a forgotten day with the vehicle of that day', async () => {
    const app = await delivered();
    app.setTime('06 09:00');
    await app.changeTrip(tripInput({ unit: 'K600' }));
    await app.fillIn({ first: jan(5), last: jan(6) }, [
      row('05 06:00', 'D'),
      row('05 12:00', 'OFF'),
      row('06 07:00', 'D'),
      row('06 08:00', 'OFF'),
    ]);
    const pages = await app.pages(jan(5), jan(6));
    expect(pages.map(({ page }) => page.details.trucks)).toEqual([
      ['K100'],
      ['K600'],
    ]);
  });

  test('gives earlier days to a carrier that was entered late', async () => {
    const app = await delivered();
    const carrier = {
      ...onboarding().carrier,
      name: 'Second Sample LLC',
      usdot: '77',
    };
    await app.logAt('05 06:00', 'D');
    await app.logAt('05 12:00', 'OFF');
    await app.sign(jan(5));
    await app.logAt('06 06:00', 'ON');
    app.setTime('06 06:04');
    await app.changeTrip(tripInput({ carrier }));
    app.setTime('06 07:00');
    expect(
      (await app.saveDetails(jan(5), details({ carrier }))).unsigned,
    ).toEqual([jan(5)]);
    await app.saveDetails(jan(6), details({ carrier }));
    const pages = await app.pages(jan(4), jan(6));
    expect(
      pages.map(({ page }) =>
        page.letterhead.carriers.map(({ usdot }) => usdot),
      ),
    ).toEqual([[onboarding().carrier.usdot], ['77'], ['77']]);
  });
});

describe('a sent day comes back', () => {
  async function sent() {
    const app = await driverWith(
      'pre2000',
      ['04 06:00', 'D'],
      ['04 13:00', 'ON'],
      ['04 17:00', 'OFF'],
      ['05 04:00', 'D'],
      ['05 10:00', 'OFF'],
    );
    app.setTime('06 09:00');
    await app.sign(jan(4));
    const pages = async () =>
      (await app.pages(jan(4), jan(5))).map(({ page }) => page);
    await app.markSent(await pages());
    return {
      app,
      stillSent: async () => (await pages()).map(({ isSent }) => isSent),
    };
  }

  test.each([
    ['a new zone', { homeTz: 'America/Denver' }],
    ['a corrected name', { driverName: 'Sample Dryver' }],
  ])('when %s reaches it', async (_, change) => {
    const { app, stillSent } = await sent();
    await app.saveIdentity(
      { ...onboarding().identity, ...change },
      'correction',
    );
    expect(await stillSent()).toEqual([true, false]);
  });

  test('when an edit of the day before gives it a violation', async () => {
    const { app, stillSent } = await sent();
    await app.editEntry(
      (await app.page(jan(4))).changes.at(-1),
      input('04 21:00', 'OFF'),
      true,
    );
    expect(await stillSent()).toEqual([false, false]);
  });
});
