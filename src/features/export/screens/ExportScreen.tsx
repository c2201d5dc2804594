import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Html } from '../../../documents/html';
import { logPage } from '../../../documents/logPage';
import type { PageWithSignature } from '../../../domain/day/dayPage';
import { ROADSIDE_DAYS } from '../../../domain/hours/ruleBooks';
import { addDays, earlierOf, type DateRange } from '../../../domain/time';
import { useServices } from '../../../services/ServicesContext';
import { Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { Column, Row } from '../../../shared/components/Layout';
import { JobProgress } from '../../../shared/components/ProgressPill';
import { Screen } from '../../../shared/components/Screen';
import { SPACE } from '../../../shared/constants/tokens';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useShareExport } from '../../../shared/hooks/useShareExport';
import { useStores, useToday } from '../../../store/hooks';
import { unsignedDates } from '../../../store/queries/signingQueries';
import { useQuery } from '../../../store/useQuery';
import { LogPreview } from '../components/LogPreview';
import { RangeSheet } from '../components/RangeSheet';
import {
  makeCsv,
  makePdfs,
  printableParts,
  type ExportRequest,
} from '../utils/exportFiles';

const inDateOrder = (pages: PageWithSignature[]): Html[] => pages.map(logPage);

function UnsignedWarning({ first, last }: DateRange): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const dates = useQuery(unsignedDates, first, last).data ?? [];
  const [date] = dates;
  return date ? (
    <Banner
      icon="alert-outline"
      tone="warning"
      message={t('export.uncertified', { dates: format.dates(dates) })}
      action={{
        label: t('certify.title'),
        onPress: () => navigation.navigate('SignDay', { date }),
      }}
    />
  ) : null;
}

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const deps = { ...useServices(), query: useStores().query };
  const { progress, share } = useShareExport(t('export.shareTitle'));
  /** A number of days ending today, or a range of the driver's own. */
  const [choice, setChoice] = useState<number | ExportRequest>(1);
  const [choosingRange, setChoosingRange] = useState(false);

  const isRange = typeof choice !== 'number';
  const request = isRange
    ? choice
    : { first: addDays(today, 1 - choice), last: today, withReports: false };
  const { first, last } = request;
  const previewEnd = earlierOf(last, addDays(first, ROADSIDE_DAYS - 1));
  const description = [
    t('export.span', {
      first: format.fullDate(first),
      last: format.fullDate(last),
      count: printableParts(request).length,
    }),
    request.withReports && t('export.reportsIncluded'),
    previewEnd < last && t('export.partPreview', { days: ROADSIDE_DAYS }),
  ];

  return (
    <Screen
      title={t('export.title')}
      scrolls={false}
      footer={
        progress === null ? (
          <Row align="stretch">
            <Button
              fill
              kind="secondary"
              label={t('export.shareCsv')}
              onPress={() => share(report => makeCsv(deps, request, report))}
            />
            <Button
              fill
              label={t('export.sharePdf')}
              onPress={() => share(report => makePdfs(deps, request, report))}
            />
          </Row>
        ) : (
          <JobProgress label={t('export.working')} fraction={progress} />
        )
      }
    >
      <Column gap="sm" style={styles.options}>
        <Row wrap role="radiogroup" aria-label={t('export.days')}>
          <Chip
            label={t('tabs.today')}
            chosen={choice === 1}
            onPress={() => setChoice(1)}
          />
          <Chip
            label={t('export.lastEight')}
            chosen={choice === ROADSIDE_DAYS}
            onPress={() => setChoice(ROADSIDE_DAYS)}
          />
          <Chip
            label={t('export.range')}
            chosen={isRange}
            onPress={() => setChoosingRange(true)}
          />
        </Row>
        {isRange && (
          <Note room="tight">{description.filter(Boolean).join(' ')}</Note>
        )}
        <UnsignedWarning first={first} last={last} />
      </Column>
      <LogPreview first={first} last={previewEnd} arrange={inDateOrder} />
      {choosingRange && (
        <RangeSheet
          request={request}
          onChoose={setChoice}
          onClose={() => setChoosingRange(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
