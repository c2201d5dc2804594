// Documents are read by inspectors, so their words are English in every locale.
import moment from 'moment-timezone';
import { formatTime } from '../domain/calendar';
import type { DayPage } from '../domain/day/dayPage';
import { mayHideDriving } from '../domain/day/pageFacts';
import type { Duty } from '../domain/duty';
import { formatNumber } from '../domain/formatNumber';
import {
  FEDERAL_RULES,
  figuresOf,
  RULE_BOOKS,
  SHORT_RESTART_SECTIONS,
  type HoursRules,
  type Rule,
} from '../domain/hours/ruleBooks';
import type { Violation } from '../domain/hours/violations';
import type {
  DayCarrier,
  DriverRules,
  Exemption,
  Identity,
} from '../domain/records';
import {
  HOUR,
  minuteOf,
  MS_PER_MINUTE,
  type LogDate,
  type Minute,
} from '../domain/time';
import { describeClaim, describePair } from '../i18n/describeHours';
import en from '../i18n/locales/en.json';
import { translatorFor } from '../i18n/translator';

export const inEnglish = translatorFor('en').t;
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
  AG: 'AG (agricultural exemption, 395.1(k))',
};

export function violationName(
  { letterhead }: DayPage,
  { rule, limit }: Violation,
): string {
  const book = RULE_BOOKS[letterhead.book];
  const hours = limit / HOUR;
  const names: Record<Rule, string> = {
    drive11: `Driving beyond ${hours} hours`,
    window14:
      book.windowCounts === 'work'
        ? `Driving after ${hours} hours on duty`
        : `Driving after the ${hours}-hour window`,
    break: `Driving beyond ${hours} hours without a ${book.break?.length}-minute break`,
    cycle: 'Driving beyond the weekly cycle limit',
  };
  return `${names[rule]}, ${book.sections[rule]}`;
}

/** The cycle, and whatever departs from the usual federal rules. */
export function rulesName(rules: HoursRules): string {
  const { book, restartHours } = rules;
  return [
    inEnglish('rules.cycleName', figuresOf(rules)),
    book !== FEDERAL_RULES.book &&
      `${en.rules.books[book].name} rules, ${RULE_BOOKS[book].source}`,
    restartHours !== FEDERAL_RULES.restartHours &&
      `${restartHours}-hour restart, ${SHORT_RESTART_SECTIONS}`,
  ]
    .filter(Boolean)
    .join('; ');
}

/** Each pair and claim of a day, with its section. */
export function exceptionLines(page: DayPage): string[] {
  return [
    ...page.pairs.map(pair => describePair(page, pair, inEnglish)),
    ...page.claims.map(claim => describeClaim(page, claim, inEnglish)),
  ];
}

export const MANUAL_RECORD =
  'This is a manual record entered by the driver. It is not from an electronic logging device (ELD).';

const EXEMPTION_CLAIMS: Record<Exemption, string> = {
  eld_malfunction: 'ELD malfunction, 49 CFR 395.34.',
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

/** Why the record of `date` is kept by hand. */
export function exemptionClaim(
  { exemption, malfunctionOn }: DriverRules,
  date: LogDate,
): string {
  if (!malfunctionOn) {
    return EXEMPTION_CLAIMS[exemption];
  }
  return `${EXEMPTION_CLAIMS[exemption]} The device failed on ${shortDate(
    malfunctionOn,
  )}, and this record is ${
    date < malfunctionOn
      ? 'a reconstruction'
      : 'kept by hand until it works again'
  }.`;
}

export function longDate(date: LogDate): string {
  return moment.utc(date).format('dddd, MMMM D, YYYY');
}

export function shortDate(date: LogDate): string {
  return moment.utc(date).format('MMM D, YYYY');
}

/** With the times worked for it, on a day that had several. */
export function carrierName(
  { name, worked }: DayCarrier,
  zone: string,
): string {
  const times =
    worked &&
    [worked.from, worked.to].map(at => formatTime(zone, minuteOf(at)));
  return times ? `${name} (${times.join(' – ')})` : name;
}

export function licenseOf({ licenseNo, licenseState }: Identity): string {
  return `${licenseNo} (${licenseState})`;
}

/** Empty if the day may have had driving and its miles aren't known. */
export function milesOf(page: DayPage): string {
  const { details, totals, priorMinutes, unreadable } = page;
  const miles =
    details.miles ??
    (totals.D + priorMinutes + unreadable === 0 && !mayHideDriving(page)
      ? 0
      : undefined);
  return miles === undefined ? '' : formatNumber(miles);
}

export function dateAndTime(zone: string, at: Minute): string {
  return moment.tz(at * MS_PER_MINUTE, zone).format('MMM D, YYYY, h:mm A z');
}
