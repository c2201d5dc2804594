import fc from 'fast-check';
import { sampleDriver } from '../../dev/scenarios/sampleDriver';
import { dateAt } from '../../src/domain/calendar';
import { DUTIES } from '../../src/domain/duty';
import { CLAIM_KINDS, RULE_BOOKS } from '../../src/domain/hours/ruleBooks';
import { HOME_ZONES } from '../../src/domain/input/zones';
import { addDays, isoOf, minuteOf } from '../../src/domain/time';
import { entry } from './logs';

// Lengths on and beside each limit, and starts near both clock changes.
const minutes = fc.oneof(
  { weight: 4, arbitrary: fc.integer({ min: 1, max: 28 }).map(n => n * 30) },
  { weight: 3, arbitrary: fc.integer({ min: 1, max: 900 }) },
  { weight: 1, arbitrary: fc.constantFrom(29, 30, 599, 600, 2039, 2040) },
);
const start = fc
  .tuple(fc.constantFrom('2027-01-01', '2027-03-08', '2027-11-01'), fc.nat(47))
  .map(([date, halfHours]) => minuteOf(date) + halfHours * 30);

export const logAndNow = (maxLength = 40, lengths = minutes, duties = DUTIES) =>
  fc
    .record({
      zone: fc.constantFrom(...Object.values(HOME_ZONES)),
      cycle: fc.constantFrom(...RULE_BOOKS.federal.cycles),
      began: start,
      priorMinutes: fc.array(fc.nat(840), { maxLength: 7 }),
      stretches: fc.array(
        fc.tuple(fc.constantFrom('D', 'D', ...duties), lengths),
        {
          minLength: 1,
          maxLength,
          size: 'max',
        },
      ),
    })
    .map(({ zone, cycle, began, priorMinutes, stretches }) => {
      const driver = sampleDriver(zone, { cycle }, began);
      const firstDate = dateAt(driver.profile, began);
      driver.priorHours = {
        restBeganAt: isoOf(began),
        minutesWorked: Object.fromEntries(
          priorMinutes.map((worked, index) => [
            addDays(firstDate, -1 - index),
            worked,
          ]),
        ),
      };
      let now = began;
      const entries = stretches.map(([duty, length]) => {
        now += length;
        return entry(now - length, duty);
      });
      return { log: { driver, entries, days: {}, gaps: [] }, now, firstDate };
    });

const REST_LENGTHS = [
  30, 119, 120, 120, 150, 180, 180, 240, 300, 419, 420, 420, 450, 479, 480, 480,
  540,
];

/** Work and rests of the lengths that pair, or just fail to, with a claim now and then. */
export function splitLog(
  random,
  book,
  rests,
  { dailyRestOneIn = 8, claimOneIn = 9 } = {},
) {
  let now = minuteOf('2027-01-04T06:00Z');
  const driver = sampleDriver(
    'America/Chicago',
    { book, cycle: RULE_BOOKS[book].cycles[0] },
    now,
  );
  const entries = [];
  function add(duty, length) {
    const claims =
      random.between(1, claimOneIn) === 1
        ? [{ kind: random.pick(CLAIM_KINDS) }]
        : undefined;
    entries.push(entry(now, duty, { claims }));
    now += length;
  }
  add(random.pick(['OFF', 'SB']), 600);
  for (let count = 0; count < rests; count++) {
    if (random.between(0, 1)) {
      add('ON', 30 * random.between(1, 14));
    }
    add('D', 30 * random.between(1, 15));
    const length =
      random.between(1, dailyRestOneIn) === 1
        ? random.pick([600, 660])
        : random.pick(REST_LENGTHS);
    const off = random.pick([0, 0, 0, 15, length]);
    for (const [duty, part] of random.pick([
      [
        ['OFF', off],
        ['SB', length - off],
      ],
      [
        ['SB', length - off],
        ['OFF', off],
      ],
    ])) {
      if (part > 0) {
        add(duty, part);
      }
    }
  }
  if (random.between(0, 1)) {
    add(random.pick(['D', 'ON']), random.between(1, 400));
  }
  return { log: { driver, entries, days: {}, gaps: [] }, now };
}
