import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dateAt } from '../../../domain/calendar';
import { dutyOf } from '../../../domain/duty';
import { claimOptions, type JudgedClaim } from '../../../domain/hours/claims';
import { splitStanding } from '../../../domain/hours/splitClaim';
import { entryInForce, hoursOf } from '../../../domain/log';
import { minuteOf } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import { useAnnounceChange } from '../../../shared/hooks/useAnnounceChange';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useDay } from '../../../shared/hooks/useDay';
import { useFormat, useWhen } from '../../../shared/hooks/useFormat';
import { useActions, useDriver } from '../../../store/hooks';
import { ClaimCard } from '../components/ClaimCard';
import { useMakeClaim } from '../hooks/useMakeClaim';
import { describeDebt } from '../hooks/useSplitNotice';

export function ExceptionsScreen({
  route,
  navigation,
}: RouteProps<'Exceptions'>): ReactElement {
  const { at } = route.params;
  const { t } = useTranslation();
  const [format, when] = [useFormat(), useWhen()];
  const { profile } = useDriver();
  const { attempt } = useSingleAttempt();
  const { withdrawClaim } = useActions();
  const [makeClaim, announce] = [useMakeClaim(), useAnnounceChange()];
  const query = useDay(dateAt(profile, at));
  if (!query.data) {
    return <PendingScreen title={t('claims.title')} query={query} />;
  }
  const { page, log, now } = query.data;
  const entry = entryInForce(log.entries, at);
  const hours = hoursOf(log);
  const { options, lastSixteenHourDay, isCurrentShift } = claimOptions(
    hours,
    at,
    now,
  );
  const split = isCurrentShift ? splitStanding(hours, now) : null;
  const notes = {
    adverse: null,
    split: split && describeDebt(split, t),
    sixteen: lastSixteenHourDay
      ? t('claims.lastUsed', { date: format.date(lastSixteenHourDay) })
      : t('claims.notUsed'),
  };

  async function withdraw(claim: JudgedClaim): Promise<void> {
    announce(
      t('claims.withdrawn'),
      await withdrawClaim(entryInForce(log.entries, claim.at)!, claim.kind),
    );
  }

  return (
    <Screen
      title={t('claims.title')}
      subtitle={
        entry &&
        t('claims.forEntry', {
          duty: t(`duty.${dutyOf(entry)}`),
          time: when(minuteOf(entry.startAt)),
        })
      }
    >
      <Note>{t(options.length > 0 ? 'claims.intro' : 'claims.none')}</Note>
      {entry &&
        options.map(option => (
          <ClaimCard
            key={option.kind}
            page={page}
            option={option}
            note={notes[option.kind]}
            onClaim={reason =>
              attempt(async () => {
                await makeClaim(entry, { kind: option.kind, reason });
                navigation.goBack();
              })
            }
            onWithdraw={claim => attempt(() => withdraw(claim))}
          />
        ))}
    </Screen>
  );
}
