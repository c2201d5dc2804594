import { milesOf } from '../../src/documents/wording';
import { dayPage } from '../../src/domain/day/dayPage';
import { findingsOf } from '../../src/domain/day/findings';
import { allowanceStart, comesBackOn } from '../../src/domain/hours/shortHaul';
import { clocksOf } from '../../src/domain/log';
import { at, jan, logOf } from '../support/logs';

const pageOf = (log, day, time) => dayPage(log, jan(day), at(time));
const rulesBroken = page => page.violations.map(({ rule }) => rule);
const answered = (day, shortHaul) => ({
  [jan(day)]: { date: jan(day), shortHaul },
});

function localLog(changes, days = {}) {
  const log = logOf(changes, { days });
  log.driver.profile.exemption = 'short_haul';
  return log;
}

const dayEnding = (release, stayed?) =>
  localLog(
    [
      ['04 06:00', 'D', { location: '' }],
      ['04 15:00', 'ON'],
      [release, 'OFF'],
    ],
    answered(4, stayed),
  );

test.each([
  [true, '04 20:00', '04 14:40', 'awaitingRelease', [], false],
  [true, '04 16:00', '04 16:10', 'awaitingRelease', [], false],
  [true, '04 16:00', '04 20:00', 'met', [], false],
  [true, '04 20:00', '04 20:00', 'met', [], false],
  [true, '04 20:01', '05 12:00', 'lapsed', ['break'], true],
  [true, '04 23:00', '04 20:01', 'lapsed', ['break'], true],
  [false, '04 16:00', '05 12:00', 'leftRadius', ['break'], true],
  [undefined, '04 16:00', '05 12:00', 'unanswered', ['break'], false],
])(
  'answered %s, off at %s and seen at %s, a day is %s',
  (stayed, release, time, ...verdict) => {
    const log = dayEnding(release, stayed);
    const page = pageOf(log, 4, time);
    expect([page.shortHaul.standing, rulesBroken(page), page.needsLog]).toEqual(
      verdict,
    );
    expect(findingsOf(page, log).length > 0).toBe(page.needsLog);
  },
);

test('mid-shift on a marked day, the break stops nobody and sets no reminder', () => {
  const { readings, canDrive, runOuts } = clocksOf(
    dayEnding('04 20:00', true),
    at('04 14:30'),
  );
  expect(readings.break).toMatchObject({
    waived: true,
    overBy: 0,
    urgency: 'fine',
  });
  expect(canDrive).toMatchObject({ minutes: 150, rule: 'drive11' });
  expect(runOuts.map(({ rule }) => rule)).not.toContain('break');
});

test('a mark covers a night shift past midnight, and excuses only the break', () => {
  const log = logOf(
    [
      ['04 18:00', 'D'],
      ['05 06:00', 'OFF'],
    ],
    { days: answered(4, true) },
  );
  expect(rulesBroken(pageOf(log, 5, '06 12:00'))).toEqual(['drive11']);
});

test('only short-haul drivers are asked, and only about days on which a shift began', () => {
  const changes = [
    ['04 18:00', 'ON'],
    ['05 02:00', 'OFF'],
  ];
  const standings = log =>
    [4, 5, 6].map(day => pageOf(log, day, '07 12:00').shortHaul?.standing);
  expect(standings(localLog(changes))).toEqual([
    'unanswered',
    undefined,
    undefined,
  ]);
  expect(standings(logOf(changes))).toEqual([undefined, undefined, undefined]);
});

test('leaving the radius uses a log day before its driving is filled in, and prints no false miles', () => {
  const page = pageOf(
    localLog(
      [
        ['04 06:00', 'ON'],
        ['04 16:00', 'OFF'],
      ],
      answered(4, false),
    ),
    4,
    '05 12:00',
  );
  expect([page.needsLog, milesOf(page)]).toEqual([true, '']);
});

test('a log day comes back on the first day whose 30 leave it out', () => {
  expect(allowanceStart(comesBackOn(jan(4)))).toBe(jan(5));
});
