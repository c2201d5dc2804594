import type { DayPage } from '../domain/day/dayPage';
import { minutesWorked } from '../domain/day/pageFacts';
import { isWork } from '../domain/duty';
import { formatNumber } from '../domain/formatNumber';
import { needsFullLog, type ShortHaul } from '../domain/hours/shortHaul';
import { sum, unique } from '../domain/lists';
import { STATUSES } from '../domain/records';
import { formatDuration, type Minute } from '../domain/time';
import { timeOn } from '../i18n/describeHours';
import { createFormat } from '../i18n/format';
import { carrierFields, whoseFields } from './dayFields';
import { sheetsOf } from './document';
import type { Html } from './html';
import { boxes, paragraph, table } from './parts';
import { inEnglish, milesOf, shortDate } from './wording';

const SHORT_HAUL_ANSWERS: Record<ShortHaul['standing'], string> = {
  met: 'Yes',
  awaitingRelease: 'So far',
  leftRadius: 'No',
  lapsed: 'No',
  unanswered: 'Unanswered',
};

/** A time record follows its shift past midnight. Any other day gives its own first and last work. */
function startAndRelease(page: DayPage): [string, string] {
  const work = page.segments.filter(({ line }) => isWork(line));
  const spans =
    (!needsFullLog(page.shortHaul) && page.shortHaul?.timeRecords) ||
    (work[0] ? [{ start: work[0].from, end: work.at(-1)!.to }] : []);
  const time = (at: Minute): string =>
    at === page.end ? 'Midnight' : timeOn(page, at, inEnglish);
  const stillWorking =
    page.segments.at(-1)!.kind === 'notElapsed' &&
    work.at(-1) === page.segments.at(-2);
  return [
    spans.map(({ start }) => time(start)).join(', '),
    stillWorking || page.shortHaul?.standing === 'awaitingRelease'
      ? ''
      : spans.map(({ end }) => time(end)).join(', '),
  ];
}

/** A heading, a width in percent, each day's value and, for a figure, how its total is written. */
type Column = [
  string,
  number,
  (page: DayPage) => string,
  ((pages: DayPage[]) => string)?,
];

function summed(
  name: string,
  figure: (page: DayPage) => number,
  format: (value: number) => string = formatDuration,
): Column {
  return [
    name,
    7.5,
    page => format(figure(page)),
    pages => format(sum(pages.map(figure))),
  ];
}

/** A plus sign marks a total that leaves out days whose miles aren't known. */
function totalMiles(pages: DayPage[]): string {
  const known = sum(pages.map(({ details }) => details.miles ?? 0));
  if (pages.every(milesOf)) {
    return formatNumber(known);
  }
  return known > 0 ? `${formatNumber(known)}+` : '';
}

function columnsFor(isTimeSheet: boolean): Column[] {
  const timeSheet: Column[] = [
    summed('All work', minutesWorked),
    [
      'Short-haul',
      10.5,
      ({ shortHaul }) =>
        shortHaul ? SHORT_HAUL_ANSWERS[shortHaul.standing] : '',
    ],
  ];
  return [
    [
      'Date',
      10.5,
      ({ date }) => createFormat(inEnglish).date(date),
      () => 'Total',
    ],
    ['Start', 9, page => startAndRelease(page)[0]],
    ['Release', 9, page => startAndRelease(page)[1]],
    ...STATUSES.map(line =>
      summed(inEnglish(`duty.${line}`), ({ totals }) => totals[line]),
    ),
    ...(isTimeSheet ? timeSheet : []),
    ['Miles', 6.5, milesOf, totalMiles],
    ['Signed', 6.5, ({ signedAt }) => (signedAt === null ? 'No' : 'Yes')],
    [
      'Violations',
      9.5,
      ({ violations }) => String(violations.length || ''),
      pages => String(sum(pages.map(({ violations }) => violations.length))),
    ],
  ];
}

/** A row for each day, and the totals. For a short-haul driver it is the time sheet. */
export function summaryPage(pages: DayPage[]): Html {
  const { letterhead, date: last } = pages.at(-1)!;
  const isTimeSheet = pages.some(
    page => page.letterhead.exemption === 'short_haul',
  );
  const columns = columnsFor(isTimeSheet);
  const width = sum(columns.map(([, share]) => share));
  const carriers = new Map(
    pages
      .flatMap(page => page.letterhead.carriers)
      .map(each => [each.usdot, { ...each, worked: undefined }]),
  );
  const rows = [
    ...pages.map(page => columns.map(([, , valueOn]) => valueOn(page))),
    columns.map(([, , , total]) => total?.(pages) ?? ''),
  ];
  return sheetsOf(
    {
      title: isTimeSheet ? 'Short-Haul Time Sheet' : 'Summary of Daily Logs',
      aside: unique([pages[0]!.date, last]).map(shortDate).join(' to '),
      driverName: letterhead.driverName,
      carriers: [...carriers.values()],
    },
    boxes(
      whoseFields(letterhead)[0]!,
      ...[...carriers.values()].flatMap(carrier =>
        carrierFields(carrier, letterhead.homeTz),
      ),
    ),
    table(
      isTimeSheet ? 'Time records, 49 CFR 395.1(e)(1)' : 'Hours on each line',
      columns.map(([name, share]) => [name, (share / width) * 100]),
      rows,
      index => index === pages.length,
    ),
    paragraph(
      'Times are home terminal time. Signatures and violations are on each day’s own page.',
    ),
  );
}
