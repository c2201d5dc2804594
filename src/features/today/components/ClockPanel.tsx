import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Clocks } from '../../../domain/hours/clocks';
import { RESTART_REST, RULES } from '../../../domain/hours/limits';
import { formatDuration, HOUR } from '../../../domain/time';
import { AppText, Note } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { SPACE } from '../../../shared/constants/tokens';
import { useFormat, useWhen } from '../../../shared/hooks/useFormat';
import { useClocks } from '../../../store/hooks';
import { URGENCY_LOOK } from '../utils/urgencyLook';
import { ClockCard } from './ClockCard';

function RestLines({ clocks }: { clocks: Clocks }): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const { breakEndsAt, restEndsAt, restart } = clocks;
  const lines = [
    breakEndsAt !== null &&
      t('headline.breakEnds', { time: when(breakEndsAt) }),
    restEndsAt !== null && t('headline.restEnds', { time: when(restEndsAt) }),
    restart !== null &&
      t('headline.restart', {
        time: formatDuration(restart).padStart(5, '0'),
        goal: formatDuration(RESTART_REST),
      }),
  ];
  return (
    <>
      {lines.map(
        (line, index) =>
          line && (
            <AppText
              key={index}
              variant="smallStrong"
              color="accentText"
              room="tight"
            >
              {line}
            </AppText>
          ),
      )}
    </>
  );
}

function Headline({ clocks }: { clocks: Clocks }): ReactElement {
  const { t } = useTranslation();
  const { inWords } = useFormat();
  const when = useWhen();
  const { minutes, until, rule, urgency } = clocks.canDrive;
  const look = URGENCY_LOOK[urgency];
  const hours = clocks.readings.cycle.limit / HOUR;
  const title = (time: string): string => t(`headline.${urgency}`, { time });
  return (
    <Card featured tone={look.border} style={styles.headline} testID="headline">
      <Row>
        {look.icon && <Icon name={look.icon} color={look.text} />}
        <AppText
          role="heading"
          aria-label={title(inWords(minutes))}
          variant="figure"
          color={look.text}
          room="fixed"
          fill
        >
          {title(formatDuration(minutes))}
        </AppText>
      </Row>
      <Note room="tight">
        {urgency === 'out'
          ? t(`headline.reached.${rule}`, { hours })
          : t(`headline.until.${rule}`, { hours, time: when(until) })}
        {clocks.withoutPairing && ` ${t('violations.withoutPairing')}`}
      </Note>
      <RestLines clocks={clocks} />
    </Card>
  );
}

/** The part of Today that follows the clock. */
export function ClockPanel(): ReactElement {
  const navigation = useNavigation();
  const clocks = useClocks();
  return (
    <>
      <Row gap="xs" align="stretch">
        {RULES.map(rule => (
          <ClockCard
            key={rule}
            rule={rule}
            reading={clocks.readings[rule]}
            onPress={
              rule === 'cycle' ? () => navigation.navigate('Recap') : undefined
            }
          />
        ))}
      </Row>
      <Headline clocks={clocks} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 0, paddingHorizontal: 12, paddingVertical: SPACE.sm },
});
