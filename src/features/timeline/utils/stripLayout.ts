import type { DaySketch } from '../../../domain/day/sketch';
import { clamp, sum } from '../../../domain/lists';
import { HOUR, type Minute } from '../../../domain/time';

/** Height for each minute. A busy day is stretched, all of it alike. */
const SCALE = { least: 0.7, most: 4 };

export interface StripLayout {
  height: number;
  y(at: Minute): number;
  /** One for each segment. */
  labelTops: number[];
}

/** Each label goes as near its wanted top as it can. Those that would overlap move apart evenly. */
function spreadOut(wanted: number[], heights: number[]): number[] {
  interface Cluster {
    first: number;
    count: number;
    height: number;
    topsWanted: number;
  }
  const topOf = ({ topsWanted, count }: Cluster): number =>
    Math.max(0, topsWanted / count);
  const clusters: Cluster[] = [];
  wanted.forEach((top, index) => {
    let cluster = {
      first: index,
      count: 1,
      height: heights[index]!,
      topsWanted: top,
    };
    for (
      let above = clusters.at(-1);
      above && topOf(above) + above.height > topOf(cluster);
      above = clusters.at(-1)
    ) {
      clusters.pop();
      cluster = {
        first: above.first,
        count: above.count + cluster.count,
        height: above.height + cluster.height,
        topsWanted:
          above.topsWanted + cluster.topsWanted - cluster.count * above.height,
      };
    }
    clusters.push(cluster);
  });
  return clusters.flatMap(cluster =>
    Array.from(
      { length: cluster.count },
      (_, index) =>
        Math.round(topOf(cluster)) +
        sum(heights.slice(cluster.first, cluster.first + index)),
    ),
  );
}

export function stripLayout(
  { start, end, segments }: DaySketch,
  labelHeights: number[],
): StripLayout {
  const busyMinutes = segments.at(-1)!.from - (segments[1]?.from ?? start);
  const scale = clamp(
    sum(labelHeights.slice(1, -1)) / Math.max(busyMinutes, 4 * HOUR),
    SCALE.least,
    SCALE.most,
  );
  const y = (at: Minute): number => (at - start) * scale;
  const labelTops = spreadOut(
    segments.map(({ from }) => y(from)),
    labelHeights,
  );
  return {
    y,
    labelTops,
    height: Math.max(y(end), labelTops.at(-1)! + labelHeights.at(-1)!),
  };
}
