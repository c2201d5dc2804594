import fc from 'fast-check';
import { PNG } from 'pngjs';
import { signatureSchema } from '../../src/domain/signature';
import { strokesToPng } from '../../src/services/signaturePng';

const word = (left, letters) =>
  Array.from({ length: letters * 12 }, (_, i) => {
    const turn = (i / 12) * 2 * Math.PI;
    const size = i < 14 ? 38 : 13 + 7 * Math.sin(i / 7);
    return {
      x: left + i * 1.7 + 11 * Math.sin(turn) - 0.3 * size * Math.cos(turn),
      y: 90 + size * Math.cos(turn),
    };
  });
const line = (x1, y1, x2, y2) => [
  { x: x1, y: y1 },
  { x: x2, y: y2 },
];
const signature = [word(20, 5), word(160, 7), line(15, 135, 310, 120)];

function decode(base64) {
  const png = PNG.sync.read(Buffer.from(base64, 'base64'));
  const grey = (x, y) => png.data[(y * png.width + x) * 4];
  return { width: png.width, height: png.height, depth: png.depth, grey };
}

test('a signature is a small one-bit PNG, 300 dpi at 2.5 inches', () => {
  const base64 = strokesToPng(signature);
  expect(signatureSchema.parse(base64)).toBe(base64);
  expect(base64.length).toBeLessThan(4500);
  expect(decode(base64)).toMatchObject({ depth: 1, width: 750 });
});

test('ink is black on white, cropped to the mark', () => {
  const png = decode(strokesToPng([line(100, 80, 200, 80)]));
  expect(png.height).toBe(10);
  expect(png.grey(300, 5)).toBe(0);
  expect(png.grey(300, 0)).toBe(255);
});

test('where on the pad the driver signs changes nothing', () => {
  expect(strokesToPng([line(110, 70, 190, 90)])).toBe(
    strokesToPng([line(10, 20, 90, 40)]),
  );
});

test('the dot of an i is kept', () => {
  const png = decode(strokesToPng([line(50, 40, 50, 90), [{ x: 50, y: 20 }]]));
  expect([png.grey(5, 5), png.grey(5, 30), png.grey(5, 150)]).toEqual([
    0, 255, 0,
  ]);
});

test.each([
  ['an empty pad', []],
  ['an empty stroke', [[]]],
  ['a tap', [[{ x: 5, y: 5 }]]],
  ['a shaky tap', [line(5, 5, 8, 7)]],
  ['two taps far apart', [[{ x: 5, y: 5 }], [{ x: 200, y: 90 }]]],
])('%s is no signature', (_, strokes) => {
  expect(strokesToPng(strokes)).toBeNull();
});

test('any scribble is a valid PNG under 10 KB with no ink cut off', () => {
  const point = fc.record({
    x: fc.integer({ min: -20, max: 400 }),
    y: fc.integer({ min: -20, max: 130 }),
  });
  const scribble = fc.array(fc.array(point, { maxLength: 60, size: 'max' }));
  fc.assert(
    fc.property(scribble, strokes => {
      const base64 = strokesToPng([line(0, 0, 9, 0), ...strokes]);
      const { width, height, grey } = decode(base64);
      const edges = [
        ...Array.from({ length: width }, (_, x) => [
          grey(x, 0),
          grey(x, height - 1),
        ]),
        ...Array.from({ length: height }, (_, y) => [
          grey(0, y),
          grey(width - 1, y),
        ]),
      ];
      expect(base64.length).toBeLessThan(10_000);
      expect(new Set(edges.flat())).toEqual(new Set([255]));
    }),
    { seed: 395, numRuns: 12 },
  );
});
