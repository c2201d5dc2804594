import { HOUR } from '../time';
import { foldText } from './text';

/**
 * Whole miles from "123456", "123,456", "123 456" or "123456.7 mi". Tenths are
 * dropped. "123.456" could be either kind of separator, so it gives null.
 */
export function parseMiles(text: string): number | null {
  const match =
    /^(\d+|\d{1,3}(?:[, ]\d{3})+)(?:\.\d{0,2})? ?(?:mi\.?|miles?|millas?)?$/i.exec(
      text,
    );
  return match ? Number(match[1]!.replace(/\D/g, '')) : null;
}

/** "10.20" could be 10.2 hours or 10 hours and 20 minutes. Only quarter hours are surely decimals. */
export function isDecimalOrMinutes(text: string): boolean {
  return /[.,](?!00|25|50)[0-5]\d(?!\d)/.test(text);
}

const HOURS_WORD = '(?:h|hs|hrs?|hours?|horas?)\\.?';
const MINUTES_WORD = '(?:m|mins?|minutes?|minutos?)\\.?';
const AND = ',?(?: (?:and|y|&))? ?';

/** Each way of writing hours, and the minutes that its numbers come to. */
const HOUR_FORMS: [
  string,
  (...numbers: [number, number, number]) => number | null,
][] = [
  [
    `(\\d{0,3}) ?: ?([0-5]\\d)(?: ?${HOURS_WORD})?`,
    (hours, minutes) => hours * HOUR + minutes,
  ],
  [
    `(\\d{1,3}) ?${HOURS_WORD}${AND}([0-5]?\\d) ?(?:${MINUTES_WORD})?`,
    (hours, minutes) => hours * HOUR + minutes,
  ],
  [`(\\d{1,4}) ?${MINUTES_WORD}`, minutes => minutes],
  [
    `(?:(\\d{1,3})(?: ?- ?| (?:and |y |& )?))?(\\d) ?/ ?(\\d)(?: ?${HOURS_WORD})?`,
    (hours, above, below) =>
      above < below ? (hours + above / below) * HOUR : null,
  ],
  [
    `(\\d{1,3}(?:[.,]\\d{0,2})?|[.,]\\d{1,2})(?: ?${HOURS_WORD})?`,
    hours => hours * HOUR,
  ],
];

/** Minutes from "10", "10.5", "10,5", "10:30", "10 hrs 30 mins", "10 1/2" or "10½". */
export function parseHours(text: string): number | null {
  // Unicode spells "½" out as "1⁄2", so a space must first part it from the hours.
  const plain = foldText(
    text
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .normalize('NFKC')
      .replace('⁄', '/'),
  );
  for (const [pattern, minutesOf] of isDecimalOrMinutes(plain)
    ? []
    : HOUR_FORMS) {
    const match = new RegExp(`^${pattern}$`).exec(plain);
    if (match) {
      const [a = 0, b = 0, c = 0] = match
        .slice(1)
        .map(digits => Number(digits?.replace(',', '.') ?? 0));
      const minutes = minutesOf(a, b, c);
      return minutes === null ? null : Math.round(minutes);
    }
  }
  return null;
}
