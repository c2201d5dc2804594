import fc from 'fast-check';
import { DUTIES } from '../../src/domain/duty';
import { HOME_ZONES } from '../../src/domain/input/zones';
import { CYCLES } from '../../src/domain/records';
import { Refusal } from '../../src/domain/refusal';
import { addDays } from '../../src/domain/time';
import { launchWith, onboarding } from '../support/app';
import { at, entry } from '../support/logs';

const minutesAgo = fc.nat(3 * 1440);
const edit = (app, ago, duty) => ({
  at: app.clock.getState().now - ago,
  duty,
  location: '',
  remark: '',
});
const step = fc.oneof(
  fc.tuple(minutesAgo, fc.constantFrom(...DUTIES)).map(
    ([ago, duty]) =>
      app =>
        app.addEntry(edit(app, ago, duty), true),
  ),
  fc.tuple(minutesAgo, fc.constantFrom(...DUTIES)).map(
    ([ago, duty]) =>
      app =>
        app.insertStretch(
          edit(app, ago + 200, duty),
          app.clock.getState().now - ago,
          true,
        ),
  ),
  fc
    .nat(5)
    .map(
      index => app =>
        app.deleteEntry(
          app.state().recent.entries.at(-index) ?? entry(at('04 00:00'), 'OFF'),
        ),
    ),
  fc
    .constantFrom(...Object.values(HOME_ZONES))
    .map(
      homeTz => app => app.saveIdentity({ ...onboarding().identity, homeTz }),
    ),
  fc
    .constantFrom(...CYCLES)
    .map(cycle => app => app.saveRules({ cycle, exemption: 'parallel' })),
  {
    weight: 3,
    arbitrary: fc
      .nat(3)
      .map(ago => app => app.sign(addDays(app.state().recentFrom, -ago))),
  },
);

async function signedDays(app) {
  const pages = await app.pages('2027-03-06', '2027-03-28');
  return pages.flatMap(
    ({
      sheet: {
        date,
        certifiedAt,
        start,
        end,
        totals,
        letterhead,
        details: written,
      },
    }) =>
      certifiedAt === null
        ? []
        : [{ date, start, end, totals, letterhead, written }],
  );
}

test('a signed day stays exactly as signed until a change says that it needs signing again', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(600), step), { minLength: 25, maxLength: 25 }),
      async steps => {
        const app = await launchWith('2027-03-12T08:00-06:00');
        for (const [wait, act] of steps) {
          const before = await signedDays(app);
          app.phone.setTime(app.phone.clock.now() + wait * 60000);
          const change = await act(app).catch(error =>
            expect(error).toBeInstanceOf(Refusal),
          );
          const standing = before.filter(
            ({ date }) => !change?.unsigned.includes(date),
          );
          expect(await signedDays(app)).toEqual(
            expect.arrayContaining(standing),
          );
        }
      },
    ),
    { seed: 395, numRuns: 30 },
  );
});
