import { seededRandom } from '../../dev/scenarios/random';
import { plainCalendar } from '../../src/domain/calendar';
import { sketchDay } from '../../src/domain/day/sketch';
import { DUTIES } from '../../src/domain/duty';
import { stripLayout } from '../../src/features/timeline/utils/stripLayout';
import { at, jan } from '../support/logs';

test.each([3, 12, 60, 200])(
  'with %i entries, time is to scale and no label overlaps another',
  count => {
    const random = seededRandom(count);
    const changes = Array.from({ length: count }, () => ({
      at: at('04 05:00') + random.between(0, 700),
      duty: random.pick(DUTIES),
    }));
    const day = sketchDay(
      plainCalendar('America/Chicago'),
      jan(4),
      changes,
      at('05 00:00'),
    );
    const heights = day.segments.map(() => random.between(48, 110));
    const { y, labelTops, height } = stripLayout(day, heights);

    expect(y(day.start + 870)).toBeCloseTo(87 * y(day.start + 10));
    expect(labelTops[0]).toBe(0);
    labelTops.forEach((top, index) =>
      expect(top + heights[index]).toBeLessThanOrEqual(
        labelTops[index + 1] ?? height,
      ),
    );
  },
);
