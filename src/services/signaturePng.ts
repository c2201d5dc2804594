import { fromByteArray } from 'base64-js';
import CRC32 from 'crc-32';
import { strToU8, zlibSync } from 'fflate';

/** A position on the pad, in its own layout units. */
export interface Point {
  x: number;
  y: number;
}

interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** One shade a pixel, BLACK or WHITE. */
interface Picture {
  width: number;
  height: number;
  shades: Uint8Array;
}

const BLACK = 0;
const WHITE = 1;
const PIXELS_PER_BYTE = 8;
const PNG_MAGIC = [137, 80, 78, 71, 13, 10, 26, 10];

/** A finger that moves less than this has only tapped. */
const SMALLEST_MARK = 8;
const MAX_BASE64_LENGTH = 10_000;
/** 300 dpi at 2.5 inches. A dense scribble is redrawn smaller until it fits. */
const FULL_WIDTH = 750;
const WIDTH_TO_HEIGHT = 3;
const PEN_RADIUS_TO_WIDTH = 1 / 260;
const CURVE_STEPS = 8;

/**
 * Draws pad strokes as a black-on-white PNG, cropped to the ink, in base64
 * with no data-URL prefix. Null when the strokes hold no real mark.
 */
export function strokesToPng(strokes: Point[][]): string | null {
  const drawn = strokes.filter(stroke => stroke.length > 0);
  if (!drawn.some(isMark)) {
    return null;
  }
  const curves = drawn.map(smooth);
  for (let width = FULL_WIDTH; ; width *= 0.75) {
    const png = fromByteArray(encodePng(rasterise(curves, width)));
    if (png.length < MAX_BASE64_LENGTH) {
      return png;
    }
  }
}

function isMark(stroke: Point[]): boolean {
  const { width, height } = boxAround(stroke);
  return Math.max(width, height) >= SMALLEST_MARK;
}

function boxAround(points: Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return { left, top, width: right - left, height: bottom - top };
}

function between(from: Point, to: Point, share: number): Point {
  return {
    x: from.x + (to.x - from.x) * share,
    y: from.y + (to.y - from.y) * share,
  };
}

/** Rounds each corner with a quadratic curve between its sides' midpoints. */
function smooth(stroke: Point[]): Point[] {
  return stroke.flatMap((corner, index) => {
    const before = stroke[index - 1];
    const after = stroke[index + 1];
    if (!before || !after) {
      return [corner];
    }
    const start = between(before, corner, 0.5);
    const end = between(corner, after, 0.5);
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const steps = Math.min(CURVE_STEPS, Math.floor(length / 2) + 2);
    return Array.from({ length: steps }, (_, step) => {
      const t = step / steps;
      return between(between(start, corner, t), between(corner, end, t), t);
    });
  });
}

function rasterise(curves: Point[][], maxWidth: number): Picture {
  const ink = boxAround(curves.flat());
  const radius = maxWidth * PEN_RADIUS_TO_WIDTH;
  const margin = Math.ceil(radius) + 2;
  const scale = Math.min(
    (maxWidth - 2 * margin) / ink.width,
    (maxWidth / WIDTH_TO_HEIGHT - 2 * margin) / ink.height,
  );
  const width = Math.round(ink.width * scale) + 2 * margin;
  const height = Math.round(ink.height * scale) + 2 * margin;
  const shades = new Uint8Array(width * height).fill(WHITE);
  const picture = { width, height, shades };
  for (const curve of curves) {
    const placed = curve.map(({ x, y }) => ({
      x: (x - ink.left) * scale + margin,
      y: (y - ink.top) * scale + margin,
    }));
    placed.forEach((point, index) =>
      drawLine(picture, placed[index - 1] ?? point, point, radius),
    );
  }
  return picture;
}

/** Inks every pixel within `radius` of the line. */
function drawLine(
  { width, shades }: Picture,
  from: Point,
  to: Point,
  radius: number,
): void {
  const left = Math.ceil(Math.min(from.x, to.x) - radius);
  const right = Math.max(from.x, to.x) + radius;
  const top = Math.ceil(Math.min(from.y, to.y) - radius);
  const bottom = Math.max(from.y, to.y) + radius;
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const lengthSquared = dx * dx + dy * dy || 1;
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      const along = ((x - from.x) * dx + (y - from.y) * dy) / lengthSquared;
      const t = along < 0 ? 0 : along > 1 ? 1 : along;
      const offX = x - from.x - t * dx;
      const offY = y - from.y - t * dy;
      if (offX * offX + offY * offY <= radius * radius) {
        shades[y * width + x] = BLACK;
      }
    }
  }
}

function encodePng({ width, height, shades }: Picture): Uint8Array {
  // Each row begins with its filter type, which stays 0 for "none".
  const rowLength = 1 + Math.ceil(width / PIXELS_PER_BYTE);
  const rows = new Uint8Array(rowLength * height);
  for (let y = 0; y < height; y++) {
    const row = shades.subarray(y * width, (y + 1) * width);
    for (let x = 0; x < width; x += PIXELS_PER_BYTE) {
      let packed = 0;
      for (let offset = 0; offset < PIXELS_PER_BYTE; offset++) {
        packed = packed * 2 + (row[x + offset] ?? WHITE);
      }
      rows[y * rowLength + 1 + x / PIXELS_PER_BYTE] = packed;
    }
  }
  const oneBitGrey = [1, 0, 0, 0, 0];
  return Uint8Array.from([
    ...PNG_MAGIC,
    ...chunk('IHDR', [...uint32(width), ...uint32(height), ...oneBitGrey]),
    ...chunk('IDAT', [...zlibSync(rows)]),
    ...chunk('IEND', []),
  ]);
}

function chunk(type: string, data: number[]): number[] {
  const body = Uint8Array.from([...strToU8(type), ...data]);
  return [...uint32(data.length), ...body, ...uint32(CRC32.buf(body))];
}

function uint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
}
