import { isRest } from '../duty';
import type { Minute } from '../time';
import type { Clocks } from './clocks';
import { WARNING_LEAD, type Rule } from './ruleBooks';

export interface PlannedReminder {
  rule: Rule;
  firesAt: Minute;
  limitAt: Minute;
  /** The limit itself, with whatever a claim adds. */
  limit: number;
  /** A reminder during rest must wake nobody. */
  silent: boolean;
}

export interface ReminderPlan {
  ahead: PlannedReminder[];
  /** Their time has come but their limit hasn't, so a late one is still true. */
  due: PlannedReminder[];
}

export function planReminders(
  clocks: Clocks,
  now: Minute,
  isWanted: (rule: Rule) => boolean = () => true,
): ReminderPlan {
  const reminders = clocks.runOuts
    .filter(({ rule }) => isWanted(rule))
    .map(({ rule, at }) => ({
      rule,
      firesAt: at - WARNING_LEAD,
      limitAt: at,
      limit: clocks.readings[rule]!.limit,
      silent: isRest(clocks.status),
    }));
  return {
    ahead: reminders.filter(({ firesAt }) => firesAt > now),
    due: reminders.filter(({ firesAt }) => firesAt <= now),
  };
}
