import Papa from 'papaparse';
import { zoneAbbreviation } from '../../domain/calendar';
import type { DaySheet } from '../../domain/day/daySheet';
import { minutesOfKind } from '../../domain/day/segments';
import type { DutyEntry } from '../../domain/records';
import { formatDuration, minuteOf } from '../../domain/time';
import {
  DUTY_NAMES,
  timeOn,
  VIOLATION_NAMES,
  WITHOUT_PAIRING,
} from './wording';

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
] as const;

type CsvRow = Partial<Record<(typeof COLUMNS)[number], string | number>>;

/** Tells a spreadsheet that the file is UTF-8, so that accents survive. */
const BYTE_ORDER_MARK = '\ufeff';

function entryRow(sheet: DaySheet, entry: DutyEntry): CsvRow {
  const at = minuteOf(entry.startAt);
  return {
    Row: 'Entry',
    Time: timeOn(sheet, at),
    Zone: zoneAbbreviation(sheet.letterhead.homeTz, at),
    Status: DUTY_NAMES[entry.status],
    'PC or YM': entry.special === 'none' ? '' : entry.special,
    Place: entry.location,
    Odometer: entry.odometer,
    Remark: entry.remark,
  };
}

function totalsRow(sheet: DaySheet): CsvRow {
  const { totals, details, segments } = sheet;
  const ifAny = (minutes: number): string =>
    minutes > 0 ? formatDuration(minutes) : '';
  return {
    Row: 'Day total',
    'Off duty': formatDuration(totals.OFF),
    'Sleeper berth': formatDuration(totals.SB),
    Driving: formatDuration(totals.D),
    'On duty': formatDuration(totals.ON),
    'Clock change (minutes)': sheet.clockChange || '',
    'Not recorded': ifAny(minutesOfKind(segments, 'notRecorded')),
    'Not yet elapsed': ifAny(minutesOfKind(segments, 'notElapsed')),
    Unreadable: ifAny(sheet.unreadable),
    'Stated on duty': ifAny(sheet.stated),
    Miles: details.miles,
    Truck: details.trucks,
    Trailer: details.trailers,
    'Shipping documents': details.shippingDocs,
    'Co-driver': details.coDriver,
    'Short-haul': sheet.shortHaul?.standing === 'met' ? 'Yes' : '',
    Violations: sheet.violations
      .map(
        v =>
          `${VIOLATION_NAMES[v.rule]}.${
            v.withoutPairing ? ` ${WITHOUT_PAIRING}` : ''
          }`,
      )
      .join(' '),
    Certified: sheet.certifiedAt === null ? 'No' : 'Yes',
  };
}

/** Each day's entries, then its totals. Text that looks like a formula stays text. */
export function logCsv(sheets: DaySheet[]): string {
  const rows = sheets.flatMap(sheet =>
    [
      ...sheet.changes.map(entry => entryRow(sheet, entry)),
      totalsRow(sheet),
    ].map(row => ({
      Date: sheet.date,
      Driver: sheet.letterhead.driverName,
      ...row,
    })),
  );
  const text = Papa.unparse(rows, {
    columns: [...COLUMNS],
    escapeFormulae: true,
  });
  return `${BYTE_ORDER_MARK}${text}\r\n`;
}
