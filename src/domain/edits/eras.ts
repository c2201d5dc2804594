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

/** Ends what applied at a time, and forgets what came after. */
export function endedAt<T>(
  earlier: { until: string; value: T }[],
  current: T,
  at: Minute,
): typeof earlier {
  const ended = earlier.filter(({ until }) => minuteOf(until) < at);
  return [
    ...ended,
    { until: isoOf(at), value: earlier[ended.length]?.value ?? current },
  ];
}
