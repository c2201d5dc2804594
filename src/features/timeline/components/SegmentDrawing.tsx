import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { hourMarks } from '../../../domain/calendar';
import type { DayPage } from '../../../domain/day/dayPage';
import { hourLabel } from '../../../domain/day/grid';
import type { Segment } from '../../../domain/day/segments';
import type { Violation } from '../../../domain/hours/violations';
import { AppText } from '../../../shared/components/AppText';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { RADIUS, SPACE } from '../../../shared/constants/tokens';
import { themedStyles, useColors } from '../../../shared/hooks/useColors';
import { columnMiddle, COLUMNS_END, HOUR_GUTTER } from '../utils/columns';

const BAR_WIDTH = 28;

interface SegmentDrawingProps {
  page: DayPage;
  segment: Segment;
  violations: Violation[];
}

function Hatch({ id }: { id: string }): ReactElement {
  const { outline } = useColors();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <Pattern id={id} width={8} height={8} patternUnits="userSpaceOnUse">
          <Path d="M0 8L8 0" stroke={outline} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

/** A stretch's bar in its column, with the hours that pass and the step that leads to it. */
export function SegmentDrawing({
  page,
  segment,
  violations,
}: SegmentDrawingProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { from, to, line, entry } = segment;
  const share = (minutes: number): DimensionValue =>
    `${(Math.max(0, minutes) / (to - from || 1)) * 100}%`;
  const bar = line
    ? { left: columnMiddle(line) - BAR_WIDTH / 2, width: BAR_WIDTH }
    : styles.everyColumn;
  const paint = entry
    ? { backgroundColor: colors[DUTY_LOOK[entry.status].color] }
    : styles.hatched;
  const previous = page.segments[page.segments.indexOf(segment) - 1]?.line;
  const step = line &&
    previous && {
      left: Math.min(columnMiddle(line), columnMiddle(previous)),
      width: Math.abs(columnMiddle(line) - columnMiddle(previous)),
    };

  return (
    <View aria-hidden style={styles.drawing}>
      {hourMarks(page.letterhead.homeTz, page.start, to - 1)
        .filter(({ at }) => at >= from)
        .map(({ at, hour }) => (
          <View key={at} style={[styles.hour, { top: share(at - from) }]}>
            <AppText variant="caption" color="secondary" room="fixed">
              {hourLabel(hour)}
            </AppText>
          </View>
        ))}
      {step && <View style={[styles.step, step]} />}
      <View testID={`segment-${line}`} style={[styles.bar, bar, paint]}>
        {!entry && <Hatch id={`hatch-${from}`} />}
        {entry && entry.special !== 'none' && (
          <AppText
            variant="label"
            color="onDutyColor"
            room="fixed"
            centered
            style={styles.special}
          >
            {entry.special}
          </AppText>
        )}
        {violations.map(violation => (
          <View
            key={violation.rule + violation.from}
            style={[
              styles.violation,
              {
                top: share(violation.from - from),
                bottom: share(to - violation.to),
              },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    drawing: { width: COLUMNS_END },
    hour: {
      position: 'absolute',
      left: 0,
      right: 0,
      paddingLeft: SPACE.xs,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
    },
    step: {
      position: 'absolute',
      top: -1,
      height: 2,
      backgroundColor: colors.outline,
    },
    bar: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      overflow: 'hidden',
      borderRadius: RADIUS.small,
    },
    everyColumn: { left: HOUR_GUTTER, right: 0 },
    hatched: { borderWidth: 1, borderColor: colors.outline },
    special: { paddingTop: SPACE.xs },
    violation: {
      position: 'absolute',
      left: 0,
      right: 0,
      backgroundColor: colors.over,
    },
  }),
);
