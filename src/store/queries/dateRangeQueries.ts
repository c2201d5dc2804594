import { dateAt } from '../../domain/calendar';
import { marksOf } from '../../domain/log';
import type { DutyEntry } from '../../domain/records';
import type { LogDate } from '../../domain/time';
import { readEntries, type OpenLogbook } from './readLog';

function logOpening(logbook: OpenLogbook): ReturnType<typeof readEntries> {
  const first = logbook.records.firstDateWith('entries');
  return readEntries(logbook, first ? [first] : []);
}

export async function firstEntry(
  logbook: OpenLogbook,
): Promise<DutyEntry | null> {
  return (await logOpening(logbook)).entries[0] ?? null;
}

export async function firstLoggedDate(
  logbook: OpenLogbook,
): Promise<LogDate | null> {
  const [first] = marksOf(await logOpening(logbook));
  return first ? dateAt(logbook.driver.profile, first.at) : null;
}
