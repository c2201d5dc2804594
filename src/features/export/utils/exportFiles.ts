import { documentOf } from '../../../documents/document';
import { logCsv } from '../../../documents/logCsv';
import { logPage } from '../../../documents/logPage';
import { openingPage } from '../../../documents/openingPage';
import { reportPage } from '../../../documents/reportPage';
import type { DayPage } from '../../../domain/day/dayPage';
import { unique } from '../../../domain/lists';
import {
  addDays,
  countDates,
  earlierOf,
  monthEnd,
  type DateRange,
} from '../../../domain/time';
import type { CachedFile } from '../../../services/files';
import type { Services } from '../../../services/services';
import type { Stores } from '../../../store/createStores';
import type { OnProgress } from '../../../store/outcomes';
import {
  logRange,
  pagesWithSignatures,
} from '../../../store/queries/dayQueries';
import type { OpenLogbook } from '../../../store/queries/readLog';
import {
  reportsOn,
  withSignatures,
} from '../../../store/queries/reportQueries';

export type ExportRequest = DateRange & { withReports: boolean };

type ExportDeps = Pick<Stores, 'query'> & Pick<Services, 'pdf' | 'files'>;

export const LONGEST_EXPORT_DAYS = 366;
const LONGEST_PDF_DAYS = 31;

/** A long range is split by calendar month, so that a phone can print each part. */
export function printableParts({ first, last }: DateRange): DateRange[] {
  if (countDates(first, last) <= LONGEST_PDF_DAYS) {
    return [{ first, last }];
  }
  const parts: DateRange[] = [];
  for (let date = first; date <= last; date = addDays(monthEnd(date), 1)) {
    parts.push({ first: date, last: earlierOf(monthEnd(date), last) });
  }
  return parts;
}

function nameOf({ first, last }: DateRange): string {
  return `Fourline-log-${unique([first, last]).join('-to-')}`;
}

export async function logDocument(
  logbook: OpenLogbook,
  { first, last, withReports }: ExportRequest,
): Promise<string> {
  const { pages, priorHours, notLogged } = await logRange(logbook, first, last);
  const reports = withReports
    ? await withSignatures(logbook, await reportsOn(logbook, first, last))
    : [];
  return documentOf(nameOf({ first, last }), [
    ...openingPage(priorHours, notLogged),
    ...pages.map(logPage),
    ...reports.map(reportPage),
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
    const document = await query(logbook =>
      logDocument(logbook, { ...request, ...part }),
    );
    files.push(await pdf.print(document, `${nameOf(part)}.pdf`));
    onProgress(files.length / parts.length);
  }
  return files;
}

export async function makeCsv(
  { query, files }: ExportDeps,
  request: ExportRequest,
  onProgress: OnProgress,
): Promise<CachedFile[]> {
  const pages: DayPage[] = [];
  for (const { first, last } of printableParts(request)) {
    const part = await query(logbook =>
      pagesWithSignatures(logbook, first, last),
    );
    pages.push(...part.map(({ page }) => page));
    onProgress(pages.length / countDates(request.first, request.last));
  }
  const writer = await files.create(`${nameOf(request)}.csv`, 'text/csv');
  await writer.append(logCsv(pages));
  return [await writer.finish()];
}
