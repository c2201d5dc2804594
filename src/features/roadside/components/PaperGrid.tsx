import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { DUTY_NAMES } from '../../../documents/wording';
import { hourMarks } from '../../../domain/calendar';
import type { DayPage } from '../../../domain/day/dayPage';
import { gridOf, hourLabel } from '../../../domain/day/grid';
import { STATUSES, type Status } from '../../../domain/records';
import { formatDuration } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Hatch } from '../../../shared/components/Hatch';
import { Row } from '../../../shared/components/Layout';
import { useColors } from '../../../shared/hooks/useColors';

const ROW_HEIGHT = 30;
const HOURS_HEIGHT = 18;
const LABEL_WIDTH = 32;

/** The grid of 49 CFR 395.8(g), as wide as the phone, with each line's total at its end. */
export function PaperGrid({ page }: { page: DayPage }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const grid = gridOf(page, width, ROW_HEIGHT);
  const hours = hourMarks(page.letterhead.homeTz, page.start, page.end);
  const column = (text: (line: Status) => ReactElement): ReactElement => (
    <View style={styles.column}>
      {STATUSES.map(line => (
        <View key={line} style={styles.row}>
          {text(line)}
        </View>
      ))}
    </View>
  );

  return (
    <Row gap="xs" align="flex-start" testID="paper-grid">
      {column(line => (
        <AppText aria-hidden variant="caption" room="fixed">
          {line}
        </AppText>
      ))}
      <View
        aria-hidden
        style={[styles.column, styles.plot]}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        {hours
          .filter(({ hour }) => hour % 3 === 0)
          .map(({ at, hour }) => (
            <AppText
              key={at}
              variant="caption"
              room="fixed"
              centered
              style={[styles.hour, { left: grid.x(at) - LABEL_WIDTH / 2 }]}
            >
              {hourLabel(hour)}
            </AppText>
          ))}
        <Svg width="100%" height={grid.height}>
          <Hatch id="grid" />
          <Rect width="100%" height={grid.height} fill={colors.paper} />
          {page.segments
            .filter(({ entry }) => !entry)
            .map(({ line, from, to }) => (
              <Rect
                key={from}
                x={grid.x(from)}
                y={line ? grid.y(line) - ROW_HEIGHT / 2 : 0}
                width={grid.x(to) - grid.x(from)}
                height={line ? ROW_HEIGHT : grid.height}
                fill="url(#grid)"
              />
            ))}
          <Path
            d={grid.rules(hours)}
            stroke={colors.paperRule}
            strokeWidth={0.7}
          />
          <Path
            d={grid.steppedLine(page.segments)}
            stroke={colors.text}
            strokeWidth={2.5}
            fill="none"
          />
        </Svg>
      </View>
      {column(line => (
        <AppText
          testID={`total-${line}`}
          accessibilityHint={DUTY_NAMES[line]}
          variant="time"
          room="fixed"
        >
          {formatDuration(page.totals[line])}
        </AppText>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { paddingTop: HOURS_HEIGHT },
  plot: { flex: 1 },
  row: { height: ROW_HEIGHT, justifyContent: 'center', alignItems: 'flex-end' },
  hour: { position: 'absolute', top: 0, width: LABEL_WIDTH },
});
