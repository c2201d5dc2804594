import { findingsOf } from '../../src/domain/day/findings';
import { suggestedMiles } from '../../src/store/queries/dayQueries';
import { details, reportInput, launchWith, SIGNATURE } from '../support/app';
import { at, input, jan } from '../support/logs';

const SHIFT = [
  ['04 06:00', 'D'],
  ['04 08:00', 'OFF'],
];

test('an inspected trailer goes on its day’s page, unless the day is signed', async () => {
  const app = await launchWith('04 09:00', SHIFT);
  for (const trailer of ['T-1', 'T-2', 'T-1']) {
    await app.signReport({ ...reportInput(), trailer }, SIGNATURE);
  }
  await app.sign(jan(4));
  await app.signReport({ ...reportInput(), trailer: 'T-3' }, SIGNATURE);
  expect(await app.page(jan(4))).toMatchObject({
    details: { trucks: '123', trailers: 'T-1, T-2' },
    signedAt: at('04 09:00'),
  });
});

test('miles saved before more driving are listed for another look', async () => {
  const app = await launchWith('04 12:00', SHIFT);
  const findings = async () =>
    findingsOf(await app.page(jan(4)), []).map(({ kind }) => kind);
  await app.saveDetails(jan(4), details());
  expect(await findings()).toEqual([]);
  await app.insertStretch(input('04 09:00', 'D'), at('04 11:00'));
  expect(await findings()).toEqual(['staleMiles']);
});

test.each([
  ['04 08:00', false],
  ['04 11:00', true],
])(
  'with the last reading at %s, the suggested miles cover the day: %s',
  async (last, coversDriving) => {
    const readings = { '04 06:00': 1000, [last]: 1110 };
    const changes = [...SHIFT, ['04 09:00', 'D'], ['04 11:00', 'OFF']].map(
      ([time, duty]) => [time, duty, { odometer: readings[time] }],
    );
    const app = await launchWith('04 12:00', changes);
    expect(await app.query(logbook => suggestedMiles(logbook, jan(4)))).toEqual(
      {
        miles: 110,
        coversDriving,
      },
    );
  },
);

test('a confirmed town carries to the entries that copied it, until the truck moves', async () => {
  const app = await launchWith('04 07:00', [['04 06:00', 'D']]);
  for (const [time, key] of [
    ['04 08:00', 'fuel'],
    ['04 08:20', 'drive'],
    ['04 10:00', 'park'],
  ]) {
    app.setTime(time);
    await app.changeStatusByVoice(key);
  }
  await app.editEntry(
    app.state().recent.entries[1],
    input('04 08:00', 'ON', { location: 'Waco, TX' }),
  );
  expect(app.state().recent.entries.slice(2)).toMatchObject([
    { location: 'Waco, TX', locationCopiedBy: 'prefill' },
    { location: 'Dallas, TX', locationCopiedBy: 'voice' },
  ]);
});
