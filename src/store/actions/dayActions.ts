import { dateAt, dayStart } from '../../domain/calendar';
import type { DayPage } from '../../domain/day/dayPage';
import { freshPriorHoursPage } from '../../domain/day/priorHoursPage';
import {
  answerShortHaul,
  markSent,
  setDetails,
  signDay,
  type DetailsInput,
} from '../../domain/edits/days';
import {
  removePriorHours,
  setPriorHours,
  type PriorHoursInput,
} from '../../domain/edits/priorHours';
import { requireUnlocked } from '../../domain/entitlement';
import { Refusal } from '../../domain/refusal';
import {
  DAY,
  isoOf,
  minuteOf,
  type LogDate,
  type Minute,
} from '../../domain/time';
import { readLog, type OpenLogbook } from '../queries/readLog';
import {
  dayKey,
  daySignatureKey,
  priorHoursSignatureKey,
} from '../storage/records';
import { changeLog, type SavedChange } from './changeLog';
import type { ActionDeps } from './context';
import { driverSignatureRecords } from './driverSignature';

export interface DayActions {
  saveDetails(date: LogDate, input: DetailsInput): Promise<SavedChange>;
  answerShortHaul(date: LogDate, stayed: boolean): Promise<SavedChange>;
  /** Null removes them. */
  savePriorHours(input: PriorHoursInput | null): Promise<SavedChange>;
  signPriorHours(signature: string): Promise<void>;
  /** Signs the days as they were shown. */
  signDays(seen: DayPage[], signature: string): Promise<void>;
  /** Notes that some pages, in date order, went to the office. Resolves to how many are marked. */
  markSent(shared: DayPage[]): Promise<number>;
}

/** The first entry and every day with prior hours, before and after. */
function priorHoursTimes(
  { records, driver }: OpenLogbook,
  input: PriorHoursInput | null,
  now: Minute,
): Minute[] {
  const firstFiled = records.firstDateWith('entries');
  const priorMinutes = {
    ...driver.priorHours?.minutesWorked,
    ...input?.minutesWorked,
  };
  return [
    input?.restBeganAt ?? now,
    ...(firstFiled
      ? [0, DAY - 1].map(offset => minuteOf(firstFiled) + offset)
      : []),
    ...Object.keys(priorMinutes).map(date => dayStart(driver.profile, date)),
  ];
}

export function createDayActions(deps: ActionDeps): DayActions {
  const { keeper, hasPro } = deps;
  return {
    saveDetails: (date, input) =>
      changeLog(deps, {
        touches: ({ driver }) => [dayStart(driver.profile, date)],
        apply: (log, { now }) => ({
          log: setDetails(log, date, input, now),
          replaced: [],
        }),
        editsDay: date,
      }),

    answerShortHaul: (date, stayed) =>
      changeLog(deps, {
        touches: ({ driver }) => [dayStart(driver.profile, date)],
        apply: log => ({
          log: answerShortHaul(log, date, stayed),
          replaced: [],
        }),
        editsDay: date,
      }),

    savePriorHours: input =>
      changeLog(deps, {
        touches: (logbook, now) => priorHoursTimes(logbook, input, now),
        apply: (log, context) => ({
          log: input
            ? setPriorHours(log, input, context)
            : removePriorHours(log),
          replaced: [],
        }),
        isFree: () => true,
      }),

    signPriorHours: signature =>
      keeper.withLogbook(async ({ driver, now }) => {
        const { priorHours } = driver;
        const page = freshPriorHoursPage(driver);
        if (!priorHours || !page) {
          throw new Refusal('gone');
        }
        const signed = { at: isoOf(now), letterhead: page.letterhead };
        await keeper.save([
          {
            key: 'driver',
            value: { ...driver, priorHours: { ...priorHours, signed } },
          },
          ...driverSignatureRecords(
            keeper,
            [priorHoursSignatureKey(priorHours)],
            signature,
          ),
        ]);
      }),

    markSent: shared =>
      keeper.withLogbook(async logbook => {
        if (shared.length === 0) {
          return 0;
        }
        const log = await readLog(
          logbook,
          shared[0]!.date,
          shared.at(-1)!.date,
        );
        const days = markSent(log, shared, logbook.now);
        await keeper.save(
          days.map(value => ({ key: dayKey(value.date), value })),
        );
        return days.length;
      }),

    signDays: (seen, signature) =>
      keeper.withLogbook(async logbook => {
        const now = deps.now();
        const today = dateAt(logbook.driver.profile, now);
        requireUnlocked(seen, today, hasPro());
        const records = driverSignatureRecords(
          keeper,
          seen.map(({ date }) => daySignatureKey(date)),
          signature,
        );
        for (const page of seen) {
          const log = await readLog(logbook, page.date, page.date);
          records.push({
            key: dayKey(page.date),
            value: signDay(log, page, now),
          });
        }
        await keeper.save(records);
      }),
  };
}
