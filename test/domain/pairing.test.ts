import { installLogbook } from '../../dev/scenarios/installLogbook';
import { seededRandom } from '../../dev/scenarios/random';
import { createMemoryPhone } from '../../dev/standIns/memoryPhone';
import { dateAt } from '../../src/domain/calendar';
import { dayPage, dayPages } from '../../src/domain/day/dayPage';
import { DAILY_RULES } from '../../src/domain/hours/counts';
import { dailyClocksOf } from '../../src/domain/hours/dailyClocks';
import { planReminders } from '../../src/domain/hours/reminders';
import { restOutlook } from '../../src/domain/hours/restOutlook';
import { BOOK_NAMES, RULE_BOOKS } from '../../src/domain/hours/ruleBooks';
import { ledgerOf } from '../../src/domain/hours/shifts';
import { splitStanding } from '../../src/domain/hours/splitClaim';
import { lengthOf } from '../../src/domain/hours/stretches';
import { sum } from '../../src/domain/lists';
import { clocksOf, hoursOf, violationsOf } from '../../src/domain/log';
import { minuteOf, MS_PER_MINUTE } from '../../src/domain/time';
import { launch, launchWith, recordsOf, rulesInput } from '../support/app';
import { splitLog } from '../support/arbitraryLogs';
import { byEveryReading } from '../support/everyReading';
import { at, entry, jan, logOf } from '../support/logs';

const RUNS = Number(process.env.PAIRING_RUNS ?? 120);
const dailyLeft = (log, now) =>
  DAILY_RULES.map(rule => clocksOf(log, now).readings[rule].remaining);

describe.each(BOOK_NAMES)('under the %s book', book => {
  test('the engine agrees with a search of every reading', () => {
    for (let seed = 0; seed < RUNS; seed++) {
      const random = seededRandom(seed);
      const { log, now } = splitLog(random, book, 1 + (seed % 6));
      const overrun = sum(
        violationsOf(log, now)
          .filter(({ rule }) => DAILY_RULES.includes(rule))
          .map(lengthOf),
      );
      expect({ seed, overrun, left: dailyLeft(log, now) }).toEqual({
        seed,
        ...byEveryReading(log, now),
      });
    }
  });

  test('“can drive” is exactly how long driving adds no violation', () => {
    for (let seed = 0; seed < RUNS; seed++) {
      const { log, now } = splitLog(seededRandom(seed), book, 1 + (seed % 4));
      const { until } = clocksOf(log, now).canDrive;
      const driving = { ...log, entries: [...log.entries, entry(now, 'D')] };
      const added = end =>
        sum(violationsOf(driving, end).map(lengthOf)) -
        sum(violationsOf(driving, now).map(lengthOf));
      expect([seed, added(until), added(until + 1) > 0]).toEqual([
        seed,
        0,
        true,
      ]);
    }
  });

  test('a reminder comes 30 minutes before its clock next runs out', () => {
    for (let seed = 0; seed < RUNS / 5; seed++) {
      const { log, now: end } = splitLog(
        seededRandom(seed),
        book,
        1 + (seed % 3),
      );
      const now = Math.min(end, minuteOf(log.entries.at(-1).startAt) + 5);
      const leftAt = time =>
        dailyClocksOf(ledgerOf(hoursOf(log), RULE_BOOKS[book], time)).left;
      const expected = {};
      for (
        let time = now + 31, before = leftAt(now + 30);
        time < now + 1300;
        time++
      ) {
        const left = leftAt(time);
        for (const rule of DAILY_RULES) {
          expected[rule] ??=
            before[rule] > 0 && left[rule] === 0 ? time - 30 : undefined;
        }
        before = left;
      }
      const ahead = planReminders(clocksOf(log, now), now).filter(
        ({ firesAt }) => firesAt > now,
      );
      const planned = ahead
        .filter(({ rule }) => DAILY_RULES.includes(rule))
        .map(each => [each.rule, each.firesAt]);
      expect({ seed, ...Object.fromEntries(planned) }).toEqual({
        seed,
        ...expected,
      });
    }
  });

  test('weeks with no daily rest are judged alike from a part and from the whole', async () => {
    for (let seed = 0; seed < RUNS / 40; seed++) {
      const { log, now } = splitLog(seededRandom(seed), book, 60, {
        dailyRestOneIn: seed % 2 ? 1000 : 3,
      });
      const phone = createMemoryPhone(now * MS_PER_MINUTE);
      await installLogbook(phone.storage, recordsOf(log));
      const app = await launch(phone);
      expect(app.clocks()).toEqual(clocksOf(log, now));
      for (const page of dayPages(
        log,
        jan(4),
        dateAt(log.driver.profile, now),
        now,
      )) {
        expect(await app.page(page.date)).toEqual(page);
      }
    }
  });
});

const SPLIT_DAY = [
  ['03 18:00', 'OFF'],
  ['04 06:30', 'D'],
  ['04 12:00', 'OFF'],
  ['04 15:00', 'D'],
  ['04 20:00', 'SB'],
];

test('a sleeping driver is told what the pair gives, and what the whole night does', () => {
  expect(restOutlook(hoursOf(logOf(SPLIT_DAY)), at('04 21:00'))).toEqual([
    { at: at('05 03:00'), minutes: 360 },
    { at: at('05 06:00'), minutes: 660 },
  ]);
});

test('a page names a pair only where it is needed', () => {
  const pairsOn = (changes, day) =>
    dayPage(logOf(changes), jan(day), at('07 12:00')).pairs;
  expect(pairsOn(SPLIT_DAY, 4)).toEqual([]);
  const drivenOn = [...SPLIT_DAY, ['05 03:00', 'D'], ['05 08:00', 'OFF']];
  for (const day of [4, 5]) {
    expect(pairsOn(drivenOn, day)).toMatchObject([
      { first: { from: at('04 12:00') }, second: { to: at('05 03:00') } },
    ]);
  }
});

test('the split claim is offered after a lone rest of 2:00, with the berth that it owes', () => {
  const standing = (time, changes = SPLIT_DAY) =>
    splitStanding(hoursOf(logOf(changes)), at(time));
  expect(standing('04 13:59')).toBeNull();
  expect(standing('04 14:00')).toMatchObject({
    claimed: false,
    owedBerth: 480,
    windowLeft: 510,
  });
  expect(standing('04 16:00')).toMatchObject({ owedBerth: 420 });
  expect(
    standing('04 16:00', [['03 18:00', 'SB'], ...SPLIT_DAY.slice(1)]),
  ).toMatchObject({ owedBerth: 0 });
  expect(standing('05 03:00')).toBeNull();
});

test('an ordinary night is calm: only driving is ever “over by”', () => {
  const log = logOf([
    ['04 05:00', 'ON'],
    ['04 07:30', 'D'],
    ['04 15:30', 'OFF'],
    ['04 16:00', 'D'],
    ['04 19:00', 'OFF'],
  ]);
  expect(clocksOf(log, at('04 21:00')).readings.window14).toMatchObject({
    remaining: 0,
    overBy: 0,
    urgency: 'fine',
  });
});

test('each day is judged by its own rule book', async () => {
  const shift = day => [
    [`${day} 06:00`, 'D'],
    [`${day} 17:30`, 'OFF'],
  ];
  const app = await launchWith('05 20:00', [...shift('04'), ...shift('05')]);
  await app.saveRules(rulesInput({ book: 'texas', cycle: '70_7' }));
  const pages = await app.pages(jan(4), jan(5));
  expect(
    pages.map(({ page }) => page.violations.map(({ rule }) => rule)),
  ).toEqual([['break', 'drive11'], []]);
});
