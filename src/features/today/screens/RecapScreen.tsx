import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cycleRecap, type CycleRecap } from '../../../domain/hours/recap';
import { sum } from '../../../domain/lists';
import { hoursOf } from '../../../domain/log';
import { addDays, formatDuration } from '../../../domain/time';
import { AppText, Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card, ListCard, Section } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { ProgressPill } from '../../../shared/components/ProgressPill';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import { useFormat, useWhen } from '../../../shared/hooks/useFormat';
import { useClocks, useNow, useRecentLog } from '../../../store/hooks';
import { URGENCY_LOOK } from '../utils/urgencyLook';

function Hours({
  minutes,
  sign = '',
}: {
  minutes: number;
  sign?: string;
}): ReactElement {
  return (
    <AppText variant="title" color={minutes > 0 ? 'text' : 'secondary'}>
      {sign + formatDuration(minutes)}
    </AppText>
  );
}

export function RecapScreen({ navigation }: RouteProps<'Recap'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const when = useWhen();
  const log = useRecentLog();
  const { readings, restart } = useClocks();
  const { days, midnights, restartEndsAt } = cycleRecap(hoursOf(log), useNow());
  const { limit, remaining, urgency } = readings.cycle;
  const look = URGENCY_LOOK[urgency];

  function explain({
    worked,
    counted,
    priorMinutes,
  }: CycleRecap['days'][number]): string | undefined {
    if (counted < worked) {
      return t('recap.cleared');
    }
    return priorMinutes ? t('recap.priorHours') : undefined;
  }

  return (
    <Screen
      title={t('recap.title')}
      subtitle={t('rules.cycleName')}
      footer={
        <Button
          kind="secondary"
          icon="map-marker-distance"
          label={t('plan.title')}
          onPress={() => navigation.navigate('Plan')}
        />
      }
    >
      <Card featured tone={look.border}>
        <AppText variant="label" color="secondary">
          {t('recap.left')}
        </AppText>
        <AppText variant="hero" color={look.text}>
          {formatDuration(remaining)}
        </AppText>
        <ProgressPill fraction={remaining / limit} color={look.bar} />
        <Note>
          {t('recap.used', {
            used: formatDuration(sum(days.map(({ counted }) => counted))),
            limit: formatDuration(limit),
          })}
        </Note>
      </Card>
      <Banner
        icon="restart"
        message={t(
          restart === null ? 'recap.restartNow' : 'recap.restartUnderWay',
          { time: when(restartEndsAt) },
        )}
      />
      <Section title={t('recap.days')}>
        <ListCard>
          {days.map(day => (
            <ListRow
              key={day.date}
              title={format.date(day.date)}
              detail={explain(day)}
              trailing={<Hours minutes={day.worked} />}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('recap.midnights')}>
        <ListCard>
          {midnights.map(({ date, comesBack, available }, index) => (
            <ListRow
              key={date}
              title={
                index === 0
                  ? t('recap.tonight')
                  : t('recap.night', { date: format.date(addDays(date, -1)) })
              }
              detail={t('recap.available', {
                hours: formatDuration(available),
              })}
              trailing={<Hours minutes={comesBack} sign="+" />}
            />
          ))}
        </ListCard>
        <Note>{t('recap.assumption')}</Note>
      </Section>
    </Screen>
  );
}
