import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dateAt, formatTime } from '../../../domain/calendar';
import { sketchDay } from '../../../domain/day/sketch';
import { rowOf } from '../../../domain/edits/fillIn';
import { lengthOf } from '../../../domain/hours/stretches';
import { sum } from '../../../domain/lists';
import { entriesThrough } from '../../../domain/log';
import type { Plan, Step } from '../../../domain/plan/plan';
import {
  datesThrough,
  formatDuration,
  HOUR,
  type Minute,
} from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Card, SectionTitle } from '../../../shared/components/Card';
import { DayGraph } from '../../../shared/components/DayGraph';
import { Row } from '../../../shared/components/Layout';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useNow, useRecentLog } from '../../../store/hooks';

/** The stops in order, each day's under its graph. */
export function PlanDays({
  plan: { steps, changes, arrival },
  mph,
  miles: distance,
}: {
  miles: number;
  plan: Plan;
  mph: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    entries,
    driver: { profile },
  } = useRecentLog();
  const drawn = [
    ...entriesThrough(entries, useNow()).map(rowOf),
    ...changes.map(({ at, status }) => ({ at, duty: status })),
  ];

  const milesBy = (at: Minute): number => {
    const driven = steps.filter(({ kind, to }) => kind === 'drive' && to <= at);
    return Math.min(
      distance,
      Math.round((sum(driven.map(lengthOf)) * mph) / HOUR),
    );
  };
  const splits =
    steps.some(({ kind }) => kind === 'split') ||
    changes.some(({ claims }) => claims);

  function describe(step: Step): string {
    const miles = milesBy(step.to) - milesBy(step.from);
    return [
      t(`plan.steps.${step.kind}`),
      step.kind === 'drive' && t('days.miles', { miles }),
      splits && step.status === 'SB' && `(${t('duty.SB')})`,
    ]
      .filter(Boolean)
      .join(' ');
  }

  return (
    <>
      {datesThrough(
        dateAt(profile, steps[0]!.from),
        dateAt(profile, arrival - 1),
      ).map(date => (
        <Card key={date} style={styles.day}>
          <SectionTitle>{format.date(date)}</SectionTitle>
          <DayGraph page={sketchDay(profile, date, drawn, arrival)} />
          {steps
            .filter(({ from }) => dateAt(profile, from) === date)
            .map(step => (
              <Row
                key={step.from}
                accessible
                testID="plan-step"
                align="flex-start"
              >
                <AppText variant="time" room="tight" style={styles.time}>
                  {formatTime(profile.homeTz, step.from)}
                </AppText>
                <AppText
                  variant="smallStrong"
                  color={DUTY_LOOK[step.status].color}
                  room="tight"
                  fill
                >
                  {describe(step)}
                </AppText>
                <AppText variant="time" room="tight">
                  {formatDuration(lengthOf(step))}
                </AppText>
              </Row>
            ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  day: { padding: 12 },
  time: { minWidth: 72 },
});
