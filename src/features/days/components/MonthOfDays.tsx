import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { chunk } from '../../../domain/lists';
import {
  datesThrough,
  type DateRange,
  type LogDate,
} from '../../../domain/time';
import { Pending } from '../../../shared/components/Pending';
import { SPACE } from '../../../shared/constants/tokens';
import { pagesThrough } from '../../../store/queries/dayQueries';
import { useQuery } from '../../../store/useQuery';
import { DayRow, LEAST_ROW_HEIGHT } from './DayRow';

/** Days are read and drawn a screenful at a time, so that a full month opens as fast as a short one. */
const DAYS_AT_ONCE = 6;

function Run({ dates }: { dates: LogDate[] }): ReactElement {
  const navigation = useNavigation();
  const query = useQuery(pagesThrough, dates.at(-1)!, dates[0]!);
  if (!query.data) {
    return (
      <View style={{ height: dates.length * LEAST_ROW_HEIGHT }}>
        {query.failed && <Pending query={query} />}
      </View>
    );
  }
  return (
    <>
      {[...query.data].reverse().map(page => (
        <DayRow
          key={page.date}
          page={page}
          onPress={() => navigation.navigate('Timeline', { date: page.date })}
        />
      ))}
    </>
  );
}

/** Newest first. */
export function MonthOfDays({ first, last }: DateRange): ReactElement {
  return (
    <FlatList
      key={first}
      data={chunk(datesThrough(first, last).reverse(), DAYS_AT_ONCE)}
      keyExtractor={([date]) => date!}
      renderItem={({ item }) => <Run dates={item} />}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.sm },
});
