import { HOUR } from '../time';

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

/** "10.30" could be 10.3 hours or 10 hours and 30 minutes. */
export function isDecimalOrMinutes(text: string): boolean {
  return /[.,](15|30|45)(?!\d)/.test(text);
}

/** Minutes from "10", "10.5", "10,5", "10:30" or "10h 30m". */
export function parseHours(text: string): number | null {
  const clock =
    /^(\d{1,3})(?: ?: ?([0-5]\d)| ?h ?([0-5]?\d) ?(?:m|min)?)$/i.exec(text);
  if (clock) {
    return Number(clock[1]) * HOUR + Number(clock[2] ?? clock[3]);
  }
  const decimal =
    /^(\d{1,3}(?:[.,]\d{0,2})?|[.,]\d{1,2}) ?(?:h|hrs?|hours?|horas?)?$/i.exec(
      text,
    );
  return decimal && !isDecimalOrMinutes(text)
    ? Math.round(Number(decimal[1]!.replace(',', '.')) * HOUR)
    : null;
}
