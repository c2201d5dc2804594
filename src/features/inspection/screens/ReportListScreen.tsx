import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Defect } from '../../../domain/defects';
import type { Report } from '../../../domain/report';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { SectionTitle } from '../../../shared/components/Card';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { Column, Row } from '../../../shared/components/Layout';
import { Pending } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import { SPACE } from '../../../shared/constants/tokens';
import { latestReports } from '../../../store/queries/reportQueries';
import { openDefects } from '../../../store/queries/vehicleQueries';
import { useQuery } from '../../../store/useQuery';
import { CorrectButton, DefectCard } from '../components/DefectCard';
import { ReportRow } from '../components/ReportRow';
import { useOpenDefectCount } from '../hooks/useOpenDefectCount';

const FIRST_PAGE_DAYS = 7;

/** A title, an open defect or a report. */
type Item = string | Defect | Report;

function keyOf(item: Item): string {
  if (typeof item === 'string') {
    return item;
  }
  return 'id' in item ? item.id : item.report.id + item.code;
}

function ListItem({ item }: { item: Item }): ReactElement {
  if (typeof item === 'string') {
    return <SectionTitle>{item}</SectionTitle>;
  }
  return 'id' in item ? (
    <ReportRow report={item} />
  ) : (
    <DefectCard defect={item}>
      <CorrectButton defect={item} />
    </DefectCard>
  );
}

export function ReportListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [days, setDays] = useState(FIRST_PAGE_DAYS);
  const query = useQuery(latestReports, days);
  const { reports, ahead = [], hasEarlier } = query.data ?? {};
  const defects = useQuery(openDefects, days).data ?? [];
  const hasMoreDefects = defects.length < useOpenDefectCount();
  const misdated = ahead.find(({ voided }) => !voided);

  // Each part follows only once the one before is all read, so that nothing moves as the list grows.
  const listed = hasMoreDefects
    ? []
    : [...(reports ?? []), ...(hasEarlier ? [] : ahead)];
  const rows = [
    ...(defects.length > 0 ? [t('inspection.openDefects'), ...defects] : []),
    ...(listed.length > 0 ? [t('inspection.reports'), ...listed] : []),
  ];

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
      {misdated && (
        <Banner
          icon="clock-alert-outline"
          tone="warning"
          message={t('inspection.datedAhead')}
          action={{
            label: t('common.view'),
            onPress: () =>
              navigation.navigate('Report', {
                id: misdated.id,
                at: misdated.at,
              }),
          }}
        />
      )}
    </Column>
  );
  const empty =
    reports && !hasMoreDefects ? (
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
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => <ListItem item={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        onEndReached={() =>
          query.matchesArgs &&
          (hasEarlier || hasMoreDefects) &&
          setDays(days * 2)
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
