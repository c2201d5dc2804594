import { dateAt, dayStart } from '../../domain/calendar';
import { daySheet, type DaySheet } from '../../domain/day/daySheet';
import {
  certify,
  setDetails,
  type DetailsInput,
} from '../../domain/edits/days';
import {
  removeStatement,
  setStatement,
  type StatementInput,
} from '../../domain/edits/statement';
import { isOlderDay } from '../../domain/entitlement';
import { signatureSchema } from '../../domain/signature';
import { DAY, minuteOf, type LogDate, type Minute } from '../../domain/time';
import { readLog, type Source } from '../queries/readLog';
import { earliestDate } from '../storage/dateSet';
import { dayKey, daySignatureKey, type StoredRecord } from '../storage/records';
import { changeLog, type SavedChange } from './changeLog';
import type { ActionDeps } from './context';

export interface DayActions {
  saveDetails(date: LogDate, input: DetailsInput): Promise<SavedChange>;
  /** Null takes the statement back. */
  saveStatement(input: StatementInput | null): Promise<SavedChange>;
  /** Signs the days as they were shown. */
  certify(seen: DaySheet[], signature: string): Promise<void>;
}

/** The first entry and every stated day, before and after. */
function statementTimes(
  { archive, driver }: Source,
  input: StatementInput | null,
  now: Minute,
): Minute[] {
  const firstFiled = earliestDate(archive.catalog.entries);
  const stated = {
    ...driver.statement?.minutesWorked,
    ...input?.minutesWorked,
  };
  return [
    input?.restBeganAt ?? now,
    ...(firstFiled
      ? [0, DAY - 1].map(offset => minuteOf(firstFiled) + offset)
      : []),
    ...Object.keys(stated).map(date => dayStart(driver.profile, date)),
  ];
}

export function createDayActions(deps: ActionDeps): DayActions {
  const { logbook, requirePro } = deps;
  return {
    saveDetails: (date, input) =>
      changeLog(deps, {
        touches: ({ driver }) => [dayStart(driver.profile, date)],
        apply(log, { now }) {
          // Saving what was only carried over reaches no day, so it is checked here.
          if (
            isOlderDay(
              daySheet(log, date, now),
              dateAt(log.driver.profile, now),
            )
          ) {
            requirePro('olderDays');
          }
          return { log: setDetails(log, date, input, now), replaced: [] };
        },
      }),

    saveStatement: input =>
      changeLog(deps, {
        touches: (source, now) => statementTimes(source, input, now),
        apply: (log, context) => ({
          log: input ? setStatement(log, input, context) : removeStatement(log),
          replaced: [],
        }),
        alwaysFree: true,
      }),

    certify: (seen, signature) =>
      logbook.withSource(async source => {
        const now = deps.now();
        const today = dateAt(source.driver.profile, now);
        if (seen.some(sheet => isOlderDay(sheet, today))) {
          requirePro('olderDays');
        }
        const image = signatureSchema.parse(signature);
        const records: StoredRecord[] = [];
        for (const sheet of seen) {
          const log = await readLog(source, sheet.date, sheet.date);
          records.push(
            { key: dayKey(sheet.date), value: certify(log, sheet, now) },
            { key: daySignatureKey(sheet.date), value: image },
          );
        }
        await logbook.save(records);
      }),
  };
}
