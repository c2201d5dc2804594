import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  berthDebt,
  splitStanding,
  type SplitStanding,
} from '../../../domain/hours/splitClaim';
import { lengthOf } from '../../../domain/hours/stretches';
import { entryInForce, hoursOf, usesSleeper } from '../../../domain/log';
import { formatDuration } from '../../../domain/time';
import type { Notice } from '../../../shared/components/Banner';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useCurrentEntry, useNow, useRecentLog } from '../../../store/hooks';
import { useMakeClaim } from './useMakeClaim';

export function describeDebt(
  { owedBerth }: SplitStanding,
  t: TFunction,
): string {
  return owedBerth > 0
    ? t('split.owes', { berth: formatDuration(owedBerth) })
    : t('split.owesNothing');
}

/** Offers the split claim to a driver who uses the Sleeper, and then keeps what it owes in view. */
export function useSplitNotice(onSleeper: () => void): Notice | null {
  const { t } = useTranslation();
  const { attempt } = useSingleAttempt();
  const [makeClaim, when] = [useMakeClaim(), useWhen()];
  const [log, now, current] = [useRecentLog(), useNow(), useCurrentEntry()];
  const split = useMemo(() => splitStanding(hoursOf(log), now), [log, now]);
  const restEntry = split && entryInForce(log.entries, split.rest.to - 1);
  const debt = useMemo(() => berthDebt(hoursOf(log), now), [log, now]);
  const missing = (berth: number): Notice => ({
    icon: 'bed-outline',
    tone: debt ? 'danger' : 'warning',
    message: t('split.missing', { berth: formatDuration(berth) }),
    action: { label: t('split.logSleeper'), onPress: onSleeper },
  });
  if (debt?.paidAt) {
    return {
      icon: 'bed-outline',
      tone: debt.shift.closed ? 'danger' : 'info',
      message: t('split.stayUntil', { time: when(debt.paidAt) }),
    };
  }
  if (debt && current?.status === 'OFF') {
    return missing(debt.minutes);
  }
  if (!split || !restEntry) {
    return null;
  }
  const { claimed, rest, windowLeft, owedBerth, reliedOn } = split;
  if (!claimed) {
    const offer = t('split.offer', {
      rest: formatDuration(lengthOf(rest)),
      window: formatDuration(windowLeft),
    });
    // A driver who is asleep, or has no driving left, has no use for more window.
    const useful =
      usesSleeper(log) &&
      (reliedOn || (split.driveLeft > 0 && current?.status !== 'SB'));
    return useful
      ? {
          icon: 'bed-outline',
          message: `${offer} ${describeDebt(split, t)}`,
          action: {
            label: t('split.take'),
            onPress: () =>
              attempt(() => makeClaim(restEntry, { kind: 'split' })),
          },
        }
      : null;
  }
  if (owedBerth === 0) {
    return null;
  }
  return current?.status === 'OFF' && rest.to < now
    ? missing(owedBerth)
    : { icon: 'bed-outline', message: describeDebt(split, t) };
}
