import { HOUR } from '../time';
import { foldText } from './text';

export const NOON = 12 * HOUR;

const NAMED_TIMES = new Map([
  ['midnight', 0],
  ['medianoche', 0],
  ['noon', NOON],
  ['mediodia', NOON],
]);

export interface TypedTime {
  /** Past midnight. */
  minutes: number;
  /** "6:05" could be morning or evening. */
  needsAmOrPm: boolean;
}

/**
 * Reads "6:05 pm", "6pm", "605p", "6.05 p. m." and "noon". With no AM or PM,
 * only what no 12-hour clock shows is 24-hour time: "06:05", "18:05", "1030".
 */
export function parseTimeOfDay(text: string): TypedTime | null {
  const folded = foldText(text);
  const named = NAMED_TIMES.get(folded);
  if (named !== undefined) {
    return { minutes: named, needsAmOrPm: false };
  }
  const match =
    /^(\d{1,2})(?: ?[:.h]? ?([0-5]\d)(?::[0-5]\d)?)? ?(?:([ap])\.? ?(?:m\.?)?)?$/.exec(
      folded,
    );
  if (!match) {
    return null;
  }
  const [, hourText = '', minuteText, half] = match;
  const hour = Number(hourText);
  const contradicts =
    (half === 'a' && hour > 12) || (half === 'p' && hour === 0);
  if (hour > 23 || contradicts) {
    return null;
  }
  const minutes = hour * HOUR + Number(minuteText ?? 0);
  if (half) {
    return {
      minutes: (minutes % NOON) + (half === 'p' ? NOON : 0),
      needsAmOrPm: false,
    };
  }
  const is24Hour = hour > 12 || /^(0|\d{4}$)/.test(folded);
  return { minutes, needsAmOrPm: !is24Hour };
}
