import fc from 'fast-check';
import moment from 'moment-timezone';
import { installLogbook } from '../../dev/scenarios/installLogbook';
import { createMemoryPhone } from '../../dev/standIns/memoryPhone';
import { dateAt } from '../../src/domain/calendar';
import { dayPages } from '../../src/domain/day/dayPage';
import { dayTotal } from '../../src/domain/day/pageFacts';
import { DUTIES } from '../../src/domain/duty';
import { planReminders } from '../../src/domain/hours/reminders';
import { HOME_ZONES } from '../../src/domain/input/zones';
import {
  clocksOf,
  entryInForce,
  inOrder,
  violationsOf,
} from '../../src/domain/log';
import { addDays, isoOf, minuteOf } from '../../src/domain/time';
import { launch, recordsOf } from '../support/app';
import { logAndNow } from '../support/arbitraryLogs';
import { minuteByMinute } from '../support/minuteByMinute';

fc.configureGlobal({ seed: 395, numRuns: 100 });

const pagesOf = (log, first, now) =>
  dayPages(log, first, dateAt(log.driver.profile, now), now);
const resultsOf = (log, first, now) => ({
  clocks: clocksOf(log, now),
  violations: violationsOf(log, now),
  days: pagesOf(log, first, now).map(({ totals, recap, violations }) => [
    totals,
    recap,
    violations,
  ]),
});

test('totals fill every day, and days meet exactly, also across a change of zone', () => {
  fc.assert(
    fc.property(
      logAndNow(),
      fc.constantFrom(...Object.values(HOME_ZONES)),
      ({ log, now, firstDate }, value) => {
        log.driver.profile.earlierZones = [
          { through: addDays(firstDate, 1), value },
        ];
        pagesOf(log, addDays(firstDate, -1), now).forEach(
          (page, index, all) => {
            expect(dayTotal(page)).toBe(1440);
            expect(page.start).toBe(all[index - 1]?.end ?? page.start);
            expect([...page.segments.map(s => s.from), page.end]).toEqual([
              page.start,
              ...page.segments.map(s => s.to),
            ]);
          },
        );
      },
    ),
  );
});

test('splitting an entry in two changes nothing', () => {
  fc.assert(
    fc.property(logAndNow(), fc.nat(), ({ log, now, firstDate }, offset) => {
      const splitAt = now - (offset % (now - minuteOf(log.entries[0].startAt)));
      const twin = {
        ...entryInForce(log.entries, splitAt),
        startAt: isoOf(splitAt),
      };
      const entries = inOrder([...log.entries, twin], e => minuteOf(e.startAt));
      expect(resultsOf({ ...log, entries }, firstDate, now)).toEqual(
        resultsOf(log, firstDate, now),
      );
    }),
  );
});

test('the phone’s zone changes nothing', () => {
  const localGetters = [
    'getTimezoneOffset',
    'getHours',
    'getDate',
    'getDay',
  ].map(name => jest.spyOn(Date.prototype, name));
  fc.assert(
    fc.property(
      logAndNow(),
      fc.constantFrom(...moment.tz.names()),
      ({ log, now, firstDate }, zone) => {
        moment.tz.setDefault(zone);
        const away = resultsOf(log, firstDate, now);
        moment.tz.setDefault();
        expect(away).toEqual(resultsOf(log, firstDate, now));
      },
    ),
  );
  localGetters.forEach(getter => expect(getter).not.toHaveBeenCalled());
  jest.restoreAllMocks();
});

test.each([
  ['ordinary logs', logAndNow(120)],
  [
    'logs with long silences',
    logAndNow(25, fc.integer({ min: 1, max: 30_000 })),
  ],
  [
    'logs with hardly a full rest',
    logAndNow(250, fc.integer({ min: 100, max: 140 })),
  ],
])(
  'what the app loads gives the same results as the whole log: %s',
  async (_, logs) => {
    await fc.assert(
      fc.asyncProperty(
        logs,
        fc.nat(),
        async ({ log, now, firstDate }, pick) => {
          const phone = createMemoryPhone(now * 60000);
          await installLogbook(phone.storage, recordsOf(log));
          const app = await launch(phone);
          expect(app.clocks()).toEqual(clocksOf(log, now));
          const pages = pagesOf(log, firstDate, now);
          const page = pages[pick % pages.length];
          expect(await app.page(page.date)).toEqual(page);
        },
      ),
      { numRuns: 60 },
    );
  },
);

describe('with no Sleeper, against a minute-by-minute reading of the rules', () => {
  const logs = logAndNow(
    undefined,
    undefined,
    DUTIES.filter(duty => duty !== 'SB'),
  );
  function livedUntil(log, now) {
    const slow = minuteByMinute(log);
    while (slow.minute() < now) {
      slow.live();
    }
    return slow;
  }

  test('clocks, violations and can-drive agree', () => {
    fc.assert(
      fc.property(logs, ({ log, now }) => {
        const slow = livedUntil(log, now);
        const { readings, canDrive } = clocksOf(log, now);
        for (const [rule, left] of Object.entries(slow.left())) {
          expect(readings[rule].remaining).toBe(Math.max(0, left));
        }
        expect(violationsOf(log, now)).toMatchObject(slow.violations);
        while (Math.min(...Object.values(slow.left())) > 0) {
          slow.live('D');
        }
        expect(canDrive.until).toBe(slow.minute());
      }),
    );
  });

  test('reminders agree', () => {
    fc.assert(
      fc.property(logs, ({ log, now }) => {
        const slow = livedUntil(log, now);
        const expected = {};
        for (
          let before = slow.left();
          slow.minute() < now + 5 * 1440;
          before = slow.left()
        ) {
          slow.live();
          for (const [rule, left] of Object.entries(slow.left())) {
            if (left <= 0 && before[rule] > 0 && slow.minute() > now + 30) {
              expected[rule] ??= slow.minute() - 30;
            }
          }
        }
        const ahead = planReminders(clocksOf(log, now), now).filter(
          ({ firesAt }) => firesAt > now,
        );
        expect(ahead.map(r => [r.rule, r.firesAt]).sort()).toEqual(
          Object.entries(expected).sort(),
        );
      }),
      { numRuns: 60 },
    );
  });
});
