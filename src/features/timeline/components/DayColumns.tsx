import {
  useEffectEvent,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatTime } from '../../../domain/calendar';
import type { DayPage } from '../../../domain/day/dayPage';
import type { Segment } from '../../../domain/day/segments';
import { isWork } from '../../../domain/duty';
import { STATUSES } from '../../../domain/records';
import { DAY, HOUR, type Minute } from '../../../domain/time';
import {
  DayGraph,
  GRAPH_MARGIN,
  HOURS_PER_LABEL,
} from '../../../shared/components/DayGraph';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { Tappable } from '../../../shared/components/Tappable';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { SPACE, TARGET } from '../../../shared/constants/tokens';
import { themedStyles } from '../../../shared/hooks/useColors';
import { COLUMN_WIDTH, HOUR_GUTTER } from '../utils/columns';
import { stripLayout } from '../utils/stripLayout';
import { DayStrip } from './DayStrip';
import { SegmentLabel } from './SegmentLabel';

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
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [opened, setOpened] = useState(false);
  const layout = stripLayout(
    page,
    page.segments.map(segment => heights[keyOf(segment)] ?? TARGET.least),
  );

  const scrollTo = (at: Minute, animated: boolean): void =>
    scroll.current?.scrollTo({
      y: Math.max(0, layout.y(at) - TARGET.least),
      animated,
    });

  // A covered screen measures as nothing, and must keep its layout for when it shows again.
  const measured = (segment: Segment, height: number): void =>
    setHeights(known =>
      height === 0 || known[keyOf(segment)] === height
        ? known
        : { ...known, [keyOf(segment)]: height },
    );

  const placed = page.segments.every(segment => heights[keyOf(segment)]);
  const openAtWork = useEffectEvent(() => scrollTo(openingMinute(page), false));
  useEffect(() => {
    if (placed && !opened) {
      openAtWork();
      setOpened(true);
    }
  }, [opened, placed]);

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
              onPress={() => {
                setOpened(true);
                scrollTo(at, true);
              }}
              style={styles.jump}
            />
          ))}
        </Row>
      </View>
      <Row aria-hidden gap="none" style={styles.headings}>
        {STATUSES.map(line => (
          <View key={line} style={styles.heading}>
            <Icon
              name={DUTY_LOOK[line].icon}
              color={DUTY_LOOK[line].color}
              size={18}
            />
          </View>
        ))}
      </Row>
      <ScrollView
        ref={scroll}
        tabIndex={0}
        testID="day-columns"
        style={!opened && styles.unplaced}
      >
        <DayStrip page={page} layout={layout} onOpen={onOpen} />
        {page.segments.map((segment, index) => (
          <SegmentLabel
            key={keyOf(segment)}
            page={page}
            segment={segment}
            top={layout.labelTops[index]!}
            onPress={() => onOpen(segment)}
            onHeight={height => measured(segment, height)}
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
    heading: { width: COLUMN_WIDTH, alignItems: 'center' },
  }),
);
