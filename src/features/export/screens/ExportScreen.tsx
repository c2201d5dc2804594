import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ROADSIDE_DAYS } from '../../../domain/hours/ruleBooks';
import { countDates, lastDays, type LogDate } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { CenteredMessage } from '../../../shared/components/CenteredMessage';
import { Chip } from '../../../shared/components/Chip';
import { Column, Row } from '../../../shared/components/Layout';
import { ToggleRow } from '../../../shared/components/ListRow';
import { Pending } from '../../../shared/components/Pending';
import { JobProgress } from '../../../shared/components/ProgressPill';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import { SPACE } from '../../../shared/constants/tokens';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useLogbook, useToday } from '../../../store/hooks';
import { unsentDates } from '../../../store/queries/officeQueries';
import { useQuery } from '../../../store/useQuery';
import { LogPreview } from '../components/LogPreview';
import { RangeSheet, type ChosenRange } from '../components/RangeSheet';
import { UnsignedWarning } from '../components/UnsignedWarning';
import { useShareLogs } from '../hooks/useShareLogs';
import {
  makeCsv,
  makePdfs,
  printableParts,
  type ExportRequest,
} from '../utils/exportFiles';

type Choice = 'today' | 'lastEight' | 'unsent' | ChosenRange;

/** Null if there is nothing to export. */
function daysOf(
  choice: Choice,
  today: LogDate,
  unsent: LogDate[],
): Omit<ExportRequest, 'withReports'> | null {
  switch (choice) {
    case 'today':
      return lastDays(1, today);
    case 'lastEight':
      return lastDays(ROADSIDE_DAYS, today);
    case 'unsent':
      return unsent[0]
        ? {
            first: unsent[0],
            last: unsent.at(-1)!,
            only: unsent,
            summary: 'first',
          }
        : null;
    default:
      return {
        first: choice.first,
        last: choice.last,
        summary: choice.summaryAlone ? 'alone' : 'first',
      };
  }
}

export function ExportScreen({ route }: RouteProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const noOffice = useLogbook(state => state.preferences.noOffice);
  const { progress, share, markAsSent } = useShareLogs();
  const [choice, setChoice] = useState<Choice>(
    route.params?.unsent ? 'unsent' : 'today',
  );
  const [withReports, setWithReports] = useState(false);
  const [choosingRange, setChoosingRange] = useState(false);
  const unsent = useQuery(unsentDates, today);
  const days = daysOf(choice, today, unsent.data ?? []);
  const request = days && { ...days, withReports };
  const [isRange, toOffice] = [typeof choice === 'object', choice === 'unsent'];

  function describe(range: ExportRequest): string {
    const count = range.only?.length ?? countDates(range.first, range.last);
    return [
      range.only && t('office.days', { count }),
      t('export.span', {
        first: format.fullDate(range.first),
        last: format.fullDate(range.last),
        count: printableParts(range).length,
      }),
      count > ROADSIDE_DAYS &&
        range.summary !== 'alone' &&
        t('export.partPreview', { days: ROADSIDE_DAYS }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  const chip = (name: Choice & string, label: string): ReactElement => (
    <Chip
      label={label}
      chosen={choice === name}
      onPress={() => setChoice(name)}
    />
  );

  const buttons = request && (
    <Row align="stretch">
      <Button
        fill
        kind="secondary"
        label={t(toOffice ? 'office.mark' : 'export.shareCsv')}
        onPress={() =>
          toOffice ? markAsSent(request) : share(makeCsv, request)
        }
      />
      <Button
        fill
        label={t('export.sharePdf')}
        onPress={() => share(makePdfs, request, toOffice)}
      />
    </Row>
  );
  const nothingToSend = unsent.data ? (
    <CenteredMessage
      icon="send-check-outline"
      color="fine"
      title={t('office.noneTitle')}
      message={t('office.noneMessage')}
    />
  ) : (
    <Pending query={unsent} />
  );

  return (
    <Screen
      title={t('export.title')}
      scrolls={false}
      footer={
        progress === null ? (
          buttons
        ) : (
          <JobProgress label={t('export.working')} fraction={progress} />
        )
      }
    >
      <Column gap="xs" style={styles.options}>
        <Row wrap gap="xs" role="radiogroup" aria-label={t('export.days')}>
          {chip('today', t('tabs.today'))}
          {chip('lastEight', t('export.lastEight'))}
          <Chip
            label={t('export.range')}
            chosen={isRange}
            onPress={() => setChoosingRange(true)}
          />
          {!noOffice && chip('unsent', t('office.unsent'))}
        </Row>
        {request?.summary && <Note room="fixed">{describe(request)}</Note>}
        {request && <UnsignedWarning request={request} />}
      </Column>
      {request && (
        <ToggleRow
          kind="checkbox"
          title={t('export.withReports')}
          checked={withReports}
          onChange={setWithReports}
        />
      )}
      {request ? <LogPreview request={request} /> : nothingToSend}
      {choosingRange && (
        <RangeSheet
          chosen={
            typeof choice === 'object'
              ? choice
              : { ...(days ?? lastDays(1, today)), summaryAlone: false }
          }
          onChoose={setChoice}
          onClose={() => setChoosingRange(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: SPACE.md },
});
