import { SAMPLE_TRUCK } from '../../dev/scenarios/sampleDriver';
import { logPage } from '../../src/documents/logPage';
import { splitList } from '../../src/domain/input/text';
import { correctedDays } from '../../src/store/queries/signingQueries';
import {
  launchWith,
  onboarding,
  reportInput,
  SIGNATURE,
  tripInput,
} from '../support/app';
import { at, input, jan } from '../support/logs';

const OTHER_CARRIER = {
  name: 'Other Lines',
  usdot: '77',
  mainOffice: 'Tulsa, OK',
  homeTerminal: '',
};
const detailsOn = async (app, day) => (await app.page(jan(day))).details;
const carriersOn = async (app, day) =>
  (await app.page(jan(day))).letterhead.carriers;

async function afterLoadedDay() {
  const app = await launchWith('12 05:00');
  await app.changeTrip(tripInput());
  await app.logAt('12 06:00', 'D');
  await app.logAt('12 14:00', 'OFF');
  return app;
}

test('a new carrier leaves earlier days alone, signed or not, and a correction doesn’t', async () => {
  const app = await afterLoadedDay();
  await app.sign(jan(12));
  app.setTime('16 09:00');
  await app.saveCarrier(
    { ...onboarding().carrier, name: 'Sample Freight Inc' },
    'correction',
  );
  await app.saveCarrier(OTHER_CARRIER, 'fromNow');
  await app.editEntry(
    app.state().recent.entries[0],
    input('12 06:00', 'D', { remark: 'Loaded' }),
  );
  expect(
    await Promise.all([12, 13, 16].map(day => carriersOn(app, day))),
  ).toMatchObject([
    [{ name: 'Sample Freight Inc' }],
    [{ usdot: '1234567' }],
    [{ usdot: '77' }],
  ]);
});

test('a day with two carriers names both, with their times', async () => {
  const app = await afterLoadedDay();
  app.setTime('12 15:00');
  await app.changeTrip(tripInput({ carrier: OTHER_CARRIER }));
  await app.logAt('12 16:00', 'ON');
  await app.logAt('12 18:00', 'OFF');
  expect(logPage((await app.pages(jan(12)))[0]).markup).toMatch(
    /Sample Freight LLC \(6:00 AM – 2:00 PM\).*Other Lines \(4:00 PM – 6:00 PM\).*Home terminal<\/small><b>Tulsa, OK/s,
  );
});

test('a truck renamed from now keeps its old number yesterday', async () => {
  const app = await afterLoadedDay();
  app.setTime('13 05:00');
  await app.saveVehicle(SAMPLE_TRUCK, { unit: '909', plate: '' }, 'fromNow');
  await app.logAt('13 06:00', 'D');
  expect([await detailsOn(app, 12), await detailsOn(app, 13)]).toMatchObject([
    { trucks: ['123'] },
    { trucks: ['909'] },
  ]);
});

test.each([
  ['archiving the old one', app => app.setVehicleArchived(SAMPLE_TRUCK, true)],
  [
    'a pre-trip',
    (app, vehicleId) =>
      app.signReport({ ...reportInput(), vehicleId }, SIGNATURE),
  ],
  ['the Trip sheet', app => app.changeTrip(tripInput({ unit: '777' }))],
])('%s puts the day in the other truck', async (_, change) => {
  const app = await afterLoadedDay();
  await app.logAt('13 05:30', 'ON');
  app.setTime('13 05:40');
  await change(app, await app.addVehicle({ unit: '777', plate: '' }));
  await app.logAt('13 06:00', 'D');
  expect((await detailsOn(app, 13)).trucks).toEqual(['777']);
});

test.each([
  ['a loaded day', 'D', '', [['123'], ['20544'], ['BOL 1']]],
  ['an empty day', 'D', 'Empty', [['123'], ['20544'], ['None (empty)']]],
  ['a bobtail day', 'D', 'Bobtail', [['123'], [], ['None (empty)']]],
  ['a warehouse shift', 'ON', '', [[], [], []]],
  ['personal conveyance on a day off', 'PC', '', [['123'], [], []]],
])('%s names only what it had', async (_, duty, remark, expected) => {
  const app = await afterLoadedDay();
  await app.logAt('13 06:00', duty, { remark });
  await app.logAt('13 06:30', 'OFF');
  const { trucks, trailers, shipments } = await detailsOn(app, 13);
  expect([trucks, trailers, shipments]).toEqual(expected);
});

test.each([true, false])(
  'after a week off the old load stays off the page until confirmed: %s',
  async stillOn => {
    const app = await afterLoadedDay();
    await app.logAt('20 06:00', 'D');
    app.setTime('20 08:00');
    expect((await detailsOn(app, 20)).shipments).toEqual([]);
    await app.settleOldLoad(at('20 06:00'), stillOn);
    expect((await detailsOn(app, 20)).shipments).toEqual(
      stillOn ? ['BOL 1'] : [],
    );
  },
);

test('Day details saved untouched on a day off leaves the next day’s trailer', async () => {
  const app = await afterLoadedDay();
  await app.logAt('12 20:00', 'D');
  await app.logAt('12 22:00', 'OFF');
  app.setTime('13 12:00');
  await app.saveDetails(jan(13), await detailsOn(app, 13));
  await app.logAt('14 06:00', 'D');
  expect((await detailsOn(app, 14)).trailers).toEqual(['20544']);
});

test('inspecting one of two trailers lists each once', async () => {
  const app = await afterLoadedDay();
  await app.logAt('13 06:00', 'ON');
  await app.changeTrip(tripInput({ trailers: splitList('20544,20545') }));
  await app.signReport(reportInput(), SIGNATURE);
  expect((await detailsOn(app, 13)).trailers).toEqual(['20544', '20545']);
});

test('a corrected name reaches a signed day once it is signed again', async () => {
  const app = await afterLoadedDay();
  await app.sign(jan(12));
  await app.saveIdentity(
    { ...onboarding().identity, driverName: 'Sample Dryver' },
    'correction',
  );
  const corrected = () => app.query(logbook => correctedDays(logbook, true));
  expect(await corrected()).toEqual([jan(12)]);
  await app.sign(jan(12));
  expect([
    await corrected(),
    (await app.page(jan(12))).letterhead.driverName,
  ]).toEqual([[], 'Sample Dryver']);
});
