import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

export const CODE_LENGTH = 6;
/** The longest address that SMTP carries. */
const MAX_CONTACT_LENGTH = 254;

// Address books and mail apps wrap copied text in direction marks.
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Accented Latin letters, spelled out because Babel expands \p{L} to kilobytes.
const LETTER_OR_DIGIT = 'a-z0-9\u00df-\u00f6\u00f8-\u024f\u1e00-\u1eff';
const WORD = `[${LETTER_OR_DIGIT}!#$%&'*+/=?^_\`{|}~-]+`;
const LABEL = `[${LETTER_OR_DIGIT}]+(-+[${LETTER_OR_DIGIT}]+)*`;
const EMAIL = new RegExp(
  `^${WORD}(\\.${WORD})*@(${LABEL}\\.)+(?=[a-z].)${LABEL}$`,
);
const LACKS_AREA_CODE = /^\+1\d{7}$/;
const CODE = new RegExp(`^\\d{${CODE_LENGTH}}$`);

function tidy(typed: string): string {
  return typed.normalize('NFKC').replace(INVISIBLE, '').trim();
}

function readEmail(text: string): string | undefined {
  const address = text
    .replace(/^mailto:([^?]*).*$/, '$1')
    .replace(/^[^<>@]*<(.*)>$/, '$1')
    .replace(/ *([@.]) */g, '$1')
    .replace(/\u2019/g, "'")
    .trim()
    .replace(/[.,;]$/, '');
  return EMAIL.test(address) ? address : undefined;
}

// Only the length is judged: lists of area codes go stale in an installed app.
function readPhoneNumber(text: string): string | undefined {
  const digits = text
    .replace(/^tel:|[() ]/g, '')
    // Mexico dropped this 1 for mobiles, but address books still hold it.
    .replace(/^\+52-?1/, '+52');
  const phone = parsePhoneNumberFromString(digits, {
    defaultCountry: 'US',
    extract: false,
  });
  if (!phone?.isPossible() || phone.ext || LACKS_AREA_CODE.test(phone.number)) {
    return undefined;
  }
  return phone.number;
}

export function isEmail(contact: string): boolean {
  return contact.includes('@');
}

/** Gives a lower-case email address, or a phone number in E.164. */
export const contactSchema = z
  .string('errors.required')
  .transform(tidy)
  .pipe(
    z
      .string()
      .toLowerCase()
      .min(1, 'errors.required')
      .max(MAX_CONTACT_LENGTH, 'errors.tooLong'),
  )
  .transform(text => (isEmail(text) ? readEmail(text) : readPhoneNumber(text)))
  .pipe(z.string('errors.contactInvalid'));

export const codeSchema = z
  .string('errors.required')
  .transform(tidy)
  .pipe(z.string().min(1, 'errors.required'))
  .transform(text => text.replace(/[\s,.\u2010-\u2015-]/g, ''))
  .pipe(z.string().regex(CODE, 'errors.codeInvalid'));
