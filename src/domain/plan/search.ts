import { countLeading } from '../lists';
import { HOUR, type Minute } from '../time';
import { driveOn, stopEnds, workAfter } from './legs';
import type { Planning, Position } from './position';

/** One way to end a stop. `delay` is all the time since departure not spent driving. */
interface Choice {
  from: Position;
  stopEnd: Minute;
  delay: number;
}

const isNoWorse = (a: number[], b: number[]): boolean =>
  a.every((value, index) => value >= b[index]!);

/**
 * The first position to have done all the driving. A plan arrives after its driving plus
 * its delay, so choices are tried in order of delay. That order doesn't depend on the
 * distance, which is why fewer miles never arrive later.
 */
export function earliestArrival(
  departure: Position,
  planning: Planning,
): Position {
  /** The most promising last. */
  const choices: Choice[] = [];
  const rested: Position[] = [];
  const seen: number[][] = [];

  function offerStopsAt(from: Position): void {
    for (const stopEnd of stopEnds(from, planning)) {
      const delay =
        stopEnd +
        workAfter(from, stopEnd, planning) -
        departure.at -
        from.driven;
      const place = countLeading(
        choices,
        other =>
          other.delay > delay ||
          (other.delay === delay && other.from.driven < from.driven),
      );
      choices.splice(place, 0, { from, stopEnd, delay });
    }
  }

  offerStopsAt(departure);
  for (;;) {
    const { from, stopEnd } = choices.pop()!;
    const restarts =
      stopEnd - from.at + from.cycle.rested >=
      from.cycle.rules.restartHours * HOUR;
    const restartedAt = restarts ? from.driven : from.restartedAt;
    // With less delay, another plan had come as far and had its clocks full.
    if (
      rested.some(
        other =>
          other.leg!.from.driven > from.driven &&
          other.restartedAt >= restartedAt,
      )
    ) {
      continue;
    }
    const reached = driveOn(from, stopEnd, planning);
    if (!reached || seen.some(other => isNoWorse(other, reached.prospects))) {
      continue;
    }
    const { position } = reached;
    if (position.driven >= planning.driving) {
      return position;
    }
    if (stopEnd - from.restFrom >= planning.book.dailyRest) {
      rested.push(position);
    }
    seen.push(reached.prospects);
    offerStopsAt(position);
  }
}
