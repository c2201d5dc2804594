import { dayPage } from '../../src/domain/day/dayPage';
import { findingsOf } from '../../src/domain/day/findings';
import { odometerMilesOf } from '../../src/domain/day/miles';
import { isDayOff } from '../../src/domain/day/pageFacts';
import { cycleRecap } from '../../src/domain/hours/recap';
import { hoursOf } from '../../src/domain/log';
import { at, jan, logOf } from '../support/logs';

const pageOf = (log, day, time) => dayPage(log, jan(day), at(time));

test('time before the first entry and after now is told apart from off duty', () => {
  const { segments } = pageOf(logOf([['04 06:00', 'D']]), 4, '04 09:00');
  expect(segments.map(({ kind, line }) => `${kind} ${line}`)).toEqual([
    'notRecorded OFF',
    'logged D',
    'notElapsed OFF',
  ]);
});

test('a violation across midnight shows on both days, and stays after a reset', () => {
  const log = logOf([
    ['04 15:00', 'D'],
    ['05 01:00', 'OFF'],
  ]);
  expect(
    [4, 5, 6].map(day => pageOf(log, day, '20 12:00').violations),
  ).toMatchObject([
    [{ rule: 'break', from: at('04 23:00'), to: at('05 00:00') }],
    [{ rule: 'break', from: at('05 00:00'), to: at('05 01:00') }],
    [],
  ]);
});

test('the recap counts stated hours and says what each midnight gives back', () => {
  const log = logOf([
    ['08 20:00', 'OFF'],
    ['09 06:00', 'ON'],
    ['09 10:00', 'OFF'],
  ]);
  log.driver.priorHours = {
    restBeganAt: log.entries[0].startAt,
    minutesWorked: { [jan(2)]: 600, [jan(8)]: 630 },
  };
  const { midnights, restartEndsAt } = cycleRecap(hoursOf(log), at('09 12:00'));
  expect(midnights[0]).toEqual({
    date: jan(10),
    comesBack: 600,
    available: 4200 - 870,
  });
  expect(restartEndsAt).toBe(at('10 20:00'));
  expect(pageOf(log, 9, '09 12:00').recap).toEqual({
    cycleDays: 8,
    usedInCycle: 1470,
    carriedToTomorrow: 870,
    availableTomorrow: 3330,
  });
  expect(pageOf(log, 10, '12 12:00').recap.availableTomorrow).toBe(4200);
  expect([2, 8, 10].map(day => isDayOff(pageOf(log, day, '12 12:00')))).toEqual(
    [false, false, true],
  );
});

test('findings name what an officer would cite, and nothing else', () => {
  const copied = { locationCopiedBy: 'prefill' };
  const log = logOf([
    ['04 05:00', 'ON', { location: 'Yard' }],
    ['04 06:00', 'D'],
    ['04 06:59', 'ON', copied],
    ['04 07:30', 'D', copied],
    ['04 07:31', 'ON', copied],
    ['04 09:00', 'OFF', { locationCopiedBy: 'voice' }],
    ['04 10:00', 'SB'],
  ]);
  expect(
    findingsOf(pageOf(log, 4, '04 12:00'), log).map(each => [
      each.kind,
      log.entries.indexOf(each.entry),
    ]),
  ).toEqual([
    ['noTownAndState', 0],
    ['staleTown', 4],
    ['voiceLocation', 5],
    ['noMiles', -1],
    ['noShippingDocs', -1],
  ]);
});

test.each([
  [
    'two readings',
    [
      ['04 06:00', 'D', 0],
      ['04 13:00', 'OFF', 390],
    ],
    { miles: 390, exact: true },
  ],
  [
    'a co-driver’s turn',
    [
      ['04 06:00', 'D', 0],
      ['04 11:00', 'SB', 300],
      ['04 21:00', 'ON', 850],
    ],
    { miles: 300, exact: true },
  ],
  [
    'personal conveyance',
    [
      ['04 06:00', 'D', 0],
      ['04 11:00', 'PC', 300],
      ['04 11:30', 'OFF', 320],
    ],
    { miles: 300, exact: true },
  ],
  [
    'personal conveyance with no reading of its own',
    [
      ['04 06:00', 'D', 0],
      ['04 11:00', 'PC'],
      ['04 11:30', 'OFF', 320],
    ],
    null,
  ],
  [
    'a run across midnight',
    [
      ['04 22:00', 'D', 0],
      ['05 03:00', 'SB', 300],
    ],
    { miles: 120, exact: false },
  ],
  [
    'driving after the last reading',
    [
      ['04 06:00', 'D', 0],
      ['04 08:00', 'ON', 110],
      ['04 09:00', 'D'],
      ['04 11:00', 'OFF'],
    ],
    { miles: 110, exact: false },
  ],
  [
    '2,400 miles in three hours',
    [
      ['04 06:00', 'D', 0],
      ['04 09:00', 'OFF', 2400],
    ],
    null,
  ],
  [
    'a reading that goes back',
    [
      ['04 06:00', 'D', 450],
      ['04 09:00', 'OFF', 100],
    ],
    null,
  ],
])('miles by the odometer, with %s', (_, changes, expected) => {
  const log = logOf(
    changes.map(([time, duty, miles]) => [
      time,
      duty,
      miles === undefined ? {} : { odometer: 100_000 + miles },
    ]),
  );
  expect(
    odometerMilesOf(
      log,
      at('06 00:00'),
    )({ from: at('04 00:00'), to: at('05 00:00') }),
  ).toEqual(expected);
  expect(pageOf(log, 4, '06 00:00').details.miles).toBe(
    expected?.exact ? expected.miles : undefined,
  );
});
