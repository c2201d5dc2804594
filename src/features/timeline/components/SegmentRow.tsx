import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { formatTime } from '../../../domain/calendar';
import type { DayPage } from '../../../domain/day/dayPage';
import { violationsDuring } from '../../../domain/day/pageFacts';
import type { Segment } from '../../../domain/day/segments';
import { formatDuration } from '../../../domain/time';
import { describeViolation } from '../../../i18n/describeHours';
import { AppText } from '../../../shared/components/AppText';
import { Column } from '../../../shared/components/Layout';
import {
  SPACE,
  TARGET,
  tint,
  type ColorName,
} from '../../../shared/constants/tokens';
import { themedStyles } from '../../../shared/hooks/useColors';
import { exceptionNotes } from '../utils/exceptionNotes';
import { SegmentDrawing } from './SegmentDrawing';

const HEIGHT_PER_MINUTE = 0.5;

interface SegmentRowProps {
  page: DayPage;
  segment: Segment;
  onPress(): void;
  onLayout(event: LayoutChangeEvent): void;
}

/**
 * One stretch of the day. A row grows with its length but is never too small to
 * tap, so the hour lines spread out where much happened.
 */
export function SegmentRow({
  page,
  segment,
  onPress,
  onLayout,
}: SegmentRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { entry, from, to } = segment;
  const zone = page.letterhead.homeTz;
  const violations = violationsDuring(page, segment);
  const name =
    segment.kind === 'logged'
      ? t(`duty.${segment.line}`)
      : t(`day.${segment.kind}`);
  const remark = [entry?.special !== 'none' && entry?.special, entry?.remark]
    .filter(Boolean)
    .join(' · ');
  const lines: [string | false | undefined, ColorName][] = [
    [`${name} · ${formatDuration(to - from)}`, entry ? 'text' : 'secondary'],
    [entry?.location, 'secondary'],
    [remark, 'secondary'],
    [
      entry?.locationCopiedBy === 'voice' && t('timeline.confirmLocation'),
      'accentText',
    ],
    ...violations.map((each): [string, ColorName] => [
      describeViolation(page, each, t),
      'overText',
    ]),
    ...exceptionNotes(page, segment, t).map((note): [string, ColorName] => [
      note,
      'accentText',
    ]),
  ];
  // Left to itself, VoiceOver would also read the hour labels.
  const spoken = [formatTime(zone, from), ...lines.map(([text]) => text)]
    .filter(Boolean)
    .join(', ');
  const style = [
    styles.row,
    { minHeight: Math.max(TARGET.least, (to - from) * HEIGHT_PER_MINUTE) },
  ];

  const content = (
    <>
      <SegmentDrawing page={page} segment={segment} violations={violations} />
      <Column fill style={styles.text}>
        <AppText variant="time" room="tight">
          {formatTime(zone, from)}
        </AppText>
        {lines.map(
          ([text, color], index) =>
            !!text && (
              <AppText key={index} variant="caption" color={color} room="tight">
                {text}
              </AppText>
            ),
        )}
      </Column>
    </>
  );
  return segment.kind === 'notElapsed' ? (
    <View onLayout={onLayout} style={style}>
      {content}
    </View>
  ) : (
    <View onLayout={onLayout}>
      <Pressable
        role="button"
        accessibilityLabel={Platform.select({ ios: spoken })}
        onPress={onPress}
        style={({ pressed }) => [style, pressed && styles.pressed]}
      >
        {content}
      </Pressable>
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    pressed: { backgroundColor: tint(colors.accentText) },
    text: {
      padding: SPACE.xs,
      paddingLeft: SPACE.sm,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
    },
  }),
);
