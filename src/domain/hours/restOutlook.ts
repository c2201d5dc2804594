import { dateAt, dayEnd, rulesOn } from '../calendar';
import { isRest } from '../duty';
import { addDays, HOUR, type Minute } from '../time';
import { drivingAllowed, logUntil } from './clocks';
import { countCycle, cycleAfter, type CycleCount } from './cycle';
import { dailyClocksOf, restMilestones } from './dailyClocks';
import { RULE_BOOKS } from './ruleBooks';
import { ledgerOf } from './shifts';
import { berthDebt } from './splitClaim';
import type { HoursLog } from './stretches';

/** If the rest goes on until `at`, the driver can drive `minutes`. */
export interface RestGain {
  at: Minute;
  minutes: number;
}

/** The times at which a rest may give cycle hours back: each midnight, and last the restart. */
export function cycleMilestones({
  at,
  rested,
  rules,
  calendar,
  date,
}: CycleCount): Minute[] {
  const restartAt = at - rested + rules.restartHours * HOUR;
  return [
    ...[date, addDays(date, 1)].map(day => dayEnd(calendar, day)),
    restartAt,
  ].filter(time => time > at && time <= restartAt);
}

/** Each time at which the rest under way gives more driving than before. Empty if it gives none. */
export function restOutlook(wholeLog: HoursLog, now: Minute): RestGain[] {
  const log = logUntil(wholeLog, now);
  const status = log.changes.at(-1)?.status;
  if (!status || !isRest(status)) {
    return [];
  }
  const rules = rulesOn(log.profile, dateAt(log.profile, now));
  const ledger = ledgerOf(log, RULE_BOOKS[rules.book], now);
  const cycle = countCycle(log, rules, ledger.stretches, now);
  // Leaving the Sleeper before an owed berth is complete is never advised.
  const earliest = berthDebt(log, now)?.paidAt ?? now;
  const times = [
    now,
    ...[
      earliest,
      ...restMilestones(log, ledger),
      ...cycleMilestones(cycle),
    ].filter(at => at >= earliest),
  ].sort((a, b) => a - b);

  const gains: RestGain[] = [];
  for (const at of times) {
    const then = ledgerOf(log, ledger.book, at);
    const minutes = drivingAllowed(
      then,
      dailyClocksOf(then),
      cycleAfter(cycle, status, at),
    ).withBreaks;
    if (minutes > (gains.at(-1)?.minutes ?? -1)) {
      gains.push({ at, minutes });
    }
  }
  return gains.slice(1);
}
