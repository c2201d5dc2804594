import { dutyOf, isRest } from '../duty';
import type { Log } from '../log';
import { Refusal } from '../refusal';
import { isoOf, type LogDate, type Minute } from '../time';
import { addEntry, editEntry, type EditContext } from './entries';

export interface StatementInput {
  restBeganAt: Minute;
  location: string;
  minutesWorked: Record<LogDate, number>;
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
    entries.some(({ startAt }) => startAt === statement.restBeganAt);
  if (holdsFirstEntry(before) && !holdsFirstEntry(after)) {
    throw new Refusal('belongsToStatement');
  }
  if (after.entries[0] && after.entries[0].startAt < statement.restBeganAt) {
    throw new Refusal('beforeStatement');
  }
}
