import { parseHours, parseMiles } from '../../src/domain/input/numbers';
import { hasTownAndState, tidyPlace } from '../../src/domain/input/places';
import { tidyText } from '../../src/domain/input/text';
import { parseTimeOfDay } from '../../src/domain/input/timeOfDay';
import { homeZoneLike } from '../../src/domain/input/zones';
import { formatTimeOfDay } from '../../src/domain/time';
import { at } from '../support/logs';

const readTime = text => {
  const time = parseTimeOfDay(text);
  return (
    time && (time.needsAmOrPm ? 'ambiguous' : formatTimeOfDay(time.minutes))
  );
};

test.each([
  ['6:05 pm', '6:05 PM'],
  [' 6:05PM ', '6:05 PM'],
  ['605p', '6:05 PM'],
  ['6.05 p. m.', '6:05 PM'],
  ['6:05\u202fPM', '6:05 PM'],
  ['18:05', '6:05 PM'],
  ['1805', '6:05 PM'],
  ['18:05:59', '6:05 PM'],
  ['06:05', '6:05 AM'],
  ['12 am', '12:00 AM'],
  ['12:30 pm', '12:30 PM'],
  ['0:15', '12:15 AM'],
  ['Mediodía', '12:00 PM'],
  ['6:05', 'ambiguous'],
  ['1030', '10:30 AM'],
  ['10:30', 'ambiguous'],
  ['605', 'ambiguous'],
  ['10', 'ambiguous'],
  ['24:00', null],
  ['6:60', null],
  ['13 am', null],
  ['', null],
])('the time %j reads as %s', (text, expected) => {
  expect(readTime(text)).toBe(expected);
});

test.each([
  ['123456', 123456],
  ['123,456', 123456],
  ['1 234 567', 1234567],
  ['123456.7 mi', 123456],
  ['123.456', null],
  ['12,34', null],
  ['-5', null],
  ['1e5', null],
])('the miles %j read as %s', (text, expected) => {
  expect(parseMiles(text)).toBe(expected);
});

test.each([
  ['10.5', 630],
  ['10:30', 630],
  ['10,5', 630],
  ['10h 30m', 630],
  ['8 hrs', 480],
  ['.25', 15],
  ['8 3/4', 525],
  ['8-1/2', 510],
  ['7½', 450],
  ['7 ¼ hrs', 435],
  ['1/2', 30],
  ['7 hrs 45 mins', 465],
  ['7 horas y 45 minutos', 465],
  ['45 min', 45],
  ['8.2', 492],
  ['8.75', 525],
  ['8.20', null],
  ['8.05', null],
  ['81/2', null],
  ['10.30', null],
  ['10:5', null],
  ['10:75', null],
  ['ten', null],
])('the hours %j read as %s', (text, expected) => {
  expect(parseHours(text)).toBe(expected);
});

test.each([
  ['dallas tx', 'Dallas, TX', true],
  ['Dallas,tx', 'Dallas, TX', true],
  ['española, new mexico', 'Española, NM', true],
  ['Charleston West Virginia', 'Charleston, WV', true],
  ['Montréal, Québec', 'Montréal, QC', true],
  ['Washington, D.C.', 'Washington, DC', true],
  ['gary, in', 'Gary, IN', true],
  ['Gary IN', 'Gary, IN', true],
  ['omaha ne', 'Omaha, NE', true],
  ['McAllen TX', 'McAllen, TX', true],
  ['Dallas, TX 75201', 'Dallas, TX 75201', true],
  ['Check in', 'Check in', false],
  ['I-35 NB', 'I-35 NB', false],
  ['West Virginia', 'West Virginia', false],
  ['Dallas', 'Dallas', false],
  ['Shreveport LA', 'Shreveport, LA', true],
  ['100 Main St, Dallas tx', '100 Main St, Dallas, TX', true],
  ...[
    '1200 W Washington',
    'Port of Virginia',
    'Downtown LA',
    'Main St NE',
    'walmart dc',
    'Truck wash',
  ].map(text => [text, text, false]),
  ['Fort Washington', 'Fort Washington', false],
])('the place %j becomes %j', (text, expected, complete) => {
  expect([tidyPlace(text), hasTownAndState(tidyPlace(text))]).toEqual([
    expected,
    complete,
  ]);
});

test.each([
  ['I-80 MM 272 Kearney NE', true],
  ['I-40 MM 287 Santa Rosa New Mexico', true],
  ['Kearney, NE (I-80 exit 272)', true],
  ['Nuevo Laredo, Tamps.', true],
  ['Tijuana, Baja California', true],
  ['Windsor, Ont.', true],
  ['Fresno Calif', true],
  ['Toronto, ON, Canada', true],
  ['Toronto, ON M5V 2T6', true],
  ['Pilot Point, TX', true],
  ['MM 68 OH', false],
  ['I-80 WY', false],
  ['Exit 12 westbound, IA', false],
  ['Rest area, TX', false],
])('%j names a town and state: %s', (text, complete) => {
  expect(hasTownAndState(tidyPlace(text))).toBe(complete);
});

test('text loses stray spaces, line ends and invisible controls, and keeps the rest', () => {
  expect(tidyText('\ufeff Jose\u0301\r\n\t<b>🚚\u0000\ud83d ')).toBe(
    'José <b>🚚',
  );
});

test.each([
  ['America/Detroit', 'America/New_York'],
  ['America/Boise', 'America/Denver'],
  ['America/Phoenix', 'America/Phoenix'],
  ['UTC', undefined],
  ['Nowhere', undefined],
])('a phone in %s suggests %s', (zone, expected) => {
  expect(homeZoneLike(zone, at('04 08:00'))).toBe(expected);
});
