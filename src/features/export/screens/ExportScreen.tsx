import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Html } from '../../../documents/html';
import { logPage } from '../../../documents/logPage';
import { openingPage } from '../../../documents/openingPage';
import { ROADSIDE_DAYS } from '../../../domain/hours/ruleBooks';
import { addDays, earlierOf } from '../../../domain/time';
import { useServices } from '../../../services/ServicesContext';
import { Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { Column, Row } from '../../../shared/components/Layout';
import { JobProgress } from '../../../shared/components/ProgressPill';
import { Screen } from '../../../shared/components/Screen';
import { SPACE } from '../../../shared/constants/tokens';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useShareExport } from '../../../shared/hooks/useShareExport';
import { useStores, useToday } from '../../../store/hooks';
import type { LogRange } from '../../../store/queries/dayQueries';
import { LogPreview } from '../components/LogPreview';
import { RangeSheet } from '../components/RangeSheet';
import { UnsignedWarning } from '../components/UnsignedWarning';
import {
  makeCsv,
  makePdfs,
  printableParts,
  type ExportRequest,
} from '../utils/exportFiles';

const inDateOrder = ({ pages, priorHours, notLogged }: LogRange): Html[] => [
  ...openingPage(priorHours, notLogged),
  ...pages.map(logPage),
];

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
