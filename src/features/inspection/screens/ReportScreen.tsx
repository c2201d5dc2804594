import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { documentOf } from '../../../documents/document';
import { reportPage } from '../../../documents/reportPage';
import { formatTime } from '../../../domain/calendar';
import { minuteOf } from '../../../domain/time';
import type { CachedFile } from '../../../services/files';
import { useServices } from '../../../services/ServicesContext';
import { Button } from '../../../shared/components/Button';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import type { RouteProps } from '../../../shared/constants/routes';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useShareExport } from '../../../shared/hooks/useShareExport';
import { signedReport } from '../../../store/queries/reportQueries';
import { useQuery } from '../../../store/useQuery';
import { ReportDetails } from '../components/ReportDetails';
import { VoidSheet } from '../components/VoidSheet';

export function ReportScreen({ route }: RouteProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { pdf } = useServices();
  const { progress, share } = useShareExport(t('inspection.report'));
  const query = useQuery(signedReport, route.params.id, route.params.at);
  const [voiding, setVoiding] = useState(false);
  const signed = query.data;
  if (!signed) {
    return <PendingScreen title={t('inspection.report')} query={query} />;
  }
  const { report } = signed;
  const { date, homeTz } = report.signedUnder;
  const name = `Fourline-${report.kind}-trip-${date}`;
  const print = async (): Promise<CachedFile[]> => [
    await pdf.print(documentOf(name, [reportPage(signed)]), `${name}.pdf`),
  ];

  return (
    <Screen
      title={t(`inspection.kinds.${report.kind}`)}
      subtitle={`${format.fullDate(date)} · ${formatTime(
        homeTz,
        minuteOf(report.at),
      )}`}
      footer={
        <Button
          label={t('export.sharePdf')}
          busy={progress !== null}
          onPress={() => share(print)}
        />
      }
    >
      <ReportDetails signed={signed} />
      {!report.voided && (
        <Button
          kind="quietDanger"
          icon="cancel"
          label={t('voiding.title')}
          onPress={() => setVoiding(true)}
        />
      )}
      {voiding && (
        <VoidSheet report={report} onClose={() => setVoiding(false)} />
      )}
    </Screen>
  );
}
