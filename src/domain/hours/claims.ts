import { dateAt, rulesOn } from '../calendar';
import type { Claim } from '../records';
import type { LogDate, Minute } from '../time';
import { logUntil } from './clocks';
import { CLAIM_KINDS, RULE_BOOKS, type ClaimKind } from './ruleBooks';
import { ledgerOf, shiftAt, type Ledger } from './shifts';
import {
  sixteenHourStanding,
  type SixteenHourObstacle,
} from './sixteenHourDay';
import type { HoursLog, StatusChange } from './stretches';

export type ClaimObstacle = SixteenHourObstacle | 'notOffered' | 'noShift';

export interface JudgedClaim extends Claim {
  at: Minute;
  voidBecause: ClaimObstacle | null;
}

function claimObstacle(
  ledger: Ledger,
  kind: ClaimKind,
  at: Minute,
): ClaimObstacle | null {
  const shift = shiftAt(ledger.shifts, at);
  if (!ledger.book.sections[kind] || !shift) {
    return shift ? 'notOffered' : 'noShift';
  }
  return kind === 'sixteen'
    ? sixteenHourStanding(ledger, shift).voidBecause
    : null;
}

export function judgeClaims(
  ledger: Ledger,
  changes: StatusChange[],
): JudgedClaim[] {
  return changes.flatMap(({ at, claims = [] }) =>
    claims.map(claim => ({
      ...claim,
      at,
      voidBecause: claimObstacle(ledger, claim.kind, at),
    })),
  );
}

export interface ClaimOption {
  kind: ClaimKind;
  /** Those already made for the shift. */
  made: JudgedClaim[];
  obstacle: ClaimObstacle | null;
  canMake: boolean;
}

/** What has been claimed, and what can be, for the shift at `at`. */
export function claimOptions(
  log: HoursLog,
  at: Minute,
  now: Minute,
): {
  options: ClaimOption[];
  lastSixteenHourDay: LogDate | null;
  isCurrentShift: boolean;
} {
  const ledger = ledgerOf(
    log,
    RULE_BOOKS[rulesOn(log.profile, dateAt(log.profile, at)).book],
    now,
  );
  const shift = shiftAt(ledger.shifts, at);
  const claims = judgeClaims(
    ledger,
    log.changes.filter(change => shiftAt(ledger.shifts, change.at) === shift),
  );
  const lastUsedAt = shift && sixteenHourStanding(ledger, shift).lastUsedAt;
  const options = CLAIM_KINDS.map(kind => {
    const made = claims.filter(claim => claim.kind === kind);
    const obstacle = claimObstacle(ledger, kind, at);
    // Adverse conditions count from their own entry, so they can be claimed at another.
    const covered =
      kind === 'adverse'
        ? made.some(claim => claim.at === logUntil(log, at).changes.at(-1)?.at)
        : made.length > 0;
    return { kind, made, obstacle, canMake: !obstacle && !covered };
  });
  return {
    options: options.filter(
      ({ kind, made }) => ledger.book.sections[kind] || made.length > 0,
    ),
    lastSixteenHourDay: lastUsedAt ? dateAt(log.profile, lastUsedAt) : null,
    isCurrentShift: shift === ledger.shifts.at(-1),
  };
}
