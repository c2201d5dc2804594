import { seededRandom } from '../../../dev/scenarios/random';
import { createMemoryPhone } from '../../../dev/standIns/memoryPhone';
import { dayPage } from '../../../src/domain/day/dayPage';
import { dayTotal } from '../../../src/domain/day/pageFacts';
import { printedPart } from '../../../src/domain/day/signedContent';
import { clocksOf } from '../../../src/domain/log';
import { Refusal } from '../../../src/domain/refusal';
import { DAY, MS_PER_MINUTE } from '../../../src/domain/time';
import { readLog } from '../../../src/store/queries/readLog';
import { signedDates } from '../../../src/store/queries/signingQueries';
import { launch, launchWith, settle } from '../../support/app';
import { FROM_NOW, STEPS } from './steps';

import { openDefects as openDefectsQuery } from '../../../src/store/queries/vehicleQueries';

const SEEDS = Array.from(
  { length: Number(process.env.MODEL_SEEDS ?? 12) },
  (_, index) => index + 1,
);
const STEPS_PER_SEED = 70;
// The run crosses the spring clock change.
const START = '2027-03-08T08:00-06:00';
const [FIRST, LAST] = ['2027-03-04', '2027-03-28'];

async function shownBy(app) {
  const { recent, preferences, openDefects } = app.state();
  return {
    pages: await app.pages(FIRST, LAST),
    clocks: app.clocks(),
    driver: recent.driver,
    preferences,
    openDefects,
  };
}

/** What the driver signed for. Violations and the recap follow from other days too. */
function signedFacts({ pages }) {
  return pages
    .filter(({ page }) => page.signedAt !== null)
    .map(({ page, signature }) => {
      const { date, start, end, totals, changes, letterhead, signedAt } = page;
      const entries = changes.map(printedPart);
      return {
        date,
        start,
        end,
        totals,
        entries,
        letterhead,
        signedAt,
        details: page.details,
        signature,
      };
    });
}

async function expectSound(app, shown, random) {
  const { now } = app.clock.getState();
  for (const { page } of shown.pages) {
    expect(dayTotal(page)).toBe(DAY);
  }

  expect(await app.query(openDefectsQuery)).toHaveLength(shown.openDefects);

  const whole = await app.query(logbook => readLog(logbook, '2027-01-01'));
  const { page } = random.pick(shown.pages);
  expect(shown.clocks).toEqual(clocksOf(whole, now));
  expect(await app.page(page.date)).toEqual(dayPage(whole, page.date, now));
  expect(await app.page(page.date)).toEqual(page);

  expect(await app.query(logbook => signedDates(logbook, FIRST, LAST))).toEqual(
    signedFacts(shown).map(({ date }) => date),
  );
}

function restart({ phone }) {
  return launch({
    ...createMemoryPhone(phone.clock.now(), phone.storage),
    subscriptions: phone.subscriptions,
  });
}

test.each(SEEDS)(
  'a driver’s random weeks keep every promise: seed %i',
  async seed => {
    const random = seededRandom(seed);
    let app = await launchWith(START);
    const firstBackup = await app.backupText();
    for (let step = 0; step < STEPS_PER_SEED; step++) {
      const minutes =
        random.between(1, 20) === 1
          ? -random.between(1, 300)
          : random.between(0, 600);
      app.phone.setTime(app.phone.clock.now() + minutes * MS_PER_MINUTE);
      await settle();

      const before = await shownBy(app);
      const name = random.pick(Object.keys(STEPS));
      let change;
      try {
        change = await STEPS[name](app, random);
      } catch (error) {
        expect(error).toBeInstanceOf(Refusal);
        expect(await shownBy(app)).toEqual(before);
      }
      const after = await shownBy(app);
      await expectSound(app, after, random);
      if (FROM_NOW.includes(name)) {
        const past = ({ pages }) =>
          pages.filter(({ page }) => page.end <= app.clock.getState().now);
        expect(past(after)).toEqual(past(before));
      }
      expect(after.openDefects).toBeGreaterThanOrEqual(
        before.openDefects - Number(name === 'correct'),
      );
      const kept = signedFacts(before).filter(
        ({ date }) => !change?.unsigned?.includes(date),
      );
      const isKept = ({ date }) => kept.some(facts => facts.date === date);
      expect([name, signedFacts(after).filter(isKept)]).toEqual([name, kept]);

      const then = random.pick([
        'undo',
        'restart',
        'restore',
        'switch back',
        'go on',
        'go on',
      ]);
      if (then === 'undo' && change?.undo) {
        await change.undo();
        expect(await shownBy(app)).toEqual(before);
      } else if (then === 'restart') {
        app = await restart(app);
        expect(await shownBy(app)).toEqual(after);
      } else if (then === 'switch back') {
        await app.restore(firstBackup);
        await app.switchLogbooks();
        expect(await shownBy(app)).toEqual(after);
      } else if (then === 'restore') {
        await app.restore(await app.backupText());
        expect(await shownBy(app)).toEqual({
          ...after,
          preferences: expect.anything(),
        });
      }
    }
  },
);
