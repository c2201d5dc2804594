import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayPage } from '../../../domain/day/dayPage';
import { violationsDuring } from '../../../domain/day/pageFacts';
import type { Segment } from '../../../domain/day/segments';
import { figureFor } from '../../../domain/hours/ruleBooks';
import { formatDuration } from '../../../domain/time';
import { timeOn } from '../../../i18n/describeHours';
import { AppText, Note } from '../../../shared/components/AppText';
import { Pill } from '../../../shared/components/Chip';
import { Tappable } from '../../../shared/components/Tappable';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { SPACE } from '../../../shared/constants/tokens';
import { LABELS_START } from '../utils/columns';
import { exceptionNotes } from '../utils/exceptionNotes';

interface SegmentLabelProps {
  page: DayPage;
  segment: Segment;
  top: number;
  onPress(): void;
  onHeight(height: number): void;
}

/** All that the log says about one stretch of the day, beside the strip. */
export function SegmentLabel({
  page,
  segment,
  top,
  onPress,
  onHeight,
}: SegmentLabelProps): ReactElement {
  const { t } = useTranslation();
  const { entry, from, to } = segment;
  const name =
    segment.kind === 'logged'
      ? t(`duty.${segment.line}`)
      : t(`day.${segment.kind}`);
  const written = [
    entry?.location,
    entry?.special !== 'none' && entry?.special,
    entry?.remark,
  ]
    .filter(Boolean)
    .join(' · ');
  const notes = [
    ...(entry?.locationCopiedBy === 'voice'
      ? [t('timeline.confirmLocation')]
      : []),
    ...exceptionNotes(page, segment, t),
  ];
  const content = (
    <>
      <AppText variant="time" room="tight">
        {`${timeOn(page, from, t)} `}
        <AppText
          variant="smallStrong"
          color={entry ? DUTY_LOOK[entry.status].color : 'secondary'}
          room="tight"
        >
          {`${name} · ${formatDuration(to - from)}`}
        </AppText>
      </AppText>
      {!!written && <Note room="tight">{written}</Note>}
      {violationsDuring(page, segment).map(violation => (
        <Pill
          key={violation.rule + violation.from}
          icon="alert-octagon"
          color="overText"
          label={t('violations.chip', {
            rule: t(`limits.${violation.rule}`, figureFor(violation)),
          })}
        />
      ))}
      {notes.map(note => (
        <AppText key={note} variant="caption" color="accentText" room="tight">
          {note}
        </AppText>
      ))}
    </>
  );
  return (
    <View
      testID="segment-label"
      onLayout={event => onHeight(event.nativeEvent.layout.height)}
      style={[styles.place, { top }]}
    >
      {segment.kind === 'notElapsed' ? (
        <View style={styles.label}>{content}</View>
      ) : (
        <Tappable onPress={onPress} style={styles.label}>
          {content}
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: LABELS_START, right: 0 },
  label: {
    justifyContent: 'flex-start',
    alignItems: 'flex-start',
    gap: 2,
    padding: SPACE.xs,
  },
});
