import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  datesThrough,
  monthEnd,
  monthStart,
  weekdayOf,
  type LogDate,
} from '../../domain/time';
import { RADIUS, SPACE } from '../constants/tokens';
import { themedStyles } from '../hooks/useColors';
import { useFormat } from '../hooks/useFormat';
import { AppText } from './AppText';
import { Row } from './Layout';
import { MonthSwitcher, type DateLimits } from './MonthSwitcher';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

interface CalendarSheetProps extends DateLimits {
  title: string;
  value: LogDate;
  onPick(date: LogDate): void;
  onClose(): void;
}

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export function CalendarSheet({
  title,
  value,
  earliest = '',
  latest,
  onPick,
  onClose,
}: CalendarSheetProps): ReactElement {
  const format = useFormat();
  const styles = useStyles();
  const [first, setFirst] = useState(monthStart(value));
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthSwitcher
        month={first}
        earliest={earliest}
        latest={latest}
        onChange={setFirst}
      />
      <Row gap="none" wrap style={[styles.wide, styles.month]}>
        {WEEKDAYS.map(weekday => (
          <AppText
            key={weekday}
            aria-hidden
            variant="caption"
            color="secondary"
            room="tight"
            centered
            style={styles.cell}
          >
            {format.weekday(weekday)}
          </AppText>
        ))}
        {WEEKDAYS.slice(0, weekdayOf(first)).map(blank => (
          <View key={blank} style={styles.cell} />
        ))}
        {datesThrough(first, monthEnd(first)).map((date, index) => (
          <Tappable
            key={date}
            aria-label={format.fullDate(date)}
            disabled={date < earliest || date > latest}
            onPress={() => {
              onPick(date);
              onClose();
            }}
            style={[styles.cell, date === value && styles.chosen]}
          >
            <AppText
              variant="strong"
              color={date === value ? 'onAccent' : 'text'}
              room="tight"
              centered
            >
              {index + 1}
            </AppText>
          </Tappable>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    wide: { marginHorizontal: -SPACE.sm },
    // Room for six weeks, so that the arrows stay put from month to month.
    month: { minHeight: 310, alignContent: 'flex-start' },
    cell: { width: '14.28%' },
    chosen: { borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  }),
);
