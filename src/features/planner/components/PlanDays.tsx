import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dateAt, formatTime } from '../../../domain/calendar';
import { sketchDay } from '../../../domain/day/sketch';
import { rowOf } from '../../../domain/edits/fillIn';
import { lengthOf } from '../../../domain/hours/stretches';
import { entriesThrough } from '../../../domain/log';
import type { Plan, Step } from '../../../domain/plan/plan';
import { datesThrough, formatDuration, HOUR } from '../../../domain/time';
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
}: {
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

  function describe(step: Step): string {
    const miles = Math.round((lengthOf(step) * mph) / HOUR);
    return [
      t(`plan.steps.${step.kind}`),
      step.kind === 'drive' && t('days.miles', { miles }),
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
