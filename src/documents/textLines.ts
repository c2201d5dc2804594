import { sum } from '../domain/lists';

/** Helvetica's widths as a share of the font size, rounded up. */
function widthOf(char: string): number {
  if (/[ .,:;!'’()/ijlftrI-]/.test(char)) {
    return 0.34;
  }
  if (/[a-ln-vx-z\d]/.test(char)) {
    return 0.57;
  }
  return /[A-LN-VX-Zw\u00c0-\u017f]/.test(char) ? 0.78 : 1.05;
}

/** How many lines a text wraps to, never too few. `room` is the line's width in font sizes. */
export function linesOf(text: string, room: number): number {
  if (text.length * 1.05 <= room) {
    return 1;
  }
  let [lines, used] = [1, 0];
  for (const word of text.split(' ')) {
    const width = sum(word.split('').map(widthOf));
    if (used > 0 && used + width > room) {
      [lines, used] = [lines + 1, 0];
    }
    // A word longer than a line is cut, which can waste a letter's width each time.
    const cuts = width > room ? Math.floor(width / (room - 1)) : 0;
    lines += cuts;
    used += width - cuts * (room - 1) + widthOf(' ');
  }
  return lines;
}
