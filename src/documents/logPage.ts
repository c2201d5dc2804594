import type { DayPage, PageWithSignature } from '../domain/day/dayPage';
import { minutesWorked } from '../domain/day/pageFacts';
import type { Segment } from '../domain/day/segments';
import { formatNumber } from '../domain/formatNumber';
import { isShortHaul } from '../domain/hours/shortHaul';
import { formatDuration, minuteOf } from '../domain/time';
import { describeSpan, timeOn } from '../i18n/describeHours';
import {
  headingFields,
  pageTitle,
  shortHaulStatement,
  TIME_RECORD,
  timeRecordFields,
} from './dayFields';
import { block, boxes, pageHeader, signatureBoxes, table } from './document';
import { html, type Html } from './html';
import { logGrid } from './logGrid';
import {
  CERTIFICATION,
  DUTY_NAMES,
  exceptionLines,
  exemptionClaim,
  inEnglish,
  longDate,
  MANUAL_RECORD,
  shortDate,
  violationName,
} from './wording';

const HATCHED = {
  notRecorded: 'Not recorded',
  beforeLog: 'Before this log',
  notElapsed: 'Not yet elapsed',
  unreadable: 'Record unreadable',
};

function changeRow(page: DayPage, segment: Segment): (Html | string)[] {
  const time = timeOn(page, segment.from, inEnglish);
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
    return html`<p>
      <b>${violationName(page, violation)}:</b> ${describeSpan(
        page,
        violation,
        inEnglish,
      )}.
    </p>`;
  });
  return lines.length > 0
    ? block('Violations', lines)
    : html`<p><b>Violations:</b> none recorded.</p>`;
}

function timeRecord(page: DayPage): Html | false {
  return (
    isShortHaul(page.shortHaul) &&
    block(TIME_RECORD, [
      html`<p>${shortHaulStatement(page)}</p>`,
      boxes(...timeRecordFields(page)),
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
    html`<p>${MANUAL_RECORD} ${exemptionClaim(letterhead, date)}</p>`,
  ]);
}

export function logPage(signed: PageWithSignature): Html {
  const { page } = signed;
  return html`${[
    pageHeader(pageTitle(page), longDate(page.date)),
    boxes(...headingFields(page)),
    timeRecord(page),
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
    recapBox(page),
    signatureBlock(signed),
  ]}`;
}
