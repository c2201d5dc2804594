// Documents are read by inspectors, so their words are English in every locale.
import moment from 'moment-timezone';
import { formatTime, formatZonedTime } from '../domain/calendar';
import type { DayPage } from '../domain/day/dayPage';
import type { Duty } from '../domain/duty';
import type { Rule } from '../domain/hours/limits';
import type { Exemption } from '../domain/records';
import { MS_PER_MINUTE, type LogDate, type Minute } from '../domain/time';
import en from '../i18n/locales/en.json';

export const CYCLE_NAMES = en.cycles;
export const CERTIFICATION = en.certify.statement;
export const REPORT_KINDS = en.inspection.kinds;
export const REPORT_STATUSES = en.inspection.statuses;
export const ITEM_NAMES = en.inspection.items;
export const OUTCOME_NAMES = en.correction.outcomes;

export const DUTY_NAMES: Record<Duty, string> = {
  OFF: 'Off duty',
  SB: 'Sleeper berth',
  D: 'Driving',
  ON: 'On duty',
  PC: 'PC (personal conveyance)',
  YM: 'YM (yard move)',
};

export const VIOLATION_NAMES: Record<Rule, string> = {
  drive11: 'Driving beyond 11 hours, 395.3(a)(3)(i)',
  window14: 'Driving after the 14-hour window, 395.3(a)(2)',
  break: 'Driving beyond 8 hours without a 30-minute break, 395.3(a)(3)(ii)',
  cycle: 'Driving beyond the weekly cycle limit, 395.3(b)',
};

export const WITHOUT_PAIRING = en.violations.withoutPairing;

export const MANUAL_RECORD =
  'This is a manual record entered by the driver. It is not from an electronic logging device (ELD).';

export const EXEMPTION_CLAIMS: Record<Exemption, string> = {
  short_haul:
    'ELD exemption: short-haul driver under 49 CFR 395.1(e), required to keep a log on no more than 8 days in any 30, 49 CFR 395.8(a)(1).',
  pre2000:
    'ELD exemption: vehicle or engine older than model year 2000, 49 CFR 395.8(a)(1).',
  driveaway: 'ELD exemption: driveaway-towaway operation, 49 CFR 395.8(a)(1).',
  paper_8_in_30:
    'ELD exemption: required to keep a log on no more than 8 days in any 30, 49 CFR 395.8(a)(1).',
  parallel:
    'This is the driver’s own parallel record. No ELD exemption is claimed.',
};

export function longDate(date: LogDate): string {
  return moment.utc(date).format('dddd, MMMM D, YYYY');
}

export function shortDate(date: LogDate): string {
  return moment.utc(date).format('MMM D, YYYY');
}

/** On a day whose clock changes, the zone and date tell a repeated hour's passes apart. */
export function timeOn(
  { letterhead: { homeTz }, clockChange, date }: DayPage,
  at: Minute,
): string {
  if (clockChange === 0) {
    return formatTime(homeTz, at);
  }
  const wallDate = moment.tz(at * MS_PER_MINUTE, homeTz).format('YYYY-MM-DD');
  return (
    formatZonedTime(homeTz, at) +
    (wallDate === date ? '' : `, ${shortDate(wallDate)}`)
  );
}
