import { MALFUNCTION } from '../domain/hours/ruleBooks';
import type { Letterhead } from '../domain/records';
import type { LogDate, Minute } from '../domain/time';
import { whoseFields } from './dayFields';
import { sheetsOf } from './document';
import type { Html } from './html';
import { boxes, heading, notice, paragraph } from './parts';
import { dateAndTime, longDate } from './wording';

/** The written notice that a driver owes the carrier. */
export function malfunctionNotice(
  letterhead: Letterhead,
  on: LogDate,
  unit: string,
  now: Minute,
): Html {
  return sheetsOf(
    {
      ...letterhead,
      title: 'Notice of ELD Malfunction',
      aside: '49 CFR 395.34(a)(1)',
    },
    boxes(...whoseFields(letterhead), [
      ['Truck or tractor', unit],
      ['Date of the malfunction', longDate(on)],
      ['Notice written', dateAndTime(letterhead.homeTz, now)],
    ]),
    heading('To the carrier'),
    notice('The electronic logging device that I use has malfunctioned.'),
    paragraph(
      'I am keeping my record of duty status by hand until it works again.',
    ),
    paragraph(
      `Under 49 CFR 395.34(d), the carrier has ${MALFUNCTION.repairDays} days from learning of a malfunction to correct it, unless FMCSA extends that time.`,
    ),
  );
}
