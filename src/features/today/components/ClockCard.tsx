import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClockReading } from '../../../domain/hours/clocks';
import { figureFor, type Rule } from '../../../domain/hours/ruleBooks';
import { formatDuration } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { useCardSurface } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { ProgressPill } from '../../../shared/components/ProgressPill';
import { SPACE } from '../../../shared/constants/tokens';
import { useColors } from '../../../shared/hooks/useColors';
import { useFormat } from '../../../shared/hooks/useFormat';
import { URGENCY_LOOK } from '../utils/urgencyLook';
import { CardButton } from './CardButton';

interface ClockCardProps {
  rule: Rule;
  reading: ClockReading;
  onPress?(): void;
}

export function ClockCard({
  rule,
  reading,
  onPress,
}: ClockCardProps): ReactElement {
  const { t } = useTranslation();
  const { inWords } = useFormat();
  const { limit, remaining, overBy, urgency, waived } = reading;
  const look = URGENCY_LOOK[urgency];
  const dueNow = rule === 'break' && remaining === 0 && !waived;
  const spoken = [
    dueNow
      ? t('clocks.breakDueSpoken')
      : t(`clocks.spoken.${rule}`, {
          time: inWords(remaining),
          ...figureFor({ rule, limit }),
        }),
    overBy > 0 && t('clocks.overBySpoken', { time: inWords(overBy) }),
    waived && t('clocks.waived'),
  ];
  const borderColor = useColors()[look.border];

  return (
    <View style={[useCardSurface(), styles.card, { borderColor }]}>
      <View
        accessible
        role="timer"
        testID={`clock-${rule}`}
        aria-label={spoken.filter(Boolean).join(', ')}
        style={styles.face}
      >
        <Row gap="none">
          <AppText variant="label" color="secondary" room="fixed">
            {t(`clocks.names.${rule}`)}
          </AppText>
          {onPress && (
            <Icon name="chevron-right" size={14} color="accentText" />
          )}
        </Row>
        <View style={styles.figure}>
          <AppText
            testID="clock-figure"
            variant={dueNow ? 'strong' : 'figure'}
            color={look.text}
            room="fixed"
            numberOfLines={1}
          >
            {dueNow ? t('clocks.dueNow') : formatDuration(remaining)}
          </AppText>
        </View>
        <View style={styles.bar}>
          <ProgressPill
            fraction={urgency === 'out' ? 1 : remaining / limit}
            color={look.bar}
          />
        </View>
        <Row gap="xs">
          {look.icon && overBy === 0 && (
            <Icon name={look.icon} size={14} color={look.text} />
          )}
          <AppText
            variant="caption"
            color={overBy > 0 ? look.text : 'secondary'}
            room="fixed"
            centered
          >
            {overBy > 0
              ? t('clocks.overBy', { time: formatDuration(overBy) })
              : t(waived ? 'clocks.waived' : 'clocks.of', {
                  limit: formatDuration(limit),
                })}
          </AppText>
        </Row>
      </View>
      {onPress && (
        <CardButton
          label={
            rule === 'cycle'
              ? t('recap.title')
              : t('counting.open', { clock: t(`clocks.names.${rule}`) })
          }
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, overflow: 'hidden' },
  face: { alignItems: 'center', paddingVertical: SPACE.sm },
  figure: { height: 30, justifyContent: 'center' },
  bar: {
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
});
