import type { Segment } from './segments';
import { STATUSES, type Status } from '../records';
import type { Minute } from '../time';

/** The geometry of a paper log's grid, for the screen and the page alike. */
export interface DayGrid {
  height: number;
  x(at: Minute): number;
  /** The middle of a duty line's row. */
  y(line: Status): number;
  /** An SVG path of the lines between hours, and between rows as far as `right`. */
  rules(hours: { at: Minute }[], right?: number): string;
  /** An SVG path that steps from line to line. Only unreadable time breaks it. */
  steppedLine(segments: Segment[]): string;
  /** An SVG path along one line. Even a stretch of no length shows. */
  bars(line: Status, stretches: { from: Minute; to: Minute }[]): string;
}

const NARROWEST_BAR = 1.5;

export function gridOf(
  { start, end }: { start: Minute; end: Minute },
  width: number,
  rowHeight: number,
): DayGrid {
  const x = (at: Minute): number =>
    Math.round(((at - start) / (end - start)) * width * 100) / 100;
  const y = (line: Status): number =>
    (STATUSES.indexOf(line) + 0.5) * rowHeight;
  return {
    height: STATUSES.length * rowHeight,
    x,
    y,
    rules: (hours, right = width) =>
      [
        ...hours.map(({ at }) => `M${x(at)} 0V${STATUSES.length * rowHeight}`),
        ...[0, 1, 2, 3, 4].map(row => `M0 ${row * rowHeight}H${right}`),
      ].join(''),
    steppedLine: segments =>
      segments
        .map(({ line, from, to }, index) =>
          line
            ? `${segments[index - 1]?.line ? 'V' : `M${x(from)} `}${y(
                line,
              )}H${x(to)}`
            : '',
        )
        .join(''),
    bars: (line, stretches) =>
      stretches
        .map(
          ({ from, to }) =>
            `M${x(from)} ${y(line)}H${Math.max(
              x(to),
              x(from) + NARROWEST_BAR,
            )}`,
        )
        .join(''),
  };
}

/** 0 gives "12a" and 15 gives "3p". */
export function hourLabel(hour: number): string {
  return `${hour % 12 || 12}${hour < 12 ? 'a' : 'p'}`;
}
