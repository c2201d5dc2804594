import { documentOf } from '../../../documents/document';
import { logCsv } from '../../../documents/logCsv';
import { logPage } from '../../../documents/logPage';
import { openingPage } from '../../../documents/openingPage';
import { reportPage } from '../../../documents/reportPage';
import { summaryPage } from '../../../documents/summaryPage';
import type { DayPage } from '../../../domain/day/dayPage';
import { groupBy, unique } from '../../../domain/lists';
import {
  countDates,
  datesThrough,
  monthStart,
  type DateRange,
  type LogDate,
} from '../../../domain/time';
import type { CachedFile } from '../../../services/files';
import type { Services } from '../../../services/services';
import type { Stores } from '../../../store/createStores';
import type { OnProgress } from '../../../store/outcomes';
import { logRange, pagesThrough } from '../../../store/queries/dayQueries';
import type { OpenLogbook } from '../../../store/queries/readLog';
import {
  reportsOn,
  withSignatures,
} from '../../../store/queries/reportQueries';

export interface ExportRequest extends DateRange {
  withReports: boolean;
  /** Whether a summary sheet opens the file, or is all of it. */
  summary?: 'first' | 'alone';
  /** The days to take from the range. Left out, it is all of them. */
  only?: LogDate[];
}

type ExportDeps = Pick<Stores, 'query'> & Pick<Services, 'pdf' | 'files'>;

export const LONGEST_EXPORT_DAYS = 366;
const LONGEST_PDF_DAYS = 31;

const takes = ({ only }: ExportRequest, date: LogDate): boolean =>
  !only || only.includes(date);

/** A long range is split by calendar month, so that a phone can print each part. */
export function printableParts(request: ExportRequest): ExportRequest[] {
  const dates = request.only ?? datesThrough(request.first, request.last);
  const isShort = countDates(request.first, request.last) <= LONGEST_PDF_DAYS;
  return [...groupBy(dates, date => isShort || monthStart(date)).values()].map(
    part => ({
      ...request,
      first: part[0]!,
      last: part.at(-1)!,
    }),
  );
}

function nameOf({ first, last, summary }: ExportRequest): string {
  return `Fourline-${summary === 'alone' ? 'summary' : 'log'}-${unique([
    first,
    last,
  ]).join('-to-')}`;
}

/** A preview stops after `mostDays` pages. */
export async function logDocument(
  logbook: OpenLogbook,
  request: ExportRequest,
  mostDays: number = Infinity,
): Promise<string> {
  const { first, last, summary, withReports } = request;
  const { priorHours, notLogged, ...range } = await logRange(
    logbook,
    first,
    last,
  );
  const days = range.pages.filter(({ page }) => takes(request, page.date));
  const opening =
    summary && days.length > 0
      ? [summaryPage(days.map(({ page }) => page))]
      : [];
  if (summary === 'alone' && days.length > 0) {
    return documentOf(nameOf(request), opening);
  }
  const reports = withReports
    ? await reportsOn(logbook, first, days[mostDays - 1]?.page.date ?? last)
    : [];
  const signedReports = await withSignatures(
    logbook,
    reports.filter(({ signedUnder }) => takes(request, signedUnder.date)),
  );
  return documentOf(nameOf(request), [
    ...opening,
    ...openingPage(priorHours, notLogged),
    ...days.slice(0, mostDays).map(logPage),
    ...signedReports.map(reportPage),
  ]);
}

export async function makePdfs(
  { query, pdf }: ExportDeps,
  request: ExportRequest,
  onProgress: OnProgress,
): Promise<CachedFile[]> {
  const parts = printableParts(request);
  const files: CachedFile[] = [];
  for (const part of parts) {
    const document = await query(logbook => logDocument(logbook, part));
    files.push(await pdf.print(document, `${nameOf(part)}.pdf`));
    onProgress(files.length / parts.length);
  }
  return files;
}

export async function requestedPages(
  query: Stores['query'],
  request: ExportRequest,
  onProgress?: OnProgress,
): Promise<DayPage[]> {
  const parts = printableParts(request);
  const pages: DayPage[] = [];
  for (const [done, { first, last }] of parts.entries()) {
    pages.push(...(await query(logbook => pagesThrough(logbook, first, last))));
    onProgress?.((done + 1) / parts.length);
  }
  return pages.filter(({ date }) => takes(request, date));
}

export async function makeCsv(
  { query, files }: ExportDeps,
  request: ExportRequest,
  onProgress: OnProgress,
): Promise<CachedFile[]> {
  const pages = await requestedPages(query, request, onProgress);
  const writer = await files.create(
    `${nameOf({ ...request, summary: undefined })}.csv`,
    'text/csv',
  );
  await writer.append(logCsv(pages));
  return [await writer.finish()];
}
