import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatTime } from '../../../domain/calendar';
import type { DayPage } from '../../../domain/day/dayPage';
import type { Segment } from '../../../domain/day/segments';
import { isWork } from '../../../domain/duty';
import { sum } from '../../../domain/lists';
import { STATUSES } from '../../../domain/records';
import { DAY, HOUR, type Minute } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import {
  DayGraph,
  GRAPH_MARGIN,
  HOURS_PER_LABEL,
} from '../../../shared/components/DayGraph';
import { Row } from '../../../shared/components/Layout';
import { Tappable } from '../../../shared/components/Tappable';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { SPACE } from '../../../shared/constants/tokens';
import { themedStyles } from '../../../shared/hooks/useColors';
import { COLUMN_WIDTH, columnMiddle, HOUR_GUTTER } from '../utils/columns';
import { SegmentRow } from './SegmentRow';

const JUMP = HOURS_PER_LABEL * HOUR;

/** Today opens at its latest work, and a past day at its first. */
function openingMinute({ segments, start }: DayPage): Minute {
  const underWay = segments.at(-1)?.kind === 'notElapsed';
  const worked = segments.filter(({ line }) => isWork(line));
  const focus = underWay ? worked.at(-2) ?? worked[0] : worked[0];
  return (focus ?? segments.find(({ entry }) => entry))?.from ?? start;
}

const keyOf = ({ kind, from }: Segment): string => kind + from;

/** The pinned miniature, and under it the day running down four columns. */
export function DayColumns({
  page,
  onOpen,
}: {
  page: DayPage;
  onOpen(segment: Segment): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scroll = useRef<ScrollView>(null);
  const heights = useRef(new Map<string, number>());
  const [opened, setOpened] = useState(false);

  function scrollTo(at: Minute, animated: boolean): void {
    const above = page.segments.map(segment => {
      const passed = (at - segment.from) / (segment.to - segment.from || 1);
      return (
        (heights.current.get(keyOf(segment)) ?? 0) *
        Math.max(0, Math.min(1, passed))
      );
    });
    scroll.current?.scrollTo({
      y: Math.max(0, sum(above) - SPACE.md),
      animated,
    });
  }

  function measured(segment: Segment, height: number): void {
    heights.current.set(keyOf(segment), height);
    if (!opened && heights.current.size >= page.segments.length) {
      setOpened(true);
      scrollTo(openingMinute(page), false);
    }
  }

  return (
    <>
      <View style={styles.miniature}>
        <DayGraph page={page} />
        <Row gap="none" align="stretch" style={styles.jumps}>
          {Array.from(
            { length: DAY / JUMP },
            (_, index) => page.start + index * JUMP,
          ).map(at => (
            <Tappable
              key={at}
              aria-label={t('timeline.jumpTo', {
                time: formatTime(page.letterhead.homeTz, at),
              })}
              onPress={() => scrollTo(at, true)}
              style={styles.jump}
            />
          ))}
        </Row>
      </View>
      <Row aria-hidden gap="none" style={styles.headings}>
        {STATUSES.map(line => (
          <AppText
            key={line}
            variant="caption"
            color={DUTY_LOOK[line].color}
            room="fixed"
            centered
            numberOfLines={1}
            style={styles.heading}
          >
            {t(`timeline.columns.${line}`)}
          </AppText>
        ))}
      </Row>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        testID="day-columns"
        style={!opened && styles.unplaced}
      >
        {STATUSES.map(line => (
          <View
            key={line}
            style={[
              styles.lane,
              { left: columnMiddle(line) - COLUMN_WIDTH / 2 + 1 },
            ]}
          />
        ))}
        {page.segments.map(segment => (
          <SegmentRow
            key={keyOf(segment)}
            page={page}
            segment={segment}
            onPress={() => onOpen(segment)}
            onLayout={event =>
              measured(segment, event.nativeEvent.layout.height)
            }
          />
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    miniature: { marginHorizontal: SPACE.sm },
    jumps: { position: 'absolute', top: 0, bottom: 0, ...GRAPH_MARGIN },
    jump: { flex: 1 },
    // Until it has scrolled to the day's work, a tap would land on the wrong row.
    unplaced: { opacity: 0, pointerEvents: 'none' },
    headings: {
      paddingLeft: HOUR_GUTTER,
      paddingVertical: SPACE.xs,
      borderBottomWidth: 1,
      borderBottomColor: colors.hairline,
    },
    heading: { width: COLUMN_WIDTH, letterSpacing: -0.3 },
    lane: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: COLUMN_WIDTH - 2,
      backgroundColor: colors.surface,
    },
  }),
);
