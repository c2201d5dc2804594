import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { isDayOff } from '../../../domain/day/pageFacts';
import { isLocked } from '../../../domain/entitlement';
import { Button } from '../../../shared/components/Button';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { Column } from '../../../shared/components/Layout';
import { Pending } from '../../../shared/components/Pending';
import { SPACE } from '../../../shared/constants/tokens';
import { useHasPro, useToday } from '../../../store/hooks';
import { unsignedPages } from '../../../store/queries/signingQueries';
import { useQuery } from '../../../store/useQuery';
import { ProNotice } from '../../subscription';
import { DayRow } from './DayRow';

const DAYS_AT_ONCE = 31;

/** The past days that need a signature, newest first, with the ways to sign many. */
export function UnsignedDays(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [today, pro] = [useToday(), useHasPro()];
  const [most, setMost] = useState(DAYS_AT_ONCE);
  const query = useQuery(unsignedPages, most);
  const pages = query.data;
  if (!pages) {
    return <Pending query={query} />;
  }
  if (pages.length === 0) {
    return (
      <CenteredMessage
        icon="check-decagram"
        color="fine"
        title={t('unsigned.noneTitle')}
        message={t('unsigned.noneMessage')}
      />
    );
  }

  const signable = pages.filter(page => !isLocked(page, today, pro));
  const among = signable.map(({ date }) => date).reverse();
  const dates = signable
    .filter(isDayOff)
    .map(({ date }) => date)
    .slice(0, DAYS_AT_ONCE);
  return (
    <FlatList
      data={pages}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => (
        <DayRow
          page={item}
          onPress={() => navigate('SignDay', { date: item.date })}
        />
      )}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          {signable.length < pages.length && <ProNotice feature="olderDays" />}
          {among.length > Math.max(1, dates.length) && (
            <Button
              label={t('unsigned.inARow', { count: among.length })}
              onPress={() => navigate('SignDay', { date: among[0]!, among })}
            />
          )}
          {dates.length > 0 && (
            <Button
              kind="secondary"
              label={t('unsigned.signDaysOff', { count: dates.length })}
              onPress={() => navigate('SignSeveral', { dates, why: 'daysOff' })}
            />
          )}
        </Column>
      }
      onEndReached={() => pages.length === most && setMost(most + DAYS_AT_ONCE)}
      onEndReachedThreshold={0.3}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.sm },
  header: { marginBottom: SPACE.sm },
});
