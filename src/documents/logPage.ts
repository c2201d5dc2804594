import { formatTime, timeOfDay, zoneAbbreviation } from '../domain/calendar';
import type { DayPage, PageWithSignature } from '../domain/day/dayPage';
import { minutesWorked } from '../domain/day/pageFacts';
import type { Segment } from '../domain/day/segments';
import { formatNumber } from '../domain/formatNumber';
import { SHORT_HAUL } from '../domain/hours/ruleBooks';
import { formatDuration, HOUR, minuteOf } from '../domain/time';
import {
  block,
  boxes,
  carrierBoxes,
  dateAndTime,
  pageHeader,
  signatureBoxes,
  table,
} from './document';
import { html, type Html } from './html';
import { logGrid } from './logGrid';
import {
  CERTIFICATION,
  DUTY_NAMES,
  exceptionLines,
  EXEMPTION_CLAIMS,
  licenseOf,
  longDate,
  MANUAL_RECORD,
  milesOf,
  rulesName,
  shortDate,
  timeOn,
  violationName,
} from './wording';

const HATCHED = {
  notRecorded: 'Not recorded',
  beforeLog: 'Before this log',
  notElapsed: 'Not yet elapsed',
  unreadable: 'Record unreadable',
};

/** What 49 CFR 395.8(d) requires above the grid. */
function heading(page: DayPage): Html {
  const { letterhead, details, start } = page;
  const { homeTz } = letterhead;
  const startsAt =
    timeOfDay(homeTz, start) === 0 ? 'Midnight' : formatTime(homeTz, start);
  return boxes(
    [
      ['Driver', letterhead.driverName, 2],
      ['License', licenseOf(letterhead)],
      ['Co-driver', details.coDrivers.join(', ') || 'None'],
    ],
    ...letterhead.carriers.flatMap(carrier => carrierBoxes(carrier, homeTz)),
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
  );
}

function changeRow(page: DayPage, segment: Segment): (Html | string)[] {
  const time = timeOn(page, segment.from);
  const length = formatDuration(segment.to - segment.from);
  if (segment.kind !== 'logged') {
    return [time, HATCHED[segment.kind], length, '', '', 'Hatched on the grid'];
  }
  const { status, special, startAt, location, odometer, remark } =
    segment.entry;
  const mark = special !== 'none' && [html`<b>${DUTY_NAMES[special]}</b>`, ' '];
  if (minuteOf(startAt) < segment.from) {
    return [
      time,
      DUTY_NAMES[status],
      length,
      '',
      '',
      html`${mark}Continued from the day before`,
    ];
  }
  const reading = odometer === undefined ? '' : formatNumber(odometer);
  return [
    time,
    DUTY_NAMES[status],
    length,
    location,
    reading,
    html`${mark}${remark}`,
  ];
}

function notices(page: DayPage): Html[] {
  const { priorMinutes, unreadable } = page;
  return [
    priorMinutes > 0 &&
      `Driver’s statement, 49 CFR 395.8(j)(2): ${formatDuration(
        priorMinutes,
      )} hours on duty on this date before this log began. They count in the recap and are not drawn on the grid.`,
    unreadable > 0 &&
      'Part of this day’s stored record is damaged. That time is not counted as off duty.',
  ].flatMap(notice =>
    notice ? html`<p class="notice"><b>${notice}</b></p>` : [],
  );
}

function violations(page: DayPage): Html {
  const lines = page.violations.map(violation => {
    const { from, to } = violation;
    const span = `${timeOn(page, from)} to ${timeOn(page, to)}`;
    return html`<p><b>${span}:</b> ${violationName(page, violation)}.</p>`;
  });
  return lines.length > 0
    ? block('Violations', lines)
    : html`<p><b>Violations:</b> none recorded.</p>`;
}

function timeRecord({
  shortHaul,
  letterhead: { homeTz },
}: DayPage): Html | false {
  return (
    shortHaul?.standing === 'met' &&
    block('Short-haul time record, 49 CFR 395.1(e)(1)', [
      html`<p>
        Stayed within ${SHORT_HAUL.airMiles} air miles, returned, and was
        released within ${SHORT_HAUL.span / HOUR} hours.
      </p>`,
      ...shortHaul.timeRecords.map(shift =>
        boxes([
          ['Reported for duty', dateAndTime(homeTz, shift.start)],
          ['Released from duty', dateAndTime(homeTz, shift.release)],
          ['Total hours on duty', formatDuration(shift.minutesWorked)],
        ]),
      ),
    ])
  );
}

function recapBox(page: DayPage): Html {
  const { cycleDays, usedInCycle, carriedToTomorrow, availableTomorrow } =
    page.recap;
  return block(
    `Recap, counted from any ${page.letterhead.restartHours}-hour restart`,
    boxes([
      ['On duty today', formatDuration(minutesWorked(page))],
      [
        `Last ${cycleDays - 1} days, with today`,
        formatDuration(carriedToTomorrow),
      ],
      ['Available tomorrow', formatDuration(availableTomorrow)],
      [`Last ${cycleDays} days, with today`, formatDuration(usedInCycle)],
    ]),
  );
}

function signatureBlock({ page, signature }: PageWithSignature): Html {
  const { signedAt, letterhead, date } = page;
  return block(`Certification for ${shortDate(date)}`, [
    html`<p>${CERTIFICATION}</p>`,
    signatureBoxes(letterhead, signedAt, signature),
    html`<p>${MANUAL_RECORD} ${EXEMPTION_CLAIMS[letterhead.exemption]}</p>`,
  ]);
}

export function logPage(signed: PageWithSignature): Html {
  const { page } = signed;
  return html`${[
    pageHeader('Driver’s Record of Duty Status', longDate(page.date)),
    heading(page),
    logGrid(page),
    notices(page),
    html`<h2>Changes of duty status and remarks</h2>`,
    table(
      [
        [shortDate(page.date), 12],
        ['Status', 15],
        ['Hours', 7],
        ['Place', 25],
        ['Odometer', 10],
        ['Remarks', 31],
      ],
      page.segments.map(segment => changeRow(page, segment)),
    ),
    exceptionLines(page).map(line => html`<p class="tight">${line}</p>`),
    violations(page),
    timeRecord(page),
    recapBox(page),
    signatureBlock(signed),
  ]}`;
}
