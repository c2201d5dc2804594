import type { DayPage } from '../domain/day/dayPage';
import type { PriorHoursPage } from '../domain/day/priorHoursPage';
import { sum, unique } from '../domain/lists';
import { formatDuration } from '../domain/time';
import { carrierFields } from './dayFields';
import { block, boxes, pageHeader, signatureBoxes, table } from './document';
import { html, type Html } from './html';
import {
  CERTIFICATION,
  dateAndTime,
  licenseOf,
  longDate,
  shortDate,
} from './wording';

export function notLoggedNotice(days: DayPage[]): string {
  const dates = unique([days[0]!.date, days.at(-1)!.date]).map(shortDate);
  return `No record for ${dates.join(' to ')}: this log had not begun.`;
}

/** Stands in for the days before the log began: the driver's prior hours, or a note that there are none. */
export function openingPage(
  priorHours: PriorHoursPage | null,
  notLogged: DayPage[],
): Html[] {
  const letterhead = (priorHours ?? notLogged.at(-1))?.letterhead;
  if (!letterhead) {
    return [];
  }
  const heading = boxes(
    [
      ['Driver', letterhead.driverName, 3],
      ['License', licenseOf(letterhead)],
    ],
    ...carrierFields(letterhead.carriers[0]!, letterhead.homeTz),
  );
  if (!priorHours) {
    return [
      html`${pageHeader('Driver’s Record of Duty Status', '')}${heading}
        <p class="notice"><b>${notLoggedNotice(notLogged)}</b></p>`,
    ];
  }
  const { days, relievedAt, signedAt, signature } = priorHours;
  const rows = days.map(({ date, minutes }) => [
    longDate(date),
    formatDuration(minutes),
  ]);
  return [
    html`${[
      pageHeader('Driver’s Statement of Prior Hours', '49 CFR 395.8(j)(2)'),
      heading,
      html`<h2>Time on duty before this log began, since any restart</h2>`,
      table(
        [
          ['Date', 40],
          ['Hours on duty', 60],
        ],
        rows,
      ),
      block(
        'In all',
        boxes([
          [
            'Total hours on duty',
            formatDuration(sum(days.map(({ minutes }) => minutes))),
          ],
          [
            'Last relieved from duty',
            dateAndTime(letterhead.homeTz, relievedAt),
          ],
        ]),
      ),
      block('Certification', [
        html`<p>${CERTIFICATION}</p>`,
        signatureBoxes(letterhead, signedAt, signature),
      ]),
    ]}`,
  ];
}
