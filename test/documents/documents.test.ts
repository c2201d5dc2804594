import Papa from 'papaparse';
import { changeLines } from '../../src/documents/dayFields';
import { documentOf } from '../../src/documents/document';
import { logCsv } from '../../src/documents/logCsv';
import { logPage } from '../../src/documents/logPage';
import { malfunctionNotice } from '../../src/documents/malfunctionNotice';
import { openingPage } from '../../src/documents/openingPage';
import { reportPage } from '../../src/documents/reportPage';
import { summaryPage } from '../../src/documents/summaryPage';
import { exemptionClaim } from '../../src/documents/wording';
import { dayPage } from '../../src/domain/day/dayPage';
import { gridOf } from '../../src/domain/day/grid';
import { defectsOf } from '../../src/domain/defects';
import { EXEMPTIONS } from '../../src/domain/records';
import {
  reportsOn,
  withSignatures,
} from '../../src/store/queries/reportQueries';
import { launchWithSample } from '../support/app';
import { at, entry, jan, logOf } from '../support/logs';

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
  corrected.earlier = [
    ...defectsOf(corrected.report),
    ...defectsOf({ ...corrected.report, corrections: [] }),
  ];
  corrected.report.voided = { at: corrected.report.at, reason: MARKUP };
  const text = documentOf(MARKUP, [
    logPage(page),
    summaryPage([page.page]),
    malfunctionNotice(page.page.letterhead, jan(1), MARKUP, at('01 06:00')),
    ...openingPage(null, [page.page]),
    reportPage(corrected),
  ]);
  expect(text).not.toMatch(/<script|alert\('/);
  expect(text).toContain('&#34;&#62;&#60;script&#62;');
});

test('parallel records claim no exemption, and every other kind cites one', () => {
  const cites = exemption =>
    exemptionClaim({ exemption }, jan(8)).match(/395\.(8\(a\)\(1\)|34)/);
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
  [5, '12:00 AM to 12:00 AM', /window, 395.3\(a\)\(2\): all day/],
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

const csvOf = (log, date, now) =>
  Papa.parse(logCsv([dayPage(log, date, now)]), {
    header: true,
    skipEmptyLines: true,
  });

test('the CSV adds carrier, USDOT and claims after its 27 columns', () => {
  const log = logOf([
    ['04 06:00', 'D', { claims: [{ kind: 'adverse', reason: 'Fog' }] }],
    ['04 09:00', 'OFF'],
  ]);
  const { data, meta } = csvOf(log, jan(4), at('05 12:00'));
  expect(meta.fields.slice(26)).toEqual([
    'Certified',
    'Carrier',
    'USDOT',
    'Claims',
  ]);
  expect(data[0]).toMatchObject({
    Carrier: 'Sample Freight LLC',
    USDOT: '1234567',
  });
  expect(
    data.map(({ Claims }) => Claims.includes('395.1(b)(1) (Fog)')),
  ).toEqual([true, false, true]);
});

test('the CSV’s times keep one form when the clock changes', () => {
  const log = logOf([
    ['2026-11-01T01:30-05:00', 'D'],
    ['2026-11-01T01:30-06:00', 'OFF'],
  ]);
  expect(
    csvOf(log, '2026-11-01', at('05 12:00')).data.slice(0, 2),
  ).toMatchObject([
    { Time: '1:30 AM', Zone: 'CDT' },
    { Time: '1:30 AM', Zone: 'CST' },
  ]);
});

test('a day off names its place, and driving through midnight names none', () => {
  const placeAfter = duty =>
    changeLines(dayPage(logOf([['04 23:00', duty]]), jan(5), at('05 01:00')))[0]
      .place;
  expect(['OFF', 'D'].map(placeAfter)).toEqual(['Dallas, TX', '']);
});

test('however many entries a day has, its signature has some beside it', () => {
  for (let count = 1; count < 130; count++) {
    const entries = Array.from({ length: count }, (_, index) =>
      entry(at('04 03:00') + index * 5, index % 2 ? 'OFF' : 'D'),
    );
    const sheets = logPage({
      page: dayPage(logOf([], { entries }), jan(4), at('04 14:00')),
    })
      .markup.split('<section')
      .slice(1);
    expect(sheets.at(-1)).toMatch(/Dallas, TX.*Driver’s signature/s);
    expect(sheets.length === 1 || count > 22).toBe(true);
  }
});
