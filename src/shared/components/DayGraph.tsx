import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { hourMarks, type HourMark } from '../../domain/calendar';
import { gridOf, hourLabel } from '../../domain/day/grid';
import type { DaySketch } from '../../domain/day/sketch';
import { STATUSES } from '../../domain/records';
import { DUTY_LOOK } from '../constants/dutyLook';
import { useColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

const ROW_HEIGHT = 14;
const LABEL_HEIGHT = 16;
const LABEL_WIDTH = 32;
export const GRAPH_MARGIN = { left: 18, right: 12 };
export const HOURS_PER_LABEL = 4;

interface DayPlotProps {
  page: DaySketch;
  width: number;
  rowHeight: number;
  /** Those that get a line. */
  hours: HourMark[];
}

/** The four lines of a day, with no labels. */
export function DayPlot({
  page,
  width,
  rowHeight,
  hours,
}: DayPlotProps): ReactElement {
  const colors = useColors();
  const grid = gridOf(page, width, rowHeight);
  return (
    <Svg width="100%" height={grid.height}>
      <Path d={grid.rules(hours)} stroke={colors.hairline} />
      <Path
        d={grid.steppedLine(
          page.segments.filter(({ kind }) => kind !== 'notElapsed'),
        )}
        stroke={colors.outline}
        fill="none"
      />
      {STATUSES.map(line => (
        <Path
          key={line}
          d={grid.bars(
            line,
            page.segments.filter(({ entry }) => entry?.status === line),
          )}
          stroke={colors[DUTY_LOOK[line].color]}
          strokeWidth={rowHeight / 2 - 1}
        />
      ))}
      <Path
        d={grid.bars('D', page.violations)}
        stroke={colors.over}
        strokeWidth={rowHeight - 2}
      />
    </Svg>
  );
}

/** The day in miniature, as on a paper log, with its hours across the top. */
export function DayGraph({ page }: { page: DaySketch }): ReactElement {
  const [width, setWidth] = useState(0);
  const grid = gridOf(page, width, ROW_HEIGHT);
  const hours = hourMarks(page.letterhead.homeTz, page.start, page.end);

  return (
    <Row aria-hidden gap="none" align="flex-start" style={styles.graph}>
      <View style={styles.legend}>
        {STATUSES.map(line => (
          <View key={line} style={styles.legendRow}>
            <Icon
              name={DUTY_LOOK[line].icon}
              color={DUTY_LOOK[line].color}
              size={ROW_HEIGHT - 1}
            />
          </View>
        ))}
      </View>
      <View
        style={styles.plot}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {hours
          .filter((_, index) => index % HOURS_PER_LABEL === 0)
          .map(({ at, hour }) => (
            <AppText
              key={at}
              variant="caption"
              color="secondary"
              room="fixed"
              centered
              style={[styles.hour, { left: grid.x(at) - LABEL_WIDTH / 2 }]}
            >
              {hourLabel(hour)}
            </AppText>
          ))}
        <DayPlot
          page={page}
          width={width}
          rowHeight={ROW_HEIGHT}
          hours={hours}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  graph: { paddingRight: GRAPH_MARGIN.right },
  legend: { width: GRAPH_MARGIN.left, paddingTop: LABEL_HEIGHT },
  legendRow: { height: ROW_HEIGHT, justifyContent: 'center' },
  plot: { flex: 1, paddingTop: LABEL_HEIGHT },
  hour: { position: 'absolute', top: -1, width: LABEL_WIDTH },
});
