import moment from 'moment';
import { z } from 'zod';
import { dateAt } from '../src/domain/calendar';
import { dayPages } from '../src/domain/day/dayPage';
import { dutyFields, dutyOf } from '../src/domain/duty';
import { planReminders } from '../src/domain/hours/reminders';
import {
  BOOK_NAMES,
  CLAIM_KINDS,
  CYCLES,
  FEDERAL_RULES,
  RESTART_HOURS,
} from '../src/domain/hours/ruleBooks';
import { parseHours } from '../src/domain/input/numbers';
import {
  clocksOf,
  hoursOf,
  inOrder,
  violationsOf,
  type Log,
} from '../src/domain/log';
import {
  drivingTime,
  MOST_PLANNED_MILES,
  planLoad,
  SLOWEST_MPH,
} from '../src/domain/plan/plan';
import { dutyEntrySchema, zoneSchema } from '../src/domain/records';
import {
  formatDuration,
  isoOf,
  minuteOf,
  toMinute,
  type Minute,
} from '../src/domain/time';
import { sampleDriver } from './scenarios/sampleDriver';

const instant = z
  .string()
  .transform(text => moment(text, moment.ISO_8601, true))
  .refine(
    time => time.isValid() && String(time.creationData().format).endsWith('Z'),
    'Expected an ISO 8601 time with an offset',
  )
  .transform(time => toMinute(time.valueOf()));

const hours = z
  .string()
  .transform(parseHours)
  .pipe(z.number('Expected hours, such as "10:30"'));

export const replayInputSchema = z.array(
  z.object({
    zone: zoneSchema,
    rules: z.enum(BOOK_NAMES).nullish(),
    cycle: z.enum(CYCLES),
    restartHours: z.literal(RESTART_HOURS).nullish(),
    now: instant,
    carriedIn: z.record(z.iso.date(), hours).nullish(),
    trip: z
      .object({
        driving: hours.pipe(
          z
            .number()
            .max(
              drivingTime(MOST_PLANNED_MILES, SLOWEST_MPH),
              'Too long a trip to plan',
            ),
        ),
        split: z.boolean().nullish(),
      })
      .nullish(),
    entries: z.array(
      z.object({
        at: instant,
        status: dutyEntrySchema.shape.status,
        special: dutyEntrySchema.shape.special.nullish(),
        claims: z.array(z.enum(CLAIM_KINDS)).nullish(),
      }),
    ),
  }),
);

type ReplayInput = z.infer<typeof replayInputSchema>[number];

function logOf({
  rules,
  restartHours,
  zone,
  cycle,
  now,
  carriedIn,
  entries: typed,
}: ReplayInput): Log {
  const changes = inOrder(typed, ({ at }) => at);
  const began = changes[0]?.at ?? now;
  const driver = sampleDriver(
    zone,
    {
      book: rules ?? FEDERAL_RULES.book,
      cycle,
      restartHours: restartHours ?? FEDERAL_RULES.restartHours,
    },
    began,
  );
  const firstDate = dateAt(driver.profile, began);
  const priorMinutes = Object.entries(carriedIn ?? {}).filter(
    ([date]) => date <= firstDate,
  );
  return {
    driver: {
      ...driver,
      priorHours: {
        restBeganAt: isoOf(began),
        minutesWorked: Object.fromEntries(priorMinutes),
      },
    },
    entries: changes.map(({ at, status, special, claims }) => ({
      claims: claims?.map(kind => ({ kind })),
      id: String(at),
      startAt: isoOf(at),
      ...dutyFields(dutyOf({ status, special: special ?? 'none' })),
      location: '',
      remark: '',
      source: 'tap',
    })),
    days: {},
    gaps: [],
  };
}

const shortIso = (at: Minute): string => `${isoOf(at).slice(0, 16)}Z`;

function planned(log: Log, { now, trip }: ReplayInput): object {
  if (!trip) {
    return {};
  }
  const request = {
    driving: trip.driving,
    split: !!trip.split,
    departure: now,
    preTrip: 0,
    dock: 0,
  };
  const { whole, split } = planLoad(hoursOf(log), now, request);
  const { changes, arrival } = split ?? whole;
  return {
    plan: changes.map(({ at, status, claims }) => ({
      at: shortIso(at),
      status,
      claims: claims?.map(({ kind }) => kind),
    })),
    arrival: shortIso(arrival),
  };
}

/** What the app's own hours rules make of one log. */
export function replayLog(input: ReplayInput): object {
  const { now } = input;
  const log = logOf(input);
  const { profile } = log.driver;
  const clocks = clocksOf(log, now);
  const today = dateAt(profile, now);
  const firstDate = dateAt(profile, Math.min(now, minuteOf(profile.createdAt)));
  return {
    remaining: {
      drive: formatDuration(clocks.readings.drive11.remaining),
      window: formatDuration(clocks.readings.window14.remaining),
      break:
        clocks.readings.break &&
        formatDuration(clocks.readings.break.remaining),
      cycle: formatDuration(clocks.readings.cycle.remaining),
    },
    canDrive: formatDuration(clocks.canDrive.minutes),
    restart: clocks.restart === null ? null : formatDuration(clocks.restart),
    reminders: Object.fromEntries(
      planReminders(clocks, now)
        .filter(({ firesAt }) => firesAt > now)
        .map(({ rule, firesAt }) => [rule, shortIso(firesAt)]),
    ),
    violations: violationsOf(log, now).map(({ rule, from, to }) => ({
      rule,
      from: shortIso(from),
      to: shortIso(to),
    })),
    ...planned(log, input),
    totals: Object.fromEntries(
      dayPages(log, firstDate, today, now).map(
        ({ date, totals, beforeLog }) => [
          date,
          Object.fromEntries(
            Object.entries({ ...totals, OFF: totals.OFF + beforeLog }).map(
              ([line, total]) => [line, formatDuration(total)],
            ),
          ),
        ],
      ),
    ),
  };
}
