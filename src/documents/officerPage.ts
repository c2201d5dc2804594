import type { Letterhead } from '../domain/records';
import type { LogDate } from '../domain/time';
import { boxes } from './document';
import { html, type Html } from './html';
import { exemptionClaim, MANUAL_RECORD, rulesName, shortDate } from './wording';

/** The roadside view's first page, in type large enough to read at arm's length. */
export function officerPage(
  letterhead: Letterhead,
  first: LogDate,
  last: LogDate,
): Html {
  const { driverName, licenseNo, licenseState, carriers } = letterhead;
  const carrier = carriers.at(-1)!;
  return html`<div class="cover">
    <h1>For the inspecting officer</h1>
    <p>${MANUAL_RECORD}</p>
    <p class="notice"><b>${exemptionClaim(letterhead, last)}</b></p>
    ${boxes(
      [
        ['Driver', driverName],
        ['License', `${licenseNo} (${licenseState})`],
      ],
      [['Carrier', carrier.name]],
      [
        ['USDOT number', carrier.usdot],
        ['Cycle', rulesName(letterhead)],
      ],
      [['Records of duty status', `${shortDate(first)} to ${shortDate(last)}`]],
    )}
    <p>
      Today and the previous seven days follow, newest first. Scroll down to
      read them, and pinch to enlarge.
    </p>
  </div>`;
}
