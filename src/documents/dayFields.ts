// What a day's record says, as plain text, for the printed page and the roadside view alike.
import { formatTime, timeOfDay, zoneAbbreviation } from '../domain/calendar';
import type { DayPage } from '../domain/day/dayPage';
import { homeTerminalOf } from '../domain/day/letterhead';
import { mayHideDriving, minutesWorked } from '../domain/day/pageFacts';
import { movesTruck } from '../domain/duty';
import { formatNumber } from '../domain/formatNumber';
import { SHORT_HAUL } from '../domain/hours/ruleBooks';
import { isShortHaul } from '../domain/hours/shortHaul';
import { lengthOf } from '../domain/hours/stretches';
import type { DayCarrier, Letterhead } from '../domain/records';
import { formatDuration, HOUR, minuteOf } from '../domain/time';
import { timeOn } from '../i18n/describeHours';
import {
  carrierName,
  dateAndTime,
  DUTY_NAMES,
  inEnglish,
  licenseOf,
  milesOf,
  rulesName,
} from './wording';

/** A label, its value, and its share of a printed row's width. */
export type Field = [label: string, value: string, share?: number];

export const TIME_RECORD = 'Short-haul time record, 49 CFR 395.1(e)(1)';

export function pageTitle({ shortHaul }: DayPage): string {
  return isShortHaul(shortHaul)
    ? 'Driver’s Time Record'
    : 'Driver’s Record of Duty Status';
}

export function carrierFields(carrier: DayCarrier, zone: string): Field[][] {
  return [
    [
      ['Carrier', carrierName(carrier, zone), 3],
      ['USDOT number', carrier.usdot],
    ],
    [
      ['Main office address', carrier.mainOffice],
      ['Home terminal', homeTerminalOf(carrier)],
    ],
  ];
}

/** What 49 CFR 395.8(d) requires above the grid, in rows. A time record leaves out those that are empty. */
export function headingFields(page: DayPage): Field[][] {
  const { letterhead, details, start } = page;
  const { homeTz } = letterhead;
  const startsAt =
    timeOfDay(homeTz, start) === 0 ? 'Midnight' : formatTime(homeTz, start);
  const rows: Field[][] = [
    [
      ['Driver', letterhead.driverName, 2],
      ['License', licenseOf(letterhead)],
      ['Co-driver', details.coDrivers.join(', ') || 'None'],
    ],
    ...letterhead.carriers.flatMap(carrier => carrierFields(carrier, homeTz)),
    [
      ['Truck or tractor', details.trucks.join(', ')],
      ['Trailer', details.trailers.join(', ')],
      [
        'Shipping documents, or shipper and commodity',
        details.shipments.join(', '),
        2,
      ],
    ],
    [
      ['Total miles driving today', milesOf(page)],
      ['Cycle', rulesName(letterhead), 1.4],
      [
        '24-hour period starts',
        `${startsAt}, home terminal time (${zoneAbbreviation(homeTz, start)})`,
        1.6,
      ],
    ],
  ];
  return isShortHaul(page.shortHaul)
    ? rows
        .map(row => row.filter(([, value]) => value))
        .filter(row => row.length > 0)
    : rows;
}

export function shortHaulStatement({ shortHaul }: DayPage): string {
  const { airMiles, span } = SHORT_HAUL;
  const claim =
    shortHaul?.standing === 'met'
      ? `Stayed within ${airMiles} air miles, returned, and was released within ${
          span / HOUR
        } hours.`
      : `Working within ${airMiles} air miles. Release is due within ${
          span / HOUR
        } hours of reporting.`;
  return `${claim} On-duty time may include driving.`;
}

export function timeRecordFields({
  shortHaul,
  letterhead: { homeTz },
}: DayPage): Field[][] {
  return (shortHaul?.timeRecords ?? []).map(
    ({ start, end, minutesWorked: worked }) => [
      ['Reported for duty', dateAndTime(homeTz, start)],
      [
        'Released from duty',
        shortHaul?.standing === 'met' ? dateAndTime(homeTz, end) : 'Not yet',
      ],
      ['Total hours on duty', formatDuration(worked)],
    ],
  );
}

const HATCHED = {
  notRecorded: 'Not recorded',
  beforeLog: 'Before this log',
  notElapsed: 'Not yet elapsed',
  unreadable: 'Record unreadable',
};

export type ChangeLine = Record<
  'time' | 'status' | 'hours' | 'place' | 'odometer' | 'remark',
  string
>;

export function changeLines(page: DayPage): ChangeLine[] {
  return page.segments.map(segment => {
    const [time, hours] = [
      timeOn(page, segment.from, inEnglish),
      formatDuration(lengthOf(segment)),
    ];
    if (segment.kind !== 'logged') {
      return {
        time,
        status: HATCHED[segment.kind],
        hours,
        place: '',
        odometer: '',
        remark: 'Hatched on the grid',
      };
    }
    const { status, special, startAt, location, odometer, remark } =
      segment.entry;
    const continued = minuteOf(startAt) < segment.from;
    return {
      time,
      status: DUTY_NAMES[status],
      hours,
      // A truck that was moving at midnight had left that place behind.
      place: continued && movesTruck(segment.entry) ? '' : location,
      odometer:
        continued || odometer === undefined ? '' : formatNumber(odometer),
      remark: [
        special !== 'none' && DUTY_NAMES[special],
        continued ? 'Continued from the day before' : remark,
      ]
        .filter(Boolean)
        .join(' '),
    };
  });
}

function whyNoTimeRecord({ shortHaul }: DayPage): string {
  if (!shortHaul) {
    return 'This work ends a shift begun the day before: see that page.';
  }
  return shortHaul.standing === 'unanswered'
    ? 'Unanswered: the driver has not said whether this was a short-haul day.'
    : 'This was not a short-haul day, and its full log has not been filled in.';
}

/** What the grid can't show. */
export function gridNotices(page: DayPage): string[] {
  const { priorMinutes, unreadable, shortHaul } = page;
  return [
    mayHideDriving(page) &&
      !isShortHaul(shortHaul) &&
      `${whyNoTimeRecord(page)} On-duty time may include driving.`,
    priorMinutes > 0 &&
      `Driver’s statement, 49 CFR 395.8(j)(2): ${formatDuration(
        priorMinutes,
      )} hours on duty on this date before this log began. They count in the recap and are not drawn on the grid.`,
    unreadable > 0 &&
      'Part of this day’s stored record is damaged. That time is not counted as off duty.',
  ].flatMap(text => text || []);
}

export function recapTitle({ letterhead }: DayPage): string {
  return `Recap, counted from any ${letterhead.restartHours}-hour restart`;
}

export function recapFields(page: DayPage): Field[] {
  const { cycleDays, usedInCycle, carriedToTomorrow, availableTomorrow } =
    page.recap;
  return [
    ['On duty today', formatDuration(minutesWorked(page))],
    [
      `Last ${cycleDays - 1} days, with today`,
      formatDuration(carriedToTomorrow),
    ],
    ['Available tomorrow', formatDuration(availableTomorrow)],
    [`Last ${cycleDays} days, with today`, formatDuration(usedInCycle)],
  ];
}

/** The driver and the latest carrier. */
export function whoseFields(letterhead: Letterhead): Field[][] {
  return [
    [
      ['Driver', letterhead.driverName, 3],
      ['License', licenseOf(letterhead)],
    ],
    ...carrierFields(
      { ...letterhead.carriers.at(-1)!, worked: undefined },
      letterhead.homeTz,
    ),
  ];
}
