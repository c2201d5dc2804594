import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../domain/formatNumber';
import {
  defectsOf,
  type Report,
  type SignedReport,
} from '../../../domain/report';
import { AppText } from '../../../shared/components/AppText';
import { Card, Fact, Section } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { SignatureImage } from '../../../shared/components/SignatureImage';
import { CorrectButton, DefectCard } from './DefectCard';
import { ReportStatus } from './ReportRow';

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

export function ReportDetails({
  signed: { report, driverSignature, correctionSignatures },
  readOnly,
}: {
  signed: SignedReport;
  readOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const sound = report.items.filter(item => !item.defect);
  return (
    <>
      <ReportFacts report={report} />
      {defectsOf(report).map(defect => (
        <DefectCard key={defect.code} defect={defect}>
          {defect.correction ? (
            <SignatureImage
              png={correctionSignatures[defect.code]}
              signer={defect.correction.correctedBy}
            />
          ) : (
            !readOnly && (
              <CorrectButton report={report} itemCode={defect.code} />
            )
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
        <SignatureImage
          png={driverSignature}
          signer={report.signedUnder.driverName}
        />
      </Section>
    </>
  );
}
