import type { DayPage } from '../domain/day/dayPage';
import type { PriorHoursPage } from '../domain/day/priorHoursPage';
import { sum, unique } from '../domain/lists';
import { formatDuration } from '../domain/time';
import { pageTitle, whoseFields, type Field } from './dayFields';
import { sheetsOf } from './document';
import type { Html } from './html';
import { boxes, certification, heading, notice, table } from './parts';
import { dateAndTime, longDate, shortDate } from './wording';

export const PRIOR_HOURS = {
  title: 'Driver’s Statement of Prior Hours',
  aside: '49 CFR 395.8(j)(2)',
  about: 'Time on duty before this log began, since any restart',
};

export function notLoggedNotice(days: DayPage[]): string {
  const dates = unique([days[0]!.date, days.at(-1)!.date]).map(shortDate);
  return `No record for ${dates.join(' to ')}: this log had not begun.`;
}

export function priorHoursTotals({
  days,
  relievedAt,
  letterhead,
}: PriorHoursPage): Field[] {
  return [
    [
      'Total hours on duty',
      formatDuration(sum(days.map(({ minutes }) => minutes))),
    ],
    ['Last relieved from duty', dateAndTime(letterhead.homeTz, relievedAt)],
  ];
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
  const whose = boxes(...whoseFields(letterhead));
  if (!priorHours) {
    return [
      sheetsOf(
        { ...letterhead, title: pageTitle(notLogged[0]!), aside: '' },
        whose,
        notice(notLoggedNotice(notLogged)),
      ),
    ];
  }
  const { days, signedAt, signature } = priorHours;
  return [
    sheetsOf(
      { ...letterhead, ...PRIOR_HOURS },
      whose,
      table(
        PRIOR_HOURS.about,
        [
          ['Date', 40],
          ['Hours on duty', 60],
        ],
        days.map(({ date, minutes }) => [
          longDate(date),
          formatDuration(minutes),
        ]),
      ),
      heading('In all'),
      boxes(priorHoursTotals(priorHours)),
      certification(letterhead, signedAt, signature),
    ),
  ];
}
