import Papa from 'papaparse';
import { formatTime, zoneAbbreviation } from '../domain/calendar';
import type { DayPage } from '../domain/day/dayPage';
import { hasRecord } from '../domain/day/pageFacts';
import { minutesOfKind } from '../domain/day/segments';
import type { JudgedClaim } from '../domain/hours/claims';
import type { DayCarrier, DutyEntry } from '../domain/records';
import { formatDuration, minuteOf } from '../domain/time';
import { describeClaim } from '../i18n/describeHours';
import { DUTY_NAMES, inEnglish, violationName } from './wording';

const COLUMNS = [
  'Date',
  'Row',
  'Driver',
  'Time',
  'Zone',
  'Status',
  'PC or YM',
  'Place',
  'Odometer',
  'Remark',
  'Off duty',
  'Sleeper berth',
  'Driving',
  'On duty',
  'Clock change (minutes)',
  'Not recorded',
  'Not yet elapsed',
  'Unreadable',
  'Stated on duty',
  'Miles',
  'Truck',
  'Trailer',
  'Shipping documents',
  'Co-driver',
  'Short-haul',
  'Violations',
  'Certified',
  'Carrier',
  'USDOT',
  'Claims',
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number>>;

/** Tells a spreadsheet that the file is UTF-8, so that accents survive. */
const BYTE_ORDER_MARK = '\ufeff';

function carrierAt(
  { letterhead: { carriers } }: DayPage,
  instant: string,
): DayCarrier {
  return (
    carriers.filter(({ worked }) => worked && worked.from <= instant).at(-1) ??
    carriers[0]!
  );
}

function carrierColumns(carriers: DayCarrier[]): CsvRow {
  return {
    Carrier: carriers.map(({ name }) => name).join('; '),
    USDOT: carriers.map(({ usdot }) => usdot).join('; '),
  };
}

function claimsText(page: DayPage, claims: JudgedClaim[]): string {
  return claims.map(claim => describeClaim(page, claim, inEnglish)).join(' ');
}

function entryRow(page: DayPage, entry: DutyEntry): CsvRow {
  const at = minuteOf(entry.startAt);
  return {
    Row: 'Entry',
    Time: formatTime(page.letterhead.homeTz, at),
    Zone: zoneAbbreviation(page.letterhead.homeTz, at),
    Status: DUTY_NAMES[entry.status],
    'PC or YM': entry.special === 'none' ? '' : entry.special,
    Place: entry.location,
    Odometer: entry.odometer,
    Remark: entry.remark,
    ...carrierColumns([carrierAt(page, entry.startAt)]),
    Claims: claimsText(
      page,
      page.claims.filter(claim => claim.at === at),
    ),
  };
}

function totalsRow(page: DayPage): CsvRow {
  const { totals, details, segments } = page;
  const ifAny = (minutes: number): string =>
    minutes > 0 ? formatDuration(minutes) : '';
  if (!hasRecord(page)) {
    return {
      Row: 'Day total',
      'Not recorded': ifAny(page.end - page.start),
      'Stated on duty': ifAny(page.priorMinutes),
    };
  }
  return {
    Row: 'Day total',
    'Off duty': formatDuration(totals.OFF),
    'Sleeper berth': formatDuration(totals.SB),
    Driving: formatDuration(totals.D),
    'On duty': formatDuration(totals.ON),
    'Clock change (minutes)': page.clockChange || '',
    'Not recorded': ifAny(
      minutesOfKind(segments, 'notRecorded') + page.beforeLog,
    ),
    'Not yet elapsed': ifAny(minutesOfKind(segments, 'notElapsed')),
    Unreadable: ifAny(page.unreadable),
    'Stated on duty': ifAny(page.priorMinutes),
    Miles: details.miles,
    Truck: details.trucks.join(', '),
    Trailer: details.trailers.join(', '),
    'Shipping documents': details.shipments.join(', '),
    'Co-driver': details.coDrivers.join(', '),
    'Short-haul': page.shortHaul?.standing === 'met' ? 'Yes' : '',
    Violations: page.violations
      .map(violation => `${violationName(page, violation)}.`)
      .join(' '),
    Certified: page.signedAt === null ? 'No' : 'Yes',
    Claims: claimsText(page, page.claims),
  };
}

/** Each day's entries, then its totals. Text that looks like a formula stays text. */
export function logCsv(pages: DayPage[]): string {
  const rows = pages.flatMap(page =>
    [...page.changes.map(entry => entryRow(page, entry)), totalsRow(page)].map(
      row => ({
        Date: page.date,
        Driver: page.letterhead.driverName,
        ...carrierColumns(page.letterhead.carriers),
        ...row,
      }),
    ),
  );
  const text = Papa.unparse(rows, {
    columns: [...COLUMNS],
    escapeFormulae: true,
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
