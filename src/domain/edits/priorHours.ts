import { dateAt, rulesOn } from '../calendar';
import { dutyOf, isRest, isWork } from '../duty';
import { RULE_BOOKS, type HoursRules } from '../hours/ruleBooks';
import type { Log } from '../log';
import type { PriorHours } from '../records';
import { Refusal } from '../refusal';
import { isoOf, minuteOf, type LogDate, type Minute } from '../time';
import { addEntry, editEntry, type EditContext } from './entries';

export interface PriorHoursInput {
  restBeganAt: Minute;
  location: string;
  minutesWorked: Record<LogDate, number>;
}

/** Only a rest that refilled the daily clocks can start the log, since they start full. */
export function isFullRest(
  { book }: HoursRules,
  began: Minute,
  until: Minute,
): boolean {
  return until - began >= RULE_BOOKS[book].dailyRest;
}

function opensWithFullRest(
  { driver: { profile }, entries }: Log,
  began: Minute,
  now: Minute,
): boolean {
  const work = entries.find(({ status }) => isWork(status));
  return isFullRest(
    rulesOn(profile, dateAt(profile, began)),
    began,
    work ? minuteOf(work.startAt) : now,
  );
}

/** `log` must start at the first entry, the opening rest, which this makes or moves. */
export function setPriorHours(
  log: Log,
  { restBeganAt: at, location, minutesWorked }: PriorHoursInput,
  context: EditContext,
): Log {
  const restBeganAt = isoOf(at);
  const [first, second] = log.entries;
  const owned =
    first &&
    isRest(first.status) &&
    [log.driver.priorHours?.restBeganAt, restBeganAt].includes(first.startAt);
  const next = owned ? second : first;
  if (next && next.startAt <= restBeganAt) {
    throw new Refusal('restAfterFirstEntry');
  }
  if (!opensWithFullRest(log, at, context.now)) {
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
  const old = log.driver.priorHours;
  const asText = (minutes: PriorHours['minutesWorked']): string =>
    Object.entries(minutes).sort().join();
  const same =
    old?.restBeganAt === restBeganAt &&
    asText(old.minutesWorked) === asText(minutesWorked);
  const priorHours = {
    restBeganAt,
    minutesWorked,
    signed: same ? old.signed : undefined,
  };
  return { ...edited.log, driver: { ...log.driver, priorHours } };
}

/** The first entry stays, as an ordinary one. */
export function removePriorHours(log: Log): Log {
  return { ...log, driver: { ...log.driver, priorHours: undefined } };
}

/** The opening rest moves only with the prior hours. Nothing goes before it, and it stays a daily rest. */
export function guardPriorHours(before: Log, after: Log): void {
  const { priorHours } = after.driver;
  if (!priorHours || priorHours !== before.driver.priorHours) {
    return;
  }
  const holdsFirstEntry = ({ entries }: Log): boolean =>
    entries.some(
      ({ startAt, status }) =>
        startAt === priorHours.restBeganAt && isRest(status),
    );
  if (holdsFirstEntry(before) && !holdsFirstEntry(after)) {
    throw new Refusal('isOpeningRest');
  }
  if (after.entries[0] && after.entries[0].startAt < priorHours.restBeganAt) {
    throw new Refusal('beforeOpeningRest');
  }
  const began = minuteOf(priorHours.restBeganAt);
  if (
    opensWithFullRest(before, began, Infinity) &&
    !opensWithFullRest(after, began, Infinity)
  ) {
    throw new Refusal('restTooShort');
  }
}
