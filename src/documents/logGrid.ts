import { hourMarks } from '../domain/calendar';
import type { DayPage } from '../domain/day/dayPage';
import { gridOf, type DayGrid } from '../domain/day/grid';
import { dayTotal } from '../domain/day/pageFacts';
import { STATUSES } from '../domain/records';
import { formatDuration, formatSignedDuration, HOUR } from '../domain/time';
import { html, type Html } from './html';
import { PAGE_WIDTH, type Part } from './parts';
import { DUTY_NAMES } from './wording';

const LEFT = 90;
const TOP = 14;
const WIDTH = 576;
const ROW = 28;
const RIGHT_EDGE = PAGE_WIDTH - LEFT - 2;
const SUM_ROW = 15;
const LABEL_ROOM = 4;
const HATCH_GAP = 6;

function text(
  x: number,
  y: number,
  anchor: string,
  size: number,
  content: string,
  bold: boolean = false,
): Html {
  return html`<text
    x="${x}"
    y="${y}"
    text-anchor="${anchor}"
    font-size="${size}"
    font-weight="${bold ? 'bold' : 'normal'}"
    >${content}</text
  >`;
}

function path(d: string, width: number): Html {
  return html`<path
    d="${d}"
    fill="none"
    stroke="#000"
    stroke-width="${width}"
  />`;
}

function hourHeading(x: number, hour: number): Html {
  // At either end Midnight is pushed outward. Elsewhere, after a change of zone, it has no room.
  const outward = Number(x === WIDTH) - Number(x === 0);
  const name = { 0: outward ? 'Midnight' : 'Mid', 12: 'Noon' }[hour];
  return text(
    x + (name ? outward * 6 : 0),
    -4,
    'middle',
    9,
    name ?? String(hour % 12),
    Boolean(name),
  );
}

function quarterHourTicks({ start, end }: DayPage, grid: DayGrid): string {
  let ticks = '';
  for (let at = start; at < end; at += HOUR / 4) {
    const length = (at - start) % (HOUR / 2) === 0 ? 10 : 6;
    ticks += `M${grid.x(at)} 0${`v${length}m0 ${ROW - length}`.repeat(
      STATUSES.length,
    )}`;
  }
  return ticks;
}

/** Drawn as plain strokes, because printers turn SVG patterns into blurry bitmaps. */
function hatching({ segments }: DayPage, grid: DayGrid): string {
  let strokes = '';
  for (const { entry, line, from, to } of segments) {
    const rows = entry
      ? []
      : STATUSES.filter(status => !line || status === line);
    for (const row of rows) {
      const [left, right, bottom] = [
        grid.x(from),
        grid.x(to),
        grid.y(row) + ROW / 2,
      ];
      for (
        let foot = Math.round(left) - ROW + 1;
        foot < right;
        foot += HATCH_GAP
      ) {
        const [x1, x2] = [Math.max(foot, left), Math.min(foot + ROW, right)];
        strokes += `M${x1} ${bottom - x1 + foot}L${x2} ${bottom - x2 + foot}`;
      }
    }
  }
  return strokes;
}

/** Each label sits under its stretch, unless the last one is in the way. */
function specialLabels({ segments }: DayPage, grid: DayGrid): Html[] {
  let lastX = -Infinity;
  return segments.flatMap(({ entry, from, to }) => {
    const x = (grid.x(from) + grid.x(to)) / 2;
    if (!entry || entry.special === 'none' || x - lastX < 14) {
      return [];
    }
    lastX = x;
    return text(x, grid.height + 8, 'middle', 8, entry.special, true);
  });
}

/** The rows under the four totals, down to the day's 24:00. */
function sumRows(page: DayPage): [string, string][] {
  const rows: [string, string][] = [];
  if (page.unreadable > 0) {
    rows.push(['Unreadable', formatDuration(page.unreadable)]);
  }
  if (page.beforeLog > 0) {
    rows.push(['Before this log', formatDuration(page.beforeLog)]);
  }
  if (page.clockChange !== 0) {
    rows.push(['Clock change', formatSignedDuration(page.clockChange)]);
  }
  return [...rows, ['Total hours', formatDuration(dayTotal(page))]];
}

/** The graph grid of 49 CFR 395.8(g), with each line's total at the right. */
export function logGrid(page: DayPage): Part {
  const grid = gridOf(page, WIDTH, ROW);
  const hours = hourMarks(page.letterhead.homeTz, page.start, page.end);
  const sums = sumRows(page);
  const height = TOP + grid.height + LABEL_ROOM + sums.length * SUM_ROW + 2;
  const parts = [
    hours.map(({ at, hour }) => hourHeading(grid.x(at), hour)),
    STATUSES.map((line, index) => [
      text(
        -LEFT,
        grid.y(line) + (line === 'ON' ? -1 : 4),
        'start',
        10,
        `${index + 1}. ${DUTY_NAMES[line]}`,
        true,
      ),
      text(
        RIGHT_EDGE,
        grid.y(line) + 5,
        'end',
        13,
        formatDuration(page.totals[line]),
        true,
      ),
    ]),
    text(11 - LEFT, grid.y('ON') + 10, 'start', 9, '(not driving)'),
    sums.map(([label, value], index) => {
      const y = grid.height + LABEL_ROOM + (index + 1) * SUM_ROW;
      return [
        text(WIDTH, y, 'end', 10, label),
        text(RIGHT_EDGE, y, 'end', 13, value, true),
      ];
    }),
    path(hatching(page, grid), 0.4),
    path(grid.rules(hours, RIGHT_EDGE), 0.7),
    path(quarterHourTicks(page, grid), 0.5),
    path(grid.steppedLine(page.segments), 2.6),
    path(grid.bars('D', page.violations), 8),
    specialLabels(page, grid),
  ];
  const svg = html`<svg
    role="img"
    aria-label="24-hour duty status grid"
    viewBox="${-LEFT} ${-TOP} ${PAGE_WIDTH} ${height}"
    height="${height}"
  >
    ${parts}
  </svg>`;
  return { ...svg, height };
}
