import { daySpan, zoneOn, type Calendar } from '../calendar';
import { dutyFields, type Duty } from '../duty';
import { inOrder, type Mark } from '../log';
import type { Letterhead } from '../records';
import { isoOf, type LogDate, type Minute } from '../time';
import type { DayPage } from './dayPage';
import { segmentsOf, totalsOf } from './segments';

/** As much of a day as its graph and totals need. */
export type DaySketch = Pick<
  DayPage,
  'start' | 'end' | 'segments' | 'totals' | 'violations'
> & {
  letterhead: Pick<Letterhead, 'homeTz'>;
};

/** Draws changes that aren't in the log, up to `until`. It judges nothing. */
export function sketchDay(
  calendar: Calendar,
  date: LogDate,
  changes: { at: Minute; duty: Duty }[],
  until: Minute,
): DaySketch {
  const { from: start, to: end } = daySpan(calendar, date);
  const marks = inOrder(changes, ({ at }) => at).map(
    ({ at, duty }): Mark => ({
      at,
      entry: {
        id: '',
        startAt: isoOf(at),
        ...dutyFields(duty),
        location: '',
        remark: '',
        source: 'manual_edit',
      },
    }),
  );
  const segments = segmentsOf(marks, start, end, until);
  return {
    start,
    end,
    segments,
    totals: totalsOf(segments),
    violations: [],
    letterhead: { homeTz: zoneOn(calendar, date) },
  };
}
