import type { DayPage, PageWithSignature } from '../domain/day/dayPage';
import { isShortHaul } from '../domain/hours/shortHaul';
import { describeSpan } from '../i18n/describeHours';
import {
  changeLines,
  gridNotices,
  headingFields,
  pageTitle,
  recapFields,
  recapTitle,
  shortHaulStatement,
  TIME_RECORD,
  timeRecordFields,
} from './dayFields';
import { sheetsOf } from './document';
import type { Html } from './html';
import { logGrid } from './logGrid';
import {
  boxes,
  certification,
  closedBy,
  heading,
  notice,
  paragraph,
  table,
  type Parts,
} from './parts';
import {
  exceptionLines,
  exemptionClaim,
  inEnglish,
  longDate,
  MANUAL_RECORD,
  violationName,
} from './wording';

function violations(page: DayPage): Parts {
  const lines = page.violations.map(violation =>
    paragraph(
      `${violationName(page, violation)}: ${describeSpan(
        page,
        violation,
        inEnglish,
      )}.`,
    ),
  );
  return lines.length > 0
    ? [heading('Violations'), lines]
    : paragraph('Violations: none recorded.');
}

export function logPage({ page, signature }: PageWithSignature): Html {
  const { letterhead, date, signedAt } = page;
  const changes = table(
    'Changes of duty status and remarks',
    [
      ['Time', page.clockChange ? 14 : 10],
      ['Status', 15],
      ['Hours', 7],
      ['Place', 25],
      ['Odometer', 10],
      ['Remarks', page.clockChange ? 29 : 33],
    ],
    changeLines(page).map(
      ({ time, status, hours, place, odometer, remark }) => [
        time,
        status,
        hours,
        place,
        odometer,
        remark,
      ],
    ),
  );
  return sheetsOf(
    { ...letterhead, title: pageTitle(page), aside: longDate(date) },
    boxes(...headingFields(page)),
    isShortHaul(page.shortHaul) && [
      heading(TIME_RECORD),
      paragraph(shortHaulStatement(page)),
      boxes(...timeRecordFields(page)),
    ],
    logGrid(page),
    gridNotices(page).map(notice),
    closedBy(
      [changes, exceptionLines(page).map(paragraph), violations(page)],
      heading(recapTitle(page)),
      boxes(recapFields(page)),
      certification(letterhead, signedAt, signature),
      paragraph(`${MANUAL_RECORD} ${exemptionClaim(letterhead, date)}`),
    ),
  );
}
