import { useId } from 'react';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { hourMarks, zoneAbbreviation } from '../../../domain/calendar';
import type { DayPage } from '../../../domain/day/dayPage';
import { hourLabel } from '../../../domain/day/grid';
import type { Segment } from '../../../domain/day/segments';
import type { Span } from '../../../domain/hours/stretches';
import { STATUSES, type Status } from '../../../domain/records';
import { AppText } from '../../../shared/components/AppText';
import { Hatch } from '../../../shared/components/Hatch';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { SPACE } from '../../../shared/constants/tokens';
import { useColors } from '../../../shared/hooks/useColors';
import {
  COLUMN_WIDTH,
  columnMiddle,
  COLUMNS_END,
  HOUR_GUTTER,
  LABELS_START,
} from '../utils/columns';
import type { StripLayout } from '../utils/stripLayout';

const BAR_WIDTH = COLUMN_WIDTH - 4;
/** Even a stretch of no length shows. */
const THINNEST_BAR = 2;
const CAPTION_HEIGHT = 16;
/** From a label's top to the middle of its first line. */
const FIRST_LINE = 14;

interface DayStripProps {
  page: DayPage;
  layout: StripLayout;
  onOpen(segment: Segment): void;
}

/** The day running down four columns, to scale, with a line from each stretch to its label. */
export function DayStrip({
  page,
  layout: { y, height, labelTops },
  onOpen,
}: DayStripProps): ReactElement {
  const colors = useColors();
  const hatch = useId();
  const { segments, start, end } = page;
  const zone = page.letterhead.homeTz;
  const hours = hourMarks(zone, start, end - 1);
  const repeats = (hour: number): boolean =>
    hours.filter(mark => mark.hour === hour).length > 1;
  const barOf = (
    line: Status | null,
    { from, to }: Span,
  ): Record<'x' | 'y' | 'width' | 'height', number> => ({
    x: line ? columnMiddle(line) - BAR_WIDTH / 2 : HOUR_GUTTER,
    y: y(from),
    width: line ? BAR_WIDTH : COLUMNS_END - HOUR_GUTTER,
    height: Math.max(THINNEST_BAR, y(to) - y(from)),
  });
  const leaders = segments.map(({ line, from }, index) => {
    const left = Math.min(
      columnMiddle(line ?? 'OFF'),
      columnMiddle(segments[index - 1]?.line ?? line ?? 'OFF'),
    );
    return `M${left} ${y(from)}H${COLUMNS_END}L${LABELS_START} ${
      labelTops[index]! + FIRST_LINE
    }`;
  });

  return (
    <View aria-hidden style={{ height, width: LABELS_START }}>
      <Svg width={LABELS_START} height={height}>
        <Hatch id={hatch} />
        {STATUSES.map(line => (
          <Rect
            key={line}
            {...barOf(line, { from: start, to: end })}
            fill={colors.surface}
          />
        ))}
        <Path
          d={hours.map(({ at }) => `M0 ${y(at)}H${COLUMNS_END}`).join('')}
          stroke={colors.hairline}
        />
        <Path d={leaders.join('')} stroke={colors.outline} fill="none" />
        {segments.map(segment => (
          <Rect
            key={segment.kind + segment.from}
            {...barOf(segment.line, segment)}
            fill={
              segment.entry
                ? colors[DUTY_LOOK[segment.line].color]
                : `url(#${hatch})`
            }
          />
        ))}
        {page.violations.map(violation => (
          <Rect
            key={violation.rule + violation.from}
            {...barOf('D', violation)}
            fill={colors.over}
          />
        ))}
      </Svg>
      {hours.map(({ at, hour }) => (
        <AppText
          key={at}
          variant="caption"
          color="secondary"
          room="fixed"
          style={[styles.hour, { top: y(at) }]}
        >
          {repeats(hour)
            ? `${hourLabel(hour)}\n${zoneAbbreviation(zone, at)}`
            : hourLabel(hour)}
        </AppText>
      ))}
      {segments.map(segment => {
        const { x: left, y: top, ...size } = barOf(segment.line, segment);
        const special = segment.entry?.special ?? 'none';
        return (
          <Pressable
            key={segment.kind + segment.from}
            testID={`segment-${segment.line}`}
            tabIndex={-1}
            disabled={segment.kind === 'notElapsed'}
            onPress={() => onOpen(segment)}
            style={[styles.bar, { left, top }, size]}
          >
            {special !== 'none' && size.height >= CAPTION_HEIGHT && (
              <AppText
                variant="caption"
                color="onDutyColor"
                room="fixed"
                centered
                style={styles.special}
              >
                {special}
              </AppText>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  hour: { position: 'absolute', left: SPACE.xs },
  bar: { position: 'absolute' },
  special: { marginHorizontal: -SPACE.xs, letterSpacing: -0.5 },
});
