import { plainCalendar } from '../../src/domain/calendar';
import { likelyNextDuty } from '../../src/domain/edits/fillIn';
import { placesLike } from '../../src/domain/input/places';
import { readRowTimes, rowTimeText } from '../../src/domain/input/rowTimes';
import { at, jan } from '../support/logs';

const CHICAGO = plainCalendar('America/Chicago');

const read = (texts, first = jan(4), last = first) =>
  readRowTimes(CHICAGO, texts.split('|'), { first, last })
    .map(time => (time.at === undefined ? '?' : rowTimeText(CHICAGO, time.at)))
    .join('|');

test.each([
  ['6|615|12|2|1030', '6:00 AM|6:15 AM|12:00 PM|2:00 PM|10:30 PM'],
  ['1230|0900|9p', '12:30 PM|9:00 AM|9:00 PM'],
  [' 6:05 p. m. ||x|7', '6:05 PM|?|?|7:00 PM'],
  ['11p|3', '11:00 PM|?'],
])('the rows %s read %s', (typed, meant) => {
  expect(read(typed)).toBe(meant);
});

test('the repeated hour is told apart by order or by its zone, and the skipped hour never came', () => {
  expect(read('130|115|3', '2026-11-01')).toBe(
    '1:30 AM CDT|1:15 AM CST|3:00 AM',
  );
  expect(read('1:30 am cst', '2026-11-01')).toBe('1:30 AM CST');
  expect(read('2:30 am', '2027-03-14')).toBe('?');
});

test('rows that may pass midnight go on to the next day', () => {
  const times = readRowTimes(CHICAGO, ['8p', '11', '3'], {
    first: jan(4),
    last: jan(5),
  });
  expect(times.map(time => time.at)).toEqual(
    ['04 20:00', '04 23:00', '05 03:00'].map(at),
  );
});

test('the next status is the usual one, until the driver has a pattern of their own', () => {
  expect(likelyNextDuty([])).toBe('ON');
  expect(likelyNextDuty(['ON', 'D'])).toBe('OFF');
  expect(likelyNextDuty(['ON', 'D', 'SB', 'ON', 'D'])).toBe('SB');
});

test.each([
  ['Li', ['Little Rock, AR', 'North Little Rock, AR']],
  ['little rock ar', ['Little Rock, AR', 'North Little Rock, AR']],
  ['espan', ['Española, NM']],
  ['conway', ['Conway, AR', 'Conway, NM']],
  ['conway sc', []],
])('typing %s offers %j', (typed, offered) => {
  expect(
    placesLike(typed, [
      'North Little Rock, AR',
      'Española, NM',
      'Little Rock, AR',
    ]),
  ).toEqual(offered);
});
