import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hoursOf, usesSleeper } from '../../../domain/log';
import { onArrival } from '../../../domain/plan/arrival';
import { drivingTime, planLoad, USUAL_MPH } from '../../../domain/plan/plan';
import { formatDuration } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Layout';
import { Screen } from '../../../shared/components/Screen';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useDraft } from '../../../shared/hooks/useDraft';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useActions, useNow, useRecentLog } from '../../../store/hooks';
import { Answer } from '../components/Answer';
import { LoadFields } from '../components/LoadFields';
import { OnArrival } from '../components/OnArrival';
import { PlanDays } from '../components/PlanDays';
import { loadSchema, resumedLoad, type TypedLoad } from '../utils/loadSchema';

function Planner({ kept }: { kept: TypedLoad | null }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const { keepDraft } = useActions();
  const [log, now] = [useRecentLog(), useNow()];
  const { profile } = log.driver;
  const schema = useMemo(() => loadSchema(profile), [profile]);
  const form = useZodForm(schema, resumedLoad(kept, profile, now));
  const { watch, trigger } = form;
  useEffect(() => {
    void trigger();
    return watch(typed => {
      void trigger();
      void keepDraft('plan', typed);
    }).unsubscribe;
  }, [keepDraft, trigger, watch]);
  const [wantsSplits, setWantsSplits] = useState(true);

  const load = schema.safeParse(watch()).data;
  const {
    miles = 0,
    mph = USUAL_MPH,
    preTrip = 0,
    dock = 0,
    deadline,
  } = load ?? {};
  const departure = Math.max(now, load?.departure ?? now);
  const plans = useMemo(
    () =>
      miles > 0
        ? planLoad(hoursOf(log), now, {
            driving: drivingTime(miles, mph),
            departure,
            preTrip,
            dock,
            split: usesSleeper(log),
          })
        : null,
    [departure, dock, log, miles, mph, now, preTrip],
  );
  const plan = plans && ((wantsSplits && plans.split) || plans.whole);
  const arrival = plan && onArrival(hoursOf(log), now, plan);

  return (
    <Screen
      title={t('plan.title')}
      subtitle={t('entry.homeTime')}
      pinned={
        <Answer
          plan={plan}
          deadline={deadline}
          prompt={t(load ? 'plan.prompt' : 'plan.checkFields')}
        />
      }
    >
      <FormProvider {...form}>
        <LoadFields departure={departure} />
      </FormProvider>
      {plans?.split && (
        <Row wrap gap="xs" role="radiogroup" aria-label={t('plan.title')}>
          <Chip
            label={t('plan.withSplits', {
              time: formatDuration(plans.whole.arrival - plans.split.arrival),
            })}
            chosen={wantsSplits}
            onPress={() => setWantsSplits(true)}
          />
          <Chip
            label={t('plan.wholeRests')}
            chosen={!wantsSplits}
            onPress={() => setWantsSplits(false)}
          />
        </Row>
      )}
      {plan?.changes.some(({ claims }) => claims) && (
        <Banner
          icon="bed-outline"
          tone="warning"
          message={t('plan.needsClaim')}
        />
      )}
      {arrival?.owed && (
        <Banner
          icon="bed-outline"
          tone={arrival.owed.binding ? 'warning' : 'info'}
          message={t(
            `plan.owes.${
              arrival.owed.binding
                ? 'binding'
                : arrival.owed.inBerth
                ? 'berth'
                : 'rest'
            }`,
            { time: formatDuration(arrival.owed.minutes) },
          )}
        />
      )}
      {plan && arrival && (
        <>
          <Note>
            {departure > now
              ? t('plan.supposesRest', { time: when(departure) })
              : t('plan.supposesNow')}
          </Note>
          <PlanDays plan={plan} miles={miles} mph={mph} />
          <OnArrival clocks={arrival.clocks} />
          <Note>{t('plan.notInLog')}</Note>
        </>
      )}
    </Screen>
  );
}

export function PlanScreen(): ReactElement {
  const { t } = useTranslation();
  const kept = useDraft<TypedLoad>('plan');
  return kept === undefined ? (
    <Screen title={t('plan.title')} />
  ) : (
    <Planner kept={kept} />
  );
}
