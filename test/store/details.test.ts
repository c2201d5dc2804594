import { findingsOf } from '../../src/domain/day/findings';
import { MS_PER_MINUTE } from '../../src/domain/time';
import { details, launchWith, reportInput, SIGNATURE } from '../support/app';
import { at, input, jan } from '../support/logs';

const SHIFT = [
  ['04 06:00', 'D'],
  ['04 08:00', 'OFF'],
];

test('an inspected trailer goes on its day’s page, unless the day is signed', async () => {
  const app = await launchWith('04 09:00', SHIFT);
  for (const trailer of ['T-1', 'T-2', 'T-1']) {
    app.phone.setTime(app.phone.clock.now() + MS_PER_MINUTE);
    await app.signReport({ ...reportInput(), trailer }, SIGNATURE);
  }
  await app.sign(jan(4));
  await app.signReport({ ...reportInput(), trailer: 'T-3' }, SIGNATURE);
  expect(await app.page(jan(4))).toMatchObject({
    details: { trucks: ['123'], trailers: ['T-1', 'T-2'] },
    signedAt: at('04 09:03'),
  });
});

test('miles saved before more driving are listed for another look', async () => {
  const app = await launchWith('04 12:00', SHIFT);
  const findings = async () =>
    findingsOf(await app.page(jan(4)), {
      ...app.state().recent,
      entries: [],
    }).map(({ kind }) => kind);
  await app.saveDetails(jan(4), details({ miles: 110 }));
  expect(await findings()).toEqual([]);
  await app.insertStretch(input('04 09:00', 'D'), at('04 11:00'));
  expect(await findings()).toEqual(['staleMiles']);
});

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
