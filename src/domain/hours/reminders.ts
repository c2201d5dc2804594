import { isRest } from '../duty';
import type { Minute } from '../time';
import type { Clocks } from './clocks';
import { WARNING_LEAD, type Rule } from './ruleBooks';

export interface PlannedReminder {
  /** New with each change of status, so that driving on warns again. */
  id: string;
  rule: Rule;
  /** If this has passed and the reminder wasn't given, it is given at once. */
  firesAt: Minute;
  limitAt: Minute;
  /** The limit itself, with whatever a claim adds. */
  limit: number;
  /** A reminder during rest must wake nobody. */
  silent: boolean;
}

/** A reminder `lead` minutes before each limit that is still ahead, and one for driving begun with no time left. */
export function planReminders(
  { runOuts, readings, status, statusSince, canDrive }: Clocks,
  now: Minute,
  lead: number = WARNING_LEAD,
): PlannedReminder[] {
  const beganWithNone =
    status === 'D' &&
    canDrive.minutes === 0 &&
    readings[canDrive.rule]!.overBy >= now - statusSince;
  return [
    ...runOuts,
    ...(beganWithNone ? [{ rule: canDrive.rule, at: statusSince }] : []),
  ].map(({ rule, at }) => ({
    id: `${rule}-${at - lead}-${status}-${statusSince}`,
    rule,
    firesAt: at - lead,
    limitAt: at,
    limit: readings[rule]!.limit,
    silent: isRest(status),
  }));
}
