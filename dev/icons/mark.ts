/** Fourline's mark, a stepped duty line over four rules, on Android's 108-unit icon grid. */

export const NAVY = '#1a1a2e';
export const INDIGO = '#4f46e5';
const WHITE = '#ffffff';

const GRID = 108;
/** The middle of the grid, which is all that a launcher shows. */
const VISIBLE = 72;
const RULES = 'M30,36H78M30,48H78M30,60H78M30,72H78';
const DUTY_LINE = 'M31,36H41V72H53V60H66V48H77';

interface Stroke {
  path: string;
  color: string;
  width: number;
  opacity: number;
}

const dutyLine = { path: DUTY_LINE, color: WHITE, width: 4.6, opacity: 1 };

export const COLOR_MARK: Stroke[] = [
  { path: RULES, color: INDIGO, width: 2.6, opacity: 1 },
  dutyLine,
];

export const MONOCHROME_MARK: Stroke[] = [
  { path: RULES, color: WHITE, width: 2.2, opacity: 0.45 },
  dutyLine,
];

export function toSvg(mark: Stroke[]): string {
  const inset = (GRID - VISIBLE) / 2;
  const paths = mark.map(
    ({ path, color, width, opacity }) =>
      `<path d="${path}" stroke="${color}" stroke-width="${width}" opacity="${opacity}"/>`,
  );
  return `<svg viewBox="${inset} ${inset} ${VISIBLE} ${VISIBLE}" fill="none"
    stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
}

/** A drawable `dp` wide that shows the middle `shown` units of the grid. */
export function toVectorDrawable(
  mark: Stroke[],
  dp: number = GRID,
  shown: number = GRID,
): string {
  const shift = (shown - GRID) / 2;
  const paths = mark.map(
    ({ path, color, width, opacity }) => `
        <path
            android:pathData="${path}"
            android:strokeAlpha="${opacity}"
            android:strokeColor="${color}"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="${width}" />`,
  );
  return `<!-- Written by dev/icons/generate.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${shown}"
    android:viewportHeight="${shown}">
    <group android:translateX="${shift}" android:translateY="${shift}">${paths.join(
    '',
  )}
    </group>
</vector>
`;
}
