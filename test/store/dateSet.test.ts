import fc from 'fast-check';
import { unique } from '../../src/domain/lists';
import { addDays } from '../../src/domain/time';
import {
  countDatesIn,
  datesIn,
  earliestDate,
  withDate,
} from '../../src/store/storage/dateSet';

const date = fc.nat(1200).map(days => addDays('2025-12-01', days));

test('a date set answers as a sorted list would', () => {
  fc.assert(
    fc.property(
      fc.array(date, { maxLength: 200, size: 'max' }),
      date,
      date,
      date,
      (added, removed, first, last) => {
        const set = withDate(
          added.reduce((so, each) => withDate(so, each, true), {}),
          removed,
          false,
        );
        const list = unique(added)
          .filter(each => each !== removed)
          .sort();
        const within = list.filter(each => each >= first && each <= last);
        expect(datesIn(set, first, last)).toEqual(within);
        expect(datesIn(set, first, last, 3)).toEqual(within.slice(-3));
        expect(countDatesIn(set, first, last)).toBe(within.length);
        expect(earliestDate(set, first)).toBe(list.find(each => each >= first));
        expect(datesIn(set, undefined, last, 1)[0]).toBe(
          list.findLast(each => each <= last),
        );
      },
    ),
    { seed: 395, numRuns: 300 },
  );
});
