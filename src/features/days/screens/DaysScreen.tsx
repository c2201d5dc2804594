import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { earlierOf, laterOf, monthEnd, monthStart } from '../../../domain/time';
import { Chip } from '../../../shared/components/Chip';
import { Column, Row } from '../../../shared/components/Layout';
import { MonthSwitcher } from '../../../shared/components/MonthSwitcher';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import { SPACE } from '../../../shared/constants/tokens';
import { useToday } from '../../../store/hooks';
import { firstLoggedDate } from '../../../store/queries/dateRangeQueries';
import { useQuery } from '../../../store/useQuery';
import { MonthOfDays } from '../components/MonthOfDays';
import { UnsignedDays } from '../components/UnsignedDays';

export function DaysScreen({
  route,
  navigation,
}: RouteProps<'Days'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { showing } = route.params;
  const show = (next: typeof showing): void =>
    navigation.setParams({ showing: next });
  const query = useQuery(firstLoggedDate);
  const earliest = earlierOf(query.data ?? today, today);
  const month =
    showing === 'unsigned' ? null : monthStart(laterOf(showing, earliest));
  if (query.data === undefined) {
    return <PendingScreen title={t('days.title')} query={query} />;
  }

  return (
    <Screen title={t('days.title')} scrolls={false}>
      <Column gap="xs" style={styles.top}>
        <Row role="radiogroup" aria-label={t('days.title')}>
          <Chip
            label={t('days.byMonth')}
            chosen={!!month}
            onPress={() => show(month ?? today)}
          />
          <Chip
            label={t('days.unsigned')}
            chosen={!month}
            onPress={() => show('unsigned')}
          />
        </Row>
        {!!month && (
          <MonthSwitcher
            month={month}
            earliest={earliest}
            latest={today}
            onChange={show}
          />
        )}
      </Column>
      {month ? (
        <MonthOfDays
          first={laterOf(month, earliest)}
          last={earlierOf(monthEnd(month), today)}
        />
      ) : (
        <UnsignedDays />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: SPACE.md },
});
