import type { DaySheet } from '../../../domain/day/daySheet';
import { unique } from '../../../domain/lists';
import {
  addDays,
  countDates,
  earlierOf,
  monthEnd,
  type LogDate,
} from '../../../domain/time';
import { documentOf } from '../../../shared/documents/document';
import { logCsv } from '../../../shared/documents/logCsv';
import { logPage } from '../../../shared/documents/logPage';
import { reportPage } from '../../../shared/documents/reportPage';
import type { CachedFile } from '../../../shared/services/files';
import type { Services } from '../../../shared/services/services';
import type { OnProgress } from '../../../store/backup/format';
import type { Stores } from '../../../store/createStores';
import { signedSheets } from '../../../store/queries/dayQueries';
import type { Source } from '../../../store/queries/readLog';
import {
  reportsOn,
  withSignatures,
} from '../../../store/queries/reportQueries';

export interface DateRange {
  first: LogDate;
  last: LogDate;
}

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
  source: Source,
  { first, last, withReports }: ExportRequest,
): Promise<string> {
  const sheets = await signedSheets(source, first, last);
  const reports = withReports
    ? await withSignatures(source, await reportsOn(source, first, last))
    : [];
  return documentOf(nameOf({ first, last }), [
    ...sheets.map(logPage),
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
    const document = await query(source =>
      logDocument(source, { ...request, ...part }),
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
  const sheets: DaySheet[] = [];
  for (const { first, last } of printableParts(request)) {
    const part = await query(source => signedSheets(source, first, last));
    sheets.push(...part.map(({ sheet }) => sheet));
    onProgress(sheets.length / countDates(request.first, request.last));
  }
  const writer = await files.create(`${nameOf(request)}.csv`, 'text/csv');
  await writer.append(logCsv(sheets));
  return [await writer.finish()];
}
