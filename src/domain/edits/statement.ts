import { dutyOf, isRest, isWork } from '../duty';
import { DAILY_REST } from '../hours/limits';
import type { Log } from '../log';
import { Refusal } from '../refusal';
import { isoOf, minuteOf, type LogDate, type Minute } from '../time';
import { addEntry, editEntry, type EditContext } from './entries';

export interface StatementInput {
  restBeganAt: Minute;
  location: string;
  minutesWorked: Record<LogDate, number>;
}

/** Only a rest that refilled the daily clocks can start the log, since they start full. */
export function isFullRest(began: Minute, until: Minute): boolean {
  return until - began >= DAILY_REST;
}

/** `log` must start at the first entry, which the statement makes or moves. */
export function setStatement(
  log: Log,
  { restBeganAt: at, location, minutesWorked }: StatementInput,
  context: EditContext,
): Log {
  const restBeganAt = isoOf(at);
  const [first, second] = log.entries;
  const owned =
    first &&
    isRest(first.status) &&
    [log.driver.statement?.restBeganAt, restBeganAt].includes(first.startAt);
  const next = owned ? second : first;
  if (next && next.startAt <= restBeganAt) {
    throw new Refusal('restAfterFirstEntry');
  }
  const work = log.entries.find(({ status }) => isWork(status));
  if (!isFullRest(at, work ? minuteOf(work.startAt) : context.now)) {
    throw new Refusal('restTooShort');
  }
  const edited = owned
    ? editEntry(
        log,
        first.id,
        { ...first, at, duty: dutyOf(first), location },
        context,
      )
    : addEntry(log, { at, duty: 'OFF', location, remark: '' }, context);
  return {
    ...edited.log,
    driver: { ...log.driver, statement: { restBeganAt, minutesWorked } },
  };
}

/** The first entry stays, as an ordinary one. */
export function removeStatement(log: Log): Log {
  return { ...log, driver: { ...log.driver, statement: undefined } };
}

/** The first entry moves only with the statement, and nothing goes before it. */
export function guardStatement(before: Log, after: Log): void {
  const { statement } = after.driver;
  if (!statement || statement !== before.driver.statement) {
    return;
  }
  const holdsFirstEntry = ({ entries }: Log): boolean =>
    entries.some(
      ({ startAt, status }) =>
        startAt === statement.restBeganAt && isRest(status),
    );
  if (holdsFirstEntry(before) && !holdsFirstEntry(after)) {
    throw new Refusal('belongsToStatement');
  }
  if (after.entries[0] && after.entries[0].startAt < statement.restBeganAt) {
    throw new Refusal('beforeStatement');
  }
}
