import {
  dayPages,
  freshPage,
  type DayPage,
  type PageWithSignature,
} from '../../domain/day/dayPage';
import { hasRecord } from '../../domain/day/pageFacts';
import {
  priorHoursPage,
  type PriorHoursPage,
} from '../../domain/day/priorHoursPage';
import {
  allowanceStart,
  hasPaperAllowance,
} from '../../domain/hours/shortHaul';
import type { Log } from '../../domain/log';
import type { LogDate } from '../../domain/time';
import { daySignatureKey, priorHoursSignatureKey } from '../storage/records';
import { readLog, type OpenLogbook } from './readLog';

async function signedLog(
  logbook: OpenLogbook,
  first: LogDate,
  last: LogDate,
): Promise<{ log: Log; signatures: Map<LogDate, string | undefined> }> {
  const { records } = logbook;
  const log = await readLog(logbook, first, last);
  const signed = records.datesWith('signed', { first, last });
  const images = await records.read(signed.map(daySignatureKey));
  return {
    signatures: new Map(signed.map((date, index) => [date, images[index]])),
    // A signature found damaged just now leaves its day unsigned.
    log: images.every(Boolean) ? log : await readLog(logbook, first, last),
  };
}

export async function dayWithLog(
  logbook: OpenLogbook,
  date: LogDate,
): Promise<{ date: LogDate; log: Log; signature?: string }> {
  const { log, signatures } = await signedLog(logbook, date, date);
  return { date, log, signature: signatures.get(date) };
}

export async function pagesWithSignatures(
  logbook: OpenLogbook,
  first: LogDate,
  last: LogDate,
): Promise<PageWithSignature[]> {
  const { log, signatures } = await signedLog(logbook, first, last);
  return dayPages(log, first, last, logbook.now).map(page => ({
    page,
    signature: signatures.get(page.date),
  }));
}

/** The last 30 days. Null for a driver who has no limit on log days. */
export async function allowanceLog(
  logbook: OpenLogbook,
  today: LogDate,
): Promise<Log | null> {
  return hasPaperAllowance(logbook.driver.profile.exemption)
    ? readLog(logbook, allowanceStart(today), today)
    : null;
}

export async function pagesThrough(
  logbook: OpenLogbook,
  first: LogDate,
  last: LogDate,
): Promise<DayPage[]> {
  return dayPages(
    await readLog(logbook, first, last),
    first,
    last,
    logbook.now,
  );
}

/** Some days as they would be signed now. */
export async function freshPagesOn(
  logbook: OpenLogbook,
  ...dates: LogDate[]
): Promise<DayPage[]> {
  const pages: DayPage[] = [];
  for (const date of dates) {
    pages.push(
      freshPage(await readLog(logbook, date, date), date, logbook.now),
    );
  }
  return pages;
}

/** The prior hours with their signature. One that can't be read leaves them unsigned. */
export async function signedPriorHours({
  driver,
  records,
}: OpenLogbook): Promise<PriorHoursPage | null> {
  const page = priorHoursPage(driver);
  if (!page || page.signedAt === null) {
    return page;
  }
  const [signature] = await records.read([
    priorHoursSignatureKey(driver.priorHours!),
  ]);
  return signature ? { ...page, signature } : { ...page, signedAt: null };
}

/** All that a range of days prints. */
export interface LogRange {
  /** The days before the log began, which have no page. */
  notLogged: DayPage[];
  /** Null unless the range reaches back to them. */
  priorHours: PriorHoursPage | null;
  pages: PageWithSignature[];
}

export async function logRange(
  logbook: OpenLogbook,
  first: LogDate,
  last: LogDate,
): Promise<LogRange> {
  const all = await pagesWithSignatures(logbook, first, last);
  const priorHours = await signedPriorHours(logbook);
  return {
    notLogged: all.map(({ page }) => page).filter(page => !hasRecord(page)),
    priorHours: priorHours?.days.some(
      ({ date }) => date >= first && date <= last,
    )
      ? priorHours
      : null,
    pages: all.filter(({ page }) => hasRecord(page)),
  };
}

export function logOfDays(
  logbook: OpenLogbook,
  first: LogDate,
  last: LogDate,
): Promise<Log> {
  return readLog(logbook, first, last);
}
