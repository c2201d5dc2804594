// Three plain ways to drive a trip, which know the rules only through the clocks on Today.
import { dateAt, dayEnd } from '../../src/domain/calendar';
import { isWork } from '../../src/domain/duty';
import { readClocks } from '../../src/domain/hours/clocks';
import { RULE_BOOKS } from '../../src/domain/hours/ruleBooks';

/** Drives whenever it can. `restFor` says how long to stop once it can't. */
function arrivalBy(log, now, driving, restStatus, restFor) {
  const changes = [...log.changes];
  const clocksAt = (minute, more = []) =>
    readClocks({ ...log, changes: [...changes, ...more] }, minute);
  let [at, left] = [now, driving];
  for (;;) {
    const minutes = Math.min(left, clocksAt(at).canDrive.minutes);
    if (minutes > 0) {
      changes.push({ at, status: 'D' });
      [at, left] = [at + minutes, left - minutes];
    }
    if (left === 0) {
      return at;
    }
    changes.push({ at, status: restStatus });
    const { rules, canDrive, breakEndsAt } = clocksAt(at);
    const stopped =
      changes[changes.findLastIndex(({ status }) => isWork(status)) + 1].at;
    at = restFor({
      at,
      rule: canDrive.rule,
      breakEndsAt,
      stopped,
      book: RULE_BOOKS[rules.book],
      restartAt: stopped + rules.restartHours * 60,
      midnight: dayEnd(log.profile, dateAt(log.profile, at)),
      canDriveAt: minute => clocksAt(minute).canDrive.minutes > 0,
    });
  }
}

const recap = ({ midnight, restartAt }) => Math.min(midnight, restartAt);
const wholeRest = ({ rule, breakEndsAt, stopped, book }) =>
  rule === 'break' ? breakEndsAt : stopped + book.dailyRest;

/** A short rest in place of each break, and otherwise the least sleep that gives hours back. */
const splitRest = short => stop => {
  const { at, rule, stopped, book, canDriveAt } = stop;
  let end = rule === 'break' ? stopped + short : at + 15;
  while (end < stopped + book.dailyRest && !canDriveAt(end)) {
    end += 15;
  }
  return Math.min(end, stopped + book.dailyRest);
};

export function greedyArrivals(log, now, driving, split) {
  const by = (status, forCycle, otherwise) =>
    arrivalBy(log, now, driving, status, stop =>
      (stop.rule === 'cycle' ? forCycle : otherwise)(stop),
    );
  return [recap, ({ restartAt }) => restartAt].flatMap(forCycle => [
    by('OFF', forCycle, wholeRest),
    ...(split
      ? [120, 180].map(short => by('SB', forCycle, splitRest(short)))
      : []),
  ]);
}
