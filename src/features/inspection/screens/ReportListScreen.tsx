import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { SectionTitle } from '../../../shared/components/Card';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { Column, Row } from '../../../shared/components/Layout';
import { Pending } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import { SPACE } from '../../../shared/constants/tokens';
import { latestReports } from '../../../store/queries/reportQueries';
import { useQuery } from '../../../store/useQuery';
import { OpenDefects } from '../components/OpenDefects';
import { ReportRow } from '../components/ReportRow';

const FIRST_PAGE_DAYS = 7;

export function ReportListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [days, setDays] = useState(FIRST_PAGE_DAYS);
  const query = useQuery(latestReports, days);
  const reports = query.data?.reports;

  const header = (
    <Column gap="md">
      <Row align="stretch">
        <Button
          fill
          label={t('inspection.new.pre')}
          onPress={() => navigation.navigate('NewReport', { kind: 'pre' })}
        />
        <Button
          fill
          kind="secondary"
          label={t('inspection.new.post')}
          onPress={() => navigation.navigate('NewReport', { kind: 'post' })}
        />
      </Row>
      <OpenDefects />
      {!!reports?.length && (
        <SectionTitle>{t('inspection.reports')}</SectionTitle>
      )}
    </Column>
  );
  const empty = reports ? (
    <CenteredMessage
      icon="clipboard-check-outline"
      title={t('inspection.emptyTitle')}
      message={t('inspection.emptyMessage')}
    />
  ) : (
    <Pending query={query} />
  );

  return (
    <Screen isTab title={t('tabs.inspection')} scrolls={false}>
      <FlatList
        testID="report-list"
        data={reports}
        renderItem={({ item }) => <ReportRow report={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        onEndReached={() =>
          query.matchesArgs && query.data?.hasEarlier && setDays(days * 2)
        }
        onEndReachedThreshold={0.3}
        windowSize={7}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACE.sm, padding: SPACE.md, paddingTop: SPACE.sm },
});
