import { dateAt } from '../../domain/calendar';
import { printedPart } from '../../domain/day/signedContent';
import { defectsOf, type Defect } from '../../domain/defects';
import { chunk, unique } from '../../domain/lists';
import type { DutyEntry, LogDay } from '../../domain/records';
import type { Report } from '../../domain/report';
import { minuteOf, type LogDate } from '../../domain/time';
import { nextChangeAfter } from '../queries/entryQueries';
import type { OpenLogbook } from '../queries/readLog';
import { describeKind } from '../storage/recordKinds';
import {
  isOfKind,
  kindOf,
  type RecordKey,
  type StoredRecord,
} from '../storage/records';
import { KEYS_PER_BATCH } from '../storage/recordStore';

/** What a restore would take out of the logbook. */
export interface OnlyOnPhone {
  /** The days with entries, details or a signature that the backup lacks. */
  dates: LogDate[];
  minutesDriven: number;
  /** Reports that it lacks, or has without a correction or a voiding. */
  reports: number;
  openDefects: Defect[];
}

export interface Comparison {
  add(fromBackup: StoredRecord[]): Promise<void>;
  finish(): Promise<OnlyOnPhone>;
}

const isCompared = (key: RecordKey): boolean =>
  !!describeKind(kindOf(key)).listings;

function saysMore(
  own: object,
  other: object | undefined,
  ignored: string[] = [],
): boolean {
  const others = new Map(Object.entries(other ?? {}));
  return Object.entries(own).some(
    ([name, value]) =>
      value !== undefined &&
      !ignored.includes(name) &&
      JSON.stringify(value) !== JSON.stringify(others.get(name)),
  );
}

/** Compares the logbook with a backup as that is read, so that neither is ever held whole. */
export function compareWith(logbook: OpenLogbook): Comparison {
  const { records, driver, now } = logbook;
  const seen = new Set<RecordKey>();
  const found: OnlyOnPhone = {
    dates: [],
    minutesDriven: 0,
    reports: 0,
    openDefects: [],
  };

  async function noteEntries(
    own: DutyEntry[],
    others: DutyEntry[] = [],
  ): Promise<void> {
    const kept = new Set(others.map(printedPart));
    for (const [index, entry] of own.entries()) {
      if (!kept.has(printedPart(entry))) {
        const [at, next] = [minuteOf(entry.startAt), own[index + 1]];
        found.dates.push(dateAt(driver.profile, at));
        if (entry.status === 'D') {
          found.minutesDriven +=
            Math.max(
              at,
              next
                ? minuteOf(next.startAt)
                : (await nextChangeAfter(logbook, at)) ?? now,
            ) - at;
        }
      }
    }
  }

  function noteReports(own: Report[], others: Report[] = []): void {
    for (const report of own) {
      const other = others.find(({ id }) => id === report.id);
      found.reports += Number(
        !other ||
          report.corrections.length > other.corrections.length ||
          (!!report.voided && !other.voided),
      );
      found.openDefects.push(
        ...defectsOf(report).filter(({ correction }) => !other && !correction),
      );
    }
  }

  async function note(own: StoredRecord, other?: StoredRecord): Promise<void> {
    if (isOfKind(own, 'entries')) {
      await noteEntries(own.value, other?.value as DutyEntry[] | undefined);
    } else if (isOfKind(own, 'reports')) {
      noteReports(own.value, other?.value as Report[] | undefined);
    } else if (
      isOfKind(own, 'day') &&
      saysMore(own.value, other?.value as LogDay | undefined, [
        'date',
        'sentAt',
      ])
    ) {
      found.dates.push(own.value.date);
    }
  }

  return {
    async add(fromBackup) {
      const compared = fromBackup.filter(({ key }) => isCompared(key));
      compared.forEach(({ key }) => seen.add(key));
      for (const [own, other] of await records.differingFrom(compared)) {
        await note(own, other);
      }
    },
    async finish() {
      const unseen = (await records.allKeys()).filter(
        key => isCompared(key) && !seen.has(key),
      );
      for (const batch of chunk(unseen, KEYS_PER_BATCH)) {
        for (const own of await records.readUncached(batch)) {
          await note(own);
        }
      }
      return { ...found, dates: unique(found.dates).sort() };
    },
  };
}
