import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Segment } from '../../../domain/day/segments';
import type { Minute } from '../../../domain/time';
import { Button, IconButton } from '../../../shared/components/Button';
import { DayNotes } from '../../../shared/components/DayNotes';
import { DaySum } from '../../../shared/components/DaySum';
import { DayTotals } from '../../../shared/components/DayTotals';
import { Column, Row } from '../../../shared/components/Layout';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import { SPACE } from '../../../shared/constants/tokens';
import { useChangeDay, useDay } from '../../../shared/hooks/useDay';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useToday } from '../../../store/hooks';
import { DayColumns } from '../components/DayColumns';
import { DaySelector } from '../components/DaySelector';

export function TimelineScreen({
  route,
  navigation,
}: RouteProps<'Timeline'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const changeDay = useChangeDay();
  const [chosen, setChosen] = useState(route.params.date);
  const query = useDay(chosen);
  if (!query.data) {
    return <PendingScreen title={format.date(chosen)} query={query} />;
  }
  const { page, log } = query.data;
  const { date } = page;
  const isSigned = page.signedAt !== null;
  const thisYear = date.slice(0, 4) === today.slice(0, 4);

  const add = (at?: Minute): void =>
    navigation.navigate('AddEntry', { date, at });

  function open({ kind, entry, from }: Segment): void {
    if (
      (kind === 'notRecorded' || kind === 'beforeLog') &&
      log.driver.priorHours
    ) {
      navigation.navigate('PriorHours');
      return;
    }
    changeDay(page, () =>
      entry ? navigation.navigate('EditEntry', { entry, date }) : add(from),
    );
  }

  return (
    <Screen
      title={thisYear ? format.date(date) : format.fullDate(date)}
      subtitle={t(isSigned ? 'day.certified' : 'day.notCertified')}
      scrolls={false}
      headerAction={
        <>
          <IconButton
            icon="calendar-month-outline"
            label={t('days.title')}
            onPress={() =>
              navigation.navigate('Days', { showing: date }, { pop: true })
            }
          />
          <IconButton
            icon="plus"
            label={t('entry.add')}
            onPress={() => changeDay(page, add)}
          />
        </>
      }
      footer={
        <>
          <Row gap="none" style={styles.totals}>
            <Column fill>
              <DayTotals totals={page.totals} />
            </Column>
            <View style={styles.sum}>
              <DaySum page={page} />
            </View>
          </Row>
          <Row align="stretch" gap="xs">
            <Button
              fill
              kind="secondary"
              label={t('fill.open')}
              onPress={() =>
                changeDay(page, () =>
                  navigation.navigate('FillIn', { first: date, last: date }),
                )
              }
            />
            <Button
              fill
              kind="secondary"
              label={t('timeline.details')}
              onPress={() =>
                changeDay(page, () =>
                  navigation.navigate('DayDetails', { date }),
                )
              }
            />
            <Button
              fill
              kind={isSigned ? 'secondary' : 'primary'}
              label={t(isSigned ? 'timeline.summary' : 'certify.title')}
              onPress={() => navigation.navigate('SignDay', { date })}
            />
          </Row>
        </>
      }
    >
      <Column gap="sm" style={styles.top}>
        <DaySelector value={chosen} onChange={setChosen} />
        <DayNotes page={page} />
      </Column>
      <DayColumns key={date} page={page} onOpen={open} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  totals: { marginLeft: -SPACE.md },
  sum: { maxWidth: 70 },
  top: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
