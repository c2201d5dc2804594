import { strokesToPng, type Point } from '../../src/services/signaturePng';
import type { Random } from './random';

const POINTS_PER_LOOP = 12;

function word(random: Random, left: number, loops: number): Point[] {
  const heights = Array.from({ length: loops }, (_, loop) =>
    loop === 0 ? 60 : random.between(12, 38),
  );
  return Array.from({ length: loops * POINTS_PER_LOOP }, (_, index) => {
    const turns = index / POINTS_PER_LOOP;
    const angle = turns * 2 * Math.PI;
    const rise = (heights[Math.floor(turns)]! * (1 - Math.cos(angle))) / 2;
    return {
      x: left + turns * 19 + 8 * Math.sin(angle) + rise / 3,
      y: 100 - rise,
    };
  });
}

/** A two-word scrawl, made into a PNG by the same code as the pad's. */
export function sampleSignature(random: Random): string {
  return strokesToPng([word(random, 15, 6), word(random, 160, 7)])!;
}
