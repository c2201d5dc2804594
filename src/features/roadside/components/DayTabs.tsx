import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ROADSIDE_DAYS } from '../../../domain/hours/ruleBooks';
import { datesThrough, lastDays, type LogDate } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Row } from '../../../shared/components/Layout';
import { Tappable } from '../../../shared/components/Tappable';
import { RADIUS, SPACE } from '../../../shared/constants/tokens';
import { themedStyles } from '../../../shared/hooks/useColors';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useToday } from '../../../store/hooks';

interface DayTabsProps {
  /** Null is the cover. */
  chosen: LogDate | null;
  onChoose(date: LogDate | null): void;
}

/** The cover and eight days, newest first, all in view at once. */
export function DayTabs({ chosen, onChoose }: DayTabsProps): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const { first, last: today } = lastDays(ROADSIDE_DAYS, useToday());
  const nameOf = (date: LogDate): string =>
    date === today ? 'Today' : format.weekdayAndDay(date);
  return (
    <Row wrap gap="xs" role="tablist" style={styles.tabs}>
      {[null, ...datesThrough(first, today).reverse()].map(date => (
        <Tappable
          key={date ?? 'cover'}
          role="tab"
          aria-selected={date === chosen}
          onPress={() => onChoose(date)}
          style={[
            styles.tab,
            !date && styles.wide,
            date === chosen && styles.chosen,
          ]}
        >
          <AppText
            variant="smallStrong"
            color={date === chosen ? 'onAccent' : 'text'}
            room="fixed"
            centered
          >
            {date ? nameOf(date) : 'Cover'}
          </AppText>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    tabs: {
      padding: SPACE.sm,
      borderBottomWidth: 1,
      borderBottomColor: colors.hairline,
    },
    tab: {
      flexBasis: '18%',
      flexGrow: 1,
      borderRadius: RADIUS.card,
      backgroundColor: colors.feature,
    },
    wide: { flexBasis: '37.2%', flexGrow: 2 },
    chosen: { backgroundColor: colors.accent },
  }),
);
