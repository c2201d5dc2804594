import type { Ledger } from './shifts';
import { drivingPast, type Violation } from './violations';

export interface BreakCount {
  /** Driving since the last break, and how long the truck has now stood. */
  driven: number;
  stopped: number;
  violations: Violation[];
}

/** Null under a rule book that asks for no break. */
export function countBreak({ book, stretches }: Ledger): BreakCount | null {
  if (!book.break) {
    return null;
  }
  const { after, length } = book.break;
  const count: BreakCount = { driven: 0, stopped: 0, violations: [] };
  for (const { status, from, to } of stretches) {
    if (status === 'D') {
      const violation = drivingPast(
        'break',
        after,
        after - count.driven,
        from,
        to,
      );
      if (violation) {
        count.violations.push(violation);
      }
      count.driven += to - from;
      count.stopped = 0;
    } else {
      count.stopped += to - from;
      count.driven = count.stopped >= length ? 0 : count.driven;
    }
  }
  return count;
}
