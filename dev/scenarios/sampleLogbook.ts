import { dateAt, dayStart } from '../../src/domain/calendar';
import { loggedLists } from '../../src/domain/day/details';
import { letterheadOf } from '../../src/domain/day/letterhead';
import { digestOf, wholeDaysOf } from '../../src/domain/day/signedContent';
import { defectsOf, refTo } from '../../src/domain/defects';
import { dutyFields, isWork, type Duty } from '../../src/domain/duty';
import { ROADSIDE_DAYS } from '../../src/domain/hours/ruleBooks';
import { groupBy } from '../../src/domain/lists';
import type { Log } from '../../src/domain/log';
import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import type { Driver, DutyEntry, LogDay } from '../../src/domain/records';
import {
  correctDefect,
  ITEM_CODES,
  signReport,
  withReview,
  type Report,
} from '../../src/domain/report';
import {
  addDays,
  countDates,
  datesThrough,
  DAY,
  isoOf,
  minuteOf,
  type LogDate,
  type Minute,
} from '../../src/domain/time';
import { tripsOf } from '../../src/domain/trip';
import { allRecords } from '../../src/store/actions/changedRecords';
import {
  daySignatureKey,
  filingDate,
  reportsKey,
  signatureKeysOf,
  type StoredRecord,
} from '../../src/store/storage/records';
import { seededRandom, type Random } from './random';
import { SAMPLE_TRUCK, sampleDriver } from './sampleDriver';
import { sampleSignature } from './sampleSignature';
import { ROUTINES, type Routine } from './workdays';

export interface SampleOptions {
  now: Minute;
  days: number;
  /** Adds a pre-trip and a post-trip to each day. */
  inspections?: boolean;
  seed?: number;
  routine?: Routine;
}

const MILES_PER_MINUTE = 0.95;

function entryAfter(
  towns: string[],
  previous: DutyEntry | undefined,
  at: Minute,
  duty: Duty,
  remark: string,
): DutyEntry {
  const driven = previous?.status === 'D' ? at - minuteOf(previous.startAt) : 0;
  const town = previous
    ? towns.indexOf(previous.location) + Math.sign(driven)
    : 0;
  return {
    id: `sample-${at.toString(36)}`,
    startAt: isoOf(at),
    ...dutyFields(duty),
    location: towns[town % towns.length]!,
    odometer:
      (previous?.odometer ?? 412_000) + Math.round(driven * MILES_PER_MINUTE),
    vehicleId: SAMPLE_TRUCK,
    remark,
    source: 'tap',
  };
}

/** Today is cut short and ends off duty, so that it can be signed. */
function workday(
  { starts, dayOn, towns }: Routine,
  date: LogDate,
  previous: DutyEntry,
  midnight: Minute,
  now: Minute,
  random: Random,
): DutyEntry[] {
  const entries = [previous];
  const lastAt = now - 5;
  let at = midnight + random.between(...starts);
  for (const [duty, remark, least, most] of dayOn(date)) {
    if (at < lastAt) {
      entries.push(entryAfter(towns, entries.at(-1), at, duty, remark));
    }
    at += random.between(least, most);
  }
  if (isWork(entries.at(-1)?.status)) {
    entries.push(entryAfter(towns, entries.at(-1), lastAt, 'OFF', ''));
  }
  return entries.slice(1);
}

function reportAt(driver: Driver, entry: DutyEntry, random: Random): Report {
  const now = minuteOf(entry.startAt);
  const faulty = random.between(1, 12) === 1 ? random.pick(ITEM_CODES) : null;
  const report = signReport(
    driver,
    {
      kind: entry.remark.startsWith('Pre') ? 'pre' : 'post',
      vehicleId: SAMPLE_TRUCK,
      trailer: '20544',
      odometer: entry.odometer ?? 0,
      location: entry.location,
      items: ITEM_CODES.map(code => ({
        code,
        defect: code === faulty,
        note: code === faulty ? 'Worn, needs a look' : '',
      })),
      earlier: [],
    },
    { now, newId: () => entry.id },
  );
  const correction = {
    outcome: 'repaired',
    correctedBy: 'Sample Mechanic',
    correctedOn: report.signedUnder.date,
  } as const;
  if (!faulty) {
    return report;
  }
  const corrected = correctDefect(
    driver,
    report,
    { ...correction, itemCode: faulty },
    now,
  );
  return withReview(corrected, defectsOf(corrected).map(refTo), false);
}

/** A driver's signed days, ending today, as the app would have stored them. */
export function sampleLogbook({
  now,
  days,
  inspections,
  seed = 1,
  routine = ROUTINES.longHaul,
}: SampleOptions): StoredRecord[] {
  const random = seededRandom(seed);
  const { profile } = sampleDriver('America/Chicago', {}, now);
  const today = dateAt(profile, now);
  const dates = datesThrough(addDays(today, 1 - days), today);
  const began = dayStart(profile, dates[0]!);
  const driver = sampleDriver(
    profile.homeTz,
    routine.staysLocal ? { exemption: 'short_haul' } : {},
    began,
  );
  const log: Log = {
    driver,
    entries: [entryAfter(routine.towns, undefined, began, 'OFF', '')],
    days: {},
    gaps: [],
  };

  for (const date of dates) {
    const previous = log.entries.at(-1)!;
    const midnight = dayStart(profile, date);
    log.entries.push(
      ...workday(routine, date, previous, midnight, now, random),
    );
    const last = log.entries.at(-1)!;
    const miles = last.odometer! - previous.odometer! || undefined;
    const trip = {
      trailers: ['20544'],
      shipments: [`BOL ${random.between(100_000, 999_999)}`],
      coDriver: '',
    };
    const day: LogDay = {
      date,
      tripChanges: [{ ...trip, at: isoOf(midnight) }],
      shortHaul: last === previous ? undefined : routine.staysLocal?.(date),
    };
    const lately = {
      ...log,
      entries: log.entries.slice(-30),
      days: { [date]: day },
    };
    const whole = wholeDaysOf(lately)(date);
    const details = {
      ...loggedLists(driver, tripsOf(lately), whole.segments),
      miles,
    };
    log.days[date] = {
      ...day,
      sentAt:
        countDates(date, today) > ROADSIDE_DAYS - 2
          ? isoOf(midnight + 2 * DAY)
          : undefined,
      signed: {
        at: isoOf(Math.max(midnight, minuteOf(last.startAt))),
        digest: digestOf(whole, details),
        letterhead: letterheadOf(driver, day, whole.segments),
        details,
      },
    };
  }

  const reports = log.entries
    .filter(({ remark }) => inspections && remark.endsWith('inspection'))
    .map(entry => reportAt(driver, entry, random));
  const signatures = Array.from({ length: 8 }, () => sampleSignature(random));
  const signatureKeys = [
    ...dates.map(daySignatureKey),
    ...reports.flatMap(signatureKeysOf),
  ];
  return [
    ...allRecords(log),
    ...[...groupBy(reports, ({ at }) => filingDate(at))].map(
      ([date, value]) => ({
        key: reportsKey(date),
        value,
      }),
    ),
    ...signatureKeys.map(key => ({ key, value: random.pick(signatures) })),
    {
      key: 'preferences',
      value: { ...DEFAULT_PREFERENCES, lastBackupAt: isoOf(now) },
    },
  ];
}
