import Papa from 'papaparse';
import { dayPage } from '../../src/domain/day/dayPage';
import { defectsOf } from '../../src/domain/report';
import { EXEMPTIONS } from '../../src/domain/records';
import { documentOf } from '../../src/documents/document';
import { logCsv } from '../../src/documents/logCsv';
import { logPage } from '../../src/documents/logPage';
import { officerPage } from '../../src/documents/officerPage';
import { reportPage } from '../../src/documents/reportPage';
import { gridOf } from '../../src/domain/day/grid';
import {
  reportsOn,
  withSignatures,
} from '../../src/store/queries/reportQueries';
import { launchWithSample } from '../support/app';
import { at, jan, logOf } from '../support/logs';

const MARKUP = "\"><script>alert('x')</script>&";
const FREE_TEXT =
  /^(driverName|licenseNo|licenseState|name|mainOffice|homeTerminal|location|remark|trucks|trailers?|shipments|coDrivers|reason|unit|plate|note|correctedBy)$/;
const filledWith = (text, value) =>
  JSON.parse(JSON.stringify(value), (key, item) =>
    FREE_TEXT.test(key) ? (Array.isArray(item) ? [text] : text) : item,
  );

let pages;
let reports;
beforeAll(async () => {
  const app = await launchWithSample('28 20:00', 28);
  pages = await app.pages(jan(27));
  reports = await app.query(async logbook =>
    withSignatures(logbook, await reportsOn(logbook, jan(1), jan(28))),
  );
});

test('every value on every kind of page is escaped', () => {
  const [page] = filledWith(MARKUP, pages);
  const corrected = filledWith(
    MARKUP,
    reports.find(({ report }) => report.status === 'corrected'),
  );
  corrected.report.reviewed = defectsOf(corrected.report);
  const text = documentOf(MARKUP, [
    logPage(page),
    officerPage(page.page.letterhead, jan(1), jan(8)),
    reportPage(corrected),
  ]);
  expect(text).not.toMatch(/<script|alert\('/);
  expect(text).toContain('&#34;&#62;&#60;script&#62;');
});

test('parallel records claim no exemption, and every other kind cites one', () => {
  const cites = exemption =>
    officerPage(
      { ...pages[0].page.letterhead, exemption },
      jan(1),
      jan(8),
    ).markup.match(/395\.(8\(a\)\(1\)|34)/);
  expect(EXEMPTIONS.filter(exemption => !cites(exemption))).toEqual([
    'parallel',
  ]);
});

test('the duty line is one unbroken path from edge to edge', () => {
  const { page } = pages[0];
  expect(gridOf(page, 576, 28).steppedLine(page.segments)).toMatch(
    /^M0 \d+(H[\d.]+V\d+){12}H576$/,
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)'])(
  'in the CSV, %s stays text in every column',
  formula => {
    const { data } = Papa.parse(logCsv([filledWith(formula, pages[0].page)]), {
      header: true,
      skipEmptyLines: true,
    });
    expect(data.flatMap(Object.values)).not.toContain(formula);
    expect(data[0].Remark).toBe(`'${formula}`);
  },
);

test('the CSV has each entry and then the day’s totals', () => {
  const log = logOf([
    ['04 06:00', 'YM', { location: 'Española, NM', remark: 'Dock "4"' }],
    ['04 06:30', 'D'],
    ['04 10:00', 'OFF'],
  ]);
  const { data } = Papa.parse(logCsv([dayPage(log, jan(4), at('05 12:00'))]), {
    header: true,
    skipEmptyLines: true,
  });
  expect(data).toMatchObject([
    {
      Date: jan(4),
      Time: '6:00 AM',
      Status: 'On duty',
      'PC or YM': 'YM',
      Place: 'Española, NM',
      Remark: 'Dock "4"',
    },
    { Status: 'Driving' },
    { Status: 'Off duty' },
    {
      Row: 'Day total',
      'Off duty': '20:00',
      Driving: '3:30',
      'On duty': '0:30',
      'Not recorded': '6:00',
      Certified: 'No',
    },
  ]);
});

test.each([
  [5, '12:00 AM to 12:00 AM', /window, 395.3\(a\)\(2\):<\/b>\s+all day/],
  [4, 'to 12:00 AM', /8:00 PM to midnight/],
])(
  'a violation that runs to the end of January %i never reads “%s”',
  (day, wrong, right) => {
    const { markup } = logPage({
      page: dayPage(logOf([['04 06:00', 'D']]), jan(day), at('06 12:00')),
    });
    expect(markup).not.toContain(wrong);
    expect(markup).toMatch(right);
  },
);
