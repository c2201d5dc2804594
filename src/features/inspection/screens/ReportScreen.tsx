import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../../domain/calendar';
import { defectsOf, type Report } from '../../../domain/report';
import { minuteOf } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card, Fact, Section } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import { SignatureImage } from '../../../shared/components/SignatureImage';
import { documentOf } from '../../../documents/document';
import { reportPage } from '../../../documents/reportPage';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useShareExport } from '../../../shared/hooks/useShareExport';
import type { CachedFile } from '../../../services/files';
import { useServices } from '../../../services/ServicesContext';
import type { RouteProps } from '../../../shared/constants/routes';
import { formatNumber } from '../../../domain/formatNumber';
import { signedReport } from '../../../store/queries/reportQueries';
import { useQuery } from '../../../store/useQuery';
import { CorrectButton, DefectCard } from '../components/DefectCard';
import { ReportStatus } from '../components/ReportRow';

function ReportFacts({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { unit, carrier, driverName } = report.signedUnder;
  return (
    <Card>
      <Row>
        <ReportStatus status={report.status} />
      </Row>
      <Row align="flex-start">
        <Fact fill label={t('details.trucks')} value={unit} />
        <Fact fill label={t('details.trailers')} value={report.trailer} />
      </Row>
      <Row align="flex-start">
        <Fact
          fill
          label={t('entry.odometer')}
          value={formatNumber(report.odometer)}
        />
        <Fact fill label={t('entry.location')} value={report.location} />
      </Row>
      <Row align="flex-start">
        <Fact fill label={t('profile.driver')} value={driverName} />
        <Fact fill label={t('carrier.section')} value={carrier.name} />
      </Row>
    </Card>
  );
}

export function ReportScreen({ route }: RouteProps<'Report'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { pdf } = useServices();
  const { progress, share } = useShareExport(t('inspection.report'));
  const query = useQuery(signedReport, route.params.id, route.params.at);
  const signed = query.data;
  if (!signed) {
    return <PendingScreen title={t('inspection.report')} query={query} />;
  }
  const { report, driverSignature, correctionSignatures } = signed;
  const { date, homeTz, driverName } = report.signedUnder;
  const name = `Fourline-${report.kind}-trip-${date}`;
  const print = async (): Promise<CachedFile[]> => [
    await pdf.print(documentOf(name, [reportPage(signed)]), `${name}.pdf`),
  ];
  const sound = report.items.filter(item => !item.defect);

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
      <ReportFacts report={report} />
      {defectsOf(report).map(defect => (
        <DefectCard key={defect.code} defect={defect}>
          {defect.correction ? (
            <SignatureImage
              png={correctionSignatures[defect.code]}
              signer={defect.correction.correctedBy}
            />
          ) : (
            <CorrectButton report={report} itemCode={defect.code} />
          )}
        </DefectCard>
      ))}
      {sound.length > 0 && (
        <Section title={t('inspection.noDefect')}>
          <Card>
            {sound.map(({ code }) => (
              <Row key={code}>
                <Icon name="check" size={18} color="fine" />
                <AppText variant="small" fill>
                  {t(`inspection.items.${code}`)}
                </AppText>
              </Row>
            ))}
          </Card>
        </Section>
      )}
      {report.reviewed.length > 0 && (
        <Section title={t('inspection.reviewed')}>
          {report.reviewed.map(defect => (
            <DefectCard key={defect.reportId + defect.code} defect={defect} />
          ))}
        </Section>
      )}
      <Section title={t('signature.driver')}>
        <SignatureImage png={driverSignature} signer={driverName} />
      </Section>
    </Screen>
  );
}
