import fc from 'fast-check';
import { sampleDriver } from '../../dev/scenarios/sampleDriver';
import { dateAt } from '../../src/domain/calendar';
import { DUTIES } from '../../src/domain/duty';
import { HOME_ZONES } from '../../src/domain/input/zones';
import { CYCLES } from '../../src/domain/records';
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

export const logAndNow = (maxLength = 40, lengths = minutes) =>
  fc
    .record({
      zone: fc.constantFrom(...Object.values(HOME_ZONES)),
      cycle: fc.constantFrom(...CYCLES),
      began: start,
      priorMinutes: fc.array(fc.nat(840), { maxLength: 7 }),
      stretches: fc.array(
        fc.tuple(fc.constantFrom('D', 'D', ...DUTIES), lengths),
        {
          minLength: 1,
          maxLength,
          size: 'max',
        },
      ),
    })
    .map(({ zone, cycle, began, priorMinutes, stretches }) => {
      const driver = sampleDriver(zone, cycle, began);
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
