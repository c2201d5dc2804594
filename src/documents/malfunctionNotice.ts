import { MALFUNCTION } from '../domain/hours/ruleBooks';
import type { Letterhead } from '../domain/records';
import type { LogDate, Minute } from '../domain/time';
import { carrierFields } from './dayFields';
import { boxes, pageHeader } from './document';
import { html, type Html } from './html';
import { dateAndTime, licenseOf, longDate } from './wording';

/** The written notice that a driver owes the carrier. */
export function malfunctionNotice(
  letterhead: Letterhead,
  on: LogDate,
  unit: string,
  now: Minute,
): Html {
  const { driverName, carriers, homeTz } = letterhead;
  return html`${[
    pageHeader('Notice of ELD Malfunction', '49 CFR 395.34(a)(1)'),
    html`<h2>To</h2>`,
    boxes(...carrierFields({ ...carriers.at(-1)!, worked: undefined }, homeTz)),
    html`<h2>From</h2>`,
    boxes(
      [
        ['Driver', driverName, 2],
        ['License', licenseOf(letterhead)],
        ['Truck or tractor', unit],
      ],
      [
        ['Date of the malfunction', longDate(on)],
        ['Notice written', dateAndTime(homeTz, now)],
      ],
    ),
    html`<p class="notice">
        <b>The electronic logging device that I use has malfunctioned.</b>
      </p>
      <p>I am keeping my record of duty status by hand until it works again.</p>
      <p>
        Under 49 CFR 395.34(d), the carrier has ${MALFUNCTION.repairDays} days
        from learning of a malfunction to correct it, unless FMCSA extends that
        time.
      </p>`,
  ]}`;
}
