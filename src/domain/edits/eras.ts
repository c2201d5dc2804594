import { valueOn, type Era } from '../calendar';
import { isoOf, minuteOf, type LogDate, type Minute } from '../time';

/** Fixes what applied up to `through`, and forgets what came after. */
export function closeEras<T>(
  earlier: Era<T>[],
  current: T,
  through: LogDate,
): Era<T>[] {
  return [
    ...earlier.filter(era => era.through < through),
    { through, value: valueOn(earlier, current, through) },
  ];
}

/** Ends what applies now, and forgets whatever a clock that ran ahead dated later. */
export function endedNow<T>(
  earlier: { until: string; value: T }[],
  current: T,
  now: Minute,
): typeof earlier {
  const ended = earlier.filter(({ until }) => minuteOf(until) < now);
  return [
    ...ended,
    { until: isoOf(now), value: earlier[ended.length]?.value ?? current },
  ];
}
