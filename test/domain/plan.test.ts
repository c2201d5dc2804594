import { seededRandom } from '../../dev/scenarios/random';
import { BOOK_NAMES } from '../../src/domain/hours/ruleBooks';
import { lengthOf } from '../../src/domain/hours/stretches';
import { sum } from '../../src/domain/lists';
import { hoursOf, violationsOf } from '../../src/domain/log';
import { onArrival } from '../../src/domain/plan/arrival';
import { planLoad, planTrip } from '../../src/domain/plan/plan';
import { DAY, formatDuration } from '../../src/domain/time';
import { splitLog } from '../support/arbitraryLogs';
import { greedyArrivals } from '../support/greedyPlans';
import { at, entry, logOf } from '../support/logs';

const SEEDS = Number(process.env.PLAN_SEEDS ?? 100);
const request = (now, driving, more = {}) => ({
  driving,
  departure: now,
  preTrip: 0,
  dock: 0,
  split: false,
  ...more,
});
const best = ({ whole, split }) => split ?? whole;

const withPlan = (log, { changes }) => ({
  ...log,
  entries: [
    ...log.entries,
    ...changes.map(({ at: minute, status, claims }) =>
      entry(minute, status, { claims }),
    ),
  ],
});

function planned(changes, time, hours, more?) {
  const log = hoursOf(logOf(changes));
  const plan = best(
    planLoad(log, at(time), request(at(time), hours * 60, more)),
  );
  const text = plan.steps
    .map(step => `${step.kind} ${formatDuration(lengthOf(step))}`)
    .join(', ');
  return { text, ...onArrival(log, at(time), plan) };
}

const workdays = (days, hours) =>
  days.flatMap(day => [
    [`0${day} 06:00`, 'ON'],
    [`0${day} ${6 + hours}:00`, 'OFF'],
  ]);

test.each([
  ['a break', [], '04 06:00', 10, {}, 'drive 8:00, break 0:30, drive 2:00'],
  [
    'a rest in the break’s place',
    [],
    '04 06:00',
    12,
    {},
    'drive 8:00, rest 10:00, drive 4:00',
  ],
  [
    'a rest under way',
    [
      ['04 06:00', 'ON'],
      ['04 20:00', 'OFF'],
    ],
    '05 02:00',
    3,
    {},
    'rest 4:00, drive 3:00',
  ],
  [
    'recap hours',
    workdays([2, 3, 4, 5, 6, 7, 8, 9], 9),
    '09 20:00',
    5,
    {},
    'rest 5:00, drive 5:00',
  ],
  [
    'a restart',
    workdays([4, 5, 6, 7, 8], 14),
    '08 22:00',
    5,
    {},
    'restart 32:00, drive 5:00',
  ],
  [
    'loading before a rest that is due anyway',
    [],
    '04 06:00',
    3,
    { preTrip: 15, dock: 780 },
    'work 13:15, drive 0:45, rest 10:00, work 0:15, drive 2:15',
  ],
  [
    'a pair with lunch',
    [
      ['04 06:00', 'D'],
      ['04 12:00', 'OFF'],
      ['04 15:00', 'D'],
    ],
    '04 20:00',
    4,
    { split: true },
    'split 7:00, drive 4:00',
  ],
])('a plan uses %s', (_, changes, time, hours, more, text) => {
  expect(planned(changes, time, hours, more).text).toBe(text);
});

test('a plan that leans on a short rest says what it owes', () => {
  expect(
    planned(
      [
        ['04 06:00', 'ON'],
        ['04 16:00', 'OFF'],
      ],
      '04 19:00',
      3,
      { split: true },
    ),
  ).toMatchObject({
    text: 'drive 3:00',
    owed: { minutes: 420, inBerth: true, binding: true },
  });
});

function* cases(claimOneIn) {
  for (let seed = 1; seed <= SEEDS; seed++) {
    const random = seededRandom(seed);
    const book = random.pick(['federal', 'federal', ...BOOK_NAMES]);
    const { log, now } = splitLog(random, book, random.between(0, 14), {
      dailyRestOneIn: random.pick([1, 2, 5]),
      claimOneIn,
    });
    const driving = random.between(1, random.pick([700, 2700, 5400]));
    yield {
      seed,
      random,
      log,
      now,
      driving,
      split: random.pick([true, false]),
    };
  }
}

test('replayed as entries, a plan adds no violation and drives exactly the time asked', () => {
  for (const { seed, random, log, now, driving, split } of cases(25)) {
    const extras = random.pick([
      {},
      {
        departure: now + random.between(0, 900),
        preTrip: 15,
        dock: random.pick([0, 60, 400]),
      },
    ]);
    const plan = planTrip(
      hoursOf(log),
      now,
      request(now, driving, { split, ...extras }),
    );
    const driven = plan.changes.map(({ at: minute, status }, index, all) =>
      status === 'D' ? all[index + 1].at - minute : 0,
    );
    expect([seed, sum(driven)]).toEqual([seed, driving]);
    for (const seenAt of [plan.arrival, plan.arrival + DAY]) {
      const violations = violationsOf(withPlan(log, plan), seenAt);
      expect([seed, violations.filter(({ to }) => to > now)]).toEqual([
        seed,
        [],
      ]);
      expect([
        seed,
        sum(violations.map(lengthOf)) <=
          sum(violationsOf(log, now).map(lengthOf)),
      ]).toEqual([seed, true]);
    }
  }
});

test('a plan is never later than whole rests, splits or a restart taken greedily, and is often sooner', () => {
  const gains = [...cases(Infinity)].map(
    ({ seed, log, now, driving, split }) => [
      seed,
      Math.min(...greedyArrivals(hoursOf(log), now, driving, split)) -
        best(planLoad(hoursOf(log), now, request(now, driving, { split })))
          .arrival,
    ],
  );
  expect(gains.filter(([, gain]) => gain < 0)).toEqual([]);
  expect(gains.filter(([, gain]) => gain > 0).length).toBeGreaterThan(
    SEEDS / 8,
  );
});

test('fewer miles never arrive later', () => {
  for (const { seed, random, log, now, driving, split } of cases(25)) {
    const [fewer, more] = [driving, driving + random.pick([1, 20, 200])].map(
      minutes =>
        best(planLoad(hoursOf(log), now, request(now, minutes, { split })))
          .arrival,
    );
    expect([seed, fewer < more]).toEqual([seed, true]);
  }
});
